import { Fragment, type ReactElement } from 'react';
import { Line, Text } from 'react-native-svg';

import { useTheme } from '@/ui/theme';
import { COMPACT_FONT_SCALE_LIMIT, fontFamilies, spacing } from '@/ui/tokens';
import { useWindowSize } from '@/ui/window-size';

/** The edges of the plot area, in the coordinates of the enclosing Svg. */
export type PlotBounds = { left: number; right: number; top: number; bottom: number };

export type AxisTick = { position: number; label: string };

const AXIS_FONT_SIZE = 11;
/** An upper bound of the mean glyph width of a label, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.64;

/** Text in an Svg ignores the system's text size, so this applies it. */
export function useAxisFontSize(): number {
  return AXIS_FONT_SIZE * Math.min(useWindowSize().fontScale, COMPACT_FONT_SCALE_LIMIT);
}

function estimateLabelWidth(label: string, fontSize: number): number {
  return label.length * fontSize * GLYPH_WIDTH_RATIO;
}

/** Returns the `PlotBounds.left` that leaves room for the labels of the y axis. */
export function getYAxisWidth(labels: readonly string[], fontSize: number): number {
  return Math.max(0, ...labels.map((label) => estimateLabelWidth(label, fontSize))) + spacing.sm;
}

/** Returns 2 if the labels of adjacent ticks would touch, so that every second one is drawn. */
function getLabelInterval(ticks: readonly AxisTick[], fontSize: number): number {
  const [first, second] = ticks;
  if (!first || !second) return 1;
  const labelWidth = Math.max(...ticks.map(({ label }) => estimateLabelWidth(label, fontSize)));
  return second.position - first.position < labelWidth + spacing.xs ? 2 : 1;
}

type ChartAxesProps = {
  bounds: PlotBounds;
  xTicks: readonly AxisTick[];
  yTicks: readonly AxisTick[];
};

/** Draws a labelled grid line per y tick, and the x ticks whose labels fit below the plot. */
export function ChartAxes({ bounds, xTicks, yTicks }: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  const fontSize = useAxisFontSize();
  const { left, right, bottom } = bounds;
  const labelInterval = getLabelInterval(xTicks, fontSize);
  const textProps = { fill: colors.textMuted, fontFamily: fontFamilies.regular, fontSize };
  return (
    <>
      {yTicks.map(({ position: y, label }) => (
        <Fragment key={y}>
          <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.divider} />
          <Text {...textProps} x={left - spacing.sm} y={y + fontSize / 3} textAnchor="end">
            {label}
          </Text>
        </Fragment>
      ))}
      {xTicks.map(({ position: x, label }, index) => {
        const halfWidth = estimateLabelWidth(label, fontSize) / 2;
        const isInBounds = x >= halfWidth && x + halfWidth <= right + spacing.sm;
        return (
          <Fragment key={x}>
            <Line x1={x} x2={x} y1={bottom} y2={bottom + spacing.xs} stroke={colors.border} />
            {isInBounds && index % labelInterval === 0 && (
              <Text {...textProps} x={x} y={bottom + spacing.sm + fontSize} textAnchor="middle">
                {label}
              </Text>
            )}
          </Fragment>
        );
      })}
    </>
  );
}
