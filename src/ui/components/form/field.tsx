import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, useAnnouncement } from '@/ui/components/base';
import { Icon } from '@/ui/icons';
import { spacing } from '@/ui/tokens';
import { useWindowSize } from '@/ui/window-size';

import { useInvalidFieldRef } from './invalid-fields';

export type FieldProps = {
  label: string;
  hint?: string;
  /** Replaces `hint` and is announced to screen readers. */
  error?: string | null;
  style?: StyleProp<ViewStyle>;
};

/** Draws a label above a control and a message below it. The control names itself. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  const viewRef = useInvalidFieldRef(Boolean(error));
  return (
    <View ref={viewRef} style={[styles.field, style]}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {children}
      {error ? (
        <View role="alert" aria-live="assertive" style={styles.error}>
          <Icon name="error" size={18} color="danger" />
          <AppText variant="caption" color="danger" style={styles.errorText}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** Lays fields side by side, and stacks them on a narrow screen or at a large text size. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowSize();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View
            key={field.key}
            style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}
          >
            {field}
          </View>
        ))}
    </View>
  );
}

const MIN_COLUMN_WIDTH = 144;

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
