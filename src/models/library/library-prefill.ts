import { getHalfLifeValues, type CompoundFormValues } from '../compounds/compound-form';
import {
  changeDraftUnit,
  isUnitChangeAmbiguous,
  type NewCompoundValues,
} from '../compounds/new-compound-form';
import type { LibraryEntry } from './library-entry';

/** Returns the form values that link a compound to `entry`, without its unit or route. */
export function getLibraryLinkValues(entry: LibraryEntry): Partial<CompoundFormValues> {
  return { name: entry.name, libraryRef: entry.id, ...getHalfLifeValues(entry.halfLifeHours) };
}

/** Fills in the name, half-life, route and unit. The unit stays once amounts are typed in it. */
export function prefillFromLibrary(
  values: NewCompoundValues,
  entry: LibraryEntry,
): NewCompoundValues {
  const keepsUnit =
    values.doseUnit === entry.doseUnit || isUnitChangeAmbiguous(values, entry.doseUnit);
  return {
    ...(keepsUnit ? values : changeDraftUnit(values, entry.doseUnit, 'clear')),
    ...getLibraryLinkValues(entry),
    route: entry.route,
  };
}
