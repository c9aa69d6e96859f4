import { formatQuantity, type DoseUnit } from '../amounts/dose-unit';
import { formatCount, joinDetails } from '../text';
import { formatDateRange, formatDay, formatTimeOfDay, formatWeekday } from '../time/format-date';
import type { LocalDate } from '../time/local-date';
import { getCycleLength } from './cycle';
import type { FrequencyRule } from './frequency';
import type { Schedule } from './schedule';

/** "Daily", "Every 3 days", "Every Monday", "Mon, Thu" or "Mon–Fri" */
export function formatFrequency({ frequency, intervalDays, weekdays }: FrequencyRule): string {
  if (frequency === 'everyNDays' && intervalDays !== 1) return `Every ${intervalDays} days`;
  if (frequency !== 'weekdays' || weekdays === null || weekdays.length === 7) return 'Daily';
  if (weekdays.length === 1) return `Every ${formatWeekday(weekdays[0]!, 'long')}`;

  const sortedDays = [...weekdays].sort((first, second) => first - second);
  const names = sortedDays.map((weekday) => formatWeekday(weekday));
  const isRange =
    names.length > 2 && Math.max(...weekdays) - Math.min(...weekdays) === names.length - 1;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

/** "4 weeks on, 2 off" or "10 days on, 20 off"; `null` for a schedule that is always on. */
export function formatCycle(schedule: Schedule): string | null {
  const cycle = getCycleLength(schedule);
  if (!cycle) return null;
  return schedule.cycleOnDays === null && schedule.cycleOffDays === null
    ? `${formatCount(cycle.onDays / 7, 'week')} on, ${cycle.offDays / 7} off`
    : `${formatCount(cycle.onDays, 'day')} on, ${cycle.offDays} off`;
}

/** "Daily at 8:00 AM" */
export function formatTiming(schedule: Schedule): string {
  return `${formatFrequency(schedule)} at ${formatTimeOfDay(schedule.timeOfDay)}`;
}

/** "0.25 mg · Daily at 8:00 AM" */
export function formatSchedule(schedule: Schedule, doseUnit: DoseUnit): string {
  return joinDetails(formatQuantity(schedule.doseAmount, doseUnit), formatTiming(schedule));
}

/** "Mar 2 – Mar 8", "Since Mar 2" or "From Mar 2" */
export function formatScheduleDates({ startDate, endDate }: Schedule, today: LocalDate): string {
  if (endDate === startDate) return formatDay(startDate, today);
  if (endDate !== null) return formatDateRange({ from: startDate, to: endDate }, today);
  return `${startDate < today ? 'Since' : 'From'} ${formatDay(startDate, today)}`;
}

/** "0.5 mg from Mar 2" */
export function formatDoseStep(step: Schedule, doseUnit: DoseUnit, today: LocalDate): string {
  return `${formatQuantity(step.doseAmount, doseUnit)} from ${formatDay(step.startDate, today)}`;
}
