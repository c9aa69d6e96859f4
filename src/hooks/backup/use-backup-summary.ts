import { useIsMutating } from '@tanstack/react-query';

import { getBackupStatus } from '@/models/backup/backup-link';
import { readBackupState } from '@/storage/backup/backup-link-repository';
import type { BackupSummary } from '@/ui/components/account/backup-summary';

import { MUTATION_KEYS, QUERY_KEYS } from '../query-keys';
import { useAccount } from './use-account';
import { useStoreQuery } from '../store/use-store-query';

/** Returns `null` for a guest and while the state loads. */
export function useBackupSummary(): BackupSummary | null {
  const { email } = useAccount();
  const isUploading = useIsMutating({ mutationKey: MUTATION_KEYS.backupUpload }) > 0;
  const { data: state } = useStoreQuery(QUERY_KEYS.backupState(email), (reader) =>
    readBackupState(reader, email),
  );
  if (email === null || !state) return null;

  const status = getBackupStatus(state);
  // Until then, `lastBackupAt` may describe another account or come from a restored file.
  const hasSynced = state.link !== null && state.link.dataRevision !== null;
  return {
    status: status === 'pending' && isUploading ? 'uploading' : status,
    lastBackupAt: hasSynced ? state.lastBackupAt : null,
  };
}
