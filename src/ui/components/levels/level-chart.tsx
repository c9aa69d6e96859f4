import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { formatAmount } from '@/models/amounts/amount';
import { formatQuantity } from '@/models/amounts/dose-unit';
import type { CompoundLevels } from '@/models/levels/compound-levels';
import { formatLevel, formatReadingTime, formatTimeSpan } from '@/models/levels/format-level';
import { getLevelReading, type LevelReading } from '@/models/levels/level-reading';
import { joinDetails } from '@/models/text';
import { getYAxisWidth, useAxisFontSize } from '@/ui/components/chart/chart-axes';
import { ChartCallout } from '@/ui/components/chart/chart-callout';
import { ChartFrame } from '@/ui/components/chart/chart-frame';
import { ChartScrubber } from '@/ui/components/chart/chart-scrubber';
import { useTheme } from '@/ui/theme';

import { LevelCursor, LevelPlot } from './level-plot';
import { createLevelScales, listLevelTicks, projectPoint } from './level-scales';

const CHART_HEIGHT = 204;
/** Room for the callout and peak marker above the plot, a marker beside it, and labels below it. */
const PLOT_MARGINS = { top: 44, right: 6, bottom: 26 };

type LevelChartProps = {
  levels: CompoundLevels;
  reading: LevelReading | null;
  onReadingChange: (reading: LevelReading | null) => void;
};

function ChartLayers({
  levels,
  reading,
  onReadingChange,
  width,
}: LevelChartProps & { width: number }): ReactElement {
  const { colors, compoundColors } = useTheme();
  const fontSize = useAxisFontSize();
  const { compound, latest, now } = levels;
  const { strong, soft } = compoundColors[compound.color];
  const size = { width, height: CHART_HEIGHT };

  const scales = useMemo(
    () =>
      createLevelScales(levels, {
        left: getYAxisWidth(listLevelTicks(levels).map(formatAmount), fontSize),
        right: width - PLOT_MARGINS.right,
        top: PLOT_MARGINS.top,
        bottom: CHART_HEIGHT - PLOT_MARGINS.bottom,
      }),
    [levels, width, fontSize],
  );
  const handleScrub = useCallback(
    (x: number | null) =>
      onReadingChange(
        x === null ? null : getLevelReading(levels, scales.timeScale.invert(x).getTime()),
      ),
    [levels, scales, onReadingChange],
  );

  return (
    <>
      <LevelPlot {...size} levels={levels} scales={scales} color={strong} />
      {latest.time === now && !reading && (
        <ChartCallout
          text={`Now ${formatLevel(latest.level, compound.doseUnit)}`}
          x={scales.timeScale(now)}
          chartWidth={width}
          color={strong}
          backgroundColor={soft}
        />
      )}
      {reading && (
        <>
          <Svg {...size} style={StyleSheet.absoluteFill}>
            <LevelCursor
              point={projectPoint(scales, reading)}
              bottom={scales.bounds.bottom}
              color={colors.text}
            />
          </Svg>
          <ChartCallout
            text={joinDetails(
              formatReadingTime(reading.time),
              reading.doseAmount !== null &&
                `Dose ${formatQuantity(reading.doseAmount, compound.doseUnit)}`,
            )}
            x={scales.timeScale(reading.time)}
            chartWidth={width}
            color={colors.surface}
            backgroundColor={colors.text}
          />
        </>
      )}
      <ChartScrubber onScrub={handleScrub} />
    </>
  );
}

export function LevelChart(props: LevelChartProps): ReactElement {
  const { compound, curve, now } = props.levels;
  return (
    <ChartFrame
      height={CHART_HEIGHT}
      label={`Estimated level of ${compound.name}, ${formatTimeSpan(curve, now)}`}
    >
      {(width) => <ChartLayers {...props} width={width} />}
    </ChartFrame>
  );
}
