import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icons';
import { iconSizes, spacing } from '@/ui/tokens';

import { interactionStyles } from './interaction-styles';
import { RowContent, useRowStyles, type RowContentProps } from './row-content';

type ListRowProps = RowContentProps & {
  onPress?: () => void;
  /** Controls beside the press target, which screen readers reach separately. */
  actions?: ReactNode;
  /** Defaults to true for a pressable row without `actions`. */
  showChevron?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  'aria-expanded'?: boolean;
};

export function ListRow({
  onPress,
  actions,
  showChevron,
  disabled = false,
  'aria-label': accessibleName,
  'aria-expanded': isExpanded,
  ...contentProps
}: ListRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const hasChevron = showChevron ?? (onPress !== undefined && !actions);
  const content = (
    <>
      <RowContent {...contentProps} />
      {hasChevron && <Icon name="forward" size={iconSizes.small} color="borderStrong" />}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibleName}
          aria-expanded={isExpanded}
          disabled={disabled}
          onPress={() => onPress()}
          style={({ pressed }) => [
            rowStyles.row,
            styles.content,
            pressed && rowStyles.pressed,
            disabled && interactionStyles.disabled,
          ]}
        >
          {content}
        </Pressable>
      ) : (
        <View style={[rowStyles.row, styles.content]}>{content}</View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
