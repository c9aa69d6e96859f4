import { controlSizes, spacing } from './tokens';
import { useWindowSize } from './window-size';

const MIN_WEEK_WIDTH = 7 * controlSizes.small;

/**
 * Returns how far a row of seven 44-point targets overflows each side of a container that is
 * `padding` inside the page margins. It is 0 if the row fits.
 */
export function useWeekOverflow(padding = 0): number {
  const containerWidth = useWindowSize().width - 2 * (spacing.page + padding);
  return Math.max(0, (MIN_WEEK_WIDTH - containerWidth) / 2);
}
