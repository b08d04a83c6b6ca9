import { z } from 'zod';

import type { Clock } from '@/lib/services/Clock';
import type { Hint, Settings } from '@/lib/storage/configSchemas';
import type { Storage } from '@/lib/storage/Storage';
import { toWallTime } from '@/lib/time/wallTime';

const MAX_FOLDER_NAME_LENGTH = 100;

export const rootFolderNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine((name) => !name.includes('/'), 'A name can’t contain “/”.')
  .refine(
    (name) => Array.from(name).length <= MAX_FOLDER_NAME_LENGTH,
    `Use ${MAX_FOLDER_NAME_LENGTH} characters or fewer.`,
  );

export type SettingsChanges = Partial<Omit<Settings, 'intervalStartWallTime' | 'dismissedHints'>>;

export class SettingsManager {
  constructor(
    private readonly clock: Clock,
    private readonly storage: Storage,
  ) {}

  updateSettings(changes: SettingsChanges): void {
    const current = this.storage.settings.get();
    const intervalStartWallTime =
      changes.schedule === 'h12' && current.schedule !== 'h12'
        ? toWallTime(this.clock.now(), this.clock)
        : current.intervalStartWallTime;
    this.storage.settings.update({ ...changes, intervalStartWallTime });
  }

  /** The next run renames the Drive folder. Throws when `name` fails `rootFolderNameSchema`. */
  setRootFolderName(name: string): void {
    const rootFolderName = rootFolderNameSchema.parse(name);
    if (rootFolderName === this.storage.account.get().rootFolderName) return;
    this.storage.account.update({ rootFolderName, isRootRenamePending: true });
  }

  dismissHint(hint: Hint): void {
    const { settings } = this.storage;
    settings.update({ dismissedHints: [...settings.get().dismissedHints, hint] });
  }
}
