import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

/** A card of fields. `label` is the accessible name of the group. */
export function FormCard({
  label,
  children,
}: {
  label?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card aria-label={label} style={styles.card}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
