import notifee, {
  AndroidImportance,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import materialTheme from '@/constants/materialTheme.json';
import type { AttentionContent, ProgressContent } from '@/lib/services/Notifier';

export const PROGRESS_ID = 'progress';
export const SERVICE_ID = 'service';
export const ATTENTION_ID = 'attention';
export const CANCEL_ACTION_ID = 'cancel';

const PROGRESS_CHANNEL = {
  id: 'progress',
  name: 'Backup progress',
  importance: AndroidImportance.LOW,
};
const ATTENTION_CHANNEL = {
  id: 'attention',
  name: 'Backup problems',
  importance: AndroidImportance.DEFAULT,
};

const COMMON_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: materialTheme.schemes.light.primary,
  pressAction: { id: 'default', launchActivity: 'default' },
};

/** Creating a channel that exists changes nothing. */
export function createChannels(): Promise<void> {
  return notifee.createChannels([PROGRESS_CHANNEL, ATTENTION_CHANNEL]);
}

export function buildProgressNotification(
  id: string,
  { title, body, percent }: ProgressContent,
  options: NotificationAndroid,
): Notification {
  return {
    id,
    title,
    body,
    data: { target: 'runProgress' },
    android: {
      ...COMMON_OPTIONS,
      channelId: PROGRESS_CHANNEL.id,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      progress: percent === null ? { indeterminate: true } : { max: 100, current: percent },
      actions: [{ title: 'Cancel', pressAction: { id: CANCEL_ACTION_ID } }],
      ...options,
    },
  };
}

export function buildAttentionNotification({
  title,
  body,
  target,
}: AttentionContent): Notification {
  return {
    id: ATTENTION_ID,
    title,
    body,
    data: { target },
    android: {
      ...COMMON_OPTIONS,
      channelId: ATTENTION_CHANNEL.id,
      style: { type: AndroidStyle.BIGTEXT, text: body },
    },
  };
}
