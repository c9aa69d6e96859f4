import type { Protocol } from '@/models/protocol/protocol';
import { findDueDose } from '@/models/reminders/open-doses';
import { getLocalDate, toTimeOfDay } from '@/models/time/local-date';
import { createReminderSync } from '@/providers/reminders/reminder-sync';
import { createDeviceNotificationService } from '@/services/device/device-notification-service';
import { skipDose } from '@/storage/doses/dose-log-repository';
import { readProtocol, updateProtocol } from '@/storage/protocol/protocol-repository';

import { makeContext } from './builders';
import { commitLog } from './dose-actions';
import { resetFakeSystem, type PlatformName } from './fake-expo-notifications';
import { makeReminderSnapshot } from './reminder-snapshots';
import { SERIES_ID } from './schedule-changes';
import { openTestDatabase } from './test-database';

jest.mock(
  'expo-notifications',
  () => jest.requireActual('./fake-expo-notifications').fakeExpoNotifications,
);
jest.mock('react-native', () => ({
  Platform: jest.requireActual('./fake-expo-notifications').fakePlatform,
}));
jest.mock('expo-application', () => ({ applicationId: 'app.ebbline' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));

export const PLATFORMS: PlatformName[] = ['ios', 'android'];

/** Connects the shipped sync, scheduler and device service to a fake system at local time `now`. */
export async function createReminderHarness(
  platform: PlatformName,
  snapshot = makeReminderSnapshot(),
  now = '2027-01-07T07:00',
) {
  jest.useFakeTimers({ now: new Date(now) });
  const system = resetFakeSystem(platform);
  const { database, store } = await openTestDatabase(snapshot);

  /** Creates the state of a new app process on the same store and system. */
  function launchApp() {
    const notifications = createDeviceNotificationService();
    return {
      notifications,
      ...createReminderSync(database, { keyValueStore: store, notifications }),
    };
  }

  async function readDueDose(dueDate: string, seriesId: string) {
    return findDueDose(await database.read(readProtocol), { seriesId, dueDate })!;
  }

  return {
    system,
    database,
    store,
    launchApp,
    ...launchApp(),
    /** Lists the local times, as `YYYY-MM-DDTHH:mm`, of the alarms of one kind. */
    listAlarmTimes: (kind = 'dose') =>
      system
        .listAlarms()
        .filter((alarm) => alarm.kind === kind)
        .map(({ date }) => `${getLocalDate(date)}T${toTimeOfDay(date)}`),
    changeProtocol: (update: (protocol: Protocol) => Protocol) =>
      database.write((transaction) => updateProtocol(transaction, update)),
    async logDueDose(dueDate: string, seriesId = SERIES_ID) {
      const dueDose = await readDueDose(dueDate, seriesId);
      const dose = { dueDose, compoundId: dueDose.compound.id, vialId: null };
      await commitLog(database, dose, makeContext(new Date()));
    },
    async skipDueDose(dueDate: string) {
      const dueDose = await readDueDose(dueDate, SERIES_ID);
      await database.write((transaction) => skipDose(transaction, dueDose, makeContext()));
    },
  };
}

/** `createReminderHarness` after the launch sync, with the system's `writeCount` at 0. */
export async function createSyncedHarness(...args: Parameters<typeof createReminderHarness>) {
  const harness = await createReminderHarness(...args);
  const status = await harness.syncReminders();
  harness.system.writeCount = 0;
  return { ...harness, status };
}
