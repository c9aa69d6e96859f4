import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/ui/components/base';

export default function SitesRoute(): ReactElement {
  return (
    <Screen title="Sites">
      <EmptyState illustration="sites" message="Log an injection to see its site." />
    </Screen>
  );
}
