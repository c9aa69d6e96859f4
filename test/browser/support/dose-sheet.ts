import { expect, type Page } from '@playwright/test';

/** The row of a compound on Today or in the Day view. */
export function getDoseRow(page: Page, compoundName = 'Compound A') {
  return page.getByRole('button', { name: new RegExp(`^${compoundName}\\b`) });
}

export async function openDoseSheet(page: Page, compoundName = 'Compound A') {
  await getDoseRow(page, compoundName).first().click();
  const sheet = page.getByRole('dialog', { name: compoundName });
  await expect(sheet).toBeVisible();
  return sheet;
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}
