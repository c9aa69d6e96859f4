import type { OpenDoseSource } from '@/models/reminders/open-doses';
import { planReminders, type ReminderPlan } from '@/models/reminders/plan-reminders';
import type {
  DoseReference,
  NotificationPayload,
  PermissionState,
  ReminderItem,
  ReminderRecords,
  ReminderStatus,
} from '@/models/reminders/reminder';
import { addSnoozes, getSnoozeEnd } from '@/models/reminders/snooze';
import {
  getEarlierDate,
  MS_PER_HOUR,
  getLocalDate,
  type LocalDate,
  type TimeOfDay,
} from '@/models/time/local-date';

import type { NotificationService } from '../notification-service';
import { coalesceCalls } from './coalesce-calls';
import { NotificationWriter } from './notification-writer';
import { reconcileItems, type ReminderScheduler } from './reminder-scheduler';

export type ReminderData = { openDoses: OpenDoseSource; hideNames: boolean };

type Dependencies = {
  notifications: NotificationService;
  readRecords: () => Promise<ReminderRecords>;
  writeRecords: (records: ReminderRecords) => Promise<void>;
  /** The returned `openDoses` is valid for due dates from `from` on. */
  readData: (from: LocalDate) => Promise<ReminderData>;
  getNow: () => Date;
};

type RecordsUpdate = (records: ReminderRecords) => ReminderRecords;

const EMPTY_PLAN: ReminderPlan = { notifications: [], scheduledThrough: null };

/** The largest difference between two UTC offsets. */
const MAX_DELIVERY_DELAY_MS = 26 * MS_PER_HOUR;

/**
 * A notification can be pending after its `fireAt`, and replanning must not cancel it: Android
 * delays inexact alarms, and iOS moves a calendar trigger when the time zone changes.
 */
function isAwaitingDelivery({ fireAt }: NotificationPayload, now: Date): boolean {
  const delayMs = now.getTime() - Date.parse(fireAt);
  return delayMs >= 0 && delayMs <= MAX_DELIVERY_DELAY_MS;
}

function omitItem(items: readonly ReminderItem[], scheduleId: string): ReminderItem[] {
  return items.filter((item) => item.scheduleId !== scheduleId);
}

/**
 * Records its items in the device store and schedules them as local notifications. Calls made in
 * one tick, or during a run, form a batch that is replanned once.
 */
export class LocalReminderScheduler implements ReminderScheduler {
  private readonly queuedUpdates: RecordsUpdate[] = [];
  private readonly writer: NotificationWriter;
  private readonly requestRun = coalesceCalls(() => this.runBatch());

  constructor(private readonly dependencies: Dependencies) {
    this.writer = new NotificationWriter(dependencies.notifications, dependencies.getNow);
  }

  schedule(scheduleId: string, compoundName: string, timeOfDay: TimeOfDay): Promise<void> {
    return this.enqueueUpdate(({ items, snoozes }) => ({
      items: [...omitItem(items, scheduleId), { scheduleId, compoundName, timeOfDay }],
      snoozes,
    }));
  }

  cancel(scheduleId: string): Promise<void> {
    return this.enqueueUpdate(({ items, snoozes }) => ({
      items: omitItem(items, scheduleId),
      snoozes,
    }));
  }

  permissionState(): Promise<PermissionState> {
    return this.dependencies.notifications.getPermissionState();
  }

  /** Makes `items` the only recorded items, and replans even if they are unchanged. */
  async replaceItems(items: readonly ReminderItem[]): Promise<ReminderStatus> {
    const records = await this.dependencies.readRecords();
    const scheduledIds = records.items.map((item) => item.scheduleId);
    const [status] = await Promise.all([
      this.requestRun(),
      reconcileItems(this, scheduledIds, items),
    ]);
    return status;
  }

  /** Returns the end of the snooze, or `null` if none of `doses` is open. */
  async snoozeDoses(doses: readonly DoseReference[]): Promise<Date | null> {
    const { openDoses } = await this.readDataFor(doses);
    if (!doses.some(openDoses.findDose)) return null;
    const fireAt = getSnoozeEnd(this.dependencies.getNow());
    await this.enqueueUpdate(({ items, snoozes }) => ({
      items,
      snoozes: addSnoozes(snoozes, doses, fireAt),
    }));
    return fireAt;
  }

  /** Makes the next run reschedule every notification, changed or not. */
  invalidateNotifications(): void {
    this.writer.clearCache();
  }

  private async enqueueUpdate(update: RecordsUpdate): Promise<void> {
    this.queuedUpdates.push(update);
    await this.requestRun();
  }

  /** Reads the data that covers `doses` and every date from today on. */
  private readDataFor(doses: readonly DoseReference[]): Promise<ReminderData> {
    const { readData, getNow } = this.dependencies;
    const dueDates = doses.map((dose) => dose.dueDate);
    return readData(dueDates.reduce(getEarlierDate, getLocalDate(getNow())));
  }

  private async runBatch(): Promise<ReminderStatus> {
    const { readRecords, writeRecords, getNow } = this.dependencies;
    const updates = this.queuedUpdates.splice(0);
    const storedRecords = await readRecords();
    const { items, snoozes } = updates.reduce((result, update) => update(result), storedRecords);
    const futureSnoozes = snoozes.filter((snooze) => new Date(snooze.fireAt) > getNow());
    const { openDoses } = await this.readDataFor(futureSnoozes);
    const records = { items, snoozes: futureSnoozes.filter(openDoses.findDose) };

    // A failed write, as on a full disk, is reported only after the notifications are scheduled.
    const [writeResult] = await Promise.allSettled([writeRecords(records)]);
    const status = await this.updateNotifications(records);
    if (writeResult.status === 'rejected') throw writeResult.reason;
    return status;
  }

  private async updateNotifications(records: ReminderRecords): Promise<ReminderStatus> {
    const { notifications, getNow } = this.dependencies;
    const [permission, pending, delivered] = await Promise.all([
      this.permissionState(),
      notifications.listPending(),
      notifications.listDelivered(),
    ]);
    const data = await this.readDataFor([
      ...records.snoozes,
      ...[...pending, ...delivered].flatMap((payload) => payload.doses),
    ]);
    const hasOpenDose = ({ doses }: NotificationPayload): boolean =>
      doses.some(data.openDoses.findDose);

    const now = getNow();
    const delayed = pending.filter(
      (payload) => isAwaitingDelivery(payload, now) && hasOpenDose(payload),
    );
    const maxPendingCount = notifications.maxPendingCount - delayed.length;
    // One free position lets the writer add a notification before it cancels the superseded one.
    const maxNotificationCount = maxPendingCount - 1;
    const plan =
      permission === 'granted'
        ? planReminders({ ...records, ...data, now, maxNotificationCount })
        : EMPTY_PLAN;

    await this.writer.writePlan({
      planned: plan.notifications,
      pending: pending.filter((payload) => !delayed.includes(payload)),
      maxPendingCount,
      hasOpenDose,
    });
    for (const payload of delivered) {
      if (!hasOpenDose(payload)) await notifications.dismissNotification(payload.id);
    }
    return { permission, scheduledThrough: plan.scheduledThrough };
  }
}
