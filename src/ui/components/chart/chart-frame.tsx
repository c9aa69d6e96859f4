import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useMeasuredWidth } from '@/ui/use-measured-width';

type ChartFrameProps = {
  height: number;
  /** The accessible description. Without it, the chart is hidden from screen readers. */
  label?: string;
  children: (width: number) => ReactNode;
};

/** Reserves `height`, and draws `children` once the available width is measured. */
export function ChartFrame({ height, label, children }: ChartFrameProps): ReactElement {
  const [width, measurementProps] = useMeasuredWidth();
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={{ height }}
      {...measurementProps}
    >
      {width > 0 && children(width)}
    </View>
  );
}
