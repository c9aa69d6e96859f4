import { makeSnapshot } from '../support/builders';
import { expect, expectAccessible, openApp, readStoredSnapshot, test } from './support';
import {
  addCompound,
  chooseOption,
  fillCompoundEditor,
  getButton,
  getTextbox,
  saveForm,
} from './support/compound-editor';
import { simulateFullStore } from './support/simulate-full-store';

const ENTRY = { name: 'Compound A', vialAmount: '10', schedules: [{ dose: '0.25' }] };

test('a new compound is due today and counts its vial down', async ({ page }) => {
  await openApp(page, { route: '/today', snapshot: makeSnapshot() });
  await addCompound(page, ENTRY);
  await getButton(page, /^Compound A, 0.25 mg/).click();
  await getButton(page, 'Log').click();
  await expect(getButton(page, /^Compound A.*9.75 mg left/)).toBeVisible();
});

test('opening a form hides the toast', async ({ page }) => {
  await openApp(page, { route: '/compounds', snapshot: makeSnapshot() });
  await addCompound(page, { name: 'Compound A' });
  await expect(page.getByText('Compound A added')).toBeVisible();
  await getButton(page, 'Add compound').click();
  await expect(getTextbox(page, 'Name')).toBeVisible();
  // The timeout is shorter than the toast's own.
  await expect(page.getByText('Compound A added')).toBeHidden({ timeout: 3000 });
});

test('the name parameter prefills the name', async ({ page }) => {
  await openApp(page, { route: '/compound/new?name=Zinc', snapshot: makeSnapshot() });
  await expect(getTextbox(page, 'Name')).toHaveValue('Zinc');
});

test.describe('in the editor', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { route: '/compounds', snapshot: makeSnapshot() });
    await getButton(page, 'Add compound').click();
  });

  test('a filled form is accessible', async ({ page }) => {
    await fillCompoundEditor(page, ENTRY);
    await expectAccessible(page);
  });

  test('Save scrolls to the first error', async ({ page }) => {
    await fillCompoundEditor(page, { ...ENTRY, name: '', schedules: [{ dose: '0' }] });
    await getButton(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText([/Enter a name/, /greater than 0/]);
    await expect(page.getByText('Enter a name.')).toBeInViewport();
  });

  test('an error disappears once its field is corrected', async ({ page }) => {
    await getButton(page, 'Save').click();
    await expect(page.getByText('Enter a name.')).toBeVisible();
    await getTextbox(page, 'Name').fill('Compound A');
    await expect(page.getByRole('alert')).toHaveText([/Enter the half-life/]);
  });

  test('an ambiguous number offers both readings', async ({ page }) => {
    await fillCompoundEditor(page, { name: 'Compound A', schedules: [{ dose: '5,000' }] });
    await getButton(page, 'Save').click();
    await expect(getButton(page, '5 mg')).toBeVisible();
    await getButton(page, '5000 mg').click();
    await saveForm(page);
    expect((await readStoredSnapshot(page)).schedules).toMatchObject([{ doseAmount: 5000 }]);
  });

  test('a change of unit converts the typed amounts on request', async ({ page }) => {
    await fillCompoundEditor(page, ENTRY);
    await chooseOption(page, 'Dose unit', 'mcg');
    await getButton(page, 'Convert the amounts').click();
    await saveForm(page);
    expect(await readStoredSnapshot(page)).toMatchObject({
      schedules: [{ doseAmount: 250 }],
      vials: [{ totalAmount: 10_000 }],
    });
  });

  test('a double tap on Save adds one compound', async ({ page }) => {
    await fillCompoundEditor(page, ENTRY);
    await getButton(page, 'Save').dblclick();
    await expect(page.getByText('Compound A added')).toBeVisible();
    expect((await readStoredSnapshot(page)).compounds).toHaveLength(1);
  });

  test('a failed write keeps the form', async ({ page }) => {
    await fillCompoundEditor(page, ENTRY);
    await simulateFullStore(page);
    await getButton(page, 'Save').click();
    await expect(page.getByText('Not saved', { exact: true })).toBeInViewport();
    await expect(getTextbox(page, 'Dose')).toHaveValue('0.25');
  });

  test('going back asks before the draft is lost', async ({ page }) => {
    await getTextbox(page, 'Name').fill('Compound A');
    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();
    await expect(getTextbox(page, 'Name')).toHaveValue('Compound A');
    await getButton(page, 'Back').click();
    await getButton(page, 'Discard').click();
    await expect(page.getByText('No compounds yet')).toBeVisible();
  });
});
