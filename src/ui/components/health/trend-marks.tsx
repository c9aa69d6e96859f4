import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { isSingleValued, type HealthMeasure } from '@/models/health/health-measures';
import type { TrendPoint } from '@/models/health/trend';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  type LocalDate,
} from '@/models/time/local-date';
import { ChartLine } from '@/ui/components/chart/chart-line';
import { useTheme } from '@/ui/theme';

export type TrendSeries = {
  measure: HealthMeasure;
  points: readonly TrendPoint[];
  range: DateRange;
};

type TrendMarksProps = TrendSeries & {
  getX: (date: LocalDate) => number;
  /** Maps a metric value to its y coordinate. */
  getY: (value: number) => number;
};

const DOT_RADIUS = 2.75;
const MIN_DAY_WIDTH_FOR_DOTS = 7;
const BAR_WIDTH_RATIO = 0.65;
const MAX_BAR_WIDTH = 20;

/** Divides `[left, right]` into one band per day, and maps a date to the centre of its band. */
export function createDateScale(
  { from, to }: DateRange,
  left: number,
  right: number,
): (date: LocalDate) => number {
  const scale = scaleLinear([-0.5, countDaysBetween(from, to) + 0.5], [left, right]);
  return (date) => scale(countDaysBetween(from, date));
}

/** Draws a line for a single-valued measure and bars for any other. */
export function TrendMarks({ measure, points, range, getX, getY }: TrendMarksProps): ReactElement {
  const { colors } = useTheme();
  const dayWidth = getX(range.to) - getX(addDays(range.to, -1));

  function renderBars(barPoints: readonly TrendPoint[], opacity: number): ReactElement {
    return (
      <Path
        d={barPoints
          .map((point) => `M${getX(point.date)} ${getY(0)}V${getY(point.value)}`)
          .join('')}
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

  const dotPoints = dayWidth >= MIN_DAY_WIDTH_FOR_DOTS ? points : points.slice(-1);
  return (
    <>
      <ChartLine
        points={points.map(({ date, value }) => [getX(date), getY(value)])}
        color={colors.accent}
        strokeWidth={1.5}
      />
      {dotPoints.map((point) => (
        <Circle
          key={point.date}
          cx={getX(point.date)}
          cy={getY(point.value)}
          r={DOT_RADIUS}
          fill={colors.accent}
        />
      ))}
    </>
  );
}
