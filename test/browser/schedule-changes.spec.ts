import type { Page } from '@playwright/test';

import { makeCompound, makeSnapshot } from '../support/builders';
import { makeSteppedProtocol } from '../support/schedule-changes';
import { expect, openApp, test } from './support';
import { reopenOnDate } from './support/clock';
import {
  addCompound,
  chooseOption,
  getButton,
  getTextbox,
  saveForm,
} from './support/compound-editor';

function getCompoundRow(page: Page) {
  return getButton(page, /^Compound A/);
}

test.describe('with a protocol entered through the screens', () => {
  test.beforeEach(({ page }) => openApp(page, { route: '/compounds', snapshot: makeSnapshot() }));

  test('a weekly injection follows three dose steps entered ahead', async ({ page }) => {
    const steps = [
      { date: '2027-02-04', dose: '0.5' },
      { date: '2027-03-04', dose: '1' },
      { date: '2027-04-01', dose: '1.7' },
    ];
    await addCompound(page, {
      name: 'Compound A',
      schedules: [{ dose: '0.25', weekdays: ['Thursday'] }],
    });
    await getCompoundRow(page).click();
    for (const { date, dose } of steps) {
      await getButton(page, 'Add dose step').click();
      await page.getByLabel('Applies from').fill(date);
      await getTextbox(page, 'Dose').fill(dose);
      await saveForm(page);
    }

    for (const { date, dose } of [{ date: '2027-01-28', dose: '0.25' }, ...steps]) {
      await reopenOnDate(page, date);
      await expect(getCompoundRow(page)).toHaveAccessibleName(new RegExp(`, ${dose} mg`));
    }
  });

  test('Monday morning and Thursday evening draw from one vial', async ({ page }) => {
    const schedules = [
      { dose: '1', weekdays: ['Monday'] },
      { dose: '2', time: '20:00', weekdays: ['Thursday'] },
    ];
    await addCompound(page, { name: 'Compound A', vialAmount: '10', schedules });

    for (const [date, time, remainder] of [
      ['2027-01-11', /8:00\sAM/, '9 mg left'],
      ['2027-01-14', /8:00\sPM/, '7 mg left'],
    ] as const) {
      await reopenOnDate(page, date);
      await getCompoundRow(page).filter({ hasText: time }).click();
      await getButton(page, 'Log').click();
      await expect(getCompoundRow(page)).toContainText(remainder);
    }
  });

  test('a dose change in mid-cycle keeps the count of 10 days on and 20 off', async ({ page }) => {
    await addCompound(page, {
      name: 'Compound A',
      schedules: [{ dose: '1', cycle: { on: '10', off: '20', unit: 'days' } }],
    });
    await reopenOnDate(page, '2027-01-11', '/compounds');
    await getCompoundRow(page).click();
    await getButton(page, 'Change schedule').click();
    await getTextbox(page, 'Dose').fill('2');
    await saveForm(page);

    await reopenOnDate(page, '2027-01-16');
    await expect(getCompoundRow(page)).toHaveAccessibleName(/2 mg.*Week 2, Day 3 of on-phase/);
    await reopenOnDate(page, '2027-01-17');
    await expect(page.getByText('No doses are scheduled for today.')).toBeVisible();
    await reopenOnDate(page, '2027-02-06');
    await expect(getCompoundRow(page)).toHaveAccessibleName(/2 mg.*Week 1, Day 1 of on-phase/);
  });
});

test.describe('with steps planned for January 15 and February 1', () => {
  const route = '/compound/compound-a';
  const snapshot = makeSnapshot({
    compounds: [makeCompound()],
    schedules: [...makeSteppedProtocol().schedules],
  });
  const getTimeline = (page: Page) => page.getByRole('group', { name: /^Daily at/ });

  test.beforeEach(({ page }) => openApp(page, { route, snapshot }));

  test('a dose change asks about the steps and shifts them', async ({ page }) => {
    await getButton(page, 'Change schedule').click();
    await getTextbox(page, 'Dose').fill('0.3');
    await getButton(page, 'Save').click();
    await expect(page.getByText('Choose what happens to the later steps.')).toBeInViewport();
    await chooseOption(page, 'What happens to them?', 'Shift');
    await getTextbox(page, 'Shift by').fill('7');
    await saveForm(page);
    await expect(getTimeline(page)).toContainText(/0.3 mg.*Jan 7 – Jan 21.*From Feb 8/);
  });

  test('resuming shifts a step that fell in the pause', async ({ page }) => {
    await getButton(page, /^Pause/).click();
    await expect(getButton(page, 'Resume')).toBeVisible();
    await reopenOnDate(page, '2027-01-17', route);
    await getButton(page, 'Resume').click();
    await getButton(page, 'Shift by 10 days').click();
    await expect(getTimeline(page)).toContainText(/0.25 mgNow.*Jan 25 – Feb 10/);
  });

  test('a planned step can be moved to another day', async ({ page }) => {
    await getButton(page, 'Options for 0.5 mg from Jan 15').click();
    await getButton(page, 'Change step').click();
    await page.getByLabel('Applies from').fill('2027-01-22');
    await saveForm(page);
    await expect(getTimeline(page)).toContainText(/Jan 1 – Jan 21.*0.5 mg.*Jan 22 – Jan 31/);
  });

  test('a planned step can be removed', async ({ page }) => {
    await getButton(page, 'Options for 0.5 mg from Jan 15').click();
    await getButton(page, 'Remove step').click();
    await expect(getTimeline(page)).toContainText('Jan 1 – Jan 31');
  });

  test('ending the schedule removes the steps', async ({ page }) => {
    await getButton(page, 'End schedule').click();
    await getButton(page, 'End after today').click();
    await expect(getTimeline(page)).toContainText('Jan 1 – Jan 7');
    await expect(getTimeline(page)).not.toContainText('Planned');
  });
});
