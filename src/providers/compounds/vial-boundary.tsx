import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { returnToCompound } from '@/hooks/compounds/compound-routes';
import { useLatestVials } from '@/hooks/compounds/use-compound-queries';
import type { Compound } from '@/models/protocol/compound';
import { capitalizeText } from '@/models/text';
import { getVialNoun, type Vial } from '@/models/vials/vial';

import { CompoundBoundary, MissingRecordScreen } from './compound-boundary';
import { FormQueryBoundary } from '../form-query-boundary';

type VialBoundaryProps = { children: (compound: Compound, vial: Vial) => ReactElement };

/** Resolves the route's `id` and `vialId` parameters. */
export function VialBoundary({ children }: VialBoundaryProps): ReactElement {
  const { id, vialId } = useLocalSearchParams<{ id: string; vialId?: string }>();
  const query = useLatestVials(id);

  function renderVial(compound: Compound, vials: readonly Vial[]): ReactElement {
    const vial = vials.find((candidate) => candidate.id === vialId);
    if (vial && vial.status !== 'discarded') return children(compound, vial);
    const noun = capitalizeText(getVialNoun(compound.route));
    return (
      <MissingRecordScreen
        title={`${noun} not found`}
        message="It may have been used up or discarded."
      />
    );
  }

  return (
    <FormQueryBoundary query={query} onBack={() => returnToCompound(id)}>
      {(vials) => <CompoundBoundary>{(compound) => renderVial(compound, vials)}</CompoundBoundary>}
    </FormQueryBoundary>
  );
}
