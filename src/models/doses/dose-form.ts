import { z } from 'zod';

import { formatAmount } from '../amounts/amount';
import { createNumberTextSchema } from '../amounts/number-text-schema';
import {
  localDateSchema,
  noteSchema,
  positiveAmountSchema,
  timeOfDaySchema,
} from '../field-schemas';
import { siteIdSchema, type SiteId } from '../sites/site';
import {
  toInstant,
  getLocalDate,
  toTimeOfDay,
  type LocalDate,
  type TimeOfDay,
} from '../time/local-date';
import { findVialInUse, isOpenedBy, type Vial } from '../vials/vial';
import type { DoseLog } from './dose-log';
import type { DoseSheetData, OpenDoseOffer } from './dose-sheet';

export type DoseFormValues = {
  amount: string;
  date: LocalDate;
  time: TimeOfDay;
  siteId: SiteId | null;
  vialId: string | null;
  note: string;
  /** Whether the log answers the offered open dose; `null` until the user overrides the default. */
  answersOffer: boolean | null;
};

export type DoseFormResult = Pick<DoseLog, 'amount' | 'takenAt' | 'siteId' | 'vialId' | 'note'>;

export function getInitialDoseValues(data: DoseSheetData): DoseFormValues {
  const { compound, log, initialAmount } = data;
  const takenAt = new Date(data.initialTakenAt);
  return {
    amount: initialAmount === null ? '' : formatAmount(initialAmount),
    date: getLocalDate(takenAt),
    time: toTimeOfDay(takenAt),
    siteId: log ? log.siteId : data.suggestedSiteId,
    vialId: log ? log.vialId : (findVialInUse(data.vials, compound.id)?.id ?? null),
    note: log?.note ?? '',
    answersOffer: null,
  };
}

/** Lists the vials that a dose on `date` can draw from. A log that keeps its date keeps its vial. */
export function listEligibleVials({ vials, log }: DoseSheetData, date: LocalDate): Vial[] {
  const isDateUnchanged = log !== null && date === getLocalDate(new Date(log.takenAt));
  if (!isDateUnchanged) return vials.filter((vial) => isOpenedBy(vial, date));
  return vials.filter((vial) => isOpenedBy(vial, log.localDate) || vial.id === log.vialId);
}

export function findSelectedVial(
  data: DoseSheetData,
  { date, vialId }: Pick<DoseFormValues, 'date' | 'vialId'>,
): Vial | undefined {
  return listEligibleVials(data, date).find((vial) => vial.id === vialId);
}

export function isOfferAccepted(offer: OpenDoseOffer, { answersOffer }: DoseFormValues): boolean {
  return answersOffer ?? offer.isDefault;
}

export function createDoseFormSchema(
  data: DoseSheetData,
  now: Date,
): z.ZodType<DoseFormResult, DoseFormValues> {
  const initialValues = getInitialDoseValues(data);
  return z
    .object({
      amount: createNumberTextSchema(positiveAmountSchema, {
        prefilledText: initialValues.amount,
        emptyMessage: 'Enter the amount.',
      }),
      date: localDateSchema,
      time: timeOfDaySchema,
      siteId: siteIdSchema.nullable(),
      vialId: z.string().nullable(),
      note: noteSchema,
      answersOffer: z.boolean().nullable(),
    })
    .transform((values, context) => {
      // The fields hold whole minutes in the current zone, so untouched ones keep the exact instant.
      const isTimeEdited = values.date !== initialValues.date || values.time !== initialValues.time;
      const takenAt = isTimeEdited
        ? toInstant(values.date, values.time)
        : new Date(data.initialTakenAt);
      if (isTimeEdited && takenAt > now) {
        context.addIssue({
          code: 'custom',
          path: ['time'],
          message: 'That time is in the future.',
        });
      }
      return {
        amount: values.amount,
        takenAt: takenAt.toISOString(),
        siteId: values.siteId,
        vialId: findSelectedVial(data, values)?.id ?? null,
        note: values.note.trim() || null,
      };
    });
}
