import { encodePartition } from '@/storage/engine/partition';

import { makeHealthEntry } from '../../support/builders';

test('a partition holds more records than a call can have arguments', () => {
  const records = Array(150_000).fill(makeHealthEntry({ date: '2027-01-07' }));

  const { partition } = encodePartition('healthEntries', '2027-01', records, 1);

  expect(partition.dateRange).toEqual({ from: '2027-01-07', to: '2027-01-07' });
});
