import { createLinkState, DriveConnection } from '@/lib/drive/DriveConnection';
import type { DriveAccount } from '@/lib/drive/DriveClient';
import { GoogleDriveClient } from '@/lib/drive/GoogleDriveClient';
import { getErrorMessage } from '@/lib/getErrorMessage';
import { isApiError } from '@/lib/http/ApiError';
import type { RunCoordinator } from '@/lib/runs/RunCoordinator';
import type { Services } from '@/lib/services/Services';
import type { Storage } from '@/lib/storage/Storage';

export type SignInResult =
  'signedIn' | 'cancelled' | 'offline' | 'denied' | 'notConfigured' | 'error';

export class AccountManager {
  constructor(
    private readonly services: Services,
    private readonly storage: Storage,
    private readonly coordinator: RunCoordinator,
  ) {}

  async signIn(): Promise<SignInResult> {
    const { authorizer, network } = this.services;
    try {
      if (!(await network.getState()).hasInternet) return 'offline';
      const result = await authorizer.authorize();
      if (result !== 'authorized') return result;
      // No run uses the new tokens until their owner is known and the state says signedIn.
      this.saveAccount(await this.fetchAccount());
      return 'signedIn';
    } catch (error) {
      this.storage.log.write('error', `Sign-in failed: ${getErrorMessage(error)}`);
      return isApiError(error, 'connection', 'timeout') ? 'offline' : 'error';
    }
  }

  /** Keeps sources and the index for the next sign-in. Does not revoke, which affects all devices. */
  async signOut(): Promise<void> {
    this.coordinator.abortRun();
    this.storage.account.update({ state: 'signedOut' });
    this.storage.log.write('info', 'Signed out');
    await this.services.authorizer.clearTokens();
    await this.services.notifier.hideAttention();
  }

  /** Revokes access and clears local data. Changes nothing when the revocation fails. */
  async disconnect(): Promise<'disconnected' | 'unreachable'> {
    try {
      await this.services.authorizer.revokeAccess();
    } catch (error) {
      this.storage.log.write('warn', `Revocation failed: ${getErrorMessage(error)}`);
      return 'unreachable';
    }
    await this.clearLocalData();
    return 'disconnected';
  }

  async clearLocalData(): Promise<void> {
    const sources = this.storage.sources.getAll();
    this.coordinator.abortRun();
    this.storage.clear();
    await this.signOut();
    for (const source of sources) await this.services.fileSystem.releaseGrant(source.treeUri);
  }

  private fetchAccount(): Promise<DriveAccount> {
    const { signal } = new AbortController();
    const control = { stopSignal: signal, abortSignal: signal, checkConditions: async () => {} };
    const connection = new DriveConnection(this.services, control, createLinkState());
    return new GoogleDriveClient(connection).getAccount();
  }

  private saveAccount({ id, email }: DriveAccount): void {
    const { account, log, runs, schedule } = this.storage;
    const previousId = account.get().id;
    if (previousId !== null && previousId !== id) {
      this.storage.clearDriveState();
      runs.update({ lastRun: null });
      schedule.update({ lastFullRunAt: null });
      log.write('info', 'Account changed; cleared Drive ids, index rows and upload sessions');
    }
    account.update({ id, email, state: 'signedIn' });
    log.write('info', 'Signed in');
  }
}
