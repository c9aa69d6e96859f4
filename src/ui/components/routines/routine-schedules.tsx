import { useState, type ReactElement } from 'react';

import { NO_ROUTINE_NAME, type Routine } from '@/models/protocol/routine';
import type { CurrentSchedule } from '@/models/routines/current-schedules';
import { AppText, ListGroup, ListRow, RadioRow, Section } from '@/ui/components/base';
import { Sheet } from '@/ui/components/overlay';

import { getScheduleRowProps } from './schedule-row-props';

type RoutineSchedulesProps = {
  /** In display order. */
  routines: readonly Routine[];
  schedules: readonly CurrentSchedule[];
  onMove: (schedule: CurrentSchedule, routine: Routine | null) => void;
};

function isInRoutine({ row }: CurrentSchedule, routine: Routine | null): boolean {
  return row.routineId === (routine?.id ?? null);
}

/** The schedules by routine. Pressing one opens a sheet that moves it. */
export function RoutineSchedules({
  routines,
  schedules,
  onMove,
}: RoutineSchedulesProps): ReactElement {
  const [selectedSchedule, setSelectedSchedule] = useState<CurrentSchedule | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const destinations = [...routines, null];

  function renderSection(routine: Routine | null): ReactElement | null {
    const members = schedules.filter((schedule) => isInRoutine(schedule, routine));
    if (members.length === 0) return null;
    return (
      <Section key={routine?.id ?? NO_ROUTINE_NAME} title={routine?.name ?? NO_ROUTINE_NAME}>
        <ListGroup>{members.map(renderSchedule)}</ListGroup>
      </Section>
    );
  }

  function renderSchedule(schedule: CurrentSchedule): ReactElement {
    const rowProps = getScheduleRowProps(schedule);
    return (
      <ListRow
        key={schedule.row.seriesId}
        {...rowProps}
        aria-label={`Move ${rowProps['aria-label']}`}
        showChevron={false}
        trailing={
          <AppText variant="label" weight="semibold" color="accent">
            Move
          </AppText>
        }
        onPress={() => {
          setSelectedSchedule(schedule);
          setIsSheetOpen(true);
        }}
      />
    );
  }

  return (
    <>
      {destinations.map(renderSection)}
      {selectedSchedule && (
        <Sheet
          isOpen={isSheetOpen}
          title={`Move ${selectedSchedule.compound.name}`}
          subtitle="Its dose, time and frequency stay the same."
          onClose={() => setIsSheetOpen(false)}
        >
          <ListGroup>
            {destinations.map((routine) => (
              <RadioRow
                key={routine?.id ?? NO_ROUTINE_NAME}
                title={routine?.name ?? NO_ROUTINE_NAME}
                selected={isInRoutine(selectedSchedule, routine)}
                onSelect={() => {
                  setIsSheetOpen(false);
                  onMove(selectedSchedule, routine);
                }}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
