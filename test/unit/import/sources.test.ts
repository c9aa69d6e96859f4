import { listImportNotices } from '@/models/import/import-review';

import { planCsv, readFixture, summarizeDoses } from '../../support/import-csv';

test('reads a spreadsheet', async () => {
  expect(summarizeDoses(await planCsv(readFixture('spreadsheet.csv')))).toEqual([
    ['Tirzepatide', 2.5, 'mg', '2027-01-02T07:30:00.000Z', 'thigh-right'],
    ['Tirzepatide', 1.25, 'mg', '2027-01-05T19:15:00.000Z', 'abdomen-lower-left'],
    ['Melatonin', 500, 'mcg', '2027-01-06T22:00:00.000Z', null],
  ]);
});

test('reads a German spreadsheet with a title, empty rows and mixed letter case', async () => {
  expect(summarizeDoses(await planCsv(readFixture('spreadsheet-german.csv')))).toEqual([
    ['Tirzepatide', 2.5, 'mg', '2026-12-28T07:30:00.000Z', 'thigh-right'],
    ['Tirzepatide', 1.25, 'mg', '2027-01-05T19:15:00.000Z', 'abdomen-lower-left'],
    ['Melatonin', 500, 'mcg', '2027-01-06T22:00:00.000Z', null],
  ]);
});

test('logs a row without a time at noon, and says so', async () => {
  const plan = await planCsv(readFixture('spreadsheet-ambiguous.csv'), {
    answers: { dateOrder: 'monthFirst' },
  });

  expect(plan.doses[0]?.log.takenAt).toBe('2027-01-04T12:00:00.000Z');
  expect(listImportNotices(plan)).toEqual(['2 doses without a time will be logged at noon.']);
});

describe('Shotsy', () => {
  test('reads each taken shot, also from shared cells', async () => {
    expect(summarizeDoses(await planCsv(readFixture('shotsy.csv')))).toEqual([
      ['Semaglutide', 0.5, 'mg', '2026-12-29T06:55:00.000Z', 'abdomen-lower-left'],
      ['Semaglutide', 0.5, 'mg', '2027-01-05T07:05:00.000Z', 'arm-right'],
      ['Liraglutide', 0.6, 'mg', '2027-01-05T20:30:00.000Z', 'thigh-left'],
    ]);
  });

  test('converts weights to kilograms', async () => {
    const { weights } = await planCsv(readFixture('shotsy.csv'));

    expect(weights.map(({ entry }) => [entry.date, entry.value])).toEqual([
      ['2026-12-29', expect.closeTo(82.1)],
      ['2027-01-01', expect.closeTo(81.74)],
    ]);
  });

  test('skips a row whose shared cells differ in length', async () => {
    const plan = await planCsv('Date,Shot,Time\n2027-01-05,A 1 mg | B 1 mg | C 1 mg,07:00 | 08:00');

    expect(plan.skippedRows).toEqual([
      { line: 2, reason: 'It lists 3 doses, but another cell lists 2.' },
    ]);
  });
});

describe('MedTimer', () => {
  test('reads the taken instants under translated headers', async () => {
    expect(summarizeDoses(await planCsv(readFixture('medtimer.csv')))).toEqual([
      ['Melatonin', 1, 'mg', '2027-01-05T21:12:00.000Z', null],
      ['Caffeine', 1, 'tablet', '2027-01-06T08:03:00.000Z', null],
    ]);
  });

  test('rejoins unquoted notes', async () => {
    const { doses } = await planCsv(readFixture('medtimer.csv'));

    expect(doses.map(({ log }) => log.note)).toEqual(['"late"; after tea', 'two\nlines']);
  });

  test('follows English headers when the columns were reordered', async () => {
    const { doses } = await planCsv(
      'Taken (ISO 8601);Reminded (ISO 8601);Dosage;Name;Notes;\n2027-01-05T21:12:00Z;2027-01-05T21:00:00Z;1mg;Melatonin;;',
    );

    expect(doses[0]?.log.takenAt).toBe('2027-01-05T21:12:00.000Z');
  });
});
