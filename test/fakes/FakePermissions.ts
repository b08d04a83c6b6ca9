import type {
  NotificationPermission,
  Permissions,
  SystemSettingsPage,
} from '@/lib/services/Permissions';

/** Starts as a phone on which every setting suits the app. */
export class FakePermissions implements Permissions {
  notifications: NotificationPermission = 'granted';
  mediaLocation = true;
  batteryOptimized = false;
  hibernation = false;
  /** The user's answer to a permission prompt. */
  grantsRequests = true;
  readonly openedPages: SystemSettingsPage[] = [];

  getNotificationPermission = async () => this.notifications;
  hasMediaLocation = async () => this.mediaLocation;
  isBatteryOptimized = async () => this.batteryOptimized;
  isHibernationEnabled = async () => this.hibernation;

  async requestNotificationPermission(): Promise<void> {
    this.notifications = this.grantsRequests ? 'granted' : 'denied';
  }

  async requestMediaLocation(): Promise<'granted' | 'denied'> {
    this.mediaLocation = this.grantsRequests;
    return this.mediaLocation ? 'granted' : 'denied';
  }

  async openSettings(page: SystemSettingsPage): Promise<void> {
    this.openedPages.push(page);
  }
}
