import type { Snapshot } from '@/models/snapshot/snapshot';
import { MS_PER_HOUR } from '@/models/time/local-date';
import { changeDoseLogs } from '@/storage/doses/dose-log-repository';
import type { Database } from '@/storage/engine/database';
import {
  readCompoundLevels,
  readLevelsOverview,
  type LevelsRequest,
} from '@/storage/views/levels-repository';

import {
  makeCompound,
  makeContext,
  makeDoseLog,
  makeSchedule,
  makeSnapshot,
} from '../../support/builders';
import { openTestDatabase } from '../../support/test-database';

const CLOCK = makeContext('2027-01-07T09:00');
const NOW = CLOCK.now.getTime();
const REQUEST: LevelsRequest = {
  compoundId: 'compound-a',
  levelWindow: { size: '1w', pageIndex: 0 },
  showScheduled: false,
};

function makeLogHoursAgo(hours: number, compoundId = 'compound-a') {
  return makeDoseLog({
    compoundId,
    amount: 1,
    takenAt: new Date(NOW - hours * MS_PER_HOUR).toISOString(),
  });
}

async function openDatabase(overrides: Partial<Snapshot>) {
  const compounds = [makeCompound({ halfLifeHours: 24 })];
  const snapshot = makeSnapshot({ compounds, schedules: [makeSchedule()], ...overrides });
  return (await openTestDatabase(snapshot)).database;
}

function readLevels(database: Database, overrides: Partial<LevelsRequest> = {}) {
  return database.read((reader) => readCompoundLevels(reader, { ...REQUEST, ...overrides }, CLOCK));
}

test('the doses of another compound do not count', async () => {
  const database = await openDatabase({
    compounds: [makeCompound({ halfLifeHours: 24 }), makeCompound({ id: 'compound-b' })],
    doseLogs: [makeLogHoursAgo(24), makeLogHoursAgo(1, 'compound-b')],
  });

  expect((await readLevels(database)).latest.level).toBeCloseTo(0.5, 12);
});

test('a dose from months before the window counts', async () => {
  const database = await openDatabase({
    compounds: [makeCompound({ halfLifeHours: 10_000 })],
    doseLogs: [makeLogHoursAgo(20_000)],
  });

  expect((await readLevels(database)).latest.level).toBeCloseTo(0.25, 12);
});

test('months before the lookback are not read', async () => {
  const database = await openDatabase({ doseLogs: [makeLogHoursAgo(9000), makeLogHoursAgo(24)] });

  const months = await database.read(async (reader) => {
    const readPartition = jest.spyOn(reader, 'readPartition');
    await readCompoundLevels(reader, REQUEST, CLOCK);
    return readPartition.mock.calls
      .filter(([table]) => table === 'doseLogs')
      .map(([, { name }]) => name);
  });

  expect(months).toEqual(['2027-01']);
});

test('an edited log changes the next read', async () => {
  const log = makeLogHoursAgo(24);
  const database = await openDatabase({ doseLogs: [log] });
  await readLevels(database);

  await database.write((transaction) =>
    changeDoseLogs(transaction, { remove: [log], put: [{ ...log, amount: 4 }] }),
  );

  expect((await readLevels(database)).latest.level).toBeCloseTo(2, 12);
});

test('a quarter of the current window lies after now', async () => {
  const database = await openDatabase({ doseLogs: [makeLogHoursAgo(24)] });

  const { curve } = await readLevels(database, { levelWindow: { size: '12h', pageIndex: 0 } });

  expect(curve).toMatchObject({ start: NOW - 9 * MS_PER_HOUR, end: NOW + 3 * MS_PER_HOUR });
});

describe('statistics', () => {
  /** The mean of a unit dose over its first half-life. */
  const FIRST_HALF_LIFE_MEAN = 0.5 / Math.LN2;

  test('start at the first dose when it is inside the window', async () => {
    const { statistics } = await readLevels(
      await openDatabase({ doseLogs: [makeLogHoursAgo(24)] }),
    );

    expect(statistics?.typicalLevel).toBeCloseTo(FIRST_HALF_LIFE_MEAN, 12);
  });

  test('start with the window when the first dose precedes the lookback', async () => {
    const doseLogs = [makeLogHoursAgo(9000), makeLogHoursAgo(24)];

    const { statistics } = await readLevels(await openDatabase({ doseLogs }));

    expect(statistics?.typicalLevel).toBeCloseTo(FIRST_HALF_LIFE_MEAN / (0.75 * 7), 12);
  });

  test('are absent in a window before the first dose', async () => {
    const database = await openDatabase({ doseLogs: [makeLogHoursAgo(24)] });

    const { statistics } = await readLevels(database, {
      levelWindow: { size: '1w', pageIndex: 1 },
    });

    expect(statistics).toBeNull();
  });
});

describe('the scheduled curve', () => {
  test('adds upcoming doses, but not the overdue one', async () => {
    const { scheduledCurve } = await readLevels(await openDatabase({}), { showScheduled: true });

    expect(scheduledCurve?.steps).toMatchObject([
      { time: new Date('2027-01-08T08:00').getTime(), amount: 0.25 },
    ]);
  });

  test('omits a dose that was logged early', async () => {
    const earlyLog = makeDoseLog({ scheduleId: 'schedule-a', dueDate: '2027-01-08' });
    const database = await openDatabase({ doseLogs: [earlyLog] });

    expect((await readLevels(database, { showScheduled: true })).scheduledCurve).toBeNull();
  });
});

test('the overview lists logged compounds that are not deleted, archived ones last', async () => {
  const database = await openDatabase({
    compounds: [
      makeCompound({ id: 'archived', archivedAt: '2027-01-07' }),
      makeCompound({ id: 'deleted', deletedAt: '2027-01-07' }),
      makeCompound({ id: 'unlogged' }),
      makeCompound(),
    ],
    doseLogs: ['archived', 'deleted', 'compound-a'].map((id) => makeLogHoursAgo(24, id)),
  });

  const { compounds } = await database.read((reader) => readLevelsOverview(reader, CLOCK));

  expect(compounds.map(({ id }) => id)).toEqual(['compound-a', 'archived']);
});
