import { makeSnapshot } from '../support/builders';
import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { expect, expectAccessible, openApp, readStoredSnapshot, test } from './support';
import { chooseOption, getButton, getTextbox, saveForm } from './support/compound-editor';

test('an entry is added with its cautions shown, and without a dose', async ({ page }) => {
  await openApp(page, { route: '/library', snapshot: makeSnapshot() });
  await chooseOption(page, 'Category', 'Other peptides');
  await getButton(page, /^BPC-157/).click();
  await expect(page.getByRole('group', { name: 'Half-life' })).toContainText('Animal data');
  await expectAccessible(page);

  await getButton(page, 'Add to my compounds').click();
  await expect(page.getByText(/^BPC-157: 15 minutes.*in rats/)).toBeVisible();
  await saveForm(page);

  await expect(getButton(page, /^In your compounds/)).toBeVisible();
  expect(await readStoredSnapshot(page)).toMatchObject({
    compounds: [{ libraryRef: 'bpc-157', isCustom: false, halfLifeHours: 0.253, doseUnit: 'mcg' }],
    schedules: [],
  });
});

test('a search without a match offers a custom compound of that name', async ({ page }) => {
  await openApp(page, { route: '/library', snapshot: makeSnapshot() });

  await page.getByRole('searchbox').fill('Zzyzx 50% & more');
  await getButton(page, 'Add as a custom compound').click();

  await expect(getTextbox(page, 'Name')).toHaveValue('Zzyzx 50% & more');
});

test('linking a saved compound to an entry keeps its unit and route', async ({ page }) => {
  await openApp(page, { route: '/compound/compound-a/edit', snapshot: makeDailyDoseSnapshot() });

  await getTextbox(page, 'Name').fill('vit d');
  await getButton(page, /^Vitamin D3/).click();
  await saveForm(page);

  await expect(getButton(page, /^Vitamin D3 in the library/)).toBeVisible();
  expect((await readStoredSnapshot(page)).compounds).toMatchObject([
    {
      libraryRef: 'vitamin-d3',
      isCustom: false,
      halfLifeHours: 360,
      doseUnit: 'mg',
      route: 'injection',
    },
  ]);
});
