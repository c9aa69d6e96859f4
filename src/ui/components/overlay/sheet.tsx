import { useContext, useEffect, useEffectEvent, useId, useLayoutEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { SheetHostContext, SheetOpenListenerContext, type SheetContent } from './sheet-context';

type SheetProps = SheetContent & {
  isOpen: boolean;
  /** Renders the content out of sight, so that the next sheet of the same kind reuses its views. */
  isPreloaded?: boolean;
};

/** The content renders in SheetHost, so it sees only the contexts above that. */
export function Sheet({ isOpen, isPreloaded = false, ...content }: SheetProps): null {
  const sheetId = useId();
  const host = useContext(SheetHostContext);
  const notifyOpen = useContext(SheetOpenListenerContext);
  const [swipeDismissCount, setSwipeDismissCount] = useState(0);
  const requestClose = useEffectEvent(content.onClose);

  // A layout effect updates the handlers in `content` before the next input event.
  // `swipeDismissCount` shows the sheet again when the owner keeps it open after a swipe.
  useLayoutEffect(() => {
    if (!isOpen) return;
    host?.showSheet(sheetId, content, () => {
      content.onClose();
      setSwipeDismissCount((count) => count + 1);
    });
  }, [host, sheetId, isOpen, content, swipeDismissCount]);

  useLayoutEffect(() => {
    if (!isOpen) return;
    notifyOpen?.();
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      host?.hideSheet(sheetId);
    };
  }, [host, sheetId, isOpen, notifyOpen]);

  useEffect(() => {
    if (!isPreloaded) return;
    host?.preloadSheet(content);
    return () => host?.preloadSheet(null);
  }, [host, isPreloaded, content]);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  return null;
}
