import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/components/base';
import { COMPACT_FONT_SCALE_LIMIT, cornerRadii, spacing } from '@/ui/tokens';

type ChartCalloutProps = {
  text: string;
  x: number;
  chartWidth: number;
  color: string;
  backgroundColor: string;
};

/** A label along the top of a chart, centred on `x` as far as the chart's edges allow. */
export function ChartCallout({
  text,
  x,
  chartWidth,
  color,
  backgroundColor,
}: ChartCalloutProps): ReactElement {
  const [width, setWidth] = useState(0);
  const translateX = Math.max(0, Math.min(x - width / 2, chartWidth - width));
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[
        styles.callout,
        { backgroundColor, opacity: width > 0 ? 1 : 0, transform: [{ translateX }] },
      ]}
    >
      <AppText
        variant="caption"
        weight="medium"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={{ color }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: cornerRadii.md,
    pointerEvents: 'none',
  },
});
