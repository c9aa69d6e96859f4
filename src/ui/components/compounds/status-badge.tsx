import type { ComponentProps, ReactElement } from 'react';

import type { CompoundStatus } from '@/models/protocol/compound-status';
import { Badge } from '@/ui/components/base';

const BADGES: Record<CompoundStatus, ComponentProps<typeof Badge>> = {
  scheduled: { label: 'Active', tone: 'success' },
  upcoming: { label: 'Starts later', tone: 'accent' },
  asNeeded: { label: 'As needed', tone: 'accent' },
  offPhase: { label: 'Off-phase' },
  ended: { label: 'Ended' },
  paused: { label: 'Paused', tone: 'warning' },
  archived: { label: 'Archived' },
  deleted: { label: 'Deleted' },
};

export function StatusBadge({ status }: { status: CompoundStatus }): ReactElement {
  return <Badge {...BADGES[status]} />;
}
