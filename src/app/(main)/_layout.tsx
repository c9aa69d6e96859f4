import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/ui/use-stack-options';

export default function MainLayout(): ReactElement {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
