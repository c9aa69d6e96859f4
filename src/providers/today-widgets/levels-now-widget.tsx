import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getCompoundRoute } from '@/hooks/compounds/compound-routes';
import { useLevelPreview, useLevelsOverview } from '@/hooks/use-levels';
import { useSettings } from '@/hooks/use-settings';
import type { Compound } from '@/models/protocol/compound';
import { AppText, Card, ListGroup, Section } from '@/ui/components/base';
import { LevelRow } from '@/ui/components/levels/level-preview';

import { QueryBoundary } from '../query-boundary';

const MAX_ROW_COUNT = 4;

function CompoundLevelRow({ compound }: { compound: Compound }): ReactElement {
  const { data, isError } = useLevelPreview(compound);
  return (
    <LevelRow
      compound={compound}
      levels={isError ? undefined : data}
      fallbackText={isError ? 'Couldn’t read its doses' : 'Estimating…'}
      onPress={() => router.push(getCompoundRoute(compound.id))}
    />
  );
}

function LevelRows({ compounds }: { compounds: readonly Compound[] }): ReactElement {
  const { levelsHiddenCompoundIds, todayHiddenCompoundIds } = useSettings();
  const hiddenIds = new Set([...levelsHiddenCompoundIds, ...todayHiddenCompoundIds]);
  const shownCompounds = compounds
    .filter(({ id, archivedAt }) => archivedAt === null && !hiddenIds.has(id))
    .slice(0, MAX_ROW_COUNT);
  if (shownCompounds.length === 0) {
    return (
      <Card>
        <AppText color="textMuted">
          {compounds.length === 0
            ? 'Log a dose to see levels.'
            : 'Your logged compounds are hidden or archived.'}
        </AppText>
      </Card>
    );
  }
  return (
    <ListGroup>
      {shownCompounds.map((compound) => (
        <CompoundLevelRow key={compound.id} compound={compound} />
      ))}
    </ListGroup>
  );
}

/** The current estimate of the first few compounds that are switched on in Levels. */
export function LevelsNowWidget(): ReactElement {
  const query = useLevelsOverview();
  return (
    <Section
      title="Levels now"
      action={{ label: 'All levels', onPress: () => router.navigate('/levels') }}
    >
      <QueryBoundary query={query}>
        {({ compounds }) => <LevelRows compounds={compounds} />}
      </QueryBoundary>
    </Section>
  );
}
