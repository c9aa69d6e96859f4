import { MS_PER_MINUTE } from '../time/local-date';
import type { CompoundLevels } from './compound-levels';
import { getLevelAt, type LevelCurve, type LevelPoint, type LevelStep } from './level-curve';

/** The level under the user's finger. */
export type LevelReading = LevelPoint & {
  /** The amount of the dose at `time`, if there is one. */
  doseAmount: number | null;
  /** True if `level` includes scheduled doses that are not logged. */
  isScheduled: boolean;
};

/** The largest distance from which a reading snaps to a dose, as a fraction of the span. */
const MAX_SNAP_FRACTION = 0.015;

/** The snap distance shrinks as doses get denser, so that the times between them stay reachable. */
function findNearbyStep({ start, end, steps }: LevelCurve, time: number): LevelStep | undefined {
  const snapDistanceMs = (end - start) * Math.min(MAX_SNAP_FRACTION, 1 / (4 * steps.length));
  const getDistance = (step: LevelStep): number => Math.abs(step.time - time);
  return steps
    .filter((step) => getDistance(step) <= snapDistanceMs)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/** Reads the level at the dose near `touchedTime` or, without one, at the nearest minute. */
export function getLevelReading(levels: CompoundLevels, touchedTime: number): LevelReading {
  const curve = levels.scheduledCurve ?? levels.curve;
  const step = findNearbyStep(curve, touchedTime);
  const roundedTime = Math.round(touchedTime / MS_PER_MINUTE) * MS_PER_MINUTE;
  const time = step?.time ?? Math.min(Math.max(roundedTime, curve.start), curve.end);
  const level = getLevelAt(curve, time);
  return {
    time,
    level,
    doseAmount: step?.amount ?? null,
    isScheduled: level > getLevelAt(levels.curve, time),
  };
}
