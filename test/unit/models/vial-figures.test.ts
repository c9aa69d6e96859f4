import fc from 'fast-check';

import { divideAmounts } from '@/models/amounts/amount';
import { convertAmount } from '@/models/amounts/dose-unit';
import { indexAnswers } from '@/models/doses/dose-answers';
import type { DoseLog } from '@/models/doses/dose-log';
import type { Schedule } from '@/models/protocol/schedule';
import { formatDoseVolume } from '@/models/vials/dose-volume';
import { forecastVial } from '@/models/vials/vial-forecast';

import {
  makeCompound,
  makeDoseLog,
  makeProtocol,
  makeSchedule,
  makeVial,
} from '../../support/builders';

const thousandthsArbitrary = fc.integer({ min: 1, max: 500_000 }).map((count) => count / 1000);

describe('forecastVial', () => {
  function getForecast(totalAmount: number, schedule: Partial<Schedule>, logs: DoseLog[] = []) {
    const protocol = makeProtocol({ schedules: [makeSchedule(schedule)] });
    return forecastVial(
      makeVial({ totalAmount }),
      protocol,
      indexAnswers({ logs, skips: [] }),
      '2027-01-01',
    );
  }

  test('80 at 2 every 3 days lasts 40 doses', () => {
    const forecast = getForecast(80, { doseAmount: 2, frequency: 'everyNDays', intervalDays: 3 });

    expect(forecast).toMatchObject({ doseCount: 40, lastDoseDate: '2027-04-28' });
  });

  test('off weeks postpone the last dose', () => {
    const forecast = getForecast(8.5, { doseAmount: 1, cycleOnWeeks: 1, cycleOffWeeks: 1 });

    expect(forecast).toMatchObject({ doseCount: 8, lastDoseDate: '2027-01-15' });
  });

  test('a dose that is already logged is not counted again', () => {
    const log = makeDoseLog({ scheduleId: 'schedule-a', takenAt: '2027-01-01T08:00:00Z' });

    expect(getForecast(2, { doseAmount: 1 }, [log])?.lastDoseDate).toBe('2027-01-03');
  });

  test('alternating decimal amounts give the count that integer arithmetic gives', () => {
    const tenthsArbitrary = fc.integer({ min: 1, max: 9 });
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 100 }),
        tenthsArbitrary,
        tenthsArbitrary,
        (totalTenths, morningTenths, eveningTenths) => {
          const schedules = [
            makeSchedule({ id: 'morning', timeOfDay: '08:00', doseAmount: morningTenths / 10 }),
            makeSchedule({ id: 'evening', timeOfDay: '20:00', doseAmount: eveningTenths / 10 }),
          ];
          const dailyTenths = morningTenths + eveningTenths;
          const lastDayCount = totalTenths % dailyTenths >= morningTenths ? 1 : 0;

          const forecast = forecastVial(
            makeVial({ totalAmount: totalTenths / 10 }),
            makeProtocol({ schedules }),
            indexAnswers({ logs: [], skips: [] }),
            '2027-01-01',
          );

          expect(forecast?.doseCount).toBe(
            2 * Math.floor(totalTenths / dailyTenths) + lastDayCount,
          );
        },
      ),
    );
  });
});

describe('formatDoseVolume', () => {
  test.each([
    [0.25, 2.5, '0.1 mL (10 on a U-100 syringe)'],
    [1, 3, 'about 0.333 mL (about 33.3 on a U-100 syringe)'],
    [1, divideAmounts(10, 3), '0.3 mL (30 on a U-100 syringe)'],
    [300, 200, '1.5 mL'],
    [1, null, null],
  ])('%d mg at %d mg/mL is %s', (amount, concentration, expected) => {
    expect(formatDoseVolume(amount, makeCompound(), concentration)).toBe(expected);
  });

  test('a dose in mL is never divided', () => {
    expect(formatDoseVolume(0.5, makeCompound({ doseUnit: 'mL' }), 200)).toBe(
      '0.5 mL (50 on a U-100 syringe)',
    );
  });

  test('an oral dose has no syringe mark', () => {
    expect(formatDoseVolume(5, makeCompound({ route: 'oral' }), 10)).toBe('0.5 mL');
  });

  test('a volume is exact, or says "about" and is within 0.5%', () => {
    fc.assert(
      fc.property(thousandthsArbitrary, thousandthsArbitrary, (amount, concentration) => {
        const text = formatDoseVolume(amount, makeCompound(), concentration)!;

        const volumeMl = Number(/([\d.]+) mL/.exec(text)![1]);
        const relativeError = Math.abs((volumeMl * concentration) / amount - 1);
        expect(relativeError).toBeLessThan(text.startsWith('about') ? 0.005 : 1e-10);
      }),
    );
  });
});

describe('convertAmount', () => {
  test('a mass is unchanged by a round trip through any mass unit', () => {
    const unitArbitrary = fc.constantFrom('g', 'mg', 'mcg');
    fc.assert(
      fc.property(thousandthsArbitrary, unitArbitrary, unitArbitrary, (amount, from, to) => {
        expect(convertAmount(convertAmount(amount, from, to), to, from)).toBe(amount);
      }),
    );
  });

  test('5 mg is 5000 mcg', () => {
    expect(convertAmount(5, 'mg', 'mcg')).toBe(5000);
  });

  test('IU never converts', () => {
    expect(() => convertAmount(5, 'IU', 'mg')).toThrow(RangeError);
  });
});
