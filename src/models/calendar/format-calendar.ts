import { formatCyclePosition } from '../protocol/cycle';
import { formatCount, joinDetails } from '../text';
import { formatDay, formatLongDay } from '../time/format-date';
import { addDays, countDaysBetween, type LocalDate } from '../time/local-date';
import type { CalendarMonth, LaneDay } from './calendar-month';
import type { CycleSummary, PhaseChange } from './compound-phase';

export const PHASE_LABELS = { on: 'On-phase', off: 'Off-phase' } as const;

const DAY_CLAUSES: { label: string; isMatch: (day: LaneDay) => boolean }[] = [
  { label: 'On-phase starts', isMatch: (day) => day.isFlip && day.phase === 'on' },
  { label: 'Off-phase starts', isMatch: (day) => day.isFlip && day.phase === 'off' },
  { label: 'On-phase', isMatch: (day) => !day.isFlip && day.hasCycle && day.phase === 'on' },
  { label: 'Off-phase', isMatch: (day) => !day.isFlip && day.phase === 'off' },
  { label: 'Missed', isMatch: (day) => day.statuses.includes('missed') },
  { label: 'Skipped', isMatch: (day) => day.statuses.includes('skipped') },
  {
    label: 'Due',
    isMatch: (day) => day.statuses.includes('open') || day.statuses.includes('planned'),
  },
  { label: 'Logged', isMatch: (day) => day.statuses.includes('logged') },
];

/** "Tuesday, January 19. On-phase starts: Zinc. Off-phase: Iron. Due: Zinc" */
export function formatDayLabel({ dates, lanes, today }: CalendarMonth, dayIndex: number): string {
  const date = dates[dayIndex]!;
  const clauses = DAY_CLAUSES.flatMap(({ label, isMatch }) => {
    const names = lanes
      .filter(({ days }) => isMatch(days[dayIndex]!))
      .map(({ compound }) => compound.name);
    return names.length > 0 ? `${label}: ${names.join(', ')}` : [];
  });
  const dateText = `${formatLongDay(date, today)}${date === today ? ', today' : ''}`;
  return `${dateText}. ${clauses.join('. ') || 'Nothing due'}`;
}

/** "Off-phase starts Jan 19 · in 12 days" or "Ends Jan 18" */
export function formatPhaseChange({ date, phase }: PhaseChange, today: LocalDate): string {
  if (phase === null) return `Ends ${formatDay(addDays(date, -1), today)}`;
  const dayCount = countDaysBetween(today, date);
  return joinDetails(
    `${PHASE_LABELS[phase]} starts ${formatDay(date, today)}`,
    dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`,
  );
}

/** The current phase and the next change, one per line. Empty for a paused compound. */
export function formatCycleSummary(
  { phase, position, nextChange }: CycleSummary,
  today: LocalDate,
): string {
  const phaseText = position ? formatCyclePosition(position) : phase && PHASE_LABELS[phase];
  const changeText = nextChange && formatPhaseChange(nextChange, today);
  return [phaseText, changeText].filter(Boolean).join('\n');
}
