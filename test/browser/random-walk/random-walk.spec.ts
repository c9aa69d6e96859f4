import { appendFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { parseSnapshotText } from '@/models/snapshot/parse-snapshot';

import { createRandom } from '../../../dev/samples/random';
import { expect, openApp, readStoredSnapshot, test } from '../support';
import { PRINT_FRAME_ERROR } from '../support/files';
import { runRandomStep } from './walk-step';

const TAP_COUNT = Number(process.env.WALK_TAP_COUNT ?? 80);
const SEED = Number(process.env.WALK_SEED ?? 1);
const TIMEOUT_PER_TAP_MS = 2000;
const MAX_STEPS_PER_ROUTE = 20;
const PICKED_FILES = [
  'test/fixtures/version-1/snapshot.json',
  'test/fixtures/import/spreadsheet.csv',
  'test/fixtures/import/spreadsheet-ambiguous.csv',
];

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ timeout: TAP_COUNT * TIMEOUT_PER_TAP_MS });

/** Logs each step to `steps.log` in the test's output directory. */
async function runRandomWalk(page: Page) {
  const random = createRandom(SEED);
  const fileRandom = createRandom(SEED);
  const logPath = test.info().outputPath('steps.log');
  page.on('filechooser', (chooser) => chooser.setFiles(fileRandom.drawItem(PICKED_FILES)));
  page.on('pageerror', (error) => appendFileSync(logPath, `ERROR ${error.message}\n`));
  page.on('console', (message) => {
    if (message.type() === 'error') appendFileSync(logPath, `ERROR ${message.text()}\n`);
  });

  let tapCount = 0;
  let routeStepCount = 0;
  while (tapCount < TAP_COUNT) {
    const previousUrl = page.url();
    const step = await runRandomStep(page, random, routeStepCount >= MAX_STEPS_PER_ROUTE);
    routeStepCount = page.url() === previousUrl ? routeStepCount + 1 : 0;
    appendFileSync(logPath, `${step.description}\n`);
    if (step.isTap) tapCount += 1;
  }
}

for (const [startName, sample] of [
  ['a fresh install', undefined],
  ['a sample', 'week'],
] as const) {
  test(`${TAP_COUNT} random taps from ${startName} leave a valid snapshot (seed ${SEED})`, async ({
    page,
    allowedErrors,
  }) => {
    allowedErrors.push(PRINT_FRAME_ERROR);
    await openApp(page, { sample });

    await runRandomWalk(page);

    const snapshot = await readStoredSnapshot(page);
    expect(parseSnapshotText(JSON.stringify(snapshot))).toEqual(snapshot);
  });
}
