import type { LibraryEntry } from './library-entry';

/** Lists every entry by name. A unit test validates the asset, so the app does not parse it. */
export function listLibraryEntries(): readonly LibraryEntry[] {
  // An inline require defers evaluating the asset from launch to its first use.
  return require('../../../assets/library.json');
}

export function findLibraryEntry(id: string | null | undefined): LibraryEntry | undefined {
  return id ? listLibraryEntries().find((entry) => entry.id === id) : undefined;
}

/** Finds the entry whose name or alias equals `name`, ignoring case and outer whitespace. */
export function findLibraryEntryByName(name: string): LibraryEntry | undefined {
  const lowercaseName = name.trim().toLowerCase();
  return listLibraryEntries().find((entry) =>
    [entry.name, ...entry.aliases].some((candidate) => candidate.toLowerCase() === lowercaseName),
  );
}
