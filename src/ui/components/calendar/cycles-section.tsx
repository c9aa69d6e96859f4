import { memo, type ReactElement } from 'react';

import { listCycleSummaries } from '@/models/calendar/compound-phase';
import { formatCycleSummary } from '@/models/calendar/format-calendar';
import type { Protocol } from '@/models/protocol/protocol';
import type { LocalDate } from '@/models/time/local-date';
import { CompoundMark, ListGroup, ListRow, Section } from '@/ui/components/base';
import { StatusBadge } from '@/ui/components/compounds/status-badge';

type CyclesSectionProps = {
  protocol: Protocol;
  today: LocalDate;
  onCompoundPress: (compoundId: string) => void;
};

export const CyclesSection = memo(function CyclesSection({
  protocol,
  today,
  onCompoundPress,
}: CyclesSectionProps): ReactElement | null {
  const summaries = listCycleSummaries(protocol, today);
  if (summaries.length === 0) return null;
  return (
    <Section title="Cycles today">
      <ListGroup>
        {summaries.map((summary) => {
          const { id, name, color, route } = summary.compound;
          return (
            <ListRow
              key={id}
              leading={<CompoundMark color={color} route={route} />}
              title={name}
              subtitle={formatCycleSummary(summary, today)}
              trailing={summary.phase === null && <StatusBadge status={summary.status} />}
              onPress={() => onCompoundPress(id)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
});
