import type { DoseLog } from '../doses/dose-log';
import type { HealthEntry } from '../health/health-entry';
import type { Protocol } from '../protocol/protocol';
import type { UnitSystem } from '../settings/settings';
import { formatDate } from '../time/format-date';
import type { DateRange, LocalDate } from '../time/local-date';

/** `logs` and `healthEntries` are those dated in `range`, oldest first. */
export type ReportData = {
  range: DateRange;
  today: LocalDate;
  units: UnitSystem;
  protocol: Protocol;
  logs: readonly DoseLog[];
  healthEntries: readonly HealthEntry[];
};

/** Always includes the year, because a report is read long after it is made. */
export function formatDateSpan(from: LocalDate, to: LocalDate | null): string {
  if (to === null) return `From ${formatDate(from)}`;
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}
