import type { UseMutationResult } from '@tanstack/react-query';

import type { ChangeContext } from '@/models/change-context';
import type { Protocol } from '@/models/protocol/protocol';
import { updateProtocol } from '@/storage/protocol/protocol-repository';

import { useStoreMutation } from '../store/use-store-mutation';

export type ScheduleUpdate = {
  changeProtocol: (protocol: Protocol, context: ChangeContext) => Protocol;
  successMessage: string;
};

/** Commits a pure update of the protocol, with an Undo toast. */
export function useScheduleMutation(
  errorDisplay?: 'toast' | 'caller',
): UseMutationResult<void, Error, ScheduleUpdate> {
  return useStoreMutation(
    (transaction, { changeProtocol }: ScheduleUpdate, context) =>
      updateProtocol(transaction, (protocol) => changeProtocol(protocol, context)),
    { errorDisplay, getSuccessMessage: ({ successMessage }) => successMessage },
  );
}
