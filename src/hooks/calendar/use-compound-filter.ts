import { useMemo, useState } from 'react';

import { groupCompounds } from '@/models/compounds/compound-groups';
import type { Compound } from '@/models/protocol/compound';

import { useProtocol } from '../use-protocol';

type CompoundFilterState = {
  /** Current compounds by name, then archived ones. */
  compounds: Compound[];
  /** Never contains a compound that was deleted after it was selected. */
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
};

export function useCompoundFilter(): CompoundFilterState {
  const protocol = useProtocol();
  const [requestedIds, setRequestedIds] = useState<string[]>([]);
  return useMemo(() => {
    const compounds = groupCompounds(protocol.compounds).flatMap((group) => group.data);
    const selectedIds = compounds.map(({ id }) => id).filter((id) => requestedIds.includes(id));
    return { compounds, selectedIds, onChange: setRequestedIds };
  }, [protocol.compounds, requestedIds]);
}
