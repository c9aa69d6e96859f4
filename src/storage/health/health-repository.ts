import type { ChangeContext } from '@/models/change-context';
import { sortBy } from '@/models/collections';
import { UserFacingError } from '@/models/errors';
import { MAX_NAME_LENGTH } from '@/models/field-schemas';
import type { HealthEntry, HealthKind } from '@/models/health/health-entry';
import { findCurrentEntry } from '@/models/health/health-measures';

import type { StoreReader } from '../engine/store-reader';
import type { Transaction } from '../engine/transaction';
import { updateStoredNote } from './stored-note-repository';

export type NewHealthEntry = Omit<HealthEntry, 'id'>;

const RECENT_TEXT_COUNT = 6;
const RECENT_MONTH_COUNT = 4;

async function stageEntry(
  transaction: Transaction,
  operation: 'put' | 'remove',
  entry: HealthEntry,
): Promise<void> {
  await transaction.changeRecords('healthEntries', { [operation]: [entry] });
  await updateStoredNote(transaction, entry.date);
}

/** Adds an entry. For a single-valued kind, it replaces the day's latest entry of that kind. */
export async function addHealthEntry(
  transaction: Transaction,
  newEntry: NewHealthEntry,
  { today, createId }: ChangeContext,
): Promise<HealthEntry> {
  const { date, kind } = newEntry;
  if (date > today) throw new UserFacingError('This day hasn’t started yet.');
  const dayEntries = await transaction.readRange('healthEntries', { from: date, to: date });
  const entry = { ...newEntry, id: findCurrentEntry(dayEntries, kind)?.id ?? createId() };
  await stageEntry(transaction, 'put', entry);
  return entry;
}

/** Replaces the stored entry with the same `id` and `date`. */
export function editHealthEntry(transaction: Transaction, entry: HealthEntry): Promise<void> {
  return stageEntry(transaction, 'put', entry);
}

export function deleteHealthEntry(transaction: Transaction, entry: HealthEntry): Promise<void> {
  return stageEntry(transaction, 'remove', entry);
}

/** Reads the distinct short texts of `kind` from the last months that have entries, latest first. */
export async function readRecentTexts(reader: StoreReader, kind: HealthKind): Promise<string[]> {
  const partitions = await reader.listPartitions('healthEntries');
  const months = partitions.slice(-RECENT_MONTH_COUNT).map(({ name }) => name);
  const entries = await reader.readRecords('healthEntries', ({ name }) => months.includes(name));
  const textsByKey = new Map<string, string>();
  for (const entry of sortBy(entries, ({ date }) => date).reverse()) {
    if (entry.kind !== kind || !entry.text || entry.text.length > MAX_NAME_LENGTH) continue;
    const key = entry.text.toLowerCase();
    if (!textsByKey.has(key)) textsByKey.set(key, entry.text);
  }
  return [...textsByKey.values()].slice(0, RECENT_TEXT_COUNT);
}
