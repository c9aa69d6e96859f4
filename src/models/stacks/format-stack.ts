import type { Compound } from '../protocol/compound';
import { findOpenPause } from '../protocol/pause';
import type { Stack } from '../protocol/stack';
import type { StackEffects } from '../protocol/stack-changes';

function joinNames(records: readonly { name: string }[]): string {
  return records.map(({ name }) => name).join(', ');
}

/** Names the compounds that start and stop, or returns an empty string if none does. */
export function formatStackEffects({ startedCompounds, stoppedCompounds }: StackEffects): string {
  const lines = [
    startedCompounds.length > 0 && `Starts again today: ${joinNames(startedCompounds)}.`,
    stoppedCompounds.length > 0 && `Pauses from today: ${joinNames(stoppedCompounds)}.`,
  ];
  return lines.filter(Boolean).join('\n');
}

/** Explains why a member's state differs from that of `stack`; `undefined` if it does not. */
export function formatMemberNote(
  compound: Compound,
  stack: Stack,
  allStacks: readonly Stack[],
): string | undefined {
  if (compound.archivedAt !== null) return 'Archived';
  if (findOpenPause(compound.pauses, 'manual')) return 'Paused on its own';
  if (stack.active) return undefined;
  const activeStacks = allStacks.filter(
    ({ active, compoundIds }) => active && compoundIds.includes(compound.id),
  );
  return activeStacks.length > 0 ? `Still runs with ${joinNames(activeStacks)}` : undefined;
}
