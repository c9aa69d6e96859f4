import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { getMsUntilNextMinute, readClock } from '@/hooks/clock';
import { refreshStoreQueries } from '@/hooks/store/refresh-store-queries';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { TodayContext } from '@/hooks/use-today';

/** Keeps the date current, and rereads the store's queries when it changes or the app returns. */
export function TodayProvider({ children }: PropsWithChildren): ReactElement {
  const queryClient = useQueryClient();
  const [today, setToday] = useState(() => readClock().today);

  useAppStateChange('active', () => {
    setToday(readClock().today);
    refreshStoreQueries(queryClient);
  });

  // Polling each minute also catches a change of the system clock, which a midnight timer would not.
  useEffect(() => {
    function checkDate(): void {
      const currentDate = readClock().today;
      if (currentDate === today) {
        timer = setTimeout(checkDate, getMsUntilNextMinute());
        return;
      }
      setToday(currentDate);
      refreshStoreQueries(queryClient);
    }
    let timer = setTimeout(checkDate, getMsUntilNextMinute());
    return () => clearTimeout(timer);
  }, [today, queryClient]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
