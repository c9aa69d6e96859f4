import type { Page } from '@playwright/test';

import { makeSnapshot } from '../support/builders';
import { getFixturePath } from '../support/import-csv';
import { expect, expectAccessible, openApp, readStoredSnapshot, test } from './support';
import { pressButton } from './support/dose-sheet';
import { chooseFile, makeFile } from './support/files';

async function previewFixture(page: Page, fileName: string) {
  await openApp(page, { route: '/today', snapshot: makeSnapshot() });
  await pressButton(page, 'Restore or import');
  await pressButton(page, 'Import doses');
  await chooseFile(page, 'Choose a CSV file', getFixturePath(fileName));
}

/** Every fixture has a dose on January 5. */
async function expectInCalendarAndLevels(page: Page, compoundName: string) {
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(page.getByRole('button', { name: /^Tuesday, January 5/ })).toHaveAccessibleName(
    new RegExp(`Logged: .*${compoundName}`),
  );
  await page.getByRole('tab', { name: 'Levels' }).click();
  await expect(page.getByRole('group', { name: compoundName, exact: true })).toBeVisible();
}

for (const { fileName, doseCount, compoundName } of [
  { fileName: 'spreadsheet.csv', doseCount: 3, compoundName: 'Tirzepatide' },
  { fileName: 'spreadsheet-german.csv', doseCount: 3, compoundName: 'Tirzepatide' },
  { fileName: 'shotsy.csv', doseCount: 3, compoundName: 'Semaglutide' },
  { fileName: 'medtimer.csv', doseCount: 2, compoundName: 'Melatonin' },
]) {
  test(`the doses of ${fileName} reach the Calendar and Levels`, async ({ page }) => {
    await previewFixture(page, fileName);

    await pressButton(page, `Import ${doseCount} doses`);

    await expectInCalendarAndLevels(page, compoundName);
  });
}

test('an import waits for the date order and a half-life', async ({ page }) => {
  await previewFixture(page, 'spreadsheet-ambiguous.csv');
  await expect(page.getByText('Answer the questions first.')).toBeVisible();

  await page.getByRole('radio', { name: 'Month first: Jan 4, 2027' }).click();
  await expect(page.getByText('will be logged at noon')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 2 doses' })).toBeDisabled();
  await page.getByRole('textbox', { name: 'Half-life' }).fill('6');
  await expectAccessible(page);
  await pressButton(page, 'Import 2 doses');

  await expectInCalendarAndLevels(page, 'Night blend');
});

test('a log in syringe units comes in once their amount is typed', async ({ page }) => {
  const csv =
    'Date,Compound,Dose\n2027-01-05,Semaglutide,10 units\n2027-01-06,Semaglutide,20 units';
  await openApp(page, { route: '/settings/data/import', snapshot: makeSnapshot() });
  await chooseFile(page, 'Choose a CSV file', makeFile('log.csv', csv));

  await page
    .getByRole('textbox', { name: /^How much Semaglutide is 10 units, from/ })
    .pressSequentially('0.25 mg');
  await pressButton(page, 'Import 2 doses');

  await expect
    .poll(() => readStoredSnapshot(page))
    .toMatchObject({ doseLogs: [{ amount: 0.25 }, { amount: 0.5 }] });
});

test('after a refused file, a column is assigned, imported and undone', async ({ page }) => {
  const csv = 'Kiedy,Compound,Dose\n2027-01-05,Semaglutide,250 µg\n2027-01-06,Semaglutide,a little';
  await openApp(page, { route: '/settings/data/import', snapshot: makeSnapshot() });
  await chooseFile(page, 'Choose a CSV file', makeFile('log.csv', Buffer.from(csv, 'latin1')));
  await expect(page.getByRole('alert')).toContainText('save it as “CSV UTF-8”');

  await chooseFile(page, 'Choose a CSV file', makeFile('log.csv', csv));
  await page.getByRole('button', { name: /^Kiedy/ }).click();
  await page.getByRole('radio', { name: 'Date' }).click();
  await page.getByRole('radio', { name: 'Left out (1)' }).click();
  await expect(page.getByText('Line 3')).toBeVisible();
  await pressButton(page, 'Import 1 dose');
  await expect(page.getByText('Imported 1 dose')).toBeVisible();

  await pressButton(page, 'Undo import');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Undo import' }).click();
  await expect.poll(() => readStoredSnapshot(page)).toEqual(makeSnapshot());
});
