import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import materialTheme from './src/constants/materialTheme.json';

const PACKAGE_NAME = 'com.foldkeep.app';
const { light, dark } = materialTheme.schemes;

const config: ExpoConfig = {
  name: 'Foldkeep',
  slug: 'foldkeep',
  version,
  platforms: ['android'],
  // Google redirects to `com.foldkeep.app:/oauthredirect`.
  scheme: PACKAGE_NAME,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  android: {
    package: PACKAGE_NAME,
    versionCode: 1,
    // Restored sources would have no grants.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: light.primary,
    },
    permissions: ['ACCESS_MEDIA_LOCATION', 'POST_NOTIFICATIONS', 'WAKE_LOCK'],
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-secure-store',
    // Minification stays off until a minified build has run on a device.
    [
      'expo-build-properties',
      {
        android: {
          enableMinifyInReleaseBuilds: false,
          enableShrinkResourcesInReleaseBuilds: false,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 112,
        backgroundColor: light.surface,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.surface },
      },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: { types: ['dataSync'] },
          icons: [
            { name: 'ic_notification', path: './assets/notification-icon.png', type: 'small' },
          ],
        },
      },
    ],
  ],
};

export default config;
