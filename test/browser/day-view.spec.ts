import type { Page } from '@playwright/test';

import {
  makeDoseLog,
  makeHealthEntry,
  makeSchedule,
  makeSettings,
  makeSnapshot,
} from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { makeEntrySeries, makeLogSeries, repeatValues } from '../support/health-series';
import { expect, expectAccessible, openApp, readStoredSnapshot, test } from './support';
import { getDoseRow, openDoseSheet, pressButton } from './support/dose-sheet';
import { simulateFullStore } from './support/simulate-full-store';

const ROUTE = '/day/2027-01-07';

async function saveSheet(page: Page, fields: Record<string, string> = {}) {
  for (const [name, text] of Object.entries(fields)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function addEntry(page: Page, kindLabel: string, fields: Record<string, string>) {
  await pressButton(page, `Add ${kindLabel}`);
  await saveSheet(page, fields);
}

test('all seven kinds are typed in imperial and stored in metric', async ({ page }) => {
  await openApp(page, {
    route: ROUTE,
    snapshot: makeSnapshot({ settings: makeSettings({ units: 'imperial' }) }),
  });

  await addEntry(page, 'nutrition', { Calories: '650', Protein: '40' });
  await addEntry(page, 'weight', { Weight: '200' });
  await addEntry(page, 'water', { Amount: '16' });
  await addEntry(page, 'sleep', { 'Hours slept': '7,5' });
  await addEntry(page, 'workout', { 'Type of workout': 'Run', Minutes: '30' });
  await pressButton(page, 'Add mood');
  await page.getByRole('slider', { name: 'Mood' }).click({ position: { x: 4, y: 20 } });
  await expectAccessible(page);
  await saveSheet(page);
  await pressButton(page, 'Add side effect');
  await page.getByRole('radio', { name: 'Moderate' }).click();
  await saveSheet(page, { 'What did you notice?': 'Headache' });

  expect((await readStoredSnapshot(page)).healthEntries).toMatchObject([
    { kind: 'nutrition', value: 650, value2: 40 },
    { kind: 'weight', value: 90.718474 },
    { kind: 'water', value: 473.176473 },
    { kind: 'sleep', value: 7.5 },
    { kind: 'workout', value: 30, text: 'Run' },
    { kind: 'mood', value: 1 },
    { kind: 'sideEffect', value: 2, text: 'Headache' },
  ]);
});

test('an entry is validated, edited with a recent type and deleted', async ({ page }) => {
  const healthEntries = [
    makeHealthEntry({ kind: 'workout', value: 20, text: 'Yoga', date: '2027-01-02' }),
    makeHealthEntry({ kind: 'workout', value: 30, text: 'Run' }),
  ];
  await openApp(page, { route: ROUTE, snapshot: makeSnapshot({ healthEntries }) });

  await pressButton(page, 'Edit workout, Run · 30 min');
  await pressButton(page, 'Yoga');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('4500');
  await pressButton(page, 'Save');
  await expect(page.getByText('Enter 1 to 1440 min.')).toBeVisible();
  await saveSheet(page, { Minutes: '45' });
  await pressButton(page, 'Edit workout, Yoga · 45 min');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: 'Workout, No entry' })).toBeVisible();
});

for (const action of ['Save', 'Delete']) {
  test(`an entry's sheet shows a failed ${action} and keeps its text`, async ({ page }) => {
    const healthEntries = [makeHealthEntry({ kind: 'workout', value: 30, text: 'Run' })];
    await openApp(page, { route: ROUTE, snapshot: makeSnapshot({ healthEntries }) });
    await pressButton(page, 'Edit workout, Run · 30 min');
    await page.getByRole('textbox', { name: 'Minutes' }).fill('45');
    await simulateFullStore(page);

    await pressButton(page, action);

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('This wasn’t saved.');
    await expect(page.getByRole('textbox', { name: 'Minutes' })).toHaveValue('45');
  });
}

test('a missed dose on the previous day is logged on that day', async ({ page }) => {
  await openApp(page, { snapshot: makeDailyDoseSnapshot() });
  await page.getByRole('button', { name: /^Thursday, January 7/ }).click();
  await pressButton(page, 'Previous day');
  await expect(getDoseRow(page)).toContainText('Missed');

  await openDoseSheet(page);
  await pressButton(page, 'Log');

  await expect(getDoseRow(page)).toContainText('Logged');
  expect((await readStoredSnapshot(page)).doseLogs).toMatchObject([
    { takenAt: '2027-01-06T08:00:00.000Z', dueDate: '2027-01-06' },
  ]);
});

test('the note leads with three patterns and expands to the rest', async ({ page }) => {
  const healthEntries = (['sleep', 'mood', 'workout'] as const).flatMap((kind) =>
    makeEntrySeries(kind, repeatValues([5, 4], 14)),
  );
  const doseLogs = makeLogSeries(repeatValues([1, null], 14));
  await openApp(page, {
    route: ROUTE,
    snapshot: makeDailyDoseSnapshot({ healthEntries, doseLogs }),
  });
  await expect(page.getByText('higher on days with')).toHaveCount(3);

  await pressButton(page, 'Show 3 more');

  await expect(page.getByText('higher on days with')).toHaveCount(6);
  await expectAccessible(page);
});

test('a trend summarizes the chosen period', async ({ page }) => {
  const healthEntries = makeEntrySeries('weight', [88, ...repeatValues([80], 7)]);
  await openApp(page, { route: ROUTE, snapshot: makeSnapshot({ healthEntries }) });

  await pressButton(page, 'Weight, 80 kg, show trend');
  const sheet = page.getByRole('dialog', { name: 'Weight trend' });
  await expect(sheet).toContainText('Average81 kg');
  await page.getByRole('radio', { name: '7 days' }).click();

  await expect(sheet).toContainText('Average80 kg');
});

test('an invalid date offers to show today', async ({ page }) => {
  await openApp(page, { route: '/day/2027-02-30', snapshot: makeSnapshot() });

  await pressButton(page, 'Show today');

  await expect(page.getByRole('heading', { name: 'Jan 7' })).toBeVisible();
});

test('quick-add takes one tap for water and two for mood, and can be undone', async ({ page }) => {
  await openApp(page, { snapshot: makeDailyDoseSnapshot() });

  await pressButton(page, 'Rate mood');
  await page.getByRole('radio', { name: 'Good' }).click();
  await pressButton(page, 'Add 250 mL of water');
  await pressButton(page, 'Add 250 mL of water · 250 mL today');
  await expect(page.getByText('500 mL')).toBeVisible();
  await pressButton(page, 'Undo');

  await expect(page.getByText('500 mL')).toHaveCount(0);
  expect((await readStoredSnapshot(page)).healthEntries).toMatchObject([
    { kind: 'mood', value: 4 },
    { kind: 'water', value: 250 },
  ]);
});

test('quick-add needs no scrolling on a day with twelve doses', async ({ page }) => {
  const schedules = Array.from({ length: 12 }, (_, index) =>
    makeSchedule({ id: `schedule-${index}`, seriesId: `series-${index}` }),
  );

  await openApp(page, { snapshot: makeDailyDoseSnapshot({ schedules }) });

  await expect(page.getByRole('button', { name: 'Add 250 mL of water' })).toBeInViewport();
});

test('a day reopens after the compound of one of its logs is deleted', async ({ page }) => {
  const doseLogs = [makeDoseLog({ takenAt: '2027-01-07T06:00Z' })];
  await openApp(page, { route: '/calendar', snapshot: makeDailyDoseSnapshot({ doseLogs }) });
  await page.getByRole('button', { name: /today\./ }).click();
  await expect(getDoseRow(page)).toHaveCount(2);
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Compounds' }).click();
  await page.getByRole('button', { name: /^Compound A/ }).click();
  await pressButton(page, 'Delete compound');
  await pressButton(page, 'Delete with logs');
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await pressButton(page, 'Log weight, sleep or mood');

  await expect(page.getByText('No doses on this day.')).toBeVisible();
});
