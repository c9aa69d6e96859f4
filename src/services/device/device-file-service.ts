import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileService, PdfDocument, PickedFile, TextFile } from '../file-service';

const EXPORT_DIRECTORY_NAME = 'Exports';
/** The other two are where expo-document-picker and expo-print write on both platforms. */
const TEMPORARY_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];
const RETENTION_MS = 60 * 60 * 1000;
/** In points. Android ignores this option and uses the document's `@page` rule. */
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

function listTemporaryEntries(): (Directory | File)[] {
  return TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name))
    .filter((directory) => directory.exists)
    .flatMap((directory) => directory.list());
}

function deleteTemporaryFiles(): void {
  listTemporaryEntries().forEach((entry) => entry.delete());
}

/** Runs at launch and before each export. A failure is retried then, and must block neither. */
function deleteExpiredFiles(): void {
  const cutoffTime = Date.now() - RETENTION_MS;
  try {
    listTemporaryEntries()
      .filter((entry) => (entry.info().modificationTime ?? 0) < cutoffTime)
      .forEach((entry) => entry.delete());
  } catch (error) {
    console.warn('Failed to delete expired temporary files.', error);
  }
}

async function shareFile(
  fileName: string,
  mimeType: string,
  writeContent: (file: File) => void | Promise<void>,
): Promise<void> {
  deleteExpiredFiles();
  // One directory per export, so that a repeated fileName never overwrites a file being read.
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, fileName);
    await writeContent(file);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    directory.delete();
    throw error;
  }
  // On iOS, shareAsync resolves when the receiver has finished. On Android it resolves on the
  // chooser's activity result, and the receiver may open the content URI later, so the file
  // stays for RETENTION_MS.
  if (Platform.OS === 'ios') directory.delete();
}

function shareTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  return shareFile(fileName, mimeType, (file) => file.write(text));
}

function sharePdf({ fileName, html }: PdfDocument): Promise<void> {
  return shareFile(fileName, 'application/pdf', async (file) => {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    await new File(uri).move(file);
  });
}

async function pickFile(): Promise<PickedFile | null> {
  // No MIME type filter: document providers report CSV and JSON under inconsistent types.
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (!asset) return null;

  const cachedCopy = new File(asset.uri);
  let content: Promise<Uint8Array> | undefined;
  return {
    name: asset.name,
    byteCount: cachedCopy.size,
    readBytes(): Promise<Uint8Array> {
      content ??= cachedCopy.bytes().finally(() => cachedCopy.delete());
      return content;
    },
  };
}

export function createDeviceFileService(): FileService {
  deleteExpiredFiles();
  return { shareTextFile, sharePdf, pickFile, deleteTemporaryFiles };
}
