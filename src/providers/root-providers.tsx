import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { useAppFonts } from '@/hooks/use-app-fonts';
import { useSettings } from '@/hooks/use-settings';
import { SheetHost } from '@/ui/components/overlay';

import { AppearanceProvider } from './appearance-provider';
import { DailyNoteSync } from './health/daily-note-sync';
import { DatabaseProvider } from './database-provider';
import { createQueryClient } from './query-client';
import { ReminderProvider } from './reminders/reminder-provider';
import { TimeZoneSync } from './time-zone-sync';
import { TodayProvider } from './today-provider';

/** The providers that need the open database. A sheet's content sees those above SheetHost. */
function SessionProviders({ children }: PropsWithChildren): ReactElement {
  const { theme } = useSettings();
  return (
    <AppearanceProvider theme={theme}>
      <TodayProvider>
        <SheetHost>
          <DailyNoteSync />
          <TimeZoneSync />
          <ReminderProvider>{children}</ReminderProvider>
        </SheetHost>
      </TodayProvider>
    </AppearanceProvider>
  );
}

export function RootProviders({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const canRender = useAppFonts();
  return (
    <QueryClientProvider client={queryClient}>
      <DatabaseProvider>
        {canRender && <SessionProviders>{children}</SessionProviders>}
      </DatabaseProvider>
    </QueryClientProvider>
  );
}
