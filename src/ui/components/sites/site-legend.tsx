import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SHADE_LABELS } from '@/models/sites/format-site';
import type { SiteShade } from '@/models/sites/site-rotation';
import { AppText } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { cornerRadii, spacing } from '@/ui/tokens';

import { Swatch } from './site-marker';

const SHADES: SiteShade[] = ['dark', 'medium', 'light'];
const SWATCH_SIZE = 12;

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.item}>
      {children}
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function SiteLegend(): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Legend: days since last use" style={styles.legend}>
      {SHADES.map((shade) => (
        <LegendItem key={shade} label={SHADE_LABELS[shade]}>
          <Swatch variant={shade} size={SWATCH_SIZE} />
        </LegendItem>
      ))}
      <LegendItem label="Suggested">
        <View style={styles.outline} />
      </LegendItem>
    </View>
  );
}

const useStyles = createStyles(({ siteColors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  outline: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderWidth: 2,
    borderRadius: cornerRadii.pill,
    borderColor: siteColors.suggestion,
  },
}));
