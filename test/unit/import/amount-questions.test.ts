import { planCsv } from '../../support/import-csv';

async function listAmounts(csv: string, answers = {}) {
  const { doses } = await planCsv(csv, { answers });
  return doses.map(({ log, compound }) => `${log.amount} ${compound.doseUnit}`);
}

describe('marks on a syringe', () => {
  const csv = 'Date,Compound,Dose\n2026-11-24,A,10 units\n2026-11-25,A,15u';

  test('raise one typed question that states its dates', async () => {
    expect(await planCsv(csv)).toMatchObject({
      doses: [],
      skippedRows: [],
      questions: [
        {
          label: 'How much A is 10 units, from Nov 24, 2026 to Nov 25, 2026?',
          options: null,
          value: null,
        },
      ],
    });
  });

  test('are scaled by the answer', async () => {
    expect(await listAmounts(csv, { 'units:a': '250 mcg' })).toEqual(['250 mcg', '375 mcg']);
  });

  test.each(['250', '0 mg', '1,000 IU', '10 units'])('reject the answer %s', async (answer) => {
    expect(await planCsv(csv, { answers: { 'units:a': answer } })).toMatchObject({
      doses: [],
      questions: [{ value: null, error: expect.any(String) }],
    });
  });

  test('are asked apart from the clicks of a pen', async () => {
    const { questions } = await planCsv(`${csv}\n2026-11-26,A,18 clicks`);

    expect(questions).toMatchObject([{ id: 'units:a' }, { id: 'clicks:a' }]);
  });
});

describe('a count beside the amount', () => {
  const csv = 'Date,Compound,Dose,Qty\n2026-11-25,A,500 mg,2';

  test('raises a question', async () => {
    expect(await planCsv(csv)).toMatchObject({ doses: [], questions: [{ id: 'count:a' }] });
  });

  test.each([
    ['each', '1000 mg'],
    ['total', '500 mg'],
  ])('with the answer %s gives %s', async (answer, expected) => {
    expect(await listAmounts(csv, { 'count:a': answer })).toEqual([expected]);
  });
});

describe('a quantity in the name beside unassigned numbers', () => {
  const csv = 'Date,Peptide,Units\n2026-11-25,Tirzepatide 10mg,25';

  test('is not imported without an answer', async () => {
    expect(await planCsv(csv)).toMatchObject({ doses: [], questions: [{ id: 'amountInName' }] });
  });

  test('is the amount if the user confirms it', async () => {
    expect(await listAmounts(csv, { amountInName: 'yes' })).toEqual(['10 mg']);
  });

  test('needs an amount column otherwise', async () => {
    const { columnError } = await planCsv(csv, { answers: { amountInName: 'no' } });

    expect(columnError).toContain('the amounts');
  });
});

test.each(['Dose #', 'Dose (mL)', 'Dose (mg/week)'])(
  'prefers "Amount (mg)" to %s',
  async (header) => {
    expect(await listAmounts(`Date,Compound,${header},Amount (mg)\n2026-11-25,A,1,70`)).toEqual([
      '70 mg',
    ]);
  },
);

test('prefers the actual dose to the planned dose', async () => {
  expect(await listAmounts('Date,Compound,Dose (mg),Actual dose (mg)\n2026-11-25,A,1,0.5')).toEqual(
    ['0.5 mg'],
  );
});

test.each(['A 250mcg + B 2mg', 'A 2 x 500mg'])('skips the shot %s', async (text) => {
  expect(await planCsv(`Date,Shot\n2026-11-25,${text}`)).toMatchObject({
    doses: [],
    skippedRows: [{ reason: expect.stringContaining('several amounts') }],
  });
});

describe('a count in the amount', () => {
  test('raises a question', async () => {
    const plan = await planCsv('Date,Compound,Dose\n2026-11-25,A,2 x 500 mg');

    expect(plan).toMatchObject({ doses: [], questions: [{ label: 'How much A is 2 x 500 mg?' }] });
  });

  test.each(['2 x 500 mg', '2×500mg', '500 mg x2'])('multiplies %s if confirmed', async (text) => {
    const csv = `Date,Compound,Dose\n2026-11-25,A,${text}`;

    expect(await listAmounts(csv, { 'countInAmount:a': 'each' })).toEqual(['1000 mg']);
  });

  test('does not take the answer about a count column', async () => {
    const csv = 'Date,Compound,Dose,Qty\n2026-11-24,A,1000 mg,2\n2026-11-25,A,2 x 500 mg,';
    const answers = { 'count:a': 'total', 'countInAmount:a': 'each' };

    expect(await listAmounts(csv, answers)).toEqual(['1000 mg', '1000 mg']);
  });

  test('does not change what a typed amount for syringe marks means', async () => {
    const csv = 'Date,Compound,Dose\n2026-11-24,A,2 x 10 units\n2026-11-25,A,10 units';
    const answers = { 'units:a': '1 mg', 'countInAmount:a': 'each' };

    expect(await listAmounts(csv, answers)).toEqual(['2 mg', '1 mg']);
  });

  test('skips the row if either number may be the count', async () => {
    const { skippedRows } = await planCsv('Date,Compound,Dose (mg)\n2026-11-25,A,50 x 2');

    expect(skippedRows[0]?.reason).toContain('“50 x 2” isn’t an amount');
  });
});

describe('a remark in the amount header', () => {
  test('is not taken for a unit', async () => {
    const plan = await planCsv('Date,Compound,Dose (approx)\n2026-11-25,A,5');

    expect(plan).toMatchObject({ skippedRows: [], questions: [{ id: 'unit:a' }] });
  });

  test.each(['Dose (approx. mg)', '"Dose (mg, approx)"', 'Dose mg (est.)', 'Approx dose (mg)'])(
    'leaves the unit of %s readable',
    async (header) => {
      expect(await listAmounts(`Date,Compound,${header}\n2026-11-25,A,5`)).toEqual(['5 mg']);
    },
  );

  test.each(['Approx dose (mg)', 'Estimated dose (mg)', 'Dose mg (est.)'])(
    'ranks %s below a column without one',
    async (header) => {
      const csv = `Date,Compound,${header},Amount (mg)\n2026-11-25,A,9.5,2.5`;

      expect(await listAmounts(csv)).toEqual(['2.5 mg']);
    },
  );

  test('does not make "Estimated amount" the dose', async () => {
    const plan = await planCsv('Date,Shot,Estimated amount (mg)\n2026-11-25,A 5 mg,7.3');

    expect(plan).toMatchObject({ doses: [], questions: [{ id: 'amountInName' }] });
  });

  test('is named as the cause if it is unknown', async () => {
    const { skippedRows } = await planCsv('Date,Compound,Dose (weekly)\n2026-11-25,A,5');

    expect(skippedRows[0]?.reason).toContain('“weekly” in its column’s name');
  });
});
