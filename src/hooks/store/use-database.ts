import { createContext } from 'react';

import type { Database } from '@/storage/engine/database';

import { useRequiredContext } from '../use-required-context';

export const DatabaseContext = createContext<Database | null>(null);

/** Returns the open database. Prefer `useStoreQuery` and `useStoreMutation`. */
export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
