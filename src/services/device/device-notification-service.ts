import { applicationId } from 'expo-application';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  type NotificationRequest,
  type NotificationResponse as ExpoNotificationResponse,
  requestPermissionsAsync,
  type SchedulableNotificationTriggerInput,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  notificationPayloadSchema,
  type NotificationPayload,
  type NotificationResponse,
  type PermissionState,
  type ReminderNotification,
} from '@/models/reminders/reminder';
import { SNOOZE_LABEL } from '@/models/reminders/snooze';

import type { NotificationService } from '../notification-service';

const CHANNEL_ID = 'reminders';
const DOSE_CATEGORY_ID = 'dose';
const SNOOZE_ACTION_ID = 'snooze';

const IOS_MAX_PENDING_COUNT = 64;
/** Android allows 500 alarms per app, including those of linked libraries. */
const ANDROID_MAX_PENDING_COUNT = 450;
const EXACT_ALARM_MIN_API_LEVEL = 31;

async function registerChannelAndCategory(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Dose reminders',
      importance: AndroidImportance.HIGH,
    });
  }
  // When the app is not running, only an action that opens it reaches JavaScript.
  await setNotificationCategoryAsync(DOSE_CATEGORY_ID, [
    {
      identifier: SNOOZE_ACTION_ID,
      buttonTitle: SNOOZE_LABEL,
      options: { opensAppToForeground: true },
    },
  ]);
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

function createTrigger({
  kind,
  fireAt,
}: ReminderNotification): SchedulableNotificationTriggerInput {
  const date = new Date(fireAt);
  // Android rejects CALENDAR triggers, and a snooze is a duration rather than a wall-clock time.
  if (Platform.OS === 'android' || kind === 'snooze') {
    return { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
  }
  // Without `timezone`, the date components are not bound to the current time zone.
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

/** Returns `undefined` for a notification that is not a reminder. */
function parsePayload(request: NotificationRequest): NotificationPayload | undefined {
  return notificationPayloadSchema.safeParse(request.content.data).data;
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  function handleResponse(response: ExpoNotificationResponse): void {
    clearLastNotificationResponse();
    const payload = parsePayload(response.notification.request);
    const action = response.actionIdentifier === SNOOZE_ACTION_ID ? 'snooze' : 'open';
    if (payload) listener({ action, payload });
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotificationService(): NotificationService {
  let isRegistered = false;
  let hasRequestedPermission = false;

  // Without a handler, a notification that fires in the foreground is discarded.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function ensureRegistered(): Promise<void> {
    if (isRegistered) return;
    await registerChannelAndCategory();
    isRegistered = true;
  }

  async function getPermissionState(): Promise<PermissionState> {
    const { status, granted, canAskAgain } = await getPermissionsAsync();
    if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
    // Android 13 reports the status `denied` before the first prompt, and also, with `granted`
    // true, when the app's notifications are disabled.
    const canPrompt = canAskAgain && !granted && !hasRequestedPermission;
    return canPrompt ? 'undetermined' : 'denied';
  }

  return {
    maxPendingCount: Platform.OS === 'android' ? ANDROID_MAX_PENDING_COUNT : IOS_MAX_PENDING_COUNT,
    hasExactAlarmSetting:
      Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL,
    getPermissionState,
    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await ensureRegistered();
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasRequestedPermission = true;
      return getPermissionState();
    },
    openSystemSettings: () => Linking.openSettings(),
    async openExactAlarmSettings() {
      if (Platform.OS === 'android') {
        // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would add it to the iOS bundle.
        const launcher: typeof import('expo-intent-launcher') = require('expo-intent-launcher');
        await launcher.startActivityAsync(launcher.ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
          data: `package:${applicationId}`,
        });
      }
    },
    async listPending() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => parsePayload(request) ?? []);
    },
    async scheduleNotification(notification) {
      await ensureRegistered();
      const { title, body, ...payload } = notification;
      const category = payload.kind === 'notice' ? {} : { categoryIdentifier: DOSE_CATEGORY_ID };
      await scheduleNotificationAsync({
        identifier: payload.id,
        content: { title, body, data: payload, sound: true, ...category },
        trigger: createTrigger(notification),
      });
    },
    cancelNotification: (id) => cancelScheduledNotificationAsync(id),
    async listDelivered() {
      const notifications = await getPresentedNotificationsAsync();
      return notifications.flatMap(({ request }) => parsePayload(request) ?? []);
    },
    dismissNotification: (id) => dismissNotificationAsync(id),
    subscribeToResponses,
  };
}
