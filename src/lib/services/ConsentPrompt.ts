export type ConsentResult =
  | { type: 'granted'; code: string; codeVerifier: string; redirectUri: string }
  | { type: 'cancelled' };

/** Runs the provider's consent page with PKCE and returns the authorization code. */
export type ConsentPrompt = (clientId: string, scope: string) => Promise<ConsentResult>;
