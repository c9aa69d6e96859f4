import { sortBy } from '../collections';
import { getEarlierDate, getLaterDate, type DateRange, type LocalDate } from '../time/local-date';
import { isSpare, type Vial } from '../vials/vial';
import { isScaleUnit } from './cells/quantity-cell';
import type { DoseRow } from './types';

/** The rows of one compound in which, as far as the data shows, a mark is the same amount. */
export type StrengthPeriod = {
  questionId: string;
  /** The text of the concentration column, or empty. */
  concentration: string;
  range: DateRange;
};

/** Has an entry for each row whose unit is a `ScaleUnit`. */
export type PeriodsByRow = ReadonlyMap<DoseRow, StrengthPeriod>;

/** Lists the dates on which a vial replaced one of another concentration, oldest first. */
function listConcentrationChanges(vials: readonly Vial[]): LocalDate[] {
  const usedVials = sortBy(
    vials.filter((vial) => !isSpare(vial) && vial.concentrationPerMl !== null),
    (vial) => vial.openedAt,
  );
  return usedVials
    .filter(
      (vial, index) =>
        index > 0 && vial.concentrationPerMl !== usedVials[index - 1]!.concentrationPerMl,
    )
    .map((vial) => vial.openedAt);
}

/**
 * Splits the rows of one compound wherever its concentration column or its stored `vials` show a
 * change. An empty concentration cell continues the last stated one.
 */
export function findStrengthPeriods(
  nameKey: string,
  rows: readonly DoseRow[],
  vials: readonly Vial[],
): PeriodsByRow {
  const periodsByRow = new Map<DoseRow, StrengthPeriod>();
  if (!rows.some((row) => isScaleUnit(row.unit))) return periodsByRow;

  const changeDates = listConcentrationChanges(vials);
  const periodsById = new Map<string, StrengthPeriod>();
  let concentration = '';
  for (const row of sortBy(rows, ({ takenAt }) => takenAt)) {
    concentration = row.concentration || concentration;
    if (!isScaleUnit(row.unit)) continue;

    const date = row.localDate;
    const changeDate = changeDates.findLast((openedAt) => openedAt <= date);
    const questionId = [row.unit, nameKey, concentration, changeDate].filter(Boolean).join(':');
    const period = periodsById.get(questionId) ?? {
      questionId,
      concentration,
      range: { from: date, to: date },
    };
    period.range = {
      from: getEarlierDate(period.range.from, date),
      to: getLaterDate(period.range.to, date),
    };
    periodsById.set(questionId, period);
    periodsByRow.set(row, period);
  }
  return periodsByRow;
}
