import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

type ChartFrameProps = {
  height: number;
  /** The accessible description. Without it, the chart is hidden from screen readers. */
  label?: string;
  children: (width: number) => ReactNode;
};

/** Reserves `height`, and draws `children` once the available width is measured. */
export function ChartFrame({ height, label, children }: ChartFrameProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}
