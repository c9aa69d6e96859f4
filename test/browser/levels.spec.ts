import type { Locator, Page } from '@playwright/test';

import type { WindowSize } from '@/models/levels/level-window';

import { makeCompound, makeDoseLog } from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { expect, expectAccessible, openApp, readStoredSnapshot, test } from './support';
import { pressButton } from './support/dose-sheet';
import { chooseFile, makeFile } from './support/files';

const SNAPSHOT = makeDailyDoseSnapshot({
  compounds: [
    makeCompound({ halfLifeHours: 24 }),
    makeCompound({ id: 'compound-b', name: 'Compound B', doseUnit: 'IU', color: 'amber' }),
  ],
  doseLogs: [
    makeDoseLog({ amount: 8, takenAt: '2026-12-28T09:00:00.000Z' }),
    makeDoseLog({ compoundId: 'compound-b', amount: 5000 }),
  ],
});

function getCard(page: Page, name = 'Compound A') {
  return page.getByRole('group', { name, exact: true });
}

/** The app shows a selected range at once, but commits it only when JavaScript is idle. */
async function waitForStoredRange(page: Page, expectedSize: WindowSize) {
  await expect
    .poll(async () => (await readStoredSnapshot(page)).settings.levelsWindow)
    .toBe(expectedSize);
}

/** Moves a finger by `distance` to the centre of `target`, and returns a function that lifts it. */
async function dragToCenter(page: Page, target: Locator, distance: { x: number; y: number }) {
  const box = (await target.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (const remainingFraction of [1, 0.75, 0.5, 0.25, 0]) {
    await session.send('Input.dispatchTouchEvent', {
      type: remainingFraction === 1 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: box.x + box.width / 2 - distance.x * remainingFraction,
          y: box.y + box.height / 2 - distance.y * remainingFraction,
        },
      ],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a dose back-dated by one half-life is on yesterday and leaves half', async ({ page }) => {
  const snapshot = makeDailyDoseSnapshot({
    compounds: [makeCompound({ halfLifeHours: 24 })],
    schedules: [],
  });
  await openApp(page, { route: '/levels', snapshot });
  await expect(page.getByText('Log a dose to see levels.')).toBeVisible();

  await page.getByRole('tab', { name: 'Compounds' }).click();
  await page.getByRole('button', { name: /^Compound A/ }).click();
  await pressButton(page, 'Log a dose');
  await page.getByRole('textbox', { name: 'Amount' }).fill('1');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-06');
  await pressButton(page, 'Log');

  await expect(page.getByRole('group', { name: 'Estimate now: 0.5 mg' })).toBeVisible();
  expect((await readStoredSnapshot(page)).doseLogs).toMatchObject([{ localDate: '2027-01-06' }]);
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Levels' }).click();
  await expect(getCard(page)).toContainText('Now 0.5 mg');
});

test('without a compound, the empty screen opens the compound editor', async ({ page }) => {
  const snapshot = makeDailyDoseSnapshot({ compounds: [], schedules: [], vials: [] });
  await openApp(page, { route: '/levels', snapshot });

  await pressButton(page, 'Add compound');

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('the range, hidden compounds and scheduled doses are remembered', async ({ page }) => {
  await openApp(page, { route: '/levels', snapshot: SNAPSHOT });
  await expect(getCard(page, 'Compound B')).toContainText('5000 IU');
  await expectAccessible(page);

  await page.getByRole('radio', { name: /^1m/ }).click();
  await page.getByRole('switch', { name: 'Show scheduled doses' }).click();
  await page.getByRole('checkbox', { name: 'Compound B' }).click();
  await expect(getCard(page, 'Compound B')).toBeHidden();
  await waitForStoredRange(page, '1m');
  await page.goto('/levels');

  await expect(page.getByRole('group', { name: 'Peak estimate: 8 mg, Dec 28' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Show scheduled doses' })).toBeChecked();
  await expect(getCard(page, 'Compound B')).toBeHidden();
});

test('a restored range replaces the selected one', async ({ page }) => {
  const backup = { ...SNAPSHOT, settings: { ...SNAPSHOT.settings, levelsWindow: '1d' } };
  await openApp(page, { route: '/levels', snapshot: SNAPSHOT });
  await page.getByRole('radio', { name: /^1m/ }).click();
  await waitForStoredRange(page, '1m');

  await page.getByRole('tab', { name: 'Today' }).click();
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name: 'Export, import and delete' }).click();
  await chooseFile(page, 'Restore from a file', makeFile('backup.json', JSON.stringify(backup)));
  await pressButton(page, 'Replace data');
  await expect(page.getByText('Data restored')).toBeVisible();

  await expect(page.getByRole('radio', { name: /^1d/, includeHidden: true })).toBeChecked();
});

test('Earlier steps back as far as the first dose, and Now returns', async ({ page }) => {
  await openApp(page, { route: '/levels', snapshot: SNAPSHOT });

  await pressButton(page, 'Earlier');
  await expect(page.getByRole('group', { name: /^Peak estimate: 8 mg, Mon/ })).toBeVisible();
  await expect(getCard(page)).toContainText('Estimates in this range');
  await expect(page.getByRole('button', { name: 'Earlier' })).toBeDisabled();

  await pressButton(page, 'Now');
  await expect(getCard(page)).toContainText('Estimate now');
});

test('a sideways drag reads the curve, and a vertical drag scrolls', async ({ page }) => {
  await openApp(page, { route: '/levels', snapshot: SNAPSHOT });
  const chart = getCard(page).getByRole('img', { name: /^Estimated level/ });
  await expect(chart).toContainText('Now');
  const initialY = (await chart.boundingBox())!.y;

  const endSidewaysDrag = await dragToCenter(page, chart, { x: 100, y: 0 });
  await expect(chart).toContainText('Tue, Jan 5');
  // About eight half-lives after 8 mg.
  await expect(page.getByRole('group', { name: /^Estimate: 0\.03\d* mg/ })).toBeVisible();
  await endSidewaysDrag();
  await expect(getCard(page)).toContainText('Estimate now');

  await dragToCenter(page, chart, { x: 0, y: -80 });
  await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(initialY);
  await expect(getCard(page)).toContainText('Estimate now');
});
