import fc from 'fast-check';

import { findPartition, parseManifest, putPartition } from '@/storage/engine/manifest';
import type { Partition } from '@/storage/engine/partition';

const PARTITION: Partition = {
  name: '2027-01',
  revision: 3,
  chunkCount: 1,
  recordCount: 2,
  dateRange: { from: '2027-01-01', to: '2027-01-03' },
  dailyCounts: [1, 0, 1],
};

describe('parseManifest', () => {
  test.each([{}, { dateRange: null, dailyCounts: null }, { dailyCounts: undefined }])(
    'accepts an entry with %p',
    (overrides) => {
      const manifest = [{ ...PARTITION, ...overrides }];

      expect(parseManifest(manifest)).toEqual(manifest);
    },
  );

  test.each([
    { name: 1 },
    { revision: 1.5 },
    { chunkCount: 0 },
    { recordCount: '2' },
    { dateRange: undefined },
    { dateRange: { from: '2027-01-01' } },
    { dailyCounts: [1, null] },
    { dailyCounts: '101' },
  ])('rejects an entry with %p', (overrides) => {
    expect(() => parseManifest([PARTITION, { ...PARTITION, ...overrides }])).toThrow('entry 1');
  });

  test.each([null, 1, 'text'])('rejects the entry %p', (entry) => {
    expect(() => parseManifest([entry])).toThrow('entry 0');
  });
});

describe('a manifest built by putPartition', () => {
  const nameArbitrary = fc.constantFrom('2026-11', '2026-12', '2027-01', 'current');

  function buildManifest(names: string[]) {
    return names
      .map((name, revision) => ({ ...PARTITION, name, revision }))
      .reduce(putPartition, []);
  }

  test('lists each name once, in order', () => {
    fc.assert(
      fc.property(fc.array(nameArbitrary), (names) => {
        expect(buildManifest(names).map(({ name }) => name)).toEqual([...new Set(names)].sort());
      }),
    );
  });

  test('holds the last entry of each name', () => {
    fc.assert(
      fc.property(fc.array(nameArbitrary), nameArbitrary, (names, name) => {
        const partition = findPartition(buildManifest(names), name);

        expect(partition?.revision ?? -1).toBe(names.lastIndexOf(name));
      }),
    );
  });
});
