import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Fails if axe finds a WCAG 2.2 AA violation in the current state of `page`. */
export async function expectAccessible(page: Page) {
  async function listViolations() {
    // The default mode opens a second page for each run, to support cross-origin frames.
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(WCAG_AA_TAGS)
      .analyze();
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => ({ rule: id, html: node.html, summary: node.failureSummary })),
    );
  }

  // Polled, because text that is still fading in fails the contrast rule.
  await expect.poll(listViolations, { timeout: 15_000, intervals: [1000, 4000] }).toEqual([]);
}
