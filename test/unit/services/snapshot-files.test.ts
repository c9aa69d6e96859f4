import { MAX_SNAPSHOT_BYTES } from '@/models/snapshot/snapshot';
import type { FileService, PickedFile } from '@/services/file-service';
import { pickSnapshotFile } from '@/services/snapshot-files';

import { makeCompound, makeSnapshot } from '../../support/builders';

function makeFileService(file: PickedFile | null): FileService {
  return {
    pickFile: async () => file,
    shareTextFile: jest.fn(),
    sharePdf: jest.fn(),
    deleteTemporaryFiles: jest.fn(),
  };
}

test('a file with a byte order mark and non-ASCII text is read unchanged', async () => {
  const snapshot = makeSnapshot({ compounds: [makeCompound({ name: 'β-Alanin 注射' })] });
  const bytes = Buffer.from(`\ufeff${JSON.stringify(snapshot)}`);
  const files = makeFileService({
    name: 'a.json',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });

  expect(await pickSnapshotFile(files)).toEqual(snapshot);
});

test('a file in another encoding is refused', async () => {
  const snapshot = makeSnapshot({ compounds: [makeCompound({ name: 'Caféine' })] });
  const bytes = Buffer.from(JSON.stringify(snapshot), 'latin1');
  const files = makeFileService({
    name: 'a.json',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });

  await expect(pickSnapshotFile(files)).rejects.toThrow('UTF-8');
});

test('an oversized file is refused before it is read', async () => {
  const readBytes = jest.fn();
  const files = makeFileService({ name: 'a.json', byteCount: MAX_SNAPSHOT_BYTES + 1, readBytes });

  await expect(pickSnapshotFile(files)).rejects.toThrow('larger than 64 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

test('cancelling the picker yields null', async () => {
  expect(await pickSnapshotFile(makeFileService(null))).toBeNull();
});
