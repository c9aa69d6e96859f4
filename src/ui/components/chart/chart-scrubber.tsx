import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

/** Below the touch slop of the platforms' scroll views, so a sideways drag is recognized first. */
const ACTIVATION_DISTANCE = 6;
const LONG_PRESS_DURATION_MS = 200;

type ChartScrubberProps = {
  /** Receives the x coordinate of the touch, and `null` when it ends. */
  onScrub: (x: number | null) => void;
};

/** Covers its parent and tracks a sideways drag or a long press. A vertical drag still scrolls. */
export function ChartScrubber({ onScrub }: ChartScrubberProps): ReactElement {
  const gesture = useMemo(() => {
    const createPan = (): PanGesture =>
      Gesture.Pan()
        .runOnJS(true)
        .onStart(({ x }) => onScrub(x))
        .onUpdate(({ x }) => onScrub(x))
        .onEnd(() => onScrub(null));
    return Gesture.Race(
      createPan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]),
      createPan().activateAfterLongPress(LONG_PRESS_DURATION_MS),
    );
  }, [onScrub]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
