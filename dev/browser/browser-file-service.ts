import type { FileService, PdfDocument, PickedFile, TextFile } from '@/services/file-service';

const PRINT_FRAME_ID = 'print-frame';

async function shareTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** The frame stays until the next call, because `print()` does not block in every browser. */
async function sharePdf({ fileName, html }: PdfDocument): Promise<void> {
  removePrintFrame();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.title = fileName;
  frame.srcdoc = html;
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export const browserFileService: FileService = {
  shareTextFile,
  sharePdf,
  pickFile,
  deleteTemporaryFiles: removePrintFrame,
};
