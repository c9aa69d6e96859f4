/** @timezone America/New_York */
import { parseISO } from 'date-fns/parseISO';

import { listDates, toInstant } from '@/models/time/local-date';

describe('toInstant', () => {
  test.each(['00:00', '01:30', '02:30', '23:59:59'])(
    'resolves %s as parseISO does on every day of a year with daylight saving time',
    (time) => {
      const dates = listDates({ from: '2027-01-01', to: '2027-12-31' });

      expect(dates.map((date) => toInstant(date, time))).toEqual(
        dates.map((date) => parseISO(`${date}T${time}`)),
      );
    },
  );

  test('keeps a year below 100', () => {
    expect(toInstant('0027-01-07', '08:00').getFullYear()).toBe(27);
  });
});
