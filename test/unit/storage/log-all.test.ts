import { formatLogAllEntry } from '@/models/doses/log-all';
import { listDueDoses } from '@/models/protocol/due-doses';
import { SITE_IDS } from '@/models/sites/site';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { AlreadyLoggedError } from '@/storage/doses/dose-log-repository';
import { logAllEntries, readLogAllEntries } from '@/storage/doses/log-all-repository';

import {
  makeCompound,
  makeContext,
  makeDoseLog,
  makeSchedule,
  makeSettings,
  makeSnapshot,
  makeVial,
} from '../../support/builders';
import { commitUndo } from '../../support/dose-actions';
import { openTestDatabase, readAllData } from '../../support/test-database';

const IDS = ['a', 'b', 'c'];

/** Opens "Log all" for three daily injections whose compound, schedule and vial share an id. */
async function openLogAll(overrides: Partial<Snapshot> = {}, context = makeContext()) {
  const snapshot = makeSnapshot({
    compounds: IDS.map((id) => makeCompound({ id, name: id.toUpperCase() })),
    schedules: IDS.map((id) => makeSchedule({ id, compoundId: id })),
    vials: IDS.map((id) => makeVial({ id, compoundId: id, concentrationPerMl: 2.5 })),
    ...overrides,
  });
  const { database } = await openTestDatabase(snapshot);
  const doses = listDueDoses(snapshot, { from: context.today, to: context.today });
  const entries = await database.read((reader) => readLogAllEntries(reader, doses, context));
  const commitEntries = (allowOverdraw = false) =>
    database.write((transaction) =>
      logAllEntries(transaction, { entries, allowOverdraw }, context),
    );
  return { database, entries, commitEntries };
}

it('assigns a different site to each injection, longest rested first', async () => {
  const { entries } = await openLogAll({
    doseLogs: [makeDoseLog({ compoundId: 'a', siteId: SITE_IDS[0] })],
  });
  expect(entries.map((entry) => entry.siteId)).toEqual(SITE_IDS.slice(1, 4));
});

it('assigns no site once the enabled sites are used up', async () => {
  const { entries } = await openLogAll({
    settings: makeSettings({ disabledSiteIds: SITE_IDS.slice(2) }),
  });
  expect(entries.map((entry) => entry.siteId)).toEqual([...SITE_IDS.slice(0, 2), null]);
});

it('omits a logged dose', async () => {
  const { entries } = await openLogAll({
    doseLogs: [makeDoseLog({ compoundId: 'b', scheduleId: 'b', takenAt: '2027-01-07T08:00Z' })],
  });
  expect(entries.map(({ dose }) => dose.compound.id)).toEqual(['a', 'c']);
});

it.each([
  ['07:00', '08:00'],
  ['19:00', '08:00'],
  ['20:05', '20:00'],
])('at %s offers only the %s dose of a compound with two', async (time, expectedTime) => {
  const schedules = ['08:00', '20:00'].map((timeOfDay) =>
    makeSchedule({ id: timeOfDay, compoundId: 'a', timeOfDay }),
  );
  const { entries } = await openLogAll({ schedules }, makeContext(`2027-01-07T${time}`));
  expect(entries.map(({ dose }) => dose.schedule.timeOfDay)).toEqual([expectedTime]);
});

it('shows the volume from the vial in use', async () => {
  const { entries } = await openLogAll();
  expect(formatLogAllEntry(entries[0]!)).toContain('0.1 mL (10 on a U-100 syringe)');
});

it('shows no volume from an empty vial', async () => {
  const { entries } = await openLogAll({
    vials: [
      makeVial({ compoundId: 'a', concentrationPerMl: 2.5, remainingAmount: 0, status: 'empty' }),
    ],
  });
  expect(formatLogAllEntry(entries[0]!)).not.toContain('mL');
});

it('reverts all logs and draws with one undo', async () => {
  const { database, commitEntries } = await openLogAll();
  const dataBefore = await readAllData(database);
  await commitEntries();
  await commitUndo(database);
  expect(await readAllData(database)).toEqual(dataBefore);
});

it('rejects a repeated submission', async () => {
  const { commitEntries } = await openLogAll();
  await commitEntries();
  await expect(commitEntries()).rejects.toThrow(AlreadyLoggedError);
});

describe('with two vials that hold less than their dose', () => {
  const vials = Object.entries({ a: 0.1, b: 10, c: 0.2 }).map(([id, remainingAmount]) =>
    makeVial({ id, compoundId: id, remainingAmount }),
  );

  it('names both and stores nothing', async () => {
    const { database, commitEntries } = await openLogAll({ vials });
    await expect(commitEntries()).rejects.toThrow(
      /A vial has 0.1 mg left[^]*C vial has 0.2 mg left/,
    );
    expect(await readAllData(database)).toMatchObject({ doseLogs: [], vials });
  });

  it('empties both once confirmed', async () => {
    const { database, commitEntries } = await openLogAll({ vials });
    await commitEntries(true);
    expect((await readAllData(database)).vials.map((vial) => vial.remainingAmount)).toEqual([
      0, 9.75, 0,
    ]);
  });
});
