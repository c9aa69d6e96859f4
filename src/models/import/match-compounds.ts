import type { DoseUnit } from '../amounts/dose-unit';
import { groupBy, sortBy } from '../collections';
import { findLibraryEntryByName, listLibraryEntries } from '../library/library';
import type { LibraryEntry } from '../library/library-entry';
import type { Compound, Route } from '../protocol/compound';
import type { CompoundDraft, DoseRow } from './types';

/** Equal for spellings that differ only in case, spaces, dashes, a final period or a trademark sign. */
export function getNameKey(name: string): string {
  return name
    .replace(/[\s\-\u2010-\u2015\u200b®™]|\.$/g, '')
    .normalize('NFKC')
    .toLowerCase();
}

/** Matches the main name only, never an alias. */
function findEntryByNameKey(nameKey: string): LibraryEntry | undefined {
  return listLibraryEntries().find((entry) => getNameKey(entry.name) === nameKey);
}

/** Returns the most frequent non-null value, the earliest on a tie. */
function findMostFrequent<Value>(values: readonly (Value | null)[]): Value | undefined {
  const statedValues = values.filter((value) => value !== null);
  const groups = [...groupBy(statedValues, (value) => value).values()];
  return groups.sort((first, second) => second.length - first.length)[0]?.[0];
}

/**
 * Lists the stored compounds that `name` refers to, current ones first. Without one of that name,
 * it lists those made from the library entry of that name. An alias never matches, because it may
 * be another product with the same ingredient.
 */
export function listMatchingCompounds(name: string, compounds: readonly Compound[]): Compound[] {
  const nameKey = getNameKey(name);
  let matches = compounds.filter((compound) => getNameKey(compound.name) === nameKey);
  const entry = matches.length === 0 ? findEntryByNameKey(nameKey) : undefined;
  if (entry) matches = compounds.filter(({ libraryRef }) => libraryRef === entry.id);
  const currentFirst = sortBy(matches, ({ archivedAt }) => archivedAt ?? '');
  return sortBy(currentFirst, ({ deletedAt }) => deletedAt ?? '');
}

/** Returns the route that the rows state or imply. */
export function inferRoute(rows: readonly DoseRow[], doseUnit: DoseUnit): Route | undefined {
  const statedRoute = findMostFrequent(rows.map(({ route }) => route));
  if (statedRoute) return statedRoute;
  if (rows.some(({ siteId }) => siteId !== null)) return 'injection';
  return doseUnit === 'capsule' || doseUnit === 'tablet' ? 'oral' : undefined;
}

/** Describes a new compound from its rows. The library fills in what they do not state. */
export function createCompoundDraft(
  rows: readonly DoseRow[],
  rowUnits: readonly (DoseUnit | null)[],
  { id, color }: Pick<Compound, 'id' | 'color'>,
): CompoundDraft {
  const name = findMostFrequent(rows.map((row) => row.name))!;
  const sameNameEntry = findEntryByNameKey(getNameKey(name));
  const entry = sameNameEntry ?? findLibraryEntryByName(name);
  // The fallback is never stored: without a unit, an unanswered question blocks the import.
  const doseUnit = findMostFrequent(rowUnits) ?? 'mg';
  const statedHalfLife = findMostFrequent(rows.map(({ halfLifeHours }) => halfLifeHours));
  return {
    id,
    name: sameNameEntry?.name ?? name,
    libraryRef: entry?.id ?? null,
    isCustom: !entry,
    halfLifeHours: statedHalfLife ?? entry?.halfLifeHours ?? null,
    doseUnit,
    route: inferRoute(rows, doseUnit) ?? entry?.route ?? 'other',
    color,
    archivedAt: null,
    deletedAt: null,
    pastSchedules: [],
    pauses: [],
    note: null,
  };
}
