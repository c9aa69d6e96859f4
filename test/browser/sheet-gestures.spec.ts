import type { Locator } from '@playwright/test';

import { PHONE_CONTEXT_OPTIONS } from '../../dev/preview/chromium';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { expect, openApp, readStoredSnapshot, test } from './support';
import { openDoseSheet, pressButton } from './support/dose-sheet';

const VIEWPORT_HEIGHT = PHONE_CONTEXT_OPTIONS.viewport.height;

async function swipeDown(sheet: Locator, endY = VIEWPORT_HEIGHT - 10) {
  const { mouse } = sheet.page();
  await sheet.getByRole('heading').hover();
  await mouse.down();
  await mouse.move(195, endY, { steps: 10 });
  await mouse.up();
}

test.beforeEach(({ page }) => openApp(page, { snapshot: makeDailyDoseSnapshot() }));

test('a swipe down closes a sheet', async ({ page }) => {
  const sheet = await openDoseSheet(page);

  await swipeDown(sheet);

  await expect(sheet).toBeHidden();
});

test('a swipe that ends below the window closes a sheet', async ({ page }) => {
  const sheet = await openDoseSheet(page);

  await swipeDown(sheet, VIEWPORT_HEIGHT * 2);

  await expect(sheet).toBeHidden();
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  const sheet = await openDoseSheet(page);

  await page.touchscreen.tap(195, 30);

  await expect(sheet).toBeHidden();
});

test('a swiped sheet returns with its typed text when the discard is declined', async ({
  page,
}) => {
  const sheet = await openDoseSheet(page);
  const noteField = sheet.getByRole('textbox', { name: 'Note' });
  await noteField.fill('Stung a little');

  await swipeDown(sheet);
  await pressButton(page, 'Keep editing');

  await expect(noteField).toHaveValue('Stung a little');
  await expect(noteField).toBeInViewport();
});

test('a sheet opens fully with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();

  const sheet = await openDoseSheet(page);

  await expect(sheet.getByRole('button', { name: 'Log', exact: true })).toBeInViewport({
    ratio: 1,
  });
});

test('a closing sheet ignores a tap on Log', async ({ page }) => {
  const sheet = await openDoseSheet(page);
  const logButton = sheet.getByRole('button', { name: 'Log', exact: true });
  await expect(logButton).toBeInViewport({ ratio: 1 });
  // A paused clock holds the closing animation at its first frame.
  await page.clock.pauseAt('2027-01-07T09:10Z');

  await pressButton(page, 'Close');
  await logButton.click({ force: true });

  await page.clock.resume();
  await expect(sheet).toBeHidden();
  expect((await readStoredSnapshot(page)).doseLogs).toEqual([]);
});
