import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getUserMessage } from '@/models/errors';

import { QUERY_KEYS } from '../query-keys';
import { useAccount } from '../backup/use-account';
import { useDatabase } from '../store/use-database';
import { useDialog } from '../use-dialog';
import { useServices } from '../use-services';
import { useToast } from '../use-toast';

type DataDeletion = {
  /** Asks first. Calls `onExportFirst`, and deletes nothing, if the user chooses to export. */
  requestDeletion: (onExportFirst: () => void) => Promise<void>;
  isPending: boolean;
};

function formatDeletionMessage(email: string | null): string {
  const backupText = email
    ? `You’ll be signed out. The backup for ${email} stays as it is; to remove that too, delete your account first.`
    : 'If you have an account, its backup stays as it is.';
  return `This removes every compound, log, reminder and setting from this phone, and can’t be undone.\n\n${backupText}`;
}

export function useDeleteAllData(): DataDeletion {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { files } = useServices();
  const { email, signOut } = useAccount();
  const { requestChoice } = useDialog();
  const { showToast } = useToast();

  async function deleteAllData(): Promise<void> {
    // Signing out first guarantees that the empty store is never backed up.
    await signOut();
    files.deleteTemporaryFiles();
    await database.deleteAllData();
    queryClient.removeQueries({ queryKey: QUERY_KEYS.store, type: 'inactive' });
  }

  const { mutate, isPending } = useMutation({
    mutationFn: deleteAllData,
    onError: (error) =>
      showToast({
        message: getUserMessage(error, 'Your data couldn’t be deleted. Please try again.'),
      }),
  });

  async function requestDeletion(onExportFirst: () => void): Promise<void> {
    const choice = await requestChoice({
      title: 'Delete all data?',
      message: formatDeletionMessage(email),
      choices: [
        { value: 'export', label: 'Export first' },
        { value: 'delete', label: 'Delete everything', variant: 'danger' },
      ],
    });
    if (choice === 'export') onExportFirst();
    if (choice === 'delete') mutate();
  }

  return { requestDeletion, isPending };
}
