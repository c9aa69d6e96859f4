import { z } from 'zod';

import { nonNegativeAmountSchema } from '../field-schemas';
import { formatAmount } from './amount';
import { convertAmount, listConvertibleUnits, type DoseUnit } from './dose-unit';
import { createNumberTextSchema } from './number-text-schema';

/** The text of an amount field, and the unit that the user chose for it. */
export type TypedAmount = { text: string; unit: DoseUnit; prefilledText?: string };

export function createTypedAmount(unit: DoseUnit, prefilledAmount?: number | null): TypedAmount {
  if (prefilledAmount === undefined || prefilledAmount === null) return { text: '', unit };
  const text = formatAmount(prefilledAmount);
  return { text, unit, prefilledText: text };
}

export function isPrefilled({ text, prefilledText }: TypedAmount): boolean {
  return text === prefilledText;
}

/** A prefilled amount converts to `unit`. Typed text stays, since the user is naming its unit. */
export function setTypedUnit(amount: TypedAmount, unit: DoseUnit): TypedAmount {
  if (!isPrefilled(amount)) return { text: amount.text, unit };
  return createTypedAmount(unit, convertAmount(Number(amount.text), amount.unit, unit));
}

/** Builds the schema that parses a `TypedAmount` to a number in `doseUnit`. */
export function createTypedAmountSchema(
  valueSchema: z.ZodType<number, number>,
  doseUnit: DoseUnit,
  emptyMessage: string,
): z.ZodType<number> {
  return z
    .object({
      text: z.string(),
      unit: z.enum(listConvertibleUnits(doseUnit)),
      prefilledText: z.string().optional(),
    })
    .transform(({ text, unit, prefilledText }, context) => {
      const textSchema = createNumberTextSchema(nonNegativeAmountSchema, {
        prefilledText,
        emptyMessage,
      });
      const result = textSchema.safeParse(text);
      if (result.success) return convertAmount(result.data, unit, doseUnit);
      context.addIssue({ code: 'custom', message: result.error.issues[0]?.message });
      return z.NEVER;
    })
    .pipe(valueSchema);
}
