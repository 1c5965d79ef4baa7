import type { ExpoConfig } from 'expo/config';

import prompts from './App/i18n/permissionPrompts.json';

const APP_ID = 'app.parvadeep';
const MAROON = '#741C1C';

const config: ExpoConfig = {
  name: 'Parvadeep',
  slug: 'parvadeep',
  scheme: 'parvadeep',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  locales: Object.fromEntries(
    Object.entries(prompts).map(([language, { location, photos }]) => [
      language,
      {
        ios: {
          NSLocationWhenInUseUsageDescription: location,
          NSPhotoLibraryUsageDescription: photos,
        },
      },
    ]),
  ),
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: MAROON },
    // A backup would carry the sign-in and the donation history to another phone.
    allowBackup: false,
    // Without it, Android 12 and later may hold a reminder back for an hour, which is past sunset.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: MAROON },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: prompts.en.photos,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.en.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: MAROON, defaultChannel: 'updates' },
    ],
  ],
};

export default config;
