import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { returnToCompound } from '@/hooks/compound-routes';
import { useCompoundLogs } from '@/hooks/use-compound-queries';
import { useDoseSheet } from '@/hooks/use-dose-sheet';
import { useToday } from '@/hooks/use-today';
import type { Compound } from '@/models/protocol/compound';
import { formatCount, joinDetails } from '@/models/text';
import { CompoundBoundary } from '@/providers/compound-boundary';
import { QueryBoundary } from '@/providers/query-boundary';
import { EmptyState, listContentStyle, ListGroupItem, Screen } from '@/ui/components/base';
import { LogRow } from '@/ui/components/doses/log-row';

const PAGE_SIZE = 50;

function HistoryPage({ compound: { id, name } }: { compound: Compound }): ReactElement {
  const today = useToday();
  const { openDoseSheet } = useDoseSheet();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useCompoundLogs(id, limit);
  return (
    <Screen
      title="History"
      subtitle={joinDetails(name, query.data && formatCount(query.data.logCount, 'dose'))}
      scroll={false}
      onBack={() => returnToCompound(id)}
    >
      <QueryBoundary query={query}>
        {({ compound, logs, logCount }) => (
          <FlatList
            data={logs}
            contentContainerStyle={listContentStyle}
            onEndReached={logs.length < logCount ? () => setLimit(logs.length + PAGE_SIZE) : null}
            ListEmptyComponent={
              <EmptyState
                illustration="levels"
                message="Doses you log appear here."
                action={{
                  label: 'Log a dose',
                  onPress: () => openDoseSheet({ kind: 'extra', compoundId: id }),
                }}
              />
            }
            renderItem={({ item, index }) => (
              <ListGroupItem index={index} count={logs.length}>
                <LogRow
                  log={item}
                  compound={compound}
                  today={today}
                  onPress={(log) => openDoseSheet({ kind: 'edit', log })}
                />
              </ListGroupItem>
            )}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

export default function HistoryRoute(): ReactElement {
  return <CompoundBoundary>{(compound) => <HistoryPage compound={compound} />}</CompoundBoundary>;
}
