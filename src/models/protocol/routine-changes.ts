import type { ChangeContext } from '../change-context';
import { UserFacingError } from '../errors';
import type { Protocol } from './protocol';
import { sortRoutines, type Routine } from './routine';
import type { Schedule } from './schedule';
import { changeSchedule } from './schedule-changes';
import { diffSchedule, getRoutineFrequency } from './schedule-details';
import { endsBefore, splitSeries } from './series';

export type RoutineDetails = Omit<Routine, 'id' | 'sortOrder'>;

export type ScheduleAssignment = Pick<Schedule, 'seriesId' | 'routineId' | 'followsRoutine'>;

/** A series that joins or leaves the edited routine, or starts or stops following it. */
export type MemberChange = { seriesId: string; isMember: boolean; followsRoutine: boolean };

export type RoutineEdit = { details: RoutineDetails; memberChanges: MemberChange[] };

function getRoutine(protocol: Protocol, routineId: string): Routine {
  const routine = protocol.routines.find(({ id }) => id === routineId);
  if (!routine) throw new UserFacingError('This routine no longer exists.');
  return routine;
}

/** Moves a series from today, planned steps included. It keeps its frequency unless it follows. */
export function assignSchedule(
  protocol: Protocol,
  { seriesId, routineId, followsRoutine }: ScheduleAssignment,
  context: ChangeContext,
): Protocol {
  const routine = routineId === null ? null : getRoutine(protocol, routineId);
  const changes =
    routine && followsRoutine
      ? { routineId, followsRoutine, ...getRoutineFrequency(routine) }
      : { routineId, followsRoutine: false };
  return changeSchedule(protocol, { seriesId, from: context.today, changes }, context);
}

/** Copies the frequency of `routine` from today into each current or planned row that follows it. */
function syncFollowingRows(protocol: Protocol, routine: Routine, context: ChangeContext): Protocol {
  const frequency = getRoutineFrequency(routine);
  const schedules = protocol.schedules.flatMap((row) => {
    const isFollower = row.followsRoutine && row.routineId === routine.id;
    if (!isFollower || Object.keys(diffSchedule(row, frequency)).length === 0) return row;
    return splitSeries([row], context.today, context).map((part) =>
      endsBefore(part, context.today) ? part : { ...part, ...frequency },
    );
  });
  return { ...protocol, schedules };
}

/** Updates a routine and its members, or appends a new routine if `routineId` is `null`. */
export function saveRoutine(
  protocol: Protocol,
  routineId: string | null,
  { details, memberChanges }: RoutineEdit,
  context: ChangeContext,
): Protocol {
  const nextSortOrder = Math.max(-1, ...protocol.routines.map(({ sortOrder }) => sortOrder)) + 1;
  const routine =
    routineId === null
      ? { ...details, id: context.createId(), sortOrder: nextSortOrder }
      : { ...getRoutine(protocol, routineId), ...details };

  const otherRoutines = protocol.routines.filter(({ id }) => id !== routine.id);
  let result: Protocol = { ...protocol, routines: [...otherRoutines, routine] };
  // Members change first, so that a series that stops following keeps its previous frequency.
  for (const { isMember, ...change } of memberChanges) {
    result = assignSchedule(
      result,
      { ...change, routineId: isMember ? routine.id : null },
      context,
    );
  }
  return syncFollowingRows(result, routine, context);
}

/** Moves a routine to `toIndex` of the sorted list. */
export function moveRoutine(protocol: Protocol, routineId: string, toIndex: number): Protocol {
  const routines = sortRoutines(protocol.routines).filter(({ id }) => id !== routineId);
  routines.splice(toIndex, 0, getRoutine(protocol, routineId));
  return {
    ...protocol,
    routines: routines.map((routine, sortOrder) => ({ ...routine, sortOrder })),
  };
}

/** The routine's schedules remain, with the frequency that they have. */
export function deleteRoutine(protocol: Protocol, routineId: string): Protocol {
  return {
    ...protocol,
    routines: protocol.routines.filter(({ id }) => id !== routineId),
    schedules: protocol.schedules.map((row) =>
      row.routineId === routineId ? { ...row, routineId: null, followsRoutine: false } : row,
    ),
  };
}
