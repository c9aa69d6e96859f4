import { findFirst, groupBy, sortBy } from '../collections';
import type { DueDose } from '../protocol/due-doses';
import { toInstant, getLocalDate, type LocalDate, type TimeOfDay } from '../time/local-date';
import type { OpenDoseSource } from './open-doses';
import type { ReminderItem } from './reminder';

type SlotEntry = { dose: DueDose; compoundName: string; timeOfDay: TimeOfDay };

/** The open doses due in one minute. They share a notification. */
export type ReminderSlot = {
  date: LocalDate;
  timeOfDay: TimeOfDay;
  /** An ISO instant. */
  fireAt: string;
  entries: SlotEntry[];
};

export type SlotQuery = { items: readonly ReminderItem[]; openDoses: OpenDoseSource; now: Date };

function* iterateDays(
  { items, openDoses }: SlotQuery,
  from: LocalDate,
): Generator<{ date: LocalDate; entries: SlotEntry[] }> {
  const itemsByScheduleId = new Map(items.map((item) => [item.scheduleId, item]));
  let day = { date: from, entries: [] as SlotEntry[] };
  for (const dose of openDoses.iterateDoses([...itemsByScheduleId.keys()], from)) {
    if (dose.dueDate !== day.date) {
      yield day;
      day = { date: dose.dueDate, entries: [] };
    }
    const { compoundName, timeOfDay } = itemsByScheduleId.get(dose.schedule.id)!;
    day.entries.push({ dose, compoundName, timeOfDay });
  }
  yield day;
}

/** Merges by instant, because a daylight saving gap maps two times of day to the same one. */
function groupIntoSlots(date: LocalDate, dayEntries: readonly SlotEntry[]): ReminderSlot[] {
  const slotsByInstant = new Map<string, ReminderSlot>();
  for (const [timeOfDay, entries] of groupBy(dayEntries, (entry) => entry.timeOfDay)) {
    const fireAt = toInstant(date, timeOfDay).toISOString();
    const slot = slotsByInstant.get(fireAt);
    if (slot) slot.entries.push(...entries);
    else slotsByInstant.set(fireAt, { date, timeOfDay, fireAt, entries });
  }
  return sortBy([...slotsByInstant.values()], (slot) => slot.fireAt);
}

/** Lazily yields the slots after `query.now` that are dated `from` or later, soonest first. */
export function* iterateSlots(
  query: SlotQuery,
  from: LocalDate = getLocalDate(query.now),
): Generator<ReminderSlot, undefined> {
  const nowInstant = query.now.toISOString();
  for (const { date, entries } of iterateDays(query, from)) {
    yield* groupIntoSlots(date, entries).filter((slot) => slot.fireAt > nowInstant);
  }
}

/** Lists the slots that hold the next dose of a series, soonest first. */
export function listNextSlots(query: SlotQuery): ReminderSlot[] {
  const rowSlots = query.items.flatMap(
    (item) => iterateSlots({ ...query, items: [item] }).next().value ?? [],
  );
  // Planned dose steps are later rows of the same series, and only the earliest row counts.
  const slotsBySeries = groupBy(
    sortBy(rowSlots, (slot) => slot.fireAt),
    (slot) => slot.entries[0]!.dose.schedule.seriesId,
  );
  const datesByInstant = new Map(
    [...slotsBySeries.values()].map(([slot]) => [slot!.fireAt, slot!.date]),
  );
  return [...datesByInstant].flatMap(
    ([fireAt, date]) =>
      findFirst(iterateSlots(query, date), (slot) => slot.fireAt === fireAt) ?? [],
  );
}
