import fc from 'fast-check';

import { formatAmount } from '@/models/amounts/amount';
import { parseNumber } from '@/models/amounts/parse-number';

const amountArbitrary = fc
  .tuple(fc.nat(999_999_999), fc.nat(9))
  .map(([digits, decimalCount]) => Number(`${digits}e-${decimalCount}`));

test.each([
  ['.5', 0.5],
  ['0,5', 0.5],
  ['1.5', 1.5],
  ['7,5', 7.5],
  ['0.125', 0.125],
  ['4487.5', 4487.5],
  [' 2. ', 2],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['5\u00a0000', 5000],
  ['1,000,000', 1_000_000],
  ['٢٫٥', 2.5],
  ['２．５', 2.5],
])('"%s" is %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ status: 'valid', value });
});

test.each([
  '.',
  '-1',
  '1e3',
  '0x10',
  'Infinity',
  '1.2.3',
  '1,23,4',
  '1 5',
  '1/2',
  '5 mg',
  '9'.repeat(41),
])('"%s" is invalid', (text) => {
  expect(parseNumber(text)).toEqual({ status: 'invalid' });
});

test.each([
  ['5,000', 5, 5000],
  ['1.250', 1.25, 1250],
])('"%s" offers %d and %d', (text, decimalValue, groupedValue) => {
  expect(parseNumber(text)).toMatchObject({
    status: 'ambiguous',
    readings: [{ value: decimalValue }, { value: groupedValue }],
  });
});

test('a prefilled amount is saved unchanged', () => {
  fc.assert(
    fc.property(amountArbitrary, (value) => {
      const text = formatAmount(value);
      expect(parseNumber(text, text)).toEqual({ status: 'valid', value });
    }),
    { examples: [[4487.5], [1.125], [1e-7]] },
  );
});

test('a decimal comma reads like a decimal point', () => {
  fc.assert(
    fc.property(amountArbitrary.map(formatAmount), (text) => {
      expect(parseNumber(text.replace('.', ','))).toEqual(parseNumber(text));
    }),
  );
});

test('the text of each offered reading is unambiguous', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[1-9]\d{0,2}[.,]\d{3}$/), (ambiguousText) => {
      const parsed = parseNumber(ambiguousText);
      const readings = parsed.status === 'ambiguous' ? parsed.readings : [];

      expect(readings).toHaveLength(2);
      for (const { text, value } of readings)
        expect(parseNumber(text)).toEqual({ status: 'valid', value });
    }),
  );
});

test('no mix of digits and separators parses to NaN', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[\d., '-]{0,12}$/), (text) => {
      expect(parseNumber(text)).not.toEqual({ status: 'valid', value: NaN });
    }),
    { numRuns: 1000 },
  );
});
