import { useEffect } from 'react';

import type { HapticEffect } from '@/lib/services/Shell';
import type { Runs } from '@/lib/storage/runSchemas';

import { useApplication } from './useApplication';

export function useRunHaptics(): void {
  const { services, storage } = useApplication();

  useEffect(
    () =>
      storage.runs.state.subscribe((current, previous) => {
        const effect = getEffect(current, previous);
        if (effect && services.visibility.isOpen()) {
          void storage.log.catchError('Haptic feedback', services.shell.playHaptic(effect));
        }
      }),
    [services, storage],
  );
}

function getEffect({ activeRun, lastRun }: Runs, previous: Runs): HapticEffect | null {
  if (activeRun && !previous.activeRun) return 'start';
  if (activeRun || !previous.activeRun || lastRun?.status === 'cancelled') return null;
  return lastRun?.status === 'completed' ? 'success' : 'warning';
}
