import type { DoseLog } from '@/models/doses/dose-log';
import {
  deleteDoseLog,
  editDoseLog,
  logDose,
  type DoseDetails,
  type NewDose,
} from '@/storage/doses/dose-log-repository';
import type { Database } from '@/storage/engine/database';
import { undoCommit } from '@/storage/undo-repository';

import { makeContext } from './builders';

/** Logs an extra 0.25 of Compound A from its vial at `now`, unless overridden. */
export function commitLog(
  database: Database,
  overrides: Partial<NewDose> = {},
  context = makeContext(),
) {
  const dose: NewDose = {
    compoundId: 'compound-a',
    vialId: 'vial-a',
    amount: 0.25,
    takenAt: context.now.toISOString(),
    siteId: null,
    note: null,
    dueDose: null,
    ...overrides,
  };
  return database.write((transaction) => logDose(transaction, dose, context));
}

export function commitEdit(
  database: Database,
  log: DoseLog,
  changes: Partial<DoseDetails>,
  context = makeContext(),
) {
  const { amount, takenAt, siteId, vialId, note } = log;
  const details = { amount, takenAt, siteId, vialId, note, ...changes };
  return database.write((transaction) => editDoseLog(transaction, { log, ...details }, context));
}

export function commitDeletion(database: Database, log: DoseLog) {
  return database.write((transaction) => deleteDoseLog(transaction, log));
}

export function commitUndo(database: Database) {
  return database.write((transaction) => undoCommit(transaction, transaction.undoPoint!.revision));
}
