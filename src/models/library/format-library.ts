import { joinDetails } from '../text';
import { formatDurationRange } from '../time/format-duration';
import type { LibraryCaution, LibraryEntry } from './library-entry';

export const LIBRARY_NOTICE =
  'Entries are model-labelled: an AI model compiled them from the cited sources, and no clinician has reviewed them. They are not medical advice.';

export const SOURCE_KIND_LABELS: Record<LibraryEntry['sourceKind'], string> = {
  label: 'Medicine label',
  humanStudy: 'Study in people',
  animalStudy: 'Study in animals',
  secondary: 'Secondary source, such as a review',
};

type CautionText = { title: string; message: string };

const CAUTION_TEXTS: Record<LibraryCaution, CautionText> = {
  animals: { title: 'Animal data', message: 'The half-life in people may be very different.' },
  intravenous: {
    title: 'Intravenous',
    message: 'A dose that isn’t given into a vein can last a different time.',
  },
  metabolite: {
    title: 'Metabolite',
    message: 'This half-life follows what the body turns the compound into.',
  },
  bodyStores: {
    title: 'Body stores',
    message: 'This half-life follows the body’s stores, not one dose in the blood.',
  },
};

/** Combines the entry's cautions into one notice, or returns `null` if it has none. */
export function formatCautions({ cautions }: LibraryEntry): CautionText | null {
  if (cautions.length === 0) return null;
  const texts = cautions.map((caution) => CAUTION_TEXTS[caution]);
  return {
    title: joinDetails(...texts.map(({ title }) => title)),
    message: texts.map(({ message }) => message).join(' '),
  };
}

export function formatHalfLifeRange({ halfLifeHours, rangeHours }: LibraryEntry): string | null {
  return rangeHours && formatDurationRange(rangeHours, halfLifeHours);
}
