const TRANSIENT_KINDS = ['timeout', 'connection', 'server', 'rateLimit'] as const;

/** Errors that every further request would also meet. */
export const FATAL_KINDS = [
  'signInRequired',
  'driveFull',
  'dailyLimitExceeded',
  'domainPolicy',
  'accessNotConfigured',
] as const;

export type FatalKind = (typeof FATAL_KINDS)[number];

export type ApiErrorKind =
  | (typeof TRANSIENT_KINDS)[number]
  | FatalKind
  | 'notFound'
  | 'conflict'
  | 'sessionExpired'
  | 'rejected';

/** A failed request to Drive or to the OAuth endpoints. */
export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
  ) {
    super(message);
  }
}

export function isApiError(error: unknown, ...kinds: ApiErrorKind[]): boolean {
  return error instanceof ApiError && kinds.includes(error.kind);
}

export function isTransientError(error: unknown): boolean {
  return isApiError(error, ...TRANSIENT_KINDS);
}

export function getFatalKind(error: unknown): FatalKind | undefined {
  return FATAL_KINDS.find((kind) => isApiError(error, kind));
}
