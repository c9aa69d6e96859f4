import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { useSettings } from '@/hooks/use-settings';
import { iconFonts } from '@/ui/icons';
import { fonts } from '@/ui/tokens/fonts';

import { AppearanceProvider } from './appearance-provider';
import { DatabaseProvider } from './database-provider';
import { createQueryClient } from './query-client';
import { TimeZoneSync } from './time-zone-sync';
import { TodayProvider } from './today-provider';

/** The providers that need the open database. A sheet's content sees those above its provider. */
function SessionProviders({ children }: PropsWithChildren): ReactElement {
  const { theme } = useSettings();
  return (
    <AppearanceProvider theme={theme}>
      <TodayProvider>
        <BottomSheetModalProvider>
          <TimeZoneSync />
          {children}
        </BottomSheetModalProvider>
      </TodayProvider>
    </AppearanceProvider>
  );
}

export function RootProviders({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [areFontsLoaded, fontError] = useFonts({ ...fonts, ...iconFonts });
  // If a font fails to load, the system font is used.
  const canRender = areFontsLoaded || fontError !== null;
  return (
    <QueryClientProvider client={queryClient}>
      <DatabaseProvider>
        {canRender && <SessionProviders>{children}</SessionProviders>}
      </DatabaseProvider>
    </QueryClientProvider>
  );
}
