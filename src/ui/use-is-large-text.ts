import { useWindowSize } from './window-size';

/** The screen width, in points at font scale 1, below which a row has no room for decoration. */
const MIN_REGULAR_WIDTH = 240;

/** Returns whether text is so large for the screen that layouts should give it the full width. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowSize();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
