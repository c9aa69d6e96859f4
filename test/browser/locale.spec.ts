import { makeDailyDoseSnapshot } from '../support/daily-dose-snapshot';
import { expect, openApp, test } from './support';
import { getDoseRow } from './support/dose-sheet';

test.use({ locale: 'de-DE' });

test("dates and times follow the phone's locale", async ({ page }) => {
  await openApp(page, { snapshot: makeDailyDoseSnapshot() });

  await expect(page.getByText('Donnerstag, 7. Januar')).toBeVisible();
  await expect(getDoseRow(page).first()).toContainText(/8:00(?!\sAM)/);
});
