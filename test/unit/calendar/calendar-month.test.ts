import { buildCalendarMonth } from '@/models/calendar/calendar-month';
import { formatDayLabel } from '@/models/calendar/format-calendar';
import type { DoseHistory } from '@/models/doses/dose-answers';
import type { Protocol } from '@/models/protocol/protocol';
import { addDays, toLocalMonth } from '@/models/time/local-date';
import { getGridLayout, layOutLane } from '@/ui/components/calendar/grid-layout';

import { makeDoseLog, makeProtocol, makeSchedule } from '../../support/builders';

function buildMonth(protocol: Protocol, history: Partial<DoseHistory> = {}, month = '2027-01') {
  return buildCalendarMonth(protocol, { logs: [], skips: [], ...history }, month, '2027-01-07');
}

function getLaneDay(protocol: Protocol, date: string, history?: Partial<DoseHistory>) {
  const { lanes, dates } = buildMonth(protocol, history, toLocalMonth(date));
  return lanes[0]!.days[dates.indexOf(date)]!;
}

function makeFourOnTwoOff(startDate: string) {
  return makeProtocol({
    schedules: [makeSchedule({ startDate, cycleOnWeeks: 4, cycleOffWeeks: 2 })],
  });
}

it.each([
  [0, 'on', false],
  [27, 'on', false],
  [28, 'off', true],
  [41, 'off', false],
  [42, 'on', true],
])('shows day %i of 4 on, 2 off as %s, with isFlip %s', (dayIndex, phase, isFlip) => {
  // Day 28 is February 1, so its flip depends on the previous month.
  const date = addDays('2027-01-04', dayIndex);
  expect(getLaneDay(makeFourOnTwoOff('2027-01-04'), date)).toMatchObject({ phase, isFlip });
});

it('shows nothing before a schedule starts', () => {
  expect(getLaneDay(makeFourOnTwoOff('2027-01-10'), '2027-01-09')).toMatchObject({
    phase: null,
    statuses: [],
  });
});

it('omits a compound that has nothing in the month', () => {
  expect(buildMonth(makeProtocol(), {}, '2026-12').lanes).toEqual([]);
});

it('shows no missed dose before the schedule was entered', () => {
  const protocol = makeProtocol({ schedules: [makeSchedule({ enteredOn: '2027-01-07' })] });
  expect(getLaneDay(protocol, '2027-01-06').statuses).toEqual([]);
});

it('shows the status of each due dose', () => {
  const { lanes } = buildMonth(makeProtocol(), {
    logs: [makeDoseLog({ scheduleId: 'schedule-a' })],
    skips: [
      {
        id: 'skip-a',
        compoundId: 'compound-a',
        seriesId: 'schedule-a',
        dueDate: '2027-01-05',
        skippedAt: '2027-01-05T09:00:00.000Z',
      },
    ],
  });
  expect(lanes[0]!.days.slice(3, 8).flatMap((day) => day.statuses)).toEqual([
    'missed',
    'skipped',
    'logged',
    'open',
    'planned',
  ]);
});

it('shows the logs of an as-needed compound', () => {
  const day = getLaneDay(makeProtocol({ schedules: [] }), '2027-01-06', { logs: [makeDoseLog()] });
  expect(day).toMatchObject({ phase: null, statuses: ['logged'] });
});

it('shows a late log once, on its due date', () => {
  const logs = [makeDoseLog({ scheduleId: 'schedule-a', dueDate: '2027-01-05' })];
  const { days } = buildMonth(makeProtocol(), { logs }).lanes[0]!;
  expect(days.slice(4, 6).map((day) => day.statuses)).toEqual([['logged'], ['missed']]);
});

it('omits a late log from the month after its due date', () => {
  const protocol = makeProtocol({ schedules: [makeSchedule({ startDate: '2026-12-01' })] });
  const logs = [
    makeDoseLog({ scheduleId: 'schedule-a', dueDate: '2026-12-31', takenAt: '2027-01-01T00:20' }),
  ];
  expect(getLaneDay(protocol, '2027-01-01', { logs }).statuses).toEqual(['missed']);
});

it.each([
  [7, 'Thursday, January 7, today. Off-phase: Compound A'],
  [19, 'Tuesday, January 19. On-phase starts: Compound A. Due: Compound A'],
])('labels January %i with its date, phase and flip', (dayNumber, expectedLabel) => {
  expect(formatDayLabel(buildMonth(makeFourOnTwoOff('2026-12-08')), dayNumber - 1)).toBe(
    expectedLabel,
  );
});

it('splits a bar at each week and each flip', () => {
  const view = buildMonth(makeFourOnTwoOff('2026-12-08'));
  const barSymbols = layOutLane(view.lanes[0]!.days, 0, getGridLayout(view), 350)
    .map(({ symbol }) => symbol)
    .filter((symbol) => symbol === 'on' || symbol === 'off');
  expect(barSymbols).toEqual(['on', 'on', 'off', 'off', 'off', 'on', 'on']);
});
