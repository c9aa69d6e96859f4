import { z } from 'zod';

import { nameSchema } from '../field-schemas';
import { matchesFrequency, type FrequencyRule } from '../protocol/frequency';
import {
  frequencyFormSchema,
  getFrequencyValues,
  type FrequencyFormValues,
} from '../protocol/frequency-form';
import type { Routine } from '../protocol/routine';
import type { MemberChange, RoutineEdit } from '../protocol/routine-changes';
import { formatDay } from '../time/format-date';
import { addDays, countDaysBetween, floorMod, isInRange, type LocalDate } from '../time/local-date';
import type { CurrentSchedule } from './current-schedules';

type MemberValues = { memberSeriesIds: string[]; followerSeriesIds: string[] };

export type RoutineFormValues = FrequencyFormValues &
  MemberValues & {
    name: string;
    /** The first matching date of an every-N-days frequency, from today on. */
    nextDate: LocalDate;
  };

/** `routine` is `undefined` for a new routine. */
export type RoutineFormSource = {
  routine: Routine | undefined;
  schedules: readonly CurrentSchedule[];
  today: LocalDate;
};

function getNextDate({ routine, today }: RoutineFormSource): LocalDate {
  if (!routine?.intervalAnchor || !routine.intervalDays) return today;
  const dayCount = floorMod(countDaysBetween(today, routine.intervalAnchor), routine.intervalDays);
  return addDays(today, dayCount);
}

export function getRoutineFormValues(source: RoutineFormSource): RoutineFormValues {
  const { routine, schedules } = source;
  const rows = schedules.map(({ row }) => row).filter((row) => row.routineId === routine?.id);
  return {
    name: routine?.name ?? '',
    ...getFrequencyValues(routine),
    nextDate: getNextDate(source),
    memberSeriesIds: rows.map((row) => row.seriesId),
    followerSeriesIds: rows.filter((row) => row.followsRoutine).map((row) => row.seriesId),
  };
}

/** Keeps the stored anchor if it yields the same dates, so that a rename splits no schedule row. */
function getIntervalAnchor(
  rule: FrequencyRule,
  nextDate: LocalDate,
  routine: Routine | undefined,
): LocalDate | null {
  if (rule.frequency !== 'everyNDays') return null;
  const storedAnchor = routine?.intervalAnchor;
  return storedAnchor && matchesFrequency(rule, storedAnchor, nextDate) ? storedAnchor : nextDate;
}

function getMembership(values: MemberValues, seriesId: string): MemberChange {
  const isMember = values.memberSeriesIds.includes(seriesId);
  const followsRoutine = isMember && values.followerSeriesIds.includes(seriesId);
  return { seriesId, isMember, followsRoutine };
}

function listMemberChanges(source: RoutineFormSource, values: MemberValues): MemberChange[] {
  const initialValues = getRoutineFormValues(source);
  return source.schedules.flatMap(({ row }) => {
    const before = getMembership(initialValues, row.seriesId);
    const after = getMembership(values, row.seriesId);
    const isUnchanged =
      before.isMember === after.isMember && before.followsRoutine === after.followsRoutine;
    return isUnchanged ? [] : after;
  });
}

export function createRoutineFormSchema(source: RoutineFormSource): z.ZodType<RoutineEdit> {
  const { routine, today } = source;
  return z
    .object({
      name: nameSchema,
      nextDate: z.string(),
      memberSeriesIds: z.array(z.string()),
      followerSeriesIds: z.array(z.string()),
    })
    .and(frequencyFormSchema)
    .transform(({ name, nextDate, memberSeriesIds, followerSeriesIds, ...rule }, context) => {
      // A later date would not be the next one: the interval also counts backwards from it.
      const lastDate = rule.intervalDays === null ? null : addDays(today, rule.intervalDays - 1);
      if (lastDate !== null && !isInRange(nextDate, { from: today, to: lastDate })) {
        const message = `Choose a day from today to ${formatDay(lastDate, today)}.`;
        context.addIssue({ code: 'custom', path: ['nextDate'], message });
        return z.NEVER;
      }
      return {
        details: { name, ...rule, intervalAnchor: getIntervalAnchor(rule, nextDate, routine) },
        memberChanges: listMemberChanges(source, { memberSeriesIds, followerSeriesIds }),
      };
    });
}
