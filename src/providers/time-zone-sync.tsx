import { useState } from 'react';

import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useDatabase } from '@/hooks/use-database';
import { useServices } from '@/hooks/use-services';

/** Hermes keeps the time zone that it started in, so the app reloads after the zone changes. */
export function TimeZoneSync(): null {
  const { runtime } = useServices();
  const database = useDatabase();
  const [launchTimeZone] = useState(() => runtime.getTimeZone());

  useAppStateChange('active', () => {
    if (runtime.getTimeZone() === launchTimeZone) return;
    void database.waitUntilIdle().then(() => runtime.reloadApp());
  });

  return null;
}
