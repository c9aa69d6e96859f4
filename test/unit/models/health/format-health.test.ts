import fc from 'fast-check';

import { formatDayValue, formatHealthValue } from '@/models/health/format-health';
import { convertToMetric, getGlassVolume, getHealthUnit } from '@/models/health/health-units';

import { makeHealthEntry } from '../../../support/builders';

test.each([
  ['water', [250, 500], '750 mL'],
  ['workout', [30, 15], '45 min'],
  ['nutrition', [600, 450], '1050 kcal'],
  ['weight', [81, 80.4], '80.4 kg'],
  ['mood', [2, 4], 'Good · 4 of 5'],
  ['sideEffect', [2, 1], 'Moderate · 2 of 3'],
] as const)('%s entries of %j aggregate to "%s"', (kind, values, expected) => {
  const entries = values.map((value) => makeHealthEntry({ kind, value }));

  expect(formatDayValue(kind, entries, 'metric')).toBe(expected);
});

test('protein without calories does not count as 0 kcal', () => {
  const entries = [30, 25].map((value2) =>
    makeHealthEntry({ kind: 'nutrition', value: 0, value2 }),
  );

  expect(formatDayValue('nutrition', entries, 'metric')).toBe('55 g protein');
});

test('imperial quick-adds sum without rounding drift', () => {
  const entries = Array.from({ length: 12 }, () =>
    makeHealthEntry({ kind: 'water', value: getGlassVolume('imperial') }),
  );

  expect(formatDayValue('water', entries, 'imperial')).toBe('96 fl oz');
});

test.each([
  [198.4, '90 kg'],
  [197.2, '89.4 kg'],
])('a weight of %f lb is rounded to "%s"', (pounds, expected) => {
  const kilograms = convertToMetric(pounds, getHealthUnit('weight', 'imperial'));

  expect(formatHealthValue('weight', kilograms, 'metric')).toBe(expected);
});

test.each(['metric', 'imperial'] as const)('a typed %s weight keeps two decimals', (units) => {
  const unit = getHealthUnit('weight', units);
  const weightArbitrary = fc.integer({ min: 1000, max: 143_300 }).map((value) => value / 100);

  fc.assert(
    fc.property(weightArbitrary, (weight) => {
      const text = formatHealthValue('weight', convertToMetric(weight, unit), units);
      expect(text).toBe(`${weight} ${unit.label}`);
    }),
  );
});
