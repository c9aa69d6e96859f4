import {
  makeCompound,
  makeDoseLog,
  makeGoal,
  makeHealthEntry,
  makeRoutine,
  makeSchedule,
  makeSettings,
  makeSnapshot,
  makeStack,
  makeVial,
} from '../../support/builders';

/** Pads `prefix` to 60 characters, the longest valid name. */
function makeLongName(prefix: string) {
  return `${prefix} with an extended release and a name that goes on and on`.slice(0, 59) + '.';
}

const PAST_DATES = ['01', '02', '03', '04', '05'].map((day) => `2027-01-${day}`);

/** Alpha is injected and has a planned step. Beta's supply is less than its dose. Gamma is paused. */
export const LONG_NAME_SNAPSHOT = makeSnapshot({
  compounds: [
    makeCompound({ name: makeLongName('Alpha'), note: makeLongName('Note') }),
    makeCompound({
      id: 'compound-b',
      name: makeLongName('Beta'),
      route: 'oral',
      doseUnit: 'capsule',
      color: 'coral',
    }),
    makeCompound({
      id: 'compound-c',
      name: 'Gamma'.padEnd(60, 'hydroxymethyl'),
      color: 'violet',
      pauses: [{ reason: 'manual', from: '2027-01-02', to: null }],
    }),
  ],
  vials: [
    makeVial({ label: makeLongName('Batch'), remainingAmount: 8.75, concentrationPerMl: 2.5 }),
    makeVial({ id: 'vial-spare', label: makeLongName('Spare'), isInUse: false }),
    makeVial({ id: 'vial-b', compoundId: 'compound-b', totalAmount: 120, remainingAmount: 1 }),
  ],
  routines: [
    makeRoutine({ name: makeLongName('Morning') }),
    makeRoutine({
      id: 'routine-b',
      name: makeLongName('Training'),
      sortOrder: 1,
      frequency: 'weekdays',
      weekdays: [1, 4],
    }),
  ],
  schedules: [
    makeSchedule({
      routineId: 'routine-a',
      endDate: '2027-01-14',
      cycleOnWeeks: 3,
      cycleOffWeeks: 1,
    }),
    makeSchedule({
      id: 'step-a',
      seriesId: 'schedule-a',
      routineId: 'routine-a',
      startDate: '2027-01-15',
      doseAmount: 0.5,
    }),
    makeSchedule({
      id: 'schedule-b',
      compoundId: 'compound-b',
      routineId: 'routine-a',
      doseAmount: 2,
    }),
    makeSchedule({ id: 'schedule-c', compoundId: 'compound-c', endDate: '2027-01-04' }),
    makeSchedule({
      id: 'step-c',
      seriesId: 'schedule-c',
      compoundId: 'compound-c',
      startDate: '2027-01-05',
      enteredOn: '2027-01-01',
      doseAmount: 0.5,
    }),
  ],
  stacks: [makeStack({ name: makeLongName('Stack'), compoundIds: ['compound-a', 'compound-b'] })],
  doseLogs: PAST_DATES.flatMap((date) => [
    makeDoseLog({
      takenAt: `${date}T08:00:00Z`,
      scheduleId: 'schedule-a',
      vialId: 'vial-a',
      drawnAmount: 0.25,
      siteId: 'thigh-left',
      note: makeLongName('Note'),
    }),
    makeDoseLog({
      takenAt: `${date}T08:05:00Z`,
      compoundId: 'compound-b',
      scheduleId: 'schedule-b',
      amount: 2,
    }),
  ]),
  healthEntries: [
    ...PAST_DATES.map((date, index) => makeHealthEntry({ date, value: 100.5 + index })),
    makeHealthEntry({ date: '2027-01-05', kind: 'water', value: 1750 }),
    makeHealthEntry({ date: '2027-01-05', kind: 'sleep', value: 7.5 }),
    makeHealthEntry({ date: '2027-01-05', kind: 'mood', value: 4 }),
    makeHealthEntry({ date: '2027-01-05', kind: 'workout', value: 45, text: makeLongName('Row') }),
    makeHealthEntry({
      date: '2027-01-05',
      kind: 'sideEffect',
      value: 2,
      text: makeLongName('Ache'),
    }),
    makeHealthEntry({ date: '2027-01-05', kind: 'nutrition', value: 2100, value2: 130 }),
  ],
  goals: [makeGoal({ createdAt: '2026-12-28', targetPerWeek: 5 })],
  settings: makeSettings({ todayWidgets: ['streak', 'healthQuickAdd', 'levelsNow', 'nextSite'] }),
});
