import { format } from 'date-fns/format';
import fc from 'fast-check';
import Papa from 'papaparse';

import { hasOpenQuestions } from '@/models/import/import-review';
import { SITES } from '@/models/sites/site';

import { planCsv, summarizeDoses } from '../../support/import-csv';

const doseArbitrary = fc.record({
  instant: fc
    .integer({ min: 0, max: 5_000_000 })
    .map((minuteCount) => new Date(Date.UTC(2017, 0, 1, 0, minuteCount))),
  name: fc.constantFrom('Semaglutide', 'Tirzepatide'),
  amount: fc
    .tuple(fc.integer({ min: 1, max: 9999 }), fc.constantFrom(1, 100, 1000))
    .map(([digits, divisor]) => digits / divisor),
  site: fc.constantFrom(...SITES),
});

const styleArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  isUpperCase: fc.boolean(),
  titleRows: fc.constantFrom<string[][]>([], [['Doses, by date; all of them'], ['', '']]),
  spacerRows: fc.constantFrom<string[][]>([], [['', '', '']]),
  dateFormat: fc.constantFrom(
    'yyyy-MM-dd',
    'dd.MM.yyyy',
    'd/M/yy',
    'MM/dd/yy',
    'M-d-yyyy',
    'yy/MM/dd',
    'd MMM yy',
    'EEE, MMMM do yyyy',
  ),
  timeFormat: fc.constantFrom('HH:mm', 'H:mm:ss', 'h:mm a'),
  numberLocale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH'),
});

test('every spelling of a log gives the same doses, or a question', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(doseArbitrary, { minLength: 1, maxLength: 5 }),
      styleArbitrary,
      async (doses, style) => {
        const rows = doses.flatMap(({ instant, name, amount, site }) => [
          [
            format(instant, style.dateFormat),
            format(instant, style.timeFormat),
            name,
            amount.toLocaleString(style.numberLocale),
            site.label,
          ],
          ...style.spacerRows,
        ]);
        const csv = Papa.unparse(
          [...style.titleRows, ['Date', 'Time', 'Compound', 'Dose (mg)', 'Site'], ...rows],
          style,
        );
        const expected = doses.map(({ name, amount, instant, site }) => [
          name,
          amount,
          'mg',
          instant.toISOString(),
          site.id,
        ]);

        const plan = await planCsv(style.isUpperCase ? csv.toUpperCase() : csv);

        expect(plan.skippedRows).toEqual([]);
        if (hasOpenQuestions(plan))
          expect(expected).toEqual(expect.arrayContaining(summarizeDoses(plan)));
        else expect(summarizeDoses(plan)).toEqual(expected);
      },
    ),
    { numRuns: 200 },
  );
});
