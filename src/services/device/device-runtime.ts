import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Runtime } from '../runtime';

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

export function createDeviceRuntime(): Runtime {
  const launchTimeZone = getTimeZone();
  let pendingReload: Promise<void> | undefined;
  return {
    hasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
    reloadApp() {
      pendingReload ??= reloadAppAsync();
      return pendingReload;
    },
  };
}
