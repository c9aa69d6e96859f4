/**
 * The JavaScript runtime. In Hermes, `Date` keeps the time zone that the runtime started in, so
 * the app must reload after the time zone changes.
 */
export interface Runtime {
  /** Returns whether the operating system's time zone differs from the one at launch. */
  hasTimeZoneChanged(): boolean;
  /** Restarts the runtime. Wait for pending writes before calling it. */
  reloadApp(): Promise<void>;
}
