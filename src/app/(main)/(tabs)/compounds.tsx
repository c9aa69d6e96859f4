import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/ui/components/base';

export default function CompoundsRoute(): ReactElement {
  return (
    <Screen title="Compounds">
      <EmptyState illustration="compounds" message="Add a compound to see it here." />
    </Screen>
  );
}
