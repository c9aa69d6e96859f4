import type { ChangeContext } from '@/models/change-context';
import { createDueLink } from '@/models/doses/dose-answers';
import type { DoseLog } from '@/models/doses/dose-log';
import type { DoseSkip } from '@/models/doses/dose-skip';
import { getEditedLocalDate } from '@/models/doses/log-date';
import { UserFacingError } from '@/models/errors';
import type { DueDose } from '@/models/protocol/due-doses';
import { getLocalDate } from '@/models/time/local-date';
import { OverdrawError } from '@/models/vials/overdraw-error';
import { getVialNoun, isOpenedBy, isSpare } from '@/models/vials/vial';
import { switchToVial } from '@/models/vials/vial-changes';
import { drawFromVial, refundDraw } from '@/models/vials/vial-draw';

import { readAnswersOn } from './dose-history-repository';
import type { StoreReader } from '../engine/store-reader';
import type { RecordChanges } from '../engine/record-changes';
import type { Transaction } from '../engine/transaction';
import { updateLogSummaries } from './log-summary-repository';
import { readCompound } from '../protocol/protocol-repository';
import { readVial, updateVial } from '../protocol/vial-repository';

export type DoseDetails = Pick<DoseLog, 'amount' | 'takenAt' | 'siteId' | 'vialId' | 'note'> & {
  /** Without it, a dose that exceeds what its vial holds throws `OverdrawError`. */
  allowOverdraw?: boolean;
};

export type NewDose = DoseDetails & {
  compoundId: string;
  /** The due dose that the log answers, or `null` for an extra dose. */
  dueDose: DueDose | null;
};

export class AlreadyLoggedError extends UserFacingError {
  constructor() {
    super('This dose is already logged.');
  }
}

/**
 * Changes logs and their summaries together, and leaves vials alone. `remove` must list every
 * replaced log as it is stored. Never change the `doseLogs` table directly.
 */
export async function changeDoseLogs(
  transaction: Transaction,
  changes: RecordChanges<DoseLog>,
): Promise<void> {
  await transaction.changeRecords('doseLogs', changes);
  await updateLogSummaries(transaction, changes);
}

async function readStoredLog(reader: StoreReader, { id, localDate }: DoseLog): Promise<DoseLog> {
  const logs = await reader.readRange('doseLogs', { from: localDate, to: localDate });
  const storedLog = logs.find((log) => log.id === id);
  if (!storedLog) throw new UserFacingError('This log no longer exists.');
  return storedLog;
}

async function refundVial(transaction: Transaction, log: DoseLog): Promise<void> {
  if (log.vialId !== null)
    await updateVial(transaction, log.vialId, (vial) => refundDraw(vial, log));
}

/** Stages `log` with its draw from the vial. `storedLog` is the version that an edit replaces. */
async function stageLog(
  transaction: Transaction,
  log: Omit<DoseLog, 'drawnAmount' | 'recountIndex'>,
  { storedLog, allowOverdraw }: { storedLog?: DoseLog; allowOverdraw?: boolean },
  { now, today }: ChangeContext,
): Promise<DoseLog> {
  if (log.takenAt !== storedLog?.takenAt && new Date(log.takenAt) > now) {
    throw new UserFacingError('That time is in the future.');
  }
  const compound = await readCompound(transaction, log.compoundId);
  if (storedLog && storedLog.vialId !== log.vialId) await refundVial(transaction, storedLog);

  let completeLog: DoseLog = { ...log, drawnAmount: 0, recountIndex: 0 };
  if (log.vialId !== null) {
    const storedVial = await readVial(transaction, log.vialId);
    const isNewDraw = log.vialId !== storedLog?.vialId || log.localDate !== storedLog.localDate;
    if (isNewDraw && !isOpenedBy(storedVial, log.localDate)) {
      throw new UserFacingError(`This ${getVialNoun(compound.route)} was opened after that day.`);
    }
    // Taking today's dose from a spare switches to it; a correction of the past does not.
    const isSwitch = isSpare(storedVial) && !storedLog && log.localDate === today;
    const sourceVial = isSwitch ? switchToVial(storedVial, today) : storedVial;
    const { vial, isOverdraw, ...draw } = drawFromVial(sourceVial, log, storedLog);
    if (isOverdraw && !allowOverdraw) {
      throw new OverdrawError([
        { compound, doseAmount: log.amount, availableAmount: draw.drawnAmount },
      ]);
    }
    await updateVial(transaction, vial.id, () => vial);
    completeLog = { ...log, ...draw };
  }
  await changeDoseLogs(transaction, { remove: storedLog ? [storedLog] : [], put: [completeLog] });
  return completeLog;
}

/**
 * Records a dose and draws it from its vial. A skip of the same due dose is removed.
 *
 * @throws AlreadyLoggedError if `dueDose` has a log.
 * @throws OverdrawError unless `allowOverdraw` is set.
 */
export async function logDose(
  transaction: Transaction,
  { dueDose, allowOverdraw, ...details }: NewDose,
  context: ChangeContext,
): Promise<DoseLog> {
  if (dueDose) {
    const answers = await readAnswersOn(transaction, dueDose.dueDate);
    if (answers.logs.has(dueDose.key)) throw new AlreadyLoggedError();
    const skip = answers.skips.get(dueDose.key);
    if (skip) await removeSkip(transaction, skip);
  }
  const localDate = getLocalDate(new Date(details.takenAt));
  const log = { id: context.createId(), ...details, ...createDueLink(dueDose), localDate };
  return stageLog(transaction, log, { allowOverdraw }, context);
}

/** Edits a log. It keeps the due dose that it answers. */
export async function editDoseLog(
  transaction: Transaction,
  { log, allowOverdraw, ...details }: DoseDetails & { log: DoseLog },
  context: ChangeContext,
): Promise<DoseLog> {
  const storedLog = await readStoredLog(transaction, log);
  const localDate = getEditedLocalDate(storedLog, details.takenAt);
  return stageLog(
    transaction,
    { ...storedLog, ...details, localDate },
    { storedLog, allowOverdraw },
    context,
  );
}

/** Deletes a log and gives back to its vial what it drew. */
export async function deleteDoseLog(transaction: Transaction, log: DoseLog): Promise<void> {
  const storedLog = await readStoredLog(transaction, log);
  await refundVial(transaction, storedLog);
  await changeDoseLogs(transaction, { remove: [storedLog] });
}

/**
 * Marks a due dose as skipped; does nothing if it already is.
 *
 * @throws AlreadyLoggedError if `dueDose` has a log.
 */
export async function skipDose(
  transaction: Transaction,
  { key, compound, schedule, dueDate }: DueDose,
  { now, createId }: ChangeContext,
): Promise<void> {
  const answers = await readAnswersOn(transaction, dueDate);
  if (answers.logs.has(key)) throw new AlreadyLoggedError();
  if (answers.skips.has(key)) return;
  const skip: DoseSkip = {
    id: createId(),
    compoundId: compound.id,
    seriesId: schedule.seriesId,
    dueDate,
    skippedAt: now.toISOString(),
  };
  await transaction.changeRecords('doseSkips', { put: [skip] });
}

export function removeSkip(transaction: Transaction, skip: DoseSkip): Promise<void> {
  return transaction.changeRecords('doseSkips', { remove: [skip] });
}
