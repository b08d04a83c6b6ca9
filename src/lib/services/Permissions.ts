export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type SystemSettingsPage = 'appInfo' | 'notifications' | 'batteryOptimization';

/** Runtime permissions and the system settings that limit background work. */
export interface Permissions {
  getNotificationPermission(): Promise<NotificationPermission>;
  requestNotificationPermission(): Promise<void>;
  /** Without this permission Android zeroes the GPS tags of photos and videos as they are read. */
  hasMediaLocation(): Promise<boolean>;
  /** Resolves to `blocked` when Android no longer shows the prompt. */
  requestMediaLocation(): Promise<'granted' | 'denied' | 'blocked'>;
  isBatteryOptimized(): Promise<boolean>;
  isHibernationEnabled(): Promise<boolean>;
  openSettings(page: SystemSettingsPage): Promise<void>;
}
