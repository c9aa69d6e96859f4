import type { ClockReading } from '@/models/change-context';
import { MS_PER_MINUTE, getLocalDate } from '@/models/time/local-date';

export function readClock(): ClockReading {
  const now = new Date();
  return { now, today: getLocalDate(now) };
}

export function getMsUntilNextMinute(time = Date.now()): number {
  return MS_PER_MINUTE - (time % MS_PER_MINUTE);
}
