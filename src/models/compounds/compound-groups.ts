import type { Compound } from '../protocol/compound';

export type CompoundGroup = { title: string; data: Compound[] };

const nameCollator = new Intl.Collator();

/** Groups the compounds into current and archived ones, by name. Empty groups are omitted. */
export function groupCompounds(compounds: readonly Compound[]): CompoundGroup[] {
  const sortedCompounds = compounds
    .filter(({ deletedAt }) => deletedAt === null)
    .sort((first, second) => nameCollator.compare(first.name, second.name));
  return [
    { title: 'Current', data: sortedCompounds.filter(({ archivedAt }) => archivedAt === null) },
    { title: 'Archived', data: sortedCompounds.filter(({ archivedAt }) => archivedAt !== null) },
  ].filter(({ data }) => data.length > 0);
}
