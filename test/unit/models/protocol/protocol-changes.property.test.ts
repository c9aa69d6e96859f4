import fc from 'fast-check';

import { buildCalendarMonth } from '@/models/calendar/calendar-month';
import { formatDayLabel } from '@/models/calendar/format-calendar';
import type { ChangeContext } from '@/models/change-context';
import { UserFacingError } from '@/models/errors';
import {
  archiveCompound,
  pauseCompound,
  resumeCompound,
  unarchiveCompound,
} from '@/models/protocol/compound-changes';
import { getCyclePosition } from '@/models/protocol/cycle';
import {
  movePlannedStep,
  removePlannedStep,
  resolveDoseSteps,
  type StepResolution,
} from '@/models/protocol/dose-steps';
import { listDueDoses } from '@/models/protocol/due-doses';
import type { FrequencyRule } from '@/models/protocol/frequency';
import { findOpenPause } from '@/models/protocol/pause';
import type { Protocol } from '@/models/protocol/protocol';
import { assignSchedule, deleteRoutine, saveRoutine } from '@/models/protocol/routine-changes';
import { scheduleRowSchema } from '@/models/protocol/schedule';
import { changeSchedule, setScheduleEnd } from '@/models/protocol/schedule-changes';
import type { ScheduleChanges } from '@/models/protocol/schedule-details';
import { getSeries } from '@/models/protocol/series';
import { applyStackChange } from '@/models/protocol/stack-changes';
import { addDays, toLocalMonth } from '@/models/time/local-date';

import {
  makeContext,
  makeProtocol,
  makeRoutine,
  makeSchedule,
  makeStack,
} from '../../../support/builders';
import { makeSteppedProtocol, SERIES_ID as seriesId } from '../../../support/schedule-changes';

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'change',
    'change',
    'change',
    'end',
    'resolve',
    'move',
    'remove',
    'pause',
    'resume',
    'archive',
    'unarchive',
    'saveRoutine',
    'saveRoutine',
    'assignRoutine',
    'deleteRoutine',
    'saveStack',
    'saveStack',
    'deleteStack',
  ),
  elapsedDays: fc.nat(6),
  dayOffset: fc.nat(25),
  rowIndex: fc.nat(8),
  followsRoutine: fc.boolean(),
  routineRule: fc.constantFrom<FrequencyRule>(
    { frequency: 'daily', intervalDays: null, weekdays: null },
    { frequency: 'everyNDays', intervalDays: 4, weekdays: null },
    { frequency: 'weekdays', intervalDays: null, weekdays: [2, 6] },
  ),
  stack: fc
    .record({
      id: fc.constantFrom('stack-a', 'stack-b'),
      compoundIds: fc.subarray(['compound-a']),
      active: fc.boolean(),
    })
    .map(makeStack),
  changes: fc.constantFrom<ScheduleChanges>(
    { doseAmount: 0.5 },
    { doseAmount: 2 },
    { doseAmount: 3, timeOfDay: '21:00' },
    { frequency: 'everyNDays', intervalDays: 3, weekdays: null },
    { frequency: 'everyNDays', intervalDays: 2, weekdays: null },
    { frequency: 'weekdays', intervalDays: null, weekdays: [1, 4] },
    { cycleOnDays: 3, cycleOffDays: 2 },
    { cycleOnDays: null, cycleOffDays: null },
  ),
  resolution: fc.constantFrom<StepResolution>(
    { action: 'keep' },
    { action: 'drop' },
    { action: 'shift', dayCount: 9 },
  ),
});
type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function applyOperation(
  protocol: Protocol,
  { kind, dayOffset, rowIndex, changes, resolution, followsRoutine, routineRule, stack }: Operation,
  context: ChangeContext,
) {
  const { today } = context;
  const { id, pauses } = protocol.compounds[0]!;
  const from = addDays(today, dayOffset);
  const routineId = protocol.routines[0]?.id ?? null;
  switch (kind) {
    case 'change':
      return changeSchedule(protocol, { seriesId, from, changes }, context);
    case 'end':
      return setScheduleEnd(protocol, seriesId, addDays(from, -1), context);
    case 'resolve':
      return resolveDoseSteps(protocol, { seriesId, from, resolution }, context);
    case 'move': {
      const row = protocol.schedules[rowIndex % protocol.schedules.length]!;
      return movePlannedStep(protocol, { ...row, startDate: from }, context);
    }
    case 'remove':
      return removePlannedStep(
        protocol,
        protocol.schedules[rowIndex % protocol.schedules.length]!,
        context,
      );
    case 'pause':
      return pauseCompound(protocol, id, today);
    case 'resume': {
      const request = {
        seriesId,
        from: findOpenPause(pauses, 'manual')?.from ?? today,
        resolution,
      };
      return resolveDoseSteps(resumeCompound(protocol, id, today), request, context);
    }
    case 'archive':
      return archiveCompound(protocol, id, today);
    case 'unarchive':
      return unarchiveCompound(protocol, id, today);
    case 'saveRoutine': {
      const details = { name: 'Morning', ...routineRule, intervalAnchor: from };
      return saveRoutine(protocol, routineId, { details, memberChanges: [] }, context);
    }
    case 'assignRoutine':
      return assignSchedule(protocol, { seriesId, routineId, followsRoutine }, context);
    case 'deleteRoutine':
      return routineId === null ? protocol : deleteRoutine(protocol, routineId);
    case 'saveStack':
      return applyStackChange(protocol, { kind: 'save', stack }, today);
    case 'deleteStack':
      return applyStackChange(protocol, { kind: 'delete', stack }, today);
  }
}

/** Runs `checkTransition` after each accepted operation of random sequences on an advancing clock. */
function assertAllTransitions(
  checkTransition: (before: Protocol, after: Protocol, today: string) => void,
) {
  fc.assert(
    fc.property(fc.array(operationArbitrary, { minLength: 4, maxLength: 14 }), (operations) => {
      let protocol = makeSteppedProtocol(
        makeProtocol({
          routines: [makeRoutine()],
          schedules: [makeSchedule({ routineId: 'routine-a', followsRoutine: true })],
        }),
      );
      let today = '2027-01-07';
      for (const operation of operations) {
        today = addDays(today, operation.elapsedDays);
        const before = protocol;
        try {
          protocol = applyOperation(before, operation, makeContext(`${today}T09:00`));
        } catch (error) {
          if (error instanceof UserFacingError) continue;
          throw error;
        }
        checkTransition(before, protocol, today);
      }
    }),
  );
}

function listPastDoses(protocol: Protocol, today: string) {
  return listDueDoses(protocol, { from: '2026-12-25', to: addDays(today, -1) }).map(
    ({ key, schedule, dueDate }) => [
      key,
      schedule.doseAmount,
      schedule.timeOfDay,
      getCyclePosition(schedule, dueDate),
    ],
  );
}

function listPastDayLabels(protocol: Protocol, today: string) {
  const month = toLocalMonth(addDays(today, -1));
  const view = buildCalendarMonth(protocol, { logs: [], skips: [] }, month, today);
  return view.dates.filter((date) => date < today).map((_, index) => formatDayLabel(view, index));
}

it('never alters an earlier day of the calendar', () => {
  assertAllTransitions((before, after, today) => {
    expect(listPastDayLabels(after, today)).toEqual(listPastDayLabels(before, today));
  });
});

it('never alters what an earlier day shows', () => {
  assertAllTransitions((before, after, today) => {
    expect(listPastDoses(after, today)).toEqual(listPastDoses(before, today));
  });
});

it('leaves no overlap or gap between the rows of a series', () => {
  assertAllTransitions((_before, after) => {
    const series = getSeries(after, seriesId);
    const expectedEndDates = series.slice(1).map((row) => addDays(row.startDate, -1));
    expect(series.slice(0, -1).map((row) => row.endDate)).toEqual(expectedEndDates);
  });
});

it('produces only rows that can be stored', () => {
  assertAllTransitions((_before, { schedules }) => {
    expect(scheduleRowSchema.array().parse(schedules)).toEqual(schedules);
  });
});
