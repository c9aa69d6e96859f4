import type { LocalDate } from './time/local-date';

/** The clock reading and id generator for one change. Rules receive it to stay pure. */
export type ChangeContext = {
  now: Date;
  today: LocalDate;
  createId: () => string;
};
