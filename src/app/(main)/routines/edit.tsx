import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useProtocol } from '@/hooks/use-protocol';
import { useRouteRecord } from '@/hooks/use-route-record';
import { useRoutineActions } from '@/hooks/compounds/use-routine-actions';
import { useScheduleMutation } from '@/hooks/compounds/use-schedule-mutation';
import { useScreenForm } from '@/hooks/forms/use-screen-form';
import { useToday } from '@/hooks/use-today';
import type { Routine } from '@/models/protocol/routine';
import { saveRoutine } from '@/models/protocol/routine-changes';
import { listCurrentSchedules } from '@/models/routines/current-schedules';
import { createRoutineFormSchema, getRoutineFormValues } from '@/models/routines/routine-form';
import { MissingRecordScreen } from '@/providers/compounds/compound-boundary';
import { DeleteRow } from '@/ui/components/compounds/delete-row';
import { FormScreen } from '@/ui/components/form';
import { RoutineFields } from '@/ui/components/routines/routine-fields';

function closeForm(): void {
  navigateBack('/routines');
}

function RoutineEditor({ routine }: { routine: Routine | undefined }): ReactElement {
  const protocol = useProtocol();
  const today = useToday();
  const { requestDeletion } = useRoutineActions();
  const mutation = useScheduleMutation('caller');
  const source = { routine, schedules: listCurrentSchedules(protocol, today), today };
  const form = useScreenForm({
    initialValues: getRoutineFormValues(source),
    schema: createRoutineFormSchema(source),
    onSave: (edit) =>
      mutation.mutateAsync({
        changeProtocol: (storedProtocol, context) =>
          saveRoutine(storedProtocol, routine?.id ?? null, edit, context),
        successMessage: `${edit.details.name} saved`,
      }),
    onSaved: closeForm,
  });

  return (
    <FormScreen title={routine ? 'Edit routine' : 'New routine'} form={form} onBack={closeForm}>
      <RoutineFields
        fields={form}
        schedules={source.schedules}
        otherRoutines={protocol.routines.filter(({ id }) => id !== routine?.id)}
        today={today}
      />
      {routine && (
        <DeleteRow
          title="Delete routine"
          form={form}
          onDelete={() => requestDeletion(routine)}
          onDeleted={closeForm}
        />
      )}
    </FormScreen>
  );
}

/** Edits the routine of the `id` parameter, or a new one without it. */
export default function EditRoutineRoute(): ReactElement {
  const { record, isMissing } = useRouteRecord(useProtocol().routines);
  if (isMissing) {
    return <MissingRecordScreen title="Routine not found" message="It may have been deleted." />;
  }
  return <RoutineEditor routine={record} />;
}
