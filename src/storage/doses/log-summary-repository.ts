import { indexById } from '@/models/collections';
import type { DoseLog, LatestLogs } from '@/models/doses/dose-log';
import { SITE_IDS, type SiteId } from '@/models/sites/site';
import type { LastLogBySite } from '@/models/sites/site-rotation';
import { addDays, shiftMonth, toLocalMonth } from '@/models/time/local-date';

import { readLogPage } from './dose-history-repository';
import type { StoreReader } from '../engine/store-reader';
import type { LogSummary } from '../engine/tables';
import type { RecordChanges } from '../engine/record-changes';
import type { Transaction } from '../engine/transaction';

function getCompoundSummaryId(compoundId: string): string {
  return `compound:${compoundId}`;
}

function getSiteSummaryId(siteId: SiteId): string {
  return `site:${siteId}`;
}

function listSummaryIds({ compoundId, siteId }: DoseLog): string[] {
  const compoundSummaryId = getCompoundSummaryId(compoundId);
  return siteId === null ? [compoundSummaryId] : [compoundSummaryId, getSiteSummaryId(siteId)];
}

function addToSummaries(summaries: Map<string, LogSummary>, logs: readonly DoseLog[]): void {
  for (const log of logs) {
    for (const id of listSummaryIds(log)) {
      const { logCount = 0, lastLog = log } = summaries.get(id) ?? {};
      const isLatest = log.takenAt >= lastLog.takenAt;
      summaries.set(id, { id, logCount: logCount + 1, lastLog: isLatest ? log : lastLog });
    }
  }
}

/** Reads each logged compound's log count and latest log, by compound id, without reading history. */
export async function readCompoundSummaries(reader: StoreReader): Promise<Map<string, LogSummary>> {
  const summaries = (await reader.readRecords('logSummaries')).filter(
    ({ id, lastLog }) => id === getCompoundSummaryId(lastLog.compoundId),
  );
  return new Map(summaries.map((summary) => [summary.lastLog.compoundId, summary]));
}

/** Reads the latest log at each site without reading history. */
export async function readLastLogBySite(reader: StoreReader): Promise<LastLogBySite> {
  const summaries = indexById(await reader.readRecords('logSummaries'));
  const lastLogs: LastLogBySite = {};
  for (const siteId of SITE_IDS) {
    const summary = summaries.get(getSiteSummaryId(siteId));
    if (summary) lastLogs[siteId] = summary.lastLog;
  }
  return lastLogs;
}

/** Starts at the month of the summary's last log, and stops once it has `limit` logs or all. */
async function readLatestLogs(
  reader: StoreReader,
  summaryId: string,
  limit: number,
): Promise<LatestLogs> {
  const summary = (await reader.readRecords('logSummaries')).find(({ id }) => id === summaryId);
  if (!summary) return { logs: [], logCount: 0 };
  // After westward travel, an earlier log can have a later local date than the last one.
  const lastMonth = toLocalMonth(addDays(summary.lastLog.localDate, 1));
  const { logs } = await readLogPage(reader, {
    isMatch: (log) => listSummaryIds(log).includes(summaryId),
    minimumCount: Math.min(limit, summary.logCount),
    beforeMonth: shiftMonth(lastMonth, 1),
  });
  return { logs: logs.slice(0, limit), logCount: summary.logCount };
}

export function readLatestCompoundLogs(
  reader: StoreReader,
  compoundId: string,
  limit: number,
): Promise<LatestLogs> {
  return readLatestLogs(reader, getCompoundSummaryId(compoundId), limit);
}

/** Includes the logs of archived and deleted compounds. */
export function readLatestSiteLogs(
  reader: StoreReader,
  siteId: SiteId,
  limit: number,
): Promise<LatestLogs> {
  return readLatestLogs(reader, getSiteSummaryId(siteId), limit);
}

export function rebuildLogSummaries(
  transaction: Transaction,
  allLogs: readonly DoseLog[],
): Promise<void> {
  const summaries = new Map<string, LogSummary>();
  addToSummaries(summaries, allLogs);
  return transaction.replaceTable('logSummaries', [...summaries.values()]);
}

/** `storedSummaries` holds the summaries from before the commit's new logs were added. */
async function removeFromSummaries(
  reader: StoreReader,
  summaries: Map<string, LogSummary>,
  storedSummaries: Map<string, LogSummary>,
  removedLogs: readonly DoseLog[],
): Promise<void> {
  for (const id of removedLogs.flatMap(listSummaryIds)) {
    const summary = summaries.get(id);
    if (summary && summary.logCount > 1)
      summaries.set(id, { ...summary, logCount: summary.logCount - 1 });
    else summaries.delete(id);
  }

  const removedIds = new Set(removedLogs.map((log) => log.id));
  for (const [id, summary] of summaries) {
    const isLastLogStale =
      removedIds.has(summary.lastLog.id) && summary.lastLog === storedSummaries.get(id)?.lastLog;
    if (!isLastLogStale) continue;
    const { logs } = await readLogPage(reader, {
      isMatch: (log) => listSummaryIds(log).includes(id),
      minimumCount: 1,
    });
    if (logs[0]) summaries.set(id, { ...summary, lastLog: logs[0] });
    else summaries.delete(id);
  }
}

/** Updates the summaries for changes that are already staged in `doseLogs`. */
export async function updateLogSummaries(
  transaction: Transaction,
  { remove = [], put = [] }: RecordChanges<DoseLog>,
): Promise<void> {
  const storedSummaries = await transaction.readRecords('logSummaries');
  const summaries = indexById(storedSummaries);
  addToSummaries(summaries, put);
  if (remove.length > 0) {
    await removeFromSummaries(transaction, summaries, indexById(storedSummaries), remove);
  }
  await transaction.replaceTable('logSummaries', [...summaries.values()]);
}
