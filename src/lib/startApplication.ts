import { createStore, type StoreApi } from 'zustand/vanilla';

import { AccountManager } from './auth/AccountManager';
import { connectTriggers } from './runs/connectTriggers';
import { RunCoordinator } from './runs/RunCoordinator';
import type { NotificationTarget } from './services/Notifier';
import type { Services } from './services/Services';
import { SettingsManager } from './settings/SettingsManager';
import { SourceManager } from './sources/SourceManager';
import { NewerFormatError, Storage } from './storage/Storage';

export interface Application {
  services: Services;
  storage: Storage;
  coordinator: RunCoordinator;
  accounts: AccountManager;
  sources: SourceManager;
  settings: SettingsManager;
  /** The screen that a tapped notification asks for, until the navigator has opened it. */
  navigationRequest: StoreApi<{ target: NotificationTarget | null }>;
}

export type Startup =
  | { type: 'ready'; application: Application }
  | { type: 'newerFormat' | 'storageError'; services: Services; error: unknown };

/** Call once a process, at module scope: Android can invoke the background task with no UI mounted. */
export function startApplication(services: Services): Startup {
  let storage: Storage;
  try {
    storage = new Storage(services.openStore, services.clock);
  } catch (error) {
    services.scheduler.defineTask(() =>
      services.notifier.showAttention({
        title: 'Backups have stopped',
        body: 'Open Foldkeep to fix it.',
        target: 'home',
      }),
    );
    return {
      type: error instanceof NewerFormatError ? 'newerFormat' : 'storageError',
      services,
      error,
    };
  }

  const coordinator = new RunCoordinator(services, storage);
  const navigationRequest: Application['navigationRequest'] = createStore(() => ({ target: null }));
  connectTriggers(coordinator, services, storage);
  services.notifier.subscribe(async (event) => {
    if (event.type === 'cancel') await coordinator.cancelRun();
    else navigationRequest.setState({ target: event.target });
  });

  const application = {
    services,
    storage,
    coordinator,
    accounts: new AccountManager(services, storage, coordinator),
    sources: new SourceManager(services, storage),
    settings: new SettingsManager(services.clock, storage),
    navigationRequest,
  };
  return { type: 'ready', application };
}
