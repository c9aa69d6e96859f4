import { makeCompound, makeVial } from '../../support/builders';
import { planCsv } from '../../support/import-csv';

async function listLabels(...parameters: Parameters<typeof planCsv>) {
  return (await planCsv(...parameters)).questions.map(({ label }) => label);
}

describe('a concentration column', () => {
  const csv = [
    'Date,Compound,Dose,Concentration',
    '2026-11-02,A,10 units,2.5 mg/mL',
    '2026-11-09,A,20 units,',
    '2026-11-16,A,10 units,5 mg/mL',
    '2026-11-23,A,20 units,',
  ].join('\n');

  test('raises one question per concentration', async () => {
    expect(await listLabels(csv)).toEqual([
      'How much A is 10 units at “2.5 mg/mL”, from Nov 2, 2026 to Nov 9, 2026?',
      'How much A is 10 units at “5 mg/mL”, from Nov 16, 2026 to Nov 23, 2026?',
    ]);
  });

  test('scales each row by the answer for its concentration', async () => {
    const answers = { 'units:a:2.5 mg/mL': '0.25 mg', 'units:a:5 mg/mL': '500 mcg' };

    const { doses } = await planCsv(csv, { answers });

    expect(doses.map(({ log }) => log.amount)).toEqual([0.25, 0.5, 0.5, 1]);
  });

  test('does not make the quantity in a name the amount', async () => {
    const plan = await planCsv('Date,Peptide,Concentration\n2026-11-25,Tirzepatide 10mg,5 mg/mL');

    expect(plan).toMatchObject({ doses: [], questions: [{ id: 'amountInName' }] });
  });
});

describe('stored vials', () => {
  const csv = 'Date,Compound,Dose\n2026-11-02,A,10 units\n2026-11-16,A,10 units';
  const compounds = [makeCompound({ name: 'A' })];
  const firstVial = makeVial({
    id: 'first',
    openedAt: '2026-11-01',
    concentrationPerMl: 2.5,
    status: 'empty',
    isInUse: false,
  });
  const secondVial = makeVial({ id: 'second', openedAt: '2026-11-16', concentrationPerMl: 5 });

  test('of two concentrations raise one question each', async () => {
    expect(await listLabels(csv, {}, { compounds, vials: [secondVial, firstVial] })).toEqual([
      'How much A is 10 units, on Nov 2, 2026?',
      'How much A is 10 units, on Nov 16, 2026?',
    ]);
  });

  test.each([
    ['has the same concentration', { concentrationPerMl: 2.5 }],
    ['is a spare', { isInUse: false }],
    ['belongs to another compound', { compoundId: 'compound-b' }],
  ])('raise one question if the second %s', async (_name, changes) => {
    const vials = [firstVial, { ...secondVial, ...changes }];

    expect(await listLabels(csv, {}, { compounds, vials })).toHaveLength(1);
  });
});
