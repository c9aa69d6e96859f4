import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

// Introspection runs the config plugins and returns the native files that they would write.
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

describe('Android', () => {
  it('raises the AsyncStorage limit to 512 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  it("uses the app's own backup rules", () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('sets the notification icon', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });

  it('declares only the permissions that the app uses', () => {
    const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];
    const declaredNames = permissions
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(declaredNames.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });
});

describe('iOS', () => {
  it('includes AsyncStorage in the device backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('declares no permission prompts', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  it('follows the system colour scheme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

it('references only image files that exist', () => {
  const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+\.png/g);

  expect(imagePaths?.filter((file) => !existsSync(path.join(PROJECT_ROOT, file)))).toEqual([]);
});
