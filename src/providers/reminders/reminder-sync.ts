import { readClock } from '@/hooks/clock';
import { listReminderItems } from '@/models/reminders/compound-reminders';
import type { ReminderStatus } from '@/models/reminders/reminder';
import { coalesceCalls } from '@/services/reminders/coalesce-calls';
import { LocalReminderScheduler } from '@/services/reminders/local-reminder-scheduler';
import type { Services } from '@/services/services';
import type { Database } from '@/storage/engine/database';
import { readProtocol } from '@/storage/protocol/protocol-repository';
import {
  readReminderData,
  readReminderRecords,
  writeReminderRecords,
} from '@/storage/reminders/reminder-repository';

type ReminderSync = {
  scheduler: LocalReminderScheduler;
  /** Reconciles the scheduler with the stored schedules. Runs never overlap. */
  syncReminders: () => Promise<ReminderStatus>;
};

export function createReminderSync(
  database: Database,
  { keyValueStore, notifications }: Pick<Services, 'keyValueStore' | 'notifications'>,
): ReminderSync {
  const scheduler = new LocalReminderScheduler({
    notifications,
    readRecords: () => readReminderRecords(keyValueStore),
    writeRecords: (records) => writeReminderRecords(keyValueStore, records),
    readData: (from) => database.read((reader) => readReminderData(reader, from)),
    getNow: () => readClock().now,
  });
  const syncReminders = coalesceCalls(async () => {
    const protocol = await database.read(readProtocol);
    return scheduler.replaceItems(listReminderItems(protocol, readClock().today));
  });
  return { scheduler, syncReminders };
}
