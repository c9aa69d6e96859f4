import { memo, type ReactElement, type ReactNode } from 'react';

import { formatQuantity } from '@/models/amounts/dose-unit';
import type { AgendaDose } from '@/models/doses/agenda';
import type { DoseSheetRequest } from '@/models/doses/dose-sheet';
import type { LogAllRequest } from '@/models/doses/log-all';
import { NO_ROUTINE_NAME } from '@/models/protocol/routine';
import { formatCount, joinDetails } from '@/models/text';
import { formatDay, formatShortDay } from '@/models/time/format-date';
import type { NotDueCompound, TodayView } from '@/models/today/today-view';
import type { TrimmedTodayView } from '@/models/today/trim-today';
import { CompoundMark, Deferred, ListGroup, ListRow, Section } from '@/ui/components/base';
import { DoseRow } from '@/ui/components/doses/dose-row';
import { getLogAllAction } from '@/ui/components/doses/log-all-sheet';
import { LogRow } from '@/ui/components/doses/log-row';

import { HiddenDoses } from './hidden-doses';

type TodayListsProps = {
  view: TrimmedTodayView;
  hasRoutines: boolean;
  /** Rendered below the due doses, so that they never push one down. */
  widgets: ReactNode;
  onOpenDose: (request: DoseSheetRequest) => void;
  onLogAll: (request: LogAllRequest) => void;
};

/** "9.75 mg left · 39 doses to Feb 15" */
function formatVialCaption(view: TodayView, compoundId: string): string | null {
  const summary = view.vialSummaries.find(({ compound }) => compound.id === compoundId);
  if (!summary) return null;
  const { compound, vial, forecast } = summary;
  return joinDetails(
    `${formatQuantity(vial.remainingAmount, compound.doseUnit)} left`,
    forecast?.lastDoseDate &&
      !forecast.coversAllDoses &&
      `${formatCount(forecast.doseCount, 'dose')} to ${formatDay(forecast.lastDoseDate, view.date)}`,
  );
}

function formatNextDose({ compound, nextDose }: NotDueCompound): string {
  if (!nextDose) return 'As needed';
  const amount = formatQuantity(nextDose.schedule.doseAmount, compound.doseUnit);
  return joinDetails(amount, `Next ${formatShortDay(nextDose.dueDate)}`);
}

type NotDueRowProps = Pick<TodayListsProps, 'onOpenDose'> & {
  item: NotDueCompound;
  caption: string | null;
};

const NotDueRow = memo(function NotDueRow({
  item,
  caption,
  onOpenDose,
}: NotDueRowProps): ReactElement {
  const { id, name, color, route } = item.compound;
  return (
    <ListRow
      leading={<CompoundMark color={color} route={route} />}
      title={name}
      subtitle={[formatNextDose(item), caption].filter(Boolean).join('\n')}
      onPress={() => onOpenDose({ kind: 'extra', compoundId: id })}
    />
  );
});

export function TodayLists({
  view,
  hasRoutines,
  widgets,
  onOpenDose,
  onLogAll,
}: TodayListsProps): ReactElement {
  const openDueDose = (dose: AgendaDose): void => onOpenDose({ kind: 'due', dose });

  function renderDose(dose: AgendaDose): ReactElement {
    return (
      <DoseRow
        key={dose.key}
        dose={dose}
        today={view.date}
        showDay={dose.dueDate !== view.date}
        caption={dose.dueDate === view.date ? formatVialCaption(view, dose.compound.id) : null}
        onPress={openDueDose}
      />
    );
  }

  return (
    <>
      {view.groups.map(({ routine, doses }) => {
        const title = routine?.name ?? (hasRoutines ? NO_ROUTINE_NAME : 'Due today');
        return (
          <Section
            key={routine?.id ?? NO_ROUTINE_NAME}
            title={title}
            action={getLogAllAction(title, doses, onLogAll)}
          >
            <ListGroup>{doses.map(renderDose)}</ListGroup>
          </Section>
        );
      })}
      {view.earlierDoses.length > 0 && (
        <Section title="Still open from earlier">
          <ListGroup>{view.earlierDoses.map(renderDose)}</ListGroup>
        </Section>
      )}
      {view.hiddenDoses.length > 0 && (
        <HiddenDoses doses={view.hiddenDoses} renderDose={renderDose} />
      )}
      {view.otherLogs.length > 0 && (
        <Section title="Also logged today">
          <ListGroup>
            {view.otherLogs.map(({ log, compound }) => (
              <LogRow
                key={log.id}
                log={log}
                compound={compound}
                today={view.date}
                showCompound
                onPress={() => onOpenDose({ kind: 'edit', log })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Deferred>{widgets}</Deferred>
      {view.notDueCompounds.length > 0 && (
        <Deferred>
          <Section title="Not due today">
            <ListGroup>
              {view.notDueCompounds.map((item) => (
                <NotDueRow
                  key={item.compound.id}
                  item={item}
                  caption={formatVialCaption(view, item.compound.id)}
                  onOpenDose={onOpenDose}
                />
              ))}
            </ListGroup>
          </Section>
        </Deferred>
      )}
    </>
  );
}
