import type { StepResolution } from '@/models/protocol/dose-steps';
import { formatDoseStep } from '@/models/protocol/format-schedule';
import type { Protocol } from '@/models/protocol/protocol';
import { listResumptions, resolveResumption, type Resumption } from '@/models/protocol/resumption';
import { formatCount } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';

import { useDialog } from '../use-dialog';
import { useProtocol } from '../use-protocol';
import type { ScheduleUpdate } from './use-schedule-mutation';
import { useToday } from '../use-today';

type PrepareUpdate = (
  applyChange: (protocol: Protocol, today: LocalDate) => Protocol,
  successMessage: string,
) => Promise<ScheduleUpdate | null>;

/**
 * Returns the function that asks about the dose steps of each compound that `applyChange` resumes.
 * It resolves to the update that applies the change and the answers, or to `null` on cancel.
 */
export function useStepResolution(): PrepareUpdate {
  const protocol = useProtocol();
  const today = useToday();
  const { requestChoice } = useDialog();

  function requestResolution(resumption: Resumption): Promise<StepResolution | null> {
    const { compound, dayCount, steps, hasEndDate } = resumption;
    const duration = formatCount(dayCount, 'day');
    const lines = [
      `${compound.name} was paused for ${duration}. You planned:`,
      ...steps.map((step) => formatDoseStep(step, compound.doseUnit, today)),
    ];
    if (hasEndDate) lines.push('A shift moves the end date too.');
    return requestChoice<StepResolution>({
      title: 'What about your planned steps?',
      message: lines.join('\n'),
      choices: [
        { value: { action: 'keep' }, label: 'Keep the dates', variant: 'secondary' },
        {
          value: { action: 'shift', dayCount },
          label: `Shift by ${duration}`,
          variant: 'secondary',
        },
        { value: { action: 'drop' }, label: 'Drop the steps', variant: 'secondary' },
      ],
    });
  }

  return async (applyChange, successMessage) => {
    const answers: { resumption: Resumption; resolution: StepResolution }[] = [];
    for (const resumption of listResumptions(protocol, applyChange(protocol, today), today)) {
      const resolution = await requestResolution(resumption);
      if (!resolution) return null;
      answers.push({ resumption, resolution });
    }
    return {
      successMessage,
      changeProtocol: (storedProtocol, context) =>
        answers.reduce(
          (result, { resumption, resolution }) =>
            resolveResumption(result, resumption, resolution, context),
          applyChange(storedProtocol, context.today),
        ),
    };
  };
}
