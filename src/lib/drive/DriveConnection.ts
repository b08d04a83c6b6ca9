import pLimit from 'p-limit';

import { raceWithSignal } from '@/lib/async/raceWithSignal';
import { sleep } from '@/lib/async/sleep';
import { isApiError, isTransientError } from '@/lib/http/ApiError';
import { type HttpRequest, type HttpResponse, sendHttpRequest } from '@/lib/http/sendHttpRequest';
import type { Services } from '@/lib/services/Services';
import { SECOND_MS } from '@/lib/units';

import { classifyResponse } from './classifyResponse';

/** expo/fetch allows 5 requests a host. */
export const MAX_CONCURRENT_REQUESTS = 5;
const RETRY_DELAYS_MS = [2 * SECOND_MS, 4 * SECOND_MS, 8 * SECOND_MS];
/** Google advises at most 3 sustained writes a second. */
const WRITE_INTERVAL_MS = 350;
export const HTTP_RESUME_INCOMPLETE = 308;

export interface RequestControl {
  /** Prevents new requests and ends backoffs. Requests in flight finish. */
  stopSignal: AbortSignal;
  /** Also aborts requests in flight. `stopSignal` aborts with it. */
  abortSignal: AbortSignal;
  /** Evaluates the run conditions afresh, and aborts the signals if they fail. */
  checkConditions(): Promise<void>;
}

/** What Drive's replies have shown about the link. It lasts for one execution. */
export interface LinkState {
  hasAnswered: boolean;
  hasTimedOut: boolean;
  isRateLimited: boolean;
}

export function createLinkState(): LinkState {
  return { hasAnswered: false, hasTimedOut: false, isRateLimited: false };
}

type ConnectionServices = Pick<Services, 'authorizer' | 'clock' | 'driveOrigin' | 'fetch'>;

/** The policy for every Drive request: authorization, concurrency, pacing and retries. */
export class DriveConnection {
  readonly origin: string;
  private readonly limitRequests = pLimit(MAX_CONCURRENT_REQUESTS);
  private readonly limitWrites = pLimit(1);

  constructor(
    private readonly services: ConnectionServices,
    private readonly control: RequestControl,
    private readonly link: LinkState,
  ) {
    this.origin = services.driveOrigin;
    if (link.hasTimedOut) this.limitRequests.concurrency = 1;
  }

  /** Repeats `operation` after each of `RETRY_DELAYS_MS` while it fails with a transient error. */
  async retry<T>(operation: (isRetry: boolean) => Promise<T>): Promise<T> {
    for (let retryCount = 0; ; retryCount++) {
      try {
        return await operation(retryCount > 0);
      } catch (error) {
        if (!isTransientError(error)) throw error;
        // A connection error usually precedes the network event, and a lost network is a wait.
        await this.assertRequestAllowed();
        this.recordTransientError(error);
        const delayMs = RETRY_DELAYS_MS[retryCount];
        if (delayMs === undefined) throw error;
        await sleep(this.services.clock, delayMs, this.control.stopSignal);
      }
    }
  }

  /** Sends `request` once, and again with a new token after a 401. Rejects on an error status. */
  send(request: HttpRequest): Promise<HttpResponse> {
    return this.limitRequests(async () => {
      const { authorizer } = this.services;
      const { stopSignal } = this.control;
      stopSignal.throwIfAborted();
      await this.paceWrite(request);

      const token = await raceWithSignal(authorizer.getAccessToken(), stopSignal);
      const response = await this.sendWithToken(request, token);
      if (response.status !== 401) return this.checkStatus(request, response);

      const newToken = await raceWithSignal(authorizer.refreshAccessToken(token), stopSignal);
      return this.checkStatus(request, await this.sendWithToken(request, newToken));
    });
  }

  private async sendWithToken(request: HttpRequest, token: string): Promise<HttpResponse> {
    await this.assertRequestAllowed();
    // A session URI comes from the server and needs no token, so another origin never gets one.
    const headers = request.url.startsWith(`${this.origin}/`)
      ? { ...request.headers, Authorization: `Bearer ${token}` }
      : request.headers;
    return sendHttpRequest(this.services, { ...request, headers }, this.control.abortSignal);
  }

  private checkStatus(request: HttpRequest, response: HttpResponse): HttpResponse {
    const isUploadSession = request.method === 'PUT';
    const isIncomplete = isUploadSession && response.status === HTTP_RESUME_INCOMPLETE;
    if (response.status >= 300 && !isIncomplete) throw classifyResponse(response, isUploadSession);
    this.link.hasAnswered = true;
    return response;
  }

  private async assertRequestAllowed(): Promise<void> {
    await raceWithSignal(this.control.checkConditions(), this.control.stopSignal);
    this.control.stopSignal.throwIfAborted();
  }

  private async paceWrite({ method }: HttpRequest): Promise<void> {
    if (!this.link.isRateLimited || (method !== 'POST' && method !== 'PATCH')) return;
    await this.limitWrites(sleep, this.services.clock, WRITE_INTERVAL_MS, this.control.stopSignal);
  }

  private recordTransientError(error: unknown): void {
    if (isApiError(error, 'rateLimit')) this.link.isRateLimited = true;
    if (isApiError(error, 'timeout', 'connection')) {
      this.link.hasTimedOut = true;
      this.limitRequests.concurrency = 1;
    }
  }
}
