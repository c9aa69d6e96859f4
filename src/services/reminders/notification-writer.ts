import { sortBy } from '@/models/collections';
import type { NotificationPayload, ReminderNotification } from '@/models/reminders/reminder';

import type { NotificationService } from '../notification-service';

type WriteRequest = {
  /** Soonest first. */
  planned: readonly ReminderNotification[];
  pending: readonly NotificationPayload[];
  maxPendingCount: number;
  hasOpenDose: (payload: NotificationPayload) => boolean;
};

/** Makes the system's pending notifications equal to a plan, one native call at a time. */
export class NotificationWriter {
  /**
   * The JSON of each notification that this process scheduled, by id. It starts empty, so a launch
   * reschedules everything, including Android requests that lost their alarm.
   */
  private readonly contentCache = new Map<string, string>();

  constructor(
    private readonly notifications: NotificationService,
    private readonly getNow: () => Date,
  ) {}

  clearCache(): void {
    this.contentCache.clear();
  }

  /**
   * A superseded notification is cancelled only after a new one is written, so an interrupted
   * call leaves reminders pending and the count never exceeds `maxPendingCount`.
   */
  async writePlan({ planned, pending, maxPendingCount, hasOpenDose }: WriteRequest): Promise<void> {
    const plannedIds = new Set(planned.map(({ id }) => id));
    const pendingIds = new Set(pending.map(({ id }) => id));
    const cancelPending = async (id: string | undefined): Promise<void> => {
      if (id === undefined) return;
      await this.notifications.cancelNotification(id);
      pendingIds.delete(id);
      this.contentCache.delete(id);
    };

    const supersededIds: string[] = [];
    for (const payload of sortBy(pending, ({ fireAt }) => fireAt)) {
      if (plannedIds.has(payload.id)) continue;
      if (hasOpenDose(payload)) supersededIds.push(payload.id);
      else await cancelPending(payload.id);
    }

    for (const notification of planned) {
      const { id, fireAt } = notification;
      const content = JSON.stringify(notification);
      const isNew = !pendingIds.has(id);
      if (!isNew && this.contentCache.get(id) === content) continue;
      if (isNew && pendingIds.size >= maxPendingCount) await cancelPending(supersededIds.shift());
      if (new Date(fireAt) <= this.getNow()) continue;
      await this.notifications.scheduleNotification(notification);
      pendingIds.add(id);
      this.contentCache.set(id, content);
      if (isNew) await cancelPending(supersededIds.shift());
    }

    for (const id of supersededIds) await cancelPending(id);
  }
}
