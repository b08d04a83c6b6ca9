import type { FileSystem } from '@/lib/services/FileSystem';
import type { HttpFetch } from '@/lib/services/HttpFetch';
import type { Services } from '@/lib/services/Services';
import { type Application, startApplication } from '@/lib/startApplication';
import type { FinishedRun } from '@/lib/storage/runSchemas';
import { systemClock } from '@/lib/time/systemClock';

import { NETWORKS } from '../test/fakes/FakeNetwork';
import { FakePermissions } from '../test/fakes/FakePermissions';
import { FakeShell } from '../test/fakes/FakeShell';
import { FakeStores } from '../test/fakes/FakeStores';
import { nodeHasher } from '../test/fakes/nodeHasher';

export interface HeadlessOptions {
  fileSystem: FileSystem;
  driveOrigin: string;
  getAccessToken: () => string;
}

/** The production code under Node, in real time: empty state, signed in, the picked source added. */
export async function startHeadlessApp(options: HeadlessOptions): Promise<Application> {
  const startup = startApplication(createServices(options));
  if (startup.type !== 'ready') throw startup.error;
  const { application } = startup;
  application.storage.account.update({ state: 'signedIn', id: 'headless' });
  application.settings.updateSettings({ schedule: 'off' });
  await application.sources.addSource();
  return application;
}

export async function runManualBackup({ coordinator, storage }: Application): Promise<FinishedRun> {
  const ended = new Promise<FinishedRun>((resolve) => {
    const unsubscribe = storage.runs.state.subscribe(({ activeRun, lastRun }) => {
      if (activeRun || !lastRun) return;
      unsubscribe();
      resolve(lastRun);
    });
  });
  await coordinator.startManualRun();
  return ended;
}

function createServices({ fileSystem, driveOrigin, getAccessToken }: HeadlessOptions): Services {
  const doNothing = async (): Promise<void> => {};
  let accessToken = getAccessToken();
  return {
    authorizer: {
      isConfigured: true,
      authorize: async () => 'authorized',
      getAccessToken: async () => accessToken,
      refreshAccessToken: async () => (accessToken = getAccessToken()),
      clearTokens: doNothing,
      revokeAccess: doNothing,
    },
    clock: systemClock,
    driveOrigin,
    fetch: fetch as HttpFetch,
    fileSystem,
    foregroundService: {
      start: doNothing,
      update: doNothing,
      stop: doNothing,
      subscribeToTimeout: doNothing,
      acquireWakeLock: doNothing,
      releaseWakeLock: doNothing,
    },
    hasher: nodeHasher,
    network: { getState: async () => NETWORKS.ethernet, subscribe: doNothing },
    notifier: {
      showProgress: doNothing,
      hideProgress: doNothing,
      showAttention: doNothing,
      hideAttention: doNothing,
      subscribe: doNothing,
      getLaunchTarget: async () => null,
    },
    openStore: new FakeStores().openStore,
    permissions: new FakePermissions(),
    power: { isPluggedIn: async () => true, subscribe: doNothing },
    scheduler: { defineTask: doNothing, setRegistered: doNothing },
    shell: new FakeShell(),
    visibility: { isOpen: () => true, subscribe: () => doNothing },
  };
}
