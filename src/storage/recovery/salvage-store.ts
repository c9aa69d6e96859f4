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
import { TABLE_NAMES } from '../engine/tables';
import { salvageTable } from './salvage-table';

/** Returns the last revision that wrote every table. Earlier parts hold data that it replaced. */
function findLastReplacement(partKeys: ReadonlySet<string>): number {
  const revisions = [...new Set([...partKeys].map(getPartRevision))].filter((revision) =>
    TABLE_NAMES.every((tableName) => partKeys.has(createManifestKey(revision, tableName))),
  );
  return Math.max(0, ...revisions);
}

/** Lists the revisions of a table's manifests, from the current one back. */
function listManifestRevisions(
  listName: SnapshotListName,
  partKeys: ReadonlySet<string>,
  { valid, unreadable }: StoredRoots,
): number[] {
  const storedRevisions = [...partKeys]
    .filter((key) => key === createManifestKey(getPartRevision(key), listName))
    .map(getPartRevision)
    .sort((first, second) => second - first);
  const [newestRevision = 0] = storedRevisions;
  const root = valid[0]?.root;
  // With intact roots, a manifest newer than both is left over from an interrupted commit.
  const isCurrentRootLost = !root || (unreadable.length > 0 && newestRevision > root.revision);
  const currentRevision = isCurrentRootLost ? storedRevisions[0] : root.manifests[listName];
  if (currentRevision === undefined) return [];

  const lastReplacement = findLastReplacement(partKeys);
  const earlierRevisions = storedRevisions.filter(
    (revision) => revision < currentRevision && revision >= lastReplacement,
  );
  return [currentRevision, ...earlierRevisions];
}

/**
 * Builds a valid snapshot from every readable part of a damaged store. It never writes.
 *
 * @throws NewerStoreError if a later release wrote the store.
 */
export async function salvageStore(store: KeyValueStore, exportedAt: Date): Promise<SalvageResult> {
  const roots = await readRoots(store);
  const partKeys = new Set((await listStoredKeys(store)).filter(isPartKey));
  const parts = new PartLoader(store);

  const readableLists: Partial<Record<SnapshotListName, unknown[]>> = {};
  const gaps: SalvageGap[] = [];
  for (const listName of SNAPSHOT_LIST_NAMES) {
    const revisions = listManifestRevisions(listName, partKeys, roots);
    const table = await salvageTable(parts, listName, revisions);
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
