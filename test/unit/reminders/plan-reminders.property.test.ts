/** @timezone Europe/Berlin */
import fc from 'fast-check';

import { indexAnswers } from '@/models/doses/dose-answers';
import {
  createDueKey,
  getDueInstant,
  listDueDoses,
  type DueDose,
} from '@/models/protocol/due-doses';
import { listReminderItems } from '@/models/reminders/compound-reminders';
import { createOpenDoseSource } from '@/models/reminders/open-doses';
import {
  MAX_HORIZON_DAYS,
  planReminders,
  type ReminderPlan,
} from '@/models/reminders/plan-reminders';
import { addDays, toInstant } from '@/models/time/local-date';

import { makeCompound, makeDoseLog, makeProtocol, makeSchedule } from '../../support/builders';

/** Three days before the daylight saving gap from 02:00 to 03:00. */
const TODAY = '2027-03-25';
/** Exceeds `MAX_HORIZON_DAYS` plus the longest generated gap between two doses. */
const ORACLE_RANGE = { from: addDays(TODAY, -1), to: addDays(TODAY, 450) };

const createDateArbitrary = (min: number, max: number) =>
  fc.integer({ min, max }).map((dayOffset) => addDays(TODAY, dayOffset));
const timeArbitrary = fc.constantFrom('00:00', '02:30', '03:15', '03:30', '08:00', '23:59');

const seriesArbitrary = fc.record({
  row: fc.record({
    timeOfDay: timeArbitrary,
    frequency: fc.constantFrom('daily', 'everyNDays', 'weekdays'),
    intervalDays: fc.integer({ min: 1, max: 7 }),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    cycleOnDays: fc.integer({ min: 7, max: 30 }),
    cycleOffDays: fc.constantFrom(0, 0, 14, 200),
    reminderOn: fc.constantFrom(true, true, true, false),
  }),
  startDate: createDateArbitrary(-40, 5),
  changeDate: createDateArbitrary(6, 20),
  changedTime: timeArbitrary,
  endDate: fc.option(createDateArbitrary(20, 60), { freq: 2 }),
  pauses: fc.array(
    fc.record({
      reason: fc.constantFrom('manual', 'stack'),
      from: createDateArbitrary(-5, 0),
      to: fc.option(createDateArbitrary(0, 10)),
    }),
    { maxLength: 1 },
  ),
});

const protocolArbitrary = fc.array(seriesArbitrary, { maxLength: 6 }).map((seriesList) =>
  makeProtocol({
    compounds: seriesList.map(({ pauses }, index) => makeCompound({ id: `c${index}`, pauses })),
    schedules: seriesList.flatMap(({ row, startDate, changeDate, changedTime, endDate }, index) => {
      const firstRow = makeSchedule({
        ...row,
        id: `s${index}`,
        compoundId: `c${index}`,
        startDate,
      });
      return [
        { ...firstRow, endDate: addDays(changeDate, -1) },
        { ...firstRow, id: `s${index}-2`, startDate: changeDate, timeOfDay: changedTime, endDate },
      ];
    }),
  }),
);

/** A plan, with the expected doses computed by enumerating every due dose in `ORACLE_RANGE`. */
const scenarioArbitrary = fc
  .record({
    protocol: protocolArbitrary,
    now: timeArbitrary.map((time) => toInstant(TODAY, time)),
    maxNotificationCount: fc.constantFrom(16, 64, 450),
    // The element at an index applies to the due dose at the same index.
    answers: fc.array(fc.constantFrom('log', 'skip', null), { maxLength: 20 }),
    snoozeMinutes: fc.array(fc.constantFrom(-5, 0, 5, 15), { maxLength: 8 }),
  })
  .map(({ protocol, now, maxNotificationCount, answers, snoozeMinutes }) => {
    const dueDoses = listDueDoses(protocol, ORACLE_RANGE);
    const references = dueDoses.map(({ schedule, dueDate }) => ({
      seriesId: schedule.seriesId,
      dueDate,
    }));
    const logs = references.filter((_, index) => answers[index] === 'log').map(makeDoseLog);
    const skips = references
      .filter((_, index) => answers[index] === 'skip')
      .map((reference) => ({ ...reference, id: '', compoundId: '', skippedAt: '' }));
    const snoozes = references.slice(0, snoozeMinutes.length).map((reference, index) => ({
      ...reference,
      fireAt: new Date(now.getTime() + snoozeMinutes[index]! * 60_000).toISOString(),
    }));
    const isOpenAt = (index: number) => dueDoses[index]!.schedule.reminderOn && !answers[index];
    return {
      maxNotificationCount,
      expectedDoses: dueDoses.filter((dose, index) => isOpenAt(index) && getDueInstant(dose) > now),
      expectedSnoozes: snoozes.filter((_, index) => isOpenAt(index) && snoozeMinutes[index]! > 0),
      plan: planReminders({
        items: listReminderItems(protocol, TODAY),
        openDoses: createOpenDoseSource(protocol, indexAnswers({ logs, skips })),
        snoozes,
        now,
        hideNames: false,
        maxNotificationCount,
      }),
    };
  });

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function assertProperty(checkScenario: (scenario: Scenario) => void) {
  fc.assert(fc.property(scenarioArbitrary, checkScenario), { numRuns: 60 });
}

/** Returns `<instant> <due key>`, which sorts chronologically. */
function formatEntry(dose: DueDose) {
  return `${getDueInstant(dose).toISOString()} ${dose.key}`;
}

function listPlannedEntries({ notifications }: ReminderPlan, kind: string) {
  return notifications
    .filter((notification) => notification.kind === kind)
    .flatMap(({ fireAt, doses }) =>
      doses.map(({ seriesId, dueDate }) => `${fireAt} ${createDueKey(seriesId, dueDate)}`),
    )
    .sort();
}

function findFirstNotice({ notifications }: ReminderPlan) {
  return notifications.find(({ kind }) => kind === 'notice');
}

function listUnplannedDoses({ plan, expectedDoses }: Scenario) {
  const plannedEntries = new Set(listPlannedEntries(plan, 'dose'));
  return expectedDoses.filter((dose) => !plannedEntries.has(formatEntry(dose)));
}

it('plans exactly the open doses before the horizon, and those in the next minute of a series', () => {
  assertProperty(({ plan, expectedDoses }) => {
    const horizon = new Date(findFirstNotice(plan)?.fireAt ?? '9999-01-01');
    const nextDoses = new Map(
      [...expectedDoses].reverse().map((dose) => [dose.schedule.seriesId, dose]),
    );
    const nextTimes = [...nextDoses.values()].map((dose) => getDueInstant(dose).getTime());
    const doses = expectedDoses.filter((dose) => {
      const instant = getDueInstant(dose);
      return instant < horizon || nextTimes.includes(instant.getTime());
    });

    expect(listPlannedEntries(plan, 'dose')).toEqual(doses.map(formatEntry).sort());
  });
});

it('plans exactly the future snoozes of open doses', () => {
  assertProperty(({ plan, expectedSnoozes }) => {
    const expectedEntries = expectedSnoozes.map(
      ({ fireAt, seriesId, dueDate }) => `${fireAt} ${createDueKey(seriesId, dueDate)}`,
    );

    expect(listPlannedEntries(plan, 'snooze')).toEqual(expectedEntries.sort());
  });
});

it('places the first notice at the first open dose that has no reminder', () => {
  assertProperty((scenario) => {
    const instants = listUnplannedDoses(scenario).map((dose) => getDueInstant(dose).toISOString());

    expect(findFirstNotice(scenario.plan)?.fireAt).toBe(instants.sort()[0]);
  });
});

it('has a reminder for every open dose up to scheduledThrough', () => {
  assertProperty((scenario) => {
    const lastDate = scenario.plan.scheduledThrough ?? ORACLE_RANGE.to;

    expect(listUnplannedDoses(scenario).filter(({ dueDate }) => dueDate <= lastDate)).toEqual([]);
  });
});

it('ends before MAX_HORIZON_DAYS only when maxNotificationCount is reached', () => {
  assertProperty(({ plan, maxNotificationCount }) => {
    const horizon = addDays(TODAY, MAX_HORIZON_DAYS);
    fc.pre(findFirstNotice(plan) !== undefined && plan.scheduledThrough! < horizon);

    expect(plan.notifications).toHaveLength(maxNotificationCount);
  });
});

it('never exceeds maxNotificationCount', () => {
  assertProperty(({ plan, maxNotificationCount }) => {
    expect(plan.notifications.length).toBeLessThanOrEqual(maxNotificationCount);
  });
});

it('plans at most one dose notification per minute', () => {
  assertProperty(({ plan }) => {
    const instants = plan.notifications
      .filter(({ kind }) => kind === 'dose')
      .map(({ fireAt }) => fireAt);

    expect(new Set(instants).size).toBe(instants.length);
  });
});
