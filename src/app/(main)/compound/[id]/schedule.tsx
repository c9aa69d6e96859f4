import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { returnToCompound } from '@/hooks/compounds/compound-routes';
import { useProtocol } from '@/hooks/use-protocol';
import { useScheduleMutation } from '@/hooks/compounds/use-schedule-mutation';
import { useScreenForm } from '@/hooks/forms/use-screen-form';
import { usePermissionPrompt } from '@/hooks/reminders/use-permission-prompt';
import { useToday } from '@/hooks/use-today';
import {
  applyScheduleEdit,
  createScheduleChangeSchema,
  getScheduleChangeValues,
  getSourceOn,
  scheduleChangeModeSchema,
  type ScheduleChangeMode,
  type ScheduleChangeSource,
} from '@/models/compounds/schedule-change-form';
import { createScheduleFormSchema, getScheduleValues } from '@/models/compounds/schedule-form';
import type { Compound } from '@/models/protocol/compound';
import { addSchedule } from '@/models/protocol/schedule-changes';
import { findRowFrom, getSeries } from '@/models/protocol/series';
import { CompoundBoundary, MissingRecordScreen } from '@/providers/compounds/compound-boundary';
import { FormCard, FormScreen } from '@/ui/components/form';
import { ScheduleChangeFields } from '@/ui/components/schedules/schedule-change-fields';
import {
  ScheduleDoseFields,
  SchedulePeriodFields,
} from '@/ui/components/schedules/schedule-fields';

const MODE_TEXTS: Record<ScheduleChangeMode, { title: string; successMessage: string }> = {
  change: { title: 'Change schedule', successMessage: 'Schedule saved' },
  addStep: { title: 'New dose step', successMessage: 'Dose step added' },
  editStep: { title: 'Change step', successMessage: 'Step saved' },
};

function NewScheduleForm({ compound }: { compound: Compound }): ReactElement {
  const { routines } = useProtocol();
  const { mutateAsync } = useScheduleMutation('caller');
  const closeForm = (): void => returnToCompound(compound.id);
  const form = useScreenForm({
    initialValues: getScheduleValues(useToday()),
    schema: createScheduleFormSchema(routines),
    onSave: (schedule) =>
      mutateAsync({
        changeProtocol: (protocol, context) =>
          addSchedule(protocol, compound.id, schedule, context),
        successMessage: 'Schedule added',
      }),
    onSaved: closeForm,
  });
  usePermissionPrompt(form.values.reminderOn);
  return (
    <FormScreen title="New schedule" subtitle={compound.name} form={form} onBack={closeForm}>
      <FormCard>
        <ScheduleDoseFields fields={form} doseUnit={compound.doseUnit} routines={routines} />
        <SchedulePeriodFields fields={form} />
      </FormCard>
    </FormScreen>
  );
}

function ScheduleChangeForm({
  compound,
  source,
}: {
  compound: Compound;
  source: ScheduleChangeSource;
}): ReactElement {
  const { routines } = useProtocol();
  const { mutateAsync } = useScheduleMutation('caller');
  const closeForm = (): void => returnToCompound(compound.id);
  const { title, successMessage } = MODE_TEXTS[source.mode];
  const form = useScreenForm({
    initialValues: getScheduleChangeValues(source),
    schema: ({ startDate }) => createScheduleChangeSchema(getSourceOn(source, startDate), routines),
    onSave: (edit) =>
      mutateAsync({
        changeProtocol: (protocol, context) => applyScheduleEdit(protocol, edit, context),
        successMessage,
      }),
    onSaved: closeForm,
  });
  usePermissionPrompt(form.values.reminderOn);
  return (
    <FormScreen title={title} subtitle={compound.name} form={form} onBack={closeForm}>
      <ScheduleChangeFields
        fields={form}
        source={getSourceOn(source, form.values.startDate)}
        doseUnit={compound.doseUnit}
        routines={routines}
      />
    </FormScreen>
  );
}

/** Adds a schedule. With `scheduleId` it changes that row's series as `mode` specifies. */
export default function ScheduleRoute(): ReactElement {
  const { scheduleId, mode } = useLocalSearchParams<{ scheduleId?: string; mode?: string }>();
  const protocol = useProtocol();
  const today = useToday();

  // The keys reset a draft if the stored `doseUnit` changes while the form is open.
  function renderForm(compound: Compound): ReactElement {
    if (scheduleId === undefined)
      return <NewScheduleForm key={compound.doseUnit} compound={compound} />;
    const row = protocol.schedules.find(
      ({ id, compoundId }) => id === scheduleId && compoundId === compound.id,
    );
    const series = row ? getSeries(protocol, row.seriesId) : [];
    if (!row || !findRowFrom(series, today)) {
      return (
        <MissingRecordScreen
          title="Schedule not found"
          message="It may have ended or been removed."
        />
      );
    }
    return (
      <ScheduleChangeForm
        key={compound.doseUnit}
        compound={compound}
        source={{ series, row, mode: scheduleChangeModeSchema.parse(mode), today }}
      />
    );
  }

  return <CompoundBoundary>{renderForm}</CompoundBoundary>;
}
