import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/ui/components/form';
import { useTheme } from '@/ui/theme';
import { controlSizes, spacing } from '@/ui/tokens';

import { RatingOptions, type RatingOptionsProps } from './rating-options';

/** A slider above one button per step, so that a rating can be set without dragging. */
export function RatingField(props: RatingOptionsProps & { value: number }): ReactElement {
  const { label, stepLabels, value, onChange } = props;
  const { colors } = useTheme();
  const stepCount = stepLabels.length;
  return (
    <Field label={label}>
      {/* Half a step of padding centres each slider position above its button. */}
      <View style={{ paddingHorizontal: `${50 / stepCount}%` }}>
        <View style={styles.track}>
          <Slider
            accessibilityLabel={label}
            aria-valuemin={1}
            aria-valuemax={stepCount}
            aria-valuenow={value}
            accessibilityValue={{ text: `${value} of ${stepCount}` }}
            minimumValue={1}
            maximumValue={stepCount}
            step={1}
            tapToSeek
            value={value}
            onValueChange={onChange}
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.borderStrong}
            thumbTintColor={colors.accent}
            style={styles.slider}
          />
        </View>
      </View>
      <RatingOptions {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  // The thumb's centre stops one radius short of each end of the track.
  track: { marginHorizontal: -spacing.md },
  slider: { height: controlSizes.small },
});
