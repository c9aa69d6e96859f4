import { collectImportRecords } from '@/models/import/import-review';

import { planCsv } from '../../support/import-csv';

async function planCompound(name: string) {
  const { compounds } = await planCsv(`Date,Compound,Dose\n2026-11-25,${name},7 mg`);
  return compounds[0]?.compound;
}

test('a brand without a stated route takes the route of its own form', async () => {
  expect(await planCompound('Rybelsus')).toMatchObject({ name: 'Rybelsus', route: 'oral' });
});

test('a mixture does not take the half-life of one ingredient', async () => {
  expect(await planCompound('Fish oil')).toMatchObject({ libraryRef: null, halfLifeHours: null });
});

test.each([
  ['replaces the library’s route', '', 'oral'],
  ['never replaces the file’s route', 'subq', 'injection'],
])('a route chosen in the preview %s', async (_name, routeCell, expected) => {
  const plan = await planCsv(`Date,Compound,Dose,Route\n2026-11-25,Wegovy,4 mg,${routeCell}`);
  const input = { halfLife: '', halfLifeUnit: 'hours', route: 'oral' } as const;

  const records = collectImportRecords(plan, new Map([['wegovy', input]]));

  expect(records?.compounds).toMatchObject([{ route: expected }]);
});
