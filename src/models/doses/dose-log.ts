import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  localDateSchema,
  nonNegativeAmountSchema,
  noteSchema,
  positiveAmountSchema,
} from '../field-schemas';
import { siteIdSchema } from '../sites/site';

export const doseLogSchema = z.object({
  id: idSchema,
  compoundId: idSchema,
  vialId: idSchema.nullable().default(null),
  /** May refer to a removed row while stored; `readSnapshot` then clears it. */
  scheduleId: idSchema.nullable().default(null),
  amount: positiveAmountSchema,
  takenAt: instantSchema,
  siteId: siteIdSchema.nullable().default(null),
  /** The date of `takenAt` where the dose was taken. A change of time zone never moves it. */
  localDate: localDateSchema,
  /** With `dueDate`, identifies the due dose that the log answers; `null` for an extra dose. */
  seriesId: idSchema.nullable(),
  dueDate: localDateSchema.nullable(),
  /** What the log subtracted from its vial: less than `amount` after an overdraw. */
  drawnAmount: nonNegativeAmountSchema,
  /** The vial's `recountIndex` when the log drew from it. */
  recountIndex: z.number().int().min(0).default(0),
  note: noteSchema.nullable().default(null),
});
export type DoseLog = z.infer<typeof doseLogSchema>;

/** The first `logs` of a history, latest first. `logCount` is the length of the whole history. */
export type LatestLogs = { logs: DoseLog[]; logCount: number };
