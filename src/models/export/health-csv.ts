import { sortBy } from '../collections';
import { HEALTH_KIND_LABELS } from '../health/format-health';
import type { HealthEntry } from '../health/health-entry';
import { getMeasureValue } from '../health/health-measures';
import { getHealthUnit, toDisplayValue } from '../health/health-units';
import type { UnitSystem } from '../settings/settings';
import type { Task } from '../task';
import { buildCsv, type CsvCell, type DecimalSeparator } from './csv';

const HEADERS = ['Date', 'Measure', 'Value', 'Unit', 'Protein (g)', 'Detail'];

/** Writes one row per entry, oldest first, with the values that the app displays in `units`. */
export function buildHealthCsv(
  entries: readonly HealthEntry[],
  units: UnitSystem,
  decimalSeparator: DecimalSeparator,
): Task<string> {
  function getCells(entry: HealthEntry): CsvCell[] {
    const unit = getHealthUnit(entry.kind, units);
    const metricValue = getMeasureValue(entry, entry.kind);
    const value = metricValue === null ? null : toDisplayValue(metricValue, unit);
    return [
      entry.date,
      HEALTH_KIND_LABELS[entry.kind],
      value,
      unit.label,
      entry.value2,
      entry.text,
    ];
  }

  const sortedEntries = sortBy(entries, (entry) => entry.date);
  return buildCsv(HEADERS, sortedEntries, getCells, decimalSeparator);
}
