import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '@/ui/theme';
import { motion, cornerRadii } from '@/ui/tokens';

import { interactionStyles } from './interaction-styles';
import { RowContent, useRowStyles, type RowContentProps } from './row-content';

export type ToggleRowProps = Omit<RowContentProps, 'value' | 'destructive'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  'aria-label'?: string;
};

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The whole row is the switch: one press target and one screen reader element. */
export function SwitchRow({
  value,
  onChange,
  disabled = false,
  'aria-label': accessibleName,
  ...contentProps
}: ToggleRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: motion.fast }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={accessibleName ?? contentProps.title}
      accessibilityHint={contentProps.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [
        rowStyles.row,
        pressed && rowStyles.pressed,
        disabled && interactionStyles.disabled,
      ]}
    >
      <RowContent {...contentProps} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.switchThumb,
  },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
