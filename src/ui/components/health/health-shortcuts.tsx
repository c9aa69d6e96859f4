import type { ReactElement } from 'react';

import { HEALTH_KIND_LABELS } from '@/models/health/format-health';
import { HEALTH_KINDS, type HealthEntry, type HealthKind } from '@/models/health/health-entry';
import { findCurrentEntry } from '@/models/health/health-measures';
import { Chip, ChipRow } from '@/ui/components/base';

type HealthShortcutsProps = {
  dayEntries: readonly HealthEntry[];
  onOpenEntry: (kind: HealthKind, entry: HealthEntry | null) => void;
};

export function HealthShortcuts({ dayEntries, onOpenEntry }: HealthShortcutsProps): ReactElement {
  return (
    <ChipRow scroll label="Health shortcuts">
      {HEALTH_KINDS.map((kind) => {
        const entry = findCurrentEntry(dayEntries, kind);
        return (
          <Chip
            key={kind}
            icon={entry ? 'check' : 'add'}
            label={HEALTH_KIND_LABELS[kind]}
            aria-label={`${entry ? 'Change' : 'Enter'} ${HEALTH_KIND_LABELS[kind].toLowerCase()}`}
            onPress={() => onOpenEntry(kind, entry)}
          />
        );
      })}
    </ChipRow>
  );
}
