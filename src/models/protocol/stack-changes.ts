import type { LocalDate } from '../time/local-date';
import type { Compound } from './compound';
import { isCompoundRunning } from './due-doses';
import type { Protocol } from './protocol';
import { syncStackPause, type Stack } from './stack';

export type StackChange = { kind: 'save'; stack: Stack } | { kind: 'delete'; stack: Stack };

export type StackEffects = { startedCompounds: Compound[]; stoppedCompounds: Compound[] };

function getChangedStacks(stacks: readonly Stack[], { kind, stack }: StackChange): Stack[] {
  const otherStacks = stacks.filter(({ id }) => id !== stack.id);
  return kind === 'delete' ? otherStacks : [...otherStacks, stack];
}

/** Adds, replaces or deletes a stack, and pauses or resumes the affected compounds from `today`. */
export function applyStackChange(
  protocol: Protocol,
  change: StackChange,
  today: LocalDate,
): Protocol {
  const stacks = getChangedStacks(protocol.stacks, change);
  const compounds = protocol.compounds.map((compound) => syncStackPause(compound, stacks, today));
  return { ...protocol, stacks, compounds };
}

/** Returns what `applyStackChange` would do to the compounds. */
export function getStackEffects(
  protocol: Protocol,
  change: StackChange,
  today: LocalDate,
): StackEffects {
  const stacks = getChangedStacks(protocol.stacks, change);
  const effects: StackEffects = { startedCompounds: [], stoppedCompounds: [] };
  for (const compound of protocol.compounds) {
    if (compound.deletedAt !== null) continue;
    const wasRunning = isCompoundRunning(compound, today);
    const isRunning = isCompoundRunning(syncStackPause(compound, stacks, today), today);
    if (!wasRunning && isRunning) effects.startedCompounds.push(compound);
    if (wasRunning && !isRunning) effects.stoppedCompounds.push(compound);
  }
  return effects;
}
