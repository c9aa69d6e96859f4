import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import type { DateInputProps, PlatformControls, TimeInputProps } from '../platform-controls';

/** A date without a daylight-saving transition, so that every wall-clock time exists on it. */
const TIME_REFERENCE_DATE = '2026-01-15';

interface PickerProps extends Pick<TimeInputProps, 'label' | 'displayText' | 'appearance'> {
  options: {
    mode: 'date' | 'time';
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    onValueChange(event: unknown, value: Date): void;
  };
}

function IosPicker({ label, appearance, options }: PickerProps): ReactElement {
  return (
    <View style={styles.box}>
      <DateTimePicker
        {...options}
        display="compact"
        accessibilityLabel={label}
        accentColor={appearance.accentColor}
        themeVariant={appearance.colorScheme}
      />
    </View>
  );
}

function AndroidPicker({ label, displayText, appearance, options }: PickerProps): ReactElement {
  function openDialog(): void {
    Keyboard.dismiss();
    DateTimePickerAndroid.open({
      ...options,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={displayText}
      onPress={openDialog}
      style={({ pressed }) => [styles.box, pressed && styles.pressed]}
    >
      <Text style={appearance.textStyle}>{displayText}</Text>
    </Pressable>
  );
}

const Picker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

function DateInput({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...pickerProps
}: DateInputProps): ReactElement {
  return (
    <Picker
      {...pickerProps}
      options={{
        mode: 'date',
        // Noon stays on the same date if the native and JavaScript UTC offsets differ.
        value: parseISO(`${value}T12:00`),
        minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
        maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
        onValueChange: (_event, date) => onChange(lightFormat(date, 'yyyy-MM-dd')),
      }}
    />
  );
}

function TimeInput({ value, onChange, ...pickerProps }: TimeInputProps): ReactElement {
  return (
    <Picker
      {...pickerProps}
      options={{
        mode: 'time',
        value: parseISO(`${TIME_REFERENCE_DATE}T${value}`),
        onValueChange: (_event, date) => onChange(lightFormat(date, 'HH:mm')),
      }}
    />
  );
}

export const deviceControls: PlatformControls = {
  DateInput,
  TimeInput,
  SheetTextInput: BottomSheetTextInput,
};

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    minHeight: 44,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
