import { restoreSnapshot } from '@/storage/data/snapshot-repository';

import { makeSnapshot } from '../support/builders';
import { makePopulatedSnapshot, openPopulatedDatabase } from '../support/populated-database';
import { expect, expectAccessible, openApp, readStoredSnapshot, test } from './support';
import { writeStoredEntries } from './support/write-stored-entries';

test.beforeEach(({ page }) => openApp(page, { route: '/settings', snapshot: makeSnapshot() }));

test('Settings shows the disclaimer and is accessible', async ({ page }) => {
  await expect(page.getByText('not a medical device')).toBeVisible();
  await expectAccessible(page);
});

test('the unit system persists across a reload', async ({ page }) => {
  const imperialOption = page.getByRole('radio', { name: 'Imperial' });
  await imperialOption.click();
  await expect(imperialOption).toBeChecked();

  await page.reload();

  await expect(imperialOption).toBeChecked();
});

test('the dark theme overrides a light system theme', async ({ page }) => {
  const heading = page.getByRole('heading', { name: 'Settings' });
  const lightColor = await heading.evaluate((element) => getComputedStyle(element).color);

  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(heading).not.toHaveCSS('color', lightColor);
});

test('a restore can be undone from Settings after a restart', async ({ page }) => {
  const { database, store } = await openPopulatedDatabase();
  await database.write((transaction) => restoreSnapshot(transaction, makeSnapshot()));
  await writeStoredEntries(page, [...store.entries]);
  await page.reload();

  await page.getByRole('button', { name: 'Undo restore' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Undo restore' }).click();

  await expect(page.getByRole('button', { name: 'Undo restore' })).toHaveCount(0);
  expect(await readStoredSnapshot(page)).toEqual(makePopulatedSnapshot());
});
