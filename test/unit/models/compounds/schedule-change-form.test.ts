import fc from 'fast-check';

import {
  applyScheduleEdit,
  createScheduleChangeSchema,
  getScheduleChangeValues,
  getSourceOn,
  setChangeDate,
  type ScheduleChangeValues,
} from '@/models/compounds/schedule-change-form';
import type { Protocol } from '@/models/protocol/protocol';

import { makeContext, makeProtocol, makeSchedule } from '../../../support/builders';
import { getFormErrors } from '../../../support/form-errors';
import {
  listDueDates,
  listStepDoses,
  makeSteppedProtocol,
} from '../../../support/schedule-changes';

const TODAY = '2027-01-07';

function openForm({ schedules }: Protocol, overrides: Partial<ScheduleChangeValues>) {
  const source = { series: schedules, row: schedules[0]!, mode: 'change' as const, today: TODAY };
  return {
    source,
    schema: createScheduleChangeSchema(source, []),
    values: { ...getScheduleChangeValues(source), ...overrides },
  };
}

function saveForm(protocol: Protocol, overrides: Partial<ScheduleChangeValues> = {}) {
  const { schema, values } = openForm(protocol, overrides);
  return applyScheduleEdit(protocol, schema.parse(values), makeContext());
}

it('changes nothing when the form is saved untouched', () => {
  const doseArbitrary = fc.integer({ min: 1, max: 9_999_999 }).map((value) => value / 1000);
  const property = fc.property(doseArbitrary, (doseAmount) => {
    const protocol = makeProtocol({
      schedules: [makeSchedule({ doseAmount, cycleOnWeeks: 4, cycleOffWeeks: 2 })],
    });
    expect(saveForm(protocol)).toEqual(protocol);
  });
  fc.assert(property, { examples: [[4487.5], [1.125]] });
});

it('requires an answer about later steps when the dose changes', () => {
  const { schema, values } = openForm(makeSteppedProtocol(), { doseAmount: '0.3' });
  expect(getFormErrors(schema, values)).toEqual({
    'laterSteps.action': 'Choose what happens to the later steps.',
  });
});

it('requires no answer about later steps when only the time changes', () => {
  const { schema, values } = openForm(makeSteppedProtocol(), { timeOfDay: '09:00' });
  expect(getFormErrors(schema, values)).toEqual({});
});

it('shows the planned dose when the change date moves into a step', () => {
  const { source, values } = openForm(makeSteppedProtocol(), { timeOfDay: '09:00' });
  expect({ ...values, ...setChangeDate(source, values, '2027-01-20') }).toMatchObject({
    startDate: '2027-01-20',
    doseAmount: '0.5',
    timeOfDay: '09:00',
  });
});

it('reports a change date in the past', () => {
  const { schema, values } = openForm(makeProtocol(), { startDate: '2027-01-06' });
  expect(getFormErrors(schema, values)).toEqual({ startDate: 'Choose today or a later day.' });
});

it('keeps the new dose until the shifted steps', () => {
  const protocol = saveForm(makeSteppedProtocol(), {
    doseAmount: '0.3',
    laterSteps: { action: 'shift', dayCount: '7' },
  });
  expect(listStepDoses(protocol).slice(1)).toEqual([
    [TODAY, 0.3],
    ['2027-01-22', 0.5],
    ['2027-02-08', 1],
  ]);
});

it('continues the new dose when the steps are dropped', () => {
  const protocol = saveForm(makeSteppedProtocol(), {
    doseAmount: '0.3',
    laterSteps: { action: 'drop', dayCount: '' },
  });
  expect(listStepDoses(protocol).slice(1)).toEqual([[TODAY, 0.3]]);
});

it('restarts the cycle on request', () => {
  const protocol = makeProtocol({ schedules: [makeSchedule({ cycleOnDays: 1, cycleOffDays: 9 })] });
  expect(listDueDates(saveForm(protocol, { restartsCycle: true }), TODAY, '2027-01-17')).toEqual([
    TODAY,
    '2027-01-17',
  ]);
});

describe('editing a planned step', () => {
  function saveStep(
    protocol: Protocol,
    rowIndex: number,
    startDate: string,
    overrides: Partial<ScheduleChangeValues> = {},
  ) {
    const series = protocol.schedules;
    const source = { series, row: series[rowIndex]!, mode: 'editStep' as const, today: TODAY };
    const initialValues = getScheduleChangeValues(source);
    const edit = createScheduleChangeSchema(getSourceOn(source, startDate), []).parse({
      ...initialValues,
      ...setChangeDate(source, initialValues, startDate),
      ...overrides,
    });
    return applyScheduleEdit(protocol, edit, makeContext());
  }

  it.each([TODAY, '2027-01-15', '2027-01-31'])('moves it to %s', (startDate) => {
    expect(listStepDoses(saveStep(makeSteppedProtocol(), 1, startDate))).toEqual([
      ['2027-01-01', 0.25],
      [startDate, 0.5],
      ['2027-02-01', 1],
    ]);
  });

  it('changes its date and its dose together', () => {
    const protocol = saveStep(makeSteppedProtocol(), 2, '2027-01-25', { doseAmount: '0.75' });
    expect(listStepDoses(protocol).slice(2)).toEqual([['2027-01-25', 0.75]]);
  });

  it.each([
    [1, '2027-02-01'],
    [2, '2027-01-15'],
  ])('rejects moving row %i onto the adjacent step of %s', (rowIndex, startDate) => {
    expect(() => saveStep(makeSteppedProtocol(), rowIndex, startDate)).toThrow('between the steps');
  });

  it('moves the cycle and the interval with the start of a schedule', () => {
    const schedule = makeSchedule({
      startDate: '2027-01-20',
      frequency: 'everyNDays',
      intervalDays: 3,
      cycleOnDays: 4,
      cycleOffDays: 30,
    });
    const protocol = saveStep(makeProtocol({ schedules: [schedule] }), 0, '2027-01-10');
    expect(listDueDates(protocol, TODAY, '2027-01-31')).toEqual(['2027-01-10', '2027-01-13']);
  });
});
