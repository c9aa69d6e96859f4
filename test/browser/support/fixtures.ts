import { test as baseTest, expect } from '@playwright/test';

import { servePreview } from '../../../dev/preview/serve-preview';

interface TestFixtures {
  /**
   * Patterns of the errors that a test causes on purpose, such as a failed request. Push to it in
   * the test. Any other uncaught exception or console error fails the test.
   */
  allowedErrors: RegExp[];
}

export const test = baseTest.extend<TestFixtures, { previewUrl: string }>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use) => {
      const server = await servePreview();
      await use(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, use) => use(previewUrl),
  allowedErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (event) => errors.push(event.error().stack || String(event.error())));
      context.on('console', (message) => {
        if (message.type() === 'error')
          errors.push(`${message.text()} (${message.location().url})`);
      });

      const patterns: RegExp[] = [];
      await use(patterns);

      const unexpectedErrors = errors.filter(
        (error) => !patterns.some((pattern) => pattern.test(error)),
      );
      expect(unexpectedErrors, 'page and console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
