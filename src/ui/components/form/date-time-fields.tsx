import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { formatDate, formatTimeOfDay } from '@/models/time/format-date';
import type { InputAppearance } from '@/services/platform-controls';
import { AppText, interactionStyles } from '@/ui/components/base';
import { Icon } from '@/ui/icons';
import { usePlatformControls } from '@/ui/platform-controls';
import { useTheme } from '@/ui/theme';
import { typography } from '@/ui/tokens';

import { Field, type FieldProps } from './field';
import { ClearButton, InputBox } from './input-box';
import { memoizeField } from './memoize-field';

function useInputAppearance(): InputAppearance {
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize } = typography.body;
  return {
    colorScheme,
    accentColor: colors.accent,
    textStyle: { fontFamily, fontSize, color: colors.text },
  };
}

type RequiredDate = { value: string; onClear?: undefined };

type OptionalDate = {
  value: string | null;
  onClear: () => void;
  /** The date that a press on the empty field sets. */
  defaultDate: string;
  placeholder?: string;
};

type DateFieldProps = FieldProps &
  (RequiredDate | OptionalDate) & {
    onChange: (date: string) => void;
    minimumDate?: string;
    maximumDate?: string;
  };

/** Dates are `YYYY-MM-DD`. With `onClear` the value may be null. */
export const DateField = memoizeField(function DateField(props: DateFieldProps): ReactElement {
  const { label, hint, error, style, value, onChange, onClear, minimumDate, maximumDate } = props;
  const { DateInput } = usePlatformControls();
  const appearance = useInputAppearance();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <InputBox hasError={Boolean(error)}>
        {value !== null && (
          <>
            <DateInput
              label={label}
              value={value}
              minimumDate={minimumDate}
              maximumDate={maximumDate}
              onChange={onChange}
              displayText={formatDate(value)}
              appearance={appearance}
            />
            {onClear && <ClearButton label={`Clear ${label}`} onPress={onClear} />}
          </>
        )}
        {value === null && props.onClear && (
          <Pressable
            role="button"
            aria-label={`Set ${label}`}
            onPress={() => onChange(props.defaultDate)}
            style={({ pressed }) => [styles.emptyInput, pressed && interactionStyles.pressed]}
          >
            <AppText color="textMuted" style={styles.placeholder}>
              {props.placeholder ?? 'None'}
            </AppText>
            <Icon name="add" color="accent" />
          </Pressable>
        )}
      </InputBox>
    </Field>
  );
});

type TimeFieldProps = FieldProps & { value: string; onChange: (timeOfDay: string) => void };

/** Times are `HH:mm`. */
export const TimeField = memoizeField(function TimeField({
  value,
  onChange,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const { TimeInput } = usePlatformControls();
  const appearance = useInputAppearance();
  return (
    <Field {...fieldProps}>
      <InputBox hasError={Boolean(fieldProps.error)}>
        <TimeInput
          label={fieldProps.label}
          value={value}
          onChange={onChange}
          displayText={formatTimeOfDay(value)}
          appearance={appearance}
        />
      </InputBox>
    </Field>
  );
});

const styles = StyleSheet.create({
  emptyInput: { flex: 1, flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  placeholder: { flex: 1 },
});
