import { memo, type ReactElement } from 'react';
import { G, Path, type PathProps } from 'react-native-svg';

import type { BodySide } from '@/models/sites/site';
import { useTheme } from '@/ui/theme';

import {
  CHIN_SHADOW,
  HAIR,
  HALF_CONTOURS,
  HALF_EAR,
  HALF_OUTLINE,
  HALF_SILHOUETTE,
  HEAD,
  NAVEL,
} from './figure-paths';

function MirroredPath(props: PathProps): ReactElement {
  return (
    <>
      <Path {...props} />
      <Path {...props} transform="scale(-1 1)" />
    </>
  );
}

/** SVG elements in figure units; render inside an `Svg`. */
export const BodyFigure = memo(function BodyFigure({ side }: { side: BodySide }): ReactElement {
  const { body, outline, contour, shadow, hair } = useTheme().siteColors;
  const head = <Path d={HEAD} fill={body} stroke={outline} />;
  return (
    <G fill="none" strokeWidth={1.3} strokeLinecap="round" strokeLinejoin="round">
      <MirroredPath d={HALF_EAR} fill={body} stroke={outline} />
      {side === 'back' && head}
      <MirroredPath d={HALF_SILHOUETTE} fill={body} />
      <MirroredPath d={HALF_CONTOURS[side]} stroke={contour} />
      <MirroredPath d={HALF_OUTLINE} stroke={outline} />
      {side === 'front' && (
        <>
          <Path d={CHIN_SHADOW} fill={shadow} />
          {head}
          <Path d={NAVEL} fill={outline} />
        </>
      )}
      <Path d={HAIR[side]} fill={hair} stroke={hair} />
    </G>
  );
});
