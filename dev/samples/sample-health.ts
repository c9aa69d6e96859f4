import { roundToDecimals } from '@/models/amounts/amount';
import { groupBy } from '@/models/collections';
import type { DoseLog } from '@/models/doses/dose-log';
import type { HealthEntry } from '@/models/health/health-entry';
import { countDaysBetween, listDates, type DateRange } from '@/models/time/local-date';

import { WEEKLY_COMPOUND_ID } from './compound-templates';
import type { Random } from './random';

const WORKOUT_TYPES = ['Strength', 'Run', 'Cycling', 'Swim', 'Yoga'];
const SIDE_EFFECTS = ['Nausea', 'Headache', 'Tiredness', 'Sore injection site'];
/** Today has only these, as if they were entered on waking. */
const MORNING_KINDS = ['weight', 'sleep'];

/** A measurement of one day, with the probability that the user records it. */
type Candidate = Pick<HealthEntry, 'kind' | 'value'> &
  Partial<Pick<HealthEntry, 'value2' | 'text'>> & { probability: number };

/** A gradual loss towards today, with a yearly oscillation. */
function getWeightTrend(daysAgo: number): number {
  return 91 - 9 * Math.exp(-daysAgo / 240) + 0.8 * Math.sin((2 * Math.PI * daysAgo) / 365);
}

/** Mood correlates with sleep, and water and nutrition with workouts. */
function generateCandidates(daysAgo: number, hasWeeklyDose: boolean, random: Random): Candidate[] {
  const workoutMinutes = random.drawBoolean(0.5) ? 5 * random.drawInteger(5, 14) : 0;
  const sleepDeviation = random.drawNoise(1.8);
  const weight = roundToDecimals(getWeightTrend(daysAgo) + random.drawNoise(0.5), 1);
  const water = 50 * Math.round((2000 + 8 * workoutMinutes + random.drawNoise(700)) / 50);
  const mood = Math.round(3.4 + 0.55 * sleepDeviation + random.drawNoise(1.1));

  return [
    { kind: 'weight', probability: 0.85, value: weight },
    { kind: 'water', probability: 0.9, value: water },
    { kind: 'sleep', probability: 0.95, value: roundToDecimals(7.2 + sleepDeviation, 1) },
    { kind: 'mood', probability: 0.92, value: mood },
    {
      kind: 'workout',
      probability: workoutMinutes > 0 ? 1 : 0,
      value: workoutMinutes,
      text: random.drawItem(WORKOUT_TYPES),
    },
    {
      kind: 'sideEffect',
      probability: hasWeeklyDose ? 0.35 : 0.03,
      value: random.drawItem([1, 1, 1, 2, 2, 3]),
      text: random.drawItem(SIDE_EFFECTS),
    },
    {
      kind: 'nutrition',
      probability: 0.8,
      value: Math.round(2100 + 3 * workoutMinutes + random.drawNoise(500)),
      value2: Math.round(125 + 0.3 * workoutMinutes + random.drawNoise(45)),
    },
  ];
}

export function generateHealthEntries(
  history: DateRange,
  doseLogs: readonly DoseLog[],
  random: Random,
): HealthEntry[] {
  const weeklyLogs = doseLogs.filter((log) => log.compoundId === WEEKLY_COMPOUND_ID);
  const weeklyLogsByDate = groupBy(weeklyLogs, (log) => log.localDate);

  return listDates(history).flatMap((date) =>
    generateCandidates(countDaysBetween(date, history.to), weeklyLogsByDate.has(date), random)
      .filter(({ kind, probability }) =>
        date === history.to ? MORNING_KINDS.includes(kind) : random.drawBoolean(probability),
      )
      .map(({ kind, value, value2 = null, text = null }) => ({
        id: random.createId(),
        date,
        kind,
        value,
        value2,
        text,
      })),
  );
}
