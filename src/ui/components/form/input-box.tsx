import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { controlSizes, cornerRadii, spacing } from '@/ui/tokens';

type InputBoxProps = {
  isFocused?: boolean;
  hasError?: boolean;
  disabled?: boolean;
  children: ReactNode;
};

/** The outlined container shared by text, date and time inputs. */
export function InputBox({ isFocused, hasError, disabled, children }: InputBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        isFocused && hasError && styles.focusedInvalid,
        disabled && styles.disabled,
      ]}
    >
      {children}
    </View>
  );
}

/** A button at the trailing edge of an InputBox that empties its value. */
export function ClearButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <IconButton
      icon="clear"
      color="borderStrong"
      label={label}
      onPress={onPress}
      style={styles.clearButton}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: controlSizes.medium,
    paddingHorizontal: spacing.md,
    borderRadius: cornerRadii.md,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  disabled: { backgroundColor: colors.surfaceMuted },
  clearButton: { marginLeft: -spacing.sm, marginRight: -spacing.md },
}));
