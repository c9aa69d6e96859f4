import { z } from 'zod';

import { formatAmount } from './amount';
import { parseNumber } from './parse-number';

type NumberTextOptions = {
  /** The text that the app put in the field; it is never ambiguous. */
  prefilledText?: string;
  emptyMessage?: string;
};

function createTextParser(prefilledText: string | undefined): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const parsed = parseNumber(text, prefilledText);
    if (parsed.status === 'valid') return parsed.value;
    if (parsed.status === 'empty') return null;
    const message =
      parsed.status === 'ambiguous'
        ? `Do you mean ${parsed.readings.map(({ value }) => formatAmount(value)).join(' or ')}?`
        : 'Enter a number, using digits only.';
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Builds the schema of a required number field: text in, a number valid for `valueSchema` out. */
export function createNumberTextSchema(
  valueSchema: z.ZodType<number, number>,
  { prefilledText, emptyMessage = 'Enter a number.' }: NumberTextOptions = {},
): z.ZodType<number, string> {
  return createTextParser(prefilledText).pipe(z.number(emptyMessage)).pipe(valueSchema);
}

/** Builds the schema of an optional number field, in which empty text parses to `null`. */
export function createOptionalNumberTextSchema(
  valueSchema: z.ZodType<number, number>,
  { prefilledText }: Pick<NumberTextOptions, 'prefilledText'> = {},
): z.ZodType<number | null, string> {
  return createTextParser(prefilledText).pipe(valueSchema.nullable());
}
