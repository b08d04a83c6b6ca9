import { DAY_MS, MINUTE_MS } from '@/lib/units';

import { SAMPLE_DIRECTORIES, takePhoto } from '../../dev/createSamplePhone';
import type { FaultEffect } from '../fakes/drive/FakeDrive';
import type { NetworkName } from '../fakes/FakeNetwork';
import type { FakePhone } from '../fakes/FakePhone';
import {
  addSource,
  getSource,
  runBackgroundTask,
  runBackup,
  signIn,
  startRun,
  waitForChunks,
} from './phoneActions';

/** One step in bringing the sample phone into a state. */
type Step = (phone: FakePhone) => unknown;

const LONG_NAME = 'Wedding photos from the second photographer, unedited originals';

function combineSteps(...steps: Step[]): (phone: FakePhone) => Promise<void> {
  return async (phone) => {
    for (const step of steps) await step(phone);
    await phone.clock.advance(0);
  };
}

const blockForever = () => new Promise<never>(() => {});
const openApp: Step = (phone) => phone.openApp();
const advanceClock =
  (durationMs: number): Step =>
  (phone) =>
    phone.clock.advance(durationMs);
const connectNetwork =
  (name: NetworkName): Step =>
  (phone) =>
    phone.network.connect(name);
const failRequests =
  (effect: FaultEffect): Step =>
  (phone) =>
    phone.drive.addFault({ effect });
const pickPath =
  (path: string | null): Step =>
  (phone) =>
    (phone.fileSystem.pickPath = async () => path);
const addSources = (paths: string[]) =>
  combineSteps(
    ...paths.map(
      (path): Step =>
        (phone) =>
          addSource(phone, path),
    ),
  );
const revokeGrant: Step = (phone) => phone.fileSystem.grantedPaths.delete('Recordings');
const skipDays = (dayCount: number) =>
  combineSteps((phone) => phone.killProcess(), advanceClock(dayCount * DAY_MS));

const empty = combineSteps(openApp, signIn);
const ready = combineSteps(empty, addSources(SAMPLE_DIRECTORIES));
const completed = combineSteps(
  ready,
  runBackup,
  (phone) => [1, 2, 3].map(() => takePhoto(phone)),
  runBackup,
);
const uploading = combineSteps(ready, startRun, (phone) => waitForChunks(phone, 7));
const waitingOn = (name: NetworkName) =>
  combineSteps(uploading, connectNetwork(name), advanceClock(8 * MINUTE_MS));
const failedWith = (effect: FaultEffect) =>
  combineSteps(completed, failRequests(effect), runBackup);
const blockedWith = (reason: string) => failedWith({ type: 'error', status: 403, reason });
const cancelRun: Step = (phone) => phone.app.coordinator.cancelRun();

const partial = combineSteps(
  ready,
  ({ fileSystem }) => {
    fileSystem.unreadablePaths.add('Documents/Lease.pdf');
    fileSystem.onRead = (path) =>
      path.endsWith('Lecture 12.m4a') && fileSystem.writeFile(path, 25_000_000);
  },
  runBackup,
);

const longNames = combineSteps(
  ready,
  ({ app, fileSystem }) => {
    fileSystem.writeFile(
      `Pictures/${LONG_NAME}/Ceremony_highlights_final_version_with_music_4K_60fps.mp4`,
      900_000_000,
    );
    fileSystem.writeFile(
      `Pictures/${LONG_NAME}/${LONG_NAME} (selection)/Reception/Portrait.jpg`,
      900,
    );
    app.settings.setRootFolderName('Everything important from my old and my new phone');
    app.settings.updateSettings({ schedule: 'weekly' });
  },
  addSources([`Pictures/${LONG_NAME}`]),
);

/** States of the sample phone, shared by the screen tests and the screenshots. */
export const SCENES = {
  signedOut: openApp,
  consentPending: (phone) => (phone.promptConsent = blockForever),
  consentCancelled: (phone) => (phone.promptConsent = async () => ({ type: 'cancelled' })),
  consentWithoutScope: (phone) =>
    (phone.promptConsent = async () => phone.drive.oauth.grantConsent(phone.drive.email, 'openid')),
  consentBroken: (phone) =>
    (phone.promptConsent = () => Promise.reject(new Error('No browser is installed'))),
  signedOutOffline: connectNetwork('offline'),
  noClientId: (phone) => (phone.clientId = undefined),

  empty,
  pickingFirstFolder: combineSteps(
    empty,
    pickPath('DCIM/Camera'),
    (phone) => (phone.permissions.mediaLocation = false),
  ),
  pickingNothing: combineSteps(empty, pickPath(null)),
  ready,
  readyOnCellular: combineSteps(ready, connectNetwork('cellular')),
  readyOffline: combineSteps(ready, connectNetwork('offline')),
  completed,
  nothingToUpload: combineSteps(completed, runBackup),
  allDisabled: combineSteps(completed, (phone) =>
    [0, 1, 2].map((index) => phone.app.sources.setEnabled(getSource(phone, index).id, false)),
  ),
  unavailable: combineSteps(completed, revokeGrant, runBackup),

  scanning: combineSteps(
    ready,
    ({ fileSystem }) => (fileSystem.onList = (path) => path === 'Recordings' && blockForever()),
    startRun,
    advanceClock(3000),
  ),
  comparing: combineSteps(
    completed,
    takePhoto,
    (phone) => phone.drive.addFault({ kinds: ['list'], effect: { type: 'hang' } }),
    startRun,
    advanceClock(3000),
  ),
  uploading,
  finishing: combineSteps(uploading, ({ app, clock, fileSystem }) => {
    const getInfo = fileSystem.getInfo.bind(fileSystem);
    fileSystem.getInfo = (uri) => (uri.includes('/document/') ? getInfo(uri) : blockForever());
    return clock.advanceUntil(
      () => app.coordinator.live.getState().progress?.phase === 'finishing',
    );
  }),
  stopping: combineSteps(
    ready,
    startRun,
    (phone) => waitForChunks(phone, 3),
    failRequests({ type: 'hang' }),
    cancelRun,
  ),
  waitingOnCellular: waitingOn('cellular'),
  waitingOnHotspot: waitingOn('hotspot'),
  waitingOffline: combineSteps(ready, connectNetwork('offline'), startRun),
  waitingForCharger: combineSteps(
    completed,
    ({ app }) => app.settings.updateSettings({ chargingOnly: true }),
    skipDays(1),
    openApp,
  ),
  pendingOccurrence: combineSteps(
    completed,
    connectNetwork('cellular'),
    skipDays(1),
    openApp,
    advanceClock(31 * MINUTE_MS),
  ),
  betweenExecutions: combineSteps(
    uploading,
    skipDays(0),
    (phone) => (phone.notifications.isServiceRefused = true),
    openApp,
  ),
  overdue: combineSteps(
    completed,
    connectNetwork('cellular'),
    skipDays(4),
    openApp,
    advanceClock(31 * MINUTE_MS),
  ),

  partial,
  manyFailures: combineSteps(
    ready,
    ({ fileSystem }) => {
      for (let number = 1; number <= 130; number++) {
        fileSystem.writeFile(`Documents/Scans/Page ${number}.pdf`, 1000);
        fileSystem.unreadablePaths.add(`Documents/Scans/Page ${number}.pdf`);
      }
    },
    runBackup,
  ),
  cancelled: combineSteps(uploading, cancelRun, advanceClock(5000)),
  paused: combineSteps(waitingOn('cellular'), advanceClock(23 * MINUTE_MS)),
  stalled: combineSteps(
    ready,
    ({ fileSystem }) => (fileSystem.onList = blockForever),
    skipDays(1),
    runBackgroundTask,
    runBackgroundTask,
    runBackgroundTask,
  ),
  driveUnreachable: failedWith({ type: 'error', status: 503 }),
  driveFull: combineSteps(ready, ({ drive }) => (drive.items.quotaBytes = 60_000_000), runBackup),
  dailyLimit: blockedWith('dailyLimitExceeded'),
  domainPolicy: blockedWith('domainPolicy'),
  accessNotConfigured: blockedWith('accessNotConfigured'),
  unexpectedError: failedWith({ type: 'error', status: 400 }),
  signInRequired: combineSteps(completed, ({ drive }) => drive.oauth.revokeAccess(), runBackup),

  notificationsOff: combineSteps(
    completed,
    ({ permissions }) => (permissions.notifications = 'denied'),
  ),
  mediaLocationOff: combineSteps(
    completed,
    ({ permissions }) => (permissions.mediaLocation = false),
  ),
  batteryOptimized: combineSteps(
    completed,
    ({ permissions }) => (permissions.batteryOptimized = true),
  ),
  hibernationOn: combineSteps(completed, ({ permissions }) => (permissions.hibernation = true)),

  subfoldersLoading: combineSteps(
    completed,
    ({ fileSystem }) => (fileSystem.onList = blockForever),
  ),
  subfoldersUnreadable: combineSteps(completed, ({ fileSystem }) =>
    fileSystem.unreadablePaths.add('Documents'),
  ),
  manySubfolders: combineSteps(ready, ({ fileSystem }) => {
    for (let number = 1; number <= 5000; number++) {
      fileSystem.createDirectory(`Documents/Album ${number}`);
    }
  }),

  emptyLog: combineSteps(ready, ({ app }) => app.storage.log.clear()),
  fullLog: combineSteps(ready, ({ app }) => {
    for (let number = 1; number <= 5000; number++) {
      app.storage.log.write(
        'warn',
        `Not backed up: Camera/IMG_${number}.jpg (File no longer exists)`,
      );
    }
  }),
  sharingBroken: combineSteps(completed, ({ shell }) => (shell.isSharingBroken = true)),

  newerFormat: ({ stores }) => stores.getInstance('config').set('formatVersion', '2'),
  invalidStorage: ({ stores }) => stores.getInstance('config').set('sources', '{'),
  renderError: combineSteps(ready, ({ shell }) => {
    shell.uses24HourClock = () => {
      throw new Error('The calendar is unavailable');
    };
  }),

  longNames,
  longNamesUploading: combineSteps(longNames, startRun, (phone) => waitForChunks(phone, 70)),
  longNamesPartial: combineSteps(
    longNames,
    ({ fileSystem }) =>
      fileSystem.unreadablePaths.add(`Pictures/${LONG_NAME}/${LONG_NAME} (selection)`),
    runBackup,
  ),
} satisfies Record<string, Step>;

export type SceneName = keyof typeof SCENES;
