import fc from 'fast-check';

import { sortDoses } from '@/models/levels/compound-levels';
import { buildLevelCurve, getLevelAt, sampleLevelCurve } from '@/models/levels/level-curve';
import { computeLevelStatistics } from '@/models/levels/level-statistics';
import { MS_PER_DAY, MS_PER_HOUR } from '@/models/time/local-date';

import { sumLevelDirectly } from '../../../support/direct-level-sum';

const START = Date.UTC(2027, 0, 1);
const MONTH = { start: START, end: START + 30 * MS_PER_DAY };
const MAX_AMOUNT = 5000;

/** Log-uniform from 0.1 to 10,000 hours. */
const halfLifeArbitrary = fc
  .integer({ min: -1000, max: 4000 })
  .map((value) => 10 ** (value / 1000));
const timeArbitrary = fc.integer({ min: MONTH.start, max: MONTH.end });
const doseTimeArbitrary = fc.oneof(
  timeArbitrary,
  fc.integer({ min: START - 3650 * MS_PER_DAY, max: MONTH.end + MS_PER_DAY }),
  fc.integer({ min: -30, max: 30 }).map((dayCount) => START + dayCount * MS_PER_DAY),
);
const amountArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT * 100 }).map((value) => value / 100);
const dosesArbitrary = fc
  .array(fc.record({ time: doseTimeArbitrary, amount: amountArbitrary }), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  })
  .map(sortDoses);

describe('level curve', () => {
  test('equals the direct sum at any instant, to within 1e-9 of a dose', () => {
    fc.assert(
      fc.property(dosesArbitrary, halfLifeArbitrary, timeArbitrary, (doses, halfLife, time) => {
        const level = getLevelAt(buildLevelCurve(doses, halfLife, MONTH), time);

        const error = Math.abs(level - sumLevelDirectly(doses, halfLife, time));
        expect(error).toBeLessThan(1e-9 * Math.max(...doses.map(({ amount }) => amount)));
      }),
    );
  });

  test('equals the direct sum at every sampled time, to within 1e-9 of a dose', () => {
    fc.assert(
      fc.property(dosesArbitrary, halfLifeArbitrary, (doses, halfLife) => {
        const points = sampleLevelCurve(buildLevelCurve(doses, halfLife, MONTH), MONTH, 721);

        // Of the points at one instant, the last includes that instant's dose.
        const levelsByTime = new Map(points.map(({ time, level }) => [time, level]));
        const errors = [...levelsByTime].map(([time, level]) =>
          Math.abs(level - sumLevelDirectly(doses, halfLife, time)),
        );
        expect(Math.max(...errors)).toBeLessThan(
          1e-9 * Math.max(...doses.map(({ amount }) => amount)),
        );
      }),
    );
  });

  test('has every peak of an 8-minute half-life in a month', () => {
    const doses = Array.from({ length: 30 }, (_, day) => ({
      time: START + day * MS_PER_DAY + 8.5 * MS_PER_HOUR,
      amount: 1,
    }));

    const points = sampleLevelCurve(buildLevelCurve(doses, 8 / 60, MONTH), MONTH, 721);

    expect(points.filter(({ level }) => level >= 1)).toHaveLength(30);
  });
});

describe('level statistics', () => {
  test('the peak and trough bound the level at any instant', () => {
    fc.assert(
      fc.property(dosesArbitrary, halfLifeArbitrary, timeArbitrary, (doses, halfLife, time) => {
        const curve = buildLevelCurve(doses, halfLife, MONTH);

        const { peak, trough } = computeLevelStatistics(curve, MONTH);

        expect(getLevelAt(curve, time)).toBeLessThanOrEqual(peak.level);
        expect(getLevelAt(curve, time)).toBeGreaterThanOrEqual(trough.level);
      }),
    );
  });

  test('the trough is the level just before a dose', () => {
    const doses = [START, START + MS_PER_DAY].map((time) => ({ time, amount: 1 }));
    const span = { start: START, end: START + 2 * MS_PER_DAY };

    const { trough } = computeLevelStatistics(buildLevelCurve(doses, 24, span), span);

    expect(trough).toEqual({ time: START + MS_PER_DAY, level: expect.closeTo(0.5, 12) });
  });

  test('the typical level equals the mean of the direct sum over every minute', () => {
    const doses = [-3, 2, 9, 9, 20].map((day) => ({ time: START + day * MS_PER_DAY, amount: 2 }));
    const levels = Array.from({ length: 30 * 24 * 60 }, (_, minute) =>
      sumLevelDirectly(doses, 50, START + (minute + 0.5) * 60_000),
    );

    const { typicalLevel } = computeLevelStatistics(buildLevelCurve(doses, 50, MONTH), MONTH);

    expect(typicalLevel).toBeCloseTo(levels.reduce((sum, level) => sum + level) / levels.length, 6);
  });
});
