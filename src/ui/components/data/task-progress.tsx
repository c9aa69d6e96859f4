import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Card, ProgressBar } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

type TaskProgressProps = {
  label: string;
  /** A fraction from 0 to 1, or `null` to render nothing. */
  progress: number | null;
};

export function TaskProgress({ label, progress }: TaskProgressProps): ReactElement | null {
  if (progress === null) return null;
  return (
    <Card style={styles.card}>
      <AppText weight="medium">{label}</AppText>
      <ProgressBar label={label} value={progress} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
