import { groupBy } from '../collections';
import { listDueDoses, type DueDose } from '../protocol/due-doses';
import { includePastSchedules, type Protocol } from '../protocol/protocol';
import { listDates, type DateRange, type LocalDate } from '../time/local-date';
import { indexAnswers, type DoseAnswers, type DoseHistory } from './dose-answers';
import type { DoseLog } from './dose-log';
import type { DoseSkip } from './dose-skip';

/** An unanswered dose is `missed` before today, `open` today and `planned` after today. */
export type AgendaStatus = 'logged' | 'skipped' | 'missed' | 'open' | 'planned';

export type AgendaDose = DueDose & {
  status: AgendaStatus;
  log: DoseLog | null;
  skip: DoseSkip | null;
};

export type DayAgenda = {
  date: LocalDate;
  doses: AgendaDose[];
  /** Logs taken on `date` that answer none of `doses`: extra, early and late ones. */
  otherLogs: DoseLog[];
};

function getUnansweredStatus(dueDate: LocalDate, today: LocalDate): AgendaStatus {
  if (dueDate === today) return 'open';
  return dueDate < today ? 'missed' : 'planned';
}

export function resolveDose(dose: DueDose, answers: DoseAnswers, today: LocalDate): AgendaDose {
  const log = answers.logs.get(dose.key);
  if (log) return { ...dose, status: 'logged', log, skip: null };
  const skip = answers.skips.get(dose.key);
  if (skip) return { ...dose, status: 'skipped', log: null, skip };
  return { ...dose, status: getUnansweredStatus(dose.dueDate, today), log: null, skip: null };
}

/** Builds one agenda for each date of `range`. `history` must cover the range. */
export function buildAgendas(
  protocol: Protocol,
  history: DoseHistory,
  range: DateRange,
  today: LocalDate,
): DayAgenda[] {
  const answers = indexAnswers(history);
  const dosesByDate = groupBy(
    listDueDoses(includePastSchedules(protocol), range),
    (dose) => dose.dueDate,
  );
  const logsByDate = groupBy(history.logs, (log) => log.localDate);
  return listDates(range).map((date) => {
    const doses = (dosesByDate.get(date) ?? []).map((dose) => resolveDose(dose, answers, today));
    const answeringLogs = new Set(doses.map((dose) => dose.log));
    const otherLogs = (logsByDate.get(date) ?? []).filter((log) => !answeringLogs.has(log));
    return { date, doses, otherLogs };
  });
}
