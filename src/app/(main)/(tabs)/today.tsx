import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/ui/components/base';

export default function TodayRoute(): ReactElement {
  return (
    <Screen title="Today">
      <EmptyState illustration="emptyToday" message="Add a compound to see it here." />
    </Screen>
  );
}
