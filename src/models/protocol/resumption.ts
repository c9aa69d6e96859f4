import type { ChangeContext } from '../change-context';
import { sortBy } from '../collections';
import { countDaysBetween, getEarlierDate, type LocalDate } from '../time/local-date';
import type { Compound } from './compound';
import { listDoseSteps, resolveDoseSteps, type StepResolution } from './dose-steps';
import { findCompound, type Protocol } from './protocol';
import type { Schedule } from './schedule';
import { findRowFrom, groupSeries } from './series';

/** The end of a pause or an archived period that affects a compound's dose steps. */
export type Resumption = {
  compound: Compound;
  pausedFrom: LocalDate;
  /** Excludes the days that another open pause covers, so that no day shifts a step twice. */
  dayCount: number;
  /** The dose steps from `pausedFrom` on, earliest first. */
  steps: Schedule[];
  /** Whether a series of `steps` has an end date, which a shift also postpones. */
  hasEndDate: boolean;
};

/** Returns the start of the earliest open pause or archived period, or `today` if there is none. */
function getPausedFrom({ archivedAt, pauses }: Compound, today: LocalDate): LocalDate {
  return pauses
    .filter((pause) => pause.to === null)
    .map((pause) => pause.from)
    .reduce(getEarlierDate, archivedAt ?? today);
}

/** Lists the resumptions in the change from `before` to `after`. An ended series stays ended. */
export function listResumptions(before: Protocol, after: Protocol, today: LocalDate): Resumption[] {
  return before.compounds.flatMap((compound) => {
    const pausedFrom = getPausedFrom(compound, today);
    const changedCompound = findCompound(after, compound.id) ?? compound;
    const dayCount = countDaysBetween(pausedFrom, getPausedFrom(changedCompound, today));
    if (dayCount <= 0) return [];

    const affectedSeries = [...groupSeries(after, compound.id).values()].filter(
      (series) => findRowFrom(series, today) && listDoseSteps(series, pausedFrom).length > 0,
    );
    if (affectedSeries.length === 0) return [];

    const steps = affectedSeries.flatMap((series) => listDoseSteps(series, pausedFrom));
    return {
      compound,
      pausedFrom,
      dayCount,
      steps: sortBy(steps, (step) => step.startDate),
      hasEndDate: affectedSeries.some((series) => series.at(-1)?.endDate),
    };
  });
}

/** Applies `resolution` to each series that has one of the resumption's steps. */
export function resolveResumption(
  protocol: Protocol,
  { pausedFrom, steps }: Resumption,
  resolution: StepResolution,
  context: ChangeContext,
): Protocol {
  const seriesIds = new Set(steps.map((step) => step.seriesId));
  return [...seriesIds].reduce(
    (result, seriesId) =>
      resolveDoseSteps(result, { seriesId, from: pausedFrom, resolution }, context),
    protocol,
  );
}
