import { makeSnapshot } from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { expect, expectAccessible, openApp, test } from './support';
import { getButton } from './support/compound-editor';

test('the calendar filters compounds, turns months and opens a day', async ({ page }) => {
  await openApp(page, { route: '/calendar', sample: 'week' });
  const todayCell = getButton(page, /^Thursday, January 7, today/);
  await expect(todayCell).toHaveAccessibleName(/Creatine/);
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'BPC-157' }).click();
  await expect(todayCell).toHaveAccessibleName(/today\. On-phase: BPC-157\. Due: BPC-157$/);

  await getButton(page, 'Previous month').click();
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
  await getButton(page, 'This month').click();
  await todayCell.click();
  await expect(page).toHaveURL(/\/day\/2027-01-07$/);
});

test('the empty calendar leads to today’s health entries', async ({ page }) => {
  await openApp(page, { route: '/calendar', snapshot: makeSnapshot() });
  await getButton(page, 'Log weight, sleep or mood').click();
  await expect(page).toHaveURL(/\/day\/2027-01-07$/);
  await expect(getButton(page, 'Add weight')).toBeVisible();
});

test('a swipe turns the month without opening a day', async ({ page }) => {
  await openApp(page, { route: '/calendar', snapshot: makeDailyDoseSnapshot() });
  const { x, y } = (await getButton(page, /^Saturday, January 16/).boundingBox())!;
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (const distance of [30, 60, 90, 120, 150]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x - distance, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
  await expect(page).toHaveURL(/\/calendar/);
});
