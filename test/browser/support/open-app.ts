import type { Page } from '@playwright/test';

import { openRoute } from '../../../dev/preview/open-route';
import type { SampleSize } from '../../../dev/samples/sample-size';

/** A Thursday. Pages run in UTC unless a test sets `timezoneId`. */
export const DEFAULT_NOW = '2027-01-07T09:00:00.000Z';

const SEED_URL = '/seed.json';

interface OpenAppOptions {
  route?: string;
  /** Loaded through `?seed=`. Fields that have a default may be omitted. */
  snapshot?: unknown;
  sample?: SampleSize;
  /** The initial time of the page's clock, which keeps running. */
  now?: string | number | Date;
}

/** Opens the preview. Without `snapshot` or `sample`, the app starts as a fresh install. */
export async function openApp(
  page: Page,
  { route = '/', snapshot, sample, now = DEFAULT_NOW }: OpenAppOptions = {},
) {
  await page.clock.install({ time: now });
  const seed = snapshot === undefined ? undefined : SEED_URL;
  if (seed) await page.route(seed, (request) => request.fulfill({ json: snapshot }));
  await openRoute(page, route, { seed, sample });
}
