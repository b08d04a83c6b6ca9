import { AuthRequest, Prompt } from 'expo-auth-session';

import type { ConsentPrompt } from '@/lib/services/ConsentPrompt';

const AUTHORIZATION_ENDPOINT = 'https://accounts.google.com/o/oauth2/v2/auth';
/** Google requires the package name as the scheme, and exactly one slash. */
const REDIRECT_URI = 'com.foldkeep.app:/oauthredirect';

/** Uses a plain `AuthRequest`, because the library's Google provider adds scopes. */
export const promptConsent: ConsentPrompt = async (clientId, scope) => {
  const request = new AuthRequest({
    clientId,
    scopes: [scope],
    redirectUri: REDIRECT_URI,
    usePKCE: true,
    // Together these make Google return a refresh token at every sign-in.
    prompt: Prompt.Consent,
    extraParams: { access_type: 'offline' },
  });
  const result = await request.promptAsync({ authorizationEndpoint: AUTHORIZATION_ENDPOINT });
  if (result.type !== 'success' && result.type !== 'error') return { type: 'cancelled' };
  // The Cancel button of the consent page redirects with this error.
  if (result.error?.code === 'access_denied') return { type: 'cancelled' };

  const { code } = result.params;
  if (result.error || !code || !request.codeVerifier) {
    throw new Error(`Authorization failed: ${result.error?.code ?? 'no code in the redirect'}`);
  }
  return { type: 'granted', code, codeVerifier: request.codeVerifier, redirectUri: REDIRECT_URI };
};
