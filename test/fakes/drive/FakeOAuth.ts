import type { Clock } from '@/lib/services/Clock';
import type { ConsentResult } from '@/lib/services/ConsentPrompt';

import {
  createJsonResponse,
  decodeText,
  type FakeRequest,
  type FakeResponse,
  HttpError,
} from './http';

const TOKEN_LIFETIME_SECONDS = 3600;
const REDIRECT_URI = 'com.foldkeep.app:/oauthredirect';

/** Google's token and revocation endpoints. An account is named by its e-mail address. */
export class FakeOAuth {
  private readonly grantsByCode = new Map<
    string,
    { email: string; scope: string; codeVerifier: string }
  >();
  private readonly accessTokens = new Map<string, { email: string; expiresAt: number }>();
  private readonly emailsByRefreshToken = new Map<string, string>();
  private tokenCount = 0;

  constructor(private readonly clock: Pick<Clock, 'now'>) {}

  grantConsent(email: string, scope: string): ConsentResult {
    const code = `code-${++this.tokenCount}`;
    const codeVerifier = `verifier-${this.tokenCount}`;
    this.grantsByCode.set(code, { email, scope, codeVerifier });
    return { type: 'granted', code, codeVerifier, redirectUri: REDIRECT_URI };
  }

  issueAccessToken(email: string): string {
    const token = `ya29.fake-${++this.tokenCount}`;
    this.accessTokens.set(token, {
      email,
      expiresAt: this.clock.now() + TOKEN_LIFETIME_SECONDS * 1000,
    });
    return token;
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  /** What the user does in the account's security settings. */
  revokeAccess(): void {
    this.accessTokens.clear();
    this.emailsByRefreshToken.clear();
  }

  /** Returns the account of the request's bearer token. */
  authenticate({ headers }: FakeRequest): string {
    const token = this.accessTokens.get(headers.authorization?.replace(/^Bearer /, '') ?? '');
    if (!token || token.expiresAt <= this.clock.now()) throw new HttpError(401, 'authError');
    return token.email;
  }

  handleTokenRequest({ body }: FakeRequest): FakeResponse {
    const form = new URLSearchParams(decodeText(body));
    if (!form.get('client_id')) return createJsonResponse({ error: 'invalid_client' }, 401);
    const invalidGrant = createJsonResponse({ error: 'invalid_grant' }, 400);

    if (form.get('grant_type') === 'refresh_token') {
      const email = this.emailsByRefreshToken.get(form.get('refresh_token') ?? '');
      return email ? this.createTokenResponse(email, {}) : invalidGrant;
    }
    const grant = this.grantsByCode.get(form.get('code') ?? '');
    this.grantsByCode.delete(form.get('code') ?? '');
    if (
      grant?.codeVerifier !== form.get('code_verifier') ||
      form.get('redirect_uri') !== REDIRECT_URI
    ) {
      return invalidGrant;
    }
    const refreshToken = `1//fake-${++this.tokenCount}`;
    this.emailsByRefreshToken.set(refreshToken, grant.email);
    return this.createTokenResponse(grant.email, {
      refresh_token: refreshToken,
      scope: grant.scope,
    });
  }

  handleRevokeRequest({ body }: FakeRequest): FakeResponse {
    const token = new URLSearchParams(decodeText(body)).get('token') ?? '';
    if (!this.emailsByRefreshToken.has(token)) {
      return createJsonResponse({ error: 'invalid_token' }, 400);
    }
    this.revokeAccess();
    return createJsonResponse({});
  }

  private createTokenResponse(email: string, fields: object): FakeResponse {
    return createJsonResponse({
      access_token: this.issueAccessToken(email),
      expires_in: TOKEN_LIFETIME_SECONDS,
      ...fields,
    });
  }
}
