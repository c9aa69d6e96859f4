import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { BackupSync } from '@/providers/backup-sync';
import { DoseSheetProvider } from '@/providers/dose-sheet-provider';
import { LogAllProvider } from '@/providers/log-all-provider';
import { ReminderPermissionPrompt } from '@/providers/reminder-permission-prompt';
import { ReminderResponseHandler } from '@/providers/reminder-response-handler';
import { useStackOptions } from '@/ui/use-stack-options';

export default function MainLayout(): ReactElement {
  return (
    <DoseSheetProvider>
      <LogAllProvider>
        <Stack screenOptions={useStackOptions()}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </LogAllProvider>
      <BackupSync />
      <ReminderPermissionPrompt />
      <ReminderResponseHandler />
    </DoseSheetProvider>
  );
}
