import { groupBy } from '@/models/collections';
import { UserFacingError } from '@/models/errors';
import { deviceStateSchema, type DeviceState } from '@/models/settings/device-state';
import { settingsSchema, type Settings } from '@/models/settings/settings';
import { getEarlierDate, getLaterDate, type LocalDate } from '@/models/time/local-date';

import { createManifestKey } from './keys';
import { findPartition, putPartition, removePartition } from './manifest';
import { getParseOptions } from './parse-options';
import type { PartLoader } from './part-loader';
import { encodePartition, type Partition } from './partition';
import { applyChanges, type RecordChanges } from './record-changes';
import type { Root, UndoPoint } from './root';
import { StoreReader } from './store-reader';
import { TABLES, type TableName, type TableRecords } from './tables';

type StagedPartition = { records: readonly unknown[]; entries: [string, string][] };

function isSameUserSettings(first: Settings, second: Settings): boolean {
  const serializeSettings = (settings: Settings): string =>
    JSON.stringify({ ...settings, lastBackupAt: null });
  return serializeSettings(first) === serializeSettings(second);
}

/**
 * Stages changes in memory for one atomic commit, and reads them back. Await each change before
 * starting the next.
 */
export class Transaction extends StoreReader {
  /** Labels the undo point of this commit; `null` makes the commit irreversible. */
  undoKind: UndoPoint['kind'] | null = 'change';

  private readonly stagedManifests = new Map<TableName, readonly Partition[]>();
  private readonly stagedPartitions = new WeakMap<Partition, StagedPartition>();

  constructor(
    private readonly baseRoot: Root,
    parts: PartLoader,
    readonly revision: number,
  ) {
    super(baseRoot, parts);
  }

  override async listPartitions(tableName: TableName): Promise<readonly Partition[]> {
    return this.stagedManifests.get(tableName) ?? super.listPartitions(tableName);
  }

  override readPartition<Name extends TableName>(
    tableName: Name,
    partition: Partition,
  ): Promise<readonly TableRecords[Name][]> {
    const staged = this.stagedPartitions.get(partition);
    if (!staged) return super.readPartition(tableName, partition);
    return Promise.resolve(staged.records as readonly TableRecords[Name][]);
  }

  /** Validates `put`, so that a commit never stores a record that a later read would reject. */
  async changeRecords<Name extends TableName>(
    tableName: Name,
    { remove = [], put = [] }: RecordChanges<TableRecords[Name]>,
  ): Promise<void> {
    const { schema, getId, getPartitionName, getNoteDate } = TABLES[tableName];
    const removals = groupBy(remove, getPartitionName);
    const puts = groupBy(schema.parse(put, getParseOptions(put.length)), getPartitionName);
    for (const name of new Set([...removals.keys(), ...puts.keys()])) {
      const manifest = await this.listPartitions(tableName);
      const partition = findPartition(manifest, name);
      const storedRecords = partition ? await this.readPartition(tableName, partition) : [];
      const changes = { remove: removals.get(name), put: puts.get(name) };
      this.stagePartition(tableName, manifest, name, applyChanges(storedRecords, changes, getId));
    }
    if (getNoteDate) this.queueNoteRefresh([...remove, ...put].map(getNoteDate));
  }

  /** Replaces a table with already validated `records`, without reading what it held. */
  async replaceTable<Name extends TableName>(
    tableName: Name,
    records: readonly TableRecords[Name][],
  ): Promise<void> {
    this.stagedManifests.set(tableName, []);
    for (const [name, group] of groupBy(records, TABLES[tableName].getPartitionName)) {
      this.stagePartition(tableName, await this.listPartitions(tableName), name, group);
    }
  }

  updateSettings(changes: Partial<Settings>): void {
    this.root = { ...this.root, settings: settingsSchema.parse({ ...this.settings, ...changes }) };
  }

  updateDeviceState(changes: Partial<DeviceState>): void {
    const deviceState = deviceStateSchema.parse(
      { ...this.deviceState, ...changes },
      getParseOptions(1),
    );
    this.root = { ...this.root, deviceState };
  }

  /** Reverts the commit at `revision`, which must be the last one that changed records. */
  revertCommit(revision: number): void {
    const { undoPoint } = this.root;
    if (undoPoint?.revision !== revision) {
      throw new UserFacingError('This can’t be undone any more, because something changed since.');
    }
    const settings = undoPoint.settings ?? this.settings;
    this.root = { ...this.root, manifests: undoPoint.manifests, settings };
    this.undoKind = null;
    // The restored manifests predate the last refresh of the daily notes, so it must run again.
    const { noteRefresh } = this.deviceState;
    if (noteRefresh) this.queueNoteRefresh([noteRefresh.from, noteRefresh.to]);
  }

  /** Returns the root that commits the staged changes, or `null` if there are none. */
  buildRoot(): Root | null {
    const { baseRoot, revision } = this;
    if (this.root === baseRoot && this.stagedManifests.size === 0) return null;

    const stagedTableNames = [...this.stagedManifests.keys()];
    const manifests = { ...this.root.manifests };
    for (const tableName of stagedTableNames) manifests[tableName] = revision;

    // Daily notes are derived, so storing one is not a change by the user.
    const hasRecordChanges =
      this.root.manifests !== baseRoot.manifests ||
      stagedTableNames.some((tableName) => tableName !== 'dailyNotes');
    const hasDataChanges =
      hasRecordChanges || !isSameUserSettings(baseRoot.settings, this.settings);
    return {
      ...this.root,
      revision,
      manifests,
      dataRevision: hasDataChanges ? revision : baseRoot.dataRevision,
      undoPoint: hasRecordChanges ? this.buildUndoPoint() : baseRoot.undoPoint,
    };
  }

  /** Returns the parts to write before the root, and caches their decoded values. */
  collectParts(): [string, string][] {
    const entries: [string, string][] = [];
    for (const [tableName, manifest] of this.stagedManifests) {
      for (const partition of manifest) {
        const staged = this.stagedPartitions.get(partition);
        if (!staged) continue;
        entries.push(...staged.entries);
        this.parts.cacheRecords(tableName, partition, staged.records);
      }
      const manifestKey = createManifestKey(this.revision, tableName);
      entries.push([manifestKey, JSON.stringify(manifest)]);
      this.parts.cacheManifest(manifestKey, manifest);
    }
    return entries;
  }

  /** Extends the pending range of `deviceState.noteRefresh` to include `editedDates`. */
  private queueNoteRefresh(editedDates: readonly LocalDate[]): void {
    if (editedDates.length === 0) return;
    const { noteRefresh } = this.deviceState;
    const dates = noteRefresh?.isPending
      ? [...editedDates, noteRefresh.from, noteRefresh.to]
      : editedDates;
    const range = { from: dates.reduce(getEarlierDate), to: dates.reduce(getLaterDate) };
    this.updateDeviceState({ noteRefresh: { ...range, isPending: true } });
  }

  private buildUndoPoint(): UndoPoint | null {
    if (this.undoKind === null) return null;
    const { manifests, settings } = this.baseRoot;
    return {
      revision: this.revision,
      kind: this.undoKind,
      manifests,
      settings: settings === this.settings ? null : settings,
    };
  }

  /** Stages `manifest` with `records` as its partition `name`, which is removed if they are empty. */
  private stagePartition<Name extends TableName>(
    tableName: Name,
    manifest: readonly Partition[],
    name: string,
    records: readonly TableRecords[Name][],
  ): void {
    if (records.length === 0) {
      this.stagedManifests.set(tableName, removePartition(manifest, name));
      return;
    }
    const { partition, entries } = encodePartition(tableName, name, records, this.revision);
    this.stagedPartitions.set(partition, { records, entries });
    this.stagedManifests.set(tableName, putPartition(manifest, partition));
  }
}
