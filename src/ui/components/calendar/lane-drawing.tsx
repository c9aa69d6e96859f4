import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/ui/theme';

import { createLanePaths, type PositionedSymbol } from './lane-shapes';

const BAR_OPACITY = { light: 0.2, dark: 0.26 };

type LaneDrawingProps = { symbols: readonly PositionedSymbol[]; color: string };

/** Draws any number of symbols with at most five native nodes. Must be inside an Svg. */
export function LaneDrawing({ symbols, color }: LaneDrawingProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { tinted, dotted, solid, outlined, flip } = createLanePaths(symbols);
  return (
    <>
      {tinted !== '' && <Path d={tinted} fill={color} fillOpacity={BAR_OPACITY[colorScheme]} />}
      {dotted !== '' && (
        <Path d={dotted} fill="none" stroke={color} strokeWidth={1.25} strokeDasharray="2 3" />
      )}
      {solid !== '' && <Path d={solid} fill={color} />}
      {outlined !== '' && (
        <Path d={outlined} fill={colors.surface} stroke={color} strokeWidth={1.25} />
      )}
      {flip !== '' && <Path d={flip} fill={color} stroke={colors.surface} />}
    </>
  );
}
