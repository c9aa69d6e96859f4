import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { FlatList } from 'react-native';

import { useDoseSheet } from '@/hooks/doses/use-dose-sheet';
import { useProtocol } from '@/hooks/use-protocol';
import { useToday } from '@/hooks/use-today';
import type { LatestLogs } from '@/models/doses/dose-log';
import { findCompound } from '@/models/protocol/protocol';
import { listContentStyle, ListGroupItem } from '@/ui/components/base';
import { LogRow } from '@/ui/components/doses/log-row';

import { QueryBoundary } from '../query-boundary';

export const LOG_PAGE_SIZE = 25;

type LogHistoryListProps = Pick<ComponentProps<typeof LogRow>, 'showCompound' | 'showSite'> & {
  query: UseQueryResult<LatestLogs>;
  /** Receives the limit at which `query` includes the next page. */
  onLimitChange: (limit: number) => void;
  header?: ReactElement;
  emptyState: ReactElement;
};

/** A paged, virtualised list of logs, each of which opens for editing. */
export function LogHistoryList({
  query,
  onLimitChange,
  header,
  emptyState,
  ...rowProps
}: LogHistoryListProps): ReactElement {
  const today = useToday();
  const protocol = useProtocol();
  const { openDoseSheet } = useDoseSheet();
  return (
    <QueryBoundary query={query}>
      {({ logs, logCount }) => (
        <FlatList
          data={logs}
          windowSize={5}
          contentContainerStyle={listContentStyle}
          onEndReached={
            logs.length < logCount ? () => onLimitChange(logs.length + LOG_PAGE_SIZE) : null
          }
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          renderItem={({ item, index }) => {
            const compound = findCompound(protocol, item.compoundId);
            // The protocol and the logs are separate queries, which can settle in either order.
            if (!compound) return null;
            return (
              <ListGroupItem index={index} count={logs.length}>
                <LogRow
                  {...rowProps}
                  log={item}
                  compound={compound}
                  today={today}
                  onPress={(log) => openDoseSheet({ kind: 'edit', log })}
                />
              </ListGroupItem>
            );
          }}
        />
      )}
    </QueryBoundary>
  );
}
