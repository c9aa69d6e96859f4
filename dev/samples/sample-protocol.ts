import { findLibraryEntryByName } from '@/models/library/library';
import { compoundSchema } from '@/models/protocol/compound';
import type { Protocol } from '@/models/protocol/protocol';
import { routineSchema } from '@/models/protocol/routine';
import { scheduleRowSchema, type Schedule } from '@/models/protocol/schedule';
import type { Stack } from '@/models/protocol/stack';
import { addDays, getLaterDate, type DateRange } from '@/models/time/local-date';

import { COMPOUND_TEMPLATES, ROUTINE_TIMES, type SeriesTemplate } from './compound-templates';

/**
 * A multiple of every template's cycle length and interval, longer than the largest sample. An
 * anchor moved back by it precedes the history and keeps today's position in the cycle.
 */
const COMMON_PERIOD_DAYS = 3780;

const STACKS: Stack[] = [
  { id: 'peptides', name: 'Peptides', compoundIds: ['bpc-157', 'ipamorelin'], active: true },
  {
    id: 'hormones',
    name: 'Hormones',
    compoundIds: ['testosterone-cypionate', 'hcg'],
    active: true,
  },
  {
    id: 'daily-basics',
    name: 'Daily basics',
    compoundIds: ['vitamin-d3', 'creatine', 'magnesium', 'vitamin-c'],
    active: true,
  },
];

/** Returns one row per dose step, without the steps that ended before `history`. */
function createSeries(
  compoundId: string,
  { routine, doseAmount, steps = [], anchorOffset = 0, fields }: SeriesTemplate,
  history: DateRange,
): Schedule[] {
  const routineId = routine.toLowerCase();
  const seriesId = `${compoundId}-${routineId}`;
  const anchorDate = addDays(history.to, anchorOffset - COMMON_PERIOD_DAYS);

  return [{ offset: -COMMON_PERIOD_DAYS, doseAmount }, ...steps].flatMap((step, index) => {
    const nextStep = steps[index];
    const endDate = nextStep ? addDays(history.to, nextStep.offset - 1) : null;
    if (endDate !== null && endDate < history.from) return [];
    return scheduleRowSchema.parse({
      id: `${seriesId}-${index}`,
      seriesId,
      compoundId,
      routineId,
      doseAmount: step.doseAmount,
      timeOfDay: ROUTINE_TIMES[routine],
      frequency: 'daily',
      startDate: getLaterDate(addDays(history.to, step.offset), history.from),
      endDate,
      enteredOn: history.from,
      cycleAnchor: anchorDate,
      intervalAnchor: anchorDate,
      ...fields,
    });
  });
}

/** `history.to` is today. */
export function createSampleProtocol(history: DateRange): Protocol {
  return {
    compounds: COMPOUND_TEMPLATES.map((template) => {
      const entry = findLibraryEntryByName(template.name);
      return compoundSchema.parse({ ...template, libraryRef: entry?.id, isCustom: !entry });
    }),
    schedules: COMPOUND_TEMPLATES.flatMap(({ id, series }) =>
      series.flatMap((template) => createSeries(id, template, history)),
    ),
    routines: Object.keys(ROUTINE_TIMES).map((name, sortOrder) =>
      routineSchema.parse({ id: name.toLowerCase(), name, sortOrder }),
    ),
    stacks: STACKS,
  };
}
