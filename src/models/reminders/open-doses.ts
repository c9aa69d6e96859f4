import { isAnswered, type DoseAnswers } from '../doses/dose-answers';
import { iterateUpcomingDoses, listDueDoses, type DueDose } from '../protocol/due-doses';
import type { Protocol } from '../protocol/protocol';
import { getSeries } from '../protocol/series';
import type { LocalDate } from '../time/local-date';
import type { DoseReference } from './reminder';

/** Looks up open doses: due, neither logged nor skipped, and with their reminder on. */
export type OpenDoseSource = {
  /** Lazily yields the open doses of the rows in `scheduleIds`, in date order. */
  iterateDoses: (scheduleIds: readonly string[], from: LocalDate) => Iterable<DueDose>;
  findDose: (reference: DoseReference) => DueDose | undefined;
};

/** Returns `undefined` if the referenced dose is no longer due. */
export function findDueDose(
  protocol: Protocol,
  { seriesId, dueDate }: DoseReference,
): DueDose | undefined {
  const schedules = getSeries(protocol, seriesId);
  return listDueDoses({ ...protocol, schedules }, { from: dueDate, to: dueDate })[0];
}

export function createOpenDoseSource(protocol: Protocol, answers: DoseAnswers): OpenDoseSource {
  const remindedRows = protocol.schedules.filter((row) => row.reminderOn);
  return {
    *iterateDoses(scheduleIds, from) {
      const schedules = remindedRows.filter((row) => scheduleIds.includes(row.id));
      for (const dose of iterateUpcomingDoses({ ...protocol, schedules }, from)) {
        if (!isAnswered(answers, dose)) yield dose;
      }
    },
    findDose(reference) {
      const dose = findDueDose({ ...protocol, schedules: remindedRows }, reference);
      return dose && !isAnswered(answers, dose) ? dose : undefined;
    },
  };
}
