import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { COMPOUND_COLORS, type CompoundColor } from '@/models/protocol/compound';
import { interactionStyles } from '@/ui/components/base';
import { Icon } from '@/ui/icons';
import { useTheme } from '@/ui/theme';
import { controlSizes, cornerRadii, spacing } from '@/ui/tokens';

import { Field, type FieldProps } from './field';
import { memoizeField } from './memoize-field';

const COLOR_LABELS: Record<CompoundColor, string> = {
  teal: 'Teal',
  coral: 'Coral',
  violet: 'Violet',
  amber: 'Amber',
  blue: 'Blue',
  rose: 'Rose',
  green: 'Green',
  plum: 'Plum',
  slate: 'Slate',
  olive: 'Olive',
};

type ColorPickerProps = FieldProps & {
  value: CompoundColor;
  onChange: (color: CompoundColor) => void;
};

export const ColorPicker = memoizeField(function ColorPicker({
  value,
  onChange,
  ...fieldProps
}: ColorPickerProps): ReactElement {
  const { compoundColors } = useTheme();
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.grid}>
        {COMPOUND_COLORS.map((color) => {
          const isSelected = color === value;
          const { strong } = compoundColors[color];
          return (
            <Pressable
              key={color}
              role="radio"
              aria-label={COLOR_LABELS[color]}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={({ pressed }) => [styles.cell, pressed && interactionStyles.pressed]}
            >
              <View style={[styles.ring, isSelected && { borderColor: strong }]}>
                <View style={[styles.swatch, { backgroundColor: strong }]}>
                  {isSelected && <Icon name="check" color="onAccent" />}
                </View>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  // Just under a fifth, so that pixel rounding cannot wrap the fifth cell.
  cell: { flexBasis: '19%', flexGrow: 1, alignItems: 'center' },
  ring: {
    width: controlSizes.small,
    height: controlSizes.small,
    padding: 3,
    borderRadius: cornerRadii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
  },
});
