import { act, renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { useAccount } from '@/hooks/backup/use-account';
import { useAccountActions } from '@/hooks/backup/use-account-actions';
import { useBackupActions } from '@/hooks/backup/use-backup-actions';
import { getBackupStatus } from '@/models/backup/backup-link';
import type { Session } from '@/models/backup/session';
import { BackupSync } from '@/providers/backup/backup-sync';
import { readBackupState } from '@/storage/backup/backup-link-repository';

import { createTestId, makeHealthEntry } from './builders';
import { FakeBackupServer } from './fake-backup-server';
import { createHookWrapper } from './hook-wrapper';
import { openPopulatedDatabase } from './populated-database';

export const SESSION = { email: 'user@example.com', token: 'token' };
export const MINUTE_MS = 60_000;

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the backup hooks and `BackupSync`, signed in and with data. Requires fake timers. */
export async function launchSignedInApp() {
  const { database } = await openPopulatedDatabase();
  const server = new FakeBackupServer();
  const showToast = jest.fn();
  const dialog = {
    requestChoice: jest.fn().mockResolvedValue(null),
    requestConfirmation: jest.fn().mockResolvedValue(true),
  };
  let storedSession: Session | null = SESSION;
  const services = {
    backupApi: server.api,
    haptics: { playSuccess: jest.fn() },
    sessionStore: {
      loadSession: async () => storedSession,
      saveSession: async (session: Session) => void (storedSession = session),
      clearSession: async () => void (storedSession = null),
    },
  };

  const appStateListeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  async function mountApp() {
    const wrapper = createHookWrapper({ database, services, dialog, showToast }, <BackupSync />);
    const rendered = await renderHook(
      () => ({ ...useAccount(), ...useAccountActions(), ...useBackupActions() }),
      { wrapper },
    );
    await advanceTime(0);
    await advanceTime(2000);
    return rendered;
  }

  let mounted = await mountApp();
  return {
    database,
    server,
    dialog,
    showToast,
    sessionStore: services.sessionStore,
    getHooks: () => mounted.result.current,
    backUpData: () => act(() => mounted.result.current.backUpData()),
    restoreData: () => act(() => mounted.result.current.restoreData()),
    readStatus: () =>
      database.read((reader) => getBackupStatus(readBackupState(reader, SESSION.email))),
    getServerBackup: () => server.backupsByToken.get(SESSION.token),
    setServerBackup(snapshot: unknown) {
      const savedAt = '2027-01-01T00:00:00.000Z';
      server.backupsByToken.set(SESSION.token, { savedAt, revision: 7, snapshot });
    },
    changeData: () =>
      database.write((transaction) =>
        transaction.changeRecords('healthEntries', {
          put: [makeHealthEntry({ id: createTestId() })],
        }),
      ),
    async setAppState(state: AppStateStatus) {
      await act(async () => appStateListeners.forEach((listener) => listener(state)));
      await advanceTime(0);
    },
    async restartApp() {
      await mounted.unmount();
      mounted = await mountApp();
    },
  };
}
