import type { Snapshot } from '@/models/snapshot/snapshot';

import { makeCompound, makeSchedule, makeSnapshot, makeVial } from './builders';

/** Compound A with a full 10 mg vial and 0.25 mg due daily at 08:00 from 2027-01-01. */
export function makeDailyDoseSnapshot(overrides: Partial<Snapshot> = {}) {
  return makeSnapshot({
    compounds: [makeCompound()],
    vials: [makeVial()],
    schedules: [makeSchedule()],
    ...overrides,
  });
}
