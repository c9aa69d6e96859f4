import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { BodySide } from '@/models/sites/site';
import { useTheme } from '@/ui/theme';

import { BodyFigure } from './body-figure';
import type { ViewBox } from './site-geometry';

const FADE_HEIGHT = 26;

type EdgeFadeProps = { edge: 'top' | 'bottom'; viewBox: ViewBox };

/** Blends an edge at which `viewBox` crops the figure into the card behind it. */
export function EdgeFade({ edge, viewBox: { x, y, width, height } }: EdgeFadeProps): ReactElement {
  const { surface } = useTheme().colors;
  const gradientId = useId();
  const isTop = edge === 'top';
  // One unit of overhang covers the antialiased last row of pixels.
  const fadeY = isTop ? y - 1 : y + height + 1 - FADE_HEIGHT;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} x2={0} y1={isTop ? 1 : 0} y2={isTop ? 0 : 1}>
          <Stop offset={0} stopColor={surface} stopOpacity={0} />
          <Stop offset={0.9} stopColor={surface} />
        </LinearGradient>
      </Defs>
      <Rect x={x} y={fadeY} width={width} height={FADE_HEIGHT} fill={`url(#${gradientId})`} />
    </>
  );
}

type FigureCanvasProps = {
  side: BodySide;
  viewBox: ViewBox;
  /** Points per figure unit. */
  scale: number;
  /** SVG elements in figure units, drawn over the body. */
  children: ReactNode;
};

/** Decorative: the surrounding controls supply the accessible names. */
export function FigureCanvas({ side, viewBox, scale, children }: FigureCanvasProps): ReactElement {
  const { x, y, width, height } = viewBox;
  return (
    <View aria-hidden>
      <Svg width={width * scale} height={height * scale} viewBox={`${x} ${y} ${width} ${height}`}>
        <BodyFigure side={side} />
        {children}
      </Svg>
    </View>
  );
}
