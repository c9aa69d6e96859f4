import type { Compound } from './compound';
import type { Routine } from './routine';
import type { Schedule } from './schedule';
import type { Stack } from './stack';

/** Everything that determines what is due. `compounds` includes archived and deleted ones. */
export type Protocol = {
  compounds: readonly Compound[];
  schedules: readonly Schedule[];
  routines: readonly Routine[];
  stacks: readonly Stack[];
};

export function findCompound(protocol: Protocol, compoundId: string): Compound | undefined {
  return protocol.compounds.find((compound) => compound.id === compoundId);
}

/** Returns `protocol` with only the schedules of one compound. */
export function filterByCompound(protocol: Protocol, compoundId: string): Protocol {
  const schedules = protocol.schedules.filter((schedule) => schedule.compoundId === compoundId);
  return { ...protocol, schedules };
}

/** Adds the `pastSchedules` of deleted compounds, for whatever shows or counts past days. */
export function includePastSchedules(protocol: Protocol): Protocol {
  const pastRows = protocol.compounds.flatMap((compound) => compound.pastSchedules);
  if (pastRows.length === 0) return protocol;
  return { ...protocol, schedules: [...protocol.schedules, ...pastRows] };
}
