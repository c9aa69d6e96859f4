import { formatQuantity } from '../amounts/dose-unit';
import type { DueDose } from '../protocol/due-doses';
import { addDays, toInstant } from '../time/local-date';
import type { ReminderNotification } from './reminder';
import type { ReminderSlot } from './reminder-slots';

type NamedDose = { dose: DueDose; compoundName: string };
type NotificationText = Pick<ReminderNotification, 'title' | 'body'>;

/** Days from the first reminder that is not scheduled to each notice. */
export const NOTICE_DAY_OFFSETS = [0, 1, 7] as const;

function formatDueTitle(doseCount: number): string {
  return doseCount === 1 ? 'A dose is due' : `${doseCount} doses are due`;
}

function formatText(entries: readonly NamedDose[], hideNames: boolean): NotificationText {
  const title = formatDueTitle(entries.length);
  if (hideNames) return { title, body: 'Open Ebbline for the details.' };
  if (entries.length > 1) {
    return { title, body: entries.map((entry) => entry.compoundName).join(', ') };
  }
  const { dose, compoundName } = entries[0]!;
  const quantity = formatQuantity(dose.schedule.doseAmount, dose.compound.doseUnit);
  return { title: compoundName, body: `${quantity} on your schedule. Tap to log.` };
}

function createContent(
  entries: readonly NamedDose[],
  hideNames: boolean,
): NotificationText & Pick<ReminderNotification, 'doses'> {
  return {
    ...formatText(entries, hideNames),
    doses: entries.map(({ dose }) => ({ seriesId: dose.schedule.seriesId, dueDate: dose.dueDate })),
  };
}

/** The id is a wall-clock time, so that replanning in another time zone replaces in place. */
export function createDoseNotification(
  { date, timeOfDay, fireAt, entries }: ReminderSlot,
  hideNames: boolean,
): ReminderNotification {
  const id = `dose:${date}T${timeOfDay}`;
  return { id, kind: 'dose', fireAt, ...createContent(entries, hideNames) };
}

export function createSnoozeNotification(
  fireAt: string,
  doses: readonly DueDose[],
  hideNames: boolean,
): ReminderNotification {
  const entries = doses.map((dose) => ({ dose, compoundName: dose.compound.name }));
  return { id: `snooze:${fireAt}`, kind: 'snooze', fireAt, ...createContent(entries, hideNames) };
}

/** Creates the notices that follow the plan. The first one substitutes for `unscheduledSlot`. */
export function createNotices(unscheduledSlot: ReminderSlot): ReminderNotification[] {
  const { date, timeOfDay, entries } = unscheduledSlot;
  return NOTICE_DAY_OFFSETS.map((dayOffset) => ({
    id: `notice:${dayOffset}`,
    kind: 'notice',
    fireAt: toInstant(addDays(date, dayOffset), timeOfDay).toISOString(),
    title: dayOffset === 0 ? formatDueTitle(entries.length) : 'Your reminders have run out',
    body: 'Open Ebbline to keep your reminders coming.',
    doses: [],
  }));
}
