import type { ZodType } from 'zod';

import { raceWithSignal } from '@/lib/async/raceWithSignal';
import { getErrorMessage } from '@/lib/getErrorMessage';
import { parseJson } from '@/lib/parseJson';
import type { HttpFetch, HttpFetchResponse } from '@/lib/services/HttpFetch';
import type { Services } from '@/lib/services/Services';
import { KIB, SECOND_MS } from '@/lib/units';

import { ApiError } from './ApiError';

const BASE_TIMEOUT_MS = 30 * SECOND_MS;
const MIN_BYTES_PER_SECOND = 32 * KIB;

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT';
  url: string;
  headers?: Record<string, string>;
  body?: Uint8Array | string;
}

export interface HttpResponse {
  status: number;
  headers: HttpFetchResponse['headers'];
  body: string;
}

/**
 * Sends `request` once, with a timeout that grows with its body and covers the response body.
 * Rejects with `signal.reason` on abort, else with an `ApiError` of kind `timeout` or `connection`.
 */
export async function sendHttpRequest(
  { clock, fetch }: Pick<Services, 'clock' | 'fetch'>,
  request: HttpRequest,
  signal?: AbortSignal,
): Promise<HttpResponse> {
  signal?.throwIfAborted();
  const controller = new AbortController();
  const handleAbort = (): void => controller.abort(signal?.reason);
  signal?.addEventListener('abort', handleAbort);

  const transferSeconds = Math.floor((request.body?.length ?? 0) / MIN_BYTES_PER_SECOND);
  const timeoutMs = BASE_TIMEOUT_MS + transferSeconds * SECOND_MS;
  const cancelTimer = clock.setTimer(timeoutMs, () =>
    controller.abort(new ApiError('timeout', `No response within ${timeoutMs} ms`)),
  );

  try {
    // expo/fetch may never settle when a request fails at once.
    return await raceWithSignal(fetchText(fetch, request, controller.signal), controller.signal);
  } catch (error) {
    // expo/fetch rejects with the same error class for an abort and for a network failure.
    controller.signal.throwIfAborted();
    throw new ApiError('connection', `Connection failed: ${getErrorMessage(error)}`);
  } finally {
    cancelTimer();
    signal?.removeEventListener('abort', handleAbort);
  }
}

/** A body that does not match `schema`, such as a proxy's HTML page, is a transient error. */
export function parseResponse<T>(schema: ZodType<T>, response: HttpResponse): T {
  const value = parseJson(schema, response.body);
  if (value === undefined) {
    throw new ApiError('server', `HTTP ${response.status} response has an unexpected body`);
  }
  return value;
}

async function fetchText(
  fetch: HttpFetch,
  { url, method, headers = {}, body }: HttpRequest,
  signal: AbortSignal,
): Promise<HttpResponse> {
  // Drive acknowledges a chunk with status 308, which must not be handled as a redirect.
  const options = {
    method,
    headers,
    body,
    signal,
    redirect: 'manual',
    credentials: 'omit',
  } as const;
  const response = await fetch(url, options);
  return { status: response.status, headers: response.headers, body: await response.text() };
}
