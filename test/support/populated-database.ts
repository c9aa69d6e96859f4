import { ROOT_KEYS } from '@/storage/engine/keys';

import {
  makeCompound,
  makeDoseLog,
  makeHealthEntry,
  makeRoutine,
  makeSchedule,
  makeSnapshot,
  makeStack,
  makeVial,
} from './builders';
import type { MemoryStore } from './memory-store';
import { openTestDatabase } from './test-database';

/** One compound with every kind of reference, and a log in December 2026 and in January 2027. */
export function makePopulatedSnapshot() {
  const links = { vialId: 'vial-a', scheduleId: 'schedule-a', drawnAmount: 0.25 };
  return makeSnapshot({
    compounds: [makeCompound()],
    vials: [makeVial({ openedAt: '2026-12-01', remainingAmount: 9.5 })],
    routines: [makeRoutine()],
    schedules: [makeSchedule({ routineId: 'routine-a' })],
    stacks: [makeStack()],
    doseLogs: [
      makeDoseLog({ id: 'log-december', takenAt: '2026-12-20T08:00:00Z', ...links }),
      makeDoseLog({ id: 'log-january', takenAt: '2027-01-06T08:00:00Z', ...links }),
    ],
    healthEntries: [makeHealthEntry({ id: 'weight-a' })],
  });
}

export function openPopulatedDatabase() {
  return openTestDatabase(makePopulatedSnapshot());
}

export function findCurrentRootKey(store: MemoryStore) {
  const getRevision = (key: string) => JSON.parse(store.entries.get(key)!).revision;
  return [...ROOT_KEYS].sort((first, second) => getRevision(second) - getRevision(first))[0]!;
}

/** Returns the most recently written key that ends with `suffix`. */
export function findNewestKey(store: MemoryStore, suffix: string) {
  return [...store.entries.keys()].findLast((key) => key.endsWith(suffix))!;
}

export function truncateValue(store: MemoryStore, key: string) {
  store.entries.set(key, store.entries.get(key)!.slice(0, -1));
}
