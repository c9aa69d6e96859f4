import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { getRandomValues } from 'expo-crypto';

import { createHttpBackupApi } from '../backup/http-backup-api';
import { createIdGenerator } from '../id-generator';
import type { Services } from '../services';
import { deviceControls } from './device-controls';
import { createDeviceFileService } from './device-file-service';
import { deviceHaptics } from './device-haptics';
import { createDeviceNotificationService } from './device-notification-service';
import { createDeviceRuntime } from './device-runtime';
import { deviceSessionStore } from './device-session-store';

export function createDeviceServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  return {
    keyValueStore: AsyncStorage,
    sessionStore: deviceSessionStore,
    // React Native's XMLHttpRequest compresses an upload. Expo's fetch does not.
    backupApi: apiUrl
      ? createHttpBackupApi(axios.create({ baseURL: apiUrl, adapter: 'xhr' }))
      : null,
    // Unlike getRandomBytes, getRandomValues never falls back to Math.random.
    createId: createIdGenerator(getRandomValues),
    haptics: deviceHaptics,
    files: createDeviceFileService(),
    notifications: createDeviceNotificationService(),
    runtime: createDeviceRuntime(),
    controls: deviceControls,
  };
}
