import type { Page } from '@playwright/test';

import { makeCompound, makeSchedule } from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { expect, openApp, readStoredSnapshot, test } from './support';
import { openDoseSheet, pressButton } from './support/dose-sheet';

async function waitForPreloading(page: Page) {
  const hidden = { includeHidden: true };
  await expect(page.getByRole('heading', { name: 'Compounds', ...hidden })).toBeAttached();
  await expect(page.getByRole('dialog', { name: 'Compound A', ...hidden })).toBeAttached();
}

test.beforeEach(async ({ page }) => {
  const snapshot = makeDailyDoseSnapshot({
    compounds: [makeCompound(), makeCompound({ id: 'b', name: 'Compound B', doseUnit: 'mcg' })],
    schedules: [makeSchedule(), makeSchedule({ id: 'daily-b', compoundId: 'b', doseAmount: 300 })],
  });
  await openApp(page, { snapshot });
  await waitForPreloading(page);
});

test('a sheet preloaded for one compound shows and logs the dose that was tapped', async ({
  page,
}) => {
  const sheet = await openDoseSheet(page, 'Compound B');
  await expect(sheet.getByRole('textbox', { name: 'Amount' })).toHaveValue('300');

  await pressButton(page, 'Log');

  await expect(page.getByText('Logged 300 mcg')).toBeVisible();
  expect((await readStoredSnapshot(page)).doseLogs).toMatchObject([
    { compoundId: 'b', amount: 300 },
  ]);
});

test('keyboard focus skips preloaded tabs and the preloaded sheet', async ({ page }) => {
  for (let pressIndex = 0; pressIndex < 40; pressIndex++) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden="true"] :focus').count()).toBe(0);
  }
});

test('a hidden tab shows a new log before it is opened', async ({ page }) => {
  await openDoseSheet(page);
  await pressButton(page, 'Log');

  const name = /today\..*Logged: Compound A/;
  await expect(page.getByRole('button', { name, includeHidden: true })).toBeAttached();
});
