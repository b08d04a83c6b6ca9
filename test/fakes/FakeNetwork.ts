import type { HttpFetch, HttpFetchResponse } from '@/lib/services/HttpFetch';
import type { NetworkState } from '@/lib/services/NetworkMonitor';

import type { FakeDrive } from './drive/FakeDrive';
import { type FakeRequest, type FakeResponse, parseRequest } from './drive/http';
import type { FakeClock } from './FakeClock';
import type { FakeProcess } from './FakeProcess';

export const NETWORKS = {
  wifi: { transport: 'wifi', hasInternet: true, isMetered: false },
  ethernet: { transport: 'ethernet', hasInternet: true, isMetered: false },
  cellular: { transport: 'cellular', hasInternet: true, isMetered: true },
  hotspot: { transport: 'wifi', hasInternet: true, isMetered: true },
  meteredVpn: { transport: 'other', hasInternet: true, isMetered: true },
  captivePortal: { transport: 'wifi', hasInternet: false, isMetered: false },
  offline: { transport: 'other', hasInternet: false, isMetered: false },
} satisfies Record<string, NetworkState>;

export type NetworkName = keyof typeof NETWORKS;

/** Android reports a change after the connections have already failed. */
const EVENT_DELAY_MS = 300;

export interface Transfer {
  request: FakeRequest;
  startedAt: number;
  /** Ends the connection from the phone's side. */
  close: () => void;
}

/**
 * The phone's connection to the fake Drive, in virtual time. A transfer survives a switch between
 * two working networks, which is the case that costs the user mobile data.
 */
export class FakeNetwork {
  name: NetworkName = 'wifi';
  latencyMs = 100;
  /** The rate of each request. */
  bytesPerSecond = 4_000_000;
  readonly transfers = new Set<Transfer>();
  onTransferStart: (request: FakeRequest) => void = () => {};
  onChange: () => void = () => {};

  constructor(
    private readonly clock: FakeClock,
    private readonly drive: FakeDrive,
  ) {}

  get state(): NetworkState {
    return NETWORKS[this.name];
  }

  /** A change of metering alone emits no event. */
  connect(name: NetworkName): void {
    const previous = this.state;
    this.name = name;
    if (!this.state.hasInternet) this.closeTransfers();
    if (
      previous.transport !== this.state.transport ||
      previous.hasInternet !== this.state.hasInternet
    ) {
      this.clock.setTimer(EVENT_DELAY_MS, () => this.onChange());
    }
  }

  closeTransfers(): void {
    for (const transfer of [...this.transfers]) transfer.close();
  }

  /** Like expo/fetch, it rejects with a plain `Error` for an abort and for a network failure. */
  createFetch(process: FakeProcess): HttpFetch {
    return (url, { method, headers, body = '', signal }) =>
      new Promise((resolve, reject) => {
        const fail = () => process.deliver(() => reject(new Error(`fetch failed: ${url}`)));
        if (!this.state.hasInternet) return fail();
        const request = parseRequest(
          method,
          url,
          headers,
          typeof body === 'string' ? new TextEncoder().encode(body) : body,
        );
        const transfer = this.startTransfer(request, (response) =>
          response ? process.deliver(() => resolve(toFetchResponse(response))) : fail(),
        );
        signal.addEventListener('abort', transfer.close);
      });
  }

  private startTransfer(
    request: FakeRequest,
    onEnd: (response: FakeResponse | null) => void,
  ): Transfer {
    const { clock, drive, latencyMs, bytesPerSecond } = this;
    const startedAt = clock.elapsedMs;
    const sendMs = (request.body.length * 1000) / bytesPerSecond;
    const end = (response: FakeResponse | null) => {
      if (this.transfers.delete(transfer)) onEnd(response);
    };

    const cancelArrival = clock.setTimer(sendMs + latencyMs / 2, () => {
      const result = drive.handleRequest(request);
      if (result !== 'hang') {
        clock.setTimer(latencyMs / 2, () => end(result === 'dropped' ? null : result));
      }
    });
    const transfer: Transfer = {
      request,
      startedAt,
      close: () => {
        const elapsedMs = clock.elapsedMs - startedAt;
        // A body that has left the phone completely is still committed.
        if (this.transfers.has(transfer) && elapsedMs < sendMs) {
          cancelArrival();
          drive.handleBrokenRequest(request, Math.floor((elapsedMs * bytesPerSecond) / 1000));
        }
        end(null);
      },
    };
    this.transfers.add(transfer);
    this.onTransferStart(request);
    return transfer;
  }
}

function toFetchResponse({ status, headers, body }: FakeResponse): HttpFetchResponse {
  return {
    status,
    headers: { get: (name) => headers[name.toLowerCase()] ?? null },
    text: async () => body,
  };
}
