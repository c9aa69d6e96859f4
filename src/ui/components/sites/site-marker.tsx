import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMarkerText } from '@/models/sites/format-site';
import type { SiteStatus } from '@/models/sites/site-status';
import { AppText, markSizes } from '@/ui/components/base';
import { useTheme } from '@/ui/theme';
import { cornerRadii, type SiteColors } from '@/ui/tokens';

type MarkerVariant = keyof SiteColors['markers'];

export function getMarkerVariant({ isDisabled, shade }: SiteStatus): MarkerVariant {
  return isDisabled ? 'disabled' : shade;
}

/** Does not scale with the system's text size, because the marker around it is of a fixed size. */
export function MarkerText({ site }: { site: SiteStatus }): ReactElement {
  const color = useTheme().siteColors.markers[getMarkerVariant(site)].text;
  return (
    <AppText
      aria-hidden
      allowFontScaling={false}
      weight="semibold"
      style={[styles.text, { color }]}
    >
      {formatMarkerText(site)}
    </AppText>
  );
}

type SwatchProps = { variant: MarkerVariant; size: number; children?: ReactNode };

export function Swatch({ variant, size, children }: SwatchProps): ReactElement {
  const { fill, stroke } = useTheme().siteColors.markers[variant];
  return (
    <View
      style={[
        styles.swatch,
        { width: size, height: size, backgroundColor: fill, borderColor: stroke },
        variant === 'disabled' && styles.dashed,
      ]}
    >
      {children}
    </View>
  );
}

/** A site's shading and day count, as the leading mark of a row. */
export function SiteMarker({ site }: { site: SiteStatus }): ReactElement {
  return (
    <Swatch variant={getMarkerVariant(site)} size={markSizes.small}>
      <MarkerText site={site} />
    </Swatch>
  );
}

const styles = StyleSheet.create({
  text: { fontSize: 12, lineHeight: 16, letterSpacing: -0.3 },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: cornerRadii.pill,
  },
  dashed: { borderStyle: 'dashed' },
});
