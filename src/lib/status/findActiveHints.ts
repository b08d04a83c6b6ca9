import type { Permissions } from '@/lib/services/Permissions';
import { type Hint, HINTS } from '@/lib/storage/configSchemas';

/** The phone settings that put backups at risk, most urgent first. */
export async function findActiveHints(permissions: Permissions): Promise<Hint[]> {
  const isActive: Record<Hint, boolean> = {
    notifications: (await permissions.getNotificationPermission()) !== 'granted',
    mediaLocation: !(await permissions.hasMediaLocation()),
    batteryOptimization: await permissions.isBatteryOptimized(),
    hibernation: await permissions.isHibernationEnabled(),
  };
  return HINTS.filter((hint) => isActive[hint]);
}

/** Shows the permission prompt while Android still offers it, and else opens the setting. */
export async function openHintSetting(permissions: Permissions, hint: Hint): Promise<void> {
  switch (hint) {
    case 'notifications':
      return (await permissions.getNotificationPermission()) === 'undetermined'
        ? permissions.requestNotificationPermission()
        : permissions.openSettings('notifications');
    case 'mediaLocation':
      if ((await permissions.requestMediaLocation()) === 'blocked') {
        await permissions.openSettings('appInfo');
      }
      return;
    case 'batteryOptimization':
      return permissions.openSettings('batteryOptimization');
    case 'hibernation':
      return permissions.openSettings('appInfo');
  }
}
