import { z } from 'zod';

import { getErrorMessage } from '@/lib/getErrorMessage';
import { ApiError } from '@/lib/http/ApiError';
import { type HttpResponse, parseResponse, sendHttpRequest } from '@/lib/http/sendHttpRequest';
import { parseJson } from '@/lib/parseJson';
import type { AuthorizationResult, Authorizer } from '@/lib/services/Authorizer';
import type { ConsentPrompt } from '@/lib/services/ConsentPrompt';
import type { SecureStore } from '@/lib/services/SecureStore';
import type { Services } from '@/lib/services/Services';
import { MINUTE_MS, SECOND_MS } from '@/lib/units';

const DRIVE_FILE_SCOPE = 'https://www.googleapis.com/auth/drive.file';
const OAUTH_ORIGIN = 'https://oauth2.googleapis.com';
const TOKENS_KEY = 'tokens';
const EXPIRY_MARGIN_MS = MINUTE_MS;
const REFUSAL_CODES = [
  'invalid_grant',
  'invalid_client',
  'deleted_client',
  'unauthorized_client',
  'admin_policy_enforced',
];

const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  expiresAt: z.number(),
});
const refreshResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const grantResponseSchema = refreshResponseSchema.extend({
  refresh_token: z.string(),
  scope: z.string(),
});
const errorResponseSchema = z.object({ error: z.string() });

type Tokens = z.infer<typeof tokensSchema>;

export interface GoogleAuthorizerOptions extends Pick<Services, 'clock' | 'fetch'> {
  clientId: string | undefined;
  promptConsent: ConsentPrompt;
  secureStore: SecureStore;
}

/** Calls the token endpoints itself, because expo-auth-session has no timeouts and hides statuses. */
export class GoogleAuthorizer implements Authorizer {
  readonly isConfigured: boolean;
  private readonly clientId: string;
  private tokens: Tokens | undefined;
  private pendingRefresh: Promise<string> | null = null;

  constructor(private readonly options: GoogleAuthorizerOptions) {
    this.clientId = options.clientId ?? '';
    this.isConfigured = this.clientId !== '';
  }

  async authorize(): Promise<AuthorizationResult> {
    if (!this.isConfigured) return 'notConfigured';
    const consent = await this.options.promptConsent(this.clientId, DRIVE_FILE_SCOPE);
    if (consent.type !== 'granted') return consent.type;

    const response = await this.requestToken({
      grant_type: 'authorization_code',
      code: consent.code,
      code_verifier: consent.codeVerifier,
      redirect_uri: consent.redirectUri,
    });
    const grant = parseResponse(grantResponseSchema, response);
    if (!grant.scope.split(' ').includes(DRIVE_FILE_SCOPE)) return 'denied';
    await this.saveTokens(grant, grant.refresh_token);
    return 'authorized';
  }

  async getAccessToken(): Promise<string> {
    const { accessToken, expiresAt } = await this.requireTokens();
    const isExpired = this.options.clock.now() >= expiresAt - EXPIRY_MARGIN_MS;
    return isExpired ? this.refreshAccessToken(accessToken) : accessToken;
  }

  async refreshAccessToken(rejectedToken: string): Promise<string> {
    const tokens = await this.requireTokens();
    if (tokens.accessToken !== rejectedToken) return tokens.accessToken;
    this.pendingRefresh ??= this.refresh(tokens).finally(() => (this.pendingRefresh = null));
    return this.pendingRefresh;
  }

  async clearTokens(): Promise<void> {
    this.tokens = undefined;
    await this.options.secureStore.remove(TOKENS_KEY);
  }

  async revokeAccess(): Promise<void> {
    const { refreshToken } = await this.requireTokens();
    const response = await this.postForm('revoke', { token: refreshToken });
    const isAlreadyRevoked = getErrorCode(response) === 'invalid_token';
    if (response.status !== 200 && !isAlreadyRevoked) {
      throw new ApiError('server', `Token revocation returned HTTP ${response.status}`);
    }
  }

  private async refresh(tokens: Tokens): Promise<string> {
    const { refreshToken } = tokens;
    const response = await this.requestToken({
      grant_type: 'refresh_token',
      refresh_token: refreshToken,
    });
    const result = parseResponse(refreshResponseSchema, response);
    // A sign-out during the request must not be undone by its response.
    if (this.tokens === tokens) await this.saveTokens(result, refreshToken);
    return result.access_token;
  }

  private async requestToken(parameters: Record<string, string>): Promise<HttpResponse> {
    const response = await this.postForm('token', { client_id: this.clientId, ...parameters });
    if (response.status === 200) return response;
    const code = getErrorCode(response);
    const kind = REFUSAL_CODES.includes(code) ? 'signInRequired' : 'server';
    throw new ApiError(kind, `Token request returned HTTP ${response.status} ${code}`.trim());
  }

  private postForm(path: string, parameters: Record<string, string>): Promise<HttpResponse> {
    return sendHttpRequest(this.options, {
      method: 'POST',
      url: `${OAUTH_ORIGIN}/${path}`,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams(parameters).toString(),
    });
  }

  private async saveTokens(
    result: z.infer<typeof refreshResponseSchema>,
    refreshToken: string,
  ): Promise<void> {
    const expiresAt = this.options.clock.now() + result.expires_in * SECOND_MS;
    this.tokens = { accessToken: result.access_token, refreshToken, expiresAt };
    await this.options.secureStore.set(TOKENS_KEY, JSON.stringify(this.tokens));
  }

  private async requireTokens(): Promise<Tokens> {
    if (this.tokens) return this.tokens;
    const text = await this.options.secureStore.get(TOKENS_KEY).catch((error: unknown) => {
      throw new ApiError(
        'signInRequired',
        `Secure storage is unreadable: ${getErrorMessage(error)}`,
      );
    });
    // A concurrent call may have loaded or refreshed the tokens during the read.
    this.tokens ??= parseJson(tokensSchema, text ?? '');
    if (!this.tokens) throw new ApiError('signInRequired', 'Secure storage holds no tokens');
    return this.tokens;
  }
}

function getErrorCode(response: HttpResponse): string {
  return parseJson(errorResponseSchema, response.body)?.error ?? '';
}
