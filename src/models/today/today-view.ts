import type { ClockReading } from '../change-context';
import { findFirst, groupBy, indexById } from '../collections';
import { buildAgendas, type AgendaDose, type DayAgenda } from '../doses/agenda';
import { getDayProgress, type DayProgress } from '../doses/day-progress';
import {
  indexAnswers,
  isAnswered,
  type DoseAnswers,
  type DoseHistory,
} from '../doses/dose-answers';
import type { DoseLog } from '../doses/dose-log';
import type { Compound } from '../protocol/compound';
import { listActiveCompounds } from '../protocol/compound-status';
import { iterateUpcomingDoses, type DueDose } from '../protocol/due-doses';
import { filterByCompound, type Protocol } from '../protocol/protocol';
import { sortRoutines, type Routine } from '../protocol/routine';
import { getWeekday, getWeekRange, type LocalDate } from '../time/local-date';
import { findVialInUse, listSpareVials, type Vial } from '../vials/vial';
import { forecastVial, type VialForecast } from '../vials/vial-forecast';

/** `routine` is `null` for the doses that belong to none. */
export type RoutineGroup = { routine: Routine | null; doses: AgendaDose[] };

/** `nextDose` is `null` for a compound that is taken as needed. */
export type NotDueCompound = { compound: Compound; nextDose: DueDose | null };

export type VialSummary = {
  compound: Compound;
  vial: Vial;
  forecast: VialForecast | null;
  spareCount: number;
};

export type TodayView = {
  date: LocalDate;
  progress: DayProgress;
  week: DayProgress[];
  groups: RoutineGroup[];
  /** Unanswered doses from earlier days, at most one for each compound. */
  earlierDoses: AgendaDose[];
  /** Today's logs that answer none of today's doses. */
  otherLogs: { log: DoseLog; compound: Compound }[];
  notDueCompounds: NotDueCompound[];
  /** The vial in use of each active compound that has one. */
  vialSummaries: VialSummary[];
};

type TodaySources = {
  protocol: Protocol;
  /** Must cover this week, `earlierDoses` and all later dates. */
  history: DoseHistory;
  currentVials: readonly Vial[];
  earlierDoses: readonly DueDose[];
};

function groupByRoutine(
  doses: readonly AgendaDose[],
  routines: readonly Routine[],
): RoutineGroup[] {
  const dosesByRoutineId = groupBy(doses, (dose) => dose.schedule.routineId);
  return [...sortRoutines(routines), null]
    .map((routine) => ({ routine, doses: dosesByRoutineId.get(routine?.id ?? null) ?? [] }))
    .filter((group) => group.doses.length > 0);
}

function omitDeletedCompounds(agenda: DayAgenda): DayAgenda {
  return { ...agenda, doses: agenda.doses.filter(({ compound }) => compound.deletedAt === null) };
}

function findNextOpenDose(
  protocol: Protocol,
  compoundId: string,
  answers: DoseAnswers,
  today: LocalDate,
): DueDose | null {
  const doses = iterateUpcomingDoses(filterByCompound(protocol, compoundId), today);
  return findFirst(doses, (dose) => !isAnswered(answers, dose)) ?? null;
}

export function buildTodayView(
  { protocol, history, currentVials, earlierDoses }: TodaySources,
  { today }: ClockReading,
): TodayView {
  const answers = indexAnswers(history);
  const weekAgendas = buildAgendas(protocol, history, getWeekRange(today), today);
  const agenda = omitDeletedCompounds(weekAgendas[getWeekday(today) - 1]!);
  const activeCompounds = listActiveCompounds(protocol, today);
  const activeCompoundsById = indexById(activeCompounds);
  return {
    date: today,
    progress: getDayProgress(agenda),
    week: weekAgendas.map(getDayProgress),
    groups: groupByRoutine(agenda.doses, protocol.routines),
    earlierDoses: earlierDoses
      .filter((dose) => !isAnswered(answers, dose))
      .map((dose) => ({ ...dose, status: 'open', log: null, skip: null })),
    otherLogs: agenda.otherLogs.flatMap((log) => {
      const compound = activeCompoundsById.get(log.compoundId);
      return compound ? [{ log, compound }] : [];
    }),
    notDueCompounds: activeCompounds
      .filter((compound) => !agenda.doses.some((dose) => dose.compound.id === compound.id))
      .map((compound) => ({
        compound,
        nextDose: findNextOpenDose(protocol, compound.id, answers, today),
      })),
    vialSummaries: activeCompounds.flatMap((compound) => {
      const vial = findVialInUse(currentVials, compound.id);
      if (!vial) return [];
      const forecast = forecastVial(vial, protocol, answers, today);
      return [
        { compound, vial, forecast, spareCount: listSpareVials(currentVials, compound.id).length },
      ];
    }),
  };
}
