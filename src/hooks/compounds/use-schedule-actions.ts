import { router } from 'expo-router';

import type { ScheduleChangeMode } from '@/models/compounds/schedule-change-form';
import type { Compound } from '@/models/protocol/compound';
import { removePlannedStep } from '@/models/protocol/dose-steps';
import { formatDoseStep } from '@/models/protocol/format-schedule';
import type { Schedule } from '@/models/protocol/schedule';
import { setScheduleEnd } from '@/models/protocol/schedule-changes';
import { getSeries } from '@/models/protocol/series';
import { addDays } from '@/models/time/local-date';

import { getCompoundRoute } from './compound-routes';
import { useDialog, type Choice } from '../use-dialog';
import { useProtocol } from '../use-protocol';
import { useScheduleMutation } from './use-schedule-mutation';
import { useToday } from '../use-today';

type ScheduleActions = {
  openChangeForm: (row: Schedule, mode: ScheduleChangeMode) => void;
  openStepOptions: (row: Schedule) => Promise<void>;
  requestEnd: (row: Schedule) => Promise<void>;
};

export function useScheduleActions(compound: Compound): ScheduleActions {
  const protocol = useProtocol();
  const today = useToday();
  const { requestChoice } = useDialog();
  const { mutate } = useScheduleMutation();

  function openChangeForm(row: Schedule, mode: ScheduleChangeMode): void {
    router.push(getCompoundRoute(compound.id, 'schedule', { scheduleId: row.id, mode }));
  }

  async function openStepOptions(row: Schedule): Promise<void> {
    const choices: Choice<'change' | 'remove'>[] = [
      { value: 'change', label: 'Change step', variant: 'secondary' },
    ];
    const isFirstRow = getSeries(protocol, row.seriesId)[0]?.id === row.id;
    if (!isFirstRow) choices.push({ value: 'remove', label: 'Remove step', variant: 'danger' });

    const choice = await requestChoice({
      title: formatDoseStep(row, compound.doseUnit, today),
      choices,
    });
    if (choice === 'change') openChangeForm(row, 'editStep');
    if (choice === 'remove') {
      mutate({
        changeProtocol: (current, context) => removePlannedStep(current, row, context),
        successMessage: 'Step removed',
      });
    }
  }

  async function requestEnd({ seriesId, startDate }: Schedule): Promise<void> {
    const hasPlannedSteps = getSeries(protocol, seriesId).some((row) => row.startDate > today);
    const endOffset = await requestChoice({
      title: 'End this schedule?',
      message: `Your logs and earlier days stay as they are.${hasPlannedSteps ? ' Its planned steps are removed.' : ''}`,
      choices:
        startDate > today
          ? [{ value: 0, label: 'Remove schedule', variant: 'danger' }]
          : [
              { value: 0, label: 'End after today' },
              { value: -1, label: 'End now, without today', variant: 'secondary' },
            ],
    });
    if (endOffset === null) return;
    mutate({
      changeProtocol: (current, context) =>
        setScheduleEnd(current, seriesId, addDays(context.today, endOffset), context),
      successMessage: 'Schedule ended',
    });
  }

  return { openChangeForm, openStepOptions, requestEnd };
}
