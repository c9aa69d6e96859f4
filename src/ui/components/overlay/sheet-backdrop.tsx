import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '@/ui/theme';

type SheetBackdropProps = {
  /** From -1 when closed to 0 when open. */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
};

/** Unlike the library's backdrop, it reports a press without closing the sheet itself. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, opacityStyle]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
