import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.ebbline';
const ACCENT_COLOR = '#0B6468';
const LIGHT_BACKGROUND = '#FAF7F2';
const DARK_BACKGROUND = '#0E1A1C';

/** Gradle merges these into the manifest from Expo's template and from linked libraries. */
const UNUSED_ANDROID_PERMISSIONS = [
  // The template and expo-file-system.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // androidx.biometric, linked by expo-secure-store.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Play Install Referrer, linked by expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Firebase Messaging, linked by expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  // ShortcutBadger, linked by expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Ebbline',
  slug: 'ebbline',
  scheme: 'ebbline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/brand/icon.png', dark: './assets/brand/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A development build loads its bundle over HTTP from the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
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
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  experiments: { reactCompiler: true },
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
