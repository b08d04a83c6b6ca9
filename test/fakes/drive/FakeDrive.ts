import type { Clock } from '@/lib/services/Clock';
import type { Hasher } from '@/lib/services/Hasher';

import { type DriveItem, DriveItems, FOLDER_TYPE } from './DriveItems';
import { DriveUploads } from './DriveUploads';
import { FakeOAuth } from './FakeOAuth';
import {
  createJsonResponse,
  type FakeRequest,
  type FakeResponse,
  getChunkOffset,
  HttpError,
  type RequestKind,
} from './http';
import { generateIds, getFile, listFiles, pinRevision, writeMetadata } from './metadataRoutes';

export type FaultEffect =
  | { type: 'error'; status: number; reason?: string }
  | { type: 'dropConnection'; afterBytes: number }
  /** Confirms only part of a chunk. */
  | { type: 'acceptPart'; byteCount: number }
  /** Commits the write and then drops the connection. */
  | { type: 'loseResponse' }
  | { type: 'hang' };

export interface Fault {
  /** Every kind when omitted. */
  kinds?: RequestKind[];
  /** Matching requests to let through first. */
  skipCount?: number;
  /** Unlimited when omitted. */
  count?: number;
  effect: FaultEffect;
}

export interface RequestRecord {
  kind: RequestKind;
  at: number;
  byteCount: number;
  offset: number | null;
}

const WRITE_KINDS: RequestKind[] = ['createFolder', 'rename', 'pin', 'multipart', 'startSession'];

/** Drive v3 and Google's OAuth endpoints, in memory, as a synchronous HTTP handler. */
export class FakeDrive {
  readonly oauth: FakeOAuth;
  readonly uploads: DriveUploads;
  requests: RequestRecord[] = [];
  maxWritesPerSecond = Infinity;
  hasEmptyFirstPage = false;
  private faults: Fault[] = [];
  private readonly itemsByEmail = new Map<string, DriveItems>();
  private recentWriteTimes: number[] = [];

  /** The inspection methods look at the account `email`. */
  constructor(
    private readonly clock: Pick<Clock, 'now'>,
    hasher: Hasher,
    public email = 'tester@example.com',
  ) {
    this.oauth = new FakeOAuth(clock);
    this.uploads = new DriveUploads(clock, hasher);
  }

  get items(): DriveItems {
    return this.getItems(this.email);
  }

  addFault(fault: Fault): void {
    this.faults.push({ ...fault });
  }

  clearFaults(): void {
    this.faults = [];
  }

  getRequests(...kinds: RequestKind[]): RequestRecord[] {
    return this.requests.filter(({ kind }) => kinds.includes(kind));
  }

  /** Every item that is not trashed, with its path from My Drive. Duplicates appear twice. */
  listEntries(parentId = 'root', prefix = ''): { path: string; item: DriveItem }[] {
    return this.items
      .getChildren(parentId)
      .filter((item) => !item.isExplicitlyTrashed)
      .flatMap((item) => [
        { path: prefix + item.name, item },
        ...this.listEntries(item.id, `${prefix}${item.name}/`),
      ]);
  }

  listFilePaths(): string[] {
    return this.listEntries()
      .filter(({ item }) => item.mimeType !== FOLDER_TYPE)
      .map(({ path }) => path)
      .sort();
  }

  getItem(path: string): DriveItem {
    const entry = this.listEntries().find((candidate) => candidate.path === path);
    if (!entry) throw new Error(`Drive has no item at ${path}`);
    return entry.item;
  }

  handleRequest(request: FakeRequest): FakeResponse | 'dropped' | 'hang' {
    const { kind, body } = request;
    this.requests.push({
      kind,
      at: this.clock.now(),
      byteCount: body.length,
      offset: getChunkOffset(request),
    });
    const effect = this.takeFault(kind);
    switch (effect?.type) {
      case undefined:
        return this.respond(request);
      case 'error':
        return new HttpError(effect.status, effect.reason).toResponse();
      case 'acceptPart':
        return this.respond(request, effect.byteCount);
      case 'dropConnection':
        this.handleBrokenRequest(request, effect.afterBytes);
        return 'dropped';
      case 'loseResponse':
        this.respond(request);
        return 'dropped';
      case 'hang':
        return 'hang';
    }
  }

  /** The connection ended after `deliveredBytes` of the body. Only a chunk leaves a trace. */
  handleBrokenRequest(request: FakeRequest, deliveredBytes: number): void {
    if (request.kind === 'chunk') {
      this.respond(request, Math.min(deliveredBytes, request.body.length - 1));
    }
  }

  private respond(request: FakeRequest, deliveredBytes?: number): FakeResponse {
    try {
      return this.route(request, deliveredBytes);
    } catch (error) {
      if (error instanceof HttpError) return error.toResponse();
      throw error;
    }
  }

  private route(request: FakeRequest, deliveredBytes?: number): FakeResponse {
    if (request.kind === 'token') return this.oauth.handleTokenRequest(request);
    if (request.kind === 'revoke') return this.oauth.handleRevokeRequest(request);
    const email = this.oauth.authenticate(request);
    const items = this.getItems(email);
    if (WRITE_KINDS.includes(request.kind)) this.checkWriteRate();

    switch (request.kind) {
      case 'about':
        if (!request.url.searchParams.has('fields')) throw new HttpError(400, 'required');
        return createJsonResponse({
          user: { permissionId: `permission-${email}`, emailAddress: email },
        });
      case 'get':
        return getFile(items, request);
      case 'list':
        return listFiles(items, request, this.hasEmptyFirstPage);
      case 'generateIds':
        return generateIds(items, request);
      case 'createFolder':
      case 'rename':
        return writeMetadata(items, request);
      case 'pin':
        return pinRevision(items, request);
      case 'multipart':
        return this.uploads.receiveMultipart(items, request);
      case 'startSession':
        return this.uploads.startSession(items, request);
      case 'chunk':
        return this.uploads.receiveChunk(request, deliveredBytes);
      case 'querySession':
        return this.uploads.querySession(request);
      case 'unknown':
        throw new HttpError(404);
    }
  }

  private checkWriteRate(): void {
    if (this.maxWritesPerSecond === Infinity) return;
    const now = this.clock.now();
    this.recentWriteTimes = this.recentWriteTimes.filter((at) => Math.abs(now - at) < 1000);
    if (this.recentWriteTimes.length >= this.maxWritesPerSecond) {
      throw new HttpError(403, 'userRateLimitExceeded');
    }
    this.recentWriteTimes.push(now);
  }

  private takeFault(kind: RequestKind): FaultEffect | undefined {
    const fault = this.faults.find(
      ({ kinds, count }) => count !== 0 && (kinds?.includes(kind) ?? true),
    );
    if (fault?.skipCount) {
      fault.skipCount--;
      return undefined;
    }
    if (fault?.count) fault.count--;
    return fault?.effect;
  }

  private getItems(email: string): DriveItems {
    const items = this.itemsByEmail.get(email) ?? new DriveItems(this.clock);
    this.itemsByEmail.set(email, items);
    return items;
  }
}
