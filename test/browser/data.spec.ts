import type { Page } from '@playwright/test';

import { sendRequest, signIn } from '../server/support/requests';
import { makeCompound, makeDoseLog, makeHealthEntry, makeSnapshot } from '../support/builders';
import { makeReminderSnapshot } from '../support/reminder-snapshots';
import {
  expect,
  expectAccessible,
  openApp,
  readStoredEntries,
  readStoredSnapshot,
  test,
} from './support';
import { EMAIL, openSignedIn, testWithServer } from './support/account';
import { pressButton } from './support/dose-sheet';
import { chooseFile, downloadFile, PRINT_FRAME_ERROR } from './support/files';
import { advanceClockTo, getNotification, openWithReminders } from './support/notifications';

const NAME = '<b>Café</b>';
const SNAPSHOT = makeSnapshot({
  compounds: [makeCompound({ name: NAME })],
  doseLogs: [makeDoseLog()],
  healthEntries: [makeHealthEntry()],
});

async function completeFirstLaunch(page: Page) {
  await pressButton(page, 'I understand and accept');
  await pressButton(page, 'Continue');
}

test('export, delete all data and restore leaves everything equal', async ({ page }) => {
  await openApp(page, { route: '/settings', sample: 'week' });
  const expected = await readStoredSnapshot(page);
  await page.getByRole('button', { name: 'No export or backup yet' }).click();
  await expectAccessible(page);

  await pressButton(page, 'Delete all data');
  const file = await downloadFile(page, 'Export first');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Last exported today' }).click();
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await expect(page).toHaveURL(/\/welcome/);
  await expect.poll(() => readStoredEntries(page)).toEqual([]);

  await completeFirstLaunch(page);
  await pressButton(page, 'Restore or import');
  await chooseFile(page, 'Restore from a file', file);
  await pressButton(page, 'Replace data');

  await expect(page.getByText('Data restored')).toBeVisible();
  // Daily notes are derived, and the app may store one at any moment.
  expect(await readStoredSnapshot(page)).toEqual({
    ...expected,
    dailyNotes: expect.arrayContaining([...expected.dailyNotes]),
  });
});

test('deleting all data cancels reminders', async ({ page }) => {
  await openWithReminders(page, makeReminderSnapshot());
  await page.getByRole('button', { name: 'Export, import and delete' }).click();
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await expect.poll(() => readStoredEntries(page)).toEqual([]);

  await page.clock.runFor(5000);
  await advanceClockTo(page, '2027-01-07T08:00Z');

  await expect(getNotification(page)).toHaveCount(0);
  expect(await readStoredEntries(page)).toEqual([]);
});

testWithServer(
  'deleting all data signs out and keeps the cloud backup',
  async ({ page, server }) => {
    await openSignedIn(page, server, SNAPSHOT);
    await pressButton(page, 'Back up now');
    await expect(page.getByText('Everything is backed up')).toBeVisible();
    await pressButton(page, 'Back');
    await page.getByRole('button', { name: 'Last backed up today' }).click();

    await pressButton(page, 'Delete all data');
    await expect(page.getByText(`The backup for ${EMAIL} stays as it is`)).toBeVisible();
    await pressButton(page, 'Delete everything');
    await completeFirstLaunch(page);
    await pressButton(page, 'Restore or import');
    await pressButton(page, 'Restore from your account');

    await expect(page.getByRole('textbox', { name: 'Email address' })).toBeVisible();
    const token = await signIn(server, server, EMAIL);
    const backup = await sendRequest(server, 'GET /backup', { token });
    expect(backup.body.snapshot.doseLogs).toEqual(SNAPSHOT.doseLogs);
  },
);

test('the CSV files and the report keep a name as text', async ({ page, allowedErrors }) => {
  allowedErrors.push(PRINT_FRAME_ERROR);
  await openApp(page, { route: '/settings/data', snapshot: SNAPSHOT });

  const doseFile = await downloadFile(page, 'Export doses');
  expect(doseFile.name).toBe('ebbline-doses-2027-01-07.csv');
  expect(doseFile.buffer.toString()).toContain(`${NAME},0.25,mg`);
  const healthFile = await downloadFile(page, 'Export health entries');
  expect(healthFile.buffer.toString()).toContain('Weight,80,kg');

  await page.getByRole('button', { name: 'Report for a clinician' }).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Create PDF');
  const report = page.getByTitle('ebbline-report-2026-12-09-to-2027-01-07.pdf').contentFrame();
  await expect(report.locator('body')).toContainText(`${NAME} 0.25 mg`);
});
