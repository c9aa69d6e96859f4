import { indexAnswers } from '@/models/doses/dose-answers';
import { createOpenDoseSource } from '@/models/reminders/open-doses';
import { reminderRecordsSchema, type ReminderRecords } from '@/models/reminders/reminder';
import { getRangeFrom, type LocalDate } from '@/models/time/local-date';
import type { KeyValueStore } from '@/services/key-value-store';
import type { ReminderData } from '@/services/reminders/local-reminder-scheduler';

import { readDoseHistory } from '../doses/dose-history-repository';
import { KEY_PREFIX } from '../engine/keys';
import type { StoreReader } from '../engine/store-reader';
import { readProtocol } from '../protocol/protocol-repository';

/** Written outside the commit engine, because every commit triggers a replan. */
export const REMINDERS_KEY = `${KEY_PREFIX}reminders`;

async function readStoredText(store: KeyValueStore): Promise<string | null> {
  const [entry] = await store.multiGet([REMINDERS_KEY]);
  return entry?.[1] ?? null;
}

export async function readReminderRecords(store: KeyValueStore): Promise<ReminderRecords> {
  const emptyRecords = { items: [], snoozes: [] };
  const text = await readStoredText(store);
  if (text === null) return emptyRecords;
  try {
    return reminderRecordsSchema.parse(JSON.parse(text));
  } catch {
    // The items are derived from the schedules, so the next sync rebuilds a corrupt value.
    return emptyRecords;
  }
}

/** Removes the key if `records` is empty, and skips the write if it is unchanged. */
export async function writeReminderRecords(
  store: KeyValueStore,
  records: ReminderRecords,
): Promise<void> {
  const isEmpty = records.items.length === 0 && records.snoozes.length === 0;
  const text = isEmpty ? null : JSON.stringify(records);
  if (text === (await readStoredText(store))) return;
  if (text === null) await store.multiRemove([REMINDERS_KEY]);
  else await store.multiSet([[REMINDERS_KEY, text]]);
}

export async function readReminderData(
  reader: StoreReader,
  from: LocalDate,
): Promise<ReminderData> {
  const [protocol, history] = await Promise.all([
    readProtocol(reader),
    readDoseHistory(reader, getRangeFrom(from)),
  ]);
  return {
    openDoses: createOpenDoseSource(protocol, indexAnswers(history)),
    hideNames: reader.settings.remindersHideNames,
  };
}
