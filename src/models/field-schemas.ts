import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_AMOUNT = 1e12;

const UTC_INSTANT_LENGTH = '2027-01-07T09:00:00.000Z'.length;

function normalizeInstant(text: string): string {
  const isNormalized = text.length === UTC_INSTANT_LENGTH && text.endsWith('Z');
  if (isNormalized) return text;
  const timestamp = Date.parse(text);
  return Number.isNaN(timestamp) ? text : new Date(timestamp).toISOString();
}

export const idSchema = z.string().min(1).max(200);

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const noteSchema = z
  .string()
  .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`);

export const nonNegativeAmountSchema = z
  .number()
  .min(0, 'Enter 0 or more.')
  .max(MAX_AMOUNT, 'This amount is too large.');

export const positiveAmountSchema = z
  .number()
  .positive('Enter an amount greater than 0.')
  .max(MAX_AMOUNT, 'This amount is too large.');

export const localDateSchema = z.iso.date('Enter a valid date.');

export const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Enter a valid time.' });

/** An ISO 8601 instant, normalized to UTC with milliseconds so that instants sort as strings. */
export const instantSchema = z.iso.datetime({ offset: true }).overwrite(normalizeInstant);
