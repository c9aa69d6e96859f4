import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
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
const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];

/** Returns the `<include>` elements of a file of Android backup rules. */
function readBackupIncludes(fileName: string) {
  return readBackupRules(fileName).match(/<include [^>]*>/g) ?? [];
}

function readBackupRules(fileName: string) {
  return readFileSync(path.join(PROJECT_ROOT, 'plugins/android-backup-rules', fileName), 'utf8');
}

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
    const declaredNames = permissions
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(declaredNames.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.USE_BIOMETRIC',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])("removes a linked library's %s", (name) => {
    expect(permissions).toContainEqual({ $: { 'android:name': name, 'tools:node': 'remove' } });
  });
});

// AsyncStorage is in the `database` domain, and the session token is in `sharedpref`.
describe('Android backup rules', () => {
  it('on Android 12 and later include only the database, for cloud and transfer', () => {
    expect(readBackupIncludes('xml/data_extraction_rules.xml')).toEqual([
      '<include domain="database" path="." />',
      '<include domain="database" path="." />',
    ]);
  });

  it('on Android 12 and later require encryption for the cloud', () => {
    expect(readBackupRules('xml/data_extraction_rules.xml')).toContain(
      '<cloud-backup disableIfNoEncryptionCapabilities="true">',
    );
  });

  it('on Android 9 to 11 include only the database, encrypted or in a transfer', () => {
    expect(readBackupIncludes('xml-v28/backup_rules.xml')).toEqual([
      '<include domain="database" path="." requireFlags="clientSideEncryption" />',
      '<include domain="database" path="." requireFlags="deviceToDeviceTransfer" />',
    ]);
  });

  it.each(['database', 'sharedpref'])('on Android 8 and earlier exclude %s', (domain) => {
    expect(readBackupRules('xml/backup_rules.xml')).toContain(
      `<exclude domain="${domain}" path="." />`,
    );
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

  it('requires HTTPS outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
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
