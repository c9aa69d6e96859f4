import type { DoseUnit } from '../../amounts/dose-unit';
import { parseNumber, type ParsedNumber } from '../../amounts/parse-number';
import { quoteCell, RowError } from '../row-error';
import { indexSynonyms } from './words';

/** A mark on a syringe or pen. Only the user knows which amount it stands for. */
export type ScaleUnit = 'units' | 'clicks' | 'ticks';

const UNITS = indexSynonyms<DoseUnit>({
  mg: 'mg mgs milligram milligrams',
  mcg: 'mcg mcgs ug \u03bcg microgram micrograms',
  g: 'g gram grams',
  IU: 'iu ius ie ui',
  mL: 'ml cc milliliter milliliters millilitre millilitres',
  capsule: 'capsule capsules cap caps softgel softgels kapsel kapseln',
  tablet: 'tablet tablets tab tabs pill pills tablette tabletten',
  drop: 'drop drops tropfen',
});
const SCALE_UNITS = indexSynonyms<ScaleUnit>({
  units: 'u unit units',
  clicks: 'click clicks',
  ticks: 'tick ticks',
});
/** Other fractions are invalid, because "5/325" is the strength of a combined tablet. */
const FRACTIONS = indexSynonyms({ '.25': '1/4 ¼', '.5': '1/2 ½', '.75': '3/4 ¾' });
const FRACTION_PATTERN = /^(\d*?) ?(\b\d\/\d|[¼½¾])$/;
const SCIENTIFIC_PATTERN = /^\d([.,]\d+)?e[+-]?\d{1,2}$/i;
const BRACKETED_SUFFIX_PATTERN = /^([^(]+)\(([^()]+)\)$/;
const QUANTITY_PATTERN = /^([^a-z\u00b5\u03bc\u039c]*(?:e[+-]?\d+)?)(.*)$/is;
/** The number has no spaces, so that the digits of a name such as "BPC 157" stay in the name. */
const TRAILING_QUANTITY_PATTERN = /^(.+?)\s\(?([\d.,]+\s?[a-z\u00b5\u03bc]+)\)?$/i;
const SECOND_QUANTITY_PATTERN = /\d\s?(mg|mcg|iu|ml)\b|\s\d+\s?[x×]$/i;
const LEADING_COUNT_PATTERN = /^(\d{1,2})\s?[x×*]\s?(\.?\d.*)$/i;
const TRAILING_COUNT_PATTERN = /^(\.?\d.*?)\s?[x×*]\s?(\d{1,2})$/i;

export function findUnit(text: string): DoseUnit | undefined {
  // NFKC maps the micro sign to the Greek letter mu.
  return UNITS.get(
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\.|\(s\)/g, ''),
  );
}

export function findScaleUnit(text: string): ScaleUnit | undefined {
  return SCALE_UNITS.get(text.toLowerCase());
}

export function isScaleUnit(unit: DoseUnit | ScaleUnit | null): unit is ScaleUnit {
  return unit !== null && SCALE_UNITS.has(unit);
}

/** Returns `null` for empty text. */
export function parseUnit(text: string): DoseUnit | ScaleUnit | null {
  if (text === '') return null;
  const unit = findUnit(text) ?? findScaleUnit(text);
  if (!unit) throw new RowError(`${quoteCell(text)} isn’t a unit that Ebbline knows.`);
  return unit;
}

/** Extends `parseNumber` with "2.5E-01", "1 1/2" and "½". */
export function parseCellNumber(text: string, prefilledText?: string): ParsedNumber {
  if (SCIENTIFIC_PATTERN.test(text))
    return { status: 'valid', value: Number(text.replace(',', '.')) };
  const [, integerPart = '', fractionText = ''] = FRACTION_PATTERN.exec(text) ?? [];
  const decimalPart = FRACTIONS.get(fractionText);
  return parseNumber(decimalPart ? integerPart + decimalPart : text, prefilledText);
}

/** Splits "0.25 mg" at its first letter that is not an exponent's. */
export function splitQuantity(text: string): { numberText: string; unitText: string } {
  const [, numberText = '', unitText = ''] = QUANTITY_PATTERN.exec(text) ?? [];
  return { numberText: numberText.trim(), unitText: unitText.trim() };
}

/**
 * Splits "2 x 500 mg" or "500 mg x 2". `countText` is empty without a count, and for "50 x 2", in
 * which either number may be the count.
 */
export function splitCount(text: string): { amountText: string; countText: string } {
  const leading = LEADING_COUNT_PATTERN.exec(text);
  const trailing = TRAILING_COUNT_PATTERN.exec(text);
  if (leading && !trailing) return { amountText: leading[2]!, countText: leading[1]! };
  if (trailing && !leading) return { amountText: trailing[1]!, countText: trailing[2]! };
  return { amountText: text, countText: '' };
}

function isVolume(text: string): boolean {
  const { numberText, unitText } = splitQuantity(text);
  return (
    numberText !== '' && (findUnit(unitText) === 'mL' || findScaleUnit(unitText) !== undefined)
  );
}

/**
 * Splits "2.5 mg (25 units)". One part must be a volume, because the brackets of
 * "500 mg (2 tablets)" may multiply the amount.
 */
export function splitRestatement(text: string): { quantityText: string; restatement: string } {
  const [, prefix = '', restatement = ''] = BRACKETED_SUFFIX_PATTERN.exec(text) ?? [];
  const isRestated =
    /^\.?\d[^x×]*$/i.test(restatement) && (isVolume(prefix) || isVolume(restatement));
  return isRestated
    ? { quantityText: prefix, restatement }
    : { quantityText: text, restatement: '' };
}

export function hasTrailingQuantity(text: string): boolean {
  return TRAILING_QUANTITY_PATTERN.test(text);
}

/** Splits "Tirzepatide 2.5 mg". Without a trailing quantity, `quantityText` is empty. */
export function splitNameAndQuantity(text: string): { name: string; quantityText: string } {
  const [, name = text, quantityText = ''] = TRAILING_QUANTITY_PATTERN.exec(text) ?? [];
  if (/^0\d/.test(quantityText)) {
    throw new RowError(`In ${quoteCell(text)}, write the amount without spaces between digits.`);
  }
  if (SECOND_QUANTITY_PATTERN.test(name) && quantityText !== '') {
    throw new RowError(`${quoteCell(text)} has several amounts. Give each dose its own row.`);
  }
  return { name, quantityText };
}
