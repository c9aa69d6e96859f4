import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SiteStatus } from '@/models/sites/site-status';
import { markSizes } from '@/ui/components/base';
import { createStyles } from '@/ui/theme';
import { cornerRadii } from '@/ui/tokens';

import { FigureCanvas } from './figure-canvas';
import { getSiteGeometry, VIEW_BOXES } from './site-geometry';
import { SiteRegion } from './site-region';

/** In figure units: wide enough to show the outline of the body around a site. */
const CROP_SIZE = 230;
/** From the top of the crop to the site's center; keeps the head whole above a shoulder. */
const SITE_OFFSET_Y = 145;
/** Keeps the outlines visible at about a quarter of the map's scale. */
const STROKE_SCALE = 3;

/** A crop of the figure that shows where one site is, shaded and outlined as on the map. */
export function SiteThumbnail({ site }: { site: SiteStatus }): ReactElement {
  const styles = useStyles();
  const { center } = getSiteGeometry(site);
  const viewBox = {
    x: -CROP_SIZE / 2,
    y: Math.min(center.y - SITE_OFFSET_Y, VIEW_BOXES.full.height - CROP_SIZE),
    width: CROP_SIZE,
    height: CROP_SIZE,
  };
  return (
    <View style={styles.frame}>
      <FigureCanvas side={site.side} viewBox={viewBox} scale={markSizes.large / CROP_SIZE}>
        <SiteRegion site={site} strokeScale={STROKE_SCALE} />
      </FigureCanvas>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: cornerRadii.md, backgroundColor: colors.accentSoft },
}));
