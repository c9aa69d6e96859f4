import { z } from 'zod';

import { idSchema, instantSchema, localDateSchema, timeOfDaySchema } from '../field-schemas';
import type { LocalDate } from '../time/local-date';

/** `undetermined` means that the system prompt can be shown. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

/** Identifies a due dose across edits to its schedule. */
const doseReferenceSchema = z.object({ seriesId: idSchema, dueDate: localDateSchema });
export type DoseReference = z.infer<typeof doseReferenceSchema>;

/** One schedule row whose reminder is on. */
const reminderItemSchema = z.object({
  scheduleId: idSchema,
  compoundName: z.string(),
  timeOfDay: timeOfDaySchema,
});
export type ReminderItem = z.infer<typeof reminderItemSchema>;

const snoozeSchema = doseReferenceSchema.extend({ fireAt: instantSchema });
export type Snooze = z.infer<typeof snoozeSchema>;

export const reminderRecordsSchema = z.object({
  items: z.array(reminderItemSchema),
  snoozes: z.array(snoozeSchema),
});
export type ReminderRecords = z.infer<typeof reminderRecordsSchema>;

/** The data attached to a notification. It outlives app updates, so a new field needs a default. */
export const notificationPayloadSchema = z.object({
  id: z.string(),
  /** A `notice` asks the user to open the app, and has no `doses`. */
  kind: z.enum(['dose', 'snooze', 'notice']),
  fireAt: instantSchema,
  doses: z.array(doseReferenceSchema),
});
export type NotificationPayload = z.infer<typeof notificationPayloadSchema>;

/** A tap on a notification, or on its snooze action. */
export const notificationResponseSchema = z.object({
  action: z.enum(['open', 'snooze']),
  payload: notificationPayloadSchema,
});
export type NotificationResponse = z.infer<typeof notificationResponseSchema>;

export type ReminderNotification = NotificationPayload & { title: string; body: string };

export type ReminderStatus = {
  permission: PermissionState;
  /** Every reminder up to this date, inclusive, is scheduled. `null` if there is none. */
  scheduledThrough: LocalDate | null;
};
