import fc from 'fast-check';

import { HEALTH_KINDS, type HealthKind } from '@/models/health/health-entry';
import {
  createHealthFormSchema,
  createHealthFormValues,
  type HealthFormSubject,
  type HealthFormValues,
} from '@/models/health/health-form';

import { makeHealthEntry } from '../../../support/builders';
import { getFormErrors } from '../../../support/form-errors';

function submitForm(
  kind: HealthKind,
  changes: Partial<HealthFormValues>,
  overrides: Partial<HealthFormSubject> = {},
) {
  const subject: HealthFormSubject = { kind, entry: null, units: 'metric', ...overrides };
  const values = { ...createHealthFormValues(subject), ...changes };
  const schema = createHealthFormSchema(subject, values);
  return { details: schema.safeParse(values).data, errors: getFormErrors(schema, values) };
}

test.each([
  ['weight', '200', 90.718474],
  ['water', '16', 473.176473],
  ['sleep', '7,5', 7.5],
] as const)('imperial %s of "%s" is stored as %f', (kind, amount, expected) => {
  expect(submitForm(kind, { amount }, { units: 'imperial' }).details?.value).toBe(expected);
});

test('saving an untouched entry keeps its stored values', () => {
  const amount = fc.double({ min: 0, max: 1e6, noNaN: true });
  const entryArbitrary = fc.record({
    kind: fc.constantFrom(...HEALTH_KINDS),
    value: amount,
    value2: fc.option(amount),
    text: fc.constantFrom(null, 'Run'),
  });
  fc.assert(
    fc.property(
      entryArbitrary,
      fc.constantFrom('metric', 'imperial'),
      ({ kind, ...details }, units) => {
        const entry = makeHealthEntry({ kind, ...details });
        expect(submitForm(kind, {}, { entry, units }).details).toEqual(details);
      },
    ),
  );
});

test.each([
  ['weight', { amount: '0' }, { amount: 'Enter 10 to 650 kg.' }],
  ['weight', { amount: '' }, { amount: 'Enter a number.' }],
  ['water', { amount: '-250' }, { amount: 'Enter a number, using digits only.' }],
  ['water', { amount: '1,500' }, { amount: 'Do you mean 1.5 or 1500?' }],
  ['sleep', { amount: '25' }, { amount: 'Enter 0 to 24 h.' }],
  ['workout', { amount: '1441' }, { amount: 'Enter 1 to 1440 min.' }],
  ['sideEffect', { text: '  ' }, { text: 'Enter what you noticed.' }],
  ['nutrition', {}, { amount: 'Enter calories, protein or both.' }],
  ['nutrition', { protein: '9000' }, { protein: 'Enter 0 to 1500 g.' }],
] as const)('%s with %j is rejected at the field', (kind, changes, expected) => {
  expect(submitForm(kind, changes).errors).toEqual(expected);
});

test('limits are stated in the display unit', () => {
  expect(submitForm('weight', { amount: '1764' }, { units: 'imperial' }).errors).toEqual({
    amount: 'Enter 23 to 1433 lb.',
  });
});

test('protein can be saved without calories', () => {
  expect(submitForm('nutrition', { protein: '30' }).details).toEqual({
    value: 0,
    value2: 30,
    text: null,
  });
});
