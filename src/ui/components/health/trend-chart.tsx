import { scaleLinear } from 'd3-scale';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Text as SvgText } from 'react-native-svg';

import { formatAmount } from '@/models/amounts/amount';
import { isRatedKind } from '@/models/health/health-entry';
import { convertFromMetric, getHealthUnit } from '@/models/health/health-units';
import { getTrendDomain } from '@/models/health/trend';
import type { UnitSystem } from '@/models/settings/settings';
import { formatCount } from '@/models/text';
import { formatDay } from '@/models/time/format-date';
import { useTheme } from '@/ui/theme';
import { spacing, typography } from '@/ui/tokens';

import { TrendMarks, type TrendSeries } from './trend-marks';

export type TrendChartProps = TrendSeries & { units: UnitSystem };

const HEIGHT = 176;
const PLOT_TOP = spacing.sm;
const PLOT_BOTTOM = HEIGHT - spacing.xl;
const AXIS_WIDTH = 42;
const TICK_COUNT = 4;

export function TrendChart({ units, ...series }: TrendChartProps): ReactElement {
  const { measure, points, range } = series;
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_WIDTH;
  const unit = getHealthUnit(measure, units);
  const domain = getTrendDomain(points, measure).map((value) => convertFromMetric(value, unit));
  const yScale = scaleLinear(domain, [PLOT_BOTTOM, PLOT_TOP]).nice(TICK_COUNT);
  const ticks = yScale
    .ticks(TICK_COUNT)
    .filter((tick) => !isRatedKind(measure) || Number.isInteger(tick));
  const { fontFamily, fontSize } = typography.caption;
  const labelProps = { fontFamily, fontSize, fill: colors.textMuted };

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of ${formatCount(points.length, 'day')} with entries`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {plotWidth > 0 && (
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <Fragment key={tick}>
              <Line
                x1={0}
                x2={plotWidth}
                y1={yScale(tick)}
                y2={yScale(tick)}
                stroke={colors.divider}
              />
              <SvgText {...labelProps} x={width} y={yScale(tick) + spacing.xs} textAnchor="end">
                {formatAmount(tick)}
              </SvgText>
            </Fragment>
          ))}
          <TrendMarks
            {...series}
            width={plotWidth}
            getY={(value) => yScale(value / unit.metricFactor)}
          />
          <SvgText {...labelProps} x={0} y={HEIGHT - spacing.xs}>
            {formatDay(range.from, range.to)}
          </SvgText>
          <SvgText {...labelProps} x={plotWidth} y={HEIGHT - spacing.xs} textAnchor="end">
            {formatDay(range.to, range.from)}
          </SvgText>
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT } });
