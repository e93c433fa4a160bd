import { readNativeConfig } from './nativeConfig';

const { infoPlist, entitlements } = readNativeConfig('ios');

test('the camera is the only protected resource', () => {
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
  ]);
});

test('there is no push or iCloud entitlement', () => {
  expect(entitlements).toEqual({});
});

test('there is no background mode', () => {
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('stored data is excluded from backups', () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('internet connections require TLS', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
