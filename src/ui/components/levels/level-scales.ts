import { scaleLinear, scaleTime, type ScaleLinear, type ScaleTime } from 'd3-scale';

import { roundToSignificantDigits } from '@/models/amounts/amount';
import { getMaximumLevel, type CompoundLevels } from '@/models/levels/compound-levels';
import { roundLevel } from '@/models/levels/format-level';
import {
  sampleLevelCurve,
  type LevelCurve,
  type LevelPoint,
  type TimeSpan,
} from '@/models/levels/level-curve';
import type { PlotBounds } from '@/ui/components/chart/chart-axes';
import type { ChartPoint } from '@/ui/components/chart/chart-line';

export type LevelScales = {
  bounds: PlotBounds;
  timeScale: ScaleTime<number, number>;
  levelScale: ScaleLinear<number, number>;
};

const LEVEL_TICK_COUNT = 4;

/** Starts at zero. A curve that rounds to zero throughout is drawn flat, not magnified. */
function createLevelScale(levels: CompoundLevels): ScaleLinear<number, number> {
  const maximumLevel = getMaximumLevel(levels);
  // Rounding keeps a peak of 1.0001 from adding a whole tick interval.
  const upperBound = roundLevel(maximumLevel) > 0 ? roundToSignificantDigits(maximumLevel, 3) : 1;
  return scaleLinear().domain([0, upperBound]).nice(LEVEL_TICK_COUNT);
}

export function listLevelTicks(levels: CompoundLevels): number[] {
  return createLevelScale(levels).ticks(LEVEL_TICK_COUNT);
}

export function createLevelScales(levels: CompoundLevels, bounds: PlotBounds): LevelScales {
  const { start, end } = levels.curve;
  return {
    bounds,
    timeScale: scaleTime([start, end], [bounds.left, bounds.right]),
    levelScale: createLevelScale(levels).range([bounds.bottom, bounds.top]),
  };
}

export function projectPoint(scales: LevelScales, { time, level }: LevelPoint): ChartPoint {
  return [scales.timeScale(time), scales.levelScale(level)];
}

/** Samples `span` once per point of its width on screen. */
export function projectCurve(scales: LevelScales, curve: LevelCurve, span: TimeSpan): ChartPoint[] {
  const width = scales.timeScale(span.end) - scales.timeScale(span.start);
  if (width <= 0) return [];
  const points = sampleLevelCurve(curve, span, Math.ceil(width) + 1);
  return points.map((point) => projectPoint(scales, point));
}
