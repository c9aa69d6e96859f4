/**
 * The JavaScript runtime. In Hermes, `Date` keeps the time zone that the runtime started in, so
 * the app must reload when `getTimeZone()` differs from its value at launch.
 */
export interface Runtime {
  /** Returns the operating system's current IANA time zone name, or `null` if it is unknown. */
  getTimeZone(): string | null;
  /** Restarts the runtime. Wait for pending writes before calling it. */
  reloadApp(): Promise<void>;
}
