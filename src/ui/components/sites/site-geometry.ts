import type { Site, SiteId } from '@/models/sites/site';

/** The figure is never drawn below one point per unit, so a target keeps at least this size. */
export const TARGET_SIZE = 44;

export type ViewBox = { x: number; y: number; width: number; height: number };

/** `full` runs from the head to the knees. `torso` is the least that shows every site. */
export const VIEW_BOXES = {
  full: { x: -140, y: 0, width: 280, height: 440 },
  torso: { x: -140, y: 90, width: 280, height: 338 },
} as const satisfies Record<string, ViewBox>;

type Point = { x: number; y: number };

/** The area of a pair of sites on the x >= 0 half of the figure, in figure units. */
type Region = { path: string; center: Point; targetCenter?: Point };

const UPPER_ABDOMEN: Region = {
  path: 'M13 200 C30 202 42 213 44 228 C44.8 234 41 238 35 238 H20 C16.5 238 14.5 236.5 13 234 C12 232 10 230 8 229 C5.5 227.5 4 225.5 4 222 V208 C4 202.5 7.5 199.4 13 200 Z',
  center: { x: 22, y: 220 },
};
const LOWER_ABDOMEN: Region = {
  path: 'M13 284 C30 282 42 271 44 256 C44.8 250 41 246 35 246 H20 C16.5 246 14.5 247.5 13 250 C12 252 10 254 8 255 C5.5 256.5 4 258.5 4 262 V276 C4 281.5 7.5 284.6 13 284 Z',
  center: { x: 22, y: 264 },
};
const THIGH: Region = {
  path: 'M46 341 C57 341 61 351 60 364 C59 380 52 405 41 405 C30 405 25 384 25 368 C25 352 34 341 46 341 Z',
  center: { x: 42.5, y: 370 },
};
const HIP: Region = {
  path: 'M51 279 C58 279 61 294 62.5 307 C63.5 318 60 324 53 323 C44 321 37 311 37 301 C37 292 44 279 51 279 Z',
  center: { x: 50, y: 303 },
  // Lower than the region's center, to clear the target of the lower abdomen.
  targetCenter: { x: 54, y: 308 },
};
const SHOULDER: Region = {
  path: 'M57 125 C69 126 76 139 77.5 153 C78.5 162 77 171 72 171 C64 171 49 152 47.5 138 C46.5 129 50 124.5 57 125 Z',
  center: { x: 63, y: 145 },
};
const ARM: Region = {
  path: 'M70 166 C79 165 83 179 85.5 194 C88 209 89 222 81 224 C73 226 68 212 64.5 197 C61 182 61 167 70 166 Z',
  center: { x: 75, y: 195 },
};
const FLANK: Region = {
  path: 'M33 220 C42 219 45 224 45 233 C45 241 47 247 47 253 C47 260 42 263 35 262 C23 260 14 253 14 241 C14 229 22 221 33 220 Z',
  center: { x: 30.5, y: 241 },
};
const GLUTE: Region = {
  path: 'M38 280 C52 279 60 290 61 304 C62 320 50 329 35 329 C20 329 11 321 11 308 C11 293 23 281 38 280 Z',
  center: { x: 36, y: 305 },
};

const REGIONS: Record<SiteId, Region> = {
  'abdomen-upper-left': UPPER_ABDOMEN,
  'abdomen-upper-right': UPPER_ABDOMEN,
  'abdomen-lower-left': LOWER_ABDOMEN,
  'abdomen-lower-right': LOWER_ABDOMEN,
  'thigh-left': THIGH,
  'thigh-right': THIGH,
  'hip-left': HIP,
  'hip-right': HIP,
  'shoulder-left': SHOULDER,
  'shoulder-right': SHOULDER,
  'arm-left': ARM,
  'arm-right': ARM,
  'flank-left': FLANK,
  'flank-right': FLANK,
  'glute-left': GLUTE,
  'glute-right': GLUTE,
};

export type SiteGeometry = Required<Region> & { scaleX: 1 | -1 };

/** The front figure faces the viewer, so the user's left is on the viewer's right. */
export function getSiteGeometry({ id, side }: Pick<Site, 'id' | 'side'>): SiteGeometry {
  const { path, center, targetCenter = center } = REGIONS[id];
  const viewerRightSuffix = side === 'front' ? '-left' : '-right';
  const scaleX = id.endsWith(viewerRightSuffix) ? 1 : -1;
  return {
    path,
    scaleX,
    center: { x: center.x * scaleX, y: center.y },
    targetCenter: { x: targetCenter.x * scaleX, y: targetCenter.y },
  };
}
