import Papa from 'papaparse';

import { buildDoseCsv } from '@/models/export/dose-csv';
import { buildHealthCsv } from '@/models/export/health-csv';
import { runTask } from '@/services/run-task';

import { makeCompound, makeDoseLog, makeHealthEntry } from '../../support/builders';
import { planCsv } from '../../support/import-csv';

const lists = {
  compounds: [makeCompound({ name: 'B12, "methyl"' })],
  doseLogs: [makeDoseLog({ note: '=1+1', siteId: 'thigh-left' })],
};

test('the dose CSV has a byte order mark, quoted names and escaped formulas', async () => {
  expect(await runTask(buildDoseCsv(lists, '.'))).toBe(
    '\ufeffDate,Time,Compound,Amount,Unit,Site,Note,Route,Half-life (hours),UTC offset\r\n' +
      `2027-01-06,08:00:00,"B12, ""methyl""",0.25,mg,Left thigh,"'=1+1",Injection,24,UTC+00:00\r\n`,
  );
});

test('a quoted name and a formula read back as the same text', async () => {
  const { doses } = await planCsv(await runTask(buildDoseCsv(lists, '.')));

  expect(doses).toMatchObject([{ compound: { name: 'B12, "methyl"' }, log: { note: '=1+1' } }]);
});

test('a decimal comma comes with semicolons', async () => {
  expect(await runTask(buildDoseCsv(lists, ','))).toContain(';0,25;mg;');
});

test.each(['=A1', '+1', '-1', '@SUM(A1)', '\t=A1', '=1\n+2'])(
  'the health CSV escapes %j',
  async (text) => {
    const entry = makeHealthEntry({ kind: 'sideEffect', value: 2, text });

    const csv = await runTask(buildHealthCsv([entry], 'metric', '.'));

    expect(Papa.parse(csv).data[1]).toEqual([
      '2027-01-07',
      'Side effect',
      '2',
      'of 3',
      '',
      `'${text}`,
    ]);
  },
);

test('the health CSV follows the unit system', async () => {
  expect(
    await runTask(buildHealthCsv([makeHealthEntry({ value: 80 })], 'imperial', '.')),
  ).toContain('Weight,176.4,lb');
});
