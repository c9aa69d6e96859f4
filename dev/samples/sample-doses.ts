import { addMinutes } from 'date-fns/addMinutes';

import { indexById, sortBy } from '@/models/collections';
import type { DoseLog } from '@/models/doses/dose-log';
import type { DoseSkip } from '@/models/doses/dose-skip';
import { getDueInstant, iterateDueDoses } from '@/models/protocol/due-doses';
import type { Protocol } from '@/models/protocol/protocol';
import { rankSites, type LastLogBySite } from '@/models/sites/site-rotation';
import type { SnapshotLists } from '@/models/snapshot/snapshot';
import { listDates, toInstant, type DateRange } from '@/models/time/local-date';

import { AS_NEEDED_DOSE, COMPOUND_TEMPLATES } from './compound-templates';
import type { Random } from './random';
import { assignVials } from './sample-vials';

const MISS_PROBABILITY = 0.02;
const SKIP_PROBABILITY = 0.015;
const AS_NEEDED_PROBABILITY = 0.2;
/** An injection goes to one of this many longest-rested sites. */
const SITE_CHOICE_COUNT = 3;

type LogFields = Pick<DoseLog, 'compoundId' | 'amount' | 'takenAt' | 'localDate'> &
  Partial<DoseLog>;

function createLog(fields: LogFields, random: Random): DoseLog {
  return {
    id: random.createId(),
    vialId: null,
    scheduleId: null,
    siteId: null,
    seriesId: null,
    dueDate: null,
    drawnAmount: 0,
    recountIndex: 0,
    note: null,
    ...fields,
  };
}

function addJitter(instant: Date, random: Random): Date {
  return addMinutes(instant, random.drawInteger(-15, 40));
}

function answerDueDoses(
  protocol: Protocol,
  history: DateRange,
  now: Date,
  random: Random,
): { scheduledLogs: DoseLog[]; doseSkips: DoseSkip[] } {
  const scheduledLogs: DoseLog[] = [];
  const doseSkips: DoseSkip[] = [];
  for (const dose of iterateDueDoses(protocol, history)) {
    const { compound, schedule, dueDate } = dose;
    const answeredAt = addJitter(getDueInstant(dose), random);
    // Today's injections stay open at any hour, so that there is always a dose to log.
    const isOpen = answeredAt > now || (dueDate === history.to && compound.route === 'injection');
    if (isOpen || random.drawBoolean(MISS_PROBABILITY)) continue;

    const answer = { compoundId: compound.id, seriesId: schedule.seriesId, dueDate };
    if (random.drawBoolean(SKIP_PROBABILITY)) {
      doseSkips.push({ ...answer, id: random.createId(), skippedAt: answeredAt.toISOString() });
      continue;
    }
    const fields = {
      ...answer,
      scheduleId: schedule.id,
      amount: schedule.doseAmount,
      takenAt: answeredAt.toISOString(),
      localDate: dueDate,
    };
    scheduledLogs.push(createLog(fields, random));
  }
  return { scheduledLogs, doseSkips };
}

function generateAsNeededLogs(history: DateRange, random: Random): DoseLog[] {
  const { compoundId, amount, timeOfDay } = AS_NEEDED_DOSE;
  return listDates(history)
    .filter((date) => date < history.to && random.drawBoolean(AS_NEEDED_PROBABILITY))
    .map((localDate) => {
      const takenAt = addJitter(toInstant(localDate, timeOfDay), random).toISOString();
      return createLog({ compoundId, amount, takenAt, localDate }, random);
    });
}

/** Sets `siteId` in place on the injections in `doseLogs`, which must be in time order. */
function assignSites(protocol: Protocol, doseLogs: DoseLog[], random: Random): void {
  const compoundsById = indexById(protocol.compounds);
  const lastLogs: LastLogBySite = {};
  for (const log of doseLogs) {
    if (compoundsById.get(log.compoundId)?.route !== 'injection') continue;
    log.siteId = random.drawItem(rankSites(lastLogs, []).slice(0, SITE_CHOICE_COUNT));
    lastLogs[log.siteId] = log;
  }
}

export function generateDoses(
  protocol: Protocol,
  history: DateRange,
  now: Date,
  random: Random,
): Pick<SnapshotLists, 'doseLogs' | 'doseSkips' | 'vials'> {
  const { scheduledLogs, doseSkips } = answerDueDoses(protocol, history, now, random);
  const doseLogs = sortBy(
    [...scheduledLogs, ...generateAsNeededLogs(history, random)],
    (log) => log.takenAt,
  );
  assignSites(protocol, doseLogs, random);
  const vials = COMPOUND_TEMPLATES.flatMap((template) =>
    assignVials(template, doseLogs, history.from, random),
  );
  return { doseLogs, doseSkips, vials };
}
