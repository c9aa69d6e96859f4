import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { useSettings } from '@/hooks/use-settings';
import { isFirstLaunchComplete } from '@/models/settings/settings';
import { EmptyState, Screen } from '@/ui/components/base';

export default function NotFoundRoute(): ReactElement {
  if (!isFirstLaunchComplete(useSettings())) return <Redirect href="/welcome" />;
  return (
    <Screen>
      <EmptyState
        illustration="notFound"
        title="Page not found"
        message="This link doesn’t lead anywhere in Ebbline."
        action={{ label: 'Go to Today', onPress: () => router.dismissTo('/today') }}
      />
    </Screen>
  );
}
