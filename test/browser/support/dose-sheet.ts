import { expect, type Page } from '@playwright/test';

/** The row of a compound on Today or in the Day view. */
export function getDoseRow(page: Page, compoundName = 'Compound A') {
  return page.getByRole('button', { name: new RegExp(`^${compoundName}\\b`) });
}

/** Resolves after the opening animation, so that the sheet's coordinates are final. */
export async function openDoseSheet(page: Page, compoundName = 'Compound A') {
  await getDoseRow(page, compoundName).first().click();
  const sheet = page.getByRole('dialog', { name: compoundName });
  await expect(sheet).toBeInViewport({ ratio: 1 });
  return sheet;
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}
