import type { ChangeContext } from '../change-context';
import { sortBy } from '../collections';
import { UserFacingError } from '../errors';
import type { LocalDate } from '../time/local-date';
import type { Compound } from './compound';
import { listDoseSteps, resolveDoseSteps, type StepResolution } from './dose-steps';
import { closePause, openPause } from './pause';
import { findCompound, type Protocol } from './protocol';
import type { Schedule } from './schedule';
import { groupSeries } from './series';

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

/** Lists the dose steps of all of a compound's series from `from` on, earliest first. */
export function listCompoundDoseSteps(
  protocol: Protocol,
  compoundId: string,
  from: LocalDate,
): Schedule[] {
  const allSeries = [...groupSeries(protocol, compoundId).values()];
  return sortBy(
    allSeries.flatMap((series) => listDoseSteps(series, from)),
    (step) => step.startDate,
  );
}

/** Applies `resolveDoseSteps` to all of a compound's series. */
export function resolveCompoundDoseSteps(
  protocol: Protocol,
  { compoundId, ...request }: { compoundId: string; from: LocalDate; resolution: StepResolution },
  context: ChangeContext,
): Protocol {
  return [...groupSeries(protocol, compoundId).keys()].reduce(
    (result, seriesId) => resolveDoseSteps(result, { seriesId, ...request }, context),
    protocol,
  );
}

/** Removes a compound's schedules and stack memberships, and its record unless `keepRecord`. */
export function removeCompound(
  protocol: Protocol,
  { compoundId, keepRecord }: { compoundId: string; keepRecord: boolean },
  today: LocalDate,
): Protocol {
  const { compounds } = updateCompound(protocol, compoundId, () => ({ deletedAt: today }));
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
