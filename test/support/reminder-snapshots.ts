import type { Schedule } from '@/models/protocol/schedule';
import type { Snapshot } from '@/models/snapshot/snapshot';

import { makeCompound, makeSchedule, makeSnapshot } from './builders';
import { makeDailyDoseSnapshot } from './daily-dose-snapshot';

/** Compound A with its reminder on, daily at 08:00 unless overridden. */
export function makeReminderSnapshot(
  scheduleOverrides: Partial<Schedule> = {},
  overrides: Partial<Snapshot> = {},
) {
  const schedules = [makeSchedule({ reminderOn: true, ...scheduleOverrides })];
  return makeDailyDoseSnapshot({ schedules, ...overrides });
}

/** "Compound 1", "Compound 2" and so on, each with one of `schedules` and its reminder on. */
export function makeMultiReminderSnapshot(schedules: Partial<Schedule>[]) {
  return makeSnapshot({
    compounds: schedules.map((_, index) =>
      makeCompound({ id: `compound-${index + 1}`, name: `Compound ${index + 1}` }),
    ),
    schedules: schedules.map((overrides, index) =>
      makeSchedule({
        id: `schedule-${index + 1}`,
        compoundId: `compound-${index + 1}`,
        reminderOn: true,
        ...overrides,
      }),
    ),
  });
}
