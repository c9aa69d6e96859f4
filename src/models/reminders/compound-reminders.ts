import { sortBy } from '../collections';
import { groupCompounds } from '../compounds/compound-groups';
import type { Compound } from '../protocol/compound';
import type { Protocol } from '../protocol/protocol';
import type { Schedule } from '../protocol/schedule';
import { setScheduleReminder } from '../protocol/schedule-changes';
import { endsBefore, findRowFrom, groupSeries } from '../protocol/series';
import { joinDetails } from '../text';
import { formatTimeOfDay } from '../time/format-date';
import type { LocalDate } from '../time/local-date';
import type { ReminderItem } from './reminder';

export type CompoundReminder = {
  compound: Compound;
  /** The current or next row of each series that has not ended, by time of day. */
  rows: Schedule[];
  /** True if the reminder of any row is on. */
  isOn: boolean;
};

function listCurrentCompounds({ compounds }: Protocol): Compound[] {
  return compounds.filter(({ archivedAt, deletedAt }) => archivedAt === null && deletedAt === null);
}

function isPausedIndefinitely({ pauses }: Compound, today: LocalDate): boolean {
  return pauses.some(({ from, to }) => from <= today && to === null);
}

function listCurrentRows(protocol: Protocol, compoundId: string, today: LocalDate): Schedule[] {
  const seriesList = [...groupSeries(protocol, compoundId).values()];
  const rows = seriesList.flatMap((series) => findRowFrom(series, today) ?? []);
  return sortBy(rows, (row) => row.timeOfDay);
}

/** Lists the schedule rows that have their reminder on and can be due from `today` on. */
export function listReminderItems(protocol: Protocol, today: LocalDate): ReminderItem[] {
  const rows = protocol.schedules.filter((row) => row.reminderOn && !endsBefore(row, today));
  return listCurrentCompounds(protocol)
    .filter((compound) => !isPausedIndefinitely(compound, today))
    .flatMap((compound) =>
      rows
        .filter((row) => row.compoundId === compound.id)
        .map(({ id, timeOfDay }) => ({ scheduleId: id, compoundName: compound.name, timeOfDay })),
    );
}

/** Lists the compounds that have a schedule which has not ended, by name. */
export function listCompoundReminders(protocol: Protocol, today: LocalDate): CompoundReminder[] {
  const compounds = groupCompounds(listCurrentCompounds(protocol)).flatMap((group) => group.data);
  return compounds.flatMap((compound) => {
    const rows = listCurrentRows(protocol, compound.id, today);
    return rows.length > 0 ? { compound, rows, isOn: rows.some((row) => row.reminderOn) } : [];
  });
}

/** Sets the reminder of each of the compound's series that has not ended. */
export function setCompoundReminder(
  protocol: Protocol,
  compoundId: string,
  isOn: boolean,
  today: LocalDate,
): Protocol {
  return listCurrentRows(protocol, compoundId, today).reduce(
    (result, row) => setScheduleReminder(result, row.seriesId, isOn),
    protocol,
  );
}

/** "8:00 AM · 8:00 PM (off)" or "8:00 AM · Silent while paused" */
export function formatReminderTimes(
  { compound, rows, isOn }: CompoundReminder,
  today: LocalDate,
): string {
  const times = rows.map((row) => {
    const time = formatTimeOfDay(row.timeOfDay);
    return isOn && !row.reminderOn ? `${time} (off)` : time;
  });
  const isSilent = isOn && isPausedIndefinitely(compound, today);
  return joinDetails(...new Set(times), isSilent && 'Silent while paused');
}
