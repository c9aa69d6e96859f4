import type { Compound } from '@/models/protocol/compound';
import { archiveCompound, pauseCompound } from '@/models/protocol/compound-changes';
import type { Protocol } from '@/models/protocol/protocol';
import { formatCount } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';
import { deleteCompound } from '@/storage/protocol/compound-repository';

import { navigateBack } from '../navigation';
import { useDialog } from '../use-dialog';
import { useScheduleMutation } from './use-schedule-mutation';
import { useStoreMutation } from '../store/use-store-mutation';

type StatusChange = (protocol: Protocol, compoundId: string, today: LocalDate) => Protocol;

type CompoundActions = {
  applyPause: () => void;
  applyArchive: () => void;
  requestDeletion: (logCount: number) => Promise<void>;
};

export function useCompoundActions(compound: Compound): CompoundActions {
  const { id: compoundId, name } = compound;
  const { requestChoice } = useDialog();
  const statusMutation = useScheduleMutation();
  const deleteMutation = useStoreMutation(deleteCompound, {
    getSuccessMessage: () => `${name} deleted`,
  });

  function stopCompound(change: StatusChange, successMessage: string): void {
    statusMutation.mutate({
      changeProtocol: (protocol, context) => change(protocol, compoundId, context.today),
      successMessage,
    });
  }

  async function requestDeletion(logCount: number): Promise<void> {
    const hasLogs = logCount > 0;
    const keepLogs = await requestChoice({
      title: `Delete ${name}?`,
      message: hasLogs
        ? `Its schedules are removed. If you keep its ${formatCount(logCount, 'logged dose')}, past days and streaks stay as they are.`
        : 'Its schedules are removed too, with any skipped or missed days. Archive it instead to keep those.',
      choices: hasLogs
        ? [
            { value: true, label: 'Delete and keep logs', variant: 'secondary' },
            { value: false, label: 'Delete with logs', variant: 'danger' },
          ]
        : [{ value: false, label: 'Delete', variant: 'danger' }],
    });
    if (keepLogs === null) return;
    deleteMutation.mutate({ compoundId, keepLogs });
    navigateBack('/compounds');
  }

  return {
    applyPause: () => stopCompound(pauseCompound, `${name} paused`),
    applyArchive: () => stopCompound(archiveCompound, `${name} archived`),
    requestDeletion,
  };
}
