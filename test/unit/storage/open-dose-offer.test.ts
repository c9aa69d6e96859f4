import type { Snapshot } from '@/models/snapshot/snapshot';
import { readDoseSheetData } from '@/storage/doses/dose-sheet-repository';

import { makeContext, makeDoseLog, makeSchedule } from '../../support/builders';
import { makeDailyDoseSnapshot } from '../../support/daily-dose-snapshot';
import { openTestDatabase } from '../../support/test-database';

const mondaySchedule = makeSchedule({ frequency: 'weekdays', weekdays: [1] });

async function readSheetData(now: string, overrides: Partial<Snapshot> = {}) {
  const { database } = await openTestDatabase(makeDailyDoseSnapshot(overrides));
  return database.read((reader) =>
    readDoseSheetData(reader, { kind: 'extra', compoundId: 'compound-a' }, makeContext(now)),
  );
}

describe('a log made off the schedule', () => {
  it.each(['07:00', '09:00', '23:30'])(
    'answers the open 08:00 dose of its day at %s',
    async (time) => {
      const { initialOffer } = await readSheetData(`2027-01-07T${time}`);
      expect(initialOffer).toMatchObject({ dose: { dueDate: '2027-01-07' }, isDefault: true });
    },
  );

  it('answers the previous 23:00 dose at 00:20', async () => {
    const schedules = [makeSchedule({ timeOfDay: '23:00' })];
    const { initialOffer } = await readSheetData('2027-01-07T00:20', { schedules });
    expect(initialOffer).toMatchObject({ dose: { dueDate: '2027-01-06' }, isDefault: true });
  });

  it('answers a weekly dose that is two days late', async () => {
    const { initialOffer } = await readSheetData('2027-01-06T09:00', {
      schedules: [mondaySchedule],
    });
    expect(initialOffer).toMatchObject({ dose: { dueDate: '2027-01-04' }, isDefault: true });
  });

  it('is extra by default once the dose of its day is logged', async () => {
    const doseLogs = [makeDoseLog({ scheduleId: 'schedule-a', takenAt: '2027-01-07T08:00' })];
    const { initialOffer } = await readSheetData('2027-01-07T09:00', { doseLogs });
    expect(initialOffer).toMatchObject({ dose: { dueDate: '2027-01-08' }, isDefault: false });
  });

  it('is extra by default after the schedule has ended', async () => {
    const schedules = [makeSchedule({ endDate: '2027-01-03' })];
    const { initialOffer } = await readSheetData('2027-01-07T09:00', { schedules });
    expect(initialOffer).toMatchObject({ dose: { dueDate: '2027-01-03' }, isDefault: false });
  });

  it('prefills the amount of the dose that it answers', async () => {
    const schedules = [
      makeSchedule(),
      makeSchedule({ id: 'evening', timeOfDay: '20:00', doseAmount: 0.1 }),
    ];
    const doseLogs = [makeDoseLog({ scheduleId: 'schedule-a', takenAt: '2027-01-07T08:00' })];
    const { initialAmount } = await readSheetData('2027-01-07T19:30', { schedules, doseLogs });
    expect(initialAmount).toBe(0.1);
  });
});
