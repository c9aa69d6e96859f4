import { setCompoundReminder } from '@/models/reminders/compound-reminders';
import { updateProtocol } from '@/storage/protocol/protocol-repository';

import { useStoreMutation } from '../store/use-store-mutation';

type ReminderChange = { compoundId: string; isOn: boolean };

export function useSetCompoundReminder(): (change: ReminderChange) => void {
  return useStoreMutation((transaction, { compoundId, isOn }: ReminderChange, { today }) =>
    updateProtocol(transaction, (protocol) =>
      setCompoundReminder(protocol, compoundId, isOn, today),
    ),
  ).mutate;
}
