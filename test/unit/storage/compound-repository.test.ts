import type { CompoundEdit } from '@/models/compounds/compound-form';
import { removePlannedStep } from '@/models/protocol/dose-steps';
import { checkIntegrity } from '@/models/snapshot/check-integrity';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { deleteCompound, editCompound } from '@/storage/protocol/compound-repository';
import type { Transaction } from '@/storage/engine/transaction';
import { updateProtocol } from '@/storage/protocol/protocol-repository';

import {
  makeCompound,
  makeContext,
  makeDoseLog,
  makeSchedule,
  makeSnapshot,
  makeStack,
  makeVial,
} from '../../support/builders';
import { makeSteppedProtocol, SERIES_ID } from '../../support/schedule-changes';
import { openTestDatabase, readAllData } from '../../support/test-database';

const scheduledSnapshot = makeSnapshot({
  compounds: [makeCompound()],
  schedules: [makeSchedule()],
});
const loggedSnapshot = {
  ...scheduledSnapshot,
  stacks: [makeStack()],
  vials: [makeVial({ remainingAmount: 9.75, concentrationPerMl: 5 })],
  doseLogs: [makeDoseLog({ scheduleId: 'schedule-a', vialId: 'vial-a', drawnAmount: 0.25 })],
};

async function commitChange(
  snapshot: Snapshot,
  change: (transaction: Transaction) => Promise<void>,
) {
  const { database } = await openTestDatabase(snapshot);
  await database.write(change);
  return readAllData(database);
}

function commitEdit(snapshot: Snapshot, overrides: Partial<CompoundEdit>) {
  const edit = { ...makeCompound(), doseReplacements: [], ...overrides };
  return commitChange(snapshot, (transaction) => editCompound(transaction, 'compound-a', edit));
}

function commitDeletion(keepLogs: boolean) {
  return commitChange(loggedSnapshot, (transaction) =>
    deleteCompound(transaction, { compoundId: 'compound-a', keepLogs }, makeContext()),
  );
}

describe('editCompound', () => {
  it('converts every amount to a new mass unit', async () => {
    expect(await commitEdit(loggedSnapshot, { doseUnit: 'mcg' })).toMatchObject({
      schedules: [{ doseAmount: 250 }],
      vials: [{ totalAmount: 10_000, remainingAmount: 9750, concentrationPerMl: 5000 }],
      doseLogs: [{ amount: 250, drawnAmount: 250 }],
    });
  });

  it('restores the exact amounts when the unit changes back', async () => {
    const converted = await commitEdit(loggedSnapshot, { doseUnit: 'g' });
    expect(await commitEdit(converted, { doseUnit: 'mg' })).toEqual(loggedSnapshot);
  });

  it('rejects a unit that logs and vials do not convert to', async () => {
    await expect(commitEdit(loggedSnapshot, { doseUnit: 'IU' })).rejects.toThrow('don’t convert');
  });

  it('rejects relabelling a scheduled dose', async () => {
    await expect(commitEdit(scheduledSnapshot, { doseUnit: 'IU' })).rejects.toThrow(
      'each scheduled dose',
    );
  });

  it('replaces scheduled doses for a unit that they do not convert to', async () => {
    const doseReplacements = [{ oldAmount: 0.25, newAmount: 500 }];
    const { schedules } = await commitEdit(scheduledSnapshot, { doseUnit: 'IU', doseReplacements });
    expect(schedules).toMatchObject([{ doseAmount: 500 }]);
  });
});

describe('deleteCompound', () => {
  it('keeps the record that labels the kept logs', async () => {
    expect(await commitDeletion(true)).toMatchObject({
      compounds: [{ name: 'Compound A', deletedAt: '2027-01-07' }],
      schedules: [],
      stacks: [{ compoundIds: [] }],
      doseLogs: [{ amount: 0.25, scheduleId: null }],
    });
  });

  it('removes every record when the logs are not kept', async () => {
    expect(await commitDeletion(false)).toEqual(
      makeSnapshot({ stacks: [makeStack({ compoundIds: [] })] }),
    );
  });

  it('leaves no dangling reference in the kept logs', async () => {
    const snapshot = await commitDeletion(true);
    expect(() => checkIntegrity(snapshot)).not.toThrow();
  });
});

describe('removing a planned step', () => {
  it('exports its early log with the due dose and without the removed scheduleId', async () => {
    const schedules = [...makeSteppedProtocol().schedules];
    const step = schedules[1]!;
    const dueLink = { seriesId: SERIES_ID, dueDate: step.startDate };
    const doseLogs = [makeDoseLog({ scheduleId: step.id, ...dueLink })];
    const snapshot = await commitChange(
      { ...scheduledSnapshot, schedules, doseLogs },
      (transaction) =>
        updateProtocol(transaction, (protocol) => removePlannedStep(protocol, step, makeContext())),
    );
    expect(snapshot.doseLogs).toMatchObject([{ scheduleId: null, ...dueLink }]);
  });
});
