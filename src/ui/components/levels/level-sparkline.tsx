import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { CompoundLevels } from '@/models/levels/compound-levels';
import { ChartFrame } from '@/ui/components/chart/chart-frame';
import { ChartDot } from '@/ui/components/chart/chart-line';
import { useTheme } from '@/ui/theme';

import { LevelLines } from './level-lines';
import { createLevelScales, projectPoint } from './level-scales';

const DOT_RADIUS = 4;

type LevelSparklineProps = { levels: CompoundLevels; height: number };

/** A small, decorative curve with a dot at now. The text beside it gives the level. */
export function LevelSparkline({ levels, height }: LevelSparklineProps): ReactElement {
  const color = useTheme().compoundColors[levels.compound.color].strong;
  return (
    <ChartFrame height={height}>
      {(width) => {
        const bounds = { left: 0, right: width, top: DOT_RADIUS, bottom: height - DOT_RADIUS };
        const scales = createLevelScales(levels, bounds);
        return (
          <Svg width={width} height={height}>
            <LevelLines levels={levels} scales={scales} color={color} />
            <ChartDot
              point={projectPoint(scales, levels.latest)}
              color={color}
              radius={DOT_RADIUS}
            />
          </Svg>
        );
      }}
    </ChartFrame>
  );
}
