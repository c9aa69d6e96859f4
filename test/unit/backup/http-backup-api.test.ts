import { InvalidCodeError, ServerUnavailableError } from '@/models/backup/backup-errors';

import { FakeBackupServer } from '../../support/fake-backup-server';

let server: FakeBackupServer;

beforeEach(() => {
  jest.useFakeTimers();
  server = new FakeBackupServer();
});
afterEach(() => jest.useRealTimers());

test.each([
  [19_999, null],
  [20_001, expect.any(ServerUnavailableError)],
])('a call with a delay of %i ms has settled after 20 seconds', async (delayMs, expectedResult) => {
  server.delayMs = delayMs;
  const onSettled = jest.fn();
  server.api.getBackup('token').then(onSettled, onSettled);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(onSettled).toHaveBeenCalledWith(expectedResult);
});

test('a wrong code is not reported as an expired session', async () => {
  await server.api.requestCode('user@example.com');
  await expect(server.api.verifyCode('user@example.com', '99999999')).rejects.toThrow(
    InvalidCodeError,
  );
});

test.each(['requestCode', 'deleteAccount', 'getBackup'] as const)(
  '%s rejects the HTML page of a captive portal',
  async (methodName) => {
    server.fault = 'htmlBody';
    await expect(server.api[methodName]('argument')).rejects.toThrow(ServerUnavailableError);
  },
);
