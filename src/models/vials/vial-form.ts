import { z } from 'zod';

import { divideAmounts } from '../amounts/amount';
import { isMassUnit, type DoseUnit } from '../amounts/dose-unit';
import { createNumberTextSchema } from '../amounts/number-text-schema';
import { parseNumber } from '../amounts/parse-number';
import {
  createTypedAmount,
  createTypedAmountSchema,
  isPrefilled,
  type TypedAmount,
} from '../amounts/typed-amount';
import {
  localDateSchema,
  nameSchema,
  nonNegativeAmountSchema,
  positiveAmountSchema,
} from '../field-schemas';
import type { LocalDate } from '../time/local-date';
import type { Vial } from './vial';
import type { VialDetails } from './vial-changes';

export type VialFormValues = {
  totalAmount: TypedAmount;
  concentrationSource: 'none' | 'liquid' | 'typed';
  liquidMl: string;
  concentration: TypedAmount;
  isPartUsed: boolean;
  remainingAmount: TypedAmount;
  openedAt: LocalDate;
  label: string;
  /** `null` until the user answers. */
  usage: 'inUse' | 'spare' | null;
};

export function supportsConcentration(doseUnit: DoseUnit): boolean {
  return isMassUnit(doseUnit) || doseUnit === 'IU';
}

/** Prefills only the size: each vial may be mixed with a different amount of liquid. */
export function getNewVialValues(
  doseUnit: DoseUnit,
  today: LocalDate,
  totalAmount?: number,
): VialFormValues {
  return {
    totalAmount: createTypedAmount(doseUnit, totalAmount),
    concentrationSource: 'none',
    liquidMl: '',
    concentration: createTypedAmount(doseUnit),
    isPartUsed: false,
    remainingAmount: createTypedAmount(doseUnit),
    openedAt: today,
    label: '',
    usage: 'inUse',
  };
}

/** `latestVials` is oldest first. While one of them is in use and not empty, `usage` is left open. */
export function getNextVialValues(
  latestVials: readonly Vial[],
  doseUnit: DoseUnit,
  today: LocalDate,
): VialFormValues {
  const hasVialInUse = latestVials.some((vial) => vial.isInUse && vial.status === 'active');
  return {
    ...getNewVialValues(doseUnit, today, latestVials.at(-1)?.totalAmount),
    usage: hasVialInUse ? null : 'inUse',
  };
}

export function getStoredVialValues(vial: Vial, doseUnit: DoseUnit): VialFormValues {
  return {
    ...getNewVialValues(doseUnit, vial.openedAt, vial.totalAmount),
    concentrationSource: vial.concentrationPerMl === null ? 'none' : 'typed',
    concentration: createTypedAmount(doseUnit, vial.concentrationPerMl),
    label: vial.label ?? '',
    usage: vial.isInUse ? 'inUse' : 'spare',
  };
}

/**
 * Sets the total. The amounts that are still empty take its unit. Editing a stored total clears the
 * stored concentration, which may have been derived from it.
 */
export function setDraftTotal(
  values: VialFormValues,
  totalAmount: TypedAmount,
): Partial<VialFormValues> {
  const alignUnit = (amount: TypedAmount): TypedAmount =>
    amount.text === '' ? createTypedAmount(totalAmount.unit) : amount;
  const isConcentrationStale = isPrefilled(values.concentration) && !isPrefilled(totalAmount);
  return {
    totalAmount,
    concentration: isConcentrationStale
      ? createTypedAmount(totalAmount.unit)
      : alignUnit(values.concentration),
    remainingAmount: alignUnit(values.remainingAmount),
  };
}

/** Returns the total per mL of liquid, in the total's unit, or `null` while either is invalid. */
export function getDraftConcentration({ totalAmount, liquidMl }: VialFormValues): number | null {
  const total = parseNumber(totalAmount.text, totalAmount.prefilledText);
  const liquid = parseNumber(liquidMl);
  if (total.status !== 'valid' || liquid.status !== 'valid' || liquid.value === 0) return null;
  return divideAmounts(total.value, liquid.value);
}

export function createVialFormSchema(doseUnit: DoseUnit): z.ZodType<VialDetails> {
  const createAmountSchema = (emptyMessage: string): z.ZodType<number> =>
    createTypedAmountSchema(positiveAmountSchema, doseUnit, emptyMessage);

  const concentrationSchema = z.discriminatedUnion('concentrationSource', [
    z.object({ concentrationSource: z.literal('none') }),
    z.object({
      concentrationSource: z.literal('liquid'),
      liquidMl: createNumberTextSchema(positiveAmountSchema, {
        emptyMessage: 'Enter the liquid you added.',
      }),
    }),
    z.object({
      concentrationSource: z.literal('typed'),
      concentration: createAmountSchema('Enter the concentration.'),
    }),
  ]);
  const remainderSchema = z.discriminatedUnion('isPartUsed', [
    z.object({ isPartUsed: z.literal(false) }),
    z.object({
      isPartUsed: z.literal(true),
      remainingAmount: createAmountSchema('Enter what is left.'),
    }),
  ]);

  return z
    .object({
      totalAmount: createAmountSchema('Enter the total amount.'),
      openedAt: localDateSchema,
      label: z
        .string()
        .transform((label) => label.trim() || null)
        .pipe(nameSchema.nullable()),
      usage: z.enum(['inUse', 'spare'], 'Choose whether it’s in use or a spare.'),
    })
    .and(concentrationSchema)
    .and(remainderSchema)
    .transform((input) => {
      const { totalAmount, openedAt, label } = input;
      let concentrationPerMl: number | null = null;
      if (input.concentrationSource === 'typed') concentrationPerMl = input.concentration;
      if (input.concentrationSource === 'liquid') {
        concentrationPerMl = divideAmounts(totalAmount, input.liquidMl);
      }
      const remainingAmount = input.isPartUsed ? input.remainingAmount : totalAmount;
      const isInUse = input.usage === 'inUse';
      return { totalAmount, remainingAmount, concentrationPerMl, openedAt, label, isInUse };
    })
    .refine(({ remainingAmount, totalAmount }) => remainingAmount <= totalAmount, {
      path: ['remainingAmount'],
      error: 'This is more than the total amount.',
    });
}

export function createRecountFormSchema(doseUnit: DoseUnit): z.ZodType<{ countedAmount: number }> {
  return z.object({
    countedAmount: createTypedAmountSchema(
      nonNegativeAmountSchema,
      doseUnit,
      'Enter what is left.',
    ),
  });
}
