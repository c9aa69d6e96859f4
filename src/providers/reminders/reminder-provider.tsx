import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';

import { useDatabase } from '@/hooks/store/use-database';
import { RemindersContext, type RemindersApi } from '@/hooks/reminders/use-reminders';
import { useServices } from '@/hooks/use-services';
import type { ReminderStatus } from '@/models/reminders/reminder';

import { createReminderSync } from './reminder-sync';

/** Lets the screen render a launch or a commit before planning occupies the JavaScript thread. */
const SYNC_DEBOUNCE_MS = 250;

/**
 * Syncs reminders at launch, after each commit and on each app state change. It is mounted above
 * the disclaimer gate, so that it also runs after all data is deleted.
 */
export function ReminderProvider({ children }: PropsWithChildren): ReactElement {
  const database = useDatabase();
  const services = useServices();
  const [status, setStatus] = useState<ReminderStatus | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const { scheduler, syncReminders } = useMemo(
    () => createReminderSync(database, services),
    [database, services],
  );

  const runSync = useCallback(async () => {
    try {
      setStatus(await syncReminders());
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }, [syncReminders]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function requestSync(): void {
      clearTimeout(timer);
      // Timers are suspended in the background.
      if (AppState.currentState === 'background') void runSync();
      else timer = setTimeout(runSync, SYNC_DEBOUNCE_MS);
    }

    requestSync();
    const unsubscribeFromCommits = database.subscribe(requestSync);
    const appStateSubscription = AppState.addEventListener('change', requestSync);
    return () => {
      clearTimeout(timer);
      unsubscribeFromCommits();
      appStateSubscription.remove();
    };
  }, [database, runSync]);

  const api = useMemo<RemindersApi>(
    () => ({
      status,
      hasFailed,
      rescheduleReminders: () => {
        scheduler.invalidateNotifications();
        return runSync();
      },
      snoozeDoses: (doses) => scheduler.snoozeDoses(doses),
    }),
    [status, hasFailed, scheduler, runSync],
  );

  return <RemindersContext value={api}>{children}</RemindersContext>;
}
