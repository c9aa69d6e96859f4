import fc from 'fast-check';

import {
  findNextPhaseChange,
  getCompoundPhase,
  listCycleSummaries,
} from '@/models/calendar/compound-phase';
import { formatCycleSummary } from '@/models/calendar/format-calendar';
import { archiveCompound, pauseCompound } from '@/models/protocol/compound-changes';
import type { Protocol } from '@/models/protocol/protocol';
import type { Schedule } from '@/models/protocol/schedule';
import { addDays, listDates } from '@/models/time/local-date';

import { makeCompound, makeProtocol, makeSchedule } from '../../support/builders';
import { applyChange } from '../../support/schedule-changes';

const TODAY = '2027-01-07';

/** 10 days on from January 1, then 20 off. */
function makeCyclingProtocol(overrides: Partial<Schedule> = {}) {
  return makeProtocol({
    schedules: [makeSchedule({ cycleOnDays: 10, cycleOffDays: 20, ...overrides })],
  });
}

function getSummaryLines(protocol: Protocol) {
  return formatCycleSummary(listCycleSummaries(protocol, TODAY)[0]!, TODAY).split('\n');
}

it('states the current phase and its flip date', () => {
  expect(getSummaryLines(makeCyclingProtocol())).toEqual([
    'Week 1, Day 7 of on-phase',
    'Off-phase starts Jan 11 · in 4 days',
  ]);
});

it('keeps the flip date across a planned dose step', () => {
  const protocol = applyChange(makeCyclingProtocol(), '2027-01-09', { doseAmount: 1 });
  expect(getSummaryLines(protocol)[1]).toContain('Off-phase starts Jan 11');
});

it('follows a planned change of the cycle', () => {
  const protocol = applyChange(makeCyclingProtocol(), '2027-01-09', { cycleOnDays: 15 });
  expect(getSummaryLines(protocol)[1]).toContain('Off-phase starts Jan 16');
});

it('reports no flip if the cycle is removed before it', () => {
  const protocol = applyChange(makeCyclingProtocol(), '2027-01-09', {
    cycleOnDays: null,
    cycleOffDays: null,
  });
  expect(getSummaryLines(protocol)).toEqual(['Week 1, Day 7 of on-phase']);
});

it('reports the last day if the schedule ends before the flip', () => {
  expect(getSummaryLines(makeCyclingProtocol({ endDate: '2027-01-09' }))[1]).toBe('Ends Jan 9');
});

it('reports only the start of a cycle that starts later', () => {
  expect(getSummaryLines(makeCyclingProtocol({ startDate: '2027-01-08' }))).toEqual([
    'On-phase starts Jan 8 · tomorrow',
  ]);
});

it('reports no phase or flip for a paused compound', () => {
  const protocol = pauseCompound(makeCyclingProtocol(), 'compound-a', TODAY);
  expect(listCycleSummaries(protocol, TODAY)).toMatchObject([
    { status: 'paused', phase: null, nextChange: null },
  ]);
});

it.each([
  ['an always-on', makeProtocol()],
  ['an ended', makeCyclingProtocol({ endDate: '2027-01-06' })],
  ['an archived', archiveCompound(makeCyclingProtocol(), 'compound-a', TODAY)],
])('omits %s compound', (_name, protocol) => {
  expect(listCycleSummaries(protocol, TODAY)).toEqual([]);
});

it('finds the same change as a day-by-day scan', () => {
  const rowArbitrary = fc
    .record({
      startOffset: fc.integer({ min: -30, max: 30 }),
      dayCount: fc.nat(60),
      cycleOnDays: fc.integer({ min: 1, max: 12 }),
      cycleOffDays: fc.nat(12),
    })
    .map(({ startOffset, dayCount, ...cycle }) => {
      const startDate = addDays(TODAY, startOffset);
      return makeSchedule({ ...cycle, startDate, endDate: addDays(startDate, dayCount) });
    });
  const compound = makeCompound();
  const dates = listDates({ from: TODAY, to: addDays(TODAY, 100) });
  fc.assert(
    fc.property(fc.array(rowArbitrary, { maxLength: 4 }), (rows) => {
      const initialPhase = getCompoundPhase(compound, rows, TODAY);
      const expectedDate = dates.find(
        (date) => getCompoundPhase(compound, rows, date) !== initialPhase,
      );
      expect(findNextPhaseChange(compound, rows, TODAY)?.date).toBe(expectedDate);
    }),
  );
});
