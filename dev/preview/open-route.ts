import type { Page } from '@playwright/test';

import type { SampleSize } from '../samples/sample-size';

export interface SeedParameters {
  /** The URL of a snapshot. */
  seed?: string;
  sample?: SampleSize;
}

/** Navigates to `route`, which may have a query string, and waits until the app renders text. */
export async function openRoute(
  page: Page,
  route: string,
  { seed, sample }: SeedParameters = {},
): Promise<void> {
  const [pathname, query] = route.split('?');
  const parameters = new URLSearchParams(query);
  if (seed) parameters.set('seed', seed);
  if (sample) parameters.set('sample', sample);

  await page.goto(parameters.size > 0 ? `${pathname}?${parameters}` : route);
  await page.locator('body > div').filter({ hasText: /\S/ }).first().waitFor({ state: 'attached' });
}
