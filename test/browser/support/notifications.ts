import { expect, type Page } from '@playwright/test';

import { openApp } from './open-app';

/** The banner that the browser stand-in shows for a fired notification. */
export function getNotification(page: Page) {
  return page.getByRole('alert', { name: 'Notification' });
}

/** Opens Settings at `now`, and waits until the reminders of `snapshot` are scheduled. */
export async function openWithReminders(page: Page, snapshot: unknown, now = '2027-01-07T07:00Z') {
  await openApp(page, { route: '/settings', snapshot, now });
  await expect(page.getByText(/^Set through/)).toBeVisible();
}

/** Jumps to `time`, and runs the page's timers long enough for the stand-in to poll. */
export async function advanceClockTo(page: Page, time: string) {
  await page.clock.setSystemTime(time);
  await page.clock.runFor(1000);
}

/** Makes the page report `timeZone` as the system's zone until it reloads. `Date` is unaffected. */
export async function changeSystemTimeZone(page: Page, timeZone: string) {
  await page.evaluate((timeZone) => {
    const options = { ...Intl.DateTimeFormat().resolvedOptions(), timeZone };
    Intl.DateTimeFormat.prototype.resolvedOptions = () => options;
  }, timeZone);
}
