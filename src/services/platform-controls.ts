import type { ComponentType } from 'react';
import type { TextInputProps, TextStyle } from 'react-native';

export interface InputAppearance {
  colorScheme: 'light' | 'dark';
  accentColor: string;
  textStyle: TextStyle;
}

export interface TimeInputProps {
  /** The accessible name. The caller draws the visible label. */
  label: string;
  /** `HH:mm` for a time input, `YYYY-MM-DD` for a date input. */
  value: string;
  /** Receives a complete value in the format of `value`. */
  onChange(value: string): void;
  /** `value` in the user's locale, shown where the platform's control draws no text. */
  displayText: string;
  appearance: InputAppearance;
}

export interface DateInputProps extends TimeInputProps {
  /** Inclusive, `YYYY-MM-DD`. */
  minimumDate?: string;
  /** Inclusive, `YYYY-MM-DD`. */
  maximumDate?: string;
}

/** Inputs with native implementations. The date and time inputs fill the caller's field box. */
export interface PlatformControls {
  DateInput: ComponentType<DateInputProps>;
  TimeInput: ComponentType<TimeInputProps>;
  /** A text input that keeps its bottom sheet above the keyboard. Valid only inside a sheet. */
  SheetTextInput: ComponentType<TextInputProps>;
}
