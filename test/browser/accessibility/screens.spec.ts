import { readdirSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { sendRequest, signIn } from '../../server/support/requests';
import { DEFAULT_NOW, expect, openApp } from '../support';
import { EMAIL, testWithServer as test } from '../support/account';
import { checkState } from './check-state';
import { installFontScale } from './font-scale';
import { LONG_NAME_SNAPSHOT } from './long-name-snapshot';
import { defineAccountStates, SCREENS, type ScreenState } from './screens';

const VIEWPORT_HEIGHT = Number(process.env.VIEWPORT_HEIGHT ?? 568);

test.use({
  viewport: { width: 320, height: VIEWPORT_HEIGHT },
  contextOptions: { reducedMotion: 'reduce' },
});
test.describe.configure({ timeout: 240_000 });
test.beforeEach(({ page }) => installFontScale(page));

async function checkStates(page: Page, states: Record<string, ScreenState>) {
  for (const [name, { actions, expectedText }] of Object.entries(states)) {
    for (const runAction of actions) await runAction(page);
    await checkState(page, name, expectedText);
  }
}

/** Converts `(main)/site/[id].tsx` to a pattern that matches `/site/thigh-left?query`. */
function createRoutePattern(routeFile: string) {
  const pathname = routeFile
    .replace(/\(\w+\)\//g, '')
    .replace(/(\/?index)?\.tsx$/, '')
    .replace(/\[\w+\]/g, '[^/]+');
  return new RegExp(`^/${pathname}(\\?|$)`);
}

test('SCREENS has a row for every route file', () => {
  const routeFiles = readdirSync('src/app', { recursive: true, encoding: 'utf8' }).filter(
    (file) => file.endsWith('.tsx') && !/_layout|\+not-found/.test(file),
  );

  const uncoveredFiles = routeFiles.filter(
    (file) => !SCREENS.some(({ route }) => createRoutePattern(file).test(route)),
  );

  expect(uncoveredFiles).toEqual([]);
});

for (const { route, expectedText, snapshot = LONG_NAME_SNAPSHOT, states = {} } of SCREENS) {
  test(`route ${route}`, async ({ page }) => {
    await openApp(page, { route, snapshot: snapshot ?? undefined });

    await checkState(page, 'screen', expectedText);
    await checkStates(page, states);
  });
}

test('route /account with a server', async ({ page, server, allowedErrors }) => {
  allowedErrors.push(/status of 409/);
  const token = await signIn(server, server, EMAIL);
  const body = { savedAt: DEFAULT_NOW, snapshot: LONG_NAME_SNAPSHOT };
  await sendRequest(server, 'PUT /backup', { token, body });
  await openApp(page, { route: `/account?api=${server.url}`, snapshot: LONG_NAME_SNAPSHOT });

  await checkStates(
    page,
    defineAccountStates(() => server.inbox.readCode(EMAIL)),
  );
});
