import type { ReactElement } from 'react';

import { getScheduledSpan, type CompoundLevels } from '@/models/levels/compound-levels';
import { ChartLine } from '@/ui/components/chart/chart-line';

import { projectCurve, type LevelScales } from './level-scales';

type LevelLinesProps = {
  levels: CompoundLevels;
  scales: LevelScales;
  color: string;
};

const FUTURE_OPACITY = 0.45;
/** With fewer points of width per dose than this, a thinner line keeps the doses apart. */
const MIN_WIDTH_PER_DOSE = 16;

/** The curve up to now, its fainter decay after now, and the dashed scheduled curve. */
export function LevelLines({ levels, scales, color }: LevelLinesProps): ReactElement {
  const { curve, scheduledCurve, latest, now } = levels;
  const { left, right, bottom } = scales.bounds;
  const pastSpan = { start: curve.start, end: latest.time };
  const futureSpan = { start: latest.time, end: curve.end };
  const isDense = right - left < MIN_WIDTH_PER_DOSE * curve.steps.length;
  const lineProps = { color, strokeWidth: isDense ? 1.5 : 2.25 };
  return (
    <>
      <ChartLine
        {...lineProps}
        points={projectCurve(scales, curve, futureSpan)}
        baselineY={bottom}
        opacity={FUTURE_OPACITY}
      />
      {scheduledCurve && (
        <ChartLine
          isDashed
          color={color}
          strokeWidth={1.5}
          points={projectCurve(scales, scheduledCurve, getScheduledSpan(scheduledCurve, now))}
        />
      )}
      <ChartLine {...lineProps} points={projectCurve(scales, curve, pastSpan)} baselineY={bottom} />
    </>
  );
}
