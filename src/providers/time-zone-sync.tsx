import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useRequestReload } from '@/hooks/use-request-reload';
import { useServices } from '@/hooks/use-services';

/** Hermes keeps the time zone that it started in, so the app reloads after the zone changes. */
export function TimeZoneSync(): null {
  const { runtime } = useServices();
  const requestReload = useRequestReload();

  useAppStateChange('active', () => {
    if (runtime.hasTimeZoneChanged()) requestReload();
  });

  return null;
}
