import type { Compound } from '../protocol/compound';
import type { DueDose } from '../protocol/due-doses';
import type { SiteId } from '../sites/site';
import type { LastLogBySite } from '../sites/site-rotation';
import type { LocalDate } from '../time/local-date';
import type { Vial } from '../vials/vial';
import type { DoseLog } from './dose-log';
import type { DoseSkip } from './dose-skip';

/** `backDate` prefills a past date; without it, or with a later date, the time is now. */
export type DoseSheetRequest =
  | { kind: 'due'; dose: DueDose; backDate?: LocalDate }
  | { kind: 'extra'; compoundId: string; backDate?: LocalDate }
  | { kind: 'edit'; log: DoseLog };

/** The open dose that a log made off the schedule can answer. */
export type OpenDoseOffer = {
  dose: DueDose;
  /** True if the log answers `dose` unless the user declines: Today lists it as open at that time. */
  isDefault: boolean;
};

/** Everything the dose sheet shows, read from the store when it opens. */
export type DoseSheetData = {
  compound: Compound;
  dueDose: DueDose | null;
  /** The log being edited. A due dose that is already logged opens its log. */
  log: DoseLog | null;
  skip: DoseSkip | null;
  /** For a new log without `dueDose`, the offer at `initialTakenAt`. */
  initialOffer: OpenDoseOffer | null;
  initialAmount: number | null;
  initialTakenAt: string;
  /** The compound's latest log. */
  lastLog: DoseLog | null;
  /** The vials to choose from: the one in use, the spares, and the one that `log` drew from. */
  vials: Vial[];
  lastLogBySite: LastLogBySite;
  disabledSiteIds: SiteId[];
  suggestedSiteId: SiteId | null;
};
