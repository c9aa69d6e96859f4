import type { KeyValueStore } from '@/services/key-value-store';

/** Every key of the app starts with this, so that deleting all data finds it. */
export const KEY_PREFIX = 'ebbline:';
const PART_PREFIX = `${KEY_PREFIX}part:`;

/** Commits alternate between the two keys, so the current root is never overwritten. */
export const ROOT_KEYS: readonly string[] = [`${KEY_PREFIX}root:a`, `${KEY_PREFIX}root:b`];

export function createManifestKey(revision: number, tableName: string): string {
  return `${PART_PREFIX}${revision}:${tableName}`;
}

export function createChunkKey(
  revision: number,
  tableName: string,
  partitionName: string,
  chunkIndex: number,
): string {
  return `${createManifestKey(revision, tableName)}:${partitionName}:${chunkIndex}`;
}

type ChunkKeyFields = { revision: number; tableName: string; partitionName: string };

/** Returns `null` if `partKey` is the key of a manifest. */
export function parseChunkKey(partKey: string): ChunkKeyFields | null {
  const [revision, tableName, partitionName] = partKey.slice(PART_PREFIX.length).split(':');
  return tableName && partitionName
    ? { revision: Number(revision), tableName, partitionName }
    : null;
}

/** A part is a manifest or a chunk. Its value never changes once a root refers to it. */
export function isPartKey(key: string): boolean {
  return key.startsWith(PART_PREFIX);
}

export function getPartRevision(partKey: string): number {
  return Number.parseInt(partKey.slice(PART_PREFIX.length), 10);
}

export async function listStoredKeys(store: KeyValueStore): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

export async function hasStoredData(store: KeyValueStore): Promise<boolean> {
  return (await listStoredKeys(store)).some((key) => isPartKey(key) || ROOT_KEYS.includes(key));
}
