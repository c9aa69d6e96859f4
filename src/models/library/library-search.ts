import Fuse from 'fuse.js/basic';

import { listLibraryEntries } from './library';
import type { LibraryCategory, LibraryEntry } from './library-entry';

export type LibraryHit = {
  entry: LibraryEntry;
  /** The alias that matched, or `null` if the name did. */
  alias: string | null;
};

export type LibrarySearchResult = {
  /** Best first, with at most one hit per entry. */
  hits: LibraryHit[];
  /** True if nothing matches as typed, so `hits` holds similar names. */
  isApproximate: boolean;
};

type SearchTerm = LibraryHit & { text: string; words: string[] };
type SearchIndex = { terms: SearchTerm[]; fuse: Fuse<SearchTerm> };

/** Allows about one wrong character in every three. */
const FUZZY_THRESHOLD = 0.3;
/** A shorter query occurs inside unrelated names, as "NAD" does in "Gonadorelin". */
const MIN_INFIX_QUERY_LENGTH = 5;

let searchIndex: SearchIndex | undefined;

/** Separates letters from digits, so that "bpc157" and "BPC-157" give the same words. */
function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .match(/[a-z]+|\d+/g) ?? []
  );
}

function includesAllWords(words: readonly string[], requiredWords: readonly string[]): boolean {
  return requiredWords.every((word) => words.includes(word));
}

function buildSearchIndex(): SearchIndex {
  const terms = listLibraryEntries().flatMap((entry) =>
    [null, ...entry.aliases].map((alias) => {
      const text = alias ?? entry.name;
      return { entry, alias, text, words: splitWords(text) };
    }),
  );
  const options = { keys: ['text'], threshold: FUZZY_THRESHOLD, ignoreLocation: true };
  return { terms, fuse: new Fuse(terms, { ...options, ignoreFieldNorm: true }) };
}

/** Lower is better: an exact match, several whole words, then the first word; names before aliases. */
function getRank({ words, alias }: SearchTerm, queryWords: readonly string[]): number {
  if (words.join() === queryWords.join()) return 0;
  if (queryWords.length > 1 && includesAllWords(words, queryWords)) return 1;
  const matchesFirstWord = words[0]!.startsWith(queryWords[0]!);
  return (matchesFirstWord ? 2 : 4) + (alias === null ? 0 : 1);
}

/** Finds the terms in which every word of `query` starts a word, as "vit d" does in "Vitamin D3". */
function findPrefixMatches(terms: readonly SearchTerm[], query: string): SearchTerm[] {
  const queryWords = splitWords(query);
  if (queryWords.length === 0) return [];
  return terms
    .filter(({ words }) =>
      queryWords.every((prefix) => words.some((word) => word.startsWith(prefix))),
    )
    .sort((first, second) => getRank(first, queryWords) - getRank(second, queryWords));
}

/** Finds the terms that `query` contains, as in "magnesium glycinate", then similar spellings. */
function findApproximateMatches({ terms, fuse }: SearchIndex, query: string): SearchTerm[] {
  const queryWords = splitWords(query);
  const containedTerms = terms.filter(({ words }) => includesAllWords(queryWords, words));
  const allowsInfix = query.length >= MIN_INFIX_QUERY_LENGTH;
  const firstCharacter = query.charAt(0).toLowerCase();
  const similarTerms = fuse
    .search(query)
    .map(({ item }) => item)
    .filter(({ words }) => allowsInfix || words.some((word) => word.startsWith(firstCharacter)));
  return [...containedTerms, ...similarTerms];
}

/** Searches names and aliases. A blank `query` lists every entry of `category` by name. */
export function searchLibrary(
  query: string,
  category: LibraryCategory | null = null,
): LibrarySearchResult {
  const trimmedQuery = query.trim();
  searchIndex ??= buildSearchIndex();
  const { terms } = searchIndex;
  const prefixMatches = trimmedQuery === '' ? terms : findPrefixMatches(terms, trimmedQuery);
  const isApproximate = prefixMatches.length === 0;
  const matches = isApproximate ? findApproximateMatches(searchIndex, trimmedQuery) : prefixMatches;

  const hitsById = new Map<string, LibraryHit>();
  for (const { entry, alias } of matches) {
    const isInCategory = category === null || entry.category === category;
    if (isInCategory && !hitsById.has(entry.id)) hitsById.set(entry.id, { entry, alias });
  }
  return { hits: [...hitsById.values()], isApproximate };
}
