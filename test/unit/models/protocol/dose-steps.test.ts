import {
  removePlannedStep,
  resolveDoseSteps,
  type StepResolution,
} from '@/models/protocol/dose-steps';
import type { Protocol } from '@/models/protocol/protocol';

import { makeContext, makeProtocol, makeSchedule } from '../../../support/builders';
import {
  applyChange,
  listStepDoses,
  makeSteppedProtocol,
  SERIES_ID,
} from '../../../support/schedule-changes';

function resolveSteps(protocol: Protocol, resolution: StepResolution) {
  return resolveDoseSteps(
    protocol,
    { seriesId: SERIES_ID, from: '2027-01-08', resolution },
    makeContext(),
  );
}

describe('resolveDoseSteps', () => {
  it('shifts every step by the same number of days', () => {
    const protocol = resolveSteps(makeSteppedProtocol(), { action: 'shift', dayCount: 20 });
    expect(listStepDoses(protocol)).toEqual([
      ['2027-01-01', 0.25],
      ['2027-02-04', 0.5],
      ['2027-02-21', 1],
    ]);
  });

  it('shifts the end date with the steps', () => {
    const stepped = makeSteppedProtocol(
      makeProtocol({ schedules: [makeSchedule({ endDate: '2027-02-03' })] }),
    );
    const protocol = resolveSteps(stepped, { action: 'shift', dayCount: 7 });
    expect(protocol.schedules.at(-1)).toMatchObject({
      startDate: '2027-02-08',
      endDate: '2027-02-10',
    });
  });

  it('continues the current dose when the steps are dropped', () => {
    expect(resolveSteps(makeSteppedProtocol(), { action: 'drop' })).toEqual(makeProtocol());
  });
});

describe('removePlannedStep', () => {
  it('continues the previous dose until the next step', () => {
    const stepped = makeSteppedProtocol();
    const protocol = removePlannedStep(stepped, stepped.schedules[1]!, makeContext());
    expect(listStepDoses(protocol)).toEqual([
      ['2027-01-01', 0.25],
      ['2027-02-01', 1],
    ]);
  });

  it('reverts a planned time in the steps that inherited it', () => {
    const planned = applyChange(makeSteppedProtocol(), '2027-01-10', { timeOfDay: '20:00' });
    const protocol = removePlannedStep(planned, planned.schedules[1]!, makeContext());
    expect(protocol.schedules.map((row) => row.timeOfDay)).toEqual(['08:00', '08:00', '08:00']);
  });

  it('rejects a step that has started', () => {
    const stepped = makeSteppedProtocol();
    expect(() =>
      removePlannedStep(stepped, stepped.schedules[1]!, makeContext('2027-01-15T09:00')),
    ).toThrow('hasn’t started');
  });
});
