import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { isSingleValued, type HealthMeasure } from '@/models/health/health-measures';
import type { TrendPoint } from '@/models/health/trend';
import { countDaysBetween, type DateRange } from '@/models/time/local-date';
import { useTheme } from '@/ui/theme';

export type TrendSeries = {
  measure: HealthMeasure;
  points: readonly TrendPoint[];
  range: DateRange;
};

type TrendMarksProps = TrendSeries & {
  width: number;
  /** Maps a metric value to its y coordinate. */
  getY: (value: number) => number;
};

const DOT_RADIUS = 2.75;
const MIN_DAY_WIDTH_FOR_DOTS = 7;
const BAR_WIDTH_RATIO = 0.65;
const MAX_BAR_WIDTH = 20;

/** Draws a line for a single-valued measure and bars for any other, from x = 0 to `width`. */
export function TrendMarks({ measure, points, range, width, getY }: TrendMarksProps): ReactElement {
  const { colors } = useTheme();
  const dayWidth = (width - 2 * DOT_RADIUS) / (countDaysBetween(range.from, range.to) + 1);

  function getX({ date }: TrendPoint): number {
    return DOT_RADIUS + (countDaysBetween(range.from, date) + 0.5) * dayWidth;
  }

  function renderBars(barPoints: readonly TrendPoint[], opacity: number): ReactElement {
    return (
      <Path
        d={barPoints.map((point) => `M${getX(point)} ${getY(0)}V${getY(point.value)}`).join('')}
        stroke={colors.accent}
        strokeOpacity={opacity}
        strokeWidth={Math.min(dayWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH)}
      />
    );
  }

  if (!isSingleValued(measure)) {
    const lastDayPoints = points.filter(({ date }) => date === range.to);
    return (
      <>
        {renderBars(points, 0.6)}
        {renderBars(lastDayPoints, 1)}
      </>
    );
  }

  const buildPath = line<TrendPoint>(getX, ({ value }) => getY(value));
  const dotPoints = dayWidth >= MIN_DAY_WIDTH_FOR_DOTS ? points : points.slice(-1);
  return (
    <>
      <Path
        d={buildPath(points) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeOpacity={0.75}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {dotPoints.map((point) => (
        <Circle
          key={point.date}
          cx={getX(point)}
          cy={getY(point.value)}
          r={DOT_RADIUS}
          fill={colors.accent}
        />
      ))}
    </>
  );
}
