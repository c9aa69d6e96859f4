import { generateSample } from '../../dev/samples/generate-sample';
import {
  DEFAULT_NOW,
  expect,
  expectAccessible,
  openApp,
  readStoredEntries,
  readStoredSnapshot,
  test,
} from './support';

const snapshot = generateSample('week', new Date(DEFAULT_NOW));

test('?seed= stores the snapshot', async ({ page }) => {
  await openApp(page, { snapshot });

  const { doseLogs } = await readStoredSnapshot(page);
  expect(new Set(doseLogs)).toEqual(new Set(snapshot.doseLogs));
});

test('?sample=decade stores ten years of logs', async ({ page }) => {
  await openApp(page, { sample: 'decade' });

  expect((await readStoredSnapshot(page)).doseLogs.length).toBeGreaterThanOrEqual(36_500);
});

test('a store that has data is not seeded again', async ({ page }) => {
  await openApp(page, { snapshot });
  await openApp(page, { sample: 'year' });

  expect((await readStoredSnapshot(page)).doseLogs).toHaveLength(snapshot.doseLogs.length);
});

test('an invalid seed shows the reason and stores nothing', async ({ page }) => {
  await openApp(page, { snapshot: { ...snapshot, compounds: [] } });

  await expect(page.getByRole('alert')).toContainText('refers to a missing compound');
  await expectAccessible(page);
  expect(await readStoredEntries(page)).toEqual([]);
});

test('an unknown sample size lists the valid sizes', async ({ page }) => {
  await page.goto('/today?sample=month');

  await expect(page.getByRole('alert')).toContainText('week, year, decade');
});
