import { pauseCompound, removeCompound } from '@/models/protocol/compound-changes';
import type { Protocol } from '@/models/protocol/protocol';
import type { Stack } from '@/models/protocol/stack';
import {
  applyStackChange,
  getStackEffects,
  type StackChange,
} from '@/models/protocol/stack-changes';
import { formatStackEffects } from '@/models/stacks/format-stack';

import { makeProtocol, makeSchedule, makeStack } from '../../../support/builders';
import { listDueDates } from '../../../support/schedule-changes';

const TODAY = '2027-01-07';
const INACTIVE_STACK = makeStack({ active: false });
const OTHER_STACK = makeStack({ id: 'stack-b' });
const STARTS = 'Starts again today: Compound A.';
const PAUSES = 'Pauses from today: Compound A.';

function saveStacks(protocol: Protocol, stacks: Stack[], date = TODAY) {
  return stacks.reduce(
    (result, stack) => applyStackChange(result, { kind: 'save', stack }, date),
    protocol,
  );
}

it('removes the inactive days without shifting the cycle', () => {
  const protocol = makeProtocol({
    schedules: [makeSchedule({ cycleOnDays: 10, cycleOffDays: 20 })],
  });
  const pausedProtocol = saveStacks(protocol, [INACTIVE_STACK], '2027-01-02');
  const resumedProtocol = saveStacks(pausedProtocol, [makeStack()], '2027-01-09');
  expect(listDueDates(resumedProtocol, '2027-01-01', '2027-01-31')).toEqual([
    '2027-01-01',
    '2027-01-09',
    '2027-01-10',
    '2027-01-31',
  ]);
});

it('keeps a compound running while any of its stacks is active', () => {
  expect(
    listDueDates(saveStacks(makeProtocol(), [OTHER_STACK, INACTIVE_STACK]), TODAY, TODAY),
  ).toEqual([TODAY]);
});

it('does not end a manual pause', () => {
  const protocol = saveStacks(pauseCompound(makeProtocol(), 'compound-a', TODAY), [
    INACTIVE_STACK,
    makeStack(),
  ]);
  expect(listDueDates(protocol, TODAY, TODAY)).toEqual([]);
});

it.each<[string, Stack[], StackChange, string]>([
  ['joining an inactive stack', [], { kind: 'save', stack: INACTIVE_STACK }, PAUSES],
  ['joining an active stack', [], { kind: 'save', stack: OTHER_STACK }, ''],
  [
    'joining a second, active stack',
    [INACTIVE_STACK],
    { kind: 'save', stack: OTHER_STACK },
    STARTS,
  ],
  [
    'leaving an inactive stack',
    [INACTIVE_STACK],
    { kind: 'save', stack: { ...INACTIVE_STACK, compoundIds: [] } },
    STARTS,
  ],
  [
    'deleting an inactive stack',
    [INACTIVE_STACK],
    { kind: 'delete', stack: INACTIVE_STACK },
    STARTS,
  ],
  [
    'deleting the last active stack',
    [INACTIVE_STACK, OTHER_STACK],
    { kind: 'delete', stack: OTHER_STACK },
    PAUSES,
  ],
  [
    'deleting the only stack while active',
    [OTHER_STACK],
    { kind: 'delete', stack: OTHER_STACK },
    '',
  ],
])('reports the effect of %s', (_name, stacks, change, expectedText) => {
  const protocol = saveStacks(makeProtocol(), stacks, '2027-01-02');
  expect(formatStackEffects(getStackEffects(protocol, change, TODAY))).toBe(expectedText);
});

test('reports no effect on a compound that was deleted today', () => {
  const pausedProtocol = saveStacks(makeProtocol(), [INACTIVE_STACK], '2027-01-02');
  const protocol = removeCompound(
    pausedProtocol,
    { compoundId: 'compound-a', keepRecord: true },
    TODAY,
  );
  const effects = getStackEffects(protocol, { kind: 'delete', stack: INACTIVE_STACK }, TODAY);
  expect(formatStackEffects(effects)).toBe('');
});
