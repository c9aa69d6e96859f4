import type { Page } from '@playwright/test';

/** Reloads the app at `route` on the evening of `date`. */
export async function reopenOnDate(page: Page, date: string, route = '/today') {
  await page.clock.setSystemTime(`${date}T21:00:00Z`);
  await page.goto(route);
}
