import type {
  NotificationRequestInput,
  NotificationTriggerInput,
  NotificationHandler,
} from 'expo-notifications';

export type PlatformName = 'ios' | 'android';

type Request = NotificationRequestInput & { identifier: string };
type Response = { actionIdentifier: string; notification: { request: Request } };
type Permissions = { status: string; granted: boolean; canAskAgain: boolean };

const IOS_MAX_PENDING_COUNT = 64;
const ANDROID_MAX_ALARM_COUNT = 500;
const GRANTED: Permissions = { status: 'granted', granted: true, canAskAgain: true };

/** A CALENDAR trigger resolves in the current time zone, and its month is 1-based. */
function getTriggerDate(trigger: NotificationTriggerInput) {
  const { date, year, month, day, hour, minute } = trigger as Record<string, never>;
  return date ? new Date(date) : new Date(year!, month! - 1, day, hour, minute);
}

/** The operating system behind `fakeExpoNotifications`. */
class FakeSystem {
  readonly requests = new Map<string, Request>();
  /** The requests that will fire. An Android force stop clears these and keeps `requests`. */
  readonly alarmIds = new Set<string>();
  readonly presented = new Map<string, Request>();
  readonly channels = new Map<string, { importance: number }>();
  readonly responseListeners = new Set<(response: Response) => void>();
  permissions = GRANTED;
  permissionsAfterPrompt = GRANTED;
  handler: NotificationHandler | null = null;
  lastResponse: Response | null = null;
  /** The number of schedule and cancel calls. */
  writeCount = 0;
  /** Schedule and cancel calls reject once `writeCount` reaches this value. */
  maxWriteCount = Infinity;

  constructor(readonly platform: PlatformName) {}

  /** Lists the notifications that will fire, soonest first. */
  listAlarms() {
    return [...this.alarmIds]
      .map((id) => this.requests.get(id)!)
      .map(({ identifier, content, trigger }) => ({
        id: identifier,
        kind: content.data?.kind,
        text: `${content.title}: ${content.body}`,
        date: getTriggerDate(trigger),
      }))
      .sort((first, second) => first.date.getTime() - second.date.getTime());
  }

  /** Sets Jest's clock to `time`, and presents and returns the notifications that came due. */
  advanceClockTo(time: string | Date) {
    jest.setSystemTime(new Date(time));
    const dueAlarms = this.listAlarms().filter(({ date }) => date <= new Date());
    for (const { id } of dueAlarms) {
      this.presented.set(id, this.requests.get(id)!);
      this.removeRequest(id);
    }
    return dueAlarms;
  }

  pressNotification(id: string, actionIdentifier = 'expo.modules.notifications.actions.DEFAULT') {
    const response = { actionIdentifier, notification: { request: this.presented.get(id)! } };
    this.lastResponse = response;
    this.responseListeners.forEach((listener) => listener(response));
  }

  addRequest(request: Request) {
    const { type, channelId } = request.trigger as { type: string; channelId: string };
    if (getTriggerDate(request.trigger) <= new Date()) throw new Error('trigger is in the past.');
    if (this.platform === 'android') {
      if (type === 'calendar') throw new Error('Android does not support trigger type "calendar".');
      if (!this.channels.has(channelId)) throw new Error(`channelId "${channelId}" is unknown.`);
      if (this.alarmIds.size >= ANDROID_MAX_ALARM_COUNT) throw new Error('Alarm limit reached.');
    }
    this.removeRequest(request.identifier);
    this.requests.set(request.identifier, request);
    this.alarmIds.add(request.identifier);
    if (this.platform === 'ios' && this.requests.size > IOS_MAX_PENDING_COUNT) {
      this.removeRequest([...this.requests.keys()][0]!);
    }
  }

  removeRequest(id: string) {
    this.requests.delete(id);
    this.alarmIds.delete(id);
  }

  recordWrite() {
    if (this.writeCount >= this.maxWriteCount) throw new Error('Injected native failure.');
    this.writeCount += 1;
  }
}

let system = new FakeSystem('ios');

/** Replaces the system behind the fakes with an empty one that has permission granted. */
export function resetFakeSystem(platform: PlatformName) {
  system = new FakeSystem(platform);
  return system;
}

export const fakePlatform = {
  get OS() {
    return system.platform;
  },
  Version: 34,
};

/** The part of expo-notifications that the app calls, with the limits of both platforms. */
export const fakeExpoNotifications = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  setNotificationHandler: (handler: NotificationHandler) => (system.handler = handler),
  setNotificationCategoryAsync: async () => {},
  setNotificationChannelAsync: async (id: string, channel: { importance: number }) => {
    if (!system.channels.has(id)) system.channels.set(id, channel);
  },
  getNotificationChannelAsync: async (id: string) => system.channels.get(id) ?? null,
  getPermissionsAsync: async () => system.permissions,
  requestPermissionsAsync: async () => {
    const canPrompt = system.platform === 'ios' || system.channels.size > 0;
    if (canPrompt) system.permissions = system.permissionsAfterPrompt;
    return system.permissions;
  },
  getAllScheduledNotificationsAsync: async () => [...system.requests.values()],
  scheduleNotificationAsync: async (request: Request) => {
    system.recordWrite();
    system.addRequest(request);
  },
  cancelScheduledNotificationAsync: async (id: string) => {
    system.recordWrite();
    system.removeRequest(id);
  },
  getPresentedNotificationsAsync: async () =>
    [...system.presented.values()].map((request) => ({ request })),
  dismissNotificationAsync: async (id: string) => system.presented.delete(id),
  addNotificationResponseReceivedListener: (listener: (response: Response) => void) => {
    system.responseListeners.add(listener);
    return { remove: () => system.responseListeners.delete(listener) };
  },
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => (system.lastResponse = null),
};
