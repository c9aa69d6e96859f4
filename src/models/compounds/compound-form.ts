import { z } from 'zod';

import { formatAmount, multiplyAmounts } from '../amounts/amount';
import { doseUnitSchema, listConvertibleUnits, type DoseUnit } from '../amounts/dose-unit';
import { createNumberTextSchema } from '../amounts/number-text-schema';
import { nameSchema, noteSchema } from '../field-schemas';
import { COMPOUND_COLORS, halfLifeHoursSchema, ROUTES, type Compound } from '../protocol/compound';
import { filterByCompound, type Protocol } from '../protocol/protocol';
import { createDoseTextSchema } from './schedule-form';

const HOURS_PER_DAY = 24;

type ChosenFields = Pick<Compound, 'name' | 'doseUnit' | 'route' | 'color' | 'libraryRef'>;

export type CompoundDetails = ChosenFields & Pick<Compound, 'halfLifeHours' | 'note'>;

type HalfLifeValues = {
  halfLife: string;
  halfLifeUnit: 'hours' | 'days';
  /** The text that the app wrote into `halfLife`, which is never ambiguous. */
  prefilledHalfLife?: string;
};

export type CompoundFormValues = ChosenFields & HalfLifeValues & { note: string };

/** A scheduled dose, and its replacement in a unit that it does not convert to. */
export type DoseReplacement<Amount = number> = { oldAmount: number; newAmount: Amount };

export type CompoundEditValues = CompoundFormValues & {
  doseReplacements: DoseReplacement<string>[];
};
export type CompoundEdit = CompoundDetails & { doseReplacements: DoseReplacement[] };

export function canConvertUnit(fromUnit: DoseUnit, toUnit: DoseUnit): boolean {
  return listConvertibleUnits(fromUnit).includes(toUnit);
}

/** Uses days for a whole number of them above one, and hours otherwise. */
export function getHalfLifeValues(hours: number): HalfLifeValues {
  const isInDays = hours > HOURS_PER_DAY && hours % HOURS_PER_DAY === 0;
  const halfLife = formatAmount(isInDays ? hours / HOURS_PER_DAY : hours);
  return { halfLife, halfLifeUnit: isInDays ? 'days' : 'hours', prefilledHalfLife: halfLife };
}

export function getCompoundEditValues(compound: Compound): CompoundEditValues {
  const { name, doseUnit, route, color, libraryRef, halfLifeHours, note } = compound;
  return {
    name,
    doseUnit,
    route,
    color,
    libraryRef,
    ...getHalfLifeValues(halfLifeHours),
    note: note ?? '',
    doseReplacements: [],
  };
}

/** Lists the scheduled doses that the user must type again for `compound` to use `doseUnit`. */
export function listDoseReplacements(
  protocol: Protocol,
  compound: Compound,
  doseUnit: DoseUnit,
): DoseReplacement<string>[] {
  if (canConvertUnit(compound.doseUnit, doseUnit)) return [];
  const amounts = filterByCompound(protocol, compound.id).schedules.map((row) => row.doseAmount);
  return [...new Set(amounts)].map((oldAmount) => ({ oldAmount, newAmount: '' }));
}

export function createCompoundFormSchema(prefilledHalfLife?: string): z.ZodType<CompoundDetails> {
  const createHalfLifeSchema = (hoursPerUnit: number): z.ZodType<number, string> =>
    createNumberTextSchema(
      z
        .number()
        .transform((value) => multiplyAmounts(value, hoursPerUnit))
        .pipe(halfLifeHoursSchema),
      { prefilledText: prefilledHalfLife, emptyMessage: 'Enter the half-life.' },
    );
  return z
    .object({
      name: nameSchema,
      doseUnit: doseUnitSchema,
      route: z.enum(ROUTES),
      color: z.enum(COMPOUND_COLORS),
      libraryRef: z.string().nullable(),
      note: noteSchema.transform((note) => note.trim() || null),
    })
    .and(
      z.discriminatedUnion('halfLifeUnit', [
        z.object({ halfLifeUnit: z.literal('hours'), halfLife: createHalfLifeSchema(1) }),
        z.object({
          halfLifeUnit: z.literal('days'),
          halfLife: createHalfLifeSchema(HOURS_PER_DAY),
        }),
      ]),
    )
    .transform(({ halfLife, halfLifeUnit: _unit, ...details }) => ({
      ...details,
      halfLifeHours: halfLife,
    }));
}

export function createCompoundEditSchema(prefilledHalfLife?: string): z.ZodType<CompoundEdit> {
  const replacementSchema = z.object({ oldAmount: z.number(), newAmount: createDoseTextSchema() });
  return createCompoundFormSchema(prefilledHalfLife).and(
    z.object({ doseReplacements: z.array(replacementSchema) }),
  );
}
