import type {
  NotificationPayload,
  NotificationResponse,
  PermissionState,
  ReminderNotification,
} from '@/models/reminders/reminder';

/** The operating system's local notifications. */
export interface NotificationService {
  /** The number of notifications that the app may keep pending. */
  readonly maxPendingCount: number;
  /** Whether punctual delivery needs a separate permission, whose state the app cannot read. */
  readonly hasExactAlarmSetting: boolean;
  getPermissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  openSystemSettings(): Promise<void>;
  /** Resolves when the user returns to the app. */
  openExactAlarmSettings(): Promise<void>;
  /** On Android these are saved requests: a listed one may have lost its alarm. */
  listPending(): Promise<NotificationPayload[]>;
  /** Replaces a pending notification with the same id. `fireAt` must be in the future. */
  scheduleNotification(notification: ReminderNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Lists the notifications that have fired and are still displayed. */
  listDelivered(): Promise<NotificationPayload[]>;
  dismissNotification(id: string): Promise<void>;
  /**
   * Calls `listener` once per response, including one that launched the app. Returns the function
   * that unsubscribes it.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void;
}
