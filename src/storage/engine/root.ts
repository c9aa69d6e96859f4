import { z } from 'zod';

import { deviceStateSchema, INITIAL_DEVICE_STATE } from '@/models/settings/device-state';
import { INITIAL_SETTINGS, settingsSchema } from '@/models/settings/settings';
import type { KeyValueStore } from '@/services/key-value-store';

import { NewerStoreError, StorageReadError } from './errors';
import { ROOT_KEYS } from './keys';
import { getParseOptions } from './parse-options';
import { TABLE_NAMES } from './tables';

export const STORE_VERSION = 1;

/** The revision that wrote each table's manifest. A table without an entry is empty. */
const manifestRevisionsSchema = z.partialRecord(z.enum(TABLE_NAMES), z.number().int());
export type ManifestRevisions = z.infer<typeof manifestRevisionsSchema>;

/** The state before the last commit that changed records. Its parts are still stored. */
const undoPointSchema = z.object({
  /** The revision of the commit that it reverts. */
  revision: z.number().int(),
  kind: z.enum(['change', 'restore', 'import']),
  manifests: manifestRevisionsSchema,
  /** `null` if the commit left the settings unchanged. */
  settings: settingsSchema.nullable(),
});
export type UndoPoint = z.infer<typeof undoPointSchema>;

const rootSchema = z.object({
  version: z.literal(STORE_VERSION),
  revision: z.number().int(),
  /** The last revision that changed the user's records, or a setting other than `lastBackupAt`. */
  dataRevision: z.number().int(),
  manifests: manifestRevisionsSchema,
  settings: settingsSchema,
  deviceState: deviceStateSchema,
  undoPoint: undoPointSchema.nullable(),
});
export type Root = z.infer<typeof rootSchema>;

export type StoredRoots = {
  /** Newest first. */
  valid: { key: string; root: Root }[];
  unreadable: { key: string; error: StorageReadError }[];
};

const versionSchema = z.object({ version: z.number() });

export function createEmptyRoot(revision: number): Root {
  return {
    version: STORE_VERSION,
    revision,
    dataRevision: revision,
    manifests: {},
    settings: INITIAL_SETTINGS,
    deviceState: INITIAL_DEVICE_STATE,
    undoPoint: null,
  };
}

async function readRoot(store: KeyValueStore, key: string): Promise<Root | null> {
  const [entry] = await store.multiGet([key]);
  const text = entry?.[1] ?? null;
  if (text === null) return null;
  const value: unknown = JSON.parse(text);
  if (versionSchema.parse(value).version > STORE_VERSION) throw new NewerStoreError();
  return rootSchema.parse(value, getParseOptions(1));
}

/** @throws NewerStoreError if either root has a version above `STORE_VERSION`. */
export async function readRoots(store: KeyValueStore): Promise<StoredRoots> {
  const roots: StoredRoots = { valid: [], unreadable: [] };
  await Promise.all(
    ROOT_KEYS.map(async (key) => {
      try {
        const root = await readRoot(store, key);
        if (root) roots.valid.push({ key, root });
      } catch (error) {
        if (error instanceof NewerStoreError) throw error;
        roots.unreadable.push({ key, error: new StorageReadError(key, error) });
      }
    }),
  );
  roots.valid.sort((first, second) => second.root.revision - first.root.revision);
  return roots;
}
