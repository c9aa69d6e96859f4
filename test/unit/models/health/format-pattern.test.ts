import fc from 'fast-check';

import { formatPattern } from '@/models/health/format-pattern';
import { HEALTH_KINDS } from '@/models/health/health-entry';
import { splitPattern } from '@/models/health/pattern-split';
import { findPatterns, type PatternSource } from '@/models/health/patterns';

import { makeCompound } from '../../../support/builders';
import {
  LAST_DATE,
  makeEntrySeries,
  makeLogSeries,
  repeatValues,
} from '../../../support/health-series';

function listPatterns(entries: PatternSource['entries'], amounts: (number | null)[]) {
  return findPatterns(
    { compounds: [makeCompound()], logs: makeLogSeries(amounts), entries },
    LAST_DATE,
  );
}

test.each([
  [7, 'It’s early, so this may be chance.'],
  [13, 'It’s early, so this may be chance.'],
  [14, 'Based on 7 such days, compared with 7 others.'],
  [20, 'Based on 10 such days, compared with 10 others.'],
  [21, 'About 1.5 h higher on average over 11 such days, compared with 10 others.'],
])('%i shared days read "%s"', (dayCount, detail) => {
  const sleep = makeEntrySeries('sleep', repeatValues([8, 6.5], dayCount));
  const [pattern] = listPatterns(sleep, repeatValues([1, null], dayCount));

  expect(formatPattern(pattern!, 'metric')).toEqual({
    headline: 'Sleep was higher on days with Compound A logged.',
    detail,
  });
});

test('a compound logged every day is compared by amount', () => {
  const [pattern] = listPatterns(
    makeEntrySeries('mood', repeatValues([2, 4], 8)),
    repeatValues([2, 1], 8),
  );

  expect(formatPattern(pattern!, 'metric').headline).toBe(
    'Mood was lower on days with more Compound A logged.',
  );
});

test('the difference uses the chosen unit system', () => {
  const [pattern] = listPatterns(
    makeEntrySeries('weight', repeatValues([80, 81], 22)),
    repeatValues([1, null], 22),
  );

  expect(formatPattern(pattern!, 'imperial').detail).toContain('About 2.2 lb lower');
});

describe('on random series', () => {
  const patternsArbitrary = fc.integer({ min: 7, max: 30 }).chain((dayCount) => {
    const series = fc.array(fc.option(fc.integer({ min: 1, max: 3 })), {
      minLength: dayCount,
      maxLength: dayCount,
    });
    const entryLists = HEALTH_KINDS.map((kind) =>
      series.map((values) => makeEntrySeries(kind, values)),
    );
    return fc.tuple(series, fc.tuple(...entryLists)).map(([amounts, entries]) =>
      listPatterns(
        entries.flat().map((entry) => ({ ...entry, value2: entry.value })),
        amounts,
      ),
    );
  });

  test('no wording recommends or claims a cause', () => {
    const forbiddenWords =
      /caus|due to|leads? to|result|help|improv|worse|better|affect|should|\btry\b|consider|recommend|suggest|increas|reduc|\btake\b|NaN|undefined/i;
    fc.assert(
      fc.property(patternsArbitrary, (patterns) => {
        const texts = patterns.map((pattern) => formatPattern(pattern, 'metric'));
        expect(JSON.stringify(texts)).not.toMatch(forbiddenWords);
      }),
    );
  });

  test('the stated difference has the sign of r', () => {
    fc.assert(
      fc.property(patternsArbitrary, (patterns) => {
        expect(patterns.map((pattern) => Math.sign(splitPattern(pattern).meanDifference))).toEqual(
          patterns.map(({ correlation }) => Math.sign(correlation)),
        );
      }),
    );
  });
});
