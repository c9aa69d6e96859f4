import {
  useBottomSheetInternal,
  useGestureEventsHandlersDefault,
  type GestureEventHandlerCallbackType,
  type GestureEventsHandlersHookType,
} from '@gorhom/bottom-sheet';
import { useCallback } from 'react';

/**
 * BottomSheet calls `onClose` only after an animation, and runs none when a drag ends at the closed
 * position. These handlers move such a sheet up by one point, so that it animates and closes.
 */
export function useSheetGestureHandlers(): ReturnType<GestureEventsHandlersHookType> {
  const { handleOnEnd: snapSheet, ...otherHandlers } = useGestureEventsHandlersDefault();
  const { animatedPosition, animatedDetentsState } = useBottomSheetInternal();

  const handleOnEnd = useCallback<GestureEventHandlerCallbackType>(
    (source, payload) => {
      'worklet';
      const position = animatedPosition.get();
      if (position === animatedDetentsState.get().closedDetentPosition) {
        animatedPosition.set(position - 1);
      }
      snapSheet(source, payload);
    },
    [animatedPosition, animatedDetentsState, snapSheet],
  );

  return { ...otherHandlers, handleOnEnd };
}
