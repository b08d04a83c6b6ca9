import { useCallback } from 'react';
import { create, useStore } from 'zustand';

import type { Permissions } from '@/lib/services/Permissions';
import { findActiveHints, openHintSetting } from '@/lib/status/findActiveHints';
import type { Hint } from '@/lib/storage/configSchemas';

import { useAction, useSave } from './useAction';
import { useApplication } from './useApplication';
import { useOnAppOpen } from './useOnAppOpen';

const useActiveHints = create<{ activeHints: Hint[] }>(() => ({ activeHints: [] }));

/** Call after a permission prompt. */
export async function refreshHints(permissions: Permissions): Promise<void> {
  useActiveHints.setState({ activeHints: await findActiveHints(permissions) });
}

/** The first hint that applies and is not dismissed. */
export function useHint(): { hint: Hint; open: () => void; dismiss: () => void } | null {
  const { services, settings, storage } = useApplication();
  const { dismissedHints, schedule } = useStore(storage.settings.state);
  const { activeHints } = useActiveHints();
  const save = useSave();
  useOnAppOpen(useCallback(() => refreshHints(services.permissions), [services]));

  const { run: open } = useAction('Couldn’t open the setting', async (hint: Hint) => {
    await openHintSetting(services.permissions, hint);
    await refreshHints(services.permissions);
  });

  const isRelevant = (hint: Hint): boolean =>
    schedule !== 'off' || hint === 'notifications' || hint === 'mediaLocation';
  const hint = activeHints.find(
    (candidate) => isRelevant(candidate) && !dismissedHints.includes(candidate),
  );
  return hint
    ? { hint, open: () => open(hint), dismiss: () => save(() => settings.dismissHint(hint)) }
    : null;
}
