import { getLevelAt, type LevelCurve, type LevelPoint, type TimeSpan } from './level-curve';

export type LevelStatistics = {
  peak: LevelPoint;
  trough: LevelPoint;
  /** The time-weighted mean. */
  typicalLevel: number;
};

/** Integrates the decay of `level` over `durationMs`. */
function integrateDecay(level: number, durationMs: number, halfLifeMs: number): number {
  const decayRate = Math.LN2 / halfLifeMs;
  return (-level * Math.expm1(-decayRate * durationMs)) / decayRate;
}

/** Computes exact statistics for a part of the curve's span. Ties resolve to the latest time. */
export function computeLevelStatistics(
  curve: LevelCurve,
  { start, end }: TimeSpan,
): LevelStatistics {
  // The span splits into segments in which the level decays from `maxima[i]` to `minima[i]`.
  const steps = curve.steps.filter(({ time }) => time > start && time <= end);
  const maxima = [
    { time: start, level: getLevelAt(curve, start) },
    ...steps.map(({ time, levelAfter }) => ({ time, level: levelAfter })),
  ];
  const minima = [
    ...steps.map(({ time, levelBefore }) => ({ time, level: levelBefore })),
    { time: end, level: getLevelAt(curve, end) },
  ];
  const area = maxima.reduce(
    (total, { time, level }, index) =>
      total + integrateDecay(level, minima[index]!.time - time, curve.halfLifeMs),
    0,
  );
  return {
    peak: maxima.reduce((highest, point) => (point.level >= highest.level ? point : highest)),
    trough: minima.reduce((lowest, point) => (point.level <= lowest.level ? point : lowest)),
    typicalLevel: end > start ? area / (end - start) : getLevelAt(curve, start),
  };
}
