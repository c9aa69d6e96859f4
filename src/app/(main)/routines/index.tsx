import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useProtocol } from '@/hooks/use-protocol';
import { useRoutineActions } from '@/hooks/compounds/use-routine-actions';
import { useToday } from '@/hooks/use-today';
import { sortRoutines } from '@/models/protocol/routine';
import { listCurrentSchedules } from '@/models/routines/current-schedules';
import { EmptyState, IconButton, Screen, Section } from '@/ui/components/base';
import { RoutineList } from '@/ui/components/routines/routine-list';
import { RoutineSchedules } from '@/ui/components/routines/routine-schedules';

const ADD_ACTION = {
  label: 'Add routine',
  icon: 'add',
  onPress: () => router.push('/routines/edit'),
} as const;

export default function RoutinesRoute(): ReactElement {
  const protocol = useProtocol();
  const schedules = listCurrentSchedules(protocol, useToday());
  const routines = sortRoutines(protocol.routines);
  const { reorderRoutine, moveSchedule } = useRoutineActions();
  return (
    <Screen
      title="Routines"
      scroll={routines.length === 0}
      onBack={() => navigateBack('/compounds')}
      actions={routines.length > 0 && <IconButton variant="primary" {...ADD_ACTION} />}
    >
      {routines.length > 0 ? (
        <RoutineSchedules
          routines={routines}
          schedules={schedules}
          onMove={moveSchedule}
          header={
            <Section title="Order on Today" description="Tap a routine to edit it.">
              <RoutineList
                routines={routines}
                schedules={schedules}
                onEdit={({ id }) => router.push({ pathname: '/routines/edit', params: { id } })}
                onReorder={reorderRoutine}
              />
            </Section>
          }
        />
      ) : (
        <EmptyState
          illustration="routines"
          title="No routines yet"
          message="Group what you take together, and log it all at once on Today."
          action={ADD_ACTION}
        />
      )}
    </Screen>
  );
}
