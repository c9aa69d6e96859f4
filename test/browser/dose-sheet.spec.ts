import { makeSchedule, makeVial } from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { expect, expectAccessible, openApp, readStoredSnapshot, test } from './support';
import { getDoseRow, openDoseSheet, pressButton } from './support/dose-sheet';
import { simulateFullStore } from './support/simulate-full-store';

test.describe('a due dose', () => {
  test.beforeEach(async ({ page }) => {
    const vials = [
      makeVial({ concentrationPerMl: 2.5 }),
      makeVial({
        id: 'spare',
        label: 'Travel vial',
        totalAmount: 5,
        concentrationPerMl: 5,
        isInUse: false,
      }),
    ];
    const schedules = [makeSchedule({ startDate: '2027-01-07' })];
    await openApp(page, { snapshot: makeDailyDoseSnapshot({ vials, schedules }) });
    await openDoseSheet(page);
  });

  test('has no accessibility violations', async ({ page }) => {
    await expectAccessible(page);
  });

  test('restates the amount as a volume of the selected vial', async ({ page }) => {
    await expect(page.getByText('0.1 mL (10 on a U-100 syringe)')).toBeVisible();
    await page.getByRole('button', { name: /^Vial:/ }).click();
    await page.getByRole('radio', { name: 'Travel vial' }).click();
    await expect(page.getByText('0.05 mL (5 on a U-100 syringe)')).toBeVisible();
  });

  test('stays logged after a reload', async ({ page }) => {
    await pressButton(page, 'Log');
    await expect(getDoseRow(page)).toContainText('9.75 mg');
    await page.reload();
    await expect(getDoseRow(page)).toContainText(/Logged.*9\.75 mg/);
  });

  test('is logged once by a double tap', async ({ page }) => {
    await page.getByRole('button', { name: 'Log', exact: true }).dblclick();
    await expect(getDoseRow(page)).toContainText('9.75 mg');
    expect((await readStoredSnapshot(page)).doseLogs).toHaveLength(1);
  });

  test('is open again after Undo', async ({ page }) => {
    await pressButton(page, 'Log');
    await pressButton(page, 'Undo');
    await expect(getDoseRow(page)).toHaveAccessibleName(/10 mg left.*open$/);
  });

  test('hides its Undo toast when a sheet opens', async ({ page }) => {
    const undoButton = page.getByRole('button', { name: 'Undo' });
    await pressButton(page, 'Log');
    await expect(undoButton).toBeVisible();
    await openDoseSheet(page);
    await page.getByRole('button', { name: 'Save' }).hover();
    // A retrying assertion would also pass after the toast's timeout.
    expect(await undoButton.count()).toBe(0);
  });

  test('corrects the vial when its log is edited and deleted', async ({ page }) => {
    await pressButton(page, 'Log');
    await openDoseSheet(page);
    await page.getByRole('textbox', { name: 'Amount' }).fill('0,5');
    await pressButton(page, 'Save');
    await expect(getDoseRow(page)).toContainText('9.5 mg left');

    await openDoseSheet(page);
    await pressButton(page, 'Delete');
    await expect(getDoseRow(page)).toContainText('10 mg left');
  });

  test('draws nothing when skipped', async ({ page }) => {
    await pressButton(page, 'Skip');
    await expect(getDoseRow(page)).toHaveAccessibleName(/10 mg left.*skipped$/);
  });

  test('stores a changed time, site and note', async ({ page }) => {
    await page.getByLabel('Time', { exact: true }).fill('07:15');
    await page.getByRole('button', { name: /^Site:/ }).click();
    await page.getByRole('radio', { name: /^Right thigh/ }).click();
    await page.getByRole('textbox', { name: 'Note' }).pressSequentially('After breakfast');
    await pressButton(page, 'Log');

    await expect(getDoseRow(page)).toContainText('Logged 7:15');
    expect((await readStoredSnapshot(page)).doseLogs).toMatchObject([
      { takenAt: '2027-01-07T07:15:00.000Z', siteId: 'thigh-right', note: 'After breakfast' },
    ]);
  });

  test('refuses a time in the future', async ({ page }) => {
    await page.getByLabel('Time', { exact: true }).fill('21:00');
    await pressButton(page, 'Log');
    await expect(page.getByRole('alert')).toContainText('That time is in the future.');
  });

  test('logs the chosen reading of an ambiguous amount', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Amount' }).fill('1.250');
    await pressButton(page, 'Log');
    await pressButton(page, '1.25 mg');
    await pressButton(page, 'Log');
    await expect(getDoseRow(page)).toContainText('8.75 mg left');
  });

  test('keeps the form when the write fails', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Note' }).fill('Keep me');
    await simulateFullStore(page);
    await pressButton(page, 'Log');
    await expect(page.getByRole('alert')).toContainText('This wasn’t saved.');
    await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Keep me');
  });
});

test('a log made off the schedule can answer the nearest open dose', async ({ page }) => {
  const schedules = [
    makeSchedule({ frequency: 'weekdays', weekdays: [5], startDate: '2027-01-04' }),
  ];
  await openApp(page, { snapshot: makeDailyDoseSnapshot({ schedules }) });
  await openDoseSheet(page);

  await page.getByRole('switch', { name: 'Count as the scheduled dose' }).click();
  await pressButton(page, 'Log');

  await expect(page.getByText('Next Fri, Jan 15')).toBeVisible();
  expect((await readStoredSnapshot(page)).doseLogs).toMatchObject([
    { localDate: '2027-01-07', dueDate: '2027-01-08' },
  ]);
});

test('a log from the compound page answers the open dose of its date', async ({ page }) => {
  await openApp(page, { snapshot: makeDailyDoseSnapshot(), route: '/compound/compound-a' });

  await pressButton(page, 'Log a dose');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-06');
  await expect(page.getByText(/due yesterday/)).toBeVisible();
  await pressButton(page, 'Log');
  await pressButton(page, 'Log a dose');
  await expect(page.getByText(/due today/)).toBeVisible();
  await pressButton(page, 'Log');

  await expect(page.getByText('9.5 mg', { exact: true })).toBeVisible();
  expect((await readStoredSnapshot(page)).doseLogs).toMatchObject([
    { dueDate: '2027-01-06' },
    { dueDate: '2027-01-07' },
  ]);
});

test('a dose back-dated to before the vial was opened draws nothing', async ({ page }) => {
  await openApp(page, { snapshot: makeDailyDoseSnapshot({ schedules: [] }) });
  await openDoseSheet(page);

  await page.getByRole('textbox', { name: 'Amount' }).fill('1');
  await page.getByLabel('Date', { exact: true }).fill('2026-12-30');
  await pressButton(page, 'Log');

  await expect(page.getByRole('status')).toContainText('Logged 1 mg');
  expect(await readStoredSnapshot(page)).toMatchObject({
    doseLogs: [{ localDate: '2026-12-30', vialId: null }],
    vials: [{ remainingAmount: 10 }],
  });
});
