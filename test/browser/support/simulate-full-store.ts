import type { Page } from '@playwright/test';

/** Makes every write to the app's store fail until the page reloads. */
export function simulateFullStore(page: Page) {
  return page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota is exceeded.', 'QuotaExceededError');
    };
  });
}
