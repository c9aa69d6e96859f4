import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

type MeasurementProps = {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
};

/**
 * Returns the width of the View that receives the returned props. It is 0 in the first render and
 * known before the first paint, whereas `onLayout` alone reports it a frame later.
 */
export function useMeasuredWidth(): [number, MeasurementProps] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);
  useLayoutEffect(() => setWidth(ref.current?.getBoundingClientRect().width ?? 0), []);
  return [width, { ref, onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width) }];
}
