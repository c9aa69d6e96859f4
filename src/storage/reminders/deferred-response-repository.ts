import { z } from 'zod';

import { instantSchema } from '@/models/field-schemas';
import { notificationResponseSchema, type NotificationResponse } from '@/models/reminders/reminder';
import { MS_PER_MINUTE } from '@/models/time/local-date';
import type { KeyValueStore } from '@/services/key-value-store';

import { KEY_PREFIX } from '../engine/keys';

const DEFERRED_RESPONSE_KEY = `${KEY_PREFIX}deferred-response`;
/** If the app is killed during the reload, a much later launch must not open an old dose. */
const MAX_AGE_MS = 5 * MS_PER_MINUTE;

const deferredResponseSchema = z.object({
  response: notificationResponseSchema,
  receivedAt: instantSchema,
});

/** Stores `response` for the runtime that starts after a reload. */
export function writeDeferredResponse(
  store: KeyValueStore,
  response: NotificationResponse,
  now: Date,
): Promise<void> {
  const text = JSON.stringify({ response, receivedAt: now.toISOString() });
  return store.multiSet([[DEFERRED_RESPONSE_KEY, text]]);
}

/** Removes the stored response, and returns it unless it is older than `MAX_AGE_MS`. */
export async function consumeDeferredResponse(
  store: KeyValueStore,
  now: Date,
): Promise<NotificationResponse | null> {
  const [entry] = await store.multiGet([DEFERRED_RESPONSE_KEY]);
  const text = entry?.[1];
  if (!text) return null;
  await store.multiRemove([DEFERRED_RESPONSE_KEY]);
  const { response, receivedAt } = deferredResponseSchema.parse(JSON.parse(text));
  return now.getTime() - Date.parse(receivedAt) <= MAX_AGE_MS ? response : null;
}
