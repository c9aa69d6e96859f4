import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LevelWindow, WindowSize } from '@/models/levels/level-window';
import { IconButton, SegmentedControl } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

const SIZE_OPTIONS = [
  { value: '12h', label: '12h', 'aria-label': '12h, twelve hours' },
  { value: '1d', label: '1d', 'aria-label': '1d, one day' },
  { value: '1w', label: '1w', 'aria-label': '1w, one week' },
  { value: '1m', label: '1m', 'aria-label': '1m, one month' },
] as const;

type LevelWindowControlsProps = {
  levelWindow: LevelWindow;
  hasEarlierPage: boolean;
  onSizeChange: (size: WindowSize) => void;
  onPageChange: (pageIndex: number) => void;
};

export function LevelWindowControls({
  levelWindow: { size, pageIndex },
  hasEarlierPage,
  onSizeChange,
  onPageChange,
}: LevelWindowControlsProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconButton
        icon="back"
        label="Earlier"
        variant="surface"
        disabled={!hasEarlierPage}
        onPress={() => onPageChange(pageIndex + 1)}
      />
      <View style={styles.sizes}>
        <SegmentedControl
          label="Time range"
          options={SIZE_OPTIONS}
          value={size}
          onChange={onSizeChange}
        />
      </View>
      <IconButton
        icon="forward"
        label="Later"
        variant="surface"
        disabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  sizes: { flex: 1 },
});
