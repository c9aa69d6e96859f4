import { SITE_IDS } from '@/models/sites/site';
import { sitePalettes } from '@/ui/tokens/site-colors';

import { generateSample } from '../../dev/samples/generate-sample';
import {
  makeCompound,
  makeDoseLog,
  makeSchedule,
  makeSnapshot,
  makeVial,
} from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { makeEntrySeries, makeLogSeries } from '../support/health-series';
import { makeReminderSnapshot } from '../support/reminder-snapshots';
import { DEFAULT_NOW, expect, openApp, readStoredSnapshot, test } from './support';
import { openSignedIn, testWithServer } from './support/account';
import { getDoseRow, openDoseSheet, pressButton } from './support/dose-sheet';
import { readFillUnder } from './support/site-map';
import { advanceClockTo, getNotification, openWithReminders } from './support/notifications';

test('1. a fresh install shows the disclaimer, then units, then an empty Today', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByText(/gives no medical advice/)).toBeVisible();
  await pressButton(page, 'I understand and accept');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add compound' })).toBeVisible();
  expect((await readStoredSnapshot(page)).settings.units).toBe('imperial');
});

test('2. two taps log a dose and count the vial down', async ({ page }) => {
  await openApp(page, { snapshot: makeDailyDoseSnapshot() });
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (counter.tapCount += 1), true);
    return counter;
  });

  await openDoseSheet(page);
  await pressButton(page, 'Log');

  await expect(getDoseRow(page)).toContainText('9.75 mg');
  expect(await tapCounter.jsonValue()).toEqual({ tapCount: 2 });
  expect((await readStoredSnapshot(page)).doseLogs).toMatchObject([
    { compoundId: 'compound-a', vialId: 'vial-a', scheduleId: 'schedule-a', amount: 0.25 },
  ]);
});

test('3. the now line reads half a dose after one half-life', async ({ page }) => {
  const snapshot = makeDailyDoseSnapshot({
    compounds: [makeCompound({ halfLifeHours: 24 })],
    doseLogs: [makeDoseLog({ amount: 1, takenAt: '2027-01-06T09:00:00.000Z' })],
  });
  await openApp(page, { snapshot, now: '2027-01-07T09:00:00.000Z' });

  await page.getByRole('tab', { name: 'Levels' }).click();

  await expect(page.getByText('Now 0.5 mg', { exact: true })).toBeVisible();
});

test('4. the only unused site is suggested', async ({ page }) => {
  const doseLogs = SITE_IDS.filter((id) => id !== 'thigh-left').map((siteId) =>
    makeDoseLog({ siteId }),
  );
  await openApp(page, { snapshot: makeDailyDoseSnapshot({ doseLogs }) });

  const sheet = await openDoseSheet(page);

  await expect(sheet.getByRole('button', { name: /^Site: Left thigh, Suggested/ })).toBeVisible();
});

test('5. a site used today for one compound is dark and not suggested for another', async ({
  page,
}) => {
  const snapshot = makeDailyDoseSnapshot({
    compounds: [makeCompound(), makeCompound({ id: 'compound-b', name: 'Compound B' })],
    schedules: [makeSchedule({ compoundId: 'compound-b' })],
    doseLogs: [makeDoseLog({ siteId: 'abdomen-upper-left', takenAt: '2027-01-07T08:00:00Z' })],
  });
  await openApp(page, { snapshot });

  const sheet = await openDoseSheet(page, 'Compound B');
  await sheet.getByRole('button', { name: /^Site: Upper right abdomen, Suggested/ }).click();

  const usedSite = sheet.getByRole('radio', { name: /^Upper left abdomen/ });
  await expect(usedSite).toHaveAccessibleName(
    'Upper left abdomen, Last used today, Shaded dark: 0–2 days',
  );
  await expect(usedSite).not.toBeChecked();
  expect(await readFillUnder(usedSite)).toBe(sitePalettes.light.markers.dark.fill);
});

test('6. an off-phase compound is hidden from Today, and the calendar marks day 42', async ({
  page,
}) => {
  const schedule = makeSchedule({ startDate: '2026-12-08', cycleOnWeeks: 4, cycleOffWeeks: 2 });
  await openApp(page, { snapshot: makeDailyDoseSnapshot({ schedules: [schedule] }) });

  await expect(page.getByText('No doses are scheduled for today.')).toBeVisible();
  await expect(page.getByRole('main').getByText('Compound A')).toHaveCount(0);

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(
    page.getByRole('button', { name: /On-phase starts: Compound A/ }),
  ).toHaveAccessibleName(/^Tuesday, January 19\./);
  await expect(page.getByText('On-phase starts Jan 19')).toBeVisible();
});

test('7. the library shows a half-life and citations offline', async ({ page, context }) => {
  await openApp(page, { route: '/compounds', snapshot: makeDailyDoseSnapshot() });
  await context.setOffline(true);

  await pressButton(page, 'Library');
  await page.getByRole('searchbox').fill('ozempic');
  await page
    .getByRole('button', { name: /^Semaglutide/ })
    .first()
    .click();

  await expect(page.getByRole('group', { name: 'Half-life' })).toContainText('7 days');
  await expect(page.getByRole('group', { name: 'Citations' })).toContainText('DailyMed');
});

test('8. five days of data are too few for the daily note', async ({ page }) => {
  const doseLogs = makeLogSeries([1, 2, 3, 4, 5]);
  const healthEntries = makeEntrySeries('mood', [1, 2, 3, 4, 5]);
  await openApp(page, {
    route: '/day/2027-01-07',
    snapshot: makeDailyDoseSnapshot({ doseLogs, healthEntries }),
  });

  await expect(page.getByText('Keep logging to see patterns.', { exact: true })).toBeVisible();
});

test('9. a stored 80 kg shows as 176.4 lb after switching to imperial', async ({ page }) => {
  const healthEntries = makeEntrySeries('weight', [80]);
  await openApp(page, { route: '/settings', snapshot: makeDailyDoseSnapshot({ healthEntries }) });

  await page.getByRole('radio', { name: 'Imperial' }).click();
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Thursday, January 7/ }).click();

  await expect(page.getByText('176.4 lb')).toBeVisible();
  await expect(getDoseRow(page)).toContainText('0.25 mg');
  expect((await readStoredSnapshot(page)).healthEntries).toEqual(healthEntries);
});

test('10. an overdraw asks first, empties the vial and prompts for a new one', async ({ page }) => {
  await openApp(page, {
    snapshot: makeDailyDoseSnapshot({ vials: [makeVial({ remainingAmount: 0.2 })] }),
  });

  await openDoseSheet(page);
  await pressButton(page, 'Log');
  await expect(page.getByRole('alertdialog')).toContainText('0.2 mg left');
  await pressButton(page, 'Log anyway');

  await expect(page.getByRole('button', { name: 'Add new vial' })).toBeVisible();
  expect((await readStoredSnapshot(page)).vials).toMatchObject([
    { remainingAmount: 0, status: 'empty' },
  ]);
});

test('11. a reminder names the compound at 08:00, and only in the on-phase', async ({ page }) => {
  // January 7 is the last day of the on-phase, and January 15 is the first of the next.
  await openWithReminders(page, makeReminderSnapshot({ cycleOnWeeks: 1, cycleOffWeeks: 1 }));
  await advanceClockTo(page, '2027-01-07T07:59Z');
  await expect(getNotification(page)).toHaveCount(0);

  await advanceClockTo(page, '2027-01-07T08:00Z');
  await expect(getNotification(page)).toContainText('Compound A');
  await pressButton(page, 'Dismiss');

  await advanceClockTo(page, '2027-01-15T07:59Z');
  await expect(getNotification(page)).toHaveCount(0);
  await advanceClockTo(page, '2027-01-15T08:00Z');
  await expect(getNotification(page)).toContainText('Compound A');
});

testWithServer('12. a new phone restores everything', async ({ page, browser, server }) => {
  const sample = generateSample('week', new Date(DEFAULT_NOW));
  const schedules = sample.schedules.map((schedule) => ({ ...schedule, reminderOn: true }));
  await openSignedIn(page, server, { ...sample, schedules });
  await pressButton(page, 'Back up now');
  await expect(page.getByText('Everything is backed up')).toBeVisible();

  const newPhone = await browser.newPage();
  await openSignedIn(newPhone, server, makeSnapshot());
  await pressButton(newPhone, 'Restore');
  await pressButton(newPhone, 'Replace data');
  await expect(newPhone.getByText('Everything is backed up')).toBeVisible();

  // Each phone stores its daily notes after a delay.
  await expect(async () => {
    expect(await readStoredSnapshot(newPhone)).toEqual(await readStoredSnapshot(page));
  }).toPass();
  await pressButton(newPhone, 'Back');
  await expect(newPhone.getByText(/^Set through/)).toBeVisible();
  await newPhone.close();
});
