import type { ChangeContext } from '../change-context';
import { groupBy, sortBy } from '../collections';
import { countDaysBetween, getEarlierDate, type LocalDate } from '../time/local-date';
import type { Compound } from './compound';
import { listDoseSteps, resolveDoseSteps, type StepResolution } from './dose-steps';
import { findCompound, type Protocol } from './protocol';
import type { Schedule } from './schedule';
import { findRowFrom, groupSeries, type Series } from './series';

/** The end of a pause or an archived period that affects a compound's dose steps. */
export type Resumption = {
  compound: Compound;
  /** Excludes the days that another open pause covers, so that no day shifts a step twice. */
  dayCount: number;
  /** The planned dose steps since the pause began, earliest first. */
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

/** Omits the steps up to the last dose that applied on the day it was entered: that dose stays. */
function listPlannedSteps(series: Series, from: LocalDate, today: LocalDate): Schedule[] {
  const steps = listDoseSteps(series, from);
  const lastImmediateIndex = steps.findLastIndex(
    ({ startDate, enteredOn }) => startDate === enteredOn && startDate <= today,
  );
  return steps.slice(lastImmediateIndex + 1);
}

/** Lists the resumptions in the change from `before` to `after`. An ended series stays ended. */
export function listResumptions(before: Protocol, after: Protocol, today: LocalDate): Resumption[] {
  return before.compounds.flatMap((compound) => {
    const pausedFrom = getPausedFrom(compound, today);
    const changedCompound = findCompound(after, compound.id) ?? compound;
    const dayCount = countDaysBetween(pausedFrom, getPausedFrom(changedCompound, today));
    if (dayCount <= 0) return [];

    const affectedSeries = [...groupSeries(after, compound.id).values()].filter(
      (series) =>
        findRowFrom(series, today) && listPlannedSteps(series, pausedFrom, today).length > 0,
    );
    if (affectedSeries.length === 0) return [];

    const steps = affectedSeries.flatMap((series) => listPlannedSteps(series, pausedFrom, today));
    return {
      compound,
      dayCount,
      steps: sortBy(steps, (step) => step.startDate),
      hasEndDate: affectedSeries.some((series) => series.at(-1)?.endDate),
    };
  });
}

/** Applies `resolution` to the resumption's steps, series by series. */
export function resolveResumption(
  protocol: Protocol,
  { steps }: Resumption,
  resolution: StepResolution,
  context: ChangeContext,
): Protocol {
  return [...groupBy(steps, (step) => step.seriesId)].reduce(
    (result, [seriesId, [firstStep]]) =>
      resolveDoseSteps(result, { seriesId, from: firstStep!.startDate, resolution }, context),
    protocol,
  );
}
