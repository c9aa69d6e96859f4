import { buildAgendas, type DayAgenda } from '@/models/doses/agenda';
import type { HealthEntry } from '@/models/health/health-entry';
import { getSparklineRange } from '@/models/health/trend';
import type { LocalDate } from '@/models/time/local-date';

import { readDoseHistory } from '../doses/dose-history-repository';
import type { StoreReader } from '../engine/store-reader';
import { readProtocol } from '../protocol/protocol-repository';

export type DayView = {
  agenda: DayAgenda;
  /** The entries of the sparkline range, which ends on the viewed date. */
  recentEntries: HealthEntry[];
};

export async function readDayView(
  reader: StoreReader,
  date: LocalDate,
  today: LocalDate,
): Promise<DayView> {
  const range = { from: date, to: date };
  const [protocol, history, recentEntries] = await Promise.all([
    readProtocol(reader),
    readDoseHistory(reader, range),
    reader.readRange('healthEntries', getSparklineRange(date)),
  ]);
  return { agenda: buildAgendas(protocol, history, range, today)[0]!, recentEntries };
}
