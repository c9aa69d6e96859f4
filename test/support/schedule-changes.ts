import { listDueDoses } from '@/models/protocol/due-doses';
import type { Protocol } from '@/models/protocol/protocol';
import { changeSchedule } from '@/models/protocol/schedule-changes';
import type { ScheduleChanges } from '@/models/protocol/schedule-details';
import { getSeries } from '@/models/protocol/series';

import { makeContext, makeProtocol } from './builders';

export const SERIES_ID = 'schedule-a';

/** Changes the default schedule as a user would on 2027-01-07. */
export function applyChange(protocol: Protocol, from: string, changes: ScheduleChanges) {
  return changeSchedule(protocol, { seriesId: SERIES_ID, from, changes }, makeContext());
}

/** 0.25 from January 1, 0.5 from January 15 and 1 from February 1. */
export function makeSteppedProtocol(protocol = makeProtocol()) {
  const withFirstStep = applyChange(protocol, '2027-01-15', { doseAmount: 0.5 });
  return applyChange(withFirstStep, '2027-02-01', { doseAmount: 1 });
}

export function listStepDoses(protocol: Protocol) {
  return getSeries(protocol, SERIES_ID).map((row) => [row.startDate, row.doseAmount]);
}

export function listDueDates(protocol: Protocol, from: string, to: string) {
  return listDueDoses(protocol, { from, to }).map((dose) => dose.dueDate);
}
