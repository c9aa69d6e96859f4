import type { ReactElement } from 'react';

import { formatQuantity } from '@/models/amounts/dose-unit';
import { formatDoseSummary } from '@/models/compounds/format-compound';
import type { Compound } from '@/models/protocol/compound';
import { getCompoundStatus, type CompoundStatus } from '@/models/protocol/compound-status';
import type { Protocol } from '@/models/protocol/protocol';
import { formatDay } from '@/models/time/format-date';
import type { LocalDate } from '@/models/time/local-date';
import type { Vial } from '@/models/vials/vial';
import { CompoundMark, ListRow } from '@/ui/components/base';

import { StatusBadge } from './status-badge';

/** The statuses that the row's subtitle does not already convey. */
const BADGED_STATUSES: readonly CompoundStatus[] = ['upcoming', 'offPhase', 'ended', 'paused'];

type CompoundRowProps = {
  protocol: Protocol;
  compound: Compound;
  vialInUse?: Vial;
  today: LocalDate;
  onPress: () => void;
};

function formatSubtitle({ protocol, compound, vialInUse, today }: CompoundRowProps): string {
  if (compound.archivedAt !== null) return `Archived ${formatDay(compound.archivedAt, today)}`;
  const remainder =
    vialInUse && `${formatQuantity(vialInUse.remainingAmount, compound.doseUnit)} left`;
  return [formatDoseSummary(protocol, compound, today), remainder].filter(Boolean).join('\n');
}

export function CompoundRow(props: CompoundRowProps): ReactElement {
  const { protocol, compound, today, onPress } = props;
  const status = getCompoundStatus(protocol, compound, today);
  return (
    <ListRow
      leading={<CompoundMark color={compound.color} route={compound.route} />}
      title={compound.name}
      subtitle={formatSubtitle(props)}
      trailing={BADGED_STATUSES.includes(status) && <StatusBadge status={status} />}
      onPress={onPress}
    />
  );
}
