export const SAMPLE_SIZES = ['week', 'year', 'decade'] as const;

export type SampleSize = (typeof SAMPLE_SIZES)[number];

export function parseSampleSize(text: string): SampleSize {
  const size = SAMPLE_SIZES.find((candidate) => candidate === text);
  if (!size) throw new Error(`sample must be one of ${SAMPLE_SIZES.join(', ')}; got "${text}".`);
  return size;
}
