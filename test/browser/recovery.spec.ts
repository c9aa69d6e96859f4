import type { Page } from '@playwright/test';

import { makePopulatedSnapshot } from '../support/populated-database';
import {
  expect,
  expectAccessible,
  openApp,
  readStoredEntries,
  readStoredSnapshot,
  test,
} from './support';
import { writeStoredEntries } from './support/write-stored-entries';

/** Reopens the app with `value` under the key ending in `keySuffix`. Returns the intact entries. */
async function openWithValue(page: Page, keySuffix: string, value = '{"cut off') {
  await openApp(page, { route: '/today', snapshot: makePopulatedSnapshot() });
  const entries = await readStoredEntries(page);
  const [key] = entries.find(([storedKey]) => storedKey.endsWith(keySuffix))!;
  await writeStoredEntries(page, [[key, value]]);
  await page.reload();
  return entries;
}

async function chooseFile(page: Page, content: unknown) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Restore from a file' }).click();
  const buffer = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

test('a damaged root opens recovery, and a retry continues once it is readable', async ({
  page,
}) => {
  const intactEntries = await openWithValue(page, ':root:b');
  await expect(page.getByRole('heading', { name: 'Some data couldn’t be read' })).toBeVisible();
  await expectAccessible(page);

  await writeStoredEntries(page, intactEntries);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Compound A').first()).toBeVisible();
});

for (const keySuffix of [':root:b', ':compounds:all:0']) {
  test(`a file restores a store that is damaged at ${keySuffix}`, async ({ page }) => {
    await openWithValue(page, keySuffix);

    await chooseFile(page, makePopulatedSnapshot());
    await expect(page.getByRole('group', { name: 'In the file' })).toContainText('2 dose logs');
    await page.getByRole('button', { name: 'Replace data' }).click();

    await expect(page.getByText('Compound A').first()).toBeVisible();
    expect(await readStoredSnapshot(page)).toEqual(makePopulatedSnapshot());
  });
}

test('a cancelled restore and an invalid file change nothing', async ({ page }) => {
  await openWithValue(page, ':root:b');
  const entriesBefore = await readStoredEntries(page);

  await chooseFile(page, makePopulatedSnapshot());
  await page.getByRole('button', { name: 'Cancel' }).click();
  await chooseFile(page, { ...makePopulatedSnapshot(), compounds: [] });

  await expect(page.getByRole('alert')).toContainText('refers to a missing compound');
  expect(await readStoredEntries(page)).toEqual(entriesBefore);
});

test('a damaged month leads from Today to an export that restores the rest', async ({ page }) => {
  await openWithValue(page, ':doseLogs:2027-01:0');
  await page.getByRole('button', { name: 'Recovery options' }).first().click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export what is readable' }).click();
  await expect(page.getByText('Dose logs of January 2027: left out.')).toBeVisible();
  const stream = await (await download).createReadStream();
  await chooseFile(page, Buffer.concat(await stream.toArray()));
  await page.getByRole('button', { name: 'Replace data' }).click();

  await expect(page.getByText('Compound A').first()).toBeVisible();
  expect((await readStoredSnapshot(page)).doseLogs).toMatchObject([{ id: 'log-december' }]);
});

test('a newer format only asks for an update', async ({ page }) => {
  await openWithValue(page, ':root:b', '{"version":2}');

  await expect(page.getByRole('heading', { name: 'Update Ebbline' })).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
  expect(await readStoredEntries(page)).toContainEqual(['ebbline:root:b', '{"version":2}']);
});
