import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.ebbline';
const ACCENT_COLOR = '#0B6468';
const LIGHT_BACKGROUND = '#FAF7F2';
const DARK_BACKGROUND = '#0E1A1C';

const config: ExpoConfig = {
  name: 'Ebbline',
  slug: 'ebbline',
  scheme: 'ebbline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/brand/icon.png', dark: './assets/brand/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-foreground.png',
      monochromeImage: './assets/brand/adaptive-monochrome.png',
      backgroundColor: LIGHT_BACKGROUND,
    },
    // expo-notifications does not declare it, and without it a reminder can be an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/brand/splash.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    './plugins/without-push-entitlement',
    ['expo-notifications', { icon: './assets/brand/notification.png', color: ACCENT_COLOR }],
    // The backup rules of this plugin leave out AsyncStorage; with-device-backup replaces them.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    './plugins/with-device-backup',
    ['./plugins/with-async-storage-size', { megabytes: 512 }],
  ],
};

export default config;
