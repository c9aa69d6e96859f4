import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDateTime } from '@/models/time/format-date';
import { AppText, Button, Card, Decoration, IconMark } from '@/ui/components/base';
import { useAnnouncement } from '@/ui/components/base/use-announcement';
import { spacing } from '@/ui/tokens';

import { STATUS_CONTENT, type BackupSummary } from './backup-summary';

type BackupCardProps = {
  summary: BackupSummary;
  disabled: boolean;
  onBackUp: () => void;
  onRestore: () => void;
};

export function BackupCard({
  summary: { status, lastBackupAt },
  disabled,
  onBackUp,
  onRestore,
}: BackupCardProps): ReactElement {
  const { icon, tone, title, description } = STATUS_CONTENT[status];
  useAnnouncement(status === 'pending' ? title : undefined);
  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <Decoration>
          <IconMark icon={icon} tone={tone} size="large" />
        </Decoration>
        <View aria-live="polite" style={styles.statusText}>
          <AppText variant="subheading">{title}</AppText>
          {lastBackupAt !== null && (
            <AppText variant="label" weight="regular" color="textMuted">
              Last backup {formatDateTime(lastBackupAt)}
            </AppText>
          )}
        </View>
      </View>
      <AppText color="textMuted">{description}</AppText>
      <View style={styles.actions}>
        <Button label="Back up now" icon="backup" disabled={disabled} onPress={onBackUp} />
        <Button
          label="Restore"
          icon="restore"
          variant="secondary"
          disabled={disabled}
          onPress={onRestore}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1, gap: spacing.xxs },
  actions: { gap: spacing.sm },
});
