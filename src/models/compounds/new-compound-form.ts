import { z } from 'zod';

import { formatAmount } from '../amounts/amount';
import { convertAmount, DOSE_UNITS, type DoseUnit } from '../amounts/dose-unit';
import { parseNumber } from '../amounts/parse-number';
import { createTypedAmount, type TypedAmount } from '../amounts/typed-amount';
import { pickCompoundColor } from '../protocol/compound';
import type { Protocol } from '../protocol/protocol';
import type { Routine } from '../protocol/routine';
import type { NewSchedule } from '../protocol/schedule-changes';
import type { VialDetails } from '../vials/vial-changes';
import {
  createVialFormSchema,
  supportsConcentration,
  type VialFormValues,
} from '../vials/vial-form';
import {
  canConvertUnit,
  createCompoundFormSchema,
  type CompoundDetails,
  type CompoundFormValues,
} from './compound-form';
import { createScheduleFormSchema, type ScheduleFormValues } from './schedule-form';

export type NewCompoundValues = CompoundFormValues & {
  vial: VialFormValues | null;
  schedules: ScheduleFormValues[];
};

export type NewCompound = CompoundDetails & { vial: VialDetails | null; schedules: NewSchedule[] };

export function getNewCompoundValues({ compounds }: Protocol, name = ''): NewCompoundValues {
  const usedColors = compounds.filter(({ deletedAt }) => !deletedAt).map(({ color }) => color);
  return {
    name,
    libraryRef: null,
    halfLife: '',
    halfLifeUnit: 'hours',
    doseUnit: 'mg',
    route: 'injection',
    color: pickCompoundColor(usedColors),
    note: '',
    vial: null,
    schedules: [],
  };
}

/** Returns true if changing to `doseUnit` would give a typed number another meaning. */
export function isUnitChangeAmbiguous(
  { doseUnit: oldUnit, schedules, vial }: NewCompoundValues,
  doseUnit: DoseUnit,
): boolean {
  if (doseUnit === oldUnit) return false;
  // A vial's amounts have units of their own, which remain valid among the mass units.
  const vialAmounts =
    vial && !canConvertUnit(oldUnit, doseUnit)
      ? [vial.totalAmount, vial.remainingAmount, vial.concentration]
      : [];
  const texts = [...schedules.map((row) => row.doseAmount), ...vialAmounts.map(({ text }) => text)];
  return texts.some((text) => text.trim() !== '');
}

/** Changes the draft's unit. A typed dose is converted or cleared, and never relabelled. */
export function changeDraftUnit(
  values: NewCompoundValues,
  doseUnit: DoseUnit,
  doseAction: 'convert' | 'clear',
): NewCompoundValues {
  const { vial, doseUnit: oldUnit } = values;
  const isConvertible = canConvertUnit(oldUnit, doseUnit);

  function getDoseText(text: string): string {
    const dose = parseNumber(text);
    if (doseAction === 'clear' || !isConvertible || dose.status !== 'valid') return '';
    return formatAmount(convertAmount(dose.value, oldUnit, doseUnit));
  }
  function getVialAmount(amount: TypedAmount): TypedAmount {
    return isConvertible && amount.text !== '' ? amount : createTypedAmount(doseUnit);
  }

  return {
    ...values,
    doseUnit,
    schedules: values.schedules.map((row) => ({ ...row, doseAmount: getDoseText(row.doseAmount) })),
    vial: vial && {
      ...vial,
      totalAmount: getVialAmount(vial.totalAmount),
      remainingAmount: getVialAmount(vial.remainingAmount),
      concentration: getVialAmount(vial.concentration),
      concentrationSource: supportsConcentration(doseUnit) ? vial.concentrationSource : 'none',
    },
  };
}

export function createNewCompoundSchema(
  routines: readonly Routine[],
  prefilledHalfLife?: string,
): z.ZodType<NewCompound> {
  // The vial's amounts convert to the unit chosen in the same form.
  const [firstVialSchema, ...otherVialSchemas] = DOSE_UNITS.map((doseUnit) =>
    z.object({ doseUnit: z.literal(doseUnit), vial: createVialFormSchema(doseUnit).nullable() }),
  );
  return createCompoundFormSchema(prefilledHalfLife)
    .and(z.discriminatedUnion('doseUnit', [firstVialSchema!, ...otherVialSchemas]))
    .and(z.object({ schedules: z.array(createScheduleFormSchema(routines)) }));
}
