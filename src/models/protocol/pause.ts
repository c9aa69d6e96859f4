import { z } from 'zod';

import { localDateSchema } from '../field-schemas';
import { addDays, type LocalDate } from '../time/local-date';

/** A period in which a compound is not due. `to` is inclusive, and `null` while it lasts. */
export const pauseSchema = z.object({
  reason: z.enum(['manual', 'stack', 'archive']),
  from: localDateSchema,
  to: localDateSchema.nullable().default(null),
});
export type Pause = z.infer<typeof pauseSchema>;
export type PauseReason = Pause['reason'];

export function isPausedOn(pauses: readonly Pause[], date: LocalDate): boolean {
  return pauses.some(({ from, to }) => from <= date && (to === null || date <= to));
}

export function findOpenPause(pauses: readonly Pause[], reason: PauseReason): Pause | undefined {
  return pauses.find((pause) => pause.reason === reason && pause.to === null);
}

/** Starts a pause on `from`. Returns `pauses` itself if one is already open for `reason`. */
export function openPause(pauses: Pause[], reason: PauseReason, from: LocalDate): Pause[] {
  return findOpenPause(pauses, reason) ? pauses : [...pauses, { reason, from, to: null }];
}

/** Ends the open pause for `reason` before `resumeDate`. Returns `pauses` itself if none is open. */
export function closePause(pauses: Pause[], reason: PauseReason, resumeDate: LocalDate): Pause[] {
  const pause = findOpenPause(pauses, reason);
  if (!pause) return pauses;
  const otherPauses = pauses.filter((other) => other !== pause);
  if (resumeDate <= pause.from) return otherPauses;
  return [...otherPauses, { ...pause, to: addDays(resumeDate, -1) }];
}
