import { fetch } from 'expo/fetch';
import { createHash } from 'react-native-quick-crypto';

import { GoogleAuthorizer } from '@/lib/auth/GoogleAuthorizer';
import { GOOGLE_DRIVE_ORIGIN } from '@/lib/drive/GoogleDriveClient';
import type { HttpFetch } from '@/lib/services/HttpFetch';
import type { Services } from '@/lib/services/Services';
import { appVisibility } from './appVisibility';
import { clock } from './clock';
import { createForegroundService } from './createForegroundService';
import { createNetworkMonitor } from './createNetworkMonitor';
import { fileSystem } from './fileSystem';
import { notifier } from './notifier';
import { openStore } from './openStore';
import { permissions } from './permissions';
import { powerMonitor } from './powerMonitor';
import { promptConsent } from './promptConsent';
import { scheduler } from './scheduler';
import { secureStore } from './secureStore';
import { shell } from './shell';

export function createAndroidServices(clientId: string | undefined): Services {
  const httpFetch = fetch as HttpFetch;
  return {
    authorizer: new GoogleAuthorizer({
      clientId,
      clock,
      fetch: httpFetch,
      promptConsent,
      secureStore,
    }),
    clock,
    driveOrigin: GOOGLE_DRIVE_ORIGIN,
    fetch: httpFetch,
    fileSystem,
    foregroundService: createForegroundService(clock),
    hasher: { createMd5: () => createHash('md5') },
    network: createNetworkMonitor(clock),
    notifier,
    openStore,
    permissions,
    power: powerMonitor,
    scheduler,
    shell,
    visibility: appVisibility,
  };
}
