import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Scheduler } from '@/lib/services/Scheduler';

/** Android stores this name, so it must stay the same in every release. */
const TASK_NAME = 'foldkeep-backup';
const INTERVAL_MINUTES = 15;

export const scheduler: Scheduler = {
  defineTask(task) {
    defineTask(TASK_NAME, async () => {
      await task();
      return BackgroundTaskResult.Success;
    });
  },

  // Both calls do nothing when the task is already in that state.
  setRegistered: (isRegistered) =>
    isRegistered
      ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
