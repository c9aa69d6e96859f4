import type { KeyValueStore } from '@/services/key-value-store';

import { createManifestKey, isPartKey, listStoredKeys } from './keys';
import type { PartLoader } from './part-loader';
import { listChunkKeys } from './partition';
import type { Root } from './root';
import { TABLE_NAMES } from './tables';

async function collectReferencedKeys(
  parts: PartLoader,
  roots: readonly Root[],
): Promise<Set<string>> {
  const keys = new Set<string>();
  const manifestSets = roots.flatMap((root) => [root.manifests, root.undoPoint?.manifests ?? {}]);
  for (const manifests of manifestSets) {
    for (const tableName of TABLE_NAMES) {
      const revision = manifests[tableName];
      if (revision === undefined) continue;
      const manifestKey = createManifestKey(revision, tableName);
      if (keys.has(manifestKey)) continue;
      keys.add(manifestKey);
      for (const partition of await parts.loadManifest(manifests, tableName)) {
        for (const key of listChunkKeys(tableName, partition)) keys.add(key);
      }
    }
  }
  return keys;
}

/** Removes the parts that none of `roots` refers to. Removes nothing if a manifest is unreadable. */
export async function removeUnreferencedParts(
  store: KeyValueStore,
  parts: PartLoader,
  roots: readonly Root[],
): Promise<void> {
  const storedKeys = await listStoredKeys(store);
  const referencedKeys = await collectReferencedKeys(parts, roots);
  const garbageKeys = storedKeys.filter((key) => isPartKey(key) && !referencedKeys.has(key));
  if (garbageKeys.length > 0) await store.multiRemove(garbageKeys);
}
