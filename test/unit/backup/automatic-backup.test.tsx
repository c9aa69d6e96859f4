import { act } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/services/backup/http-backup-api';
import { restoreSnapshot } from '@/storage/data/snapshot-repository';

import { advanceTime, launchSignedInApp, MINUTE_MS, SESSION } from '../../support/backup-harness';
import { makeSnapshot } from '../../support/builders';
import { commitUndo } from '../../support/dose-actions';

jest.mock('expo-router', () => ({}));

let app: Awaited<ReturnType<typeof launchSignedInApp>>;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  app = await launchSignedInApp();
});

function countUploads() {
  return app.server.requestLog.filter((route) => route === 'PUT /backup').length;
}

async function leaveAppAfter(minuteCount: number) {
  await advanceTime(minuteCount * MINUTE_MS);
  await app.setAppState('background');
}

test('signing in alone makes no request', async () => {
  await app.changeData();
  await leaveAppAfter(60);
  await app.restartApp();
  expect(app.server.requestLog).toEqual([]);
});

test.each([
  ['the next launch', () => app.restartApp()],
  ['a return to the foreground', () => app.setAppState('active')],
])('a failed first backup is retried at %s', async (_name, triggerRetry) => {
  app.server.fault = 'offline';
  await app.backUpData();
  app.server.fault = null;
  await triggerRetry();
  expect(await app.readStatus()).toBe('current');
});

test('a retried first backup does not replace an existing backup', async () => {
  app.setServerBackup(makeSnapshot());
  app.server.fault = 'offline';
  await app.backUpData();
  app.server.fault = null;
  await app.restartApp();
  expect(await app.readStatus()).toBe('conflict');
  expect(app.getServerBackup()?.snapshot).toEqual(makeSnapshot());
});

describe('after the first backup', () => {
  beforeEach(() => app.backUpData());

  test.each([
    [59, 1],
    [60, 2],
  ])(
    'leaving with a change after %i minutes makes %i uploads in all',
    async (minuteCount, expectedCount) => {
      await app.changeData();
      await leaveAppAfter(minuteCount);
      expect(countUploads()).toBe(expectedCount);
    },
  );

  test('a change is uploaded at the next launch', async () => {
    await app.changeData();
    await advanceTime(60 * MINUTE_MS);
    await app.restartApp();
    expect(countUploads()).toBe(2);
  });

  test('a suspended upload that fails after the app resumes is retried', async () => {
    await app.changeData();
    app.server.delayMs = MINUTE_MS;
    await leaveAppAfter(60);
    app.server.delayMs = 0;
    await app.setAppState('active');
    await advanceTime(REQUEST_TIMEOUT_MS);
    expect(await app.readStatus()).toBe('current');
  });

  test('a retry after a lost response keeps a newer backup', async () => {
    await app.changeData();
    app.server.fault = 'lostResponse';
    await leaveAppAfter(60);
    app.server.fault = null;
    app.setServerBackup(makeSnapshot());
    await app.restartApp();
    expect(await app.readStatus()).toBe('conflict');
    expect(app.getServerBackup()?.snapshot).toEqual(makeSnapshot());
  });

  test('unchanged data is not uploaded', async () => {
    await leaveAppAfter(60);
    expect(countUploads()).toBe(1);
  });

  test('a newer backup is kept, and the next launch reports the conflict', async () => {
    app.setServerBackup(makeSnapshot());
    await app.changeData();
    await leaveAppAfter(60);
    await app.restartApp();
    expect(app.getServerBackup()?.snapshot).toEqual(makeSnapshot());
    expect(app.showToast).toHaveBeenLastCalledWith(
      expect.objectContaining({ message: 'Backup is paused' }),
    );
  });
});

describe('after an automatic backup is rejected with status 413', () => {
  beforeEach(async () => {
    await app.backUpData();
    await app.changeData();
    app.server.fault = 'bodyTooLarge';
    await leaveAppAfter(60);
  });

  test('the upload is not repeated', async () => {
    await leaveAppAfter(60);
    await app.restartApp();
    expect(countUploads()).toBe(2);
  });

  test('the next launch reports the pause', async () => {
    await app.restartApp();
    expect(await app.readStatus()).toBe('tooLarge');
    expect(app.showToast).toHaveBeenLastCalledWith(
      expect.objectContaining({ message: 'Backup is paused' }),
    );
  });

  test('a successful manual backup resumes automatic backup', async () => {
    app.server.fault = null;
    await app.backUpData();
    await app.changeData();
    await leaveAppAfter(60);
    expect(await app.readStatus()).toBe('current');
  });
});

describe('after a restore', () => {
  beforeEach(async () => {
    app.setServerBackup(makeSnapshot());
    await app.restoreData();
  });

  test('a change is uploaded', async () => {
    await app.changeData();
    await leaveAppAfter(60);
    expect(app.getServerBackup()?.snapshot).toHaveProperty('healthEntries.length', 1);
  });

  test.each([
    ['undoing it', () => commitUndo(app.database)],
    [
      'restoring a file',
      () => app.database.write((transaction) => restoreSnapshot(transaction, makeSnapshot())),
    ],
    ['deleting all data', () => app.database.deleteAllData()],
    ['signing out', () => act(() => app.getHooks().signOut())],
    ['signing in again', () => act(() => app.getHooks().startSession(SESSION))],
  ])('%s stops automatic backup', async (_name, runAction) => {
    await runAction();
    await app.changeData();
    await leaveAppAfter(60);
    expect(await app.readStatus()).toBe('unlinked');
    expect(countUploads()).toBe(0);
  });
});
