import type { Page } from '@playwright/test';

import { addDays } from '@/models/time/local-date';

import {
  makeCompound,
  makeDoseLog,
  makeSchedule,
  makeSnapshot,
  makeVial,
} from '../support/builders';
import { expect, expectAccessible, openApp, readStoredSnapshot, test } from './support';
import { chooseOption, getButton, getTextbox, saveForm } from './support/compound-editor';

const snapshot = makeSnapshot({
  compounds: [makeCompound()],
  schedules: [makeSchedule()],
  vials: [makeVial({ remainingAmount: 9.75, concentrationPerMl: 5 })],
  doseLogs: [makeDoseLog({ scheduleId: 'schedule-a', vialId: 'vial-a', drawnAmount: 0.25 })],
});

function getVialCard(page: Page) {
  return page.getByRole('group', { name: 'Vial in use' });
}

test.describe('on the page of a logged compound', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { route: '/compounds', snapshot });
    await getButton(page, /^Compound A/).click();
  });

  test('the page is accessible', async ({ page }) => {
    await expect(getVialCard(page)).toBeVisible();
    await expectAccessible(page);
  });

  test('the vial shows the doses left and the last full dose', async ({ page }) => {
    await expect(getVialCard(page)).toContainText('39 doses left · Last full dose Feb 14');
  });

  test('a spare can be added and put in use', async ({ page }) => {
    await getButton(page, 'Add new vial').click();
    await chooseOption(page, 'Concentration', 'I add liquid');
    await getTextbox(page, 'Liquid added').fill('4');
    await chooseOption(page, 'In use or a spare?', 'Keep as a spare');
    await saveForm(page);
    await expect(getVialCard(page)).toContainText('9.75 mg');
    await getButton(page, 'Use Spare 1').click();
    await expect(getVialCard(page)).toContainText('2.5 mg/mL');
  });

  test('a recount replaces what is left', async ({ page }) => {
    await getButton(page, 'Options for the vial in use').click();
    await getButton(page, 'Recount').click();
    await getTextbox(page, 'Amount left').fill('7,5');
    await saveForm(page);
    await expect(getVialCard(page)).toContainText('7.5 mg');
  });

  test('a discarded vial comes back with Undo', async ({ page }) => {
    await getButton(page, 'Options for the vial in use').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByText('No vial is in use')).toBeVisible();
    await getButton(page, 'Undo').click();
    await expect(getVialCard(page)).toContainText('9.75 mg');
  });

  test('a new mass unit converts the vial, the schedule and the history', async ({ page }) => {
    await getButton(page, 'Edit compound').click();
    await chooseOption(page, 'Dose unit', 'mcg');
    await saveForm(page);
    await expect(getVialCard(page)).toContainText('9750 mcg');
    await expect(page.getByRole('group', { name: /^Daily at/ })).toContainText('250 mcg');
    await expect(getButton(page, /^Yesterday/)).toContainText('250 mcg');
  });

  test('an archived compound is listed apart until it is brought back', async ({ page }) => {
    await getButton(page, /^Archive/).click();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
    await getButton(page, /^Compound A/).click();
    await getButton(page, 'Bring back').click();
    await expect(getButton(page, 'Log a dose')).toBeVisible();
  });

  for (const [choice, logCount] of [
    ['Delete and keep logs', 1],
    ['Delete with logs', 0],
  ] as const) {
    test(`"${choice}" leaves ${logCount} logs`, async ({ page }) => {
      await getButton(page, 'Delete compound').click();
      await getButton(page, choice).click();
      await expect(page.getByText('No compounds yet')).toBeVisible();
      expect((await readStoredSnapshot(page)).doseLogs).toHaveLength(logCount);
    });
  }
});

test('the history loads older logs while scrolling', async ({ page }) => {
  const doseLogs = Array.from({ length: 120 }, (_, index) =>
    makeDoseLog({ takenAt: `${addDays('2026-08-01', index)}T08:00:00Z` }),
  );
  await openApp(page, { route: '/compound/compound-a', snapshot: { ...snapshot, doseLogs } });
  await getButton(page, 'See all 120').click();
  const lastRow = getButton(page, /0.25 mg/).last();
  await expect(async () => {
    await lastRow.scrollIntoViewIfNeeded();
    expect(await lastRow.textContent()).toContain('Aug 1, 2026');
  }).toPass({ intervals: [200] });
});

test('an unknown compound gets a page that leads back to the list', async ({ page }) => {
  await openApp(page, { route: '/compound/unknown', snapshot });
  await getButton(page, 'Go to Compounds').click();
  await expect(getButton(page, /^Compound A/)).toBeVisible();
});
