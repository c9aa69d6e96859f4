import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { getTrendDomain } from '@/models/health/trend';

import { createDateScale, TrendMarks, type TrendSeries } from './trend-marks';

const WIDTH = 68;
const HEIGHT = 30;
const INSET = 3;

/** A decorative preview of a trend. It renders nothing for fewer than two points. */
export function Sparkline(series: TrendSeries): ReactElement | null {
  if (series.points.length < 2) return null;
  const xScale = createDateScale(series.range, INSET, WIDTH - INSET);
  const yScale = scaleLinear(getTrendDomain(series.points, series.measure), [
    HEIGHT - INSET,
    INSET,
  ]);
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <TrendMarks {...series} getX={xScale} getY={yScale} />
      </Svg>
    </View>
  );
}
