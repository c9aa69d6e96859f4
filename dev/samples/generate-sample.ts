import { goalSchema } from '@/models/goals/goal';
import { INITIAL_SETTINGS } from '@/models/settings/settings';
import { SNAPSHOT_FORMAT, SNAPSHOT_VERSION, type Snapshot } from '@/models/snapshot/snapshot';
import { addDays, getLocalDate } from '@/models/time/local-date';

import { createRandom } from './random';
import { generateDoses } from './sample-doses';
import { generateHealthEntries } from './sample-health';
import { createSampleProtocol } from './sample-protocol';
import type { SampleSize } from './sample-size';

const PAST_DAY_COUNTS: Record<SampleSize, number> = { week: 7, year: 365, decade: 3653 };

const GOALS = [
  { id: 'dose-goal', kind: 'doseAdherence', targetPerWeek: 55 },
  { id: 'health-goal', kind: 'healthLogging', targetPerWeek: 30 },
];

/**
 * Generates a history that ends at `now`, with about 10 doses and 5 health entries a day. The same
 * arguments give the same snapshot in the same time zone. At every size the same doses are due
 * today, and the Semaglutide and BPC-157 doses are open.
 */
export function generateSample(size: SampleSize, now: Date, seed = 1): Snapshot {
  const random = createRandom(seed);
  const today = getLocalDate(now);
  const history = { from: addDays(today, -PAST_DAY_COUNTS[size]), to: today };
  const protocol = createSampleProtocol(history);
  const doses = generateDoses(protocol, history, now, random);

  return {
    format: SNAPSHOT_FORMAT,
    version: SNAPSHOT_VERSION,
    exportedAt: now.toISOString(),
    ...protocol,
    ...doses,
    healthEntries: generateHealthEntries(history, doses.doseLogs, random),
    goals: GOALS.map((goal) => goalSchema.parse({ ...goal, createdAt: history.from })),
    dailyNotes: [],
    settings: { ...INITIAL_SETTINGS, disclaimerAccepted: true, unitsChosen: true },
  };
}
