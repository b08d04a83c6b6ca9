import { maskEmail } from '@/lib/auth/maskEmail';
import { HOUR_MS, MIB } from '@/lib/units';

import { FakePhone } from '../fakes/FakePhone';
import { samplingHasher } from '../fakes/samplingHasher';
import {
  createFileSizes,
  getDriveChecksums,
  getLocalChecksums,
  getSource,
  runBackup,
  setUpPhone,
  signIn,
  startRun,
  waitForChunks,
} from '../support/phoneActions';

function openNewApp() {
  const phone = new FakePhone(samplingHasher);
  phone.openApp();
  return phone;
}

const getAccountState = (phone) => phone.app.storage.account.get().state;

describe('signing in', () => {
  test('asks only for the drive.file scope', async () => {
    const phone = openNewApp();
    const promptConsent = jest.spyOn(phone, 'promptConsent');

    await signIn(phone);

    expect(promptConsent).toHaveBeenCalledWith(
      'fake-client-id',
      'https://www.googleapis.com/auth/drive.file',
    );
  });

  test('keeps tokens in secure storage only', async () => {
    const phone = await setUpPhone();
    await runBackup(phone);

    const storedText = [...phone.stores.instances.values()]
      .flatMap((values) => [...values.values()])
      .join();
    expect(phone.secureValues.get('tokens')).toContain('1//fake');
    expect(storedText).not.toMatch(/ya29|1\/\/fake/);
  });

  test('is denied when the returned scope lacks drive.file', async () => {
    const phone = openNewApp();
    phone.promptConsent = async () =>
      phone.drive.oauth.grantConsent('tester@example.com', 'openid');

    expect(await signIn(phone)).toBe('denied');
    expect(phone.secureValues.size).toBe(0);
  });

  test('stays signed out when the account cannot be identified', async () => {
    const phone = openNewApp();
    phone.drive.addFault({ kinds: ['about'], effect: { type: 'error', status: 500 } });

    expect(await signIn(phone)).toBe('error');
    expect(getAccountState(phone)).toBe('signedOut');
  });
});

describe('refreshing', () => {
  test('replaces an expired token before it is sent', async () => {
    const phone = await setUpPhone();
    await phone.clock.advance(2 * HOUR_MS);

    await runBackup(phone);

    expect(phone.drive.requests[0].kind).toBe('token');
  });

  test('is shared by all requests that get a 401', async () => {
    const phone = await setUpPhone(createFileSizes(20, 100));
    phone.fileSystem.onRead = (path) =>
      path === 'Docs/file10.bin' && phone.drive.oauth.expireAccessTokens();

    expect(await runBackup(phone)).toMatchObject({ status: 'completed' });
    expect(phone.drive.getRequests('token')).toHaveLength(1);
  });

  test('keeps the refresh token across refreshes and restarts', async () => {
    const phone = await setUpPhone();
    phone.drive.oauth.expireAccessTokens();
    await runBackup(phone);
    phone.killProcess();
    phone.drive.oauth.expireAccessTokens();
    phone.openApp();

    expect(await runBackup(phone)).toMatchObject({ status: 'completed' });
  });

  test('needs a sign-in after a second 401', async () => {
    const phone = await setUpPhone();
    phone.drive.addFault({
      kinds: ['list'],
      effect: { type: 'error', status: 401, reason: 'authError' },
    });

    expect(await runBackup(phone)).toMatchObject({ status: 'failed', endReason: 'signInRequired' });
    expect(phone.drive.getRequests('list')).toHaveLength(2);
  });

  test.each([
    { type: 'loseResponse' },
    { type: 'hang' },
    { type: 'error', status: 503 },
    { type: 'error', status: 400 },
  ])('never needs a sign-in after the fault %j', async (effect) => {
    const phone = await setUpPhone();
    phone.drive.oauth.expireAccessTokens();
    phone.drive.addFault({ kinds: ['token'], effect });

    expect(await runBackup(phone)).toMatchObject({ endReason: 'driveUnreachable' });
    expect(getAccountState(phone)).toBe('signedIn');
  });

  test('needs a sign-in when secure storage cannot be read', async () => {
    const phone = await setUpPhone();
    phone.killProcess();
    jest.spyOn(phone.secureValues, 'get').mockImplementation(() => {
      throw new Error('Could not decrypt the value');
    });
    phone.openApp();

    expect(await runBackup(phone)).toMatchObject({ endReason: 'signInRequired' });
  });

  test('does not store a token that arrives after a sign-out', async () => {
    const phone = await setUpPhone();
    phone.drive.oauth.expireAccessTokens();
    await startRun(phone);
    await phone.clock.advanceUntil(() => phone.drive.getRequests('token').length === 1);

    await phone.app.accounts.signOut();
    await phone.clock.advance(1000);

    expect(phone.secureValues.size).toBe(0);
  });
});

describe('signing out', () => {
  test('deletes the tokens without revoking them', async () => {
    const phone = await setUpPhone();

    await phone.app.accounts.signOut();

    expect(phone.secureValues.size).toBe(0);
    expect(phone.drive.requests).toEqual([]);
  });

  test('keeps the index for the same account', async () => {
    const phone = await setUpPhone();
    await runBackup(phone);
    await phone.app.accounts.signOut();
    await signIn(phone);
    phone.fileSystem.bytesReadByPath.clear();

    await runBackup(phone);

    expect(phone.fileSystem.bytesReadByPath.size).toBe(0);
  });

  test('clears Drive ids, index rows and sessions for another account', async () => {
    const phone = await setUpPhone({ 'a.txt': 100, 'video.mp4': 24 * MIB });
    await startRun(phone);
    await waitForChunks(phone, 1);
    await phone.app.accounts.signOut();
    phone.drive.email = 'second@example.com';

    await signIn(phone);

    const { index, sessions } = phone.app.storage.openSourceTables(getSource(phone).id);
    expect([...index.getKeys(), ...sessions.getKeys()]).toEqual([]);
    expect([phone.app.storage.account.get().rootFolderId, getSource(phone).driveFolderId]).toEqual([
      null,
      null,
    ]);
  });

  test('gives another account a full copy', async () => {
    const phone = await setUpPhone();
    await runBackup(phone);
    await phone.app.accounts.signOut();
    phone.drive.email = 'second@example.com';
    await signIn(phone);

    await runBackup(phone);

    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  });
});

describe('disconnecting', () => {
  const disconnect = (phone) => phone.clock.resolve(phone.app.accounts.disconnect());

  test('revokes access and clears local data', async () => {
    const phone = await setUpPhone();

    await disconnect(phone);

    expect(phone.drive.getRequests('revoke')).toHaveLength(1);
    expect(phone.app.storage.sources.getAll()).toEqual([]);
    expect([phone.secureValues.size, phone.fileSystem.grantedPaths.size]).toEqual([0, 0]);
  });

  test('succeeds when access was already revoked', async () => {
    const phone = await setUpPhone();
    phone.drive.oauth.revokeAccess();

    expect(await disconnect(phone)).toBe('disconnected');
  });

  test('changes nothing when Google answers with an error', async () => {
    const phone = await setUpPhone();
    phone.drive.addFault({ kinds: ['revoke'], effect: { type: 'error', status: 503 } });

    expect(await disconnect(phone)).toBe('unreachable');
    expect(getAccountState(phone)).toBe('signedIn');
  });
});

test.each([
  ['tester@example.com', 't•••r@example.com'],
  ['ab@example.com', 'a•••@example.com'],
  ['a@example.com', 'a•••@example.com'],
])('masks %s as %s', (email, expected) => {
  expect(maskEmail(email)).toBe(expected);
});
