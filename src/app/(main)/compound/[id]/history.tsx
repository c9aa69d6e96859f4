import { useState, type ReactElement } from 'react';

import { returnToCompound } from '@/hooks/compounds/compound-routes';
import { useCompoundLogs } from '@/hooks/compounds/use-compound-queries';
import { useDoseSheet } from '@/hooks/doses/use-dose-sheet';
import type { Compound } from '@/models/protocol/compound';
import { formatCount, joinDetails } from '@/models/text';
import { CompoundBoundary } from '@/providers/compounds/compound-boundary';
import { LOG_PAGE_SIZE, LogHistoryList } from '@/providers/doses/log-history-list';
import { EmptyState, Screen } from '@/ui/components/base';

function HistoryPage({ compound: { id, name } }: { compound: Compound }): ReactElement {
  const { openDoseSheet } = useDoseSheet();
  const [limit, setLimit] = useState(LOG_PAGE_SIZE);
  const query = useCompoundLogs(id, limit);
  return (
    <Screen
      title="History"
      subtitle={joinDetails(name, query.data && formatCount(query.data.logCount, 'dose'))}
      scroll={false}
      onBack={() => returnToCompound(id)}
    >
      <LogHistoryList
        query={query}
        onLimitChange={setLimit}
        emptyState={
          <EmptyState
            illustration="levels"
            message="Doses you log appear here."
            action={{
              label: 'Log a dose',
              onPress: () => openDoseSheet({ kind: 'extra', compoundId: id }),
            }}
          />
        }
      />
    </Screen>
  );
}

export default function HistoryRoute(): ReactElement {
  return <CompoundBoundary>{(compound) => <HistoryPage compound={compound} />}</CompoundBoundary>;
}
