import type { ClockReading } from '@/models/change-context';
import { getEarlierDate, getRangeFrom, getWeekRange } from '@/models/time/local-date';
import { listEarlierDoses } from '@/models/today/earlier-doses';
import { buildTodayView, type TodayView } from '@/models/today/today-view';

import { readDoseHistory } from '../doses/dose-history-repository';
import type { StoreReader } from '../engine/store-reader';
import { readProtocol } from '../protocol/protocol-repository';
import { readCurrentVials } from '../protocol/vial-repository';

export async function readTodayView(reader: StoreReader, clock: ClockReading): Promise<TodayView> {
  const weekStart = getWeekRange(clock.today).from;
  const [protocol, currentVials, weekHistory] = await Promise.all([
    readProtocol(reader),
    readCurrentVials(reader),
    readDoseHistory(reader, getRangeFrom(weekStart)),
  ]);
  const earlierDoses = listEarlierDoses(protocol, clock);
  const firstDate = earlierDoses.map((dose) => dose.dueDate).reduce(getEarlierDate, weekStart);
  const history =
    firstDate === weekStart ? weekHistory : await readDoseHistory(reader, getRangeFrom(firstDate));
  return buildTodayView({ protocol, history, currentVials, earlierDoses }, clock);
}
