import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Decoration, IconButton } from '@/ui/components/base';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '@/ui/tokens';

import type { SheetContent } from './sheet-context';

type SheetHeaderProps = Pick<SheetContent, 'title' | 'subtitle' | 'leading' | 'onClose'>;

export function SheetHeader({ title, subtitle, leading, onClose }: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Decoration>{leading}</Decoration>
      <View style={styles.titles}>
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="close" label="Close" variant="surface" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
