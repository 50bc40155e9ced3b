import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#1F4F86';
const APPLICATION_ID = process.env.PINARD_APPLICATION_ID ?? 'org.pinard.app';

const IOS_PERMISSION_TEXT = {
  en: {
    NSCameraUsageDescription: 'Pinard uses the camera to add a photo to a problem report.',
    NSPhotoLibraryUsageDescription: 'Pinard opens your photos to add one to a problem report.',
  },
  tr: {
    NSCameraUsageDescription: 'Pinard, sorun bildirimine fotoğraf eklemek için kamerayı kullanır.',
    NSPhotoLibraryUsageDescription:
      'Pinard, sorun bildirimine görsel eklemek için fotoğraflarınızı açar.',
  },
};

const config: ExpoConfig = {
  name: 'Pinard',
  slug: 'pinard',
  scheme: 'pinard',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: IOS_PERMISSION_TEXT.en }, tr: { ios: IOS_PERMISSION_TEXT.tr } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // The token and the forms must not be copied into a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND_COLOR },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['en', 'tr'] }],
    ['expo-splash-screen', { image: './assets/logo.png', backgroundColor: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: IOS_PERMISSION_TEXT.en.NSCameraUsageDescription,
        photosPermission: IOS_PERMISSION_TEXT.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
  extra: {
    // The server of the phone apps.
    apiBaseUrl: process.env.PINARD_API_URL,
    // The server of the web app, when it is not the origin that serves the page.
    webApiBaseUrl: process.env.PINARD_WEB_API_URL,
  },
};

export default config;
