import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { formatAmount } from '@/models/amounts/amount';
import { formatHealthValue } from '@/models/health/format-health';
import { isRatedKind } from '@/models/health/health-entry';
import { convertFromMetric, getHealthUnit } from '@/models/health/health-units';
import { getTrendDomain, type TrendPoint } from '@/models/health/trend';
import type { UnitSystem } from '@/models/settings/settings';
import { formatCount, joinDetails } from '@/models/text';
import { formatMonthDay } from '@/models/time/format-date';
import { addDays, countDaysBetween } from '@/models/time/local-date';
import { ChartAxes, getYAxisWidth, useAxisFontSize } from '@/ui/components/chart/chart-axes';
import { ChartCallout } from '@/ui/components/chart/chart-callout';
import { ChartFrame } from '@/ui/components/chart/chart-frame';
import { ChartDot } from '@/ui/components/chart/chart-line';
import { ChartScrubber } from '@/ui/components/chart/chart-scrubber';
import { useTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

import { createDateScale, TrendMarks, type TrendSeries } from './trend-marks';

/** `points` must not be empty. */
export type TrendChartProps = TrendSeries & { units: UnitSystem };

const HEIGHT = 200;
const Y_TICK_COUNT = 4;
const X_TICK_FRACTIONS = [1 / 6, 1 / 2, 5 / 6];

function TrendPlot({ units, width, ...series }: TrendChartProps & { width: number }): ReactElement {
  const { measure, points, range } = series;
  const { colors } = useTheme();
  const fontSize = useAxisFontSize();
  const [scrubX, setScrubX] = useState<number | null>(null);

  const top = spacing.lg + 2 * fontSize;
  const bottom = HEIGHT - spacing.md - fontSize;
  const unit = getHealthUnit(measure, units);
  const domain = getTrendDomain(points, measure).map((value) => convertFromMetric(value, unit));
  const yScale = scaleLinear(domain, [bottom, top]).nice(Y_TICK_COUNT);
  const getY = (metricValue: number): number => yScale(metricValue / unit.metricFactor);
  const yTicks = yScale
    .ticks(Y_TICK_COUNT)
    .filter((tick) => !isRatedKind(measure) || Number.isInteger(tick))
    .map((tick) => ({ position: yScale(tick), label: formatAmount(tick) }));

  const yLabels = yTicks.map(({ label }) => label);
  const bounds = { left: getYAxisWidth(yLabels, fontSize), right: width - spacing.sm, top, bottom };
  const getX = createDateScale(range, bounds.left, bounds.right);
  const lastDayIndex = countDaysBetween(range.from, range.to);
  const xTicks = X_TICK_FRACTIONS.map((fraction) => {
    const date = addDays(range.from, Math.round(fraction * lastDayIndex));
    return { position: getX(date), label: formatMonthDay(date) };
  });

  const getDistance = ({ date }: TrendPoint): number => Math.abs(getX(date) - (scrubX ?? width));
  const { date, value } = points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );

  return (
    <>
      <Svg width={width} height={HEIGHT}>
        <ChartAxes bounds={bounds} xTicks={xTicks} yTicks={yTicks} />
        <TrendMarks {...series} getX={getX} getY={getY} />
        <ChartDot point={[getX(date), getY(value)]} color={colors.accent} />
      </Svg>
      <ChartCallout
        text={joinDetails(formatMonthDay(date), formatHealthValue(measure, value, units))}
        x={getX(date)}
        chartWidth={width}
        color={colors.accent}
        backgroundColor={colors.accentSoft}
      />
      <ChartScrubber onScrub={setScrubX} />
    </>
  );
}

/** The callout shows the point nearest to the touch, or else the latest one. */
export function TrendChart(props: TrendChartProps): ReactElement {
  const label = `Chart of ${formatCount(props.points.length, 'day')} with an entry`;
  return (
    <ChartFrame height={HEIGHT} label={label}>
      {(width) => <TrendPlot {...props} width={width} />}
    </ChartFrame>
  );
}
