import { sumCounts } from '@/models/collections';
import { detachMissingSchedules } from '@/models/snapshot/repair-lists';
import {
  createSnapshot,
  SNAPSHOT_LIST_NAMES,
  type Snapshot,
  type SnapshotListName,
  type SnapshotLists,
} from '@/models/snapshot/snapshot';

import type { Database } from '../engine/database';
import type { StoreReader } from '../engine/store-reader';
import type { Transaction } from '../engine/transaction';
import type { ProgressListener } from '../engine/write-entries';
import { rebuildLogSummaries } from '../doses/log-summary-repository';

/** Reads one partition at a time, so that the UI thread runs between them. */
async function readLists(
  reader: StoreReader,
  onProgress?: ProgressListener,
): Promise<SnapshotLists> {
  const counts = await Promise.all(SNAPSHOT_LIST_NAMES.map((name) => reader.countRecords(name)));
  const totalCount = sumCounts(counts);
  const lists: Partial<Record<SnapshotListName, unknown[]>> = {};
  let readCount = 0;
  for (const listName of SNAPSHOT_LIST_NAMES) {
    const recordLists: (readonly unknown[])[] = [];
    for (const partition of await reader.listPartitions(listName)) {
      recordLists.push(await reader.readPartition(listName, partition));
      readCount += partition.recordCount;
      onProgress?.(readCount / totalCount);
    }
    lists[listName] = recordLists.flat();
  }
  return lists as SnapshotLists;
}

export async function readSnapshot(
  reader: StoreReader,
  exportedAt: Date,
  onProgress?: ProgressListener,
): Promise<Snapshot> {
  const lists = await readLists(reader, onProgress);
  // Deleting a schedule row does not rewrite its logs.
  const doseLogs = detachMissingSchedules(lists);
  return createSnapshot({ ...lists, doseLogs }, reader.settings, exportedAt);
}

/**
 * Stages the replacement of all data with a validated snapshot. It clears the backup link; a cloud
 * restore sets a new one in the same transaction.
 */
export async function restoreSnapshot(transaction: Transaction, snapshot: Snapshot): Promise<void> {
  for (const listName of SNAPSHOT_LIST_NAMES) {
    await transaction.replaceTable(listName, snapshot[listName]);
  }
  await rebuildLogSummaries(transaction, snapshot.doseLogs);
  transaction.updateSettings(snapshot.settings);
  transaction.updateDeviceState({ backupLink: null });
  transaction.undoKind = 'restore';
}

/** Replaces all data without an undo point, for a store whose old data is absent or damaged. */
export function replaceWithSnapshot(
  database: Database,
  snapshot: Snapshot,
  onProgress?: ProgressListener,
): Promise<void> {
  return database.write(async (transaction) => {
    await restoreSnapshot(transaction, snapshot);
    transaction.undoKind = null;
  }, onProgress);
}
