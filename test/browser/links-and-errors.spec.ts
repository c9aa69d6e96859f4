import type { Page } from '@playwright/test';

import { makeSnapshot } from '../support/builders';
import { expect, openApp, test } from './support';

for (const route of [
  '/settings',
  '/compound/new',
  '/today',
  '/recovery',
  '/_sitemap',
  '/unknown',
]) {
  test(`${route} on a fresh install shows the disclaimer`, async ({ page }) => {
    await openApp(page, { route });

    await expect(page.getByRole('button', { name: 'I understand and accept' })).toBeVisible();
  });
}

for (const route of ['/unknown/page', '/_sitemap']) {
  test(`${route} is not found and leads to Today`, async ({ page }) => {
    await openApp(page, { route, snapshot: makeSnapshot() });
    await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();

    await page.getByRole('button', { name: 'Go to Today' }).click();

    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  });
}

/** Makes every screen that formats a date throw. The handle's function reverts that. */
function breakDateFormatting(page: Page) {
  return page.evaluateHandle(() => {
    const { DateTimeFormat } = Intl;
    Object.assign(Intl, {
      DateTimeFormat: function throwError() {
        throw new Error('Injected render failure.');
      },
    });
    return () => void Object.assign(Intl, { DateTimeFormat });
  });
}

test('a screen that throws offers a way back and a retry', async ({ page, allowedErrors }) => {
  allowedErrors.push(/Injected render failure/);
  await openApp(page, { route: '/unknown', snapshot: makeSnapshot() });
  const revertHandle = await breakDateFormatting(page);

  await page.getByRole('button', { name: 'Go to Today' }).click();
  await expect(page.getByRole('button', { name: 'Go back' })).toBeVisible();
  await revertHandle.evaluate((revertFailure) => revertFailure());
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
