import {
  changeDraftUnit,
  createNewCompoundSchema,
  getNewCompoundValues,
  isUnitChangeAmbiguous,
  type NewCompoundValues,
} from '@/models/compounds/new-compound-form';
import { getScheduleValues, type ScheduleFormValues } from '@/models/compounds/schedule-form';
import { getNewVialValues } from '@/models/vials/vial-form';

import { makeProtocol, makeRoutine } from '../../../support/builders';
import { getFormErrors } from '../../../support/form-errors';

const TODAY = '2027-01-07';
const schema = createNewCompoundSchema([
  makeRoutine({ frequency: 'everyNDays', intervalDays: 3, intervalAnchor: '2027-01-02' }),
]);
const vial = { ...getNewVialValues('mg', TODAY), totalAmount: { text: '5', unit: 'mg' as const } };

function makeValues(overrides: Partial<NewCompoundValues> = {}) {
  return { ...getNewCompoundValues(makeProtocol(), 'Compound B'), halfLife: '24', ...overrides };
}

function makeScheduledValues(overrides: Partial<ScheduleFormValues> = {}) {
  return makeValues({
    schedules: [{ ...getScheduleValues(TODAY), doseAmount: '0.25', ...overrides }],
  });
}

describe('validation', () => {
  it.each([
    [{ name: '  ' }, 'name'],
    [{ name: 'x'.repeat(61) }, 'name'],
    [{ halfLife: '' }, 'halfLife'],
    [{ halfLife: '0.09' }, 'halfLife'],
    [{ halfLife: '10001' }, 'halfLife'],
    [{ halfLife: '417', halfLifeUnit: 'days' as const }, 'halfLife'],
  ])('reports %j at %s', (overrides, path) => {
    expect(Object.keys(getFormErrors(schema, makeValues(overrides)))).toEqual([path]);
  });

  it.each<[Partial<ScheduleFormValues>, string]>([
    [{ doseAmount: '0' }, 'doseAmount'],
    [{ doseAmount: '5,000' }, 'doseAmount'],
    [{ frequency: 'weekdays' }, 'weekdays'],
    [{ frequency: 'everyNDays', intervalDays: '1.5' }, 'intervalDays'],
    [{ cycleUnit: 'weeks', cycleOn: '4' }, 'cycleOff'],
    [{ endDate: '2027-01-06' }, 'endDate'],
  ])('reports a schedule with %j at %s', (overrides, name) => {
    expect(Object.keys(getFormErrors(schema, makeScheduledValues(overrides)))).toEqual([
      `schedules.0.${name}`,
    ]);
  });

  it('reports the errors of all sections at once', () => {
    const values = makeValues({
      name: '',
      vial: getNewVialValues('mg', TODAY),
      schedules: [getScheduleValues(TODAY)],
    });
    expect(Object.keys(getFormErrors(schema, values))).toEqual([
      'name',
      'vial.totalAmount',
      'schedules.0.doseAmount',
    ]);
  });

  it('ignores invalid text in hidden fields', () => {
    expect(getFormErrors(schema, makeScheduledValues({ intervalDays: 'x', cycleOn: 'x' }))).toEqual(
      {},
    );
  });
});

describe('output', () => {
  it('converts a half-life in days to hours', () => {
    expect(schema.parse(makeValues({ halfLife: '7,5', halfLifeUnit: 'days' })).halfLifeHours).toBe(
      180,
    );
  });

  it('copies the frequency of a followed routine', () => {
    const { schedules } = schema.parse(
      makeScheduledValues({ routineId: 'routine-a', followsRoutine: true }),
    );
    expect(schedules[0]).toMatchObject({
      frequency: 'everyNDays',
      intervalDays: 3,
      intervalAnchor: '2027-01-02',
    });
  });
});

describe('changing the unit of a draft', () => {
  it('is ambiguous once a dose is typed', () => {
    expect(isUnitChangeAmbiguous(makeScheduledValues(), 'mcg')).toBe(true);
  });

  it('converts a typed dose', () => {
    expect(changeDraftUnit(makeScheduledValues(), 'mcg', 'convert').schedules[0]?.doseAmount).toBe(
      '250',
    );
  });

  it('keeps the mass of a typed vial', () => {
    expect(
      schema.parse(changeDraftUnit(makeValues({ vial }), 'mcg', 'clear')).vial?.totalAmount,
    ).toBe(5000);
  });

  it('clears a vial amount that does not convert', () => {
    expect(changeDraftUnit(makeValues({ vial }), 'IU', 'clear').vial?.totalAmount).toEqual({
      text: '',
      unit: 'IU',
    });
  });
});
