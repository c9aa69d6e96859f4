import { readFile } from 'node:fs/promises';

import type { FileChooser, Page } from '@playwright/test';

/** The print frame's sandbox blocks the clock script that Playwright injects into every frame. */
export const PRINT_FRAME_ERROR = /Blocked script execution in 'about:srcdoc'/;

/** Presses the button named `buttonName`, and answers its file picker with `file`. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooser).setFiles(file);
}

/** Presses the button named `buttonName`, and returns the file that it shares. */
export async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return makeFile(download.suggestedFilename(), await readFile(await download.path()));
}

export function makeFile(name: string, content: string | Buffer) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}
