import type { ReactElement } from 'react';

import { indexById } from '@/models/collections';
import type { DayAgenda } from '@/models/doses/agenda';
import { formatDayProgress, getDayProgress } from '@/models/doses/day-progress';
import type { DoseLog } from '@/models/doses/dose-log';
import type { DoseSheetRequest } from '@/models/doses/dose-sheet';
import type { Compound } from '@/models/protocol/compound';
import type { LocalDate } from '@/models/time/local-date';
import { AppText, Card, ListGroup, Section } from '@/ui/components/base';
import { DoseRow } from '@/ui/components/doses/dose-row';
import { ExtraDoseButton } from '@/ui/components/doses/extra-dose-button';
import { LogRow } from '@/ui/components/doses/log-row';

type DayDosesSectionProps = {
  agenda: DayAgenda;
  /** Includes deleted compounds, whose logs may have been kept. */
  compounds: readonly Compound[];
  today: LocalDate;
  onOpenDose: (request: DoseSheetRequest) => void;
};

export function DayDosesSection({
  agenda,
  compounds,
  today,
  onOpenDose,
}: DayDosesSectionProps): ReactElement {
  const { date, doses, otherLogs } = agenda;
  const isFuture = date > today;
  const isEmpty = doses.length === 0 && otherLogs.length === 0;
  const compoundsById = indexById(compounds);
  const loggableCompounds = compounds.filter(({ deletedAt }) => deletedAt === null);
  const summary = isFuture ? `${doses.length} planned` : formatDayProgress(getDayProgress(agenda));

  function renderLog(log: DoseLog): ReactElement | null {
    const compound = compoundsById.get(log.compoundId);
    // `compounds` and `agenda` come from separate queries, which can settle in either order.
    if (!compound) return null;
    return (
      <LogRow
        key={log.id}
        log={log}
        compound={compound}
        today={today}
        showCompound
        onPress={() => onOpenDose({ kind: 'edit', log })}
      />
    );
  }

  return (
    <Section title="Doses" detail={isEmpty ? undefined : summary}>
      {isEmpty ? (
        <Card>
          <AppText color="textMuted">
            {isFuture ? 'No doses are planned for this day.' : 'No doses on this day.'}
          </AppText>
        </Card>
      ) : (
        <ListGroup>
          {doses.map((dose) => (
            <DoseRow
              key={dose.schedule.id}
              dose={dose}
              today={today}
              onPress={() => onOpenDose({ kind: 'due', dose, backDate: date })}
            />
          ))}
          {otherLogs.map(renderLog)}
        </ListGroup>
      )}
      {!isFuture && loggableCompounds.length > 0 && (
        <ExtraDoseButton
          compounds={loggableCompounds}
          onSelect={(compoundId) => onOpenDose({ kind: 'extra', compoundId, backDate: date })}
        />
      )}
    </Section>
  );
}
