import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { usePlatformControls } from '@/ui/platform-controls';
import { createStyles, useTheme } from '@/ui/theme';
import { controlSizes, spacing, typography } from '@/ui/tokens';

import { SheetContext } from '../overlay/sheet-context';
import { InputBox } from './input-box';

export type TextBoxProps = Omit<
  TextInputProps,
  'value' | 'onChange' | 'onChangeText' | 'onBlur' | 'onFocus' | 'style'
> & {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  disabled?: boolean;
  /** Draws the text at title size, for the main value of a form. */
  isProminent?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/**
 * SheetHost delivers `value` one render late, which would reset the text and move the
 * caret on every keystroke. Local state holds the text until the new `value` arrives.
 */
function BufferedSheetInput({ value, onChangeText, ...inputProps }: TextInputProps): ReactElement {
  const { SheetTextInput } = usePlatformControls();
  const [buffer, setBuffer] = useState({ value, text: value });
  if (buffer.value !== value) setBuffer({ value, text: value });

  function handleChangeText(text: string): void {
    setBuffer({ value, text });
    onChangeText?.(text);
  }

  return <SheetTextInput {...inputProps} value={buffer.text} onChangeText={handleChangeText} />;
}

/** A text input in an InputBox, without a visible label. */
export function TextBox({
  label,
  onChange,
  onBlur,
  disabled = false,
  isProminent = false,
  hasError,
  leading,
  trailing,
  ...inputProps
}: TextBoxProps & { hasError?: boolean }): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(SheetContext) ? BufferedSheetInput : TextInput;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputBox isFocused={isFocused} hasError={hasError} disabled={disabled}>
      {leading}
      <Input
        aria-label={label}
        aria-invalid={hasError}
        readOnly={disabled}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        {...inputProps}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          isProminent && styles.prominent,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {trailing}
    </InputBox>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: controlSizes.small,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // InputBox draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  prominent: { fontFamily: typography.title.fontFamily, fontSize: typography.title.fontSize },
  multiline: {
    minHeight: 2 * controlSizes.small,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
