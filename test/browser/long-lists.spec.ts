import type { Locator } from '@playwright/test';

import {
  makeCompound,
  makeRoutine,
  makeSchedule,
  makeSnapshot,
  makeStack,
} from '../support/builders';
import { expect, openApp, test } from './support';
import { getButton } from './support/compound-editor';

const ROW_COUNT = 100;
const IDS = Array.from({ length: ROW_COUNT }, (_, index) => String(100 + index));
const LAST_ROW_TEXT = /(Compound|Stack) 199/;
const compounds = IDS.map((id) => makeCompound({ id, name: `Compound ${id}` }));
const snapshot = makeSnapshot({
  compounds,
  routines: [makeRoutine()],
  schedules: IDS.map((id) => makeSchedule({ id, seriesId: id, compoundId: id })),
  stacks: IDS.map((id) => makeStack({ id, name: `Stack ${id}`, compoundIds: [id] })),
});

async function scrollToLastRow(rows: Locator) {
  await expect(async () => {
    await rows.last().evaluate((row) => row.scrollIntoView());
    expect(await rows.last().innerText()).toMatch(LAST_ROW_TEXT);
  }).toPass({ intervals: [100], timeout: 40_000 });
}

for (const [route, role] of [
  ['/routines', 'button'],
  ['/stacks', 'switch'],
  ['/settings/today', 'switch'],
] as const) {
  test(`${route} unmounts rows that are far above the viewport`, async ({ page }) => {
    await openApp(page, { route, snapshot });
    await scrollToLastRow(page.getByRole(role, { name: /(Compound|Stack) 1/ }));
    await expect(page.getByRole(role, { name: /(Compound|Stack) 120/ })).toHaveCount(0);
  });
}

test('the last of 100 compounds can be chosen for another dose', async ({ page }) => {
  await openApp(page, { route: '/day/2027-01-07', snapshot: makeSnapshot({ compounds }) });
  await getButton(page, 'Record another dose').click();
  await getButton(page, 'Compound 199').click();
  await expect(page.getByRole('dialog', { name: 'Compound 199' })).toBeVisible();
});
