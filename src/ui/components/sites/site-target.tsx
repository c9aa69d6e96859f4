import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { formatSiteAccessibleName } from '@/models/sites/format-site';
import type { SiteStatus } from '@/models/sites/site-status';
import type { LocalDate } from '@/models/time/local-date';
import { Icon } from '@/ui/icons';
import { createStyles } from '@/ui/theme';
import { iconSizes, cornerRadii } from '@/ui/tokens';

import { getSiteGeometry, TARGET_SIZE, type ViewBox } from './site-geometry';
import { MarkerText } from './site-marker';

type SiteTargetProps = {
  site: SiteStatus;
  today: LocalDate;
  viewBox: ViewBox;
  scale: number;
  role: 'button' | 'radio';
  isSelected: boolean;
  onPress: () => void;
};

/** The press target of a site, positioned over a FigureCanvas of the same `viewBox` and `scale`. */
export function SiteTarget({
  site,
  today,
  viewBox,
  scale,
  role,
  isSelected,
  onPress,
}: SiteTargetProps): ReactElement {
  const styles = useStyles();
  const { center, targetCenter } = getSiteGeometry(site);
  const frame = {
    left: (targetCenter.x - TARGET_SIZE / 2 - viewBox.x) * scale,
    top: (targetCenter.y - TARGET_SIZE / 2 - viewBox.y) * scale,
    width: TARGET_SIZE * scale,
    height: TARGET_SIZE * scale,
  };
  const transform = [
    { translateX: (center.x - targetCenter.x) * scale },
    { translateY: (center.y - targetCenter.y) * scale },
  ];
  return (
    <Pressable
      role={role}
      aria-label={formatSiteAccessibleName(site, today)}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, frame, pressed && styles.pressed]}
    >
      <View style={[{ transform }, isSelected && styles.checkMark]}>
        {isSelected ? (
          <Icon name="check" size={iconSizes.small} color="onAccent" />
        ) : (
          <MarkerText site={site} />
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, siteColors }) => ({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  pressed: { borderRadius: cornerRadii.md, backgroundColor: siteColors.pressed },
  checkMark: {
    width: iconSizes.large,
    height: iconSizes.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: cornerRadii.pill,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));
