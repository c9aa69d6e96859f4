import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastContext, type ToastRequest } from '@/hooks/use-toast';
import { Deferred } from '@/ui/components/base';
import { SheetOpenListenerContext, Toast } from '@/ui/components/overlay';

const TIMEOUT_MS = 6000;
const SCREEN_READER_TIMEOUT_MS = 15_000;

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ToastRequest | null>(null);
  // A toast renders above sheets, where a tap meant for a new sheet could press its Undo.
  const hideToast = useCallback(() => setRequest(null), []);
  const api = useMemo(() => ({ showToast: setRequest, hideToast }), [hideToast]);

  useEffect(() => {
    if (!request) return;
    const dismissToast = (): void =>
      setRequest((current) => (current === request ? null : current));
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) =>
      setTimeout(dismissToast, isEnabled ? SCREEN_READER_TIMEOUT_MS : TIMEOUT_MS),
    );
  }, [request]);

  function handleAction(): void {
    setRequest(null);
    request?.action?.onPress();
  }

  return (
    <ToastContext value={api}>
      <SheetOpenListenerContext value={hideToast}>{children}</SheetOpenListenerContext>
      {request && (
        <Deferred>
          <Toast
            message={request.message}
            action={request.action && { label: request.action.label, onPress: handleAction }}
          />
        </Deferred>
      )}
    </ToastContext>
  );
}
