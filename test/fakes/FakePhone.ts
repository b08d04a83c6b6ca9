import { GoogleAuthorizer } from '@/lib/auth/GoogleAuthorizer';
import { GOOGLE_DRIVE_ORIGIN } from '@/lib/drive/GoogleDriveClient';
import type { ConsentPrompt } from '@/lib/services/ConsentPrompt';
import type { Hasher } from '@/lib/services/Hasher';
import type { NotificationEvent } from '@/lib/services/Notifier';
import type { Services } from '@/lib/services/Services';
import { type Application, startApplication, type Startup } from '@/lib/startApplication';
import { MINUTE_MS } from '@/lib/units';

import { FakeDrive } from './drive/FakeDrive';
import { FakeClock } from './FakeClock';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifications } from './FakeNotifications';
import { FakePermissions } from './FakePermissions';
import { FakeProcess } from './FakeProcess';
import { FakeShell } from './FakeShell';
import { FakeStores } from './FakeStores';

const WORKER_LIMIT_MS = 10 * MINUTE_MS;
const RUNTIME_GRACE_MS = 2000;

/** An Android phone with the app installed. Its state outlives the app's processes. */
export class FakePhone {
  readonly drive: FakeDrive;
  readonly network: FakeNetwork;
  readonly notifications: FakeNotifications;
  readonly permissions = new FakePermissions();
  readonly fileSystem = new FakeFileSystem(() => this.permissions.mediaLocation);
  readonly shell = new FakeShell();
  readonly stores = new FakeStores();
  readonly secureValues = new Map<string, string>();
  clientId: string | undefined = 'fake-client-id';
  /** What the user does on the consent page. */
  promptConsent: ConsentPrompt = async (_clientId, scope) =>
    this.drive.oauth.grantConsent(this.drive.email, scope);
  isPluggedIn = false;
  isAppOpen = false;
  isTaskRegistered = false;
  process: FakeProcess | null = null;
  private startup: Startup | null = null;

  constructor(
    readonly hasher: Hasher,
    readonly clock = new FakeClock(),
  ) {
    this.drive = new FakeDrive({ now: () => clock.elapsedMs }, hasher);
    this.network = new FakeNetwork(clock, this.drive);
    this.network.onChange = () => this.process?.emit('network');
    this.notifications = new FakeNotifications(clock, {
      isPermitted: () => this.permissions.notifications === 'granted',
      isAppOpen: () => this.isAppOpen,
    });
  }

  /** The running app. Starts a process if there is none. */
  get app(): Application {
    const startup = this.startProcess();
    if (startup.type !== 'ready') throw startup.error;
    return startup.application;
  }

  startProcess(): Startup {
    if (this.startup) return this.startup;
    const process: FakeProcess = new FakeProcess(this.clock, () => this.areTimersRunning(process));
    this.process = process;
    this.startup = startApplication(this.createServices(process));
    return this.startup;
  }

  killProcess(): void {
    if (this.process) this.process.isAlive = false;
    this.process = null;
    this.startup = null;
    this.isAppOpen = false;
    this.network.closeTransfers();
    this.notifications.stopService();
    this.notifications.isWakeLockHeld = false;
  }

  openApp(): Startup {
    const startup = this.startProcess();
    this.isAppOpen = true;
    if (this.process) this.process.hasActivity = true;
    this.process?.resume();
    this.process?.emit('visibility');
    return startup;
  }

  leaveApp(): void {
    this.isAppOpen = false;
    this.process?.emit('visibility');
  }

  setPluggedIn(isPluggedIn: boolean): void {
    this.isPluggedIn = isPluggedIn;
    if (this.isAppOpen) this.process?.emit('power');
  }

  /** Like WorkManager, it calls nothing while the phone has no network or the app is open. */
  async fireBackgroundTask(): Promise<void> {
    if (!this.isTaskRegistered || this.isAppOpen || this.network.name === 'offline') return;
    this.startProcess();
    const { process } = this;
    if (!process) return;
    if (process.pendingTaskCount === 0) process.firstTaskStartedAt = this.clock.elapsedMs;
    process.pendingTaskCount++;
    process.resume();
    await process.backgroundTask?.();
    process.pendingTaskCount--;
    this.clock.setTimer(RUNTIME_GRACE_MS, () => {
      if (process.isAlive && !process.hasActivity && process.pendingTaskCount === 0) {
        this.killProcess();
      }
    });
  }

  async pressNotification(event: NotificationEvent): Promise<void> {
    if (event.type === 'open' && !this.process?.hasActivity) {
      this.notifications.launchTarget = event.target;
      return;
    }
    this.startProcess();
    await this.process?.notificationListener?.(event);
  }

  private areTimersRunning(process: FakeProcess): boolean {
    const hasWorker =
      process.pendingTaskCount > 0 &&
      this.clock.elapsedMs - process.firstTaskStartedAt < WORKER_LIMIT_MS;
    return this.isAppOpen || this.notifications.isServiceRunning || hasWorker;
  }

  private createServices(process: FakeProcess): Services {
    const { clock, listeners } = process;
    const fetch = this.network.createFetch(process);
    const secureStore = {
      get: async (key: string) => this.secureValues.get(key) ?? null,
      set: async (key: string, value: string) => void this.secureValues.set(key, value),
      remove: async (key: string) => void this.secureValues.delete(key),
    };
    const promptConsent: ConsentPrompt = (clientId, scope) => this.promptConsent(clientId, scope);
    return {
      authorizer: new GoogleAuthorizer({
        clientId: this.clientId,
        clock,
        fetch,
        promptConsent,
        secureStore,
      }),
      clock,
      driveOrigin: GOOGLE_DRIVE_ORIGIN,
      fetch,
      fileSystem: this.fileSystem,
      foregroundService: this.notifications.createForegroundService(process),
      hasher: this.hasher,
      network: {
        getState: async () => this.network.state,
        subscribe: (listener) => listeners.network.add(listener),
      },
      notifier: this.notifications.createNotifier(process),
      openStore: this.stores.openStore,
      permissions: this.permissions,
      power: {
        isPluggedIn: async () => this.isPluggedIn,
        subscribe: (listener) => listeners.power.add(listener),
      },
      scheduler: {
        defineTask: (task) => (process.backgroundTask = task),
        setRegistered: async (isRegistered) => void (this.isTaskRegistered = isRegistered),
      },
      shell: this.shell,
      visibility: {
        isOpen: () => this.isAppOpen,
        subscribe: (listener) => {
          listeners.visibility.add(listener);
          return () => listeners.visibility.delete(listener);
        },
      },
    };
  }
}
