import { useCallback, useSyncExternalStore } from 'react';

import type { Settings } from '@/models/settings/settings';

import { useDatabase } from './store/use-database';
import { useStoreMutation } from './store/use-store-mutation';

/** Use the function form to derive a value from the current one, so quick taps lose no update. */
export type SettingsUpdate = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

export function useSettings(): Settings {
  const database = useDatabase();
  const subscribe = useCallback((listener: () => void) => database.subscribe(listener), [database]);
  return useSyncExternalStore(subscribe, () => database.settings);
}

export function useUpdateSettings(): (update: SettingsUpdate) => void {
  return useStoreMutation((transaction, update: SettingsUpdate) =>
    transaction.updateSettings(
      typeof update === 'function' ? update(transaction.settings) : update,
    ),
  ).mutate;
}
