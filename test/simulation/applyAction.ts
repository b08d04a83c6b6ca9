import { DAY_MS } from '@/lib/units';

import type { FakePhone } from '../fakes/FakePhone';
import { getSource } from '../support/phoneActions';
import type { DataInvariants } from './DataInvariants';
import type { RunInvariants } from './RunInvariants';
import type { Action } from './scenario';

export interface World {
  phone: FakePhone;
  data: DataInvariants;
  runs: RunInvariants;
}

/** An action of the user opens the app first. */
export async function applyAction({ phone, data, runs }: World, action: Action): Promise<unknown> {
  const openApp = () => {
    phone.openApp();
    return phone.app;
  };

  switch (action.type) {
    case 'backUpNow':
      return openApp().coordinator.startManualRun();
    case 'override':
      runs.recordOverride(action.override);
      return openApp().coordinator.overrideCondition(action.override);
    case 'cancel':
      return phone.pressNotification({ type: 'cancel' });
    case 'settings':
      return openApp().settings.updateSettings(action.changes);
    case 'toggleSource':
      return openApp().sources.setEnabled(getSource(phone, 1).id, !getSource(phone, 1).enabled);
    case 'toggleExclusion':
      return openApp().sources.setExcluded(
        getSource(phone).id,
        'cache',
        getSource(phone).excludedPaths.length === 0,
      );
    case 'signIn':
      if (openApp().storage.account.get().state !== 'signedIn') void phone.app.accounts.signIn();
      return;
    case 'openApp':
      return openApp();
    case 'leaveApp':
      return phone.leaveApp();
    case 'kill':
      runs.recordKill();
      return phone.killProcess();
    case 'loseIndex': {
      const { id } = getSource(phone);
      runs.recordKill();
      phone.killProcess();
      return phone.stores.getInstance(`index-${id}`).clear();
    }
    case 'fireTask':
      return void phone.fireBackgroundTask();
    case 'awaitWork':
      return advanceToNextTransfer(phone);
    case 'togglePower':
      return phone.setPluggedIn(!phone.isPluggedIn);
    case 'toggleServiceRefusal':
      return (phone.notifications.isServiceRefused = !phone.notifications.isServiceRefused);
    case 'network':
      return phone.network.connect(action.name);
    case 'shiftClock':
      return phone.clock.setTime(phone.clock.now() + action.deltaMs);
    case 'writeFile':
      return data.writeFile(action.file.path, action.file.size);
    case 'removeFile':
      return phone.fileSystem.remove(action.path);
    case 'trashInDrive':
      return data.trashInDrive(`Phone Backup/${action.path}`);
    case 'trashRoot':
      return data.trashInDrive('Phone Backup');
    case 'fault':
      return phone.drive.addFault(action.fault);
    case 'corruptUpload':
      return phone.drive.uploads.corruptUploadCount++;
    case 'expireSessions':
      data.recordSessionLoss();
      return phone.drive.uploads.expireSessions();
    case 'revokeAccess':
      return phone.drive.oauth.revokeAccess();
  }
}

/** Lets the following actions land inside a scheduled run. */
async function advanceToNextTransfer(phone: FakePhone): Promise<void> {
  let isTimedOut = false;
  phone.leaveApp();
  const cancelTimer = phone.clock.setTimer(DAY_MS, () => (isTimedOut = true));
  await phone.clock.advanceUntil(() => isTimedOut || phone.network.transfers.size > 0);
  cancelTimer();
}
