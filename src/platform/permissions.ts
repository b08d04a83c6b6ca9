import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import notifee, { AuthorizationStatus } from 'react-native-notify-kit';

import type { Permissions } from '@/lib/services/Permissions';

import { BackupNative } from '../../modules/backup-native';

const MEDIA_LOCATION = 'android.permission.ACCESS_MEDIA_LOCATION';
/** Earlier versions have neither the permission nor the redaction. */
const MEDIA_LOCATION_API_LEVEL = 29;

export const permissions: Permissions = {
  async getNotificationPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    return authorizationStatus === AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
  },

  async requestNotificationPermission() {
    await notifee.requestPermission();
  },

  hasMediaLocation: async () =>
    Number(Platform.Version) < MEDIA_LOCATION_API_LEVEL || PermissionsAndroid.check(MEDIA_LOCATION),

  async requestMediaLocation() {
    const result = await PermissionsAndroid.request(MEDIA_LOCATION);
    return result === 'never_ask_again' ? 'blocked' : result;
  },

  isBatteryOptimized: () => isBatteryOptimizationEnabledAsync(),
  isHibernationEnabled: () => BackupNative.isHibernationEnabled(),

  async openSettings(page) {
    if (page === 'appInfo') await Linking.openSettings();
    if (page === 'notifications') await notifee.openNotificationSettings();
    if (page === 'batteryOptimization') {
      await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
    }
  },
};
