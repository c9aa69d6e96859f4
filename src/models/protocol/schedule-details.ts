import type { FrequencyRule } from './frequency';
import type { Routine } from './routine';
import type { Schedule } from './schedule';
import { hasSameFields } from './series';

const FREQUENCY_FIELDS = ['frequency', 'intervalDays', 'weekdays'] as const;
const CYCLE_FIELDS = ['cycleOnWeeks', 'cycleOffWeeks', 'cycleOnDays', 'cycleOffDays'] as const;
const ANCHOR_FIELDS = ['cycleAnchor', 'intervalAnchor'] as const;
export const ROUTINE_FIELDS = ['routineId', 'followsRoutine'] as const;

/** The fields that determine what is due within a row's dates. */
export const DOSING_FIELDS = [
  'doseAmount',
  'timeOfDay',
  ...FREQUENCY_FIELDS,
  ...CYCLE_FIELDS,
  ...ANCHOR_FIELDS,
] as const;

/** The fields of a group are only valid together, so a change carries all of them or none. */
const FIELD_GROUPS = [
  ['doseAmount'],
  ['timeOfDay'],
  [...FREQUENCY_FIELDS, 'followsRoutine'],
  CYCLE_FIELDS,
  ROUTINE_FIELDS,
  ['cycleAnchor'],
  ['intervalAnchor'],
] as const;

type ChangeableFields = Pick<Schedule, (typeof FIELD_GROUPS)[number][number]>;

export type CycleFields = Pick<Schedule, (typeof CYCLE_FIELDS)[number]>;
export type ScheduleChanges = Partial<ChangeableFields>;
/** What the user enters for a row. An absent anchor keeps its value, or defaults to the start. */
export type ScheduleDetails = Omit<ChangeableFields, (typeof ANCHOR_FIELDS)[number]> &
  ScheduleChanges;

/** Returns the fields of `details` that differ from `row`. */
export function diffSchedule(row: Schedule, details: ScheduleChanges): ScheduleChanges {
  const changedRow = { ...row, ...details };
  const fieldNames = FIELD_GROUPS.filter((group) => !hasSameFields(row, changedRow, group)).flat();
  return Object.fromEntries(fieldNames.map((name) => [name, changedRow[name]]));
}

/** Returns the fields that a schedule copies from the routine that it follows. */
export function getRoutineFrequency(routine: Routine): FrequencyRule & ScheduleChanges {
  const { frequency, intervalDays, weekdays, intervalAnchor } = routine;
  const rule = { frequency, intervalDays, weekdays };
  return intervalAnchor === null ? rule : { ...rule, intervalAnchor };
}
