import { expect, test } from '../support';
import { listLayoutViolations } from './layout-violations';

const CASES = {
  'target is 36×44: Monday':
    '<div role="button" aria-label="Monday" style="width: 36px; height: 44px">',
  'text overflows: Amount': '<div style="width: 20px; overflow: hidden">Amount',
  'text overflows: Dose': '<div style="height: 5px; overflow: hidden">Dose',
  '"Water" wraps mid-word: Water': '<div style="width: 20px; overflow-wrap: break-word">Water',
};

for (const [violation, html] of Object.entries(CASES)) {
  test(`reports ${violation}`, async ({ page }) => {
    await page.setContent(html);

    expect(await listLayoutViolations(page)).toEqual([violation]);
  });
}
