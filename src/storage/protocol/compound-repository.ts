import { convertAmount, type DoseUnit } from '@/models/amounts/dose-unit';
import type { ChangeContext } from '@/models/change-context';
import { canConvertUnit, type CompoundEdit } from '@/models/compounds/compound-form';
import type { NewCompound } from '@/models/compounds/new-compound-form';
import { UserFacingError } from '@/models/errors';
import { compoundSchema, type Compound } from '@/models/protocol/compound';
import { removeCompound, updateCompound } from '@/models/protocol/compound-changes';
import { addSchedule } from '@/models/protocol/schedule-changes';
import type { LocalDate } from '@/models/time/local-date';
import { discardVial } from '@/models/vials/vial';
import { createVial } from '@/models/vials/vial-changes';

import { hasRecordedAmounts, readCompoundRecords } from './compound-view-repository';
import { readDoseHistory } from '../doses/dose-history-repository';
import { changeDoseLogs } from '../doses/dose-log-repository';
import type { Transaction } from '../engine/transaction';
import { readCompound, updateProtocol } from './protocol-repository';
import { addVial } from './vial-repository';

export async function createCompound(
  transaction: Transaction,
  { vial, schedules, ...details }: NewCompound,
  context: ChangeContext,
): Promise<Compound> {
  const id = context.createId();
  const compound = compoundSchema.parse({ ...details, id, isCustom: details.libraryRef === null });
  await transaction.changeRecords('compounds', { put: [compound] });
  await updateProtocol(transaction, (protocol) =>
    schedules.reduce((result, schedule) => addSchedule(result, id, schedule, context), protocol),
  );
  if (vial) await addVial(transaction, createVial(id, vial, context));
  return compound;
}

async function convertHistory(
  transaction: Transaction,
  compound: Compound,
  toUnit: DoseUnit,
): Promise<void> {
  const toNewUnit = (amount: number): number => convertAmount(amount, compound.doseUnit, toUnit);
  const vials = await readCompoundRecords(transaction, 'vials', compound.id);
  await transaction.changeRecords('vials', {
    put: vials.map((vial) => ({
      ...vial,
      totalAmount: toNewUnit(vial.totalAmount),
      remainingAmount: toNewUnit(vial.remainingAmount),
      concentrationPerMl: vial.concentrationPerMl && toNewUnit(vial.concentrationPerMl),
    })),
  });
  const logs = await readCompoundRecords(transaction, 'doseLogs', compound.id);
  await changeDoseLogs(transaction, {
    remove: logs,
    put: logs.map((log) => ({
      ...log,
      amount: toNewUnit(log.amount),
      drawnAmount: toNewUnit(log.drawnAmount),
    })),
  });
}

/**
 * A change between mass units converts every amount of the compound. Any other change of unit
 * requires that it has no logs or vials, and an entry in `doseReplacements` for each scheduled dose.
 */
export async function editCompound(
  transaction: Transaction,
  compoundId: string,
  { doseReplacements, ...details }: CompoundEdit,
): Promise<void> {
  const compound = await readCompound(transaction, compoundId);
  await updateProtocol(transaction, (protocol) =>
    updateCompound(protocol, compoundId, () => ({
      ...details,
      isCustom: details.libraryRef === null,
    })),
  );
  if (details.doseUnit === compound.doseUnit) return;

  const isConvertible = canConvertUnit(compound.doseUnit, details.doseUnit);
  if (isConvertible) {
    await convertHistory(transaction, compound, details.doseUnit);
  } else if (await hasRecordedAmounts(transaction, compoundId)) {
    throw new UserFacingError(
      `Amounts in ${compound.doseUnit} don’t convert to ${details.doseUnit}.`,
    );
  }

  function getNewDose(amount: number): number {
    if (isConvertible) return convertAmount(amount, compound.doseUnit, details.doseUnit);
    const replacement = doseReplacements.find(({ oldAmount }) => oldAmount === amount);
    if (!replacement) throw new UserFacingError('Enter each scheduled dose in the new unit.');
    return replacement.newAmount;
  }
  const rows = await readCompoundRecords(transaction, 'schedules', compoundId);
  await transaction.changeRecords('schedules', {
    put: rows.map((row) => ({ ...row, doseAmount: getNewDose(row.doseAmount) })),
  });
}

async function readAnsweredSeriesIds(transaction: Transaction, date: LocalDate): Promise<string[]> {
  const { logs, skips } = await readDoseHistory(transaction, { from: date, to: date });
  return [...logs, ...skips]
    .filter(({ dueDate }) => dueDate === date)
    .flatMap(({ seriesId }) => seriesId ?? []);
}

/** With `keepLogs`, the compound, its vials and its skips remain as records of the past. */
export async function deleteCompound(
  transaction: Transaction,
  { compoundId, keepLogs }: { compoundId: string; keepLogs: boolean },
  { today }: ChangeContext,
): Promise<void> {
  const vials = await readCompoundRecords(transaction, 'vials', compoundId);
  if (keepLogs) {
    const currentVials = vials.filter((vial) => vial.isInUse || vial.status === 'active');
    await transaction.changeRecords('vials', {
      remove: currentVials,
      put: currentVials.map(discardVial),
    });
  } else {
    const logs = await readCompoundRecords(transaction, 'doseLogs', compoundId);
    await changeDoseLogs(transaction, { remove: logs });
    await transaction.changeRecords('vials', { remove: vials });
    const skips = await readCompoundRecords(transaction, 'doseSkips', compoundId);
    await transaction.changeRecords('doseSkips', { remove: skips });
  }
  const answeredSeriesIds = await readAnsweredSeriesIds(transaction, today);
  await updateProtocol(transaction, (protocol) =>
    removeCompound(protocol, { compoundId, keepRecord: keepLogs, answeredSeriesIds }, today),
  );
}
