import { groupBy, sortBy } from '@/models/collections';
import type { SalvageGap } from '@/models/snapshot/salvage-report';
import type { SnapshotListName } from '@/models/snapshot/snapshot';

import { parseChunkKey } from '../engine/keys';
import type { PartLoader } from '../engine/part-loader';
import type { PartitionLocation } from '../engine/partition';

/** `to` is the revision of a table's current manifest. Parts before `from` hold replaced data. */
export type RevisionRange = { from: number; to: number };
type SalvagedTable = { records: unknown[]; gaps: SalvageGap[] };

const MONTH_PATTERN = /^\d{4}-\d{2}$/;

/** Finds the stored copies of each partition from the keys alone: by name, newest first. */
function findPartitionCopies(
  partKeys: readonly string[],
  listName: SnapshotListName,
  { from, to }: RevisionRange,
): Map<string, PartitionLocation[]> {
  const chunks = partKeys
    .flatMap((key) => parseChunkKey(key) ?? [])
    .filter(
      ({ tableName, revision }) => tableName === listName && revision >= from && revision <= to,
    );
  const chunksByCopy = groupBy(chunks, (chunk) => `${chunk.revision}:${chunk.partitionName}`);
  const copies = [...chunksByCopy.values()]
    .map((copyChunks) => {
      const { partitionName, revision } = copyChunks[0]!;
      return { name: partitionName, revision, chunkCount: copyChunks.length };
    })
    .sort((first, second) => second.revision - first.revision);
  return groupBy(copies, (copy) => copy.name);
}

async function readFirstReadable(
  parts: PartLoader,
  listName: SnapshotListName,
  copies: readonly PartitionLocation[],
): Promise<readonly unknown[] | null> {
  for (const copy of copies) {
    const records = await parts.readChunks(listName, copy).catch(() => null);
    if (records) return records;
  }
  return null;
}

/**
 * Reads what is readable of one table. Records from an earlier copy of a partition come last. Reads
 * run one at a time, because AsyncStorage merges concurrent reads and one bad value fails them all.
 */
export async function salvageTable(
  parts: PartLoader,
  partKeys: readonly string[],
  listName: SnapshotListName,
  revisions: RevisionRange,
): Promise<SalvagedTable> {
  const copiesByName = findPartitionCopies(partKeys, listName, revisions);
  const newestCopies = [...copiesByName.values()].map((copies) => copies[0]!);
  const partitions = await parts
    .loadManifest({ [listName]: revisions.to }, listName)
    .catch(() => sortBy(newestCopies, (copy) => copy.name));

  const currentRecordLists: (readonly unknown[])[] = [];
  const earlierRecordLists: (readonly unknown[])[] = [];
  const gaps: SalvageGap[] = [];
  for (const partition of partitions) {
    const records = await readFirstReadable(parts, listName, [partition]);
    if (records) {
      currentRecordLists.push(records);
      continue;
    }
    const earlierCopies = (copiesByName.get(partition.name) ?? []).filter(
      ({ revision }) => revision < partition.revision,
    );
    const earlierRecords = await readFirstReadable(parts, listName, earlierCopies);
    if (earlierRecords) earlierRecordLists.push(earlierRecords);
    const month = MONTH_PATTERN.test(partition.name) ? partition.name : null;
    gaps.push({ listName, month, hasEarlierCopy: earlierRecords !== null });
  }
  return { records: [...currentRecordLists, ...earlierRecordLists].flat(), gaps };
}
