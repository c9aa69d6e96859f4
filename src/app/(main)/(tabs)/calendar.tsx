import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/ui/components/base';

export default function CalendarRoute(): ReactElement {
  return (
    <Screen title="Calendar">
      <EmptyState illustration="calendar" message="Add a schedule to see it here." />
    </Screen>
  );
}
