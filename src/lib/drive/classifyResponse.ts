import { z } from 'zod';

import { ApiError, type ApiErrorKind } from '@/lib/http/ApiError';
import type { HttpResponse } from '@/lib/http/sendHttpRequest';
import { parseJson } from '@/lib/parseJson';

const errorBodySchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

const KIND_BY_REASON = new Map<string, ApiErrorKind>([
  ['rateLimitExceeded', 'rateLimit'],
  ['userRateLimitExceeded', 'rateLimit'],
  ['storageQuotaExceeded', 'driveFull'],
  ['quotaExceeded', 'driveFull'],
  ['appNotAuthorizedToFile', 'notFound'],
  ['insufficientPermissions', 'signInRequired'],
  ['dailyLimitExceeded', 'dailyLimitExceeded'],
  ['domainPolicy', 'domainPolicy'],
  ['accessNotConfigured', 'accessNotConfigured'],
]);

/** Classifies an error response by Drive's `reason`, then by status. The body can be HTML. */
export function classifyResponse(response: HttpResponse, isUploadSession: boolean): ApiError {
  const reason = parseJson(errorBodySchema, response.body)?.error.errors[0]?.reason ?? '';
  const kind = KIND_BY_REASON.get(reason) ?? classifyStatus(response.status, isUploadSession);
  return new ApiError(kind, `HTTP ${response.status} ${reason}`.trim());
}

function classifyStatus(status: number, isUploadSession: boolean): ApiErrorKind {
  if (status === 401) return 'signInRequired';
  if (status === 408) return 'timeout';
  if (status === 429) return 'rateLimit';
  if (status < 400 || status >= 500) return 'server';
  if (isUploadSession) return 'sessionExpired';
  if (status === 404) return 'notFound';
  if (status === 409) return 'conflict';
  return 'rejected';
}
