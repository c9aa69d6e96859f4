import { formatAmount, roundToSignificantDigits } from '../amounts/amount';
import type { UnitSystem } from '../settings/settings';
import { formatCount } from '../text';
import { isRatedKind } from './health-entry';
import type { HealthMeasure } from './health-measures';
import { convertFromMetric, getHealthUnit } from './health-units';
import { splitPattern } from './pattern-split';
import type { Pattern, Variable } from './patterns';

export type PatternText = { headline: string; detail: string };

const MIN_DAYS_FOR_COUNTS = 14;
const MIN_DAYS_FOR_DIFFERENCE = 21;

/** `presence` names the days with a value above zero; `higher` names those with higher values. */
type CovariatePhrases = { higher: string; presence?: string };

const PHRASES: Record<HealthMeasure, CovariatePhrases & { subject: string }> = {
  weight: { subject: 'Weight was', higher: 'a higher weight' },
  water: { subject: 'Water intake was', higher: 'more water' },
  sleep: { subject: 'Sleep was', higher: 'more sleep' },
  mood: { subject: 'Mood was', higher: 'a higher mood' },
  workout: { subject: 'Workout time was', higher: 'more workout time', presence: 'a workout' },
  sideEffect: {
    subject: 'Side effect ratings were',
    higher: 'stronger side effects',
    presence: 'a side effect',
  },
  nutrition: { subject: 'Calories were', higher: 'more calories' },
  protein: { subject: 'Protein was', higher: 'more protein' },
};

function getCovariatePhrases(covariate: Variable): CovariatePhrases {
  if (covariate.type === 'health') return PHRASES[covariate.measure];
  const presence = `${covariate.compoundName} logged`;
  return { presence, higher: `more ${presence}` };
}

function formatDifference(measure: HealthMeasure, difference: number, units: UnitSystem): string {
  const unit = getHealthUnit(measure, units);
  const size = roundToSignificantDigits(convertFromMetric(Math.abs(difference), unit), 2);
  return isRatedKind(measure) ? formatCount(size, 'point') : `${formatAmount(size)} ${unit.label}`;
}

/** Words a pattern neutrally. The detail adds day counts from 14 shared days and a size from 21. */
export function formatPattern(pattern: Pattern, units: UnitSystem): PatternText {
  const { threshold, upperDayCount, lowerDayCount, meanDifference } = splitPattern(pattern);
  const { presence, higher } = getCovariatePhrases(pattern.covariate);
  const condition = threshold === 0 && presence ? presence : higher;
  const direction = pattern.correlation > 0 ? 'higher' : 'lower';
  const headline = `${PHRASES[pattern.subject].subject} ${direction} on days with ${condition}.`;

  const dayCount = upperDayCount + lowerDayCount;
  if (dayCount < MIN_DAYS_FOR_COUNTS) {
    return { headline, detail: 'It’s early, so this may be chance.' };
  }
  const counts = `${formatCount(upperDayCount, 'such day')}, compared with ${formatCount(lowerDayCount, 'other')}.`;
  if (dayCount < MIN_DAYS_FOR_DIFFERENCE) return { headline, detail: `Based on ${counts}` };

  const difference = formatDifference(pattern.subject, meanDifference, units);
  return { headline, detail: `About ${difference} ${direction} on average over ${counts}` };
}
