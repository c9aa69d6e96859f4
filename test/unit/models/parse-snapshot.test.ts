import fc from 'fast-check';

import { UserFacingError } from '@/models/errors';
import { listDueDoses } from '@/models/protocol/due-doses';
import { parseSnapshot, parseSnapshotText } from '@/models/snapshot/parse-snapshot';
import { InvalidSnapshotError, NewerSnapshotError } from '@/models/snapshot/snapshot-errors';

import {
  makeCompound,
  makeDoseLog,
  makeSchedule,
  makeSnapshot,
  makeStack,
} from '../../support/builders';
import { openTestDatabase, readAfterRestart } from '../../support/test-database';

/** A version 1 file with the core fields only. Every later release must still accept it. */
const CORE_FILE = {
  format: 'ebbline',
  version: 1,
  exportedAt: '2027-01-07T09:00:00.000Z',
  compounds: [
    {
      id: 'c',
      name: 'A',
      libraryRef: null,
      isCustom: true,
      halfLifeHours: 24,
      doseUnit: 'mg',
      route: 'injection',
      archivedAt: null,
    },
  ],
  vials: [
    {
      id: 'v',
      compoundId: 'c',
      totalAmount: 10,
      concentrationPerMl: null,
      remainingAmount: 9,
      openedAt: '2027-01-01',
      status: 'active',
    },
  ],
  schedules: [
    {
      id: 's',
      compoundId: 'c',
      routineId: 'r',
      doseAmount: 1,
      timeOfDay: '08:00',
      frequency: 'daily',
      intervalDays: null,
      weekdays: null,
      startDate: '2027-01-01',
      endDate: null,
      cycleOnWeeks: 4,
      cycleOffWeeks: 2,
      reminderOn: true,
    },
  ],
  routines: [{ id: 'r', name: 'Morning', sortOrder: 0 }],
  stacks: [{ id: 'k', name: 'Stack', compoundIds: ['c'], active: true }],
  doseLogs: [
    {
      id: 'l',
      compoundId: 'c',
      vialId: 'v',
      scheduleId: 's',
      amount: 1,
      takenAt: '2027-01-06T09:00:00+01:00',
      siteId: 'thigh-left',
    },
  ],
  healthEntries: [
    { id: 'h', date: '2027-01-06', kind: 'weight', value: 80, value2: null, text: null },
  ],
  goals: [{ id: 'g', kind: 'doseAdherence', targetPerWeek: 7, createdAt: '2027-01-04' }],
  dailyNotes: [{ date: '2027-01-06', text: 'Note', basedOnDays: 7 }],
  settings: { units: 'metric', todayWidgets: [], disclaimerAccepted: true, lastBackupAt: null },
};
const LIST_NAMES = [
  'compounds',
  'vials',
  'schedules',
  'routines',
  'stacks',
  'doseLogs',
  'healthEntries',
  'goals',
  'dailyNotes',
] as const;

function changeFirstRecord(listName: (typeof LIST_NAMES)[number], changes: object) {
  return { ...CORE_FILE, [listName]: [{ ...CORE_FILE[listName][0], ...changes }] };
}

describe('a file with the core fields only', () => {
  test('gets its further fields from the other records', () => {
    expect(parseSnapshot(CORE_FILE)).toMatchObject({
      vials: [{ isInUse: true }],
      schedules: [{ seriesId: 's', cycleAnchor: '2027-01-01' }],
      doseLogs: [
        {
          takenAt: '2027-01-06T08:00:00.000Z',
          seriesId: 's',
          dueDate: '2027-01-06',
          drawnAmount: 1,
        },
      ],
      doseSkips: [],
    });
  });

  test('stops the compounds of an inactive stack after their last log', () => {
    const snapshot = parseSnapshot(changeFirstRecord('stacks', { active: false }));

    const doses = listDueDoses(snapshot, { from: '2027-01-06', to: '2027-01-20' });

    expect(doses.map((dose) => dose.dueDate)).toEqual(['2027-01-06']);
  });
});

describe('refusals', () => {
  test('a damaged record is named by its position, name and field', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 13 }), (position) => {
        const compounds = Array.from({ length: 13 }, (_, index) =>
          makeCompound({ id: `c${index}`, name: `Name ${index + 1}` }),
        );
        compounds[position - 1]!.halfLifeHours = -1;

        expect(() => parseSnapshot(makeSnapshot({ compounds }))).toThrow(
          `compound ${position} (“Name ${position}”) has a missing or invalid “halfLifeHours”`,
        );
      }),
    );
  });

  test.each([
    ['vials', { compoundId: 'x' }, 'vial 1 (“v”) refers to a missing compound'],
    ['schedules', { routineId: 'x' }, 'schedule 1 (“s”) refers to a missing routine'],
    ['stacks', { compoundIds: ['x'] }, 'stack 1 (“Stack”) refers to a missing compound'],
    ['doseLogs', { compoundId: 'x' }, 'dose log 1 (“l”) refers to a missing compound'],
    ['doseLogs', { vialId: 'x' }, 'dose log 1 (“l”) refers to a vial'],
    ['doseLogs', { scheduleId: 'x' }, 'dose log 1 (“l”) refers to a schedule'],
    ['vials', { remainingAmount: 11 }, 'holds more than its total amount'],
    ['healthEntries', { date: '2027-02-30' }, 'has a missing or invalid “date”'],
  ] as const)('%s with %j', (listName, changes, expectedMessage) => {
    expect(() => parseSnapshot(changeFirstRecord(listName, changes))).toThrow(expectedMessage);
  });

  test.each(LIST_NAMES)('a duplicate id in %s', (listName) => {
    const file = { ...CORE_FILE, [listName]: [...CORE_FILE[listName], ...CORE_FILE[listName]] };

    expect(() => parseSnapshot(file)).toThrow(/ 2 .* has the same id as an earlier one/);
  });

  test('a newer version asks for an update', () => {
    expect(() => parseSnapshot({ format: 'ebbline', version: 2 })).toThrow(NewerSnapshotError);
  });

  test('a file that is cut off at any length', () => {
    const text = JSON.stringify(CORE_FILE);
    fc.assert(
      fc.property(fc.nat(text.length - 1), (length) => {
        expect(() => parseSnapshotText(text.slice(0, length))).toThrow(InvalidSnapshotError);
      }),
    );
  });

  test('any value in any field is accepted or refused with a message for the user', () => {
    const fields = LIST_NAMES.flatMap((listName) =>
      Object.keys(CORE_FILE[listName][0]!).map((field) => ({ listName, field })),
    );
    fc.assert(
      fc.property(fc.constantFrom(...fields), fc.jsonValue(), ({ listName, field }, value) => {
        try {
          parseSnapshot(changeFirstRecord(listName, { [field]: value }));
        } catch (error) {
          expect(error).toBeInstanceOf(UserFacingError);
        }
      }),
      { numRuns: 1000 },
    );
  });
});

test('a valid snapshot is unchanged by a round trip through the store and a file', async () => {
  const snapshotArbitrary = fc
    .record({
      notes: fc.array(fc.string({ unit: 'binary' })),
      amount: fc.double({ min: 1e-6, max: 1e6, noNaN: true }),
      cycleOnWeeks: fc.integer({ min: 1, max: 12 }),
      reminderOn: fc.boolean(),
      active: fc.boolean(),
    })
    .map(({ notes, amount, active, ...schedule }) =>
      makeSnapshot({
        compounds: [makeCompound()],
        schedules: [makeSchedule({ ...schedule, cycleOffWeeks: 2 })],
        stacks: [makeStack({ active })],
        doseLogs: notes.map((note, index) =>
          makeDoseLog({ note, amount, takenAt: new Date(2026, index, 1).toISOString() }),
        ),
      }),
    );

  await fc.assert(
    fc.asyncProperty(snapshotArbitrary.map(parseSnapshot), async (snapshot) => {
      const { store } = await openTestDatabase(snapshot);

      expect(parseSnapshotText(JSON.stringify(await readAfterRestart(store)))).toEqual(snapshot);
    }),
  );
});
