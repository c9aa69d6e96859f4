import { z } from 'zod';

import { instantSchema, localDateSchema } from '../field-schemas';

/** Ties this phone's data to a cloud backup. Set by a backup or a cloud restore. */
const backupLinkSchema = z.object({
  email: z.string(),
  /** The server revision that the local data descends from. */
  baseRevision: z.number().int(),
  /** The store's `dataRevision` that the server holds. */
  dataRevision: z.number().int(),
});
export type BackupLink = z.infer<typeof backupLinkSchema>;

/** The edited dates of the pending, or else the last, refresh of the stored daily notes. */
const noteRefreshSchema = z.object({
  from: localDateSchema,
  to: localDateSchema,
  isPending: z.boolean(),
});

/** State that is committed with the data but is not part of a snapshot. */
export const deviceStateSchema = z.object({
  lastExportAt: instantSchema.nullable().default(null),
  backupLink: backupLinkSchema.nullable().default(null),
  noteRefresh: noteRefreshSchema.nullable().default(null),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

export const INITIAL_DEVICE_STATE: DeviceState = deviceStateSchema.parse({});
