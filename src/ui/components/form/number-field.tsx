import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseNumber } from '@/models/amounts/parse-number';
import { AppText, Chip, ChipRow } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

import { memoizeField } from './memoize-field';
import { TextField, type TextFieldProps } from './text-field';

type NumberFieldProps = Omit<TextFieldProps, 'trailing' | 'multiline'> & {
  unit?: string;
  /** Shows a keypad without a decimal separator. */
  integer?: boolean;
  /** Text that the app wrote into the field, which `parseNumber` never treats as ambiguous. */
  prefilledText?: string;
};

/** Holds text, not a number. Ambiguous text such as "1,000" offers both readings as chips. */
export const NumberField = memoizeField(function NumberField({
  unit,
  integer = false,
  prefilledText,
  onBlur,
  style,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const { value, error, onChange } = fieldProps;
  const [blurredText, setBlurredText] = useState<string | null>(null);
  const parsed = parseNumber(value, prefilledText);
  const shouldAsk = blurredText === value || Boolean(error);

  function handleBlur(): void {
    setBlurredText(value);
    onBlur?.();
  }

  return (
    <View style={[styles.container, style]}>
      <TextField
        inputMode={integer ? 'numeric' : 'decimal'}
        autoCorrect={false}
        selectTextOnFocus
        {...fieldProps}
        onBlur={handleBlur}
        trailing={unit ? <AppText color="textMuted">{unit}</AppText> : null}
      />
      {parsed.status === 'ambiguous' && shouldAsk && (
        <>
          {!error && <AppText variant="label">Which do you mean?</AppText>}
          <ChipRow label="Which do you mean?">
            {parsed.readings.map(({ text }) => (
              <Chip
                key={text}
                label={unit ? `${text} ${unit}` : text}
                onPress={() => onChange(text)}
              />
            ))}
          </ChipRow>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
