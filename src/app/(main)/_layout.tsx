import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { DoseSheetProvider } from '@/providers/dose-sheet-provider';
import { useStackOptions } from '@/ui/use-stack-options';

export default function MainLayout(): ReactElement {
  return (
    <DoseSheetProvider>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" />
      </Stack>
    </DoseSheetProvider>
  );
}
