/** @timezone America/New_York */
import fc from 'fast-check';
import { sampleCorrelation } from 'simple-statistics';

import { addAmounts } from '@/models/amounts/amount';
import { groupBy } from '@/models/collections';
import { listDueDoses } from '@/models/protocol/due-doses';
import { SITE_IDS } from '@/models/sites/site';
import { parseSnapshot } from '@/models/snapshot/parse-snapshot';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { getLocalDate } from '@/models/time/local-date';

import { generateSample } from '../../../dev/samples/generate-sample';

const NOW = new Date('2027-01-07T14:00:00Z');
const decade = generateSample('decade', NOW);

function assertForWeekSamples(check: (sample: Snapshot, now: Date) => void) {
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, fc.integer(), (now, seed) =>
      check(generateSample('week', now, seed), now),
    ),
    { numRuns: 25 },
  );
}

describe('a week at any time and seed', () => {
  it('is a complete, valid snapshot', () => {
    assertForWeekSamples((sample) => expect(parseSnapshot(sample)).toEqual(sample));
  });

  it('has no log in the future', () => {
    assertForWeekSamples(({ doseLogs }, now) => {
      expect(doseLogs.filter((log) => log.takenAt > now.toISOString())).toEqual([]);
    });
  });

  it.each(['semaglutide', 'bpc-157'])("leaves today's %s dose open", (compoundId) => {
    assertForWeekSamples((sample, now) => {
      const today = getLocalDate(now);
      const dueDoses = listDueDoses(sample, { from: today, to: today });
      const answers = [...sample.doseLogs, ...sample.doseSkips].filter(
        ({ dueDate }) => dueDate === today,
      );

      expect(dueDoses.map((dose) => dose.compound.id)).toContain(compoundId);
      expect(answers.map((answer) => answer.compoundId)).not.toContain(compoundId);
    });
  });
});

it('is deterministic for a seed', () => {
  expect(generateSample('week', NOW, 7)).toEqual(generateSample('week', NOW, 7));
});

it.each(['week', 'year'] as const)('gives a %s the upcoming doses of the decade', (size) => {
  const listUpcomingDoses = (sample: Snapshot) =>
    listDueDoses(sample, { from: '2027-01-07', to: '2027-04-07' }).map(({ key, schedule }) => [
      key,
      schedule.doseAmount,
    ]);

  expect(listUpcomingDoses(generateSample(size, NOW))).toEqual(listUpcomingDoses(decade));
});

describe('the decade', () => {
  it('has at least 36,500 valid logs', () => {
    expect(parseSnapshot(decade).doseLogs.length).toBeGreaterThanOrEqual(36_500);
  });

  it('has about 5 health entries a day', () => {
    expect(decade.healthEntries.length / 3653).toBeCloseTo(5, 0);
  });

  it("subtracts each vial's logs from its total", () => {
    const logsByVial = groupBy(decade.doseLogs, (log) => log.vialId ?? '');
    for (const vial of decade.vials) {
      const amounts = (logsByVial.get(vial.id) ?? []).map((log) => log.amount);
      expect(amounts.reduce(addAmounts, vial.remainingAmount)).toBe(vial.totalAmount);
    }
  });

  it('rotates through every injection site', () => {
    expect(new Set(decade.doseLogs.flatMap((log) => log.siteId ?? []))).toEqual(new Set(SITE_IDS));
  });

  it('correlates mood with sleep', () => {
    const entriesByKind = groupBy(decade.healthEntries, (entry) => entry.kind);
    const sleepByDate = new Map(
      entriesByKind.get('sleep')!.map(({ date, value }) => [date, value]),
    );
    const moods = entriesByKind.get('mood')!.filter(({ date }) => sleepByDate.has(date));

    expect(
      sampleCorrelation(
        moods.map(({ value }) => value),
        moods.map(({ date }) => sleepByDate.get(date)!),
      ),
    ).toBeGreaterThan(0.4);
  });
});
