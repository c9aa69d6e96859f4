import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import {
  Activity,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/ui/theme';
import { cornerRadii, motion, spacing } from '@/ui/tokens';
import { useWindowSize } from '@/ui/window-size';

import { SheetBackdrop } from './sheet-backdrop';
import type { SheetContent } from './sheet-context';
import { SheetLayout } from './sheet-layout';
import { Slot, SlotContext } from './slot';
import { useSheetGestureHandlers } from './use-sheet-gesture-handlers';

type SheetPanelProps = {
  /** Only ever advances, in this order. */
  status: 'preloaded' | 'open' | 'closing';
  content: SheetContent;
  /** Called when the panel has left the screen, after `closing` or a swipe. */
  onClosed?: () => void;
};

const ANIMATION_CONFIG = { duration: motion.standard, easing: Easing.out(Easing.cubic) };

// React Compiler skips a component that passes a hook as a value, so these are declared outside it.
const GESTURE_PROPS: Partial<BottomSheetProps> = {
  enablePanDownToClose: true,
  enableOverDrag: false,
  overDragResistanceFactor: 0,
  gestureEventsHandlersHook: useSheetGestureHandlers,
};

export function SheetPanel({ status, content, onClosed }: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + spacing.md;
  const maxHeight = useWindowSize().height - topInset;
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const [height, setHeight] = useState(0);
  const [isClosed, setIsClosed] = useState(false);
  const isVisible = status !== 'preloaded';
  const snapPoints = useMemo(
    () => (height > 0 ? [Math.min(height, maxHeight)] : undefined),
    [height, maxHeight],
  );

  // BottomSheet ignores `forceClose` before its first layout, so a timer ends the closing.
  useEffect(() => {
    if (status !== 'closing') return;
    sheetRef.current?.forceClose();
    const timer = setTimeout(() => setIsClosed(true), motion.standard);
    return () => clearTimeout(timer);
  }, [status]);

  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (isClosed) notifyClosed();
  }, [isClosed]);

  const { onClose } = content;
  function requestClose(): void {
    if (status === 'open') onClose();
  }

  // Hidden content has no layout, runs no effects and cannot take focus.
  const layout = (
    <Activity mode={isVisible ? 'visible' : 'hidden'}>
      <SheetLayout {...content} onClose={requestClose} onHeightChange={setHeight} />
    </Activity>
  );

  // Dynamic sizing only holds the sheet off screen until it has a snap point. To size the sheet, it
  // would need a footer that overlaps the content and covers a focused input.
  // Edge-to-edge Android does not resize the window, which `adjustPan` describes.
  return (
    <View
      aria-hidden={!isVisible}
      accessibilityViewIsModal={isVisible}
      style={[styles.container, !isVisible && styles.hidden]}
    >
      <SheetBackdrop animatedIndex={animatedIndex} onPress={requestClose} />
      <SlotContext value={layout}>
        <BottomSheet
          {...GESTURE_PROPS}
          ref={sheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enableDynamicSizing={!snapPoints}
          snapPoints={snapPoints}
          topInset={topInset}
          animatedIndex={animatedIndex}
          animationConfigs={ANIMATION_CONFIG}
          keyboardBehavior="interactive"
          keyboardBlurBehavior="restore"
          android_keyboardInputMode="adjustPan"
          enableBlurKeyboardOnGesture
          handleComponent={null}
          backgroundComponent={SheetBackground}
          onClose={() => setIsClosed(true)}
        >
          <Slot />
        </BottomSheet>
      </SlotContext>
      {/* Intercepts touches, so that a cancelled form cannot be submitted while it slides out. */}
      {status === 'closing' && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: { opacity: 0, pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: cornerRadii.xl,
    borderTopRightRadius: cornerRadii.xl,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.divider}`,
    pointerEvents: 'none',
  },
}));
