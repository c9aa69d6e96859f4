import { useEffect } from 'react';

import { useDatabase } from '@/hooks/store/use-database';
import { refreshStoredNotes } from '@/storage/health/stored-note-repository';

const DEBOUNCE_DELAY_MS = 2000;

/** Refreshes invalidated stored notes after launch and after each burst of commits. */
export function DailyNoteSync(): null {
  const database = useDatabase();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let controller: AbortController | undefined;

    function startRefresh(): void {
      controller = new AbortController();
      // No screen shows stored notes. A failed refresh stays pending until the next commit or launch.
      refreshStoredNotes(database, controller.signal).catch(() => undefined);
    }

    function cancelRefresh(): void {
      clearTimeout(timer);
      controller?.abort();
    }

    function scheduleRefresh(): void {
      cancelRefresh();
      timer = setTimeout(startRefresh, DEBOUNCE_DELAY_MS);
    }

    scheduleRefresh();
    const unsubscribe = database.subscribe(scheduleRefresh);
    return () => {
      unsubscribe();
      cancelRefresh();
    };
  }, [database]);

  return null;
}
