import { UserFacingError } from '../errors';
import { addDays, getEarlierDate, type LocalDate } from '../time/local-date';
import type { Compound } from './compound';
import { closePause, openPause } from './pause';
import { filterByCompound, findCompound, type Protocol } from './protocol';
import type { Schedule } from './schedule';

type CompoundRemoval = {
  compoundId: string;
  keepRecord: boolean;
  /** The series whose dose of today is logged or skipped, and so belongs to the past. */
  answeredSeriesIds?: readonly string[];
};

export function updateCompound(
  protocol: Protocol,
  compoundId: string,
  getChanges: (compound: Compound) => Partial<Compound>,
): Protocol {
  if (!findCompound(protocol, compoundId)) {
    throw new UserFacingError('This compound no longer exists.');
  }
  const compounds = protocol.compounds.map((compound) =>
    compound.id === compoundId ? { ...compound, ...getChanges(compound) } : compound,
  );
  return { ...protocol, compounds };
}

export function pauseCompound(protocol: Protocol, compoundId: string, today: LocalDate): Protocol {
  return updateCompound(protocol, compoundId, ({ pauses }) => ({
    pauses: openPause(pauses, 'manual', today),
  }));
}

export function resumeCompound(protocol: Protocol, compoundId: string, today: LocalDate): Protocol {
  return updateCompound(protocol, compoundId, ({ pauses }) => ({
    pauses: closePause(pauses, 'manual', today),
  }));
}

export function archiveCompound(
  protocol: Protocol,
  compoundId: string,
  today: LocalDate,
): Protocol {
  return updateCompound(protocol, compoundId, ({ archivedAt }) => ({
    archivedAt: archivedAt ?? today,
  }));
}

/** Records the archived period as a closed pause, so that its days do not become missed. */
export function unarchiveCompound(
  protocol: Protocol,
  compoundId: string,
  today: LocalDate,
): Protocol {
  return updateCompound(protocol, compoundId, ({ archivedAt, pauses }) => {
    if (archivedAt === null) return {};
    const archivedPauses = openPause(pauses, 'archive', archivedAt);
    return { archivedAt: null, pauses: closePause(archivedPauses, 'archive', today) };
  });
}

function listPastRows(
  protocol: Protocol,
  { compoundId, answeredSeriesIds = [] }: CompoundRemoval,
  today: LocalDate,
): Schedule[] {
  return filterByCompound(protocol, compoundId).schedules.flatMap((row) => {
    const lastDate = answeredSeriesIds.includes(row.seriesId) ? today : addDays(today, -1);
    if (row.startDate > lastDate) return [];
    return { ...row, endDate: getEarlierDate(row.endDate ?? lastDate, lastDate) };
  });
}

/** Removes a compound's schedules and stack memberships, and its record unless `keepRecord`. */
export function removeCompound(
  protocol: Protocol,
  removal: CompoundRemoval,
  today: LocalDate,
): Protocol {
  const { compoundId, keepRecord } = removal;
  const { compounds } = updateCompound(protocol, compoundId, ({ pauses }) => ({
    deletedAt: today,
    // Without its stack, `syncStackPause` would cut an open pause short on the next restore.
    pauses: pauses.map((pause) => ({ ...pause, to: pause.to ?? today })),
    pastSchedules: listPastRows(protocol, removal, today),
  }));
  return {
    ...protocol,
    compounds: compounds.filter(({ id }) => keepRecord || id !== compoundId),
    schedules: protocol.schedules.filter((row) => row.compoundId !== compoundId),
    stacks: protocol.stacks.map((stack) =>
      stack.compoundIds.includes(compoundId)
        ? { ...stack, compoundIds: stack.compoundIds.filter((id) => id !== compoundId) }
        : stack,
    ),
  };
}
