import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useReminders } from '@/hooks/reminders/use-reminders';
import { useToday } from '@/hooks/use-today';
import { formatReminderStatus } from '@/models/reminders/format-reminder-status';
import { ListRow } from '@/ui/components/base';

export function ReminderSettingsRow(): ReactElement {
  return (
    <ListRow
      icon="reminder"
      title="Reminders"
      subtitle={formatReminderStatus(useReminders(), useToday())}
      onPress={() => router.push('/settings/reminders')}
    />
  );
}
