import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/ui/icons';
import { createStyles } from '@/ui/theme';
import { iconSizes, cornerRadii } from '@/ui/tokens';

import { interactionStyles } from './interaction-styles';
import { RowContent, useRowStyles } from './row-content';
import type { ToggleRowProps } from './switch-row';

function CheckableRow({
  role,
  value,
  onChange,
  disabled = false,
  'aria-label': accessibleName,
  ...contentProps
}: ToggleRowProps & { role: 'checkbox' | 'radio' }): ReactElement {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-checked={value}
      aria-label={accessibleName ?? contentProps.title}
      accessibilityHint={contentProps.subtitle}
      onPress={() => onChange(!value)}
      disabled={disabled}
      style={({ pressed }) => [
        rowStyles.row,
        pressed && rowStyles.pressed,
        disabled && interactionStyles.disabled,
      ]}
    >
      <RowContent {...contentProps} />
      <View style={[styles.indicator, styles[role], value && styles.checked]}>
        {value && <Icon name="check" size={iconSizes.small} color="onAccent" />}
      </View>
    </Pressable>
  );
}

export function CheckboxRow(props: ToggleRowProps): ReactElement {
  return <CheckableRow role="checkbox" {...props} />;
}

type RadioRowProps = Omit<ToggleRowProps, 'value' | 'onChange'> & {
  selected: boolean;
  onSelect: () => void;
};

export function RadioRow({ selected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  return <CheckableRow role="radio" value={selected} onChange={() => onSelect()} {...rowProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  indicator: {
    width: iconSizes.large,
    height: iconSizes.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  checkbox: { borderRadius: cornerRadii.sm },
  radio: { borderRadius: cornerRadii.pill },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
