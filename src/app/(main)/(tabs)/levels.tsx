import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getCompoundRoute } from '@/hooks/compounds/compound-routes';
import { useCompoundLevels, useLevelsOverview, useLevelWindowSize } from '@/hooks/use-levels';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { hasLogsBefore } from '@/models/levels/compound-levels';
import { formatTimeSpan } from '@/models/levels/format-level';
import { getWindowSpan, type LevelWindow, type WindowSize } from '@/models/levels/level-window';
import type { Compound } from '@/models/protocol/compound';
import { EmptyLevels } from '@/providers/empty-levels';
import { QueryBoundary } from '@/providers/query-boundary';
import type { LevelsRequest } from '@/storage/views/levels-repository';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  listContentStyle,
  ListGroup,
  ListRow,
  Screen,
  SwitchRow,
  toggleValue,
} from '@/ui/components/base';
import { LEVEL_CARD_HEIGHT, LevelCard } from '@/ui/components/levels/level-card';
import { LevelMethodSheet } from '@/ui/components/levels/level-method-sheet';
import { LevelWindowControls } from '@/ui/components/levels/level-window-controls';
import { cornerRadii, spacing } from '@/ui/tokens';

function LevelListItem(request: LevelsRequest): ReactElement {
  const query = useCompoundLevels(request);
  return (
    <View style={styles.item}>
      <QueryBoundary query={query}>
        {(levels) => (
          <LevelCard
            levels={levels}
            onOpenCompound={() => router.push(getCompoundRoute(request.compoundId))}
          />
        )}
      </QueryBoundary>
    </View>
  );
}

type LevelListProps = {
  compounds: readonly Compound[];
  levelWindow: LevelWindow;
  onOpenMethod: () => void;
};

function LevelList({ compounds, levelWindow, onOpenMethod }: LevelListProps): ReactElement {
  const { levelsHiddenCompoundIds, levelsShowScheduled } = useSettings();
  const updateSettings = useUpdateSettings();
  const isShown = ({ id }: Compound): boolean => !levelsHiddenCompoundIds.includes(id);

  function toggleCompound({ id }: Compound): void {
    updateSettings((settings) => ({
      levelsHiddenCompoundIds: toggleValue(settings.levelsHiddenCompoundIds, id),
    }));
  }

  return (
    <FlatList
      data={compounds.filter(isShown)}
      initialNumToRender={2}
      maxToRenderPerBatch={1}
      windowSize={3}
      contentContainerStyle={[listContentStyle, styles.list]}
      renderItem={({ item }) => (
        <LevelListItem
          compoundId={item.id}
          levelWindow={levelWindow}
          showScheduled={levelsShowScheduled}
        />
      )}
      ListHeaderComponent={
        <>
          <ChipRow scroll label="Compounds shown">
            {compounds.map((compound) => (
              <Chip
                key={compound.id}
                role="checkbox"
                label={compound.name}
                compoundColor={compound.color}
                selected={isShown(compound)}
                onPress={() => toggleCompound(compound)}
              />
            ))}
          </ChipRow>
          <View style={styles.switch}>
            <SwitchRow
              title="Show scheduled doses"
              value={levelsShowScheduled}
              onChange={(value) => updateSettings({ levelsShowScheduled: value })}
            />
          </View>
        </>
      }
      ListEmptyComponent={
        <EmptyState compact illustration="levels" message="Choose a compound to see its level." />
      }
      ListFooterComponent={
        <ListGroup>
          <ListRow
            icon="info"
            title="How this is estimated"
            subtitle="Estimates, not blood levels"
            onPress={onOpenMethod}
          />
        </ListGroup>
      }
    />
  );
}

export default function LevelsRoute(): ReactElement {
  const query = useLevelsOverview();
  const [windowSize, setWindowSize] = useLevelWindowSize();
  const [pageIndex, setPageIndex] = useState(0);
  const [isMethodOpen, setIsMethodOpen] = useState(false);
  const levelWindow = useMemo(() => ({ size: windowSize, pageIndex }), [windowSize, pageIndex]);
  const now = query.data?.compounds.length ? query.data.now : null;
  const openMethod = (): void => setIsMethodOpen(true);

  function changeWindowSize(size: WindowSize): void {
    setWindowSize(size);
    setPageIndex(0);
  }

  return (
    <Screen
      title="Levels"
      subtitle={now === null ? undefined : formatTimeSpan(getWindowSpan(levelWindow, now), now)}
      scroll={query.data?.compounds.length === 0}
      actions={
        <>
          {pageIndex > 0 && (
            <Button label="Now" variant="secondary" size="small" onPress={() => setPageIndex(0)} />
          )}
          <IconButton
            icon="info"
            label="How this is estimated"
            variant="surface"
            onPress={openMethod}
          />
        </>
      }
    >
      <QueryBoundary query={query}>
        {(overview) =>
          overview.compounds.length === 0 ? (
            <EmptyLevels />
          ) : (
            <>
              <LevelWindowControls
                levelWindow={levelWindow}
                hasEarlierPage={hasLogsBefore(
                  overview,
                  getWindowSpan(levelWindow, overview.now).start,
                )}
                onSizeChange={changeWindowSize}
                onPageChange={setPageIndex}
              />
              <LevelList
                compounds={overview.compounds}
                levelWindow={levelWindow}
                onOpenMethod={openMethod}
              />
            </>
          )
        }
      </QueryBoundary>
      <LevelMethodSheet isOpen={isMethodOpen} onClose={() => setIsMethodOpen(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  switch: {
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
    borderRadius: cornerRadii.lg,
    overflow: 'hidden',
  },
  item: { minHeight: LEVEL_CARD_HEIGHT },
});
