import { isAnswered, type DoseAnswers } from '../doses/dose-answers';
import type { Compound } from '../protocol/compound';
import { getDueInstant, listDueDoses } from '../protocol/due-doses';
import { filterByCompound, type Protocol } from '../protocol/protocol';
import { getLocalDate, type LocalDate } from '../time/local-date';
import {
  buildLevelCurve,
  getLevelAt,
  type LevelCurve,
  type LevelPoint,
  type TimedDose,
  type TimeSpan,
} from './level-curve';
import { computeLevelStatistics, type LevelStatistics } from './level-statistics';
import { getWindowSpan, type LevelWindow, type WindowSize } from './level-window';

export type LevelsOverview = {
  now: number;
  /** The compounds that have a log and are not deleted, with the archived ones last. */
  compounds: Compound[];
  /** No log is dated before this day. */
  firstLogDate: LocalDate | null;
};

export type RecentDoses = {
  /** Oldest first. Covers at least the lookback of the window. */
  doses: TimedDose[];
  /** True if the compound has logs that precede `doses`. */
  hasOlderDoses: boolean;
};

/** Everything that the chart of one compound shows in one window. */
export type CompoundLevels = {
  compound: Compound;
  windowSize: WindowSize;
  now: number;
  /** The level now or, in an earlier window, at its end. */
  latest: LevelPoint;
  curve: LevelCurve;
  /** The curve with the upcoming scheduled doses added, or `null` without any. */
  scheduledCurve: LevelCurve | null;
  /** `null` if the first dose comes after `latest`. */
  statistics: LevelStatistics | null;
};

type CompoundLevelsInput = RecentDoses & {
  compound: Compound;
  levelWindow: LevelWindow;
  now: number;
  scheduledDoses: readonly TimedDose[];
};

export function hasLogsBefore({ firstLogDate }: LevelsOverview, time: number): boolean {
  return firstLogDate !== null && firstLogDate <= getLocalDate(new Date(time));
}

/** Lists the compound's doses that fall due after `start`, up to `end`, and are not answered. */
export function listScheduledDoses(
  protocol: Protocol,
  compoundId: string,
  answers: DoseAnswers,
  { start, end }: TimeSpan,
): TimedDose[] {
  const range = { from: getLocalDate(new Date(start)), to: getLocalDate(new Date(end)) };
  return listDueDoses(filterByCompound(protocol, compoundId), range)
    .filter((dose) => !isAnswered(answers, dose))
    .map((dose) => ({ time: getDueInstant(dose).getTime(), amount: dose.schedule.doseAmount }))
    .filter(({ time }) => time > start && time <= end);
}

export function sortDoses(doses: readonly TimedDose[]): TimedDose[] {
  return [...doses].sort((first, second) => first.time - second.time);
}

export function buildCompoundLevels({
  compound,
  levelWindow,
  now,
  doses,
  hasOlderDoses,
  scheduledDoses,
}: CompoundLevelsInput): CompoundLevels {
  const span = getWindowSpan(levelWindow, now);
  const curve = buildLevelCurve(doses, compound.halfLifeHours, span);
  const firstDoseTime = hasOlderDoses ? -Infinity : (doses[0]?.time ?? Infinity);
  const start = Math.max(span.start, firstDoseTime);
  const end = Math.min(span.end, now);
  return {
    compound,
    windowSize: levelWindow.size,
    now,
    latest: { time: end, level: getLevelAt(curve, end) },
    curve,
    scheduledCurve:
      scheduledDoses.length > 0
        ? buildLevelCurve(sortDoses([...doses, ...scheduledDoses]), compound.halfLifeHours, span)
        : null,
    statistics: start <= end ? computeLevelStatistics(curve, { start, end }) : null,
  };
}

/** Returns the part of a scheduled curve from its first dose after `now`. */
export function getScheduledSpan({ steps, end }: LevelCurve, now: number): TimeSpan {
  return { start: steps.find(({ time }) => time > now)?.time ?? end, end };
}

/** Returns the highest level that the chart draws, including the part after now. */
export function getMaximumLevel({ curve, scheduledCurve }: CompoundLevels): number {
  const { startLevel, steps } = scheduledCurve ?? curve;
  return steps.reduce((maximum, { levelAfter }) => Math.max(maximum, levelAfter), startLevel);
}
