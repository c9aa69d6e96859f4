import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DoseSheetData } from '@/models/doses/dose-sheet';
import { formatDueTime, formatLogTime } from '@/models/doses/format-dose';
import type { LocalDate } from '@/models/time/local-date';
import { Banner, Button, CompoundMark, type ButtonAction } from '@/ui/components/base';
import { Sheet } from '@/ui/components/overlay';
import { spacing } from '@/ui/tokens';

import { DoseForm, type DoseFormProps } from './dose-form';

type DoseSheetProps = DoseFormProps & {
  isOpen: boolean;
  isPreloaded?: boolean;
  errorMessage: string | null;
  secondaryAction: ButtonAction | null;
  onSubmit: () => void;
  onClose: () => void;
};

function formatSubtitle({ log, skip, dueDose, lastLog }: DoseSheetData, today: LocalDate): string {
  if (log) return `Logged ${formatLogTime(log, today)}`;
  const lastLogText = lastLog ? `Last logged ${formatLogTime(lastLog, today)}` : 'No earlier doses';
  if (!dueDose) return lastLogText;
  return `${skip ? 'Skipped, was due' : 'Due'} ${formatDueTime(dueDose, today)}\n${lastLogText}`;
}

export function DoseSheet({
  data,
  form,
  today,
  isOpen,
  isPreloaded,
  errorMessage,
  secondaryAction,
  onSubmit,
  onClose,
}: DoseSheetProps): ReactElement {
  const { compound, log } = data;
  const footer = (
    <View style={styles.footer}>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <View style={styles.actions}>
        {secondaryAction && (
          <Button size="large" variant={log ? 'danger' : 'secondary'} {...secondaryAction} />
        )}
        <Button
          size="large"
          label={log ? 'Save' : 'Log'}
          onPress={onSubmit}
          style={styles.primaryAction}
        />
      </View>
    </View>
  );
  return (
    <Sheet
      isOpen={isOpen}
      isPreloaded={isPreloaded}
      title={compound.name}
      subtitle={formatSubtitle(data, today)}
      leading={<CompoundMark color={compound.color} route={compound.route} />}
      footer={footer}
      onClose={onClose}
    >
      <DoseForm data={data} form={form} today={today} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  primaryAction: { flexGrow: 1 },
});
