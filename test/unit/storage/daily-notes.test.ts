import { INSUFFICIENT_DATA_TEXT, NO_PATTERNS_TEXT } from '@/models/health/note-content';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { readNoteContent } from '@/storage/health/daily-note-repository';
import { Database } from '@/storage/engine/database';
import {
  addHealthEntry,
  deleteHealthEntry,
  editHealthEntry,
} from '@/storage/health/health-repository';
import { refreshStoredNotes } from '@/storage/health/stored-note-repository';

import {
  makeCompound,
  makeContext,
  makeGoal,
  makeHealthEntry,
  makeSnapshot,
} from '../../support/builders';
import { commitDeletion, commitUndo } from '../../support/dose-actions';
import {
  LAST_DATE,
  makeEntrySeries,
  makeLogSeries,
  repeatValues,
} from '../../support/health-series';
import { openTestDatabase, readAllData } from '../../support/test-database';

function openHistory(lists: Partial<Snapshot>) {
  return openTestDatabase(makeSnapshot({ compounds: [makeCompound()], ...lists }));
}

function makeQualifyingDays(dayCount: number, lastDate = LAST_DATE) {
  return {
    doseLogs: makeLogSeries([2, ...repeatValues([1], dayCount - 1)], lastDate),
    healthEntries: makeEntrySeries('sleep', repeatValues([7], dayCount), lastDate),
  };
}

function readNote(database: Database, date = LAST_DATE) {
  return database.read((reader) => readNoteContent(reader, date));
}

describe('qualifying days', () => {
  test.each([
    [6, 'insufficientData'],
    [7, 'ready'],
  ])('with %i, the status is %s', async (dayCount, status) => {
    const { database } = await openHistory(makeQualifyingDays(dayCount));

    expect(await readNote(database)).toMatchObject({ status });
  });

  test('weekly doses before the 30-day window count', async () => {
    const doseLogs = makeLogSeries(repeatValues([1, null, null, null, null, null, null], 43));
    const { database } = await openHistory({ ...makeQualifyingDays(43), doseLogs });

    expect(await readNote(database)).toMatchObject({ status: 'ready' });
  });

  test('days after the viewed date do not count', async () => {
    const { database } = await openHistory(makeQualifyingDays(7));

    expect(await readNote(database, '2027-01-05')).toMatchObject({ qualifyingDayCount: 5 });
  });

  test.each([
    ['doses and entries', {}],
    ['doses only', { healthEntries: [] }],
    ['entries only', { doseLogs: [] }],
  ])('ten years of %s need at most 8 reads', async (_name, overrides) => {
    const { database, store } = await openHistory({ ...makeQualifyingDays(3650), ...overrides });

    await readNote(database);

    expect(store.readCount).toBeLessThanOrEqual(8);
  });
});

describe('stored notes', () => {
  /** Seven qualifying days end on `lastQualifyingDate`, and `LAST_DATE` has an up-to-date note. */
  async function openWithStoredNote(lastQualifyingDate = LAST_DATE) {
    const history = makeQualifyingDays(7, lastQualifyingDate);
    const { database, store } = await openHistory(history);
    const addedEntry = await database.write((transaction) =>
      addHealthEntry(transaction, makeHealthEntry(), makeContext()),
    );
    await refreshStoredNotes(database);
    await database.waitUntilIdle();
    store.resetCounters();
    return {
      database,
      store,
      addedEntry,
      firstLog: history.doseLogs[0]!,
      firstEntry: history.healthEntries[0]!,
    };
  }

  async function readStoredTexts(database: Database) {
    return (await readAllData(database)).dailyNotes.map(({ text }) => text);
  }

  test('adding an entry stores the note of its day', async () => {
    const { database } = await openWithStoredNote();

    expect((await readAllData(database)).dailyNotes).toEqual([
      { date: LAST_DATE, text: NO_PATTERNS_TEXT, basedOnDays: 7 },
    ]);
  });

  test('deleting the last entry of a day removes its note', async () => {
    const { database, addedEntry } = await openWithStoredNote('2026-12-20');

    await database.write((transaction) => deleteHealthEntry(transaction, addedEntry));

    expect(await readStoredTexts(database)).toEqual([]);
  });

  test('viewing a day writes nothing', async () => {
    const { database, store } = await openWithStoredNote();

    await database.read((reader) => readNoteContent(reader, '2027-01-06'));
    await refreshStoredNotes(database);

    expect(store.writeCount).toBe(0);
  });

  test('editing an earlier entry refreshes a later note', async () => {
    const { database, firstEntry } = await openWithStoredNote();

    await database.write((transaction) =>
      editHealthEntry(transaction, { ...firstEntry, value: 9 }),
    );
    await refreshStoredNotes(database);

    expect(await readStoredTexts(database)).toContainEqual(
      expect.stringContaining('Sleep was higher'),
    );
  });

  test('deleting a qualifying log before the window refreshes a later note', async () => {
    const { database, firstLog } = await openWithStoredNote('2026-06-30');

    await commitDeletion(database, firstLog);
    await refreshStoredNotes(database);

    expect(await readStoredTexts(database)).toEqual([INSUFFICIENT_DATA_TEXT]);
  });

  test('a direct change to a source table refreshes a later note', async () => {
    const { database, firstEntry } = await openWithStoredNote();

    await database.write((transaction) =>
      transaction.changeRecords('healthEntries', { remove: [firstEntry] }),
    );
    await refreshStoredNotes(database);

    expect(await readStoredTexts(database)).toEqual([INSUFFICIENT_DATA_TEXT]);
  });

  test('a pending refresh persists across a restart', async () => {
    const { database, store, firstLog } = await openWithStoredNote();
    await commitDeletion(database, firstLog);

    const reopenedDatabase = await Database.open(store.clone());
    await refreshStoredNotes(reopenedDatabase);

    expect(await readStoredTexts(reopenedDatabase)).toEqual([INSUFFICIENT_DATA_TEXT]);
  });

  test('a refresh preserves the undo point and the data revision', async () => {
    const { database, firstLog } = await openWithStoredNote();
    const readState = () =>
      database.read(({ undoPoint, dataRevision }) => ({ undoPoint, dataRevision }));
    await commitDeletion(database, firstLog);
    const expected = await readState();

    await refreshStoredNotes(database);

    expect(await readState()).toEqual(expected);
  });

  test('a refresh that an unrelated undo reverts runs again', async () => {
    const { database, firstLog } = await openWithStoredNote();
    await commitDeletion(database, firstLog);
    await database.write((transaction) =>
      transaction.changeRecords('goals', { put: [makeGoal()] }),
    );
    await refreshStoredNotes(database);

    await commitUndo(database);
    await refreshStoredNotes(database);

    expect(await readStoredTexts(database)).toEqual([INSUFFICIENT_DATA_TEXT]);
  });

  test('a refresh discards its result if the data changes while it runs', async () => {
    const { database, firstLog } = await openWithStoredNote();
    await commitDeletion(database, firstLog);

    await Promise.all([refreshStoredNotes(database), commitUndo(database)]);

    expect(await readStoredTexts(database)).toEqual([NO_PATTERNS_TEXT]);
  });
});
