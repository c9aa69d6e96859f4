import { unescapeFormula } from '../export/csv';
import { MAX_NAME_LENGTH } from '../field-schemas';
import { halfLifeHoursSchema, type Route } from '../protocol/compound';
import { joinDetails } from '../text';
import {
  findScaleUnit,
  findUnit,
  parseCellNumber,
  parseUnit,
  splitCount,
  splitNameAndQuantity,
  splitQuantity,
  splitRestatement,
} from './cells/quantity-cell';
import { findSiteId } from './cells/site-cell';
import { isDayPart } from './cells/time-cell';
import { indexSynonyms } from './cells/words';
import { quoteCell, RowError } from './row-error';
import { readRowTime, type RowContext } from './row-time';
import type { DoseRow, RowValues } from './types';

const STATUSES = indexSynonyms({
  taken: 'yes y true 1 x ✓ ✔ ✅ taken done complete completed ja wahr oui vrai si sí',
  notTaken: 'no n false 0 skipped missed planned scheduled nein falsch non faux',
});
const NOT_SKIPPED_PATTERN = /^(no?|false|0|nein|falsch|non|faux)?$/i;
const SKIP_REMARK_PATTERN =
  /^(skip(ped)?|missed|forgot|not taken)( (it|dose|shot))?\s*($|[-–,.:;!(])/i;
const CONCENTRATION_PATTERN = /[a-z]\s?(\/|per)\s?[\d.,]*\s?(ml|cc)$/i;
const ROUTES = indexSynonyms<Route>({
  injection: 'injection subq sub-q sq sc subcutaneous im intramuscular',
  oral: 'oral po',
  topical: 'topical transdermal',
  other: 'other nasal',
});

export function checkTaken(status: string): void {
  const meaning = status === '' ? 'notTaken' : STATUSES.get(status.toLowerCase());
  if (meaning === 'notTaken') throw new RowError('It isn’t marked as taken.');
  if (!meaning) throw new RowError(`${quoteCell(status)} doesn’t say that it was taken.`);
}

export function checkNotSkipped(text: string): void {
  if (!NOT_SKIPPED_PATTERN.test(text)) throw new RowError('It’s marked as skipped.');
}

/** A sheet with prefilled amounts may mark a missed dose in place of its site or note. */
export function checkNoSkipRemark({ site, note }: RowValues): void {
  const remark = [site, note].find((text) => SKIP_REMARK_PATTERN.test(text));
  if (remark) throw new RowError(`It says ${quoteCell(remark)}.`);
}

function parseHeaderUnit(text: string): DoseRow['unit'] {
  if (text === '') return null;
  const unit = findUnit(text) ?? findScaleUnit(text);
  if (unit) return unit;
  throw new RowError(
    `It has no unit, and ${quoteCell(text)} in its column’s name isn’t one that Ebbline knows.`,
  );
}

/** A unit in the row takes precedence over the header's. Two units in one row must agree. */
function readUnit(amountSuffix: string, unitCell: string, headerUnit: string): DoseRow['unit'] {
  const amountUnit = parseUnit(amountSuffix);
  const columnUnit = parseUnit(unitCell);
  if (amountUnit && columnUnit && amountUnit !== columnUnit) {
    throw new RowError(`The amount says ${amountUnit}, but the unit says ${columnUnit}.`);
  }
  return amountUnit ?? columnUnit ?? parseHeaderUnit(headerUnit);
}

function readCount(text: string): number {
  if (text === '') return 1;
  const parsed = parseCellNumber(splitQuantity(text).numberText);
  if (parsed.status !== 'valid') throw new RowError(`${quoteCell(text)} isn’t a count like 2.`);
  if (parsed.value === 0) throw new RowError('The count is 0.');
  return parsed.value;
}

/** A count in the amount and one in the count column must agree. */
function readRowCount(amountCount: string, countCell: string): number {
  const count = readCount(amountCount || countCell);
  if (countCell !== '' && readCount(countCell) !== count) {
    throw new RowError(
      `The amount has a count of ${count}, but the count says ${quoteCell(countCell)}.`,
    );
  }
  return count;
}

function readHalfLife(text: string): number | null {
  const parsed = parseCellNumber(text);
  if (parsed.status !== 'valid') return null;
  return halfLifeHoursSchema.safeParse(parsed.value).data ?? null;
}

/** Moves the quantity of "Tirzepatide 2.5 mg" from `compound` to `amount`. */
export function extractAmount(values: RowValues): RowValues {
  const { name, quantityText } = splitNameAndQuantity(values.compound);
  return { ...values, compound: name.trim(), amount: quantityText };
}

/** @throws RowError if `values` do not state one dose in the past. */
export function readDoseRow(line: number, values: RowValues, context: RowContext): DoseRow {
  const time = readRowTime(line, values, context);
  const name = unescapeFormula(values.compound).trim();
  if (name === '') throw new RowError('It names no compound.');
  if (name.length > MAX_NAME_LENGTH) {
    throw new RowError(`The name is longer than ${MAX_NAME_LENGTH} characters.`);
  }
  if (values.amount === '') throw new RowError('It has no amount.');
  if (CONCENTRATION_PATTERN.test(values.amount)) {
    throw new RowError(
      `${quoteCell(values.amount)} may be a concentration. Write only how much you took.`,
    );
  }

  const { amountText, countText } = splitCount(values.amount);
  const { quantityText, restatement } = splitRestatement(amountText);
  const { numberText, unitText } = splitQuantity(quantityText);
  const parsedAmount = parseCellNumber(numberText);
  if (parsedAmount.status === 'empty' || parsedAmount.status === 'invalid' || /\d/.test(unitText)) {
    throw new RowError(`${quoteCell(values.amount)} isn’t an amount like 0.5 or 250 mcg.`);
  }
  if (parsedAmount.status === 'valid' && parsedAmount.value === 0) {
    throw new RowError('The amount is 0.');
  }
  return {
    line,
    name,
    numberText,
    parsedAmount,
    unit: readUnit(unitText, values.unit, context.qualifiers.amount),
    count: readRowCount(countText, values.count),
    isCountInAmount: countText !== '',
    concentration: values.concentration,
    siteText: values.site,
    siteId: findSiteId(values.site),
    note: joinDetails(
      isDayPart(values.time) && values.time,
      !time.hasTime && values.meridiem,
      restatement,
      unescapeFormula(values.note),
    ),
    route: ROUTES.get(values.route.toLowerCase()) ?? null,
    halfLifeHours: readHalfLife(values.halfLife),
    ...time,
  };
}
