import { existsSync, readFileSync } from 'node:fs';

import { readNativeConfig, runJsonCommand } from './nativeConfig';

const {
  manifest: { manifest },
  gradleProperties,
} = readNativeConfig('android');
const [application] = manifest.application;
const permissions = manifest['uses-permission'].map(({ $ }) => ({
  name: $['android:name'],
  isBlocked: $['tools:node'] === 'remove',
}));
const blockedNames = permissions.filter(({ isBlocked }) => isBlocked).map(({ name }) => name);

/** Returns the permissions that Gradle merges from the autolinked packages' manifests. */
function listLibraryPermissions() {
  const runAutolinking = (command) =>
    runJsonCommand(require.resolve('expo/bin/autolinking'), [command, '--platform', 'android']);
  const projects = [
    ...runAutolinking('resolve').modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(runAutolinking('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android,
    ),
  ];
  return projects
    .map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]+android:name="(.+?)"/g),
    ])
    .map((match) => match[1]);
}

test('the app and its libraries request only the documented permissions', () => {
  const names = new Set([...permissions.map(({ name }) => name), ...listLibraryPermissions()]);
  expect([...names].filter((name) => !blockedNames.includes(name)).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
  ]);
});

test.each([
  'android.permission.RECORD_AUDIO',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'com.google.android.gms.permission.AD_ID',
  'com.google.android.c2dm.permission.RECEIVE',
])('%s is removed even if a Maven dependency declares it', (name) => {
  expect(blockedNames).toContain(name);
});

test('cloud backup is off', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test.each([
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'expo.modules.updates.ENABLED',
])('%s is false', (name) => {
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': name, 'android:value': 'false' },
  });
});

test.each([
  ['AsyncStorage_db_size_in_MB', '100'],
  ['expo.camera.barcode-scanner-enabled', 'false'],
])('the Gradle property %s is %s', (key, value) => {
  expect(gradleProperties).toContainEqual({ type: 'property', key, value });
});
