import type { ClockReading } from '@/models/change-context';
import { isAnswered } from '@/models/doses/dose-answers';
import type { DoseLog } from '@/models/doses/dose-log';
import type { DoseSheetData, DoseSheetRequest, OpenDoseOffer } from '@/models/doses/dose-sheet';
import { findNextDose, findPreviousDose } from '@/models/protocol/adjacent-doses';
import { getDueInstant, listDueDoses, type DueDose } from '@/models/protocol/due-doses';
import { filterByCompound, type Protocol } from '@/models/protocol/protocol';
import { isScheduleInEffect } from '@/models/protocol/schedule';
import { suggestSite } from '@/models/sites/site-rotation';
import { toInstant, getLocalDate, toTimeOfDay, type LocalDate } from '@/models/time/local-date';
import { listEarlierDoses } from '@/models/today/earlier-doses';
import type { Vial } from '@/models/vials/vial';

import { readAnswersOn } from './dose-history-repository';
import type { StoreReader } from '../engine/store-reader';
import { readCompoundSummaries, readLastLogBySite } from './log-summary-repository';
import { readCompound, readProtocol } from '../protocol/protocol-repository';
import { readCurrentVials, readVial } from '../protocol/vial-repository';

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

async function readOpenDoses(
  reader: StoreReader,
  doses: (DueDose | undefined)[],
): Promise<DueDose[]> {
  const openDoses: DueDose[] = [];
  for (const dose of doses) {
    if (dose && !isAnswered(await readAnswersOn(reader, dose.dueDate), dose)) openDoses.push(dose);
  }
  return openDoses;
}

/**
 * Reads the unanswered dose closest to `instant`, among those due on its date and the ones just
 * before and after it. A later day's dose is offered only when that date has no open dose.
 */
export async function readOpenDoseOffer(
  reader: StoreReader,
  compoundId: string,
  instant: Date,
): Promise<OpenDoseOffer | null> {
  const protocol = filterByCompound(await readProtocol(reader), compoundId);
  const date = getLocalDate(instant);
  const candidates = await readOpenDoses(reader, [
    findPreviousDose(protocol, compoundId, instant),
    ...listDueDoses(protocol, { from: date, to: date }),
    findNextDose(protocol, compoundId, instant),
  ]);
  const hasOpenDoseOnDate = candidates.some(({ dueDate }) => dueDate === date);
  const getDistance = (dose: DueDose): number =>
    Math.abs(getDueInstant(dose).getTime() - instant.getTime());
  const [dose] = candidates
    .filter(({ dueDate }) => dueDate <= date || !hasOpenDoseOnDate)
    .sort((first, second) => getDistance(first) - getDistance(second));
  if (!dose) return null;

  const earlierDoses = listEarlierDoses(protocol, { now: instant, today: date });
  return {
    dose,
    isDefault: dose.dueDate === date || earlierDoses.some(({ key }) => key === dose.key),
  };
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
  const initialOffer =
    request.kind === 'extra' ? await readOpenDoseOffer(reader, compoundId, instant) : null;
  const answeredDose = initialOffer?.isDefault ? initialOffer.dose : dueDose;
  return {
    compound,
    dueDose,
    log,
    skip,
    initialOffer,
    initialAmount:
      log?.amount ??
      answeredDose?.schedule.doseAmount ??
      findScheduledAmount(protocol, compoundId, getLocalDate(instant)) ??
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
