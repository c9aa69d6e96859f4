import { formatDayValue } from '@/models/health/format-health';
import { getGlassVolume } from '@/models/health/health-units';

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
