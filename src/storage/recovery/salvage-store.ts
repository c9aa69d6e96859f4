import { INITIAL_SETTINGS } from '@/models/settings/settings';
import { repairLists } from '@/models/snapshot/repair-lists';
import type { SalvageGap, SalvageResult } from '@/models/snapshot/salvage-report';
import {
  createSnapshot,
  SNAPSHOT_LIST_NAMES,
  type SnapshotListName,
  type SnapshotLists,
} from '@/models/snapshot/snapshot';
import type { KeyValueStore } from '@/services/key-value-store';

import { createManifestKey, getPartRevision, isPartKey, listStoredKeys } from '../engine/keys';
import { PartLoader } from '../engine/part-loader';
import { readRoots, type StoredRoots } from '../engine/root';
import { TABLE_NAMES, type TableName } from '../engine/tables';
import { salvageTable, type RevisionRange } from './salvage-table';

/** Returns the revisions whose parts may belong to a table, or `null` if it has no manifest. */
function findRevisionRange(
  listName: SnapshotListName,
  partKeys: readonly string[],
  { valid, unreadable }: StoredRoots,
): RevisionRange | null {
  const revisions = [...new Set(partKeys.map(getPartRevision))].sort(
    (first, second) => second - first,
  );
  const hasManifest = (revision: number, tableName: TableName): boolean =>
    partKeys.includes(createManifestKey(revision, tableName));

  const root = valid[0]?.root;
  const newestRevision = revisions.find((revision) => hasManifest(revision, listName));
  // With intact roots, a manifest newer than both is left over from an interrupted commit.
  const isCurrentRootLost =
    !root || (unreadable.length > 0 && (newestRevision ?? 0) > root.revision);
  const currentRevision = isCurrentRootLost ? newestRevision : root.manifests[listName];
  if (currentRevision === undefined) return null;

  // Only a restore writes every table in one commit.
  const restoreRevision = revisions.find(
    (revision) =>
      revision <= currentRevision && TABLE_NAMES.every((name) => hasManifest(revision, name)),
  );
  return { from: restoreRevision ?? 0, to: currentRevision };
}

/**
 * Builds a valid snapshot from every readable part of a damaged store. It never writes.
 *
 * @throws NewerStoreError if a later release wrote the store.
 */
export async function salvageStore(store: KeyValueStore, exportedAt: Date): Promise<SalvageResult> {
  const roots = await readRoots(store);
  const partKeys = (await listStoredKeys(store)).filter(isPartKey);
  const parts = new PartLoader(store);

  const readableLists: Partial<Record<SnapshotListName, unknown[]>> = {};
  const gaps: SalvageGap[] = [];
  for (const listName of SNAPSHOT_LIST_NAMES) {
    const revisions = findRevisionRange(listName, partKeys, roots);
    if (!revisions) continue;
    const table = await salvageTable(parts, partKeys, listName, revisions);
    readableLists[listName] = table.records;
    gaps.push(...table.gaps);
  }

  const { lists, orphanedRecords } = repairLists(readableLists as SnapshotLists);
  const settings = roots.valid[0]?.root.settings;
  return {
    snapshot: createSnapshot(lists, settings ?? INITIAL_SETTINGS, exportedAt),
    orphanedRecords,
    gaps,
    hasSettings: settings !== undefined,
  };
}
