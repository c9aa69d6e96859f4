import { collectImportRecords } from '@/models/import/import-review';

import { makeCompound } from '../../support/builders';
import { planCsv } from '../../support/import-csv';

const HEADER = 'Date,Compound,Dose\n';

describe('date order', () => {
  test('is asked when every date reads two ways', async () => {
    expect(await planCsv(`${HEADER}3/4/2026,A,1 mg`)).toMatchObject({
      doses: [],
      questions: [{ id: 'dateOrder', value: null }],
    });
  });

  test('follows the answer', async () => {
    const { doses } = await planCsv(`${HEADER}3/4/2026,A,1 mg`, {
      answers: { dateOrder: 'dayFirst' },
    });

    expect(doses[0]?.log.localDate).toBe('2026-04-03');
  });

  test('is preselected when one order alone fits every date', async () => {
    const { questions } = await planCsv(`${HEADER}3/4/2026,A,1 mg\n3/14/2026,A,1 mg`);

    expect(questions).toMatchObject([{ value: 'monthFirst' }]);
  });

  test('is asked when the rows contradict each other', async () => {
    const { questions } = await planCsv(
      `${HEADER}3/4/2026,A,1 mg\n3/14/2026,A,1 mg\n15/3/2026,A,1 mg`,
    );

    expect(questions).toMatchObject([{ value: null }]);
  });

  test('offers a leading two-digit year', async () => {
    const { questions } = await planCsv(`${HEADER}26-11-25,A,1 mg`);

    expect(questions[0]?.options?.map(({ value }) => value)).toEqual(['dayFirst', 'yearFirst']);
  });
});

describe('a separator before three digits', () => {
  const csv = `${HEADER}2026-11-25,A,1.250 mg\n2026-11-25,B,5.000 IU`;

  test('is asked for each compound', async () => {
    expect(await planCsv(csv)).toMatchObject({
      doses: [],
      questions: [{ id: 'point:a' }, { id: 'point:b' }],
    });
  });

  test('follows each answer', async () => {
    const { doses } = await planCsv(csv, {
      answers: { 'point:a': 'decimal', 'point:b': 'grouped' },
    });

    expect(doses.map(({ log }) => log.amount)).toEqual([1.25, 5000]);
  });
});

describe('unit', () => {
  const baseline = { compounds: [makeCompound({ name: 'A', doseUnit: 'mg' })] };

  test('is asked, not taken from the stored compound', async () => {
    expect(await planCsv(`${HEADER}2026-11-25,A,250`, {}, baseline)).toMatchObject({
      doses: [],
      questions: [{ id: 'unit:a' }],
    });
  });

  test('converts to the stored compound’s mass unit', async () => {
    const { doses } = await planCsv(
      `${HEADER}2026-11-25,A,250`,
      { answers: { 'unit:a': 'mcg' } },
      baseline,
    );

    expect(doses[0]?.log.amount).toBe(0.25);
  });

  test('never converts IU to a mass', async () => {
    const { skippedRows } = await planCsv(`${HEADER}2026-11-25,A,2 IU`, {}, baseline);

    expect(skippedRows[0]?.reason).toBe('A is in mg, and IU can’t be converted to that.');
  });

  test('in a cell takes precedence over the header', async () => {
    const { doses } = await planCsv(
      'Date,Compound,dose_mcg\n2026-11-24,A,500\n2026-11-25,A,1 mg',
      {},
      baseline,
    );

    expect(doses.map(({ log }) => log.amount)).toEqual([0.5, 1]);
  });

  test.each(['Units', 'Dose (units)'])('ignores syringe marks in the column %s', async (header) => {
    const { doses } = await planCsv(`Date,Compound,${header},Dose (mg)\n2026-11-25,A,10,0.5`);

    expect(doses[0]?.log.amount).toBe(0.5);
  });

  test.each(['Weight', 'Weight (morning)'])('is asked for the column %s', async (header) => {
    expect(await planCsv(`Date,${header}\n2026-11-25,150`)).toMatchObject({
      weights: [],
      questions: [{ id: 'weightUnit' }],
    });
  });
});

describe('half-life', () => {
  test('comes from the library', async () => {
    const records = collectImportRecords(
      await planCsv(`${HEADER}2026-11-25,SEMAGLUTIDE,1 mg`),
      new Map(),
    );

    expect(records?.compounds).toMatchObject([
      { name: 'Semaglutide', isCustom: false, halfLifeHours: expect.any(Number) },
    ]);
  });

  test('blocks the import while it is missing', async () => {
    expect(collectImportRecords(await planCsv(`${HEADER}2026-11-25,A,1 mg`), new Map())).toBeNull();
  });

  test('is stored in hours', async () => {
    const inputs = new Map([
      ['a', { halfLife: '1,5', halfLifeUnit: 'days', route: 'oral' } as const],
    ]);

    const records = collectImportRecords(await planCsv(`${HEADER}2026-11-25,A,1 mg`), inputs);

    expect(records?.compounds).toMatchObject([{ halfLifeHours: 36, route: 'oral' }]);
  });

  test('is not needed for an excluded compound', async () => {
    const plan = await planCsv(`${HEADER}2026-11-25,A,1 mg`, { excludedNameKeys: ['a'] });

    expect(collectImportRecords(plan, new Map())).toMatchObject({ compounds: [], doseLogs: [] });
  });
});

describe('columns', () => {
  test('are asked for when the headers are unknown', async () => {
    expect((await planCsv('Kiedy;Co;Ile\n2026-11-25;A;1 mg')).columnError).toContain('the dates');
  });

  test('can be assigned in a file without headers, whose first row is kept', async () => {
    const { doses } = await planCsv('2026-11-24;A;0,5 mg\n2026-11-25;A;1 mg', {
      columns: { date: 0, compound: 1, amount: 2 },
    });

    expect(doses.map(({ log }) => log.amount)).toEqual([0.5, 1]);
  });

  test('need no compound if the user names it', async () => {
    const { doses } = await planCsv('Date,Dose\n2026-11-25,1 mg', { compoundName: 'Blend' });

    expect(doses[0]?.compound.name).toBe('Blend');
  });
});
