import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useProtocol } from '@/hooks/use-protocol';
import type { Compound } from '@/models/protocol/compound';
import { findCompound } from '@/models/protocol/protocol';
import { EmptyState, Screen } from '@/ui/components/base';

type MissingRecordScreenProps = {
  title: string;
  message: string;
  parent?: { name: string; href: Href };
};

export function MissingRecordScreen({
  title,
  message,
  parent = { name: 'Compounds', href: '/compounds' },
}: MissingRecordScreenProps): ReactElement {
  return (
    <Screen onBack={() => navigateBack(parent.href)}>
      <EmptyState
        illustration="notFound"
        title={title}
        message={message}
        action={{ label: `Go to ${parent.name}`, onPress: () => router.dismissTo(parent.href) }}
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
