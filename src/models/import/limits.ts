import { sumCounts } from '../collections';
import { UserFacingError } from '../errors';
import { MAX_SNAPSHOT_BYTES } from '../snapshot/snapshot';
import { mapBatches, type Task } from '../task';

export const MAX_FILE_BYTES = 20 * 1024 * 1024;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COMPOUND_COUNT = 200;
/** Covers a snapshot's settings and the envelope of a backup request. */
const RESERVED_SNAPSHOT_BYTES = 64 * 1024;

export function checkFileSize(byteCount: number): void {
  if (byteCount <= MAX_FILE_BYTES) return;
  throw new UserFacingError(
    'This file is larger than 20 MB. Split it into smaller files and import them one at a time.',
  );
}

export function checkRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new UserFacingError(
    'This file has more than 100,000 rows. Split it into smaller files and import them one at a time.',
  );
}

/** The store holds eight times `MAX_SNAPSHOT_BYTES`, so this check also keeps it under its cap. */
export function checkTotalSize(byteCount: number): void {
  if (byteCount <= MAX_SNAPSHOT_BYTES - RESERVED_SNAPSHOT_BYTES) return;
  throw new UserFacingError(
    'With this file, your data would pass 64 MB, the most that a backup can hold. Import a shorter period.',
  );
}

/** Measures `records` as UTF-8 JSON. */
export function* countJsonBytes(records: readonly unknown[]): Task<number> {
  const encoder = new TextEncoder();
  const counts = yield* mapBatches(
    records,
    (batch) => encoder.encode(JSON.stringify(batch)).length,
  );
  return sumCounts(counts);
}
