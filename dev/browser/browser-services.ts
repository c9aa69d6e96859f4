import { createIdGenerator } from '@/services/id-generator';
import type { Services } from '@/services/services';

import { browserSessionStore, createBrowserBackupApi } from './browser-backup';
import { browserControls } from './browser-controls';
import { browserFileService } from './browser-file-service';
import { createBrowserNotificationService } from './browser-notification-service';
import { indexedDbStore } from './indexed-db-store';

export function createBrowserServices(): Services {
  return {
    keyValueStore: indexedDbStore,
    sessionStore: browserSessionStore,
    backupApi: createBrowserBackupApi(),
    createId: createIdGenerator((buffer) => crypto.getRandomValues(buffer)),
    haptics: { playSelection: () => {}, playSuccess: () => {} },
    files: browserFileService,
    notifications: createBrowserNotificationService(),
    runtime: {
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      reloadApp: async () => location.reload(),
    },
    controls: browserControls,
  };
}
