import type { TimedDose } from '@/models/levels/level-curve';
import { MS_PER_HOUR } from '@/models/time/local-date';

/** The definition of the level, term by term: the reference for tests and benchmarks. */
export function sumLevelDirectly(doses: readonly TimedDose[], halfLifeHours: number, time: number) {
  const halfLifeMs = halfLifeHours * MS_PER_HOUR;
  let level = 0;
  for (const dose of doses) {
    if (dose.time <= time) level += dose.amount * 0.5 ** ((time - dose.time) / halfLifeMs);
  }
  return level;
}
