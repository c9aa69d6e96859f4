import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, expectAccessible, test } from '../support';
import { findTopLayer } from '../support/controls';
import { setFontScale } from './font-scale';
import { listLayoutViolations } from './layout-violations';

const expectSoftly = expect.configure({ soft: true });

async function countTopLayerTexts(page: Page, text: string | RegExp) {
  return (await findTopLayer(page)).getByText(text).filter({ visible: true }).count();
}

async function saveScreenshot(page: Page, name: string) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return;
  const fileName = `${test.info().title} ${name}`.replace(/\W+/g, ' ').trim().replaceAll(' ', '-');
  await page.screenshot({ path: path.join(outputDirectory, `${fileName}.png`) });
}

/** Waits for `expectedText`, then runs axe in both themes and the layout rules at both text sizes. */
export function checkState(page: Page, name: string, expectedText: string | RegExp) {
  return test.step(name, async () => {
    await expect
      .poll(() => countTopLayerTexts(page, expectedText), `${name} shows ${expectedText}`)
      .toBeGreaterThan(0);

    for (const [colorScheme, fontScale] of [
      ['dark', 2],
      ['light', 1],
    ] as const) {
      await page.emulateMedia({ colorScheme });
      await setFontScale(page, fontScale);
      await expectAccessible(page);
      await expectSoftly
        .poll(() => listLayoutViolations(page), `${name} at font scale ${fontScale}`)
        .toEqual([]);
      await saveScreenshot(page, `${name} ${fontScale}x`);
    }
  });
}
