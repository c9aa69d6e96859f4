import { makeUpload, sendRequest, signIn } from '../server/support/requests';
import { makeSnapshot } from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { expect, expectAccessible, openApp, readStoredSnapshot } from './support';
import {
  EMAIL,
  fillCode,
  openSignedIn,
  requestCode,
  testWithServer as test,
} from './support/account';
import { openDoseSheet, pressButton } from './support/dose-sheet';

test('a build without a server address says that backup is not set up', async ({ page }) => {
  await openApp(page, { route: '/account', snapshot: makeSnapshot() });
  await expect(page.getByText('Backup is not set up')).toBeVisible();
});

test('a guest makes no request to the server', async ({ page, server }) => {
  await openApp(page, { route: `/today?api=${server.url}`, snapshot: makeDailyDoseSnapshot() });
  await openDoseSheet(page);
  await pressButton(page, 'Log');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  for (const name of ['Calendar', 'Levels', 'Sites', 'Compounds', 'Today']) {
    await page.getByRole('tab', { name }).click();
  }
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: /^Account/ }).click();
  await expect(page).toHaveURL(/account/);
  await page.clock.fastForward('02:00:00');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await page.clock.runFor(5000);
  await expectAccessible(page);

  await server.stop();
  expect(server.readOutput()).not.toContain('incoming request');
});

test('a wrong code can be corrected', async ({ page, server, allowedErrors }) => {
  allowedErrors.push(/status of 401/);
  await openApp(page, { route: `/account?api=${server.url}`, snapshot: makeSnapshot() });
  await requestCode(page);
  const replacedCode = server.inbox.readCode(EMAIL);
  await pressButton(page, 'Send a new code');
  await expect(page.getByText('New code sent')).toBeVisible();

  await fillCode(page, replacedCode);
  await pressButton(page, 'Sign in');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expectAccessible(page);

  await fillCode(page, server.inbox.readCode(EMAIL));
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Signed in as')).toBeVisible();
});

test('a backup that fails offline is retried at the next launch', async ({
  page,
  context,
  server,
  allowedErrors,
}) => {
  allowedErrors.push(/ERR_INTERNET_DISCONNECTED/, /status of 404/);
  await openSignedIn(page, server, makeDailyDoseSnapshot());
  await context.setOffline(true);
  await pressButton(page, 'Back up now');
  await expect(page.getByText('Backup will retry when online.')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await page.reload();
  await expect(page.getByText('Last backup Jan 7, 2027')).toBeVisible();
});

test('an empty phone shows both sides before it replaces a backup', async ({
  page,
  server,
  allowedErrors,
}) => {
  allowedErrors.push(/status of 409/);
  const token = await signIn(server, server, EMAIL);
  const body = { savedAt: '2027-01-05T08:00:00.000Z', snapshot: makeDailyDoseSnapshot() };
  await sendRequest(server, 'PUT /backup', { token, body });
  const readBackup = async () => (await sendRequest(server, 'GET /backup', { token })).body;

  await openSignedIn(page, server, makeSnapshot());
  await pressButton(page, 'Back up now');
  await expect(page.getByRole('group', { name: 'On this phone now' })).toContainText('0 compounds');
  await expect(page.getByRole('group', { name: 'In your backup' })).toContainText(
    /1 compound.*Saved Jan 5, 2027/,
  );
  expect(await readBackup()).toMatchObject(body);

  await pressButton(page, 'Overwrite the backup');
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  expect((await readBackup()).snapshot.compounds).toEqual([]);
});

test('deleting the account keeps the data on the phone', async ({
  page,
  server,
  allowedErrors,
}) => {
  allowedErrors.push(/status of 401/);
  await openSignedIn(page, server, makeDailyDoseSnapshot());
  const expectedSnapshot = await readStoredSnapshot(page);

  await pressButton(page, 'Delete account');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect(await server.database.runQuery('select * from accounts')).toEqual([]);
  expect(await readStoredSnapshot(page)).toEqual(expectedSnapshot);
});

test('the web page deletes an account only with its mailed code', async ({
  page,
  server,
  allowedErrors,
}) => {
  allowedErrors.push(/status of 401/);
  const token = await signIn(server, server, EMAIL);
  await sendRequest(server, 'PUT /backup', { token, body: makeUpload('stored') });

  await page.goto(`${server.url}/account/delete`);
  await requestCode(page);
  await fillCode(page, '0');
  await pressButton(page, 'Delete account and backup');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await expectAccessible(page);
  expect(await server.database.runQuery('select * from backups')).toHaveLength(1);

  await fillCode(page, server.inbox.readCode(EMAIL));
  await pressButton(page, 'Delete account and backup');
  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
  expect(await server.database.runQuery('select * from backups')).toEqual([]);
});
