import { reconcileItems } from '@/services/reminders/reminder-scheduler';
import { readReminderRecords, REMINDERS_KEY } from '@/storage/reminders/reminder-repository';

import { RecordingReminderScheduler } from '../../support/recording-reminder-scheduler';
import {
  createReminderHarness,
  createSyncedHarness,
  PLATFORMS,
} from '../../support/reminder-harness';
import { makeMultiReminderSnapshot, makeReminderSnapshot } from '../../support/reminder-snapshots';
import { applyChange } from '../../support/schedule-changes';

const TODAY = '2027-01-07';
const ITEM = { scheduleId: 'schedule-a', compoundName: 'Compound A', timeOfDay: '08:00' };
const TODAYS_DOSE = { seriesId: 'schedule-a', dueDate: TODAY };

it('reconcileItems schedules the items and cancels the other ids', async () => {
  const scheduler = new RecordingReminderScheduler();

  await reconcileItems(scheduler, ['schedule-a', 'schedule-b'], [ITEM]);

  expect(scheduler.calls).toEqual([
    ['cancel', 'schedule-b'],
    ['schedule', 'schedule-a', 'Compound A', '08:00'],
  ]);
});

describe.each(PLATFORMS)('on %s', (platform) => {
  it('records a scheduled item in the device store', async () => {
    const { scheduler, store } = await createReminderHarness(platform);

    await scheduler.schedule('schedule-a', 'Compound A', '08:00');

    expect((await readReminderRecords(store)).items).toEqual([ITEM]);
  });

  it('removes the notifications of a cancelled item', async () => {
    const { scheduler, system } = await createSyncedHarness(platform);

    await scheduler.cancel('schedule-a');

    expect(system.listAlarms()).toEqual([]);
  });

  it('replans once for a batch of 30 schedules', async () => {
    const app = await createReminderHarness(
      platform,
      makeMultiReminderSnapshot(Array(30).fill({})),
    );
    const listPending = jest.spyOn(app.notifications, 'listPending');

    await app.syncReminders();

    expect(listPending).toHaveBeenCalledTimes(1);
  });

  it('defers a sync requested during a run until the run ends', async () => {
    const app = await createReminderHarness(platform);
    const firstSync = app.syncReminders();
    while (app.system.writeCount === 0) await Promise.resolve();

    await Promise.all([firstSync, app.syncReminders()]);

    expect(app.system.writeCount).toBe(app.system.listAlarms().length);
  });

  it('writes nothing when the plan is unchanged', async () => {
    const app = await createSyncedHarness(platform);
    app.store.resetCounters();

    await app.syncReminders();

    expect([app.system.writeCount, app.store.writeCount]).toEqual([0, 0]);
  });

  it.each([0, 3, 4, 5, 50, 121])(
    'keeps a reminder on each day when a run stops after %i native writes',
    async (maxWriteCount) => {
      const app = await createSyncedHarness(platform);
      const getAlarmDates = () => new Set(app.listAlarmTimes().map((time) => time.slice(0, 10)));
      const expectedDates = getAlarmDates();
      await app.changeProtocol((protocol) => applyChange(protocol, TODAY, { timeOfDay: '09:00' }));
      app.system.maxWriteCount = maxWriteCount;

      await expect(app.syncReminders()).rejects.toThrow('Injected native failure.');

      expect(getAlarmDates()).toEqual(expectedDates);
    },
  );

  it('completes the plan in the run after a failure', async () => {
    const app = await createReminderHarness(platform);
    app.system.maxWriteCount = 5;
    await expect(app.syncReminders()).rejects.toThrow();
    app.system.maxWriteCount = Infinity;

    const { scheduledThrough } = await app.syncReminders();

    expect(app.listAlarmTimes().at(-1)).toBe(`${scheduledThrough}T08:00`);
  });

  it('schedules notifications and reports the failure when the store is full', async () => {
    const app = await createReminderHarness(platform);
    app.store.capacityBytes = 0;

    await expect(app.syncReminders()).rejects.toThrow('capacityBytes');

    expect(app.listAlarmTimes()[0]).toBe('2027-01-07T08:00');
  });

  it('rebuilds corrupt records from the schedules', async () => {
    const app = await createSyncedHarness(platform);
    app.store.entries.set(REMINDERS_KEY, '{"items":[');

    await app.syncReminders();

    expect((await readReminderRecords(app.store)).items).toEqual([ITEM]);
  });

  it('leaves no key and no notification after all data is deleted', async () => {
    const app = await createSyncedHarness(platform);
    app.system.advanceClockTo('2027-01-07T08:00');
    await app.scheduler.snoozeDoses([TODAYS_DOSE]);

    await Promise.all([app.syncReminders(), app.database.deleteAllData()]);
    await app.syncReminders();

    expect([...app.store.entries, ...app.system.requests, ...app.system.presented]).toEqual([]);
  });

  it('schedules nothing while permission is denied', async () => {
    const app = await createReminderHarness(platform);
    app.system.permissions = { status: 'denied', granted: false, canAskAgain: false };

    expect(await app.syncReminders()).toEqual({ permission: 'denied', scheduledThrough: null });
    expect(app.system.listAlarms()).toEqual([]);
  });

  it('dismisses a delivered reminder only when its dose is answered', async () => {
    const app = await createSyncedHarness(platform);
    const [unansweredAlarm] = app.system.advanceClockTo('2027-01-08T08:00');

    await app.logDueDose('2027-01-08');
    await app.syncReminders();

    expect([...app.system.presented.keys()]).toEqual([unansweredAlarm!.id]);
  });

  describe('a snooze', () => {
    async function createSnoozedHarness(timeOfDay = '08:00') {
      const app = await createSyncedHarness(platform, makeReminderSnapshot({ timeOfDay }));
      app.system.advanceClockTo(`${TODAY}T${timeOfDay}`);
      await app.scheduler.snoozeDoses([TODAYS_DOSE]);
      return app;
    }

    it('persists across a relaunch after midnight', async () => {
      const app = await createSnoozedHarness('23:55');
      app.system.advanceClockTo('2027-01-08T00:05');

      await app.launchApp().syncReminders();

      expect(app.listAlarmTimes('snooze')).toEqual(['2027-01-08T00:10']);
    });

    it('replaces an earlier snooze of the same dose', async () => {
      const app = await createSnoozedHarness();
      app.system.advanceClockTo('2027-01-07T08:05:40');

      await app.scheduler.snoozeDoses([TODAYS_DOSE]);

      expect(app.listAlarmTimes('snooze')).toEqual(['2027-01-07T08:20']);
    });

    it.each(['logDueDose', 'skipDueDose'] as const)('ends after %s', async (method) => {
      const app = await createSnoozedHarness();

      await app[method](TODAY);
      await app.syncReminders();

      expect(app.listAlarmTimes('snooze')).toEqual([]);
      expect((await readReminderRecords(app.store)).snoozes).toEqual([]);
    });

    it('is not set for a logged dose', async () => {
      const app = await createSyncedHarness(platform);
      await app.logDueDose(TODAY);

      expect(await app.scheduler.snoozeDoses([TODAYS_DOSE])).toBeNull();
    });
  });
});

describe('Android alarms', () => {
  it('are all rescheduled at the launch after a force stop', async () => {
    const app = await createSyncedHarness('android');
    const expectedAlarms = app.system.listAlarms();
    app.system.alarmIds.clear();

    await app.launchApp().syncReminders();

    expect(app.system.listAlarms()).toEqual(expectedAlarms);
  });

  it('are all rescheduled after invalidateNotifications', async () => {
    const app = await createSyncedHarness('android');

    app.scheduler.invalidateNotifications();
    await app.syncReminders();

    expect(app.system.writeCount).toBe(app.system.listAlarms().length);
  });
});

describe('a notification that is still pending after its time', () => {
  it.each([
    ['an inexact alarm is late', 'android', '08:20'],
    ['a time zone change has postponed its trigger', 'ios', '13:00'],
  ] as const)('is kept when %s', async (_cause, platform, time) => {
    const app = await createSyncedHarness(platform);
    jest.setSystemTime(new Date(`${TODAY}T${time}`));

    await app.syncReminders();

    expect(app.listAlarmTimes()[0]).toBe('2027-01-07T08:00');
  });

  it('is cancelled when its dose is logged', async () => {
    const app = await createSyncedHarness('android');
    jest.setSystemTime(new Date(`${TODAY}T08:20`));

    await app.logDueDose(TODAY);
    await app.syncReminders();

    expect(app.listAlarmTimes()[0]).toBe('2027-01-08T08:00');
  });
});
