import { area, line } from 'd3-shape';
import { useId, type ReactElement } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/ui/theme';

/** Coordinates in the enclosing Svg. */
export type ChartPoint = [x: number, y: number];

type ChartLineProps = {
  points: readonly ChartPoint[];
  color: string;
  strokeWidth?: number;
  opacity?: number;
  isDashed?: boolean;
  /** Fills the area between the line and this y coordinate with a fading tint. */
  baselineY?: number;
};

const PATH_DECIMAL_COUNT = 2;

export function ChartLine({
  points,
  color,
  strokeWidth = 2,
  opacity = 1,
  isDashed = false,
  baselineY,
}: ChartLineProps): ReactElement | null {
  const gradientId = useId();
  const linePath = line().digits(PATH_DECIMAL_COUNT)(points);
  const areaPath =
    baselineY === undefined ? null : area().y0(baselineY).digits(PATH_DECIMAL_COUNT)(points);
  if (linePath === null) return null;
  return (
    <>
      {areaPath !== null && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.3} />
              <Stop offset="1" stopColor={color} stopOpacity={0.03} />
            </LinearGradient>
          </Defs>
          <Path d={areaPath} fill={`url(#${gradientId})`} fillOpacity={opacity} />
        </>
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeOpacity={opacity}
        strokeWidth={strokeWidth}
        strokeDasharray={isDashed ? [2 * strokeWidth, 2.5 * strokeWidth] : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

type ChartDotProps = { point: ChartPoint; color: string; radius?: number };

/** A dot with a ring in the card's colour, which separates it from the line below. */
export function ChartDot({ point: [x, y], color, radius = 5 }: ChartDotProps): ReactElement {
  const { colors } = useTheme();
  return <Circle cx={x} cy={y} r={radius} fill={color} stroke={colors.surface} strokeWidth={2} />;
}
