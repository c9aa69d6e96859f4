import { z } from 'zod';

import { backupLinkSchema } from '../backup/backup-link';
import { instantSchema, localDateSchema } from '../field-schemas';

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
