import { runTask } from '@/services/run-task';

function* createSlowTask() {
  for (const fraction of [0.25, 0.75]) {
    jest.advanceTimersByTime(100);
    yield fraction;
  }
  return 'finished';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

test('reports progress after each time slice', async () => {
  const onProgress = jest.fn();

  await runTask(createSlowTask(), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [0.75]]);
});

test('can be aborted from the event loop between time slices', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  await expect(runTask(createSlowTask(), { signal: controller.signal })).rejects.toThrow('aborted');
});
