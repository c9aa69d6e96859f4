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
  'Mi, 25.11.2026',
  '46351',
  '2026-11-25 00:00:00',
])('reads the date %s', async (text) => {
  expect(await readLog({ Date: text })).toMatchObject({ takenAt: '2026-11-25T08:00:00.000Z' });
});

test.each([
  ['12:05 AM', '00:05'],
  ['12:05 PM', '12:05'],
  ['8:30\u202fp.m.', '20:30'],
  ['~8am', '08:00'],
  ['8:00 AM (GMT+1)', '07:00'],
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

test('imports a dose whose note skips something else', async () => {
  expect(await readLog({ Note: 'skipped breakfast' })).toMatchObject({ amount: 1 });
});

test.each(['9', '651'])('omits %s kg, which the weight form also rejects', async (weight) => {
  expect((await planRow({ 'Weight (kg)': weight })).weights).toEqual([]);
});

test('reads a weight in scientific notation', async () => {
  expect((await planRow({ 'Weight (kg)': '9.05E+01' })).weights).toMatchObject([
    { entry: { value: 90.5 } },
  ]);
});

test('applies an AM/PM column', async () => {
  expect(await readLog({ 'AM/PM': 'PM' })).toMatchObject({ takenAt: '2026-11-25T20:00:00.000Z' });
});

test.each([
  ['9:30', 'Evening', '21:30'],
  ['11:00', 'Night', '23:00'],
  ['1:00', 'Night', '01:00'],
])('reads %s with the time of day %s as %s', async (time, dayPart, expected) => {
  expect(await readLog({ Time: time, 'Time of day': dayPart })).toMatchObject({
    takenAt: `2026-11-25T${expected}:00.000Z`,
  });
});

test.each(['Evening', 'before bed'])('keeps the time %s in the note', async (text) => {
  expect(await readLog({ Time: text })).toMatchObject({ note: text });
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
  ['2.5E-01 mg', 0.25, 'mg'],
  ['2,00E+03IU', 2000, 'IU'],
  ['1/2 tablet', 0.5, 'tablet'],
  ['1 1/2 tabs', 1.5, 'tablet'],
  ['1½ tabs', 1.5, 'tablet'],
  ['2.5mg (25 units)', 2.5, 'mg'],
  ['.125mg', 0.125, 'mg'],
])('reads the amount %s', async (text, amount, doseUnit) => {
  expect((await planRow({ Dose: text })).doses).toMatchObject([
    { log: { amount }, compound: { doseUnit } },
  ]);
});

test.each([
  ['L thigh', 'thigh-left'],
  ['Upper Arm - Right', 'arm-right'],
  ['LLQ', 'abdomen-lower-left'],
  ['left delt', 'shoulder-left'],
])('reads the site %s', async (text, siteId) => {
  expect(await readLog({ Site: text })).toMatchObject({ siteId });
});

test.each(['Left belly', 'Thigh', 'Left lower leg', 'Left or right thigh'])(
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
  [{ Time: '08:00 sharp' }, 'isn’t a time'],
  [{ Time: '08:00-09:00' }, 'isn’t a single time'],
  [{ Dose: '1 mg/kg' }, 'isn’t a unit'],
  [{ Dose: '-1 mg' }, 'isn’t an amount'],
  [{ Dose: '5/325 mg' }, 'isn’t an amount'],
  [{ Dose: '11/2 tablets' }, 'isn’t an amount'],
  [{ Dose: '500 mg (2 tablets)' }, 'isn’t an amount'],
  [{ Dose: '1 mL (2x)' }, 'isn’t an amount'],
  [{ Dose: '0 units' }, 'The amount is 0'],
  [{ Qty: '0' }, 'The count is 0'],
  [{ Time: 'forgot' }, 'isn’t a time'],
  [{ Note: 'Skipped - travelling' }, 'It says'],
  [{ Site: 'missed' }, 'It says'],
  [{ Skipped: 'yes' }, 'marked as skipped'],
  [{ 'Injected?': 'FALSE' }, 'isn’t marked as taken'],
  [{ 'Dose taken?': 'No' }, 'isn’t marked as taken'],
  [{ Dose: '100mg/0.5ml' }, 'may be a concentration'],
  [{ Dose: '200 mg per mL' }, 'may be a concentration'],
  [{ Dose: '2 x 500 mg', Qty: '3' }, 'has a count of 2'],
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

test.each(['Nov 2026', '2.5', '2026-02-30', 'Week 3'])(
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
