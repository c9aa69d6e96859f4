import type { ChangeContext } from '@/models/change-context';
import type { DoseLog } from '@/models/doses/dose-log';
import { goalSchema, type Goal } from '@/models/goals/goal';
import { healthEntrySchema, type HealthEntry } from '@/models/health/health-entry';
import { compoundSchema, type Compound } from '@/models/protocol/compound';
import type { Protocol } from '@/models/protocol/protocol';
import { routineSchema, type Routine } from '@/models/protocol/routine';
import { scheduleRowSchema, type Schedule } from '@/models/protocol/schedule';
import type { Stack } from '@/models/protocol/stack';
import { INITIAL_SETTINGS, type Settings } from '@/models/settings/settings';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { getLocalDate } from '@/models/time/local-date';
import { vialSchema, type Vial } from '@/models/vials/vial';

let lastId = 0;

export function createTestId() {
  lastId += 1;
  return `id-${lastId}`;
}

/** `now` without an offset is a wall-clock time in the test's time zone. */
export function makeContext(now: string | Date = '2027-01-07T09:00'): ChangeContext {
  return { now: new Date(now), today: getLocalDate(new Date(now)), createId: createTestId };
}

export function makeCompound(overrides: Partial<Compound> = {}) {
  return compoundSchema.parse({
    id: 'compound-a',
    name: 'Compound A',
    isCustom: true,
    halfLifeHours: 24,
    doseUnit: 'mg',
    route: 'injection',
    color: 'teal',
    ...overrides,
  });
}

export function makeVial(overrides: Partial<Vial> = {}) {
  const totalAmount = overrides.totalAmount ?? 10;
  return vialSchema.parse({
    id: 'vial-a',
    compoundId: 'compound-a',
    totalAmount,
    remainingAmount: totalAmount,
    openedAt: '2027-01-01',
    status: 'active',
    isInUse: true,
    ...overrides,
  });
}

export function makeSchedule(overrides: Partial<Schedule> = {}) {
  return scheduleRowSchema.parse({
    id: 'schedule-a',
    compoundId: 'compound-a',
    doseAmount: 0.25,
    timeOfDay: '08:00',
    frequency: 'daily',
    startDate: '2027-01-01',
    ...overrides,
  });
}

export function makeRoutine(overrides: Partial<Routine> = {}) {
  return routineSchema.parse({ id: 'routine-a', name: 'Morning', sortOrder: 0, ...overrides });
}

export function makeStack(overrides: Partial<Stack> = {}): Stack {
  return {
    id: 'stack-a',
    name: 'Stack A',
    compoundIds: ['compound-a'],
    active: true,
    ...overrides,
  };
}

/** With a `scheduleId`, the log answers that schedule's dose on its own date unless overridden. */
export function makeDoseLog(overrides: Partial<DoseLog> = {}): DoseLog {
  const takenAt = new Date(overrides.takenAt ?? '2027-01-06T08:00:00Z');
  const { scheduleId = null, localDate = getLocalDate(takenAt) } = overrides;
  return {
    id: createTestId(),
    compoundId: 'compound-a',
    vialId: null,
    scheduleId,
    amount: 0.25,
    siteId: null,
    localDate,
    seriesId: scheduleId,
    dueDate: scheduleId ? localDate : null,
    drawnAmount: 0,
    recountIndex: 0,
    note: null,
    ...overrides,
    takenAt: takenAt.toISOString(),
  };
}

export function makeHealthEntry(overrides: Partial<HealthEntry> = {}) {
  return healthEntrySchema.parse({
    id: createTestId(),
    date: '2027-01-07',
    kind: 'weight',
    value: 80,
    ...overrides,
  });
}

export function makeGoal(overrides: Partial<Goal> = {}) {
  return goalSchema.parse({
    id: 'goal-a',
    kind: 'doseAdherence',
    targetPerWeek: 7,
    createdAt: '2027-01-04',
    ...overrides,
  });
}

export function makeSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...INITIAL_SETTINGS, disclaimerAccepted: true, unitsChosen: true, ...overrides };
}

/** Defaults to Compound A, due daily at 08:00. */
export function makeProtocol(overrides: Partial<Protocol> = {}): Protocol {
  return {
    compounds: [makeCompound()],
    schedules: [makeSchedule()],
    routines: [],
    stacks: [],
    ...overrides,
  };
}

/** Defaults to a user who finished the first launch and has no records. */
export function makeSnapshot(overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    format: 'ebbline',
    version: 1,
    exportedAt: '2027-01-07T09:00:00.000Z',
    compounds: [],
    vials: [],
    schedules: [],
    routines: [],
    stacks: [],
    doseLogs: [],
    doseSkips: [],
    healthEntries: [],
    goals: [],
    dailyNotes: [],
    settings: makeSettings(),
    ...overrides,
  };
}
