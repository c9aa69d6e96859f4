import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Page } from '@playwright/test';
import { z } from 'zod';

import { PHONE_CONTEXT_OPTIONS } from './preview/chromium';
import { openRoute } from './preview/open-route';
import { runPreviewSession, type PageFactory } from './preview/preview-session';
import { SAMPLE_SIZES } from './samples/sample-size';

const USAGE = `Usage: npm run screenshots -- [options] ROUTE...
Captures routes of the built preview as <route>-<theme>.png.

  --sample SIZE   load a generated history: ${SAMPLE_SIZES.join(', ')}
  --seed FILE     load a snapshot file (with neither, the app is a fresh install)
  --theme THEME   light, dark or both (default: both)
  --out DIR       output directory (default: dist/screenshots)
  --now INSTANT   ISO 8601 time of the page's clock, which runs in UTC (default: 09:30 today)
  --width POINTS  viewport width (default: 390)
  --scale FACTOR  pixels per point (default: 2)
  --full-height   extend the viewport to fit the scrolling content`;

const SEED_URL = '/seed.json';
const ANIMATION_DURATION_MS = 600;
const MAXIMUM_HEIGHT = 5000;

const optionsSchema = z.object({
  routes: z.array(z.string().startsWith('/')).min(1),
  sample: z.enum(SAMPLE_SIZES).optional(),
  seed: z.string().optional(),
  theme: z.enum(['light', 'dark', 'both']).default('both'),
  out: z.string().default('dist/screenshots'),
  now: z.coerce.date().default(new Date(new Date().setUTCHours(9, 30, 0, 0))),
  width: z.coerce.number().int().positive().default(PHONE_CONTEXT_OPTIONS.viewport.width),
  scale: z.coerce.number().positive().default(2),
  'full-height': z.boolean().default(false),
});

type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sample: { type: 'string' },
      seed: { type: 'string' },
      theme: { type: 'string' },
      out: { type: 'string' },
      now: { type: 'string' },
      width: { type: 'string' },
      scale: { type: 'string' },
      'full-height': { type: 'boolean' },
    },
  });
  const result = optionsSchema.safeParse({ ...values, routes: positionals });
  if (!result.success) {
    console.error(`${z.prettifyError(result.error)}\n\n${USAGE}`);
    process.exit(2);
  }
  return result.data;
}

/** Screens scroll inside the viewport, so Playwright's `fullPage` option has no effect. */
async function fitViewportToContent(page: Page, width: number): Promise<void> {
  const contentHeight = await page.evaluate(() => {
    const overflowHeights = [...document.querySelectorAll('div')]
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight);
    return innerHeight + Math.max(0, ...overflowHeights);
  });
  await page.setViewportSize({ width, height: Math.min(contentHeight, MAXIMUM_HEIGHT) });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

async function captureRoutes(
  createPage: PageFactory,
  colorScheme: 'light' | 'dark',
  options: Options,
): Promise<void> {
  const page = await createPage({ colorScheme, deviceScaleFactor: options.scale });
  page.on('pageerror', (error) => console.error(`Page error at ${page.url()}: ${error.message}`));
  await page.clock.install({ time: options.now });
  if (options.seed) await page.route(SEED_URL, (route) => route.fulfill({ path: options.seed }));

  for (const route of options.routes) {
    await page.setViewportSize({ ...PHONE_CONTEXT_OPTIONS.viewport, width: options.width });
    await openRoute(page, route, { sample: options.sample, seed: options.seed && SEED_URL });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (options['full-height']) await fitViewportToContent(page, options.width);

    const routeName = route.slice(1).replace(/\W+/g, '-') || 'index';
    const outputPath = path.join(options.out, `${routeName}-${colorScheme}.png`);
    await page.screenshot({ path: outputPath });
    console.log(outputPath);
  }
}

const options = parseOptions();
void runPreviewSession(async (createPage) => {
  if (options.theme !== 'dark') await captureRoutes(createPage, 'light', options);
  if (options.theme !== 'light') await captureRoutes(createPage, 'dark', options);
});
