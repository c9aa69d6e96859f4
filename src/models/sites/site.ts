import { z } from 'zod';

/** Injection sites in tie-break order. Left and right are anatomical. */
export const SITES = [
  { id: 'abdomen-upper-left', label: 'Upper left abdomen', side: 'front' },
  { id: 'abdomen-upper-right', label: 'Upper right abdomen', side: 'front' },
  { id: 'abdomen-lower-left', label: 'Lower left abdomen', side: 'front' },
  { id: 'abdomen-lower-right', label: 'Lower right abdomen', side: 'front' },
  { id: 'thigh-left', label: 'Left thigh', side: 'front' },
  { id: 'thigh-right', label: 'Right thigh', side: 'front' },
  { id: 'hip-left', label: 'Left hip', side: 'front' },
  { id: 'hip-right', label: 'Right hip', side: 'front' },
  { id: 'shoulder-left', label: 'Left shoulder', side: 'front' },
  { id: 'shoulder-right', label: 'Right shoulder', side: 'front' },
  { id: 'arm-left', label: 'Left arm', side: 'back' },
  { id: 'arm-right', label: 'Right arm', side: 'back' },
  { id: 'flank-left', label: 'Left flank', side: 'back' },
  { id: 'flank-right', label: 'Right flank', side: 'back' },
  { id: 'glute-left', label: 'Left glute', side: 'back' },
  { id: 'glute-right', label: 'Right glute', side: 'back' },
] as const;

export type Site = (typeof SITES)[number];
export type SiteId = Site['id'];
export type BodySide = Site['side'];

export const SITE_IDS: SiteId[] = SITES.map((site) => site.id);
export const siteIdSchema = z.enum(SITE_IDS, 'This injection site is not known.');

const SITE_LABELS = Object.fromEntries(SITES.map(({ id, label }) => [id, label])) as Record<
  SiteId,
  string
>;

export function getSiteLabel(siteId: SiteId): string {
  return SITE_LABELS[siteId];
}
