import { checkSnapshotSize, parseSnapshotText } from '@/models/snapshot/parse-snapshot';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { toLocalDate } from '@/models/time/local-date';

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
  // Expo installs TextDecoder on Hermes. It drops a leading byte order mark.
  return parseSnapshotText(new TextDecoder().decode(await file.readBytes()));
}

/** Opens the share sheet with `snapshot` as `<namePrefix>-<export date>.json`. */
export function shareSnapshotFile(
  files: FileService,
  snapshot: Snapshot,
  namePrefix: string,
): Promise<void> {
  return files.shareTextFile({
    fileName: `${namePrefix}-${toLocalDate(new Date(snapshot.exportedAt))}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(snapshot),
  });
}
