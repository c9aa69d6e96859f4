import type { PermissionState, ReminderItem } from '@/models/reminders/reminder';
import type { TimeOfDay } from '@/models/time/local-date';

export interface ReminderScheduler {
  /** Reminds at `timeOfDay` on each day that the row is due. Replaces the row's earlier item. */
  schedule(scheduleId: string, compoundName: string, timeOfDay: TimeOfDay): Promise<void>;
  cancel(scheduleId: string): Promise<void>;
  permissionState(): Promise<PermissionState>;
}

/** Schedules `items` and cancels the other `scheduledIds`. All calls are made in one tick. */
export async function reconcileItems(
  scheduler: ReminderScheduler,
  scheduledIds: readonly string[],
  items: readonly ReminderItem[],
): Promise<void> {
  const expectedIds = new Set(items.map((item) => item.scheduleId));
  await Promise.all([
    ...scheduledIds.filter((id) => !expectedIds.has(id)).map((id) => scheduler.cancel(id)),
    ...items.map((item) => scheduler.schedule(item.scheduleId, item.compoundName, item.timeOfDay)),
  ]);
}
