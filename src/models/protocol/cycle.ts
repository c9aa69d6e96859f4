import { addDays, countDaysBetween, floorMod, type LocalDate } from '../time/local-date';
import type { Schedule } from './schedule';

export type CycleLength = { onDays: number; offDays: number };

export type CyclePosition = {
  phase: 'on' | 'off';
  /** Zero-based day within the phase. */
  dayIndex: number;
  /** The first day of the next phase, by this schedule row alone. */
  flipDate: LocalDate;
};

/** Returns `null` for a schedule that is always on. */
export function getCycleLength(schedule: Schedule): CycleLength | null {
  const onDays = schedule.cycleOnDays ?? (schedule.cycleOnWeeks ?? 0) * 7;
  const offDays = schedule.cycleOffDays ?? (schedule.cycleOffWeeks ?? 0) * 7;
  return onDays > 0 && offDays > 0 ? { onDays, offDays } : null;
}

/** Returns `null` for a schedule that is always on. */
export function getCyclePosition(schedule: Schedule, date: LocalDate): CyclePosition | null {
  const cycle = getCycleLength(schedule);
  if (!cycle) return null;
  const periodDays = cycle.onDays + cycle.offDays;
  const cycleDay = floorMod(countDaysBetween(schedule.cycleAnchor, date), periodDays);
  if (cycleDay < cycle.onDays) {
    return { phase: 'on', dayIndex: cycleDay, flipDate: addDays(date, cycle.onDays - cycleDay) };
  }
  return {
    phase: 'off',
    dayIndex: cycleDay - cycle.onDays,
    flipDate: addDays(date, periodDays - cycleDay),
  };
}

export function isOnPhase(schedule: Schedule, date: LocalDate): boolean {
  return getCyclePosition(schedule, date)?.phase !== 'off';
}

/** Formats a position as "Week 2, Day 3 of on-phase". */
export function formatCyclePosition({ phase, dayIndex }: CyclePosition): string {
  return `Week ${Math.floor(dayIndex / 7) + 1}, Day ${(dayIndex % 7) + 1} of ${phase}-phase`;
}
