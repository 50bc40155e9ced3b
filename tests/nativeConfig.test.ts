import { execFileSync } from 'node:child_process';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json']).toString(),
);
const { ios, android } = config._internal.modResults;
const permissionKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
const { manifest } = android.manifest;

test('Android asks only for the network and vibration, besides what its libraries declare', () => {
  const permissions = (manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(permissions).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});

test('iOS asks only for the camera and photos', () => {
  expect(permissionKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(permissionKeys)('%s is worded in English and in Turkish', (key) => {
  const { en, tr } = config.locales;
  expect(en.ios[key]).toBe(ios.infoPlist[key]);
  expect(tr.ios[key]).toContain('sorun bildirimi');
});

test('the token is excluded from backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('iOS refuses unencrypted connections outside the local network', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
