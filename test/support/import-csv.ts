import { readFileSync } from 'node:fs';
import path from 'node:path';

import { collectImportRecords } from '@/models/import/import-review';
import { createInitialOptions, planImport, type ImportBaseline } from '@/models/import/plan-import';
import { readTable } from '@/models/import/read-table';
import type { ImportOptions, ImportPlan } from '@/models/import/types';
import { runTask } from '@/services/run-task';
import type { Database } from '@/storage/engine/database';
import { importRecords, readImportBaseline } from '@/storage/data/import-repository';

import { makeContext } from './builders';

const EMPTY_BASELINE: ImportBaseline = {
  compounds: [],
  vials: [],
  doseLogs: [],
  healthEntries: [],
  byteCount: 0,
  dataRevision: 0,
};

export function getFixturePath(fileName: string) {
  return path.join(__dirname, '../fixtures/import', fileName);
}

export function readFixture(fileName: string) {
  return readFileSync(getFixturePath(fileName), 'utf8');
}

/** Plans the import of `csv` at the time of `makeContext()`. */
export function planCsv(
  csv: string,
  options: Partial<ImportOptions> = {},
  baseline: Partial<ImportBaseline> = {},
) {
  const table = readTable(new TextEncoder().encode(csv));
  return runTask(
    planImport(
      table,
      { ...createInitialOptions(table), ...options },
      { ...EMPTY_BASELINE, ...baseline },
      makeContext(),
    ),
  );
}

/** Plans and commits the import of `csv`, which must raise no question. */
export async function importCsv(database: Database, csv: string) {
  const baseline = await database.read((reader) => readImportBaseline(reader, makeContext().now));
  const records = collectImportRecords(await planCsv(csv, {}, baseline), new Map());
  if (!records) throw new Error('The csv needs an answer or a half-life.');
  await database.write((transaction) => importRecords(transaction, records, baseline.dataRevision));
}

/** Returns one `[name, amount, unit, takenAt, siteId]` per planned dose. */
export function summarizeDoses({ doses }: ImportPlan) {
  return doses.map(({ compound, log }) => [
    compound.name,
    log.amount,
    compound.doseUnit,
    log.takenAt,
    log.siteId,
  ]);
}
