import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { DatabaseContext } from '@/hooks/store/use-database';
import { useNotificationResponses } from '@/hooks/reminders/use-notification-responses';
import { ServicesContext } from '@/hooks/use-services';
import { TimeZoneSync } from '@/providers/time-zone-sync';
import type { Services } from '@/services/services';

import { openTestDatabase } from '../../support/test-database';

const RESPONSE = {
  action: 'snooze',
  payload: {
    id: 'dose:2027-01-07T08:00',
    kind: 'dose',
    fireAt: '2027-01-07T08:00:00.000Z',
    doses: [{ seriesId: 'schedule-a', dueDate: '2027-01-07' }],
  },
};

let storage: Awaited<ReturnType<typeof openTestDatabase>>;

function advanceTime(durationMs = 1000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Mounts the state of a new JavaScript runtime on `storage`. */
async function launchRuntime({ hasTimeZoneChanged = false } = {}) {
  const onResponse = jest.fn();
  const reloadApp = jest.fn();
  const subscribeToResponses = jest.fn();
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const services = {
    keyValueStore: storage.store,
    notifications: { subscribeToResponses },
    runtime: { hasTimeZoneChanged: () => hasTimeZoneChanged, reloadApp },
  };

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services as unknown as Services}>
        <DatabaseContext value={storage.database}>
          <TimeZoneSync />
          {children}
        </DatabaseContext>
      </ServicesContext>
    );
  }

  await renderHook(() => useNotificationResponses(onResponse), { wrapper: Providers });
  await advanceTime();
  return {
    onResponse,
    reloadApp,
    enterForeground: () => addEventListener.mock.lastCall![1]('active'),
    pressSnooze: () => subscribeToResponses.mock.lastCall[0](RESPONSE),
  };
}

async function snoozeInNewTimeZone() {
  const runtime = await launchRuntime({ hasTimeZoneChanged: true });
  runtime.pressSnooze();
  await advanceTime();
  return runtime;
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = await openTestDatabase();
});

describe('a return to the foreground', () => {
  it.each([
    ['reloads in a new time zone', true, 1],
    ['does not reload in the same time zone', false, 0],
  ])('%s', async (_title, hasTimeZoneChanged, expectedReloadCount) => {
    const runtime = await launchRuntime({ hasTimeZoneChanged });

    runtime.enterForeground();
    await advanceTime();

    expect(runtime.reloadApp).toHaveBeenCalledTimes(expectedReloadCount);
  });

  it('delays the reload, so that a response can still arrive', async () => {
    const runtime = await launchRuntime({ hasTimeZoneChanged: true });

    runtime.enterForeground();
    await advanceTime(500);

    expect(runtime.reloadApp).not.toHaveBeenCalled();
  });
});

describe('a response in a new time zone', () => {
  it('is delivered after the reload instead of before it', async () => {
    const oldRuntime = await snoozeInNewTimeZone();

    const newRuntime = await launchRuntime();

    expect(oldRuntime.onResponse).not.toHaveBeenCalled();
    expect(newRuntime.onResponse.mock.calls).toEqual([[RESPONSE]]);
  });

  it('is not delivered again at a later launch', async () => {
    await snoozeInNewTimeZone();
    await launchRuntime();

    const { onResponse } = await launchRuntime();

    expect(onResponse).not.toHaveBeenCalled();
  });

  it('expires if the app does not restart for an hour', async () => {
    await snoozeInNewTimeZone();
    await advanceTime(3_600_000);

    const { onResponse } = await launchRuntime();

    expect(onResponse).not.toHaveBeenCalled();
  });

  it('is delivered immediately if the store is full', async () => {
    storage.store.capacityBytes = 0;

    const { onResponse } = await snoozeInNewTimeZone();

    expect(onResponse.mock.calls).toEqual([[RESPONSE]]);
  });
});
