import { execFileSync } from 'node:child_process';

const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']).toString(),
)._internal.modResults;
const { manifest } = android.manifest;

test('Android asks only for the network and vibration, besides what its libraries declare', () => {
  const permissions = (manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(permissions).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});

test('iOS asks only for the camera and photos', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('the token is excluded from backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('iOS refuses unencrypted connections outside the local network', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
