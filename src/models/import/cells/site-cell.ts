import { SITE_IDS, type SiteId } from '../../sites/site';
import { indexSynonyms, splitWords } from './words';

const REGIONS = indexSynonyms({
  abdomen: 'abdomen stomach belly tummy abdominal abs',
  thigh: 'thigh quad leg',
  hip: 'hip ventrogluteal ventroglute vg',
  shoulder: 'shoulder delt deltoid',
  arm: 'arm tricep triceps',
  flank: 'flank handle',
  glute: 'glute gluteal buttock buttocks butt',
});
const SIDES = indexSynonyms({ left: 'left l lt', right: 'right r rt' });
const HEIGHTS = indexSynonyms({ upper: 'upper top', lower: 'lower bottom' });
const QUADRANTS = indexSynonyms({
  'left upper abdomen': 'luq',
  'right upper abdomen': 'ruq',
  'left lower abdomen': 'llq',
  'right lower abdomen': 'rlq',
});

function findSingleMatch(words: string[], synonyms: Map<string, string>): string | undefined {
  const matches = new Set(words.flatMap((word) => synonyms.get(word) ?? []));
  return matches.size === 1 ? [...matches][0] : undefined;
}

/** Returns `null` unless the words, in any order, identify exactly one site. */
export function findSiteId(text: string): SiteId | null {
  if (text === '') return null;
  const words = splitWords(text).flatMap((word) => QUADRANTS.get(word)?.split(' ') ?? word);
  if (words.includes('lower') && words.includes('leg')) return null;
  const region = findSingleMatch(words, REGIONS);
  const side = findSingleMatch(words, SIDES);
  const id =
    region === 'abdomen'
      ? `abdomen-${findSingleMatch(words, HEIGHTS)}-${side}`
      : `${region}-${side}`;
  return SITE_IDS.find((siteId) => siteId === id) ?? null;
}
