import { Database, GARBAGE_COLLECTION_DELAY_MS } from '@/storage/engine/database';

import { commitLog } from '../../support/dose-actions';
import { openPopulatedDatabase } from '../../support/populated-database';
import { readAfterRestart } from '../../support/test-database';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openDatabaseWithGarbage() {
  const { database, store } = await openPopulatedDatabase();
  const multiRemove = jest.spyOn(store, 'multiRemove');
  for (let index = 0; index < 4; index += 1) await commitLog(database);
  return { database, store, multiRemove };
}

test('unreferenced parts are removed after the delay', async () => {
  const { multiRemove } = await openDatabaseWithGarbage();

  await jest.advanceTimersByTimeAsync(GARBAGE_COLLECTION_DELAY_MS);

  expect(multiRemove).toHaveBeenCalledTimes(1);
});

test('a commit restarts the delay', async () => {
  const { database, multiRemove } = await openDatabaseWithGarbage();

  await jest.advanceTimersByTimeAsync(GARBAGE_COLLECTION_DELAY_MS - 1);
  await commitLog(database);
  await jest.advanceTimersByTimeAsync(GARBAGE_COLLECTION_DELAY_MS - 1);

  expect(multiRemove).not.toHaveBeenCalled();
});

test('waitUntilIdle collects without the delay', async () => {
  const { database, multiRemove } = await openDatabaseWithGarbage();

  await database.waitUntilIdle();

  expect(multiRemove).toHaveBeenCalledTimes(1);
});

test('a pending collection keeps the commits of a reopened database', async () => {
  const { store } = await openDatabaseWithGarbage();
  const log = await commitLog(await Database.open(store));

  await jest.advanceTimersByTimeAsync(GARBAGE_COLLECTION_DELAY_MS);

  expect((await readAfterRestart(store)).doseLogs).toContainEqual(log);
});
