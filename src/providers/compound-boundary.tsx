import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useProtocol } from '@/hooks/use-protocol';
import type { Compound } from '@/models/protocol/compound';
import { findCompound } from '@/models/protocol/protocol';
import { EmptyState, Screen } from '@/ui/components/base';

export function MissingRecordScreen({
  title,
  message,
}: {
  title: string;
  message: string;
}): ReactElement {
  return (
    <Screen onBack={() => navigateBack('/compounds')}>
      <EmptyState
        illustration="notFound"
        title={title}
        message={message}
        action={{ label: 'Go to Compounds', onPress: () => router.dismissTo('/compounds') }}
      />
    </Screen>
  );
}

/** Resolves the route's `id` parameter, and draws a page of its own for an unknown compound. */
export function CompoundBoundary({
  children,
}: {
  children: (compound: Compound) => ReactElement;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const compound = findCompound(useProtocol(), id);
  if (compound?.deletedAt === null) return children(compound);
  return <MissingRecordScreen title="Compound not found" message="It may have been deleted." />;
}
