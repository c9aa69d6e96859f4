export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface PdfDocument {
  fileName: string;
  html: string;
}

export interface PickedFile {
  name: string;
  /** Known before the content is read, so that the caller can refuse an oversized file. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Moves files in and out of the app through the system's share sheet and file picker. */
export interface FileService {
  shareTextFile(file: TextFile): Promise<void>;
  sharePdf(document: PdfDocument): Promise<void>;
  /** Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every exported or picked file that is still in the app's cache. */
  deleteTemporaryFiles(): void;
}
