import type { LatestLogs } from '../doses/dose-log';
import type { Compound } from '../protocol/compound';
import type { Protocol } from '../protocol/protocol';
import type { Vial } from '../vials/vial';
import type { VialForecast } from '../vials/vial-forecast';

// Each view holds the compound as read with its amounts, so a cached view keeps the matching unit.

/** The latest logs of a compound, latest first, and the number of all of its logs. */
export type CompoundLogs = LatestLogs & { compound: Compound };

export type CompoundVials = {
  vialInUse: Vial | null;
  forecast: VialForecast | null;
  spareVials: Vial[];
};

export type CompoundView = CompoundLogs & CompoundVials;

export type CompoundListView = { protocol: Protocol; currentVials: Vial[] };
