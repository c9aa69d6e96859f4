import { z } from 'zod';

import { checkIntegrity, checkRatings } from './check-integrity';
import { completeSnapshot } from './complete-snapshot';
import {
  MAX_SNAPSHOT_BYTES,
  SNAPSHOT_FORMAT,
  SNAPSHOT_LIST_NAMES,
  SNAPSHOT_VERSION,
  type Snapshot,
} from './snapshot';
import { createRecordError, InvalidSnapshotError, NewerSnapshotError } from './snapshot-errors';
import { snapshotInputSchema } from './snapshot-input';

const headerSchema = z.looseObject({ format: z.literal(SNAPSHOT_FORMAT), version: z.number() });

function createFieldError(
  file: Record<string, unknown>,
  path: PropertyKey[],
): InvalidSnapshotError {
  const [section, index, field] = path;
  const listName = SNAPSHOT_LIST_NAMES.find((name) => name === section);
  if (listName === undefined || typeof index !== 'number') {
    return new InvalidSnapshotError(
      `This backup can’t be used: “${path.join('.')}” is missing or invalid.`,
    );
  }
  const record = (file[listName] as unknown[])[index];
  const reason = field === undefined ? 'is damaged' : `has a missing or invalid “${String(field)}”`;
  return createRecordError(listName, index, record, reason);
}

/** @throws InvalidSnapshotError if `byteCount` exceeds `MAX_SNAPSHOT_BYTES`. */
export function checkSnapshotSize(byteCount: number): void {
  if (byteCount > MAX_SNAPSHOT_BYTES) {
    throw new InvalidSnapshotError('This is larger than 64 MB, the most that a backup can hold.');
  }
}

/**
 * Validates a decoded snapshot as a whole and fills in its defaults.
 *
 * @throws InvalidSnapshotError naming the first invalid record.
 * @throws NewerSnapshotError if `version` is above `SNAPSHOT_VERSION`.
 */
export function parseSnapshot(value: unknown): Snapshot {
  const header = headerSchema.safeParse(value);
  if (!header.success) throw new InvalidSnapshotError('This isn’t an Ebbline backup.');
  if (header.data.version > SNAPSHOT_VERSION) throw new NewerSnapshotError();

  const input = snapshotInputSchema.safeParse(value);
  if (!input.success) throw createFieldError(header.data, input.error.issues[0]?.path ?? []);
  const snapshot = completeSnapshot(input.data);
  checkIntegrity(snapshot);
  // The app's own exports and backups, which always have `doseSkips`, must restore with any rating
  // that the store held.
  const canBeAppExport = 'doseSkips' in header.data;
  if (!canBeAppExport) checkRatings(snapshot);
  return snapshot;
}

/** Parses JSON text, then validates it with `parseSnapshot`. */
export function parseSnapshotText(text: string): Snapshot {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch (cause) {
    throw new InvalidSnapshotError('This isn’t an Ebbline backup, or it is incomplete.', { cause });
  }
  return parseSnapshot(value);
}
