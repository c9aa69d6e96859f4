import Papa from 'papaparse';

import { setSuiteTimeZone } from '../../jest/time-zone';
import { planCsv } from '../../support/import-csv';

const DEFAULT_ROW = { Date: '2026-11-25', Time: '08:00', Compound: 'Blend', Dose: '1 mg' };

function planRow(cells: Record<string, string>) {
  return planCsv(Papa.unparse([{ ...DEFAULT_ROW, ...cells }]));
}

async function readLog(cells: Record<string, string>) {
  return (await planRow(cells)).doses[0]?.log;
}

test.each([
  '2026/11/25',
  '20261125',
  '25.11.2026',
  '11/25/26',
  'Nov 25, 2026',
  'Wednesday, November 25th, 2026',
  '25-Nov-26',
  '25 de noviembre de 2026',
  '46351',
  '2026-11-25 00:00:00',
])('reads the date %s', async (text) => {
  expect(await readLog({ Date: text })).toMatchObject({ takenAt: '2026-11-25T08:00:00.000Z' });
});

test.each([
  ['12:05 AM', '00:05'],
  ['12:05 PM', '12:05'],
  ['8:30\u202fp.m.', '20:30'],
  ['9pm', '21:00'],
  ['20.30', '20:30'],
  ['7h15', '07:15'],
  ['0715', '07:15'],
  ['0.854166667', '20:30'],
  ['1899-12-30 20:30:00', '20:30'],
])('reads the time %s as %s', async (text, expected) => {
  expect(await readLog({ Time: text })).toMatchObject({
    takenAt: `2026-11-25T${expected}:00.000Z`,
  });
});

test.each(['46351.75', '11/25/2026, 6:00 PM', '2026-11-25T19:00+01:00'])(
  'reads the time inside the date %s',
  async (text) => {
    expect(await readLog({ Date: text, Time: '' })).toMatchObject({
      takenAt: '2026-11-25T18:00:00.000Z',
    });
  },
);

test('applies an AM/PM column', async () => {
  expect(await readLog({ 'AM/PM': 'PM' })).toMatchObject({ takenAt: '2026-11-25T20:00:00.000Z' });
});

test('keeps a part of the day in the note', async () => {
  expect(await readLog({ Time: 'Evening' })).toMatchObject({ note: 'Evening' });
});

test('logs an untimed dose of this morning now, because noon is in the future', async () => {
  expect(await readLog({ Date: '2027-01-07', Time: '' })).toMatchObject({
    takenAt: '2027-01-07T09:00:00.000Z',
  });
});

test.each([
  ['250 \u00b5g', 250, 'mcg'],
  ['250\u03bcg', 250, 'mcg'],
  ['250 ug', 250, 'mcg'],
  ['0,5 ML', 0.5, 'mL'],
  ['5 000 I.U.', 5000, 'IU'],
  ['2 Caps', 2, 'capsule'],
  ['.125mg', 0.125, 'mg'],
])('reads the amount %s', async (text, amount, doseUnit) => {
  expect((await planRow({ Dose: text })).doses).toMatchObject([
    { log: { amount }, compound: { doseUnit } },
  ]);
});

test.each([
  ['L thigh', 'thigh-left'],
  ['Upper Arm - Right', 'arm-right'],
  ['left delt', 'shoulder-left'],
])('reads the site %s', async (text, siteId) => {
  expect(await readLog({ Site: text })).toMatchObject({ siteId });
});

test.each(['Left belly', 'Thigh', 'Left or right thigh'])(
  'keeps the imprecise site %s in the note',
  async (text) => {
    expect(await readLog({ Site: text })).toMatchObject({ siteId: null, note: `Site: ${text}` });
  },
);

test.each<[Record<string, string>, string]>([
  [{ Date: '2027-01-08' }, 'in the future'],
  [{ Date: '2027-01-07', Time: '09:01' }, 'in the future'],
  [{ Time: '25:00' }, 'isn’t a time'],
  [{ Time: '0.25' }, 'isn’t a time'],
  [{ Time: '08:00 EST' }, 'isn’t a time'],
  [{ Time: '08:00-09:00' }, 'isn’t a single time'],
  [{ Dose: '10 units' }, 'marks on a syringe'],
  [{ Dose: '10', Unit: 'U' }, 'marks on a syringe'],
  [{ Dose: '1 mg/kg' }, 'isn’t a unit'],
  [{ Dose: '-1 mg' }, 'isn’t an amount'],
  [{ Dose: '1/2 tablet' }, 'isn’t an amount'],
  [{ Dose: '2 x 500 mg' }, 'isn’t an amount'],
  [{ Dose: '0 mg' }, 'The amount is 0'],
  [{ Unit: 'mcg' }, 'says mg, but the unit says mcg'],
  [{ Compound: 'x'.repeat(61) }, 'longer than 60'],
  [{ Note: 'x'.repeat(2001) }, 'longer than 2000'],
  [{ Status: 'Skipped' }, 'isn’t marked as taken'],
  [{ Status: 'Snoozed' }, 'doesn’t say that it was taken'],
])('skips a row with its reason (case %#)', async (cells, reason) => {
  expect(await planRow(cells)).toMatchObject({
    doses: [],
    skippedRows: [{ line: 2, reason: expect.stringContaining(reason) }],
  });
});

test.each(['Nov 25', '11/25', '2026-02-30', 'Week 3'])(
  'never completes the date %s',
  async (text) => {
    const plan = await planCsv(`Date,Compound,Dose\n2026-11-24,A,1 mg\n${text},A,1 mg`);

    expect(plan.skippedRows).toEqual([
      { line: 3, reason: expect.stringContaining('isn’t a date') },
    ]);
  },
);

describe('in New York', () => {
  setSuiteTimeZone('America/New_York');

  test.each(['Z', '+00:00'])('dates a timestamp that ends in %s by the device', async (offset) => {
    expect(await readLog({ Date: `2026-11-25T02:00:00${offset}`, Time: '' })).toMatchObject({
      localDate: '2026-11-24',
    });
  });

  test('keeps the date of a timestamp with another offset', async () => {
    expect(await readLog({ Date: '2026-11-25T02:00:00+01:00', Time: '' })).toMatchObject({
      localDate: '2026-11-25',
    });
  });
});
