import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/ui/components/base';

export default function LevelsRoute(): ReactElement {
  return (
    <Screen title="Levels">
      <EmptyState illustration="levels" message="Log a dose to see levels." />
    </Screen>
  );
}
