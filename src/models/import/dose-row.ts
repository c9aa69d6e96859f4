import type { DoseUnit } from '../amounts/dose-unit';
import { parseNumber } from '../amounts/parse-number';
import { unescapeFormula } from '../export/csv';
import { MAX_NAME_LENGTH } from '../field-schemas';
import { halfLifeHoursSchema, type Route } from '../protocol/compound';
import { joinDetails } from '../text';
import { parseUnit, splitNameAndQuantity, splitQuantity } from './cells/quantity-cell';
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

/** A unit in the row takes precedence over the header's. Two units in one row must agree. */
function readUnit(amountSuffix: string, unitCell: string, headerUnit: string): DoseUnit | null {
  const amountUnit = parseUnit(amountSuffix);
  const columnUnit = parseUnit(unitCell);
  if (amountUnit && columnUnit && amountUnit !== columnUnit) {
    throw new RowError(`The amount says ${amountUnit}, but the unit says ${columnUnit}.`);
  }
  return amountUnit ?? columnUnit ?? parseUnit(headerUnit);
}

function readHalfLife(text: string): number | null {
  const parsed = parseNumber(text);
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
  const time = readRowTime(values, context);
  const name = unescapeFormula(values.compound).trim();
  if (name === '') throw new RowError('It names no compound.');
  if (name.length > MAX_NAME_LENGTH) {
    throw new RowError(`The name is longer than ${MAX_NAME_LENGTH} characters.`);
  }
  if (values.amount === '') throw new RowError('It has no amount.');

  const { numberText, unitText } = splitQuantity(values.amount);
  const parsedAmount = parseNumber(numberText);
  if (parsedAmount.status === 'empty' || parsedAmount.status === 'invalid' || /\d/.test(unitText)) {
    throw new RowError(`${quoteCell(values.amount)} isn’t an amount like 0.5 or 250 mcg.`);
  }
  return {
    line,
    name,
    numberText,
    parsedAmount,
    unit: readUnit(unitText, values.unit, context.qualifiers.amount),
    siteText: values.site,
    siteId: findSiteId(values.site),
    note: joinDetails(isDayPart(values.time) && values.time, unescapeFormula(values.note)),
    route: ROUTES.get(values.route.toLowerCase()) ?? null,
    halfLifeHours: readHalfLife(values.halfLife),
    ...time,
  };
}
