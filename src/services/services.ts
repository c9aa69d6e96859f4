import type { BackupApi } from './backup/backup-api';
import type { SessionStore } from './backup/session-store';
import type { FileService } from './file-service';
import type { Haptics } from './haptics';
import type { IdGenerator } from './id-generator';
import type { KeyValueStore } from './key-value-store';
import type { NotificationService } from './notification-service';
import type { PlatformControls } from './platform-controls';
import type { Runtime } from './runtime';

/**
 * Every platform dependency of the app. To add one:
 * 1. declare its interface in a file of this directory, and add a field here;
 * 2. implement it in `device/`, and add it to `device/device-services.ts`;
 * 3. write its browser stand-in, and add it to `dev/browser/browser-services.ts`.
 */
export interface Services {
  keyValueStore: KeyValueStore;
  sessionStore: SessionStore;
  /** `null` in a build without `EXPO_PUBLIC_API_URL`. */
  backupApi: BackupApi | null;
  createId: IdGenerator;
  haptics: Haptics;
  files: FileService;
  notifications: NotificationService;
  runtime: Runtime;
  controls: PlatformControls;
}
