import type { ClockReading } from '@/models/change-context';
import { toLocalDate } from '@/models/time/local-date';

const MS_PER_MINUTE = 60_000;

export function readClock(): ClockReading {
  const now = new Date();
  return { now, today: toLocalDate(now) };
}

export function getMsUntilNextMinute(time = Date.now()): number {
  return MS_PER_MINUTE - (time % MS_PER_MINUTE);
}
