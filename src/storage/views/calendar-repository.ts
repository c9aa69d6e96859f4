import { buildCalendarMonth, type CalendarMonth } from '@/models/calendar/calendar-month';
import { getMonthRange, type LocalDate, type LocalMonth } from '@/models/time/local-date';

import { readDoseHistory } from '../doses/dose-history-repository';
import type { StoreReader } from '../engine/store-reader';
import { readProtocol } from '../protocol/protocol-repository';

export async function readCalendarMonth(
  reader: StoreReader,
  month: LocalMonth,
  today: LocalDate,
): Promise<CalendarMonth> {
  const [protocol, history] = await Promise.all([
    readProtocol(reader),
    readDoseHistory(reader, getMonthRange(month)),
  ]);
  return buildCalendarMonth(protocol, history, month, today);
}
