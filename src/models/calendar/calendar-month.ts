import { groupBy } from '../collections';
import { sortCompounds } from '../compounds/compound-groups';
import { buildAgendas, type DayAgenda, type AgendaStatus } from '../doses/agenda';
import type { DoseHistory } from '../doses/dose-answers';
import type { DoseLog } from '../doses/dose-log';
import type { Compound } from '../protocol/compound';
import { getCycleLength } from '../protocol/cycle';
import { includePastSchedules, type Protocol } from '../protocol/protocol';
import { isScheduleInEffect } from '../protocol/schedule';
import { endsBefore } from '../protocol/series';
import {
  addDays,
  getMonthRange,
  listDates,
  type LocalDate,
  type LocalMonth,
} from '../time/local-date';
import { getCompoundPhase, type Phase } from './compound-phase';

/** One compound on one day. */
export type LaneDay = {
  phase: Phase | null;
  hasCycle: boolean;
  /** True on the first day of a phase that directly follows the opposite phase. */
  isFlip: boolean;
  /** One status for each due dose in time order, then `logged` for each extra dose. */
  statuses: AgendaStatus[];
};

/** A compound's bar in the grid. `days` is parallel to `CalendarMonth.dates`. */
export type CalendarLane = { compound: Compound; days: LaneDay[] };

export type CalendarMonth = {
  month: LocalMonth;
  today: LocalDate;
  dates: LocalDate[];
  /** The compounds that have a phase or a dose in the month: cycling ones first, then by name. */
  lanes: CalendarLane[];
};

/** Lists the logs that answer a dose due in `agendas` or, if taken early or late, outside them. */
function listAnsweringLogs(
  protocol: Protocol,
  history: DoseHistory,
  agendas: readonly DayAgenda[],
  today: LocalDate,
): DoseLog[] {
  const outsideDates = new Set(history.logs.flatMap((log) => log.dueDate ?? []));
  for (const { date } of agendas) outsideDates.delete(date);
  const outsideAgendas = [...outsideDates].flatMap((date) =>
    buildAgendas(protocol, history, { from: date, to: date }, today),
  );
  return [...agendas, ...outsideAgendas].flatMap(({ doses }) =>
    doses.flatMap(({ log }) => log ?? []),
  );
}

/** `answeringLogs` are drawn on their due date, so an early or late log is not drawn twice. */
function listStatuses(
  { doses, otherLogs }: DayAgenda,
  compoundId: string,
  answeringLogs: ReadonlySet<DoseLog>,
): AgendaStatus[] {
  const statuses = doses
    .filter((dose) => dose.compound.id === compoundId)
    .map((dose) => dose.status);
  for (const log of otherLogs) {
    if (log.compoundId === compoundId && !answeringLogs.has(log)) statuses.push('logged');
  }
  return statuses;
}

/** Lanes without a bar come last, where they leave no gap between other bars. */
function getLaneRank({ days }: CalendarLane): number {
  if (days.every((day) => day.phase === null)) return 2;
  return days.some((day) => day.hasCycle) ? 0 : 1;
}

/** `history` must cover `month`. */
export function buildCalendarMonth(
  protocol: Protocol,
  history: DoseHistory,
  month: LocalMonth,
  today: LocalDate,
): CalendarMonth {
  const range = getMonthRange(month);
  const dayBeforeMonth = addDays(range.from, -1);
  const agendas = buildAgendas(protocol, history, range, today);
  const answeringLogs = new Set(listAnsweringLogs(protocol, history, agendas, today));
  const rowsByCompoundId = groupBy(
    includePastSchedules(protocol).schedules.filter(
      (row) => row.startDate <= range.to && !endsBefore(row, dayBeforeMonth),
    ),
    (row) => row.compoundId,
  );

  function buildLane(compound: Compound): CalendarLane {
    const rows = rowsByCompoundId.get(compound.id) ?? [];
    const days: LaneDay[] = [];
    let previousPhase = getCompoundPhase(compound, rows, dayBeforeMonth);
    for (const agenda of agendas) {
      const phase = getCompoundPhase(compound, rows, agenda.date);
      days.push({
        phase,
        hasCycle: rows.some((row) => isScheduleInEffect(row, agenda.date) && getCycleLength(row)),
        isFlip: phase !== null && previousPhase !== null && phase !== previousPhase,
        statuses: listStatuses(agenda, compound.id, answeringLogs),
      });
      previousPhase = phase;
    }
    return { compound, days };
  }

  const lanes = sortCompounds(protocol.compounds)
    .map(buildLane)
    .filter(({ days }) => days.some((day) => day.phase !== null || day.statuses.length > 0))
    .sort((first, second) => getLaneRank(first) - getLaneRank(second));
  return { month, today, dates: listDates(range), lanes };
}

/** Keeps the lanes of `compoundIds`, or all lanes if it is empty. */
export function filterLanes(view: CalendarMonth, compoundIds: readonly string[]): CalendarMonth {
  if (compoundIds.length === 0) return view;
  return { ...view, lanes: view.lanes.filter(({ compound }) => compoundIds.includes(compound.id)) };
}
