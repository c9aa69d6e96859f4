import { randomFillSync } from 'node:crypto';

import { createIdGenerator } from '@/services/id-generator';

const ids = Array.from({ length: 10_000 }, createIdGenerator(randomFillSync));

it('creates ids of 16 URL-safe characters', () => {
  expect(ids.filter((id) => !/^[\w-]{16}$/.test(id))).toEqual([]);
});

it('creates distinct ids across buffer refills', () => {
  expect(new Set(ids).size).toBe(ids.length);
});
