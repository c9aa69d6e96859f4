import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';

import { findChromium, PHONE_CONTEXT_OPTIONS } from './chromium';
import { servePreview } from './serve-preview';

/** Opens a phone-sized page that has its own empty storage. */
export type PageFactory = (options?: BrowserContextOptions) => Promise<Page>;

/** Starts the preview server and Chromium, runs `task`, and stops both. */
export async function runPreviewSession<Result>(
  task: (createPage: PageFactory) => Promise<Result>,
): Promise<Result> {
  const server = await servePreview();
  try {
    const browser = await chromium.launch({ executablePath: findChromium() });
    return await task((options) =>
      browser.newPage({ ...PHONE_CONTEXT_OPTIONS, baseURL: server.url, ...options }),
    ).finally(() => browser.close());
  } finally {
    server.close();
  }
}
