export type AuthorizationResult = 'authorized' | 'cancelled' | 'denied' | 'notConfigured';

/**
 * Supplies access tokens and keeps refresh tokens to itself. Methods reject with an `ApiError`,
 * whose kind is `signInRequired` only when the provider refuses the grant.
 */
export interface Authorizer {
  /** False in a build without an OAuth client id. */
  readonly isConfigured: boolean;
  authorize(): Promise<AuthorizationResult>;
  getAccessToken(): Promise<string>;
  /** Replaces `rejectedToken`. Concurrent callers share one refresh. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
  /** Deletes the tokens on this phone only. */
  clearTokens(): Promise<void>;
  /** Revokes the grant on all of the user's devices. */
  revokeAccess(): Promise<void>;
}
