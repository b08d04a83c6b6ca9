import { openAuthSessionAsync } from 'expo-web-browser';

import { promptConsent } from '@/platform/promptConsent';

// The real `AuthRequest` builds the URL and checks the redirect.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

function redirectWith(getQuery) {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: 'success',
    url: `com.foldkeep.app:/oauthredirect?${getQuery(new URL(url).searchParams.get('state'))}`,
  }));
}

test('requests offline access to one scope with PKCE', async () => {
  redirectWith((state) => `state=${state}&code=abc`);

  await promptConsent('client', 'drive.file');

  const [url] = openAuthSessionAsync.mock.lastCall;
  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    client_id: 'client',
    scope: 'drive.file',
    response_type: 'code',
    code_challenge_method: 'S256',
    access_type: 'offline',
    prompt: 'consent',
    redirect_uri: 'com.foldkeep.app:/oauthredirect',
  });
});

test('returns the code with its verifier', async () => {
  redirectWith((state) => `state=${state}&code=4%2Fabc`);

  expect(await promptConsent('client', 'scope')).toMatchObject({
    type: 'granted',
    code: '4/abc',
    codeVerifier: expect.stringMatching(/^\w{43,}$/),
  });
});

test('treats a closed browser as cancelled', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });

  expect(await promptConsent('client', 'scope')).toEqual({ type: 'cancelled' });
});

test("treats the consent page's Cancel button as cancelled", async () => {
  redirectWith((state) => `state=${state}&error=access_denied`);

  expect(await promptConsent('client', 'scope')).toEqual({ type: 'cancelled' });
});

test('rejects a redirect with another state', async () => {
  redirectWith(() => 'state=other&code=abc');

  await expect(promptConsent('client', 'scope')).rejects.toThrow('state_mismatch');
});
