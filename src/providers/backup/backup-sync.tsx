import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { readClock } from '@/hooks/clock';
import { MUTATION_KEYS } from '@/hooks/query-keys';
import { useAccount } from '@/hooks/backup/use-account';
import { useAccountTask } from '@/hooks/backup/use-account-task';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useDatabase } from '@/hooks/store/use-database';
import { useToast } from '@/hooks/use-toast';
import {
  getBackupStatus,
  isAutomaticBackupDue,
  type BackupStatus,
} from '@/models/backup/backup-link';
import { readBackupState } from '@/storage/backup/backup-link-repository';
import { uploadBackup } from '@/storage/backup/backup-upload';

/** A backup reads all history, so it waits until the first screen has rendered. */
const LAUNCH_DELAY_MS = 1500;

/** Backs up at launch and on leaving the app, when a backup is due. */
export function BackupSync(): null {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { email, isLoading } = useAccount();
  const { showToast } = useToast();
  const lastAttempt = useRef<Promise<void>>(undefined);

  const backupTask = useAccountTask(
    async (context) => {
      const { now } = readClock();
      const state = await database.read((reader) => readBackupState(reader, email));
      if (isAutomaticBackupDue(state, now)) await uploadBackup(context, now);
    },
    { mutationKey: MUTATION_KEYS.backupUpload },
  );

  function readStatus(): Promise<BackupStatus> {
    return database.read((reader) => getBackupStatus(readBackupState(reader, email)));
  }

  async function backUpIfDue(): Promise<void> {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEYS.accountTask }) > 0) return;
    // The backup link records a failure, and Settings shows it.
    lastAttempt.current = backupTask.mutateAsync().catch(() => undefined);
    await lastAttempt.current;
  }

  const handleLaunch = useEffectEvent(async () => {
    await backUpIfDue();
    const status = await readStatus();
    if (status !== 'conflict' && status !== 'tooLarge') return;
    showToast({
      message: 'Backup is paused',
      action: { label: 'Review', onPress: () => router.navigate('/account') },
    });
  });

  useEffect(() => {
    if (isLoading) return;
    const timer = setTimeout(() => void handleLaunch(), LAUNCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  useAppStateChange('background', backUpIfDue);

  // The operating system can suspend the app before an upload in the background completes. That
  // upload may fail only after the app has resumed, so the retry waits for its outcome.
  useAppStateChange('active', async () => {
    await lastAttempt.current;
    if ((await readStatus()) === 'pending') await backUpIfDue();
  });

  return null;
}
