import type { LocalDate } from './time/local-date';

/** One reading of the clock. `today` is the local date of `now`. */
export type ClockReading = { now: Date; today: LocalDate };

/** The clock reading and id generator for one change. Rules receive it to stay pure. */
export type ChangeContext = ClockReading & { createId: () => string };
