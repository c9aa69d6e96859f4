import { mean } from 'simple-statistics';

import type { Pattern } from './patterns';

/** A pattern's shared days, partitioned by whether the covariate exceeds `threshold`. */
export type PatternSplit = {
  threshold: number;
  upperDayCount: number;
  lowerDayCount: number;
  /** The subject's mean on the upper days minus its mean on the lower days, in its metric unit. */
  meanDifference: number;
};

/** A difference below this fraction of the largest one is floating-point error. */
const RELATIVE_TOLERANCE = 1e-6;

function splitAtThreshold(
  { subjectValues, covariateValues }: Pattern,
  threshold: number,
): PatternSplit {
  const isUpperDay = covariateValues.map((value) => value > threshold);
  const upperValues = subjectValues.filter((_, index) => isUpperDay[index]);
  const lowerValues = subjectValues.filter((_, index) => !isUpperDay[index]);
  return {
    threshold,
    upperDayCount: upperValues.length,
    lowerDayCount: lowerValues.length,
    meanDifference: mean(upperValues) - mean(lowerValues),
  };
}

function getImbalance({ upperDayCount, lowerDayCount }: PatternSplit): number {
  return Math.abs(upperDayCount - lowerDayCount);
}

/**
 * Splits the days into those with and without the covariate, or else as evenly as possible.
 * Only a split whose difference has the sign of r is eligible, so that the sentence is true. One
 * always exists, because the covariance is a positively weighted sum of all splits' differences.
 */
export function splitPattern(pattern: Pattern): PatternSplit {
  const thresholds = [...new Set(pattern.covariateValues)]
    .sort((first, second) => first - second)
    .slice(0, -1);
  const splits = thresholds.map((threshold) => splitAtThreshold(pattern, threshold));
  const getAlignedDifference = (split: PatternSplit): number =>
    split.meanDifference * Math.sign(pattern.correlation);
  const roundingError = Math.max(...splits.map(getAlignedDifference)) * RELATIVE_TOLERANCE;
  const eligibleSplits = splits.filter((split) => getAlignedDifference(split) >= roundingError);
  return (
    eligibleSplits.find((split) => split.threshold === 0) ??
    eligibleSplits.reduce((best, split) =>
      getImbalance(split) < getImbalance(best) ? split : best,
    )
  );
}
