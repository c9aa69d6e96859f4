/** Tactile feedback. The calls return immediately and never throw. */
export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}
