import { act } from '@testing-library/react-native';

import { makeCompound, makeSchedule, makeSnapshot, makeStack } from '../../support/builders';
import { advanceTime, launchSignedInApp, MINUTE_MS, SESSION } from '../../support/backup-harness';
import { makePopulatedSnapshot } from '../../support/populated-database';
import { readAllData } from '../../support/test-database';

jest.mock('expo-router', () => ({}));

const NETWORK_FAULTS = ['offline', 'serverError', 'htmlBody', 'truncatedBody'] as const;

let app: Awaited<ReturnType<typeof launchSignedInApp>>;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  app = await launchSignedInApp();
});

async function expectLocalDataUnchanged() {
  expect(await readAllData(app.database)).toEqual(makePopulatedSnapshot());
}

describe('backing up', () => {
  test('uploads all data', async () => {
    await app.backUpData();
    const exportedAt = new Date().toISOString();
    expect(app.getServerBackup()?.snapshot).toEqual({ ...makePopulatedSnapshot(), exportedAt });
    expect(app.database.settings.lastBackupAt).toBe(exportedAt);
  });

  test.each(NETWORK_FAULTS)('stays pending after the fault %s', async (fault) => {
    app.server.fault = fault;
    await app.backUpData();
    expect(await app.readStatus()).toBe('pending');
    await expectLocalDataUnchanged();
  });

  test('does not conflict with its own upload whose response was lost', async () => {
    for (const fault of ['lostResponse', 'offline', null] as const) {
      app.server.fault = fault;
      await advanceTime(MINUTE_MS);
      await app.backUpData();
    }
    expect(app.dialog.requestChoice).not.toHaveBeenCalled();
    expect(await app.readStatus()).toBe('current');
  });

  test('does not count a change made during the upload as backed up', async () => {
    app.server.onRequest = app.changeData;
    await app.backUpData();
    expect(await app.readStatus()).toBe('changed');
  });

  test('does not link data that was deleted during the upload', async () => {
    app.server.onRequest = () => app.database.deleteAllData();
    await app.backUpData();
    expect(await app.readStatus()).toBe('unlinked');
  });
});

describe('a conflict', () => {
  const otherSnapshot = makeSnapshot({ compounds: [makeCompound({ name: 'From another phone' })] });
  beforeEach(() => app.setServerBackup(otherSnapshot));

  test('changes neither side when the user cancels', async () => {
    await app.backUpData();
    expect(app.getServerBackup()?.snapshot).toEqual(otherSnapshot);
    await expectLocalDataUnchanged();
  });

  test('replaces the backup when the user chooses to', async () => {
    app.dialog.requestChoice.mockResolvedValue('overwrite');
    await app.backUpData();
    expect(app.getServerBackup()?.snapshot).toMatchObject({
      doseLogs: makePopulatedSnapshot().doseLogs,
    });
  });

  test('restores the backup when the user chooses to', async () => {
    app.dialog.requestChoice.mockResolvedValue('restore');
    await app.backUpData();
    expect((await readAllData(app.database)).compounds).toEqual(otherSnapshot.compounds);
  });

  test('asks no second question after the choice to restore', async () => {
    app.dialog.requestChoice.mockResolvedValue('restore');
    await app.backUpData();
    expect(app.dialog.requestConfirmation).not.toHaveBeenCalled();
  });

  test('offers no replacement of a backup in a newer format', async () => {
    app.setServerBackup({ ...otherSnapshot, version: 2 });
    await app.backUpData();
    expect(app.dialog.requestChoice).not.toHaveBeenCalled();
    expect(app.getHooks().errorMessage).toContain('Update the app');
  });
});

describe('restoring', () => {
  test('preserves a cycle, an inactive stack and a reminder', async () => {
    const lists = {
      compounds: [makeCompound()],
      schedules: [makeSchedule({ cycleOnWeeks: 4, cycleOffWeeks: 2, reminderOn: true })],
      stacks: [makeStack({ active: false })],
    };
    app.setServerBackup(makeSnapshot(lists));
    await app.restoreData();
    expect(await readAllData(app.database)).toMatchObject({
      schedules: lists.schedules,
      stacks: lists.stacks,
    });
  });

  test('changes nothing when the user declines', async () => {
    app.setServerBackup(makeSnapshot());
    app.dialog.requestConfirmation.mockResolvedValue(false);
    await app.restoreData();
    expect(await app.readStatus()).toBe('unlinked');
    await expectLocalDataUnchanged();
  });

  test('reports that the account has no backup', async () => {
    await app.restoreData();
    expect(app.getHooks().errorMessage).toContain('no backup');
  });

  test.each(NETWORK_FAULTS)('changes nothing after the fault %s', async (fault) => {
    app.setServerBackup(makeSnapshot());
    app.server.fault = fault;
    await app.restoreData();
    expect(app.getHooks().errorMessage).toContain('couldn’t be reached');
    await expectLocalDataUnchanged();
  });

  test('rejects a newer version', async () => {
    app.setServerBackup({ ...makeSnapshot(), version: 2 });
    await app.restoreData();
    expect(app.getHooks().errorMessage).toContain('Update the app');
    await expectLocalDataUnchanged();
  });

  test('rejects all of 13 compounds when the third is damaged', async () => {
    const compounds = Array.from({ length: 13 }, (_, index) => ({
      ...makeCompound({ id: `compound-${index}` }),
      halfLifeHours: index === 2 ? 'damaged' : 24,
    }));
    app.setServerBackup({ ...makeSnapshot(), compounds });
    await app.restoreData();
    expect(app.getHooks().errorMessage).toContain('compound 3');
    await expectLocalDataUnchanged();
  });
});

describe.each(['backUpData', 'restoreData'] as const)('%s', (actionName) => {
  test('signs out on status 401 and keeps the local data', async () => {
    app.server.fault = 'unauthorized';
    await app[actionName]();
    await app.restartApp();
    expect(app.getHooks().email).toBeNull();
    await expectLocalDataUnchanged();
  });

  test('shows progress until a slow request times out', async () => {
    app.server.delayMs = MINUTE_MS;
    await act(async () => void app.getHooks()[actionName]());
    await advanceTime(19_000);
    expect(app.getHooks().transfer).not.toBeNull();

    await advanceTime(1000);
    expect(app.getHooks().transfer).toBeNull();
    await expectLocalDataUnchanged();
  });
});

describe('a sign-out whose keychain deletion fails', () => {
  beforeEach(async () => {
    jest
      .spyOn(app.sessionStore, 'clearSession')
      .mockRejectedValueOnce(new Error('Keychain error.'));
    await act(() => app.getHooks().confirmSignOut());
  });

  test('reports the failure', () => {
    expect(app.showToast).toHaveBeenLastCalledWith({
      message: expect.stringContaining('couldn’t be removed'),
    });
  });

  test('still shows the account', () => {
    expect(app.getHooks().email).toBe(SESSION.email);
  });

  test('can be retried', async () => {
    await act(() => app.getHooks().confirmSignOut());
    expect(await app.sessionStore.loadSession()).toBeNull();
  });
});
