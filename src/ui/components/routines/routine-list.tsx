import type { ReactElement } from 'react';

import { formatFrequency } from '@/models/protocol/format-schedule';
import type { Routine } from '@/models/protocol/routine';
import type { CurrentSchedule } from '@/models/routines/current-schedules';
import { formatCount, joinDetails } from '@/models/text';
import { IconButton, ListGroup, ListRow } from '@/ui/components/base';

type RoutineListProps = {
  /** In display order. */
  routines: readonly Routine[];
  schedules: readonly CurrentSchedule[];
  onEdit: (routine: Routine) => void;
  onReorder: (routine: Routine, toIndex: number) => void;
};

export function RoutineList({
  routines,
  schedules,
  onEdit,
  onReorder,
}: RoutineListProps): ReactElement {
  function renderMoveButtons(routine: Routine, index: number): ReactElement {
    return (
      <>
        <IconButton
          icon="moveUp"
          color="accent"
          label={`Move ${routine.name} up`}
          disabled={index === 0}
          onPress={() => onReorder(routine, index - 1)}
        />
        <IconButton
          icon="moveDown"
          color="accent"
          label={`Move ${routine.name} down`}
          disabled={index === routines.length - 1}
          onPress={() => onReorder(routine, index + 1)}
        />
      </>
    );
  }

  return (
    <ListGroup>
      {routines.map((routine, index) => {
        const scheduleCount = schedules.filter(({ row }) => row.routineId === routine.id).length;
        return (
          <ListRow
            key={routine.id}
            title={routine.name}
            subtitle={joinDetails(formatFrequency(routine), formatCount(scheduleCount, 'schedule'))}
            actions={routines.length > 1 && renderMoveButtons(routine, index)}
            onPress={() => onEdit(routine)}
          />
        );
      })}
    </ListGroup>
  );
}
