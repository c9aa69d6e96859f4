import type { ClockReading } from '@/models/change-context';
import { getEarlierDate, getRangeFrom, getWeekRange } from '@/models/time/local-date';
import { listEarlierDoses } from '@/models/today/earlier-doses';
import { buildTodayView, type TodayView } from '@/models/today/today-view';

import { readDoseHistory } from './dose-history-repository';
import type { StoreReader } from './engine/store-reader';
import { readProtocol } from './protocol-repository';
import { readCurrentVials } from './vial-repository';

export async function readTodayView(reader: StoreReader, clock: ClockReading): Promise<TodayView> {
  const protocol = await readProtocol(reader);
  const earlierDoses = listEarlierDoses(protocol, clock);
  const firstDate = earlierDoses
    .map((dose) => dose.dueDate)
    .reduce(getEarlierDate, getWeekRange(clock.today).from);
  const [history, currentVials] = await Promise.all([
    readDoseHistory(reader, getRangeFrom(firstDate)),
    readCurrentVials(reader),
  ]);
  return buildTodayView({ protocol, history, currentVials, earlierDoses }, clock);
}
