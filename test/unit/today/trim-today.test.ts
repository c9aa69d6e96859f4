import type { AgendaDose } from '@/models/doses/agenda';
import type { Settings } from '@/models/settings/settings';
import { listEarlierDoses } from '@/models/today/earlier-doses';
import { buildTodayView } from '@/models/today/today-view';
import { trimTodayView } from '@/models/today/trim-today';

import {
  makeCompound,
  makeContext,
  makeProtocol,
  makeRoutine,
  makeSchedule,
  makeSettings,
} from '../../support/builders';

const context = makeContext('2027-01-07T09:00');
const protocol = makeProtocol({
  compounds: ['compound-a', 'ungrouped', 'weekly'].map((id) => makeCompound({ id })),
  routines: [makeRoutine()],
  schedules: [
    makeSchedule({ routineId: 'routine-a' }),
    makeSchedule({ id: 'ungrouped', compoundId: 'ungrouped' }),
    makeSchedule({ id: 'weekly', compoundId: 'weekly', frequency: 'weekdays', weekdays: [1] }),
  ],
});

function buildTrimmedView(overrides: Partial<Settings>) {
  const earlierDoses = listEarlierDoses(protocol, context);
  const sources = { protocol, earlierDoses, history: { logs: [], skips: [] }, currentVials: [] };
  return trimTodayView(buildTodayView(sources, context), makeSettings(overrides));
}

function listCompoundIds(doses: AgendaDose[]) {
  return doses.map((dose) => dose.compound.id);
}

test("a hidden routine's doses move from the groups to hiddenDoses", () => {
  const view = buildTrimmedView({ todayHiddenRoutineIds: ['routine-a'] });
  expect(view.groups.map((group) => listCompoundIds(group.doses))).toEqual([['ungrouped']]);
  expect(listCompoundIds(view.hiddenDoses)).toEqual(['compound-a']);
});

test("a hidden compound's open dose from an earlier day moves to hiddenDoses", () => {
  expect(buildTrimmedView({ todayHiddenCompoundIds: ['weekly'] })).toMatchObject({
    earlierDoses: [],
    hiddenDoses: [{ dueDate: '2027-01-04' }],
  });
});

test('a hidden compound is not listed as not due', () => {
  expect(buildTrimmedView({ todayHiddenCompoundIds: ['weekly'] }).notDueCompounds).toEqual([]);
});

test('a dose hidden by both its routine and its compound is counted once', () => {
  const view = buildTrimmedView({
    todayHiddenRoutineIds: ['routine-a'],
    todayHiddenCompoundIds: ['compound-a'],
  });
  expect(view.hiddenDoses).toHaveLength(1);
});

test("the day's progress includes hidden doses", () => {
  expect(buildTrimmedView({ todayHiddenCompoundIds: ['compound-a'] }).progress.dueCount).toBe(2);
});
