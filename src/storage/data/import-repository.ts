import { groupBy } from '@/models/collections';
import { UserFacingError } from '@/models/errors';
import type { ImportRecords } from '@/models/import/import-review';
import { countJsonBytes } from '@/models/import/limits';
import { linkDueDoses } from '@/models/import/link-due-doses';
import type { ImportBaseline } from '@/models/import/plan-import';
import { SNAPSHOT_LIST_NAMES } from '@/models/snapshot/snapshot';
import { getMonthRange, toLocalMonth } from '@/models/time/local-date';
import { createTimeSlicer, runTask } from '@/services/run-task';

import { changeDoseLogs } from '../doses/dose-log-repository';
import type { StoreReader } from '../engine/store-reader';
import type { Transaction } from '../engine/transaction';
import type { ProgressListener } from '../engine/write-entries';
import { readProtocol } from '../protocol/protocol-repository';
import { readSnapshot } from './snapshot-repository';

/** Reads all data, because duplicates and the size limit both depend on all of it. */
export async function readImportBaseline(
  reader: StoreReader,
  now: Date,
  onProgress?: ProgressListener,
): Promise<ImportBaseline> {
  const snapshot = await readSnapshot(reader, now, onProgress);
  const records = SNAPSHOT_LIST_NAMES.flatMap<unknown>((listName) => snapshot[listName]);
  const byteCount = await runTask(countJsonBytes(records));
  const { compounds, vials, doseLogs, healthEntries } = snapshot;
  return {
    compounds,
    vials,
    doseLogs,
    healthEntries,
    byteCount,
    dataRevision: reader.dataRevision,
  };
}

/**
 * Stages an import as one undoable commit. Vials are unchanged.
 *
 * @param baseRevision The `dataRevision` that `records` were planned against.
 */
export async function importRecords(
  transaction: Transaction,
  { compounds, doseLogs, healthEntries }: ImportRecords,
  baseRevision: number,
  onProgress?: ProgressListener,
): Promise<void> {
  if (transaction.dataRevision !== baseRevision) {
    throw new UserFacingError(
      'Your data changed after this preview was made. Choose the file again.',
    );
  }
  await transaction.changeRecords('compounds', { put: compounds });
  await transaction.changeRecords('healthEntries', { put: healthEntries });

  const protocol = await readProtocol(transaction);
  const yieldIfDue = createTimeSlicer(onProgress);
  let stagedCount = 0;
  for (const [month, monthLogs] of groupBy(doseLogs, (log) => toLocalMonth(log.localDate))) {
    await yieldIfDue(stagedCount / doseLogs.length);
    const range = getMonthRange(month);
    const logs = await transaction.readRange('doseLogs', range);
    const skips = await transaction.readRange('doseSkips', range);
    await changeDoseLogs(transaction, {
      put: linkDueDoses(monthLogs, protocol, range, { logs, skips }),
    });
    stagedCount += monthLogs.length;
  }
  transaction.undoKind = 'import';
}
