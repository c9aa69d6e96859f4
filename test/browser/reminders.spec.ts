import { NOTIFICATION_STORAGE_KEYS as KEYS } from '../../dev/browser/notification-storage-keys';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { makeMultiReminderSnapshot, makeReminderSnapshot } from '../support/reminder-snapshots';
import { expect, expectAccessible, openApp, readStoredSnapshot, test } from './support';
import { saveForm } from './support/compound-editor';
import { getDoseRow, openDoseSheet, pressButton } from './support/dose-sheet';
import {
  advanceClockTo,
  changeSystemTimeZone,
  getNotification,
  openWithReminders,
} from './support/notifications';

test('the first reminder requests permission and offers exact alarms', async ({ page }) => {
  const route = '/settings/reminders?notifications=android';
  await openApp(page, { route, snapshot: makeDailyDoseSnapshot() });

  await page.getByRole('switch', { name: 'Reminder for Compound A' }).click();
  await expect(page.getByText('Get reminders on time')).toBeVisible();
  await pressButton(page, 'Not now');

  await expect(page.getByText('Set through Mar 8')).toBeVisible();
  await expectAccessible(page);
});

test('the editor requests permission when its reminder is switched on', async ({ page }) => {
  const route = '/compound/compound-a/schedule?notifications=android';
  await openApp(page, { route, snapshot: makeDailyDoseSnapshot() });

  await page.getByRole('switch', { name: 'Reminder' }).click();

  await expect(page.getByText('Get reminders on time')).toBeVisible();
});

test('a reminder switched on in the editor is scheduled', async ({ page }) => {
  const route = '/compound/compound-a/schedule?scheduleId=schedule-a';
  await openApp(page, { route, snapshot: makeDailyDoseSnapshot() });

  await page.getByRole('switch', { name: 'Reminder' }).click();
  await saveForm(page);
  await page.goto('/settings');

  await expect(page.getByText('Set through Mar 8')).toBeVisible();
});

test('with permission denied, logging works and Settings shows a banner', async ({ page }) => {
  await openApp(page, { route: '/today?notifications=denied', snapshot: makeReminderSnapshot() });
  await openDoseSheet(page);
  await pressButton(page, 'Log');
  await expect(getDoseRow(page)).toContainText('9.75 mg');
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await pressButton(page, 'Settings');
  await expect(page.getByRole('main').getByText('Notifications are off')).toBeInViewport();
  page.once('dialog', (systemSettings) => systemSettings.accept());
  await pressButton(page, 'Open phone settings');

  await expect(page.getByText('Set through Mar 8')).toBeVisible();
  await expect(page.getByText('Notifications are off')).toHaveCount(0);
});

test('a banner that appears after Settings opens is below every row', async ({ page }) => {
  const route = '/settings?notifications=denied';
  await openApp(page, { route, snapshot: makeReminderSnapshot() });

  await expect(page.getByRole('main').getByRole('button').last()).toHaveText('Open phone settings');
});

test('a failed update shows with the last date, and can be retried', async ({ page }) => {
  await openWithReminders(page, makeReminderSnapshot());
  await page.getByRole('button', { name: /^Reminders/ }).click();
  await page.evaluate((key) => sessionStorage.setItem(key, 'true'), KEYS.failure);

  await page.getByRole('switch', { name: 'Hide compound names' }).click();
  await expect(page.getByRole('alert')).toContainText(/couldn’t be updated.*through Mar 7/);
  await page.evaluate((key) => sessionStorage.removeItem(key), KEYS.failure);
  await pressButton(page, 'Try again');

  await expect(
    page.getByRole('main').getByText('Set through Mar 7', { exact: true }),
  ).toBeVisible();
});

test("Monday's reminder tapped on Tuesday logs Monday's dose", async ({ page }) => {
  await openWithReminders(page, makeReminderSnapshot({ timeOfDay: '22:00' }), '2027-01-11T21:00Z');
  await advanceClockTo(page, '2027-01-12T01:00Z');

  await getNotification(page).getByText('Compound A').click();
  await pressButton(page, 'Log');
  await expect(page.getByRole('button', { name: 'Undo', exact: true })).toBeVisible();

  expect((await readStoredSnapshot(page)).doseLogs).toMatchObject([{ dueDate: '2027-01-11' }]);
  await advanceClockTo(page, '2027-01-12T22:00Z');
  await expect(getNotification(page)).toContainText('Compound A');
});

test('a reminder of several doses opens Today from a page and from a tab', async ({ page }) => {
  const todayTab = page.getByRole('tab', { name: 'Today', selected: true });
  await openWithReminders(page, makeMultiReminderSnapshot([{}, {}]));
  await advanceClockTo(page, '2027-01-07T08:00Z');
  await getNotification(page).getByText('Compound 1, Compound 2').click();
  await expect(todayTab).toBeVisible();

  await page.getByRole('tab', { name: 'Compounds' }).click();
  await advanceClockTo(page, '2027-01-08T08:00Z');
  await getNotification(page).getByText('Compound 1, Compound 2').click();

  await expect(todayTab).toBeVisible();
});

test('a tapped reminder replaces an open "Log all" sheet', async ({ page }) => {
  await openWithReminders(page, makeMultiReminderSnapshot([{}, { timeOfDay: '09:00' }]));
  await pressButton(page, 'Back');
  await pressButton(page, 'Log all: Due today');
  await expect(page.getByRole('dialog', { name: 'Due today' })).toBeVisible();
  await advanceClockTo(page, '2027-01-07T08:00Z');

  await getNotification(page).getByText('Compound 1').click();

  await expect(page.getByRole('dialog', { name: 'Compound 1' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(1);
});

test('a tapped reminder asks before it replaces a sheet with typed text', async ({ page }) => {
  await openWithReminders(page, makeMultiReminderSnapshot([{}, { timeOfDay: '09:00' }]));
  await pressButton(page, 'Back');
  const noteField = (await openDoseSheet(page, 'Compound 2')).getByRole('textbox', {
    name: 'Note',
  });
  await noteField.fill('With food');
  await advanceClockTo(page, '2027-01-07T08:00Z');

  await getNotification(page).getByText('Compound 1').click();
  await pressButton(page, 'Keep editing');

  await expect(noteField).toHaveValue('With food');
});

test.describe('with a typed health entry and a tapped reminder of several doses', () => {
  test.beforeEach(async ({ page }) => {
    await openWithReminders(page, makeMultiReminderSnapshot([{}, {}]));
    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await page.getByRole('button', { name: /January 7\b/ }).click();
    await pressButton(page, 'Add weight');
    await page.getByRole('textbox', { name: 'Weight' }).fill('80');
    await advanceClockTo(page, '2027-01-07T08:00Z');
    await getNotification(page).getByText('Compound 1, Compound 2').click();
  });

  test('"Keep editing" keeps the entry', async ({ page }) => {
    await pressButton(page, 'Keep editing');

    await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('80');
  });

  test('"Discard" opens Today', async ({ page }) => {
    await pressButton(page, 'Discard');

    await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('a reminder that launches the app opens its dose sheet', async ({ page }) => {
  const doses = [{ seriesId: 'schedule-a', dueDate: '2027-01-07' }];
  const entry = {
    key: KEYS.response,
    value: JSON.stringify({ action: 'open', payload: { doses } }),
  };
  await page.addInitScript(({ key, value }) => sessionStorage.setItem(key, value), entry);

  await openApp(page, { snapshot: makeReminderSnapshot() });

  await expect(page.getByRole('dialog', { name: 'Compound A' })).toBeVisible();
});

test('a snoozed reminder fires again after a relaunch', async ({ page }) => {
  await openWithReminders(page, makeReminderSnapshot());
  await advanceClockTo(page, '2027-01-07T08:00Z');

  await pressButton(page, 'Snooze 15 min');
  await expect(page.getByText(/Snoozed until 8:15/)).toBeVisible();
  await page.reload();
  await expect(page.getByText(/^Set through/)).toBeVisible();
  await advanceClockTo(page, '2027-01-07T08:15Z');

  await expect(getNotification(page)).toContainText('Compound A');
});

test('a reminder tapped in a new time zone opens its dose after the reload', async ({ page }) => {
  await openWithReminders(page, makeReminderSnapshot());
  await advanceClockTo(page, '2027-01-07T08:00Z');
  await changeSystemTimeZone(page, 'Europe/Berlin');

  await Promise.all([
    page.waitForEvent('load'),
    getNotification(page).getByText('Compound A').click(),
  ]);

  await expect(page.getByRole('dialog', { name: 'Compound A' })).toBeVisible();
});
