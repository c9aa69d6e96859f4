import { concatLists } from '@/models/collections';
import type { KeyValueStore } from '@/services/key-value-store';

import { StorageReadError } from './errors';
import { createManifestKey } from './keys';
import { parseManifest } from './manifest';
import { getParseOptions } from './parse-options';
import { listChunkKeys, type Partition, type PartitionLocation } from './partition';
import type { ManifestRevisions } from './root';
import { TABLES, type TableName, type TableRecords } from './tables';

const MAX_CACHED_MANIFESTS = 32;
const MAX_CACHED_PARTITIONS = 40;

/** A least-recently-used cache of reads. A failed read is evicted, so it can be retried. */
class ReadCache {
  private readonly reads = new Map<string, Promise<unknown>>();

  constructor(private readonly capacity: number) {}

  getOrLoad<Value>(key: string, loadValue: () => Promise<Value>): Promise<Value> {
    const read =
      this.reads.get(key) ??
      loadValue().catch((error: unknown) => {
        this.reads.delete(key);
        throw new StorageReadError(key, error);
      });
    // A Map iterates in insertion order, so reinserting marks the key as most recently used.
    this.reads.delete(key);
    this.reads.set(key, read);
    if (this.reads.size > this.capacity) this.reads.delete(this.reads.keys().next().value!);
    return read as Promise<Value>;
  }
}

/** Reads, validates and caches parts. Parts are immutable, so a cached one is never stale. */
export class PartLoader {
  private readonly manifests = new ReadCache(MAX_CACHED_MANIFESTS);
  private readonly partitions = new ReadCache(MAX_CACHED_PARTITIONS);
  private readRecordCount = 0;

  constructor(private readonly store: KeyValueStore) {}

  async loadManifest(
    manifests: ManifestRevisions,
    tableName: TableName,
  ): Promise<readonly Partition[]> {
    const revision = manifests[tableName];
    if (revision === undefined) return [];
    const key = createManifestKey(revision, tableName);
    return this.manifests.getOrLoad(key, async () => parseManifest(await this.readArrays([key])));
  }

  loadRecords<Name extends TableName>(
    tableName: Name,
    partition: Partition,
  ): Promise<readonly TableRecords[Name][]> {
    const keys = listChunkKeys(tableName, partition);
    return this.partitions.getOrLoad(keys.join(), async () => {
      const records = await this.readChunks(tableName, partition);
      if (records.length !== partition.recordCount) {
        throw new Error(`Expected ${partition.recordCount} records, found ${records.length}.`);
      }
      return records;
    });
  }

  /** Reads and validates a partition's chunks, bypassing the cache and the manifest's count. */
  async readChunks<Name extends TableName>(
    tableName: Name,
    location: PartitionLocation,
  ): Promise<TableRecords[Name][]> {
    const records = await this.readArrays(listChunkKeys(tableName, location));
    this.readRecordCount += records.length;
    return TABLES[tableName].schema.parse(records, getParseOptions(this.readRecordCount));
  }

  /** Caches a manifest that was just written, which saves reading it back. */
  cacheManifest(key: string, manifest: readonly Partition[]): void {
    void this.manifests.getOrLoad(key, async () => manifest);
  }

  /** Caches records that were just written, which saves reading them back. */
  cacheRecords(tableName: TableName, partition: Partition, records: readonly unknown[]): void {
    void this.partitions.getOrLoad(listChunkKeys(tableName, partition).join(), async () => records);
  }

  /** Reads the JSON array under each key and concatenates them. */
  private async readArrays(keys: readonly string[]): Promise<unknown[]> {
    const entries = await this.store.multiGet(keys);
    const arrays = entries.map(([key, text]) => {
      if (text === null) throw new Error(`Key "${key}" has no value.`);
      return JSON.parse(text) as unknown[];
    });
    return concatLists(arrays);
  }
}
