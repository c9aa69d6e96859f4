import type { KeyValueStore } from '@/services/key-value-store';

/** Android writes a larger value, but cannot read it back. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;
/** iOS moves a value that shrinks to this length between files, and it is missing in between. */
const IOS_INLINE_LENGTH = 1024;

export type WriteFailure = {
  /** The zero-based index of the failing write, counted from now. Each key is one write. */
  writeIndex: number;
  /** The failing write is applied although it reports an error. */
  isApplied?: boolean;
  /** Every later write fails too, as after the process is killed. Defaults to true. */
  isCrash?: boolean;
};

/** An in-memory store with the limits of AsyncStorage on both platforms. Batches are not atomic. */
export class MemoryStore implements KeyValueStore {
  readonly entries: Map<string, string>;
  /** Reading any of these keys rejects. */
  readonly unreadableKeys = new Set<string>();
  capacityBytes = Infinity;
  /** The number of keys read. */
  readCount = 0;
  /** The number of keys set or removed. */
  writeCount = 0;
  writtenBytes = 0;
  private failure: WriteFailure | null = null;

  constructor(entries: Iterable<[string, string]> = []) {
    this.entries = new Map(entries);
  }

  /** Returns a store with the same entries and no failures, as after a restart. */
  clone() {
    return new MemoryStore(this.entries);
  }

  resetCounters() {
    this.readCount = 0;
    this.writeCount = 0;
    this.writtenBytes = 0;
  }

  /** Pass `null` to let writes succeed again. */
  setWriteFailure(failure: WriteFailure | null) {
    this.failure = failure && { ...failure };
  }

  countStoredBytes() {
    return [...this.entries.values()].reduce((total, value) => total + Buffer.byteLength(value), 0);
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => {
      this.readCount += 1;
      const value = this.entries.get(key) ?? null;
      if (this.unreadableKeys.has(key) || Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES) {
        throw new Error(`Cannot read key "${key}".`);
      }
      return [key, value] as const;
    });
  }

  async multiSet(entries: [string, string][]) {
    for (const [key, value] of entries) {
      const storedLength = this.entries.get(key)?.length ?? 0;
      if (storedLength > IOS_INLINE_LENGTH && value.length <= IOS_INLINE_LENGTH) {
        await this.runWrite(() => this.entries.delete(key));
      }
      await this.runWrite(() => this.setValue(key, value));
    }
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) await this.runWrite(() => this.entries.delete(key));
  }

  private setValue(key: string, value: string) {
    const addedBytes = Buffer.byteLength(value) - Buffer.byteLength(this.entries.get(key) ?? '');
    const hasCapacityLimit = Number.isFinite(this.capacityBytes);
    if (hasCapacityLimit && this.countStoredBytes() + addedBytes > this.capacityBytes) {
      throw new Error(`Writing key "${key}" exceeds capacityBytes ${this.capacityBytes}.`);
    }
    this.entries.set(key, value);
    this.writtenBytes += Buffer.byteLength(value);
  }

  private async runWrite(applyWrite: () => void) {
    this.writeCount += 1;
    const { failure } = this;
    if (failure?.writeIndex === 0) {
      if (failure.isApplied) applyWrite();
      this.failure = failure.isCrash === false ? null : { writeIndex: 0 };
      throw new Error('Injected write failure.');
    }
    if (failure) failure.writeIndex -= 1;
    applyWrite();
  }
}
