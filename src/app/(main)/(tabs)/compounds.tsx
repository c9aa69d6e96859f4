import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { ADD_COMPOUND_ACTION, getCompoundRoute } from '@/hooks/compounds/compound-routes';
import { useCompoundListView } from '@/hooks/compounds/use-compound-queries';
import { useProtocol } from '@/hooks/use-protocol';
import { useToday } from '@/hooks/use-today';
import type { CompoundListView } from '@/models/compounds/compound-view';
import { groupCompounds } from '@/models/compounds/compound-groups';
import { findVialInUse } from '@/models/vials/vial';
import { QueryBoundary } from '@/providers/query-boundary';
import {
  EmptyState,
  IconButton,
  listContentStyle,
  ListGroupItem,
  Screen,
  ListSectionHeader,
} from '@/ui/components/base';
import { CompoundRow } from '@/ui/components/compounds/compound-row';
import { EntryTiles } from '@/ui/components/compounds/entry-tiles';

const TILES = [
  { label: 'Routines', icon: 'routine', onPress: () => router.push('/routines') },
  { label: 'Stacks', icon: 'stack', onPress: () => router.push('/stacks') },
  { label: 'Library', icon: 'library', onPress: () => router.push('/library') },
] as const;

function CompoundList({ protocol, currentVials }: CompoundListView): ReactElement {
  const today = useToday();
  return (
    <SectionList
      sections={groupCompounds(protocol.compounds)}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={<EntryTiles tiles={TILES} />}
      ListEmptyComponent={
        <EmptyState
          illustration="compounds"
          title="No compounds yet"
          message="Add what you take, with its schedule and what you have left."
          action={ADD_COMPOUND_ACTION}
        />
      }
      renderSectionHeader={({ section }) => (
        <ListSectionHeader title={section.title} detail={String(section.data.length)} />
      )}
      renderItem={({ item, index, section }) => (
        <ListGroupItem index={index} count={section.data.length}>
          <CompoundRow
            protocol={protocol}
            compound={item}
            vialInUse={findVialInUse(currentVials, item.id)}
            today={today}
            onPress={() => router.push(getCompoundRoute(item.id))}
          />
        </ListGroupItem>
      )}
    />
  );
}

export default function CompoundsRoute(): ReactElement {
  const query = useCompoundListView();
  const hasCompounds = useProtocol().compounds.some(({ deletedAt }) => deletedAt === null);
  return (
    <Screen
      title="Compounds"
      scroll={false}
      actions={hasCompounds && <IconButton variant="primary" {...ADD_COMPOUND_ACTION} />}
    >
      <QueryBoundary query={query}>{(view) => <CompoundList {...view} />}</QueryBoundary>
    </Screen>
  );
}
