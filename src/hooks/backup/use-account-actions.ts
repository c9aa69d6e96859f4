import { useIsMutating } from '@tanstack/react-query';

import { getUserMessage } from '@/models/errors';

import { MUTATION_KEYS } from '../query-keys';
import { useAccount } from './use-account';
import { useAccountTask } from './use-account-task';
import { useDialog } from '../use-dialog';
import { useUpdateSettings } from '../use-settings';
import { useToast } from '../use-toast';

type AccountActions = {
  /** True while any account task runs, including an automatic backup. */
  isBusy: boolean;
  isDeleting: boolean;
  deletionError: string | null;
  confirmSignOut: () => Promise<void>;
  confirmDeletion: () => Promise<void>;
};

export function useAccountActions(): AccountActions {
  const { signOut } = useAccount();
  const { requestConfirmation } = useDialog();
  const { showToast } = useToast();
  const updateSettings = useUpdateSettings();
  const isBusy = useIsMutating({ mutationKey: MUTATION_KEYS.accountTask }) > 0;

  const deletion = useAccountTask(
    async ({ api, session }) => {
      await api.deleteAccount(session.token);
      updateSettings({ lastBackupAt: null });
      showToast({ message: 'Account deleted' });
      await signOut();
    },
    { signedOutMessage: 'You were signed out. Sign in again to delete your account.' },
  );

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'This phone keeps its data and stops backing up. Your backup stays in your account.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    await signOut().catch((error) => showToast({ message: getUserMessage(error) }));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message:
        'Your email address and your backup are removed from the server. This can’t be undone. The data on this phone stays.',
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return {
    isBusy,
    isDeleting: deletion.isPending,
    deletionError: deletion.error && getUserMessage(deletion.error),
    confirmSignOut,
    confirmDeletion,
  };
}
