import type { Page } from '@playwright/test';

import { makeSnapshot } from '../support/builders';
import { makePopulatedSnapshot } from '../support/populated-database';
import { expect, expectAccessible, openApp, test } from './support';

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

const UNKNOWN_ID_ROUTES = {
  '/compound/unknown/edit': 'Compound not found',
  '/compound/unknown/history': 'Compound not found',
  '/compound/unknown/recount': 'Compound not found',
  '/compound/unknown/schedule': 'Compound not found',
  '/compound/unknown/vial': 'Compound not found',
  '/compound/compound-a/recount': 'Vial not found',
  '/compound/compound-a/vial?vialId=unknown': 'Vial not found',
  '/compound/compound-a/schedule?scheduleId=unknown': 'Schedule not found',
  '/day/unknown': 'Day not found',
  '/goals/edit?id=unknown': 'Goal not found',
  '/library/constructor': 'Entry not found',
  '/routines/edit?id=unknown': 'Routine not found',
  '/site/constructor': 'Site not found',
  '/stacks/edit?id=unknown': 'Stack not found',
};

for (const [route, title] of Object.entries(UNKNOWN_ID_ROUTES)) {
  test(`${route} shows "${title}" and a way back`, async ({ page }) => {
    await openApp(page, { route, snapshot: makePopulatedSnapshot() });
    await expect(page.getByRole('heading', { name: title })).toBeVisible();

    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(page.getByRole('heading', { name: /not found/ })).toHaveCount(0);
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
  await expectAccessible(page);
  await revertHandle.evaluate((revertFailure) => revertFailure());
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
