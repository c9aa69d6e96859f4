import type { DoseUnit } from '../../amounts/dose-unit';
import { quoteCell, RowError } from '../row-error';
import { indexSynonyms } from './words';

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
const SYRINGE_UNIT_PATTERN = /^(u|units?|clicks?|ticks?)$/i;
const QUANTITY_PATTERN = /^([^a-z\u00b5\u03bc\u039c]*)(.*)$/is;
/** The number has no spaces, so that the digits of a name such as "BPC 157" stay in the name. */
const TRAILING_QUANTITY_PATTERN = /^(.+?)\s\(?([\d.,]+\s?[a-z\u00b5\u03bc]+)\)?$/i;

export function findUnit(text: string): DoseUnit | undefined {
  // NFKC maps the micro sign to the Greek letter mu.
  return UNITS.get(
    text
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\.|\(s\)/g, ''),
  );
}

export function isSyringeUnit(text: string): boolean {
  return SYRINGE_UNIT_PATTERN.test(text);
}

/** Returns `null` for empty text. */
export function parseUnit(text: string): DoseUnit | null {
  if (text === '') return null;
  const unit = findUnit(text);
  if (unit) return unit;
  throw new RowError(
    isSyringeUnit(text)
      ? `${quoteCell(text)} can mean marks on a syringe or pen. Give the amount in mg, mcg, mL or IU.`
      : `${quoteCell(text)} isn’t a unit that Ebbline knows.`,
  );
}

/** Splits "0.25 mg" at its first letter. */
export function splitQuantity(text: string): { numberText: string; unitText: string } {
  const [, numberText = '', unitText = ''] = QUANTITY_PATTERN.exec(text) ?? [];
  return { numberText: numberText.trim(), unitText: unitText.trim() };
}

/** Splits "Tirzepatide 2.5 mg". Without a trailing quantity, `quantityText` is empty. */
export function splitNameAndQuantity(text: string): { name: string; quantityText: string } {
  const [, name = text, quantityText = ''] = TRAILING_QUANTITY_PATTERN.exec(text) ?? [];
  if (/^0\d/.test(quantityText)) {
    throw new RowError(`In ${quoteCell(text)}, write the amount without spaces between digits.`);
  }
  return { name, quantityText };
}
