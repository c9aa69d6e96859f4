import type { Locator } from '@playwright/test';

/** Reads the `fill` of the topmost SVG path under the center of a site's target. */
export async function readFillUnder(target: Locator) {
  // Waits until the target is in view and no longer moving.
  await target.click({ trial: true });
  return target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const elements = document.elementsFromPoint(x + width / 2, y + height / 2);
    return elements.find(({ tagName }) => tagName === 'path')?.getAttribute('fill');
  });
}
