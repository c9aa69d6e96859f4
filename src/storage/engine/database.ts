import type { Settings } from '@/models/settings/settings';
import type { KeyValueStore } from '@/services/key-value-store';

import { IncompleteDeletionError, StorageReadError } from './errors';
import { removeUnreferencedParts } from './garbage-collection';
import { getPartRevision, hasStoredData, isPartKey, listStoredKeys, ROOT_KEYS } from './keys';
import { PartLoader } from './part-loader';
import { createEmptyRoot, readRoots, type Root, type StoredRoots } from './root';
import { StoreReader } from './store-reader';
import { Transaction } from './transaction';
import { writeEntries, type ProgressListener } from './write-entries';

/** Long enough for the screen to render a commit and finish its animations. */
export const GARBAGE_COLLECTION_DELAY_MS = 1000;

/** Only the last instance opened on a store knows which of its parts are referenced. */
const latestDatabases = new WeakMap<KeyValueStore, Database>();

/**
 * Atomic commits on a key-value store without transactions. Parts are copy-on-write, and the root
 * is written last, so an interrupted commit has no visible effect.
 */
export class Database {
  private root: Root;
  /** The key that holds `root`; `null` while no root is stored. */
  private rootKey: string | null;
  /** Root keys with an unreadable value. The next commit overwrites them. */
  private unreadableRootKeys: string[];
  /** Every root that may be stored. A write that reported a failure may still have succeeded. */
  private retainedRoots: Root[];
  private parts: PartLoader;
  private queue: Promise<unknown> = Promise.resolve();
  private collectionTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly rootsBeingRead = new Map<StoreReader, Root>();
  private readonly listeners = new Set<() => void>();

  private constructor(
    private readonly store: KeyValueStore,
    { valid, unreadable }: StoredRoots,
    private lastRevision: number,
    /** While true, the store may hold salvageable parts that no readable root refers to. */
    private isAwaitingReplacement = false,
  ) {
    this.root = valid[0]?.root ?? createEmptyRoot(0);
    this.rootKey = valid[0]?.key ?? null;
    this.unreadableRootKeys = unreadable.map(({ key }) => key);
    this.retainedRoots = valid.map(({ root }) => root);
    this.parts = new PartLoader(store);
    latestDatabases.set(store, this);
  }

  /**
   * @throws StorageReadError if a root is unreadable, or if parts exist without a root.
   * @throws NewerStoreError if a later release wrote the store.
   */
  static async open(store: KeyValueStore): Promise<Database> {
    const roots = await readRoots(store);
    if (roots.unreadable[0]) throw roots.unreadable[0].error;
    if (roots.valid.length === 0 && (await hasStoredData(store))) {
      throw new StorageReadError(ROOT_KEYS.join(), new Error('Data exists without a root.'));
    }
    return new Database(store, roots, roots.valid[0]?.root.revision ?? 0);
  }

  /** Opens a damaged store, only to replace all of its data at the user's request. */
  static async openForReplacement(store: KeyValueStore): Promise<Database> {
    const roots = await readRoots(store);
    const partRevisions = (await listStoredKeys(store)).filter(isPartKey).map(getPartRevision);
    const lastRevision = Math.max(roots.valid[0]?.root.revision ?? 0, ...partRevisions);
    return new Database(store, roots, lastRevision, true);
  }

  get settings(): Settings {
    return this.root.settings;
  }

  /** Runs `query` on the current root. Commits made meanwhile do not affect it. */
  async read<Result>(query: (reader: StoreReader) => Result | Promise<Result>): Promise<Result> {
    const reader = new StoreReader(this.root, this.parts);
    this.rootsBeingRead.set(reader, this.root);
    try {
      return await query(reader);
    } finally {
      this.rootsBeingRead.delete(reader);
    }
  }

  /** Runs `change` after all earlier writes and commits it. If it throws, nothing is written. */
  write<Result>(
    change: (transaction: Transaction) => Result | Promise<Result>,
    onProgress?: ProgressListener,
  ): Promise<Result> {
    return this.enqueueWrite(async () => {
      const transaction = new Transaction(this.root, this.parts, this.allocateRevision());
      const result = await change(transaction);
      const nextRoot = transaction.buildRoot();
      if (nextRoot) {
        // Parts without a root mean damage, so the first commit stores an empty root before them.
        const isFirstCommit = this.rootKey === null && !this.isAwaitingReplacement;
        if (isFirstCommit) await this.writeRoot(this.root);
        await writeEntries(this.store, transaction.collectParts(), onProgress);
        await this.writeRoot(nextRoot);
        this.notifyListeners();
      }
      return result;
    });
  }

  /** Removes every key of the app. An interruption leaves the old data or an empty store. */
  deleteAllData(): Promise<void> {
    return this.enqueueWrite(async () => {
      const emptyRootKey = await this.writeRoot(createEmptyRoot(this.allocateRevision()));
      this.parts = new PartLoader(this.store);
      this.retainedRoots = [];
      try {
        const otherKeys = (await listStoredKeys(this.store)).filter((key) => key !== emptyRootKey);
        if (otherKeys.length > 0) await this.store.multiRemove(otherKeys);
        this.rootKey = null;
        await this.store.multiRemove([emptyRootKey]);
      } catch (error) {
        throw new IncompleteDeletionError(error);
      } finally {
        this.notifyListeners();
      }
    });
  }

  /** Calls `listener` after each commit. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Waits for the writes queued so far, then runs their garbage collection without its delay. */
  async waitUntilIdle(): Promise<void> {
    await this.queue;
    if (this.collectionTimer !== undefined) this.enqueueCollection();
    await this.queue;
  }

  /** A revision is not reused after a failure, because the failed commit's root may be stored. */
  private allocateRevision(): number {
    this.lastRevision += 1;
    return this.lastRevision;
  }

  private enqueueWrite<Result>(runWrite: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(() => {
      // A collection that fell due during this write would run directly after its commit.
      clearTimeout(this.collectionTimer);
      return runWrite();
    });
    this.queue = result.then(
      () => this.scheduleCollection(),
      // The store may be full, so the parts of a failed commit are removed before the next write.
      () => this.collectGarbage(),
    );
    return result;
  }

  private scheduleCollection(): void {
    this.collectionTimer = setTimeout(() => this.enqueueCollection(), GARBAGE_COLLECTION_DELAY_MS);
  }

  private enqueueCollection(): void {
    clearTimeout(this.collectionTimer);
    this.collectionTimer = undefined;
    this.queue = this.queue.then(() => this.collectGarbage());
  }

  private async collectGarbage(): Promise<void> {
    if (this.isAwaitingReplacement || latestDatabases.get(this.store) !== this) return;
    const roots = [...this.retainedRoots, ...this.rootsBeingRead.values()];
    // A failed collection only leaves unreferenced keys, which the next one removes.
    await removeUnreferencedParts(this.store, this.parts, roots).catch(() => undefined);
  }

  /** Makes `nextRoot` current and returns its key. */
  private async writeRoot(nextRoot: Root): Promise<string> {
    const nextKey = ROOT_KEYS.find((key) => key !== this.rootKey)!;
    const text = JSON.stringify(nextRoot);
    const keys = new Set([nextKey, ...this.unreadableRootKeys]);
    this.retainedRoots.push(nextRoot);
    await writeEntries(
      this.store,
      [...keys].map((key) => [key, text]),
    );
    this.retainedRoots = [this.root, nextRoot];
    this.root = nextRoot;
    this.rootKey = nextKey;
    this.unreadableRootKeys = [];
    this.isAwaitingReplacement = false;
    return nextKey;
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
