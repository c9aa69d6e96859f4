/** Splits text into lower-case words without accents or ASCII punctuation. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .split(/[^a-z0-9\u00c0-\u1fff\u2600-\ud7ff]+/)
    .filter(Boolean);
}

/** Inverts a table of space-separated synonyms into a map from each synonym to its key. */
export function indexSynonyms<Key extends string>(table: Record<Key, string>): Map<string, Key> {
  const entries = Object.entries(table) as [Key, string][];
  return new Map(entries.flatMap(([key, words]) => words.split(' ').map((word) => [word, key])));
}
