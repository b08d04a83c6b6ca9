import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';

import { sleep } from '@/lib/async/sleep';
import type { Clock } from '@/lib/services/Clock';
import type { ForegroundService } from '@/lib/services/ForegroundService';
import type { ProgressContent } from '@/lib/services/Notifier';
import { SECOND_MS } from '@/lib/units';

import { BackupNative } from '../../modules/backup-native';
import { buildProgressNotification, createChannels, SERVICE_ID } from './notificationLayouts';
import { subscribeToNotificationEvents } from './subscribeToNotificationEvents';

/** `NotificationEvent.TYPE_FG_TIMEOUT`, which the library's typings lack. */
const SERVICE_TIMEOUT_EVENT_TYPE: number = 9;
const START_TIMEOUT_MS = 10 * SECOND_MS;
/** The service ends some time after `stop`, and the library loses a start until then. */
const RESTART_DELAY_MS = SECOND_MS;

/** JavaScript timers run for as long as the service's task is pending. */
export function createForegroundService(clock: Clock): ForegroundService {
  let handleTaskStart: (() => void) | null = null;
  let resolveTask: (() => void) | null = null;
  let stoppedAt = -Infinity;

  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        // A service that starts after `start` has timed out has no work and no other owner.
        if (!handleTaskStart) return resolve(notifee.stopForegroundService());
        resolveTask = resolve;
        handleTaskStart();
      }),
  );

  function endTask(): void {
    resolveTask?.();
    resolveTask = null;
    stoppedAt = clock.now();
  }

  return {
    async start(content) {
      if (clock.now() - stoppedAt < RESTART_DELAY_MS) await sleep(clock, RESTART_DELAY_MS);
      await createChannels();
      // `displayNotification` resolves before the service exists, so only the task proves the start.
      await new Promise<void>((resolve, reject) => {
        handleTaskStart = resolve;
        clock.setTimer(START_TIMEOUT_MS, () =>
          reject(new Error(`Service did not start within ${START_TIMEOUT_MS} ms`)),
        );
        display(content).catch(reject);
      }).finally(() => (handleTaskStart = null));
    },

    async update(content) {
      // An update would start a stopped service again.
      if (resolveTask) await display(content);
    },

    async stop() {
      // Stopping a service that is not running can crash. Resolving the task is not enough: the
      // library reports that to the service only in the first runtime of the process.
      try {
        if (resolveTask) await notifee.stopForegroundService();
      } finally {
        endTask();
      }
    },

    subscribeToTimeout(listener) {
      subscribeToNotificationEvents(({ type }) => {
        if (type !== SERVICE_TIMEOUT_EVENT_TYPE) return;
        endTask();
        listener();
      });
    },

    acquireWakeLock: (timeoutMs) => BackupNative.acquireWakeLock(timeoutMs),
    releaseWakeLock: () => BackupNative.releaseWakeLock(),
  };
}

async function display(content: ProgressContent): Promise<void> {
  await notifee.displayNotification(
    buildProgressNotification(SERVICE_ID, content, {
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC],
    }),
  );
}
