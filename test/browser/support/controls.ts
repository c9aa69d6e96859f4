import type { Page } from '@playwright/test';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab', 'link', 'slider'];
const ROLE_SELECTORS = CONTROL_ROLES.map((role) => `[role="${role}"]`).join(', ');

/** Excludes the controls of inactive tabs, which stay in the layout under `aria-hidden`. */
export const CONTROL_SELECTOR = `:is(input, textarea, ${ROLE_SELECTORS}):not([aria-hidden="true"] *)`;

/** Returns the open dialog, else the open sheet, else the whole page. */
export async function findTopLayer(page: Page) {
  for (const selector of ['[role="alertdialog"]:visible', '[role="dialog"]:visible']) {
    const overlays = page.locator(selector);
    if ((await overlays.count()) > 0) return overlays.last();
  }
  return page.locator('body');
}
