import { buildDoseCsv } from '@/models/export/dose-csv';
import { parseSnapshot } from '@/models/snapshot/parse-snapshot';
import { runTask } from '@/services/run-task';
import { importRecords } from '@/storage/data/import-repository';
import { undoCommit } from '@/storage/undo-repository';

import { setSuiteTimeZone } from '../../jest/time-zone';
import {
  makeCompound,
  makeDoseLog,
  makeSchedule,
  makeSnapshot,
  makeVial,
} from '../../support/builders';
import { importCsv, planCsv, readFixture } from '../../support/import-csv';
import { openTestDatabase, readAllData } from '../../support/test-database';

const HEADER = 'Date,Time,Compound,Dose\n';
const MORNING_ROW = '2027-01-06,08:00,compound a,250 mcg\n';
const EVENING_ROW = '2027-01-06,19:00,Compound A,0.25 mg\n';
const compounds = [makeCompound()];

describe.each(['spreadsheet.csv', 'shotsy.csv', 'medtimer.csv'])('%s', (fileName) => {
  test('leaves a valid snapshot', async () => {
    const { database } = await openTestDatabase();

    await importCsv(database, readFixture(fileName));

    const snapshot = await readAllData(database);
    expect(parseSnapshot(snapshot)).toEqual(snapshot);
  });

  test('adds nothing the second time', async () => {
    const { database } = await openTestDatabase();
    await importCsv(database, readFixture(fileName));
    const expected = await readAllData(database);

    await importCsv(database, readFixture(fileName));

    expect(await readAllData(database)).toEqual(expected);
  });
});

test('one undo removes the compounds, doses and weights of an import', async () => {
  const { database } = await openTestDatabase();
  await importCsv(database, readFixture('shotsy.csv'));

  await database.write((transaction) => undoCommit(transaction, transaction.undoPoint!.revision));

  expect(await readAllData(database)).toEqual(makeSnapshot());
});

test('vials are unchanged', async () => {
  const { database } = await openTestDatabase(makeSnapshot({ compounds, vials: [makeVial()] }));

  await importCsv(database, HEADER + MORNING_ROW);

  expect(await readAllData(database)).toMatchObject({
    vials: [makeVial()],
    doseLogs: [{ vialId: null }],
  });
});

test('the log nearest to a due dose answers it, and the other is extra', async () => {
  const schedules = [makeSchedule({ timeOfDay: '20:00' })];
  const { database } = await openTestDatabase(makeSnapshot({ compounds, schedules }));

  await importCsv(database, HEADER + MORNING_ROW + EVENING_ROW);

  expect((await readAllData(database)).doseLogs).toMatchObject([
    { dueDate: null },
    { dueDate: '2027-01-06', scheduleId: 'schedule-a' },
  ]);
});

test('a due dose that has a log is not answered again', async () => {
  const doseLogs = [makeDoseLog({ scheduleId: 'schedule-a' })];
  const { database } = await openTestDatabase(
    makeSnapshot({ compounds, schedules: [makeSchedule()], doseLogs }),
  );

  await importCsv(database, HEADER + EVENING_ROW);

  expect((await readAllData(database)).doseLogs[1]).toMatchObject({ dueDate: null });
});

test('a plan is refused once the data has changed', async () => {
  const { database } = await openTestDatabase();
  const records = { compounds, doseLogs: [], healthEntries: [] };

  await expect(
    database.write((transaction) =>
      importRecords(transaction, records, transaction.dataRevision - 1),
    ),
  ).rejects.toThrow('Choose the file again');
});

describe('with a dose logged at 08:00:30', () => {
  const baseline = { compounds, doseLogs: [makeDoseLog({ takenAt: '2027-01-06T08:00:30Z' })] };

  test.each([
    ['the same minute is a duplicate', MORNING_ROW, 0],
    ['the same day without a time is a duplicate', '2027-01-06,,Compound A,0.25 mg', 0],
    ['another time is new', EVENING_ROW, 1],
    ['only one of three identical rows is a duplicate', MORNING_ROW.repeat(3), 2],
  ])('%s', async (_name, rows, expectedCount) => {
    expect((await planCsv(HEADER + rows, {}, baseline)).doses).toHaveLength(expectedCount);
  });
});

test('an export adds nothing when two compounds share a name', async () => {
  const baseline = {
    compounds: [
      makeCompound({ deletedAt: '2027-01-06' }),
      makeCompound({ id: 'second', doseUnit: 'mcg' }),
    ],
    doseLogs: [makeDoseLog(), makeDoseLog({ compoundId: 'second', amount: 100 })],
  };

  const plan = await planCsv(await runTask(buildDoseCsv(baseline, '.')), {}, baseline);

  expect(plan.doses).toEqual([]);
});

describe('after a move from UTC', () => {
  let baseline = makeSnapshot();
  let exportedCsv = '';
  beforeAll(async () => {
    const { doses } = await planCsv(HEADER + EVENING_ROW, {}, { compounds });
    baseline = makeSnapshot({ compounds, doseLogs: doses.map(({ log }) => log) });
    exportedCsv = await runTask(buildDoseCsv(baseline, '.'));
  });

  describe('to Tokyo', () => {
    setSuiteTimeZone('Asia/Tokyo');

    test('the same spreadsheet adds nothing', async () => {
      expect((await planCsv(HEADER + EVENING_ROW, {}, baseline)).doses).toEqual([]);
    });

    test('an earlier export adds nothing', async () => {
      expect((await planCsv(exportedCsv, {}, baseline)).doses).toEqual([]);
    });

    test('an earlier export keeps its instants and dates', async () => {
      expect((await planCsv(exportedCsv)).doses).toMatchObject([
        { log: { takenAt: '2027-01-06T19:00:00.000Z', localDate: '2027-01-06' } },
      ]);
    });
  });
});
