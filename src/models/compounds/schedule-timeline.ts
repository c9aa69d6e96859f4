import { sortBy } from '../collections';
import type { Protocol } from '../protocol/protocol';
import type { Schedule } from '../protocol/schedule';
import { DOSING_FIELDS } from '../protocol/schedule-details';
import { endsBefore, findRowFrom, groupSeries, hasSameFields, mergeRows } from '../protocol/series';
import type { LocalDate } from '../time/local-date';

export type TimelineStep = { row: Schedule; period: 'past' | 'current' | 'planned' };

export type ScheduleTimeline = {
  /** The row in effect today, or else the next one, or else the last one. */
  row: Schedule;
  hasEnded: boolean;
  /** Oldest first. Adjacent rows with the same dosing are one step. */
  steps: TimelineStep[];
};

function getPeriod(row: Schedule, today: LocalDate): TimelineStep['period'] {
  if (endsBefore(row, today)) return 'past';
  return row.startDate > today ? 'planned' : 'current';
}

/** Builds a timeline for each series of a compound, by time of day, with the ended ones last. */
export function buildTimelines(
  protocol: Protocol,
  compoundId: string,
  today: LocalDate,
): ScheduleTimeline[] {
  const timelines = [...groupSeries(protocol, compoundId).values()].map((series) => {
    const row = findRowFrom(series, today) ?? series.at(-1)!;
    const stepRows = mergeRows(series, (first, second) =>
      hasSameFields(first, second, DOSING_FIELDS),
    );
    const steps = stepRows.map((stepRow) => ({ row: stepRow, period: getPeriod(stepRow, today) }));
    return { row, hasEnded: endsBefore(row, today), steps };
  });
  return sortBy(timelines, ({ row }) => row.timeOfDay).sort(
    (first, second) => Number(first.hasEnded) - Number(second.hasEnded),
  );
}
