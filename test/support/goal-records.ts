import { listDates } from '@/models/time/local-date';

import { makeDoseLog, makeHealthEntry } from './builders';

/** One log for the dose of `scheduleId` on each date from `from` to `to`. */
export function makeDailyLogs(from: string, to: string, scheduleId: string | null = 'schedule-a') {
  return listDates({ from, to }).map((date) =>
    makeDoseLog({ scheduleId, takenAt: `${date}T08:00:00Z`, localDate: date }),
  );
}

export function makeDailyEntries(from: string, to: string, entriesPerDay = 1) {
  return listDates({ from, to }).flatMap((date) =>
    Array.from({ length: entriesPerDay }, () =>
      makeHealthEntry({ date, kind: 'water', value: 250 }),
    ),
  );
}
