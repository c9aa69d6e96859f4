import type { HealthKind } from '@/models/health/health-entry';
import { addDays } from '@/models/time/local-date';

import { makeDoseLog, makeHealthEntry } from './builders';

/** One item per consecutive day. `null` is a day without a record. */
type Series = readonly (number | null)[];

export const LAST_DATE = '2027-01-07';

function listDatedValues(series: Series, lastDate: string) {
  return series.flatMap((value, index) =>
    value === null ? [] : [{ date: addDays(lastDate, index + 1 - series.length), value }],
  );
}

export function makeEntrySeries(kind: HealthKind, series: Series, lastDate = LAST_DATE) {
  return listDatedValues(series, lastDate).map((item) => makeHealthEntry({ kind, ...item }));
}

export function makeLogSeries(series: Series, lastDate = LAST_DATE) {
  return listDatedValues(series, lastDate).map(({ date, value }) =>
    makeDoseLog({ takenAt: `${date}T08:00:00Z`, localDate: date, amount: value }),
  );
}

export function repeatValues(values: Series, dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => values[index % values.length] ?? null);
}
