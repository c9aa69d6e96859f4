import type { ChangeContext, ClockReading } from '@/models/change-context';
import { isAnswered } from '@/models/doses/dose-answers';
import { buildLogAllEntries, type LogAllEntry } from '@/models/doses/log-all';
import type { DueDose } from '@/models/protocol/due-doses';
import { rankSites } from '@/models/sites/site-rotation';
import { OverdrawError, type Overdraw } from '@/models/vials/overdraw-error';

import { readAnswersOn } from './dose-history-repository';
import { logDose, type NewDose } from './dose-log-repository';
import type { StoreReader } from '../engine/store-reader';
import type { Transaction } from '../engine/transaction';
import { readCompoundSummaries, readLastLogBySite } from './log-summary-repository';
import { readCurrentVials } from '../protocol/vial-repository';

/** Builds the entries for those of `doses` that are due today and still unanswered. */
export async function readLogAllEntries(
  reader: StoreReader,
  doses: readonly DueDose[],
  clock: ClockReading,
): Promise<LogAllEntry[]> {
  const [answers, currentVials, lastLogBySite, summaries] = await Promise.all([
    readAnswersOn(reader, clock.today),
    readCurrentVials(reader),
    readLastLogBySite(reader),
    readCompoundSummaries(reader),
  ]);
  return buildLogAllEntries(
    {
      openDoses: doses.filter((dose) => dose.dueDate === clock.today && !isAnswered(answers, dose)),
      currentVials,
      rankedSiteIds: rankSites(lastLogBySite, reader.settings.disabledSiteIds),
      lastLogs: [...summaries.values()].map((summary) => summary.lastLog),
    },
    clock,
  );
}

function toNewDose({ dose, vial, siteId }: LogAllEntry, takenAt: Date): NewDose {
  return {
    compoundId: dose.compound.id,
    dueDose: dose,
    amount: dose.schedule.doseAmount,
    takenAt: takenAt.toISOString(),
    vialId: vial?.id ?? null,
    siteId,
    note: null,
  };
}

/**
 * Logs each of `entries` as taken now.
 *
 * @throws OverdrawError listing every overdrawn vial, unless `allowOverdraw` is set.
 */
export async function logAllEntries(
  transaction: Transaction,
  { entries, allowOverdraw }: { entries: readonly LogAllEntry[]; allowOverdraw: boolean },
  context: ChangeContext,
): Promise<void> {
  const overdraws: Overdraw[] = [];
  for (const entry of entries) {
    try {
      await logDose(transaction, { ...toNewDose(entry, context.now), allowOverdraw }, context);
    } catch (error) {
      if (!(error instanceof OverdrawError)) throw error;
      overdraws.push(...error.overdraws);
    }
  }
  if (overdraws.length > 0) throw new OverdrawError(overdraws);
}
