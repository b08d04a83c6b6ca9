import type { AppVisibility } from './AppVisibility';
import type { Authorizer } from './Authorizer';
import type { Clock } from './Clock';
import type { FileSystem } from './FileSystem';
import type { ForegroundService } from './ForegroundService';
import type { Hasher } from './Hasher';
import type { HttpFetch } from './HttpFetch';
import type { OpenStore } from './KeyValueStore';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { Permissions } from './Permissions';
import type { PowerMonitor } from './PowerMonitor';
import type { Scheduler } from './Scheduler';
import type { Shell } from './Shell';

/** Everything outside the app's own code. An entry point supplies the implementations. */
export interface Services {
  authorizer: Authorizer;
  clock: Clock;
  /** Scheme, host and port of the Drive v3 API, without a trailing slash. */
  driveOrigin: string;
  fetch: HttpFetch;
  fileSystem: FileSystem;
  foregroundService: ForegroundService;
  hasher: Hasher;
  network: NetworkMonitor;
  notifier: Notifier;
  openStore: OpenStore;
  permissions: Permissions;
  power: PowerMonitor;
  scheduler: Scheduler;
  shell: Shell;
  visibility: AppVisibility;
}
