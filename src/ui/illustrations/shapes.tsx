import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useTheme } from '@/ui/theme';

type Position = { x: number; y: number };

type StrokeProps = { d: string; color: string; width?: number };

export function Stroke({ d, color, width = 3 }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function Cloud({ x, y }: Position): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <Path
      d={`M${x + 6} ${y}a6 6 0 0 1 0-12a10 10 0 0 1 19-2a7 7 0 0 1 2 14Z`}
      fill={colors.cloud}
    />
  );
}

export function Bird({ x, y }: Position): ReactElement {
  const colors = useTheme().illustrationColors;
  return <Stroke d={`M${x} ${y}q5-4 9 2q4-6 9-2`} color={colors.sea} width={2} />;
}

export function Sparkle({ x, y }: Position): ReactElement {
  const colors = useTheme().illustrationColors;
  return <Path d={`M${x} ${y - 8}q1 7 8 8q-7 1-8 8q-1-7-8-8q7-1 8-8Z`} fill={colors.sun} />;
}

export function Sea(): ReactElement {
  const colors = useTheme().illustrationColors;
  return <Path d="M0 90Q20 84 40 90T80 90T120 90T160 90T200 90V150H0Z" fill={colors.seaLight} />;
}

export function FrontWave(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Path d="M0 118Q25 126 50 118T100 118T150 118T200 118V150H0Z" fill={colors.sea} />
      <Stroke d="M74 133H100M110 133H120" color={colors.seaLight} />
    </>
  );
}

export function Beach(): ReactElement {
  const colors = useTheme().illustrationColors;
  return (
    <>
      <Sea />
      <Stroke d="M26 100H42M156 98H172" color={colors.paper} width={2} />
      <Path d="M0 116Q50 104 100 110T200 106V150H0Z" fill={colors.sand} />
    </>
  );
}
