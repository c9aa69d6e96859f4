import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';

import { createIdGenerator } from '../id-generator';
import type { Services } from '../services';
import { deviceControls } from './device-controls';
import { createDeviceFileService } from './device-file-service';
import { deviceHaptics } from './device-haptics';
import { deviceRuntime } from './device-runtime';

export function createDeviceServices(): Services {
  return {
    keyValueStore: AsyncStorage,
    // Unlike getRandomBytes, getRandomValues never falls back to Math.random.
    createId: createIdGenerator(getRandomValues),
    haptics: deviceHaptics,
    files: createDeviceFileService(),
    runtime: deviceRuntime,
    controls: deviceControls,
  };
}
