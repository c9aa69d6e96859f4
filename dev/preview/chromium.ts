import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
} satisfies BrowserContextOptions;

/** Returns `CHROMIUM_PATH` if it is set, and otherwise the first Chromium or Chrome on `PATH`. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
