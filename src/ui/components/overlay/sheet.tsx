import {
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/ui/theme';
import { motion, cornerRadii, spacing } from '@/ui/tokens';

import { SheetBackdrop } from './sheet-backdrop';
import { SheetOpenListenerContext } from './sheet-context';
import { SheetLayout, type SheetContentProps } from './sheet-layout';
import { usePortalContent } from './use-portal-content';

type SheetProps = SheetContentProps & { isOpen: boolean };

const ANIMATION_CONFIG = { duration: motion.standard, easing: Easing.out(Easing.cubic) };

/** The opening animation starts towards this height and is retargeted after the first layout. */
const ESTIMATED_HEIGHT = 240;

/** Content renders in a portal: it sees only the contexts above BottomSheetModalProvider. */
export function Sheet(props: SheetProps): ReactElement {
  // A BottomSheetModal ignores `present` while it closes, so each opening gets a new instance.
  const [instance, setInstance] = useState({ key: 0, isOpen: props.isOpen });
  if (instance.isOpen !== props.isOpen) {
    setInstance({ key: props.isOpen ? instance.key + 1 : instance.key, isOpen: props.isOpen });
  }
  return <SheetModal key={instance.key} {...props} />;
}

function SheetModal({ isOpen, onClose, ...contentProps }: SheetProps): ReactElement {
  const topInset = useSafeAreaInsets().top + spacing.md;
  const maxHeight = useWindowDimensions().height - topInset;
  const notifyOpen = useContext(SheetOpenListenerContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const onCloseRef = useRef(onClose);
  const [height, setHeight] = useState(ESTIMATED_HEIGHT);
  const [swipeDismissCount, setSwipeDismissCount] = useState(0);
  const snapPoints = useMemo(() => [Math.min(height, maxHeight)], [height, maxHeight]);

  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);

  useEffect(() => {
    if (isOpen) notifyOpen?.();
  }, [isOpen, notifyOpen]);

  const requestClose = useCallback(() => {
    if (isPresentedRef.current) onCloseRef.current();
  }, []);

  // `swipeDismissCount` presents the sheet again when the owner keeps it open after a swipe.
  useEffect(() => {
    if (!isOpen) return;
    const modal = modalRef.current;
    isPresentedRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      modal?.dismiss();
    };
  }, [isOpen, swipeDismissCount]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, requestClose]);

  const handleDismiss = useCallback(() => {
    if (!isPresentedRef.current) return;
    requestClose();
    isPresentedRef.current = false;
    setSwipeDismissCount((count) => count + 1);
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={requestClose} />
    ),
    [requestClose],
  );

  const content = usePortalContent(
    <SheetLayout {...contentProps} onClose={requestClose} onHeightChange={setHeight} />,
    isOpen,
  );

  // The library's dynamic sizing needs a footer that overlaps the content, where it would cover a
  // focused input. Edge-to-edge Android does not resize the window, which `adjustPan` describes.
  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      enableDynamicSizing={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      snapPoints={snapPoints}
      topInset={topInset}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      android_keyboardInputMode="adjustPan"
      enableBlurKeyboardOnGesture
      handleComponent={null}
      containerComponent={SheetContainer}
      backgroundComponent={SheetBackground}
      backdropComponent={renderBackdrop}
      onDismiss={handleDismiss}
    >
      {content}
    </BottomSheetModal>
  );
}

/** VoiceOver ignores the siblings of a modal view, which here are the app's screens. */
function SheetContainer({ children }: { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createStyles(({ colors }) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: cornerRadii.xl,
    borderTopRightRadius: cornerRadii.xl,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.divider}`,
    pointerEvents: 'none',
  },
}));
