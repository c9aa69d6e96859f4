import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { SiteStatus } from '@/models/sites/site-status';
import { useTheme } from '@/ui/theme';

import { getSiteGeometry } from './site-geometry';
import { getMarkerVariant } from './site-marker';

type SiteRegionProps = { site: SiteStatus; strokeScale?: number };

/** The shaded area of a site; render inside a FigureCanvas. */
export function SiteRegion({ site, strokeScale = 1 }: SiteRegionProps): ReactElement {
  const { markers, suggestion, body } = useTheme().siteColors;
  const { path, scaleX } = getSiteGeometry(site);
  const { fill, stroke } = markers[getMarkerVariant(site)];
  return (
    <G transform={`scale(${scaleX} 1)`} fill="none" strokeLinejoin="round">
      {site.isSuggested && (
        <>
          <Path d={path} stroke={suggestion} strokeWidth={9 * strokeScale} />
          <Path d={path} stroke={body} strokeWidth={4 * strokeScale} />
        </>
      )}
      <Path
        d={path}
        fill={fill}
        stroke={stroke}
        strokeWidth={strokeScale}
        strokeDasharray={site.isDisabled ? '3 3' : undefined}
      />
    </G>
  );
}
