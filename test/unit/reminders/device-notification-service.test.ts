import { fakeExpoNotifications } from '../../support/fake-expo-notifications';
import {
  createReminderHarness,
  createSyncedHarness,
  PLATFORMS,
} from '../../support/reminder-harness';
import { makeReminderSnapshot } from '../../support/reminder-snapshots';

const ANDROID_NEVER_ASKED = { status: 'denied', granted: false, canAskAgain: true };

describe('permission', () => {
  it.each([
    ['ios', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    ['ios', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ['android', ANDROID_NEVER_ASKED, 'undetermined'],
    ['android', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ] as const)('on %s, %j is %s', async (platform, permissions, expectedState) => {
    const { scheduler, system } = await createReminderHarness(platform);
    system.permissions = permissions;

    expect(await scheduler.permissionState()).toBe(expectedState);
  });

  it('is denied when the Android channel is blocked', async () => {
    const { scheduler, system } = await createSyncedHarness('android');
    system.channels.set('reminders', { importance: fakeExpoNotifications.AndroidImportance.NONE });

    expect(await scheduler.permissionState()).toBe('denied');
  });

  it('is requested after the Android channel is created', async () => {
    const { notifications, system } = await createReminderHarness('android');
    system.permissions = ANDROID_NEVER_ASKED;

    expect(await notifications.requestPermission()).toBe('granted');
  });

  it('is denied after a refusal that Android allows to be asked again', async () => {
    const { notifications, system } = await createReminderHarness('android');
    system.permissionsAfterPrompt = { status: 'denied', granted: false, canAskAgain: true };

    expect(await notifications.requestPermission()).toBe('denied');
  });

  it("opens the exact alarm setting of the app's package", async () => {
    const { notifications } = await createReminderHarness('android');

    await notifications.openExactAlarmSettings();

    expect(jest.requireMock('expo-intent-launcher').startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.ebbline' },
    );
  });
});

it('shows a notification that fires in the foreground', async () => {
  const { system } = await createReminderHarness('ios');

  const behavior = await system.handler?.handleNotification({} as never);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

describe.each(PLATFORMS)(
  "on %s, Monday's 22:00 reminder pressed on Tuesday at 01:00",
  (platform) => {
    async function pressMondayReminder(actionIdentifier?: string) {
      const snapshot = makeReminderSnapshot({ timeOfDay: '22:00' });
      const app = await createSyncedHarness(platform, snapshot, '2027-01-11T12:00');
      const [alarm] = app.system.advanceClockTo('2027-01-12T01:00');
      app.system.pressNotification(alarm!.id, actionIdentifier);
      const listener = jest.fn();
      app.launchApp().notifications.subscribeToResponses(listener);
      return { app, listener };
    }

    it("delivers Monday's dose at a cold start", async () => {
      const { listener } = await pressMondayReminder();

      const doses = [{ seriesId: 'schedule-a', dueDate: '2027-01-11' }];
      expect(listener.mock.calls).toMatchObject([[{ action: 'open', payload: { doses } }]]);
    });

    it('is not delivered again to a later subscription', async () => {
      const { app, listener } = await pressMondayReminder();

      app.notifications.subscribeToResponses(listener);

      expect(listener).toHaveBeenCalledTimes(1);
    });

    it('delivers the snooze action', async () => {
      const { listener } = await pressMondayReminder('snooze');

      expect(listener.mock.calls).toMatchObject([[{ action: 'snooze' }]]);
    });

    it("keeps Tuesday's reminder after the dose is logged", async () => {
      const { app } = await pressMondayReminder();

      await app.logDueDose('2027-01-11');
      await app.syncReminders();

      expect(app.listAlarmTimes()[0]).toBe('2027-01-12T22:00');
    });
  },
);
