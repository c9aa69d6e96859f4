import { buildAgendas } from '@/models/doses/agenda';
import { findNextDose } from '@/models/protocol/adjacent-doses';
import { getDueInstant } from '@/models/protocol/due-doses';
import { OverdrawError } from '@/models/vials/overdraw-error';
import { recountVial, type Vial } from '@/models/vials/vial';
import { readDoseHistory } from '@/storage/doses/dose-history-repository';
import { AlreadyLoggedError, skipDose } from '@/storage/doses/dose-log-repository';
import type { Database } from '@/storage/engine/database';
import { readProtocol } from '@/storage/protocol/protocol-repository';
import { readVial, updateVial } from '@/storage/protocol/vial-repository';

import {
  makeContext,
  makeProtocol,
  makeSchedule,
  makeSnapshot,
  makeVial,
} from '../../support/builders';
import { commitDeletion, commitEdit, commitLog, commitUndo } from '../../support/dose-actions';
import { openTestDatabase, readAllData } from '../../support/test-database';

async function openDatabase({ vials = [makeVial()] as Vial[], timeOfDay = '08:00' } = {}) {
  const protocol = makeProtocol({ schedules: [makeSchedule({ timeOfDay })] });
  return (await openTestDatabase(makeSnapshot({ ...protocol, vials }))).database;
}

function getVial(database: Database, vialId = 'vial-a') {
  return database.read((reader) => readVial(reader, vialId));
}

function getDoseOn(database: Database, date: string) {
  return database.read(async (reader) => {
    const range = { from: date, to: date };
    const history = await readDoseHistory(reader, range);
    return buildAgendas(await readProtocol(reader), history, range, date)[0]!.doses[0]!;
  });
}

function commitRecount(database: Database, amount: number, now: string) {
  return database.write((transaction) =>
    updateVial(transaction, 'vial-a', (vial) => recountVial(vial, amount, new Date(now))),
  );
}

describe('vials', () => {
  test('follow a log, its edit and its deletion', async () => {
    const database = await openDatabase();

    const log = await commitLog(database);
    expect((await getVial(database)).remainingAmount).toBe(9.75);
    await commitEdit(database, log, { amount: 0.5 });
    expect((await getVial(database)).remainingAmount).toBe(9.5);
    await commitDeletion(database, log);
    expect((await getVial(database)).remainingAmount).toBe(10);
  });

  test('an overdraw needs confirmation', async () => {
    const database = await openDatabase({ vials: [makeVial({ remainingAmount: 0.2 })] });

    await expect(commitLog(database)).rejects.toThrow(OverdrawError);
  });

  test.each([
    ['undoing', commitUndo],
    ['deleting', commitDeletion],
  ])('%s an overdraw gives back only what it drew', async (_, revertLog) => {
    const database = await openDatabase({ vials: [makeVial({ remainingAmount: 0.2 })] });
    const log = await commitLog(database, { allowOverdraw: true });
    expect(await getVial(database)).toMatchObject({ remainingAmount: 0, status: 'empty' });

    await revertLog(database, log);

    expect(await getVial(database)).toMatchObject({ remainingAmount: 0.2, status: 'active' });
  });

  test('an overdraw does not draw from a spare', async () => {
    const spare = makeVial({ id: 'spare', isInUse: false });
    const database = await openDatabase({ vials: [makeVial({ remainingAmount: 0.2 }), spare] });

    await commitLog(database, { allowOverdraw: true });

    expect(await getVial(database, 'spare')).toEqual(spare);
  });

  test('a dose from an unused spare opens it on that day', async () => {
    const database = await openDatabase({
      vials: [makeVial(), makeVial({ id: 'spare', isInUse: false })],
    });

    await commitLog(database, { vialId: 'spare' });

    expect(await getVial(database, 'spare')).toMatchObject({
      isInUse: true,
      openedAt: '2027-01-07',
    });
  });

  test('an unscheduled dose is deducted', async () => {
    const database = await openDatabase();

    await commitLog(database, { amount: 1, dueDose: null });

    expect((await getVial(database)).remainingAmount).toBe(9);
  });

  test.each([
    { totalAmount: 1, doseCount: 10, amount: 0.1 },
    { totalAmount: 9.6, doseCount: 4, amount: 2.4 },
  ])(
    '$doseCount doses of $amount empty $totalAmount exactly',
    async ({ totalAmount, doseCount, amount }) => {
      const database = await openDatabase({ vials: [makeVial({ totalAmount })] });

      for (let index = 0; index < doseCount; index += 1) await commitLog(database, { amount });

      expect(await getVial(database)).toMatchObject({ remainingAmount: 0, status: 'empty' });
    },
  );

  test('a recount stands when an earlier log is deleted', async () => {
    const database = await openDatabase();
    const log = await commitLog(database, {}, makeContext('2027-01-07T08:00'));
    await commitRecount(database, 20, '2027-01-07T09:00');

    await commitDeletion(database, log);

    expect((await getVial(database)).remainingAmount).toBe(20);
  });

  test('a recount stands when a dose is back-dated before it', async () => {
    const database = await openDatabase();
    await commitRecount(database, 5, '2027-01-07T08:00');

    await commitLog(database, { takenAt: '2027-01-06T08:00:00.000Z' });

    expect((await getVial(database)).remainingAmount).toBe(5);
  });

  test('a back-dated log cannot draw from a vial opened later', async () => {
    const log = commitLog(await openDatabase(), { takenAt: '2026-12-31T08:00:00.000Z' });

    await expect(log).rejects.toThrow('This vial was opened after that day.');
  });

  test('a log from a discarded vial leaves the vial in use unchanged', async () => {
    const discarded = makeVial({ id: 'discarded', status: 'discarded', isInUse: false });
    const database = await openDatabase({ vials: [makeVial(), discarded] });

    await commitLog(database, { vialId: 'discarded' });

    expect((await getVial(database)).isInUse).toBe(true);
  });
});

describe('logs', () => {
  test('a double tap makes one log and one deduction', async () => {
    const database = await openDatabase();
    const dueDose = await getDoseOn(database, '2027-01-07');

    const logs = Promise.all([commitLog(database, { dueDose }), commitLog(database, { dueDose })]);

    await expect(logs).rejects.toThrow(AlreadyLoggedError);
    expect((await readAllData(database)).doseLogs).toHaveLength(1);
    expect((await getVial(database)).remainingAmount).toBe(9.75);
  });

  test.each([
    ['2027-01-04', '2027-01-05'],
    ['2027-01-31', '2027-02-01'],
  ])(
    'the 23:00 dose of %s, logged on %s at 00:20, answers only its own day',
    async (dueDate, nextDate) => {
      const database = await openDatabase({ timeOfDay: '23:00' });
      const dueDose = await getDoseOn(database, dueDate);

      await commitLog(database, { dueDose }, makeContext(`${nextDate}T00:20`));

      expect((await getDoseOn(database, dueDate)).status).toBe('logged');
      expect((await getDoseOn(database, nextDate)).status).toBe('open');
    },
  );

  test('a late log does not move the next dose', async () => {
    const database = await openDatabase({ timeOfDay: '07:00' });
    const context = makeContext('2027-01-07T09:30');
    await commitLog(database, { dueDose: await getDoseOn(database, '2027-01-07') }, context);

    const nextDose = findNextDose(await database.read(readProtocol), 'compound-a', context.now);

    expect(getDueInstant(nextDose!)).toEqual(new Date('2027-01-08T07:00'));
  });

  test('logging a skipped dose removes the skip', async () => {
    const database = await openDatabase();
    const dueDose = await getDoseOn(database, '2027-01-07');
    await database.write((transaction) => skipDose(transaction, dueDose, makeContext()));

    await commitLog(database, { dueDose });

    expect((await readAllData(database)).doseSkips).toEqual([]);
  });

  test('a time in the future is refused', async () => {
    const log = commitLog(await openDatabase(), { takenAt: '2027-01-07T09:01:00.000Z' });

    await expect(log).rejects.toThrow('That time is in the future.');
  });
});
