import {
  archiveCompound,
  pauseCompound,
  resumeCompound,
  unarchiveCompound,
} from '@/models/protocol/compound-changes';
import type { Protocol } from '@/models/protocol/protocol';
import { listResumptions, resolveResumption } from '@/models/protocol/resumption';
import { setScheduleEnd } from '@/models/protocol/schedule-changes';
import { applyStackChange } from '@/models/protocol/stack-changes';

import { makeContext, makeStack } from '../../../support/builders';
import {
  applyChange,
  listStepDoses,
  makeSteppedProtocol,
  SERIES_ID,
} from '../../../support/schedule-changes';

const COMPOUND_ID = 'compound-a';

const OPERATIONS = {
  pause: (protocol, date) => pauseCompound(protocol, COMPOUND_ID, date),
  resume: (protocol, date) => resumeCompound(protocol, COMPOUND_ID, date),
  archive: (protocol, date) => archiveCompound(protocol, COMPOUND_ID, date),
  unarchive: (protocol, date) => unarchiveCompound(protocol, COMPOUND_ID, date),
  deactivateStack: (protocol, date) =>
    applyStackChange(protocol, { kind: 'save', stack: makeStack({ active: false }) }, date),
  activateStack: (protocol, date) =>
    applyStackChange(protocol, { kind: 'save', stack: makeStack() }, date),
} satisfies Record<string, (protocol: Protocol, date: string) => Protocol>;
type OperationName = keyof typeof OPERATIONS;

function applyAndShiftSteps(before: Protocol, operationName: OperationName, date: string) {
  const after = OPERATIONS[operationName](before, date);
  const [resumption] = listResumptions(before, after, date);
  if (!resumption) return after;
  const resolution = { action: 'shift', dayCount: resumption.dayCount } as const;
  return resolveResumption(after, resumption, resolution, makeContext(`${date}T09:00`));
}

it.each<[OperationName[]]>([
  [['pause', 'deactivateStack', 'resume', 'activateStack']],
  [['pause', 'deactivateStack', 'activateStack', 'resume']],
  [['deactivateStack', 'archive', 'unarchive', 'activateStack']],
  [['deactivateStack', 'archive', 'activateStack', 'unarchive']],
  [['pause', 'archive', 'unarchive', 'resume']],
])('shifts the steps by 10 days in total after %j over 10 days', (operationNames) => {
  const dates = ['2027-01-10', '2027-01-12', '2027-01-17', '2027-01-20'];
  const protocol = operationNames.reduce(
    (result, name, index) => applyAndShiftSteps(result, name, dates[index]!),
    makeSteppedProtocol(),
  );
  expect(listStepDoses(protocol)).toEqual([
    ['2027-01-01', 0.25],
    ['2027-01-25', 0.5],
    ['2027-02-11', 1],
  ]);
});

it('does not extend a schedule that ended during the pause', () => {
  const pausedProtocol = OPERATIONS.pause(makeSteppedProtocol(), '2027-01-10');
  const endedProtocol = setScheduleEnd(pausedProtocol, SERIES_ID, '2027-01-19', makeContext());
  const resumedProtocol = applyAndShiftSteps(endedProtocol, 'resume', '2027-01-20');
  expect(resumedProtocol.schedules).toEqual(endedProtocol.schedules);
});

it('keeps a dose that was changed during the pause, and shifts only the later steps', () => {
  const pausedProtocol = OPERATIONS.pause(makeSteppedProtocol(), '2027-01-02');
  const changedProtocol = applyChange(pausedProtocol, '2027-01-07', { doseAmount: 0.1 });
  expect(listStepDoses(applyAndShiftSteps(changedProtocol, 'resume', '2027-01-07'))).toEqual([
    ['2027-01-01', 0.25],
    ['2027-01-07', 0.1],
    ['2027-01-20', 0.5],
    ['2027-02-06', 1],
  ]);
});
