import { addAmounts } from '../amounts/amount';
import { MS_PER_HOUR } from '../time/local-date';

// Every `time` is in epoch milliseconds. Every amount and level is in the compound's dose unit.

export type TimedDose = { time: number; amount: number };
export type LevelPoint = { time: number; level: number };
/** Both bounds are inclusive. */
export type TimeSpan = { start: number; end: number };

/** The jump of a curve at one instant. Simultaneous doses form one step. */
export type LevelStep = TimedDose & { levelBefore: number; levelAfter: number };

/** Determines the level at every instant of its span: between steps, the level only decays. */
export type LevelCurve = TimeSpan & {
  halfLifeMs: number;
  /** What remains at `start` of the doses before it. */
  startLevel: number;
  /** Oldest first. */
  steps: LevelStep[];
};

/** After this many half-lives, less than 1e-12 of a dose remains. */
const LOOKBACK_HALF_LIFE_COUNT = 40;

/** Returns the time of the oldest dose that a curve starting at `start` needs. */
export function getLookbackStart(start: number, halfLifeHours: number): number {
  return start - LOOKBACK_HALF_LIFE_COUNT * halfLifeHours * MS_PER_HOUR;
}

function decayLevel(level: number, elapsedMs: number, halfLifeMs: number): number {
  return level * Math.exp((-Math.LN2 * elapsedMs) / halfLifeMs);
}

function decayFromStep(curve: LevelCurve, step: LevelStep | undefined, time: number): number {
  return step
    ? decayLevel(step.levelAfter, time - step.time, curve.halfLifeMs)
    : decayLevel(curve.startLevel, time - curve.start, curve.halfLifeMs);
}

/** Builds level(t) = Σ amount × 0.5^((t − time) / half-life) in one pass. `doses` is oldest first. */
export function buildLevelCurve(
  doses: readonly TimedDose[],
  halfLifeHours: number,
  { start, end }: TimeSpan,
): LevelCurve {
  const halfLifeMs = halfLifeHours * MS_PER_HOUR;
  const lookbackStart = getLookbackStart(start, halfLifeHours);
  const curve: LevelCurve = { start, end, halfLifeMs, startLevel: 0, steps: [] };
  for (const { time, amount } of doses) {
    if (time < lookbackStart || time > end) continue;
    const lastStep = curve.steps.at(-1);
    if (time < start) {
      curve.startLevel += decayLevel(amount, start - time, halfLifeMs);
    } else if (lastStep?.time === time) {
      lastStep.amount = addAmounts(lastStep.amount, amount);
      lastStep.levelAfter += amount;
    } else {
      const levelBefore = decayFromStep(curve, lastStep, time);
      curve.steps.push({ time, amount, levelBefore, levelAfter: levelBefore + amount });
    }
  }
  return curve;
}

/** Returns the level at a `time` in the curve's span, including a dose at that very instant. */
export function getLevelAt(curve: LevelCurve, time: number): number {
  const lastStep = curve.steps.findLast((step) => step.time <= time);
  return decayFromStep(curve, lastStep, time);
}

/**
 * Samples `span` at `sampleCount` evenly spaced times, and adds the bottom and top of every step,
 * so that no peak falls between two samples.
 */
export function sampleLevelCurve(
  curve: LevelCurve,
  { start, end }: TimeSpan,
  sampleCount: number,
): LevelPoint[] {
  const points: LevelPoint[] = [];
  let lastStep: LevelStep | undefined;
  let nextStepIndex = 0;
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
    const time = start + ((end - start) * sampleIndex) / (sampleCount - 1);
    for (; nextStepIndex < curve.steps.length; nextStepIndex += 1) {
      const step = curve.steps[nextStepIndex]!;
      if (step.time > time) break;
      lastStep = step;
      if (step.time < start) continue;
      points.push(
        { time: step.time, level: step.levelBefore },
        { time: step.time, level: step.levelAfter },
      );
    }
    points.push({ time, level: decayFromStep(curve, lastStep, time) });
  }
  return points;
}
