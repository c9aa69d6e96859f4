import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLevelPreview } from '@/hooks/use-levels';
import type { Compound } from '@/models/protocol/compound';
import { LEVEL_PREVIEW_HEIGHT, LevelPreview } from '@/ui/components/levels/level-preview';
import { spacing } from '@/ui/tokens';

import { QueryBoundary } from '../query-boundary';

export function CompoundLevelPreview({ compound }: { compound: Compound }): ReactElement {
  const query = useLevelPreview(compound);
  return (
    <View style={styles.preview}>
      <QueryBoundary query={query}>{(levels) => <LevelPreview levels={levels} />}</QueryBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { gap: spacing.md, minHeight: LEVEL_PREVIEW_HEIGHT } });
