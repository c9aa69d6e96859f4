import { makeSchedule } from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { expect, expectAccessible, openApp, test } from './support';
import { getDoseRow, pressButton } from './support/dose-sheet';

test('a due item shows its dose, time, cycle day and vial', async ({ page }) => {
  const schedules = [makeSchedule({ startDate: '2026-12-29', cycleOnWeeks: 4, cycleOffWeeks: 2 })];
  await openApp(page, { snapshot: makeDailyDoseSnapshot({ schedules }) });

  await expect(getDoseRow(page)).toContainText(/0\.25 mg · 8:00\sAM/);
  await expect(getDoseRow(page)).toContainText('Week 2, Day 3 of on-phase');
  await expect(getDoseRow(page)).toContainText('10 mg left · 40 doses to Mar 1');
});

test('Today turns over at midnight', async ({ page }) => {
  const schedules = [makeSchedule({ startDate: '2027-01-08' })];
  await openApp(page, {
    snapshot: makeDailyDoseSnapshot({ schedules }),
    now: '2027-01-07T23:55:00Z',
  });
  await expect(page.getByRole('heading', { name: 'Not due today' })).toBeVisible();

  await page.clock.fastForward('10:00');

  await expect(page.getByText('Friday, January 8')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Due today', exact: true })).toBeVisible();
});

test("last night's dose logged after midnight leaves today's open", async ({ page }) => {
  const schedules = [makeSchedule({ timeOfDay: '23:00' })];
  await openApp(page, {
    snapshot: makeDailyDoseSnapshot({ schedules }),
    now: '2027-01-05T00:20:00Z',
  });

  await getDoseRow(page).filter({ hasText: 'Yesterday' }).click();
  await pressButton(page, 'Log');

  await expect(
    page.getByRole('button', { name: 'Monday, January 4: 1 of 1 logged' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Tuesday, January 5: 0 of 1 logged' }),
  ).toBeVisible();
});

test('edit mode removes a widget and folds a due dose into the hidden row', async ({ page }) => {
  await openApp(page, { snapshot: makeDailyDoseSnapshot() });
  await expect(page.getByRole('heading', { name: 'Streak' })).toBeVisible();

  await pressButton(page, 'Edit Today');
  await page.getByRole('switch', { name: 'Streak' }).click();
  await page.getByRole('switch', { name: 'Compound A' }).click();
  await expectAccessible(page);
  await pressButton(page, 'Back');

  const hiddenRow = page.getByRole('button', { name: /^1 hidden/ });
  await expect(hiddenRow).toContainText('1 still open');
  await expect(page.getByRole('heading', { name: 'Streak' })).toBeHidden();
  await expect(getDoseRow(page)).toBeHidden();

  await hiddenRow.click();
  await getDoseRow(page).click();
  await pressButton(page, 'Log');
  await expect(hiddenRow).toContainText('None open');
});
