import type { Compound } from '@/models/protocol/compound';
import { resumeCompound, unarchiveCompound } from '@/models/protocol/compound-changes';
import { findOpenPause } from '@/models/protocol/pause';
import type { ButtonAction } from '@/ui/components/base';

import { useScheduleMutation } from './use-schedule-mutation';
import { useStepResolution } from './use-step-resolution';

/** Brings back an archived compound or resumes a paused one. Returns `null` for any other. */
export function useRestartAction({ id, name, archivedAt, pauses }: Compound): ButtonAction | null {
  const requestStepResolution = useStepResolution();
  const { mutate: commitUpdate } = useScheduleMutation();

  async function restartCompound(
    change: typeof resumeCompound,
    successMessage: string,
  ): Promise<void> {
    const update = await requestStepResolution(
      (protocol, today) => change(protocol, id, today),
      successMessage,
    );
    if (update) commitUpdate(update);
  }

  if (archivedAt !== null) {
    return {
      label: 'Bring back',
      icon: 'undo',
      onPress: () => restartCompound(unarchiveCompound, `${name} is back`),
    };
  }
  if (!findOpenPause(pauses, 'manual')) return null;
  return {
    label: 'Resume',
    icon: 'resume',
    onPress: () => restartCompound(resumeCompound, `${name} resumed`),
  };
}
