import { indexById, sortBy } from '../collections';
import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  toInstant,
  type DateRange,
  type LocalDate,
} from '../time/local-date';
import type { Compound } from './compound';
import { isOnPhase } from './cycle';
import { matchesFrequency, MAX_PERIOD_DAYS } from './frequency';
import { isPausedOn } from './pause';
import type { Protocol } from './protocol';
import { isScheduleInEffect, type Schedule } from './schedule';

export type DueDose = {
  /** Stable across edits to the schedule, because it is built from the series and the date. */
  key: string;
  compound: Compound;
  schedule: Schedule;
  dueDate: LocalDate;
};

type Candidate = { compound: Compound; schedule: Schedule; range: DateRange };

export function createDueKey(seriesId: string, dueDate: LocalDate): string {
  return `${dueDate}/${seriesId}`;
}

export function getDueInstant({ dueDate, schedule }: DueDose): Date {
  return toInstant(dueDate, schedule.timeOfDay);
}

/** Returns false after the compound's deletion, and while it is archived or paused, also by stacks. */
export function isCompoundRunning(compound: Compound, date: LocalDate): boolean {
  const isArchived = compound.archivedAt !== null && compound.archivedAt <= date;
  const isDeleted = compound.deletedAt !== null && compound.deletedAt < date;
  return !isDeleted && !isArchived && !isPausedOn(compound.pauses, date);
}

/** The one rule that says whether a schedule row is due on a date. */
export function isDueOn(compound: Compound, schedule: Schedule, date: LocalDate): boolean {
  return (
    isScheduleInEffect(schedule, date) &&
    schedule.enteredOn <= date &&
    matchesFrequency(schedule, schedule.intervalAnchor, date) &&
    isOnPhase(schedule, date) &&
    isCompoundRunning(compound, date)
  );
}

/** Lists the rows that overlap `range`, each with the overlap, in time-of-day order. */
function listCandidates(protocol: Protocol, range: DateRange): Candidate[] {
  const compoundsById = indexById(protocol.compounds);
  const candidates: Candidate[] = [];
  for (const schedule of protocol.schedules) {
    const compound = compoundsById.get(schedule.compoundId);
    const from = getLaterDate(schedule.startDate, range.from);
    const to = getEarlierDate(schedule.endDate ?? range.to, range.to);
    if (compound && from <= to) candidates.push({ compound, schedule, range: { from, to } });
  }
  return sortBy(candidates, ({ schedule }) => schedule.timeOfDay);
}

/** Lazily yields the doses due in `range`, ordered by date and time of day. */
export function* iterateDueDoses(
  protocol: Protocol,
  range: DateRange,
  order: 'ascending' | 'descending' = 'ascending',
): Generator<DueDose, undefined> {
  const candidates = listCandidates(protocol, range);
  if (candidates.length === 0) return;
  if (order === 'descending') candidates.reverse();

  const from = candidates.map((candidate) => candidate.range.from).reduce(getEarlierDate);
  const to = candidates.map((candidate) => candidate.range.to).reduce(getLaterDate);
  const dayCount = countDaysBetween(from, to) + 1;
  for (let offset = 0; offset < dayCount; offset += 1) {
    const dueDate = order === 'ascending' ? addDays(from, offset) : addDays(to, -offset);
    for (const { compound, schedule } of candidates) {
      if (isDueOn(compound, schedule, dueDate)) {
        yield { key: createDueKey(schedule.seriesId, dueDate), compound, schedule, dueDate };
      }
    }
  }
}

export function listDueDoses(protocol: Protocol, range: DateRange): DueDose[] {
  return Array.from(iterateDueDoses(protocol, range));
}

/** Lazily yields the doses due from `from` on, for `MAX_PERIOD_DAYS` days. */
export function iterateUpcomingDoses(
  protocol: Protocol,
  from: LocalDate,
): Generator<DueDose, undefined> {
  return iterateDueDoses(protocol, { from, to: addDays(from, MAX_PERIOD_DAYS) });
}

/** Lazily yields the doses due up to `to`, latest first, for `MAX_PERIOD_DAYS` days. */
export function iteratePastDoses(protocol: Protocol, to: LocalDate): Generator<DueDose, undefined> {
  return iterateDueDoses(protocol, { from: addDays(to, -MAX_PERIOD_DAYS), to }, 'descending');
}
