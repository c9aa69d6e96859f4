import { makeGoal } from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { makeDailyLogs } from '../support/goal-records';
import { expect, expectAccessible, openApp, test } from './support';
import { openDoseSheet, pressButton } from './support/dose-sheet';

test('a new goal starts a streak on Today when a log reaches its target', async ({ page }) => {
  const doseLogs = makeDailyLogs('2027-01-04', '2027-01-06');
  await openApp(page, { snapshot: makeDailyDoseSnapshot({ doseLogs }) });
  await page.getByRole('button', { name: /^Set a weekly goal/ }).click();
  await pressButton(page, 'Add goal');
  const targetField = page.getByRole('textbox', { name: 'Weekly target' });
  await expect(targetField).toHaveValue('7');

  await targetField.fill('0');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter 1 or more.')).toBeVisible();
  await targetField.fill('4');
  await pressButton(page, 'Save');
  await expect(page.getByRole('group', { name: 'Dose goal' })).toContainText(
    '3 of 4 doses this week',
  );
  await expectAccessible(page);

  await pressButton(page, 'Back');
  await openDoseSheet(page);
  await pressButton(page, 'Log');

  await expect(page.getByRole('button', { name: /^1-week streak/ })).toBeVisible();
});

test('a goal keeps its past weeks through a new target and an undone deletion', async ({
  page,
}) => {
  const snapshot = makeDailyDoseSnapshot({
    goals: [makeGoal({ targetPerWeek: 3 })],
    doseLogs: makeDailyLogs('2027-01-04', '2027-01-06'),
  });
  await openApp(page, { snapshot, route: '/settings', now: '2027-01-12T09:00:00Z' });
  await page.getByRole('button', { name: /^Goals/ }).click();

  await pressButton(page, 'Edit dose goal');
  await page.getByRole('textbox', { name: 'Weekly target' }).fill('7');
  await pressButton(page, 'Save');
  await expect(page.getByText('0 of 7 doses this week')).toBeVisible();

  await pressButton(page, 'Edit dose goal');
  await pressButton(page, 'Delete goal');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('heading', { name: 'No goals yet' })).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(
    page.getByRole('img', { name: 'Jan 4 – Jan 10: 3 of 3 doses. Target met' }),
  ).toBeVisible();
});
