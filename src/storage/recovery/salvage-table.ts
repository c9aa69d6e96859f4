import type { SalvageGap } from '@/models/snapshot/salvage-report';
import type { SnapshotListName } from '@/models/snapshot/snapshot';

import type { PartLoader } from '../engine/part-loader';
import type { Partition } from '../engine/partition';

type SalvagedTable = { records: unknown[]; gaps: SalvageGap[] };

const MONTH_PATTERN = /^\d{4}-\d{2}$/;

async function readFirstReadable(
  parts: PartLoader,
  listName: SnapshotListName,
  partitions: readonly Partition[],
): Promise<readonly unknown[] | null> {
  for (const partition of partitions) {
    const records = await parts.loadRecords(listName, partition).catch(() => null);
    if (records) return records;
  }
  return null;
}

/**
 * Reads what is readable of one table. `revisions` lists its manifests, the current one first; the
 * others supply earlier copies of unreadable parts, whose records are returned last. Reads run one
 * at a time, because AsyncStorage merges concurrent reads and one bad value fails them all.
 */
export async function salvageTable(
  parts: PartLoader,
  listName: SnapshotListName,
  revisions: readonly number[],
): Promise<SalvagedTable> {
  const manifests: (readonly Partition[] | null)[] = [];
  for (const revision of revisions) {
    manifests.push(await parts.loadManifest({ [listName]: revision }, listName).catch(() => null));
  }
  const [newestManifest, ...earlierManifests] = manifests.filter((manifest) => manifest !== null);
  const gaps: SalvageGap[] = [];
  if (manifests[0] === null) {
    gaps.push({ listName, month: null, hasEarlierCopy: newestManifest !== undefined });
  }

  const currentRecordLists: (readonly unknown[])[] = [];
  const earlierRecordLists: (readonly unknown[])[] = [];
  for (const partition of newestManifest ?? []) {
    const records = await readFirstReadable(parts, listName, [partition]);
    if (records) {
      currentRecordLists.push(records);
      continue;
    }
    const earlierCopies = earlierManifests.flat().filter(({ name }) => name === partition.name);
    const earlierRecords = await readFirstReadable(parts, listName, earlierCopies);
    if (earlierRecords) earlierRecordLists.push(earlierRecords);
    const month = MONTH_PATTERN.test(partition.name) ? partition.name : null;
    gaps.push({ listName, month, hasEarlierCopy: earlierRecords !== null });
  }
  return { records: [...currentRecordLists, ...earlierRecordLists].flat(), gaps };
}
