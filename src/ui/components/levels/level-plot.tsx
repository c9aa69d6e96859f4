import { memo, type ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { formatAmount } from '@/models/amounts/amount';
import type { CompoundLevels } from '@/models/levels/compound-levels';
import { formatTimeTick } from '@/models/levels/format-level';
import type { LevelStatistics } from '@/models/levels/level-statistics';
import type { WindowSize } from '@/models/levels/level-window';
import { ChartAxes } from '@/ui/components/chart/chart-axes';
import { ChartDot, type ChartPoint } from '@/ui/components/chart/chart-line';

import { LevelLines } from './level-lines';
import { ExtremeMarker, TypicalLine } from './level-markers';
import { listLevelTicks, projectPoint, type LevelScales } from './level-scales';

/** These counts make d3 choose every 3 hours, every 6 hours, every day and every week. */
const TIME_TICK_COUNTS: Record<WindowSize, number> = { '12h': 4, '1d': 4, '1w': 7, '1m': 4 };
/** The distance from a peak or trough to its marker, which keeps the now dot clear. */
const MARKER_OFFSET = 10;
/** A cursor's line starts behind the callout at the top of the chart. */
const CURSOR_TOP = 12;

type LevelCursorProps = { point: ChartPoint; bottom: number; color: string };

/** A vertical line with a dot where it crosses the curve. */
export function LevelCursor({ point, bottom, color }: LevelCursorProps): ReactElement {
  const [x, y] = point;
  return (
    <>
      <Line x1={x} x2={x} y1={CURSOR_TOP} y2={bottom} stroke={color} strokeOpacity={0.6} />
      <Circle cx={x} cy={y} r={10} fill={color} fillOpacity={0.16} />
      <ChartDot point={point} color={color} />
    </>
  );
}

function StatisticMarkers({
  statistics,
  scales,
}: {
  statistics: LevelStatistics;
  scales: LevelScales;
}): ReactElement {
  const { left, right } = scales.bounds;
  const [peakX, peakY] = projectPoint(scales, statistics.peak);
  const [troughX, troughY] = projectPoint(scales, statistics.trough);
  return (
    <>
      <TypicalLine left={left} right={right} y={scales.levelScale(statistics.typicalLevel)} />
      <ExtremeMarker kind="peak" point={[peakX, peakY - MARKER_OFFSET]} />
      <ExtremeMarker
        kind="trough"
        point={[troughX, Math.min(troughY + MARKER_OFFSET, scales.bounds.bottom)]}
      />
    </>
  );
}

type LevelPlotProps = {
  levels: CompoundLevels;
  scales: LevelScales;
  color: string;
  width: number;
  height: number;
};

/** The static layer of a chart. It is memoized, so scrubbing does not rebuild its paths. */
export const LevelPlot = memo(function LevelPlot({
  levels,
  scales,
  color,
  width,
  height,
}: LevelPlotProps): ReactElement {
  const { windowSize, statistics, latest, now } = levels;
  const { bounds, timeScale, levelScale } = scales;
  const xTicks = timeScale.ticks(TIME_TICK_COUNTS[windowSize]).map((date) => ({
    position: timeScale(date),
    label: formatTimeTick(date.getTime(), windowSize),
  }));
  const yTicks = listLevelTicks(levels).map((level) => ({
    position: levelScale(level),
    label: formatAmount(level),
  }));
  return (
    <Svg width={width} height={height}>
      <ChartAxes bounds={bounds} xTicks={xTicks} yTicks={yTicks} />
      <LevelLines levels={levels} scales={scales} color={color} />
      {latest.time === now && (
        <LevelCursor point={projectPoint(scales, latest)} bottom={bounds.bottom} color={color} />
      )}
      {statistics && <StatisticMarkers statistics={statistics} scales={scales} />}
    </Svg>
  );
});
