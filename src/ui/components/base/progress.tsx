import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createStyles, useTheme } from '@/ui/theme';
import { cornerRadii } from '@/ui/tokens';

type ProgressProps = {
  /** A fraction from 0 to 1. Values outside the range are clamped. */
  value: number;
  /** The accessible name. Without it the indicator is hidden from screen readers. */
  label?: string;
  /** A colour value for the filled part. Defaults to the accent colour. */
  tint?: string;
};

function clampFraction(value: number): number {
  return Number.isNaN(value) ? 0 : Math.min(1, Math.max(0, value));
}

function getAccessibilityProps(fraction: number, label: string | undefined): ViewProps {
  if (!label) return { 'aria-hidden': true };
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
  };
}

export function ProgressBar({
  value,
  label,
  tint,
  height = 6,
}: ProgressProps & { height?: number }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const fraction = clampFraction(value);
  return (
    <View {...getAccessibilityProps(fraction, label)} style={styles.track}>
      <View
        style={[
          styles.fill,
          { height, width: `${fraction * 100}%`, backgroundColor: tint ?? colors.accent },
        ]}
      />
    </View>
  );
}

type ProgressRingProps = ProgressProps & {
  size?: number;
  strokeWidth?: number;
  children?: ReactNode;
};

export function ProgressRing({
  value,
  label,
  tint,
  size = 48,
  strokeWidth = 5,
  children,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const fraction = clampFraction(value);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View {...getAccessibilityProps(fraction, label)} style={{ width: size, height: size }}>
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.borderStrong} strokeOpacity={0.22} />
          {fraction > 0 && (
            <Circle
              {...circleProps}
              stroke={tint ?? colors.accent}
              strokeLinecap="round"
              strokeDasharray={[fraction * circumference, circumference]}
            />
          )}
        </Svg>
      </View>
      <View style={styles.ringContent}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    overflow: 'hidden',
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { borderRadius: cornerRadii.pill },
  ring: { transform: [{ rotate: '-90deg' }] },
  ringContent: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
