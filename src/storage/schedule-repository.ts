import type { Protocol } from '@/models/protocol/protocol';
import { isScheduleInEffect } from '@/models/protocol/schedule';

import { changeDoseLogs } from './dose-log-repository';
import type { Transaction } from './engine/transaction';
import { updateProtocol } from './protocol-repository';

/**
 * `updateProtocol` for an `update` that may remove schedule rows. A log that referred to a removed
 * row is linked to the row now in effect on its due date, or to none.
 */
export async function updateSchedules(
  transaction: Transaction,
  update: (protocol: Protocol) => Protocol,
): Promise<void> {
  const removedIds = new Set((await transaction.readRecords('schedules')).map(({ id }) => id));
  await updateProtocol(transaction, update);
  const rows = await transaction.readRecords('schedules');
  for (const { id } of rows) removedIds.delete(id);
  if (removedIds.size === 0) return;

  const orphanedLogs = (await transaction.readRecords('doseLogs')).filter(
    ({ scheduleId }) => scheduleId !== null && removedIds.has(scheduleId),
  );
  const relinkedLogs = orphanedLogs.map((log) => {
    const dueDate = log.dueDate ?? log.localDate;
    const schedule = rows.find(
      (row) => row.seriesId === log.seriesId && isScheduleInEffect(row, dueDate),
    );
    return { ...log, scheduleId: schedule?.id ?? null };
  });
  await changeDoseLogs(transaction, { remove: orphanedLogs, put: relinkedLogs });
}
