import type { Page } from '@playwright/test';

import { SITE_IDS } from '@/models/sites/site';
import { sitePalettes } from '@/ui/tokens/site-colors';

import { makeCompound, makeDoseLog, makeSettings } from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { expect, expectAccessible, openApp, readStoredSnapshot, test } from './support';
import { getDoseRow, openDoseSheet, pressButton } from './support/dose-sheet';
import { readFillUnder } from './support/site-map';

const snapshot = makeDailyDoseSnapshot({
  compounds: [
    makeCompound(),
    makeCompound({ id: 'compound-b', name: 'Compound B', deletedAt: '2027-01-03' }),
  ],
  doseLogs: [
    makeDoseLog({
      siteId: 'thigh-left',
      takenAt: '2027-01-02T08:00:00Z',
      compoundId: 'compound-b',
    }),
    makeDoseLog({ siteId: 'thigh-left', takenAt: '2027-01-05T08:00:00Z' }),
    makeDoseLog({ siteId: 'thigh-right', takenAt: '2027-01-04T23:00:00Z' }),
    makeDoseLog({ siteId: 'hip-left', takenAt: '2026-12-31T23:00:00Z' }),
  ],
});

function getSite(page: Page, label: string) {
  return page.getByRole('group', { name: /^Sites on/ }).getByRole('button', { name: label });
}

test('the map shades sites in three bands of calendar days', async ({ page }) => {
  await openApp(page, { route: '/sites', snapshot });

  const { dark, medium, light } = sitePalettes.light.markers;
  expect(await readFillUnder(getSite(page, 'Left thigh'))).toBe(dark.fill);
  expect(await readFillUnder(getSite(page, 'Right thigh'))).toBe(medium.fill);
  expect(await readFillUnder(getSite(page, 'Left hip'))).toBe(light.fill);
  await expectAccessible(page);
});

test('a site’s history opens a log of a deleted compound for editing', async ({ page }) => {
  await openApp(page, { route: '/sites', snapshot });
  await getSite(page, 'Left thigh').click();
  await expect(page.getByRole('button', { name: /^Compound [AB]/ })).toHaveText([
    /Compound A/,
    /Compound B/,
  ]);
  await expectAccessible(page);

  await openDoseSheet(page, 'Compound B');
  await page.getByRole('textbox', { name: 'Amount' }).fill('0.5');
  await pressButton(page, 'Save');

  await expect(getDoseRow(page, 'Compound B')).toContainText('0.5 mg');
});

test('a site that is switched off is no longer suggested', async ({ page }) => {
  await openApp(page, { route: '/sites', snapshot });

  await page.getByRole('button', { name: /^Next site: Upper left abdomen/ }).click();
  await page.getByRole('switch', { name: 'Use in rotation' }).click();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Next site: Upper right abdomen/ })).toBeVisible();
  await expect(getSite(page, 'Upper left abdomen')).toHaveAccessibleName(/Switched off/);
});

test('the map says so when every site is switched off', async ({ page }) => {
  const settings = makeSettings({ disabledSiteIds: SITE_IDS });
  await openApp(page, { route: '/sites', snapshot: { ...snapshot, settings } });

  await expect(page.getByText(/^Every site is switched off/)).toBeVisible();
});

test('the dose sheet logs an injection without a site', async ({ page }) => {
  await openApp(page, { snapshot: makeDailyDoseSnapshot() });
  const sheet = await openDoseSheet(page);
  await sheet.getByRole('button', { name: /^Site:/ }).click();
  await expectAccessible(page);

  await sheet.getByRole('radio', { name: 'No site' }).click();
  await pressButton(page, 'Log');

  await expect(getDoseRow(page)).toContainText('Logged');
  expect((await readStoredSnapshot(page)).doseLogs).toMatchObject([{ siteId: null }]);
});

test('the dose sheet has 16 targets of 44 points at a width of 320 points', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, { snapshot: makeDailyDoseSnapshot() });
  const sheet = await openDoseSheet(page);
  await sheet.getByRole('button', { name: /^Site:/ }).click();
  // The sheet scrolls to the map. Playwright would undo that if it had to retry a click meanwhile.
  await expect(sheet.getByRole('radio', { name: /^Upper left abdomen/ })).toBeInViewport();

  for (const [side, siteCount] of [
    ['Front', 10],
    ['Back', 6],
  ] as const) {
    await sheet.getByRole('radio', { name: side }).click();
    const targets = sheet
      .getByRole('radiogroup', { name: `Sites on the ${side}` })
      .getByRole('radio');
    await expect(targets).toHaveCount(siteCount);
    await expect(targets.first()).toBeInViewport();
    const sizes = await targets.evaluateAll((elements) =>
      elements.flatMap((element) => [element.clientWidth, element.clientHeight]),
    );
    expect(Math.min(...sizes)).toBeGreaterThanOrEqual(44);
  }
});

test('Today’s widget names the next site and opens the map', async ({ page }) => {
  const settings = makeSettings({ todayWidgets: ['nextSite'] });
  await openApp(page, { snapshot: { ...snapshot, settings } });

  await page.getByRole('button', { name: 'Next site: Upper left abdomen, Never used' }).click();

  await expect(getSite(page, 'Upper left abdomen')).toHaveAccessibleName(/Suggested/);
});
