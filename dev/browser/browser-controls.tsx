import { useState, type ChangeEvent, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import type {
  DateInputProps,
  PlatformControls,
  TimeInputProps,
} from '@/services/platform-controls';

function HtmlInput({
  type,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
  appearance: { colorScheme, accentColor, textStyle },
}: DateInputProps & { type: 'date' | 'time' }): ReactElement {
  // Typing passes through incomplete and out-of-range values, which a native picker never emits.
  const [invalidValue, setInvalidValue] = useState<string | null>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    setInvalidValue(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <input
      type={type}
      required
      aria-label={label}
      value={invalidValue ?? value}
      min={minimumDate}
      max={maximumDate}
      onChange={handleChange}
      onBlur={() => setInvalidValue(null)}
      style={{
        flexGrow: 1,
        width: '100%',
        minWidth: 0,
        minHeight: 44,
        padding: 0,
        border: 0,
        outline: 0,
        background: 'transparent',
        color: textStyle.color?.toString(),
        fontFamily: textStyle.fontFamily,
        fontSize: textStyle.fontSize,
        colorScheme,
        accentColor,
      }}
    />
  );
}

/** The default bounds keep a typed year at four digits. */
function DateInput({
  minimumDate = '1900-01-01',
  maximumDate = '9999-12-31',
  ...props
}: DateInputProps): ReactElement {
  return <HtmlInput {...props} type="date" minimumDate={minimumDate} maximumDate={maximumDate} />;
}

function TimeInput(props: TimeInputProps): ReactElement {
  return <HtmlInput {...props} type="time" />;
}

export const browserControls: PlatformControls = {
  DateInput,
  TimeInput,
  SheetTextInput: TextInput,
};
