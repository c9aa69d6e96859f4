import { QueryObserver } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/hooks/query-keys';
import { refetchUrgentQueries, refreshStoreQueries } from '@/hooks/store/refresh-store-queries';
import { createQueryClient } from '@/providers/query-client';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  Object.assign(globalThis, {
    requestIdleCallback: (callback: () => void) => setTimeout(callback),
  });
});

afterEach(() => jest.useRealTimers());

/** Observes a query of `store.value`, which takes `readMs` to resolve. */
function observeQuery(screen: { isFocused: boolean }, readMs = 1) {
  const queryClient = createQueryClient();
  const store = { value: 'old' };
  const observer = new QueryObserver(queryClient, {
    queryKey: QUERY_KEYS.today,
    queryFn: () => new Promise((resolve) => setTimeout(resolve, readMs, store.value)),
    meta: { isUrgent: () => screen.isFocused },
  });
  observer.subscribe(() => undefined);
  function commitValue(value: string) {
    store.value = value;
    refreshStoreQueries(queryClient);
  }
  return { queryClient, commitValue, getData: () => observer.getCurrentResult().data };
}

async function commitAfterFirstRead(screen: { isFocused: boolean }) {
  const query = observeQuery(screen);
  await jest.advanceTimersByTimeAsync(1);
  query.commitValue('new');
  await jest.advanceTimersByTimeAsync(1);
  return query;
}

test('a focused screen rereads at once', async () => {
  const { getData } = await commitAfterFirstRead({ isFocused: true });

  expect(getData()).toBe('new');
});

test('a hidden screen rereads only when idle', async () => {
  const { getData } = await commitAfterFirstRead({ isFocused: false });
  expect(getData()).toBe('old');

  await jest.advanceTimersByTimeAsync(1000);

  expect(getData()).toBe('new');
});

test('a hidden screen that gains focus does not wait for idle', async () => {
  const screen = { isFocused: false };
  const { queryClient, getData } = await commitAfterFirstRead(screen);

  screen.isFocused = true;
  refetchUrgentQueries(queryClient);
  await jest.advanceTimersByTimeAsync(1);

  expect(getData()).toBe('new');
});

test.each([true, false])(
  'a first read that predates a commit is repeated (focused: %s)',
  async (isFocused) => {
    const { commitValue, getData } = observeQuery({ isFocused }, 100);

    commitValue('new');
    await jest.advanceTimersByTimeAsync(1000);

    expect(getData()).toBe('new');
  },
);

test('a commit evicts a result that no screen observes', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(QUERY_KEYS.today, 'old');

  refreshStoreQueries(queryClient);

  expect(queryClient.getQueryData(QUERY_KEYS.today)).toBeUndefined();
});
