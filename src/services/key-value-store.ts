/** Persistent string storage. A batch is not atomic: a failed call may have applied part of it. */
export interface KeyValueStore {
  /** Returns one `[key, value]` pair per key. The value of a missing key is `null`. */
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
