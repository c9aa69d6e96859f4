import type { ReactElement } from 'react';

import type { CompoundLogs } from '@/models/compounds/compound-view';
import type { DoseLog } from '@/models/doses/dose-log';
import type { Compound } from '@/models/protocol/compound';
import type { LocalDate } from '@/models/time/local-date';
import { AppText, Card, ListGroup, Section } from '@/ui/components/base';
import { LogRow } from '@/ui/components/doses/log-row';

type RecentLogsSectionProps = {
  compound: Compound;
  history: CompoundLogs;
  today: LocalDate;
  onOpenLog: (log: DoseLog) => void;
  onShowAll: () => void;
};

export function RecentLogsSection({
  compound,
  history: { logs, logCount },
  today,
  onOpenLog,
  onShowAll,
}: RecentLogsSectionProps): ReactElement {
  const showAllAction = { label: `See all ${logCount}`, onPress: onShowAll };
  return (
    <Section title="History" action={logCount > logs.length ? showAllAction : undefined}>
      {logs.length > 0 ? (
        <ListGroup>
          {logs.map((log) => (
            <LogRow key={log.id} log={log} compound={compound} today={today} onPress={onOpenLog} />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <AppText color="textMuted">Doses you log appear here.</AppText>
        </Card>
      )}
    </Section>
  );
}
