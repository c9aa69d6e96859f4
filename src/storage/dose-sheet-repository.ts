import type { ClockReading } from '@/models/change-context';
import { isAnswered } from '@/models/doses/dose-answers';
import type { DoseLog } from '@/models/doses/dose-log';
import type { DoseSheetData, DoseSheetRequest } from '@/models/doses/dose-sheet';
import { findNextDose, findPreviousDose } from '@/models/protocol/adjacent-doses';
import { getDueInstant, type DueDose } from '@/models/protocol/due-doses';
import type { Protocol } from '@/models/protocol/protocol';
import { isScheduleInEffect } from '@/models/protocol/schedule';
import { suggestSite } from '@/models/sites/site-rotation';
import { toInstant, toLocalDate, toTimeOfDay, type LocalDate } from '@/models/time/local-date';
import type { Vial } from '@/models/vials/vial';

import { readAnswersOn } from './dose-history-repository';
import type { StoreReader } from './engine/store-reader';
import { readCompoundSummaries, readLastLogBySite } from './log-summary-repository';
import { readCompound, readProtocol } from './protocol-repository';
import { readCurrentVials, readVial } from './vial-repository';

type DoseSubject = Pick<DoseSheetData, 'dueDose' | 'log' | 'skip'> & { compoundId: string };

async function readSubject(reader: StoreReader, request: DoseSheetRequest): Promise<DoseSubject> {
  switch (request.kind) {
    case 'extra':
      return { compoundId: request.compoundId, dueDose: null, log: null, skip: null };
    case 'edit':
      return { compoundId: request.log.compoundId, dueDose: null, log: request.log, skip: null };
    case 'due': {
      const { dose } = request;
      const { logs, skips } = await readAnswersOn(reader, dose.dueDate);
      return {
        compoundId: dose.compound.id,
        dueDose: dose,
        log: logs.get(dose.key) ?? null,
        skip: skips.get(dose.key) ?? null,
      };
    }
  }
}

async function readVialChoices(
  reader: StoreReader,
  compoundId: string,
  log: DoseLog | null,
): Promise<Vial[]> {
  const vials = (await readCurrentVials(reader)).filter((vial) => vial.compoundId === compoundId);
  if (!log?.vialId || vials.some((vial) => vial.id === log.vialId)) return vials;
  return [await readVial(reader, log.vialId), ...vials];
}

function getInitialInstant(request: DoseSheetRequest, { now, today }: ClockReading): Date {
  if (request.kind === 'edit' || !request.backDate || request.backDate >= today) return now;
  const time = request.kind === 'due' ? request.dose.schedule.timeOfDay : toTimeOfDay(now);
  return toInstant(request.backDate, time);
}

/** Returns the compound's scheduled amount on `date`, unless it has none or several. */
function findScheduledAmount(
  protocol: Protocol,
  compoundId: string,
  date: LocalDate,
): number | undefined {
  const amounts = protocol.schedules
    .filter((schedule) => schedule.compoundId === compoundId && isScheduleInEffect(schedule, date))
    .map((schedule) => schedule.doseAmount);
  return new Set(amounts).size === 1 ? amounts[0] : undefined;
}

export async function readDoseSheetData(
  reader: StoreReader,
  request: DoseSheetRequest,
  clock: ClockReading,
): Promise<DoseSheetData> {
  const { compoundId, dueDose, log, skip } = await readSubject(reader, request);
  const [compound, protocol, vials, summaries, lastLogBySite] = await Promise.all([
    readCompound(reader, compoundId),
    readProtocol(reader),
    readVialChoices(reader, compoundId, log),
    readCompoundSummaries(reader),
    readLastLogBySite(reader),
  ]);
  const { disabledSiteIds } = reader.settings;
  const lastLog = summaries.get(compoundId)?.lastLog ?? null;
  const instant = getInitialInstant(request, clock);
  return {
    compound,
    dueDose,
    log,
    skip,
    initialAmount:
      log?.amount ??
      dueDose?.schedule.doseAmount ??
      findScheduledAmount(protocol, compoundId, toLocalDate(instant)) ??
      lastLog?.amount ??
      null,
    initialTakenAt: log?.takenAt ?? instant.toISOString(),
    lastLog,
    vials,
    lastLogBySite,
    disabledSiteIds,
    suggestedSiteId:
      compound.route === 'injection' ? suggestSite(lastLogBySite, disabledSiteIds) : null,
  };
}

/** Of the due doses just before and just after `instant`, reads the closer one that is unanswered. */
export async function readNearestOpenDose(
  reader: StoreReader,
  compoundId: string,
  instant: Date,
): Promise<DueDose | null> {
  const protocol = await readProtocol(reader);
  const getDistance = (dose: DueDose): number =>
    Math.abs(getDueInstant(dose).getTime() - instant.getTime());
  const doses = [
    findPreviousDose(protocol, compoundId, instant),
    findNextDose(protocol, compoundId, instant),
  ]
    .filter((dose) => dose !== undefined)
    .sort((first, second) => getDistance(first) - getDistance(second));
  for (const dose of doses) {
    if (!isAnswered(await readAnswersOn(reader, dose.dueDate), dose)) return dose;
  }
  return null;
}
