import { indexById, sortBy } from '../collections';
import { ROUTE_LABELS } from '../compounds/format-compound';
import type { DoseLog } from '../doses/dose-log';
import { getSiteLabel } from '../sites/site';
import type { SnapshotLists } from '../snapshot/snapshot';
import type { Task } from '../task';
import { MS_PER_HOUR, MS_PER_MINUTE } from '../time/local-date';
import { buildCsv, type CsvCell, type DecimalSeparator } from './csv';

const HEADERS = [
  'Date',
  'Time',
  'Compound',
  'Amount',
  'Unit',
  'Site',
  'Note',
  'Route',
  'Half-life (hours)',
  'UTC offset',
];

/**
 * Returns a UTC offset at which the log's instant falls on its `localDate`: the device's own, or
 * after a change of time zone, the nearest one in whole hours.
 */
function findOffsetMs({ takenAt, localDate }: DoseLog): number {
  const instant = new Date(takenAt);
  const deviceOffsetMs = -Math.round(instant.getTimezoneOffset()) * MS_PER_MINUTE;
  const midnight = Date.parse(`${localDate}T00:00:00Z`);
  const hour = Math.floor((instant.getTime() + deviceOffsetMs - midnight) / MS_PER_HOUR);
  const clampedHour = Math.min(Math.max(hour, 0), 23);
  return deviceOffsetMs + (clampedHour - hour) * MS_PER_HOUR;
}

function formatUtcTime(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(11, 19);
}

/** The prefix keeps a spreadsheet from evaluating the sign. */
function formatOffset(offsetMs: number): string {
  return `UTC${offsetMs < 0 ? '-' : '+'}${formatUtcTime(Math.abs(offsetMs)).slice(0, 5)}`;
}

/** Writes one row per log, oldest first. Date, time and offset give its instant to the second. */
export function buildDoseCsv(
  { compounds, doseLogs }: Pick<SnapshotLists, 'compounds' | 'doseLogs'>,
  decimalSeparator: DecimalSeparator,
): Task<string> {
  const compoundsById = indexById(compounds);

  function getCells(log: DoseLog): CsvCell[] {
    const compound = compoundsById.get(log.compoundId);
    if (!compound) throw new Error(`Log "${log.id}" has an unknown compoundId.`);
    const offsetMs = findOffsetMs(log);
    return [
      log.localDate,
      formatUtcTime(Date.parse(log.takenAt) + offsetMs),
      compound.name,
      log.amount,
      compound.doseUnit,
      log.siteId && getSiteLabel(log.siteId),
      log.note,
      ROUTE_LABELS[compound.route],
      compound.halfLifeHours,
      formatOffset(offsetMs),
    ];
  }

  const sortedLogs = sortBy(doseLogs, (log) => log.takenAt);
  return buildCsv(HEADERS, sortedLogs, getCells, decimalSeparator);
}
