import { createContext, useContext, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** The views of the fields that show an error. `null` outside a FormScreen. */
export const InvalidFieldsContext = createContext<Set<View> | null>(null);

/** Returns the ref of a field's view, which is registered as invalid while `hasError` is true. */
export function useInvalidFieldRef(hasError: boolean): RefObject<View | null> {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);
  useEffect(() => {
    const view = viewRef.current;
    if (!hasError || !view) return undefined;
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [hasError, invalidFields]);
  return viewRef;
}
