import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import type { Runtime } from '../runtime';

export const deviceRuntime: Runtime = {
  getTimeZone: () => getCalendars()[0].timeZone,
  reloadApp: () => reloadAppAsync(),
};
