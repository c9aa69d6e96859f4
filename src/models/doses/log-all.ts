import type { ClockReading } from '../change-context';
import { groupBy } from '../collections';
import { getDueInstant, type DueDose } from '../protocol/due-doses';
import { getSiteLabel, type SiteId } from '../sites/site';
import { formatClockTime, formatTimeOfDay } from '../time/format-date';
import { formatDoseVolume } from '../vials/dose-volume';
import { findVialInUse, isOpenedBy, type Vial } from '../vials/vial';
import type { AgendaDose } from './agenda';
import type { DoseLog } from './dose-log';

export type LogAllRequest = { title: string; doses: readonly DueDose[] };

/** A dose as "Log all" shows and records it. */
export type LogAllEntry = {
  dose: DueDose;
  vial: Vial | null;
  /** `null` for other routes, and for an injection once every enabled site is assigned. */
  siteId: SiteId | null;
  /** The compound's latest log, if it was taken today. */
  todayLog: DoseLog | null;
};

type LogAllSources = {
  /** In time order. */
  openDoses: readonly DueDose[];
  currentVials: readonly Vial[];
  rankedSiteIds: readonly SiteId[];
  /** The latest log of each compound. */
  lastLogs: readonly DoseLog[];
};

/** A single open dose is logged from its own row. */
export function canLogAll(doses: readonly AgendaDose[]): boolean {
  return doses.filter((dose) => dose.status === 'open').length > 1;
}

/** Selects each compound's latest dose that is due by `now`, or else its earliest one. */
function selectDosePerCompound(openDoses: readonly DueDose[], now: Date): DueDose[] {
  return [...groupBy(openDoses, (dose) => dose.compound.id).values()].map(
    (doses) => doses.filter((dose) => getDueInstant(dose) <= now).at(-1) ?? doses[0]!,
  );
}

export function buildLogAllEntries(
  { openDoses, currentVials, rankedSiteIds, lastLogs }: LogAllSources,
  { now, today }: ClockReading,
): LogAllEntry[] {
  const doses = selectDosePerCompound(openDoses, now);
  const injections = doses.filter((dose) => dose.compound.route === 'injection');
  const siteIdsByDose = new Map(injections.map((dose, index) => [dose, rankedSiteIds[index]]));
  const openedVials = currentVials.filter((vial) => isOpenedBy(vial, today));
  const todayLogs = lastLogs.filter((log) => log.localDate === today);
  return doses.map((dose) => ({
    dose,
    vial: findVialInUse(openedVials, dose.compound.id) ?? null,
    siteId: siteIdsByDose.get(dose) ?? null,
    todayLog: todayLogs.find((log) => log.compoundId === dose.compound.id) ?? null,
  }));
}

/** The volume, the site, the due time and an earlier log of today, one per line. */
export function formatLogAllEntry({ dose, vial, siteId, todayLog }: LogAllEntry): string {
  const { compound, schedule } = dose;
  // An empty vial gives no volume, because its replacement may be mixed differently.
  const concentrationPerMl = vial?.status === 'active' ? vial.concentrationPerMl : null;
  const lines = [
    formatDoseVolume(schedule.doseAmount, compound, concentrationPerMl),
    compound.route === 'injection' && (siteId ? getSiteLabel(siteId) : 'No site'),
    `Due ${formatTimeOfDay(schedule.timeOfDay)}`,
    todayLog && `Last logged today, ${formatClockTime(todayLog.takenAt)}`,
  ];
  return lines.filter(Boolean).join('\n');
}
