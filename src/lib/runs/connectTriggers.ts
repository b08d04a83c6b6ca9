import { startInterval } from '@/lib/async/startInterval';
import type { CancelTimer } from '@/lib/services/Clock';
import type { Services } from '@/lib/services/Services';
import type { BackupSource } from '@/lib/storage/configSchemas';
import type { Storage } from '@/lib/storage/Storage';
import { SECOND_MS } from '@/lib/units';

import type { RunCoordinator } from './RunCoordinator';

/** Android does not invoke the background task while the app is open. */
const OPEN_APP_INTERVAL_MS = 15 * SECOND_MS;

/** Subscribes `coordinator` to every trigger for the life of the process. */
export function connectTriggers(
  coordinator: RunCoordinator,
  services: Services,
  storage: Storage,
): void {
  const { clock, foregroundService, network, power, scheduler, visibility } = services;
  const handleTrigger = (): void => void coordinator.handleTrigger();

  scheduler.defineTask(() =>
    storage.log.catchError('Background task', coordinator.handleBackgroundTask()),
  );
  foregroundService.subscribeToTimeout(() => coordinator.handleServiceTimeout());
  network.subscribe(handleTrigger);
  power.subscribe(handleTrigger);
  storage.account.state.subscribe(handleTrigger);
  storage.settings.state.subscribe(handleTrigger);
  storage.sources.state.subscribe((current, previous) => {
    if (getScanScope(current.sources) !== getScanScope(previous.sources)) coordinator.restartPass();
    handleTrigger();
  });

  let stopTimer: CancelTimer | null = null;
  function handleVisibility(): void {
    stopTimer?.();
    stopTimer = visibility.isOpen()
      ? startInterval(clock, OPEN_APP_INTERVAL_MS, handleTrigger)
      : null;
    if (visibility.isOpen()) handleTrigger();
  }
  visibility.subscribe(handleVisibility);
  handleVisibility();
}

/** Serializes the fields that decide which files a pass includes. */
function getScanScope(sources: BackupSource[]): string {
  return JSON.stringify(
    sources.filter((source) => source.enabled).map((source) => [source.id, source.excludedPaths]),
  );
}
