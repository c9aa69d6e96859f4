import { planCsv } from '../../support/import-csv';

const HEADER = 'Date,Compound,Dose (mg),Note\n';
const AMBIGUOUS_CSV = `${HEADER}2026-11-24,A,1,\n2026-11-25,A,2,5`;

test('asks about "2,5" in a row without its last cell, and names the line', async () => {
  expect(await planCsv(AMBIGUOUS_CSV)).toMatchObject({
    doses: [],
    questions: [{ value: null, hint: expect.stringContaining('line 3 could say “2,5”') }],
  });
});

test.each([
  ['a unit', `${HEADER}2026-11-25,A,2,5 mg`],
  ['a restatement', `${HEADER}2026-11-25,A,2,5 mg (25 units)`],
  ['a thousands separator', `${HEADER}2026-11-25,A,5,000`],
  ['a trailing delimiter in every row', `${HEADER}2026-11-25,A,2,5,`],
  ['shifted cells', 'Date,Compound,Dose (mg),Site,Note\n2026-11-25,A,2,5,Left thigh'],
  ['an unassigned next column', 'Date,Compound,Dose (mg),Pain\n2026-11-25,A,2,5'],
  ['a weight', 'Date,Weight (kg),Note\n2026-11-25,80,5'],
])('asks about a split number with %s', async (_name, csv) => {
  expect(await planCsv(csv)).toMatchObject({
    doses: [],
    weights: [],
    questions: [{ id: 'commaInNumbers' }],
  });
});

test('skips only the ambiguous row if numbers contain commas', async () => {
  expect(await planCsv(AMBIGUOUS_CSV, { answers: { commaInNumbers: 'yes' } })).toMatchObject({
    doses: [{ line: 2 }],
    skippedRows: [{ line: 3, reason: expect.stringContaining('comma may have split “2,5”') }],
  });
});

test('reads two values if no number contains a comma', async () => {
  const { doses } = await planCsv(AMBIGUOUS_CSV, { answers: { commaInNumbers: 'no' } });

  expect(doses[1]?.log).toMatchObject({ amount: 2, note: '5' });
});

test.each([
  ['a quoted decimal comma', `${HEADER}2026-11-25,A,"2,5"`],
  ['a decimal point', `${HEADER}2026-11-25,A,2.5,5`],
  ['a note that starts with a number', `${HEADER}2026-11-25,A,2,5 hours late`],
  ['a semicolon delimiter', 'Date;Compound;Dose (mg);Note\n2026-11-25;A;2;5'],
])('asks nothing about %s', async (_name, csv) => {
  expect(await planCsv(csv)).toMatchObject({ questions: [], doses: [{ line: 2 }] });
});
