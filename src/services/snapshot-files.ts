import { decodeUtf8 } from '@/models/decode-utf8';
import { checkSnapshotSize, parseSnapshotText } from '@/models/snapshot/parse-snapshot';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { InvalidSnapshotError } from '@/models/snapshot/snapshot-errors';
import { getLocalDate } from '@/models/time/local-date';

import type { FileService } from './file-service';

/**
 * Lets the user pick a file and validates it. Resolves to `null` if they cancel.
 *
 * @throws InvalidSnapshotError, before reading the content if the file exceeds the size limit.
 * @throws NewerSnapshotError if a later release wrote the file.
 */
export async function pickSnapshotFile(files: FileService): Promise<Snapshot | null> {
  const file = await files.pickFile();
  if (!file) return null;
  checkSnapshotSize(file.byteCount);
  const text = decodeUtf8(await file.readBytes());
  if (text === null) {
    throw new InvalidSnapshotError('This isn’t an Ebbline backup, or it wasn’t saved as UTF-8.');
  }
  return parseSnapshotText(text);
}

/** Opens the share sheet with `snapshot` as `<namePrefix>-<export date>.json`. */
export function shareSnapshotFile(
  files: FileService,
  snapshot: Snapshot,
  namePrefix: string,
): Promise<void> {
  return files.shareTextFile({
    fileName: `${namePrefix}-${getLocalDate(new Date(snapshot.exportedAt))}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(snapshot),
  });
}
