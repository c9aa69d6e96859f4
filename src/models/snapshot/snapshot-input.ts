import { z } from 'zod';

import { doseLogSchema } from '../doses/dose-log';
import { doseSkipSchema } from '../doses/dose-skip';
import { instantSchema } from '../field-schemas';
import { goalSchema } from '../goals/goal';
import { dailyNoteSchema } from '../health/daily-note';
import { healthEntrySchema } from '../health/health-entry';
import { compoundSchema } from '../protocol/compound';
import { routineSchema } from '../protocol/routine';
import { scheduleRowSchema } from '../protocol/schedule';
import { stackSchema } from '../protocol/stack';
import { settingsSchema } from '../settings/settings';
import { vialSchema } from '../vials/vial';
import { SNAPSHOT_FORMAT, SNAPSHOT_VERSION } from './snapshot';

/** A snapshot as a file may hold it. `completeSnapshot` derives the fields made optional here. */
export const snapshotInputSchema = z.object({
  format: z.literal(SNAPSHOT_FORMAT),
  version: z.literal(SNAPSHOT_VERSION),
  exportedAt: instantSchema,
  compounds: z.array(compoundSchema.partial({ color: true })),
  vials: z.array(vialSchema.partial({ isInUse: true })),
  schedules: z.array(scheduleRowSchema),
  routines: z.array(routineSchema),
  stacks: z.array(stackSchema),
  doseLogs: z.array(
    doseLogSchema.partial({ localDate: true, seriesId: true, dueDate: true, drawnAmount: true }),
  ),
  doseSkips: z.array(doseSkipSchema).default([]),
  healthEntries: z.array(healthEntrySchema),
  goals: z.array(goalSchema),
  dailyNotes: z.array(dailyNoteSchema),
  settings: settingsSchema,
});
export type SnapshotInput = z.infer<typeof snapshotInputSchema>;
