import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/ui/components/base';
import { Icon, type IconName } from '@/ui/icons';
import { iconSizes, spacing } from '@/ui/tokens';
import { useWindowSize } from '@/ui/window-size';

type Tile = { label: string; icon: IconName; onPress: () => void };

const MIN_TILE_WIDTH = 80;

export function EntryTiles({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowSize().fontScale;
  return (
    <View style={styles.row}>
      {tiles.map(({ label, icon, onPress }) => (
        <Card key={label} variant="accent" style={[styles.tile, { flexBasis }]} onPress={onPress}>
          <Icon name={icon} size={iconSizes.large} color="accent" />
          <AppText variant="label" weight="semibold" color="accent">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
