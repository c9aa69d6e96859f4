import { createIdGenerator } from '@/services/id-generator';
import type { Services } from '@/services/services';

import { browserSessionStore, createBrowserBackupApi } from './browser-backup';
import { browserControls } from './browser-controls';
import { browserFileService } from './browser-file-service';
import { createBrowserNotificationService } from './browser-notification-service';
import { indexedDbStore } from './indexed-db-store';

function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function createBrowserServices(): Services {
  const launchTimeZone = getTimeZone();
  return {
    keyValueStore: indexedDbStore,
    sessionStore: browserSessionStore,
    backupApi: createBrowserBackupApi(),
    createId: createIdGenerator((buffer) => crypto.getRandomValues(buffer)),
    haptics: { playSelection: () => {}, playSuccess: () => {} },
    files: browserFileService,
    notifications: createBrowserNotificationService(),
    runtime: {
      hasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
      reloadApp: async () => location.reload(),
    },
    controls: browserControls,
  };
}
