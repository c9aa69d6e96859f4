import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEALTH_KIND_LABELS } from '@/models/health/format-health';
import { Banner, Button, IconMark } from '@/ui/components/base';
import { Sheet } from '@/ui/components/overlay';
import { spacing } from '@/ui/tokens';

import { HealthEntryFields, type HealthEntryFieldsProps } from './health-entry-fields';

type HealthEntrySheetProps = HealthEntryFieldsProps & {
  isOpen: boolean;
  subtitle: string;
  errorMessage: string | null;
  onDelete?: () => void;
  onClose: () => void;
};

export function HealthEntrySheet({
  isOpen,
  subtitle,
  errorMessage,
  onDelete,
  onClose,
  ...fieldProps
}: HealthEntrySheetProps): ReactElement {
  const { kind, form } = fieldProps;
  return (
    <Sheet
      isOpen={isOpen}
      title={HEALTH_KIND_LABELS[kind]}
      subtitle={subtitle}
      leading={<IconMark icon={kind} />}
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          {onDelete && <Button size="large" variant="danger" label="Delete" onPress={onDelete} />}
          <Button size="large" label="Save" onPress={form.submitForm} style={styles.saveButton} />
        </View>
      }
    >
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <HealthEntryFields {...fieldProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  saveButton: { flexGrow: 1 },
});
