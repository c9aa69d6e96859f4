import type { Protocol } from '@/models/protocol/protocol';
import { sortRoutines } from '@/models/protocol/routine';
import {
  assignSchedule,
  deleteRoutine,
  moveRoutine,
  saveRoutine,
} from '@/models/protocol/routine-changes';
import { getSeries } from '@/models/protocol/series';
import { listCurrentSchedules } from '@/models/routines/current-schedules';
import {
  createRoutineFormSchema,
  getRoutineFormValues,
  type RoutineFormValues,
} from '@/models/routines/routine-form';

import { makeContext, makeProtocol, makeRoutine, makeSchedule } from '../../../support/builders';
import {
  applyChange,
  listDueDates,
  makeSteppedProtocol,
  SERIES_ID,
} from '../../../support/schedule-changes';

const MONDAYS: Partial<RoutineFormValues> = { frequency: 'weekdays', weekdays: [1] };
const EVERY_THIRD_DAY = { frequency: 'everyNDays', intervalDays: '3' } as const;

function makeRoutineProtocol({ followsRoutine = true } = {}) {
  return makeProtocol({
    routines: [makeRoutine(), makeRoutine({ id: 'routine-b', name: 'Evening', sortOrder: 1 })],
    schedules: [makeSchedule({ routineId: 'routine-a', followsRoutine })],
  });
}

function submitForm(protocol: Protocol, changes: Partial<RoutineFormValues>, today = '2027-01-07') {
  const routine = protocol.routines.find(({ id }) => id === 'routine-a');
  const source = { routine, schedules: listCurrentSchedules(protocol, today), today };
  const edit = createRoutineFormSchema(source).parse({
    ...getRoutineFormValues(source),
    ...changes,
  });
  return saveRoutine(protocol, 'routine-a', edit, makeContext(`${today}T09:00`));
}

function listRows(protocol: Protocol) {
  return getSeries(protocol, SERIES_ID).map((row) => [
    row.startDate,
    row.doseAmount,
    row.frequency,
  ]);
}

it('applies a new frequency from today, planned steps included', () => {
  expect(listRows(submitForm(makeSteppedProtocol(makeRoutineProtocol()), MONDAYS))).toEqual([
    ['2027-01-01', 0.25, 'daily'],
    ['2027-01-07', 0.25, 'weekdays'],
    ['2027-01-15', 0.5, 'weekdays'],
    ['2027-02-01', 1, 'weekdays'],
  ]);
});

it('leaves a schedule with its own frequency unchanged', () => {
  const protocol = makeRoutineProtocol({ followsRoutine: false });
  expect(submitForm(protocol, MONDAYS).schedules).toEqual(protocol.schedules);
});

it('leaves a planned step that stops following unchanged', () => {
  const protocol = applyChange(makeRoutineProtocol(), '2027-01-20', { followsRoutine: false });
  expect(listRows(submitForm(protocol, MONDAYS)).at(-1)).toEqual(['2027-01-20', 0.25, 'daily']);
});

it('applies the frequency to a schedule that starts following', () => {
  const protocol = submitForm(makeRoutineProtocol({ followsRoutine: false }), {
    ...MONDAYS,
    followerSeriesIds: [SERIES_ID],
  });
  expect(listDueDates(protocol, '2027-01-06', '2027-01-12')).toEqual(['2027-01-06', '2027-01-11']);
});

it('keeps the previous frequency of a schedule that leaves in the same edit', () => {
  const protocol = submitForm(makeRoutineProtocol(), { ...MONDAYS, memberSeriesIds: [] });
  expect(protocol.schedules.at(-1)).toMatchObject({ routineId: null, frequency: 'daily' });
});

it('counts an interval from the chosen next date', () => {
  const protocol = submitForm(makeRoutineProtocol(), {
    ...EVERY_THIRD_DAY,
    nextDate: '2027-01-09',
  });
  expect(listDueDates(protocol, '2027-01-07', '2027-01-13')).toEqual(['2027-01-09', '2027-01-12']);
});

it('rejects a next date that is a whole interval away', () => {
  expect(() =>
    submitForm(makeRoutineProtocol(), { ...EVERY_THIRD_DAY, nextDate: '2027-01-10' }),
  ).toThrow('Choose a day from today to Jan 9.');
});

it('changes no schedule row on a later rename', () => {
  const protocol = submitForm(makeRoutineProtocol(), EVERY_THIRD_DAY);
  expect(submitForm(protocol, { name: 'Early' }, '2027-01-21').schedules).toEqual(
    protocol.schedules,
  );
});

it('moves a schedule with its planned steps from today', () => {
  const assignment = { seriesId: SERIES_ID, routineId: 'routine-b', followsRoutine: false };
  const protocol = assignSchedule(
    makeSteppedProtocol(makeRoutineProtocol()),
    assignment,
    makeContext(),
  );
  expect(protocol.schedules.map((row) => row.routineId)).toEqual([
    'routine-a',
    'routine-b',
    'routine-b',
    'routine-b',
  ]);
});

it('keeps the schedules of a deleted routine with their frequency', () => {
  expect(
    deleteRoutine(submitForm(makeRoutineProtocol(), MONDAYS), 'routine-a').schedules,
  ).toMatchObject([
    { routineId: null, followsRoutine: false, frequency: 'daily' },
    { routineId: null, followsRoutine: false, frequency: 'weekdays' },
  ]);
});

it('reorders routines that share a sortOrder', () => {
  const routines = ['a', 'b', 'c'].map((id) => makeRoutine({ id }));
  const protocol = moveRoutine(makeProtocol({ routines }), 'c', 1);
  expect(sortRoutines(protocol.routines).map(({ id }) => id)).toEqual(['a', 'c', 'b']);
});
