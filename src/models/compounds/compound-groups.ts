import type { Compound } from '../protocol/compound';

export type CompoundGroup = { title: string; data: Compound[] };

const nameCollator = new Intl.Collator();

export function sortCompounds(compounds: readonly Compound[]): Compound[] {
  return [...compounds].sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** Groups the compounds into current and archived ones, by name. Empty groups are omitted. */
export function groupCompounds(compounds: readonly Compound[]): CompoundGroup[] {
  const sortedCompounds = sortCompounds(compounds).filter(({ deletedAt }) => deletedAt === null);
  return [
    { title: 'Current', data: sortedCompounds.filter(({ archivedAt }) => archivedAt === null) },
    { title: 'Archived', data: sortedCompounds.filter(({ archivedAt }) => archivedAt !== null) },
  ].filter(({ data }) => data.length > 0);
}
