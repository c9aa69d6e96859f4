import type { Compound } from '@/models/protocol/compound';
import { listCompoundDoseSteps } from '@/models/protocol/compound-changes';
import type { StepResolution } from '@/models/protocol/dose-steps';
import { formatDoseStep } from '@/models/protocol/format-schedule';
import { formatCount } from '@/models/text';
import { countDaysBetween, type LocalDate } from '@/models/time/local-date';

import { useDialog } from './use-dialog';
import { useProtocol } from './use-protocol';
import { useToday } from './use-today';

type RequestStepResolution = (
  compound: Compound,
  pausedFrom: LocalDate,
) => Promise<StepResolution | null>;

/**
 * Returns the function that asks what happens to a resuming compound's dose steps from `pausedFrom`
 * on. It resolves to `keep` without asking if no step is affected, and to `null` on cancel.
 */
export function useStepResolution(): RequestStepResolution {
  const protocol = useProtocol();
  const today = useToday();
  const { requestChoice } = useDialog();

  return async (compound, pausedFrom) => {
    const steps = listCompoundDoseSteps(protocol, compound.id, pausedFrom);
    const dayCount = countDaysBetween(pausedFrom, today);
    if (steps.length === 0 || dayCount <= 0) return { action: 'keep' };

    const duration = formatCount(dayCount, 'day');
    const stepLines = steps.map((step) => formatDoseStep(step, compound.doseUnit, today));
    return requestChoice<StepResolution>({
      title: 'What about your planned steps?',
      message: [`${compound.name} was paused for ${duration}. You planned:`, ...stepLines].join(
        '\n',
      ),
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
  };
}
