import notifee, {
  AuthorizationStatus,
  EventType,
  type Notification,
} from 'react-native-notify-kit';

import type { NotificationTarget, Notifier } from '@/lib/services/Notifier';

import {
  ATTENTION_ID,
  buildAttentionNotification,
  buildProgressNotification,
  CANCEL_ACTION_ID,
  createChannels,
  PROGRESS_ID,
} from './notificationLayouts';
import { subscribeToNotificationEvents } from './subscribeToNotificationEvents';

export const notifier: Notifier = {
  showProgress: (content, timeoutMs) =>
    displayIfPermitted(
      buildProgressNotification(PROGRESS_ID, content, { timeoutAfter: timeoutMs }),
    ),
  hideProgress: () => notifee.cancelDisplayedNotification(PROGRESS_ID),
  showAttention: (content) => displayIfPermitted(buildAttentionNotification(content)),
  hideAttention: () => notifee.cancelDisplayedNotification(ATTENTION_ID),

  subscribe(listener) {
    subscribeToNotificationEvents(async ({ type, detail }) => {
      if (type === EventType.PRESS) {
        // The library keeps every tap until this call, and a later `getLaunchTarget` would repeat it.
        await notifee.getInitialNotification();
        await listener({ type: 'open', target: getTarget(detail.notification) });
      }
      if (type === EventType.ACTION_PRESS && detail.pressAction?.id === CANCEL_ACTION_ID) {
        await listener({ type: 'cancel' });
      }
    });
  },

  async getLaunchTarget() {
    const initial = await notifee.getInitialNotification();
    return initial ? getTarget(initial.notification) : null;
  },
};

/** `displayNotification` rejects while the permission is denied. */
async function displayIfPermitted(notification: Notification): Promise<void> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return;
  await createChannels();
  await notifee.displayNotification(notification);
}

function getTarget(notification: Notification | undefined): NotificationTarget {
  return notification?.data?.target === 'runProgress' ? 'runProgress' : 'home';
}
