import fc from 'fast-check';

import {
  createNewCompoundSchema,
  getNewCompoundValues,
} from '@/models/compounds/new-compound-form';
import { getScheduleValues } from '@/models/compounds/schedule-form';
import { formatHalfLifeRange } from '@/models/library/format-library';
import {
  findLibraryEntry,
  findLibraryEntryByName,
  listLibraryEntries,
} from '@/models/library/library';
import { libraryEntrySchema } from '@/models/library/library-entry';
import { prefillFromLibrary } from '@/models/library/library-prefill';
import { searchLibrary } from '@/models/library/library-search';

import { makeProtocol } from '../../../support/builders';

const entries = listLibraryEntries();

function searchNames(...parameters: Parameters<typeof searchLibrary>) {
  return searchLibrary(...parameters).hits.map(({ entry }) => entry.name);
}

describe('entries', () => {
  test('number more than 90', () => {
    expect(entries.length).toBeGreaterThan(90);
  });

  test('pass the schema, which requires a citation', () => {
    expect(libraryEntrySchema.array().parse(entries)).toEqual(entries);
  });

  test('have unique ids', () => {
    expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
  });

  test('state no amount of a compound', () => {
    for (const { mechanism, measuredOn } of entries) {
      expect(`${mechanism} ${measuredOn}`).not.toMatch(/\d\s?(mg|mcg|g|IU|mL)\b/);
    }
  });

  test('that are marked as a midpoint lie in the middle of their range', () => {
    for (const { halfLifeHours, rangeHours } of entries.filter(({ isMidpoint }) => isMidpoint)) {
      const midpoint = (rangeHours![0] + rangeHours![1]) / 2;
      expect(Math.abs(halfLifeHours / midpoint - 1)).toBeLessThan(0.01);
    }
  });

  test('carry the animal caution exactly when they come from an animal study', () => {
    expect(entries.filter(({ cautions }) => cautions.includes('animals'))).toEqual(
      entries.filter(({ sourceKind }) => sourceKind === 'animalStudy'),
    );
  });

  test('are found by each name and alias in any case', () => {
    for (const entry of entries) {
      for (const name of [entry.name, ...entry.aliases]) {
        expect(findLibraryEntryByName(` ${name.toUpperCase()} `)).toBe(entry);
      }
    }
  });
});

describe('search', () => {
  test('ranks every entry first for its own name and aliases', () => {
    for (const { name, aliases } of entries) {
      for (const query of [name, ...aliases]) expect(searchNames(query)[0]).toBe(name);
    }
  });

  test.each([
    ['semaglutid', 'Semaglutide'],
    ['semiglutide', 'Semaglutide'],
    ['ozempic', 'Semaglutide'],
    ['monjaro', 'Tirzepatide'],
    ['vit d', 'Vitamin D3'],
    ['b12', 'Vitamin B12'],
    ['b1', 'Thiamine'],
    ['zink', 'Zinc'],
    ['magnesium glycinate', 'Magnesium'],
    ['Mounjaro KwikPen', 'Tirzepatide'],
    ['bpc157', 'BPC-157'],
    ['test cyp', 'Testosterone cypionate'],
    ['st john’s', "St John's wort"],
    ['créatine', 'Creatine'],
  ])('for "%s" ranks %s first', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });

  test.each(['fish oil', 'omega 3', 'Omega-3'])('for "%s" finds both fatty acids', (query) => {
    expect(searchNames(query)).toEqual(['DHA', 'EPA']);
  });

  test.each(['ozempic', 'wegovy'])('for "%s" offers the injection and the tablet', (query) => {
    expect(searchNames(query)).toEqual(['Semaglutide', 'Semaglutide (oral)']);
  });

  test('marks the similar name of another compound as approximate', () => {
    expect(searchLibrary('Melanotan II').isApproximate).toBe(true);
  });

  test('marks an entry that is only part of the query as approximate', () => {
    expect(searchLibrary('lithium orotate')).toMatchObject({
      hits: [{ entry: { name: 'Lithium' } }],
      isApproximate: true,
    });
  });

  test('lists a whole category for a blank query', () => {
    const minerals = entries.filter(({ category }) => category === 'Minerals');

    expect(searchNames(' ', 'Minerals')).toEqual(minerals.map(({ name }) => name));
  });

  test.each(['zzyzx', 'NAD', '(((', '維生素'])('finds nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  test('never lists an entry twice', () => {
    fc.assert(
      fc.property(fc.string(), (query) => {
        const names = searchNames(query);
        expect(new Set(names).size).toBe(names.length);
      }),
    );
  });
});

describe('prefill', () => {
  const blankValues = getNewCompoundValues(makeProtocol());

  test('saves every entry with its exact half-life, and without a schedule or vial', () => {
    for (const entry of entries) {
      const { id, name, halfLifeHours, doseUnit, route } = entry;
      const values = prefillFromLibrary(blankValues, entry);

      expect(createNewCompoundSchema([], values.prefilledHalfLife).parse(values)).toMatchObject({
        libraryRef: id,
        name,
        halfLifeHours,
        doseUnit,
        route,
        schedules: [],
        vial: null,
      });
    }
  });

  test.each([
    ['Ozempic', 'injection', 'mg'],
    ['Rybelsus', 'oral', 'mg'],
    ['hCG', 'injection', 'IU'],
    ['Ovidrel', 'injection', 'mcg'],
  ])('gives %s the route %s and the unit %s', (query, route, doseUnit) => {
    const { entry } = searchLibrary(query).hits[0]!;

    expect(prefillFromLibrary(blankValues, entry)).toMatchObject({ route, doseUnit });
  });

  test('keeps the unit in which a dose was already typed', () => {
    const schedules = [{ ...getScheduleValues('2027-01-07'), doseAmount: '0.25' }];

    const values = prefillFromLibrary({ ...blankValues, schedules }, findLibraryEntry('bpc-157')!);

    expect(values).toMatchObject({ doseUnit: 'mg', schedules });
  });
});

test.each([
  ['alirocumab', '17 to 20 days'],
  ['bremelanotide', '1.9 to 4 hours'],
  ['aspirin', '15 to 20 minutes'],
])('the range of %s is formatted as %s', (id, expected) => {
  expect(formatHalfLifeRange(findLibraryEntry(id)!)).toBe(expected);
});
