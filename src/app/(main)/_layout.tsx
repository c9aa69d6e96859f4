import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { BackupSync } from '@/providers/backup/backup-sync';
import { DoseSheetProvider } from '@/providers/doses/dose-sheet-provider';
import { LogAllProvider } from '@/providers/doses/log-all-provider';
import { ReminderPermissionPrompt } from '@/providers/reminders/reminder-permission-prompt';
import { ReminderResponseHandler } from '@/providers/reminders/reminder-response-handler';
import { useStackOptions } from '@/ui/use-stack-options';

export default function MainLayout(): ReactElement {
  return (
    <DoseSheetProvider>
      <LogAllProvider>
        <Stack screenOptions={useStackOptions()}>
          <Stack.Screen name="(tabs)" />
        </Stack>
        <ReminderResponseHandler />
      </LogAllProvider>
      <BackupSync />
      <ReminderPermissionPrompt />
    </DoseSheetProvider>
  );
}
