import { formatAmount } from './amount';

/** One interpretation of ambiguous text. `text` parses to `value` without ambiguity. */
export type NumberReading = { value: number; text: string };

export type ParsedNumber =
  | { status: 'valid'; value: number }
  | { status: 'empty' }
  | { status: 'invalid' }
  | { status: 'ambiguous'; readings: [decimal: NumberReading, grouped: NumberReading] };

const MAX_TEXT_LENGTH = 40;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// Captures the integer part, its group separator, and a fraction behind a different separator.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Maps full-width, Arabic-Indic and Persian digits, and no-break spaces, to ASCII. */
function normalizeDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) =>
      String(digit.charCodeAt(0) % 16),
    )
    .replace(/[\u066b\uff0e]/g, '.')
    .replace(/\s/g, ' ');
}

function createReading(value: number): NumberReading {
  const text = formatAmount(value);
  // A fourth decimal digit rules out the thousands reading of a value such as 1.125.
  return { value, text: AMBIGUOUS_PATTERN.test(text) ? `${text}0` : text };
}

/**
 * Parses a non-negative number independently of the locale. Text in which the separator could be
 * a decimal or a thousands separator is ambiguous, unless it equals `prefilledText`, which the app
 * wrote itself with a decimal point.
 */
export function parseNumber(text: string, prefilledText?: string): ParsedNumber {
  const normalizedText = normalizeDigits(text.trim());
  if (normalizedText === '') return { status: 'empty' };
  if (normalizedText.length > MAX_TEXT_LENGTH) return { status: 'invalid' };

  const decimalValue = Number(normalizedText.replace(',', '.'));
  if (AMBIGUOUS_PATTERN.test(normalizedText) && normalizedText !== prefilledText) {
    const groupedValue = Number(normalizedText.replace(/\D/g, ''));
    return {
      status: 'ambiguous',
      readings: [createReading(decimalValue), createReading(groupedValue)],
    };
  }
  if (UNGROUPED_PATTERN.test(normalizedText)) return { status: 'valid', value: decimalValue };

  const [, integerPart, , fraction = '0'] = GROUPED_PATTERN.exec(normalizedText) ?? [];
  if (integerPart === undefined) return { status: 'invalid' };
  return { status: 'valid', value: Number(`${integerPart.replace(/\D/g, '')}.${fraction}`) };
}
