import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/ui/icons';
import { useTheme } from '@/ui/theme';
import { cornerRadii, tones, type Tone } from '@/ui/tokens';

export const markSizes = { small: 32, medium: 40, large: 56 } as const;

export type MarkSize = keyof typeof markSizes;

export function getMarkStyle(size: MarkSize, backgroundColor: string): ViewStyle[] {
  return [styles.mark, styles[size], { backgroundColor }];
}

export function getMarkIconSize(size: MarkSize): number {
  return Math.round(markSizes[size] * 0.55);
}

type IconMarkProps = { icon: IconName; tone?: Tone; size?: MarkSize };

export function IconMark({ icon, tone = 'accent', size = 'medium' }: IconMarkProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={getMarkStyle(size, colors[background])}>
      <Icon name={icon} size={getMarkIconSize(size)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: cornerRadii.pill },
  small: { width: markSizes.small, height: markSizes.small },
  medium: { width: markSizes.medium, height: markSizes.medium },
  large: { width: markSizes.large, height: markSizes.large },
});
