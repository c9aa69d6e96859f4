import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ADD_COMPOUND_ACTION } from '@/hooks/compounds/compound-routes';
import { useProtocol } from '@/hooks/use-protocol';
import { EmptyState } from '@/ui/components/base';

/** Levels without any log. Its action is the next step towards the first one. */
export function EmptyLevels(): ReactElement {
  const hasCompounds = useProtocol().compounds.some(({ deletedAt }) => deletedAt === null);
  return (
    <EmptyState
      illustration="levels"
      title="Log a dose to see levels."
      message="Each compound gets its own curve, an estimate of how much is left."
      action={
        hasCompounds
          ? { label: 'Go to Today', onPress: () => router.navigate('/today') }
          : ADD_COMPOUND_ACTION
      }
    />
  );
}
