import { sortBy } from '@/models/collections';
import type {
  NotificationResponse,
  PermissionState,
  ReminderNotification,
} from '@/models/reminders/reminder';
import type { NotificationService } from '@/services/notification-service';

import { showNotificationBanner } from './notification-banner';
import { NOTIFICATION_STORAGE_KEYS as KEYS } from './notification-storage-keys';

/** Polling, unlike one timer per notification, also follows a jump of the clock. */
const POLL_INTERVAL_MS = 1000;

function readPermission(): PermissionState {
  return (sessionStorage.getItem(KEYS.permission) as PermissionState | null) ?? 'undetermined';
}

/**
 * Shows each notification as a banner in the page. The permission prompt is granted without UI.
 * `?notifications=denied` starts with it denied, and `?notifications=android` adds the exact alarm
 * setting.
 */
export function createBrowserNotificationService(): NotificationService {
  const mode = new URLSearchParams(location.search).get('notifications');
  const pending = new Map<string, ReminderNotification>();
  const delivered = new Map<string, { notification: ReminderNotification; banner: HTMLElement }>();
  let responseListener: ((response: NotificationResponse) => void) | null = null;

  function removeBanner(id: string): void {
    delivered.get(id)?.banner.remove();
    delivered.delete(id);
  }

  function flushResponse(): void {
    const text = sessionStorage.getItem(KEYS.response);
    if (text === null || responseListener === null) return;
    sessionStorage.removeItem(KEYS.response);
    responseListener(JSON.parse(text));
  }

  function deliverNotification(notification: ReminderNotification): void {
    pending.delete(notification.id);
    removeBanner(notification.id);
    const banner = showNotificationBanner(notification, (action) => {
      removeBanner(notification.id);
      if (action === 'dismiss') return;
      sessionStorage.setItem(KEYS.response, JSON.stringify({ action, payload: notification }));
      flushResponse();
    });
    delivered.set(notification.id, { notification, banner });
  }

  if (mode === 'denied') sessionStorage.setItem(KEYS.permission, 'denied');
  setInterval(() => {
    const now = new Date().toISOString();
    const dueNotifications = [...pending.values()].filter(({ fireAt }) => fireAt <= now);
    sortBy(dueNotifications, ({ fireAt }) => fireAt).forEach(deliverNotification);
  }, POLL_INTERVAL_MS);

  return {
    maxPendingCount: 64,
    hasExactAlarmSetting: mode === 'android',
    getPermissionState: async () => readPermission(),
    async requestPermission() {
      if (readPermission() === 'undetermined') sessionStorage.setItem(KEYS.permission, 'granted');
      return readPermission();
    },
    async openSystemSettings() {
      const isAllowed = confirm('Phone settings: allow notifications from Ebbline?');
      sessionStorage.setItem(KEYS.permission, isAllowed ? 'granted' : 'denied');
    },
    openExactAlarmSettings: async () => alert('Phone settings: Alarms & reminders'),
    listPending: async () => [...pending.values()],
    async scheduleNotification(notification) {
      if (sessionStorage.getItem(KEYS.failure)) throw new Error(`"${KEYS.failure}" is set.`);
      pending.set(notification.id, notification);
    },
    cancelNotification: async (id) => void pending.delete(id),
    listDelivered: async () => [...delivered.values()].map(({ notification }) => notification),
    dismissNotification: async (id) => removeBanner(id),
    subscribeToResponses(listener) {
      responseListener = listener;
      flushResponse();
      return () => {
        responseListener = null;
      };
    },
  };
}
