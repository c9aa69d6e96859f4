import { symbol, symbolTriangle } from 'd3-shape';
import type { ReactElement } from 'react';
import { Line, Path } from 'react-native-svg';

import type { ChartPoint } from '@/ui/components/chart/chart-line';
import { useTheme } from '@/ui/theme';

const TRIANGLE_PATH = symbol(symbolTriangle, 56)()!;

type ExtremeMarkerProps = { kind: 'peak' | 'trough'; point: ChartPoint };

/** A triangle that points up for a peak and down for a trough. */
export function ExtremeMarker({ kind, point: [x, y] }: ExtremeMarkerProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={TRIANGLE_PATH}
      transform={`translate(${x} ${y}) rotate(${kind === 'peak' ? 0 : 180})`}
      fill={colors.text}
      stroke={colors.surface}
      strokeWidth={1.25}
      strokeLinejoin="round"
    />
  );
}

export function TypicalLine({
  left,
  right,
  y,
}: Record<'left' | 'right' | 'y', number>): ReactElement {
  const { colors } = useTheme();
  return (
    <Line
      x1={left}
      x2={right}
      y1={y}
      y2={y}
      stroke={colors.textMuted}
      strokeWidth={1.75}
      strokeDasharray={[0.1, 4.9]}
      strokeLinecap="round"
    />
  );
}
