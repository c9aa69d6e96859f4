import { groupBy } from '../collections';
import { createDueLink, indexAnswers, isAnswered, type DoseHistory } from '../doses/dose-answers';
import type { DoseLog } from '../doses/dose-log';
import { getDueInstant, listDueDoses, type DueDose } from '../protocol/due-doses';
import { includePastSchedules, type Protocol } from '../protocol/protocol';
import type { DateRange } from '../time/local-date';

/**
 * Links each log to an open dose of its compound and day, closest times first. `range` covers the
 * dates of `logs`, and `history` holds its stored answers.
 */
export function linkDueDoses(
  logs: readonly DoseLog[],
  protocol: Protocol,
  range: DateRange,
  history: DoseHistory,
): DoseLog[] {
  const answers = indexAnswers(history);
  const openDoses = groupBy(
    listDueDoses(includePastSchedules(protocol), range).filter(
      (dose) => !isAnswered(answers, dose),
    ),
    ({ dueDate, compound }) => `${dueDate}/${compound.id}`,
  );
  const pairs = logs.flatMap((log) =>
    (openDoses.get(`${log.localDate}/${log.compoundId}`) ?? []).map((dose) => {
      const distanceMs = Math.abs(getDueInstant(dose).getTime() - Date.parse(log.takenAt));
      return { log, dose, distanceMs };
    }),
  );
  pairs.sort((first, second) => first.distanceMs - second.distanceMs);

  const dosesByLog = new Map<DoseLog, DueDose>();
  const linkedDoses = new Set<DueDose>();
  for (const { log, dose } of pairs) {
    if (dosesByLog.has(log) || linkedDoses.has(dose)) continue;
    dosesByLog.set(log, dose);
    linkedDoses.add(dose);
  }
  return logs.map((log) => {
    const dose = dosesByLog.get(log);
    return dose ? { ...log, ...createDueLink(dose) } : log;
  });
}
