import type { DoseLog } from '../doses/dose-log';
import type { Vial } from '../vials/vial';
import type { VialForecast } from '../vials/vial-forecast';

/** The latest logs of a compound, latest first, and the number of all of its logs. */
export type CompoundLogs = { logs: DoseLog[]; logCount: number };

export type CompoundVials = {
  vialInUse: Vial | null;
  forecast: VialForecast | null;
  spareVials: Vial[];
};

export type CompoundView = CompoundLogs & CompoundVials;
