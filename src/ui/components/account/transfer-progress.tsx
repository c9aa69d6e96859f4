import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, Card } from '@/ui/components/base';
import { TaskProgress } from '@/ui/components/data/task-progress';
import { useTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

export type Transfer = {
  label: string;
  /** A fraction from 0 to 1, or `null` while the total is unknown, as for a compressed download. */
  progress: number | null;
};

export function TransferProgress({ label, progress }: Transfer): ReactElement {
  const { colors } = useTheme();
  if (progress !== null) return <TaskProgress label={label} progress={progress} />;
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <AppText weight="medium" style={styles.label}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
