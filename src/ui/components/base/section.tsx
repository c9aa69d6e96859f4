import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/ui/tokens';

import { AppText } from './app-text';
import { Button, type ButtonAction } from './button';

type SectionHeaderProps = {
  title: string;
  description?: string;
  /** Short trailing text, such as a count. */
  detail?: string;
  action?: ButtonAction;
};

export function SectionHeader({
  title,
  description,
  detail,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" aria-level={2} variant="subheading" style={styles.title}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="label" color="textMuted">
            {detail}
          </AppText>
        ) : null}
        {action && <Button variant="quiet" size="small" style={styles.action} {...action} />}
      </View>
      {description ? (
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

/** A SectionHeader with the spacing of a Section, for `renderSectionHeader` of a SectionList. */
export function ListSectionHeader(props: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.listHeader}>
      <SectionHeader {...props} />
    </View>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  listHeader: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  header: { gap: spacing.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  // Negative margins keep the 44-point target from making the header taller.
  action: {
    marginVertical: -spacing.md,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    gap: spacing.xs,
  },
});
