import { groupBy, sortBy } from '../collections';
import { addDays, getLocalDate, type LocalDate } from '../time/local-date';
import type { ReminderNotification, Snooze } from './reminder';
import {
  createDoseNotification,
  createNotices,
  createSnoozeNotification,
  NOTICE_DAY_OFFSETS,
} from './reminder-notifications';
import { iterateSlots, listNextSlots, type ReminderSlot, type SlotQuery } from './reminder-slots';

/** Bounds the alarms that each launch reschedules. The next dose of a series is exempt. */
export const MAX_HORIZON_DAYS = 180;

export type PlanRequest = SlotQuery & {
  snoozes: readonly Snooze[];
  hideNames: boolean;
  maxNotificationCount: number;
};

export type ReminderPlan = {
  /** Soonest first. */
  notifications: ReminderNotification[];
  /** Every open dose up to this date, inclusive, has a notification. `null` if none is ahead. */
  scheduledThrough: LocalDate | null;
};

type SlotSelection = { slots: ReminderSlot[]; firstUnscheduledSlot?: ReminderSlot };

function planSnoozes({ snoozes, openDoses, now, hideNames }: PlanRequest): ReminderNotification[] {
  const futureSnoozes = snoozes.filter((snooze) => snooze.fireAt > now.toISOString());
  return [...groupBy(futureSnoozes, (snooze) => snooze.fireAt)].flatMap(([fireAt, group]) => {
    const doses = group.flatMap((snooze) => openDoses.findDose(snooze) ?? []);
    return doses.length > 0 ? createSnoozeNotification(fireAt, doses, hideNames) : [];
  });
}

/** Selects the next slot of each series, and then the soonest slots, up to `maxSlotCount`. */
function selectSlots(query: SlotQuery, maxSlotCount: number): SlotSelection {
  const horizon = addDays(getLocalDate(query.now), MAX_HORIZON_DAYS);
  const slots = listNextSlots(query).slice(0, maxSlotCount);
  const nextInstants = new Set(slots.map((slot) => slot.fireAt));
  for (const slot of iterateSlots(query)) {
    if (nextInstants.has(slot.fireAt)) continue;
    if (slots.length >= maxSlotCount || slot.date > horizon) {
      return { slots, firstUnscheduledSlot: slot };
    }
    slots.push(slot);
  }
  return { slots };
}

/** Plans the one-shot notifications of all schedules within `request.maxNotificationCount`. */
export function planReminders(request: PlanRequest): ReminderPlan {
  const snoozeNotifications = planSnoozes(request);
  const reservedCount = snoozeNotifications.length + NOTICE_DAY_OFFSETS.length;
  const maxSlotCount = request.maxNotificationCount - reservedCount;
  const { slots, firstUnscheduledSlot } = selectSlots(request, maxSlotCount);
  const notifications = [
    ...snoozeNotifications,
    ...slots.map((slot) => createDoseNotification(slot, request.hideNames)),
    ...(firstUnscheduledSlot ? createNotices(firstUnscheduledSlot) : []),
  ];
  const lastDate = sortBy(slots, (slot) => slot.date).at(-1)?.date ?? null;
  return {
    notifications: sortBy(notifications, (notification) => notification.fireAt),
    scheduledThrough: firstUnscheduledSlot ? addDays(firstUnscheduledSlot.date, -1) : lastDate,
  };
}
