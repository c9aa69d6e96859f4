import { createDueKey } from '../protocol/due-doses';
import { MS_PER_MINUTE } from '../time/local-date';
import type { DoseReference, Snooze } from './reminder';

const SNOOZE_MINUTES = 15;
export const SNOOZE_LABEL = `Snooze ${SNOOZE_MINUTES} min`;

/** Returns a whole minute, so at most `SNOOZE_MINUTES` snooze notifications are ever pending. */
export function getSnoozeEnd(now: Date): Date {
  const epochMinute = Math.floor(now.getTime() / MS_PER_MINUTE);
  return new Date((epochMinute + SNOOZE_MINUTES) * MS_PER_MINUTE);
}

/** Adds a snooze for each of `doses`, replacing an earlier snooze of the same dose. */
export function addSnoozes(
  snoozes: readonly Snooze[],
  doses: readonly DoseReference[],
  fireAt: Date,
): Snooze[] {
  const dueKeys = new Set(doses.map(({ seriesId, dueDate }) => createDueKey(seriesId, dueDate)));
  return [
    ...snoozes.filter(({ seriesId, dueDate }) => !dueKeys.has(createDueKey(seriesId, dueDate))),
    ...doses.map((dose) => ({ ...dose, fireAt: fireAt.toISOString() })),
  ];
}
