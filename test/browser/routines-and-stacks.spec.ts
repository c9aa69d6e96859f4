import {
  makeCompound,
  makeRoutine,
  makeSchedule,
  makeSnapshot,
  makeStack,
  makeVial,
} from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { makeSteppedProtocol } from '../support/schedule-changes';
import { expect, expectAccessible, openApp, readStoredSnapshot, test } from './support';
import { reopenOnDate } from './support/clock';
import {
  addCompound,
  chooseOption,
  fillCompoundEditor,
  getButton,
  getTextbox,
  saveForm,
} from './support/compound-editor';
import { getDoseRow } from './support/dose-sheet';

test('eight supplements in a new routine are logged with "Log all"', async ({ page }) => {
  test.slow();
  const names = Array.from({ length: 8 }, (_, index) => `Supplement ${index + 1}`);
  await openApp(page, { route: '/compounds', snapshot: makeSnapshot() });
  for (const name of names) {
    await addCompound(page, { name, route: 'Oral', schedules: [{ dose: '100' }] });
  }
  await getButton(page, /^Routines/).click();
  await getButton(page, 'Add routine').click();
  await getTextbox(page, 'Name').fill('Breakfast');
  for (const name of names) await page.getByRole('checkbox', { name }).click();
  await saveForm(page);

  await reopenOnDate(page, '2027-01-07');
  await getButton(page, 'Log all: Breakfast').click();
  await getButton(page, 'Log 8 doses').click();
  await expect(page.getByText('8 of 8 logged')).toBeVisible();
  expect((await readStoredSnapshot(page)).doseLogs).toHaveLength(8);

  await reopenOnDate(page, '2027-01-08', '/calendar');
  await expect(getButton(page, `Thursday, January 7. Logged: ${names.join(', ')}`)).toBeVisible();
});

test('"Log all" omits an unchecked dose and asks before an overdraw', async ({ page }) => {
  const snapshot = makeSnapshot({
    compounds: [makeCompound(), makeCompound({ id: 'compound-b', name: 'Compound B' })],
    schedules: [makeSchedule(), makeSchedule({ id: 'schedule-b', compoundId: 'compound-b' })],
    vials: [makeVial({ remainingAmount: 0.2 })],
  });
  await openApp(page, { snapshot });

  await getButton(page, /^Log all/).click();
  await page.getByRole('checkbox', { name: 'Compound B' }).click();
  await expectAccessible(page);
  await getButton(page, 'Log 1 dose').click();
  await expect(page.getByRole('alertdialog')).toContainText('Compound A vial has 0.2 mg left');
  await getButton(page, 'Log anyway').click();

  await expect(page.getByText('1 of 2 logged')).toBeVisible();
  expect((await readStoredSnapshot(page)).doseLogs).toMatchObject([
    { compoundId: 'compound-a', siteId: 'abdomen-upper-left' },
  ]);
});

test('a routine is reordered, given a schedule, edited and deleted', async ({ page }) => {
  const routines = [makeRoutine(), makeRoutine({ id: 'routine-b', name: 'Evening', sortOrder: 1 })];
  await openApp(page, { route: '/routines', snapshot: makeDailyDoseSnapshot({ routines }) });

  await getButton(page, 'Move Evening up').click();
  await getButton(page, /^Move Compound A/).click();
  await page.getByRole('radio', { name: 'Evening' }).click();
  await expect(getButton(page, /^(Morning|Evening)/)).toHaveText([
    /^Evening.*1 schedule/,
    /^Morning/,
  ]);

  await getButton(page, /^Evening/).click();
  await getTextbox(page, 'Name').fill('Night');
  await chooseOption(page, 'Frequency', 'Every few days');
  await getTextbox(page, 'Every').fill('3');
  await page.getByRole('switch', { name: 'Compound A' }).click();
  await expectAccessible(page);
  await saveForm(page);

  await getButton(page, /^Night/).click();
  await getButton(page, 'Delete routine').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Other' })).toBeVisible();
  await expect(getButton(page, /^Move Compound A/)).toContainText('Every 3 days');
});

test('the stack editor offers to add the first compound', async ({ page }) => {
  await openApp(page, { route: '/stacks/edit', snapshot: makeSnapshot() });

  await getButton(page, 'Add compound').click();
  await expect(getTextbox(page, 'Half-life')).toBeVisible();
  await fillCompoundEditor(page, { name: 'Compound A' });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('checkbox', { name: 'Compound A' })).toBeVisible();
});

test('a stack switched off for a week leaves no missed days', async ({ page }) => {
  await openApp(page, { route: '/compounds', snapshot: makeSnapshot() });
  await addCompound(page, { name: 'Compound A', schedules: [{ dose: '0.25' }] });
  await getButton(page, /^Stacks/).click();
  const stackSwitch = page.getByRole('switch', { name: 'Recovery' });
  await getButton(page, 'Add stack').click();
  await getTextbox(page, 'Name').fill('Recovery');
  await page.getByRole('checkbox', { name: 'Compound A' }).click();
  await saveForm(page);
  await stackSwitch.click();
  await expect(stackSwitch).not.toBeChecked();

  await reopenOnDate(page, '2027-01-14', '/stacks');
  await stackSwitch.click();
  await expect(stackSwitch).toBeChecked();

  await page.goto('/calendar');
  await expect(getButton(page, 'Thursday, January 14, today. Due: Compound A')).toBeVisible();
  await expect(getButton(page, /Missed/)).toHaveCount(0);
});

test.describe('with a stack that has been off since January 2', () => {
  test.beforeEach(({ page }) => {
    const snapshot = makeSnapshot({
      compounds: [
        makeCompound({ pauses: [{ reason: 'stack', from: '2027-01-02', to: null }] }),
        makeCompound({ id: 'compound-b', name: 'Compound B' }),
      ],
      schedules: [...makeSteppedProtocol().schedules],
      stacks: [makeStack({ active: false })],
    });
    return openApp(page, { route: '/stacks', snapshot, now: '2027-01-16T09:00:00Z' });
  });

  test('adding a member asks first, and cancelling keeps the draft', async ({ page }) => {
    await getButton(page, 'Edit Stack A').click();
    await page.getByRole('checkbox', { name: 'Compound B' }).click();
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alertdialog')).toContainText('Pauses from today: Compound B.');
    await getButton(page, 'Cancel').click();

    await getButton(page, 'Save').click();
    await getButton(page, 'Save stack').click();
    await expect(page.getByRole('switch', { name: 'Stack A' })).toContainText('2 compounds');
  });

  test('deleting it names the resuming compound and offers to shift its steps', async ({
    page,
  }) => {
    await getButton(page, 'Edit Stack A').click();
    await getButton(page, 'Delete stack').click();
    await expect(page.getByRole('alertdialog')).toContainText('Starts again today: Compound A.');
    await getButton(page, 'Delete').click();
    await getButton(page, 'Shift by 14 days').click();
    await expect(page.getByText('No stacks yet')).toBeVisible();

    await reopenOnDate(page, '2027-01-16');
    await expect(getDoseRow(page)).toContainText('0.25 mg');
  });
});
