import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/icons';
import { iconSizes, spacing } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/use-is-large-text';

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

function Chevron({ isExpanded }: { isExpanded?: boolean }): ReactElement {
  if (isExpanded === undefined) {
    return <Icon name="forward" size={iconSizes.small} color="borderStrong" />;
  }
  return <Icon name={isExpanded ? 'collapse' : 'expand'} color="textMuted" />;
}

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
  const isLargeText = useIsLargeText();
  const hasChevron = showChevron ?? (onPress !== undefined && !actions);
  const content = (
    <>
      <RowContent {...contentProps} />
      {hasChevron && <Chevron isExpanded={isExpanded} />}
    </>
  );
  const row = onPress ? (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-expanded={isExpanded}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        rowStyles.row,
        pressed && rowStyles.pressed,
        disabled && interactionStyles.disabled,
      ]}
    >
      {content}
    </Pressable>
  ) : (
    <View style={rowStyles.row}>{content}</View>
  );
  if (!actions) return row;
  return (
    <View style={styles.container}>
      <View style={[styles.content, isLargeText && styles.wideContent]}>{row}</View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  content: { flex: 1 },
  // Actions that are wider than one icon button wrap below the text.
  wideContent: { minWidth: '80%' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
