import { router } from 'expo-router';

import type { Compound } from '@/models/protocol/compound';
import { capitalizeText } from '@/models/text';
import { formatVialContents, formatVialName } from '@/models/vials/format-vial';
import { discardVial, getVialNoun, type Vial } from '@/models/vials/vial';
import { switchToVial } from '@/models/vials/vial-changes';
import { updateVial } from '@/storage/protocol/vial-repository';

import { getCompoundRoute } from './compound-routes';
import { useDialog } from '../use-dialog';
import { useStoreMutation } from '../store/use-store-mutation';
import { useToday } from '../use-today';

type VialActions = {
  switchVial: (vial: Vial) => void;
  openVialOptions: (vial: Vial) => Promise<void>;
};

export function useVialActions({ id, route, doseUnit }: Compound): VialActions {
  const noun = getVialNoun(route);
  const today = useToday();
  const { requestChoice } = useDialog();
  const switchMutation = useStoreMutation(
    (transaction, vialId: string, context) =>
      updateVial(transaction, vialId, (vial) => switchToVial(vial, context.today)),
    { getSuccessMessage: () => `Switched ${noun}` },
  );
  const discardMutation = useStoreMutation(
    (transaction, vialId: string) => updateVial(transaction, vialId, discardVial),
    { getSuccessMessage: () => `${capitalizeText(noun)} discarded` },
  );

  async function openVialOptions(vial: Vial): Promise<void> {
    const choice = await requestChoice({
      title: formatVialName(vial, route, today),
      message: formatVialContents(vial, doseUnit),
      choices: [
        { value: 'recount', label: 'Recount', variant: 'secondary' },
        { value: 'vial', label: 'Edit details', variant: 'secondary' },
        { value: 'discard', label: 'Discard', variant: 'danger' },
      ],
    });
    if (choice === 'discard') discardMutation.mutate(vial.id);
    else if (choice) router.push(getCompoundRoute(id, choice, { vialId: vial.id }));
  }

  return { switchVial: (vial) => switchMutation.mutate(vial.id), openVialOptions };
}
