import { router } from 'expo-router';

export function openLibraryEntry(id: string): void {
  router.push({ pathname: '/library/[id]', params: { id } });
}

/** Opens the compound editor, prefilled from a library entry or with a custom name. */
export function openNewCompound(params: { libraryId: string } | { name: string }): void {
  router.push({ pathname: '/compound/new', params });
}
