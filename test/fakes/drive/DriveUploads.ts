import type { Clock } from '@/lib/services/Clock';
import type { Hash, Hasher } from '@/lib/services/Hasher';
import { DAY_MS, KIB } from '@/lib/units';

import type { Content, DriveItems, Metadata } from './DriveItems';
import {
  createJsonResponse,
  decodeText,
  type FakeRequest,
  type FakeResponse,
  getFileId,
  HttpError,
} from './http';

const CHUNK_UNIT_BYTES = 256 * KIB;
const SESSION_LIFETIME_MS = 7 * DAY_MS;
const MAX_METADATA_BYTES = 8 * KIB;
const MULTIPART_PREFIX =
  /^--(\S+)\r\nContent-Type: application\/json.*\r\n\r\n([^\r\n]*)\r\n--\1\r\nContent-Type: (\S+)\r\n\r\n/;

interface Upload {
  items: DriveItems;
  fileId: string | null;
  metadata: Metadata;
  fields: string | null;
}

interface Session extends Upload {
  createdAt: number;
  totalBytes: number;
  bytesReceived: number;
  hash: Hash;
  finalResponse: FakeResponse | null;
}

/** Multipart and resumable uploads. */
export class DriveUploads {
  /** The number of following uploads that store a wrong checksum. */
  corruptUploadCount = 0;
  private readonly sessions = new Map<string, Session>();
  private sessionCount = 0;

  constructor(
    private readonly clock: Pick<Clock, 'now'>,
    private readonly hasher: Hasher,
  ) {}

  expireSessions(): void {
    this.sessions.clear();
  }

  isComplete(sessionUri: string): boolean {
    return Boolean(
      this.sessions.get(new URL(sessionUri).searchParams.get('upload_id') ?? '')?.finalResponse,
    );
  }

  receiveMultipart(items: DriveItems, request: FakeRequest): FakeResponse {
    const { body, headers, url } = request;
    const [prefix, boundary, json = '', mimeType] =
      MULTIPART_PREFIX.exec(decodeText(body.subarray(0, MAX_METADATA_BYTES))) ?? [];
    const suffix = `\r\n--${boundary}--\r\n`;
    const isRelated = headers['content-type'] === `multipart/related; boundary=${boundary}`;
    if (!prefix || !isRelated || decodeText(body.subarray(-suffix.length)) !== suffix) {
      throw new HttpError(400, 'badContent');
    }

    const content = body.subarray(new TextEncoder().encode(prefix).length, -suffix.length);
    const hash = this.hasher.createMd5();
    hash.update(content);
    const metadata = { mimeType, ...(JSON.parse(json) as Metadata) };
    const upload = {
      items,
      fileId: getFileId(request),
      metadata,
      fields: url.searchParams.get('fields'),
    };
    return this.commit(upload, { md5: hash.digest('hex'), size: content.length });
  }

  startSession(items: DriveItems, request: FakeRequest): FakeResponse {
    const { body, headers, url } = request;
    const fileId = getFileId(request);
    const metadata = {
      mimeType: headers['x-upload-content-type'],
      ...(JSON.parse(decodeText(body)) as Metadata),
    };
    const totalBytes = Number(headers['x-upload-content-length']);
    items.validateWrite(fileId, metadata, totalBytes);

    const uploadId = `upload-secret-${++this.sessionCount}`;
    this.sessions.set(uploadId, {
      items,
      fileId,
      metadata,
      fields: url.searchParams.get('fields'),
      createdAt: this.clock.now(),
      totalBytes,
      bytesReceived: 0,
      hash: this.hasher.createMd5(),
      finalResponse: null,
    });
    const location = `${url.origin}${url.pathname}?uploadType=resumable&upload_id=${uploadId}`;
    return { status: 200, headers: { location }, body: '' };
  }

  querySession(request: FakeRequest): FakeResponse {
    const session = this.requireSession(request);
    const isValid =
      request.body.length === 0 &&
      request.headers['content-range'] === `bytes */${session.totalBytes}`;
    if (!isValid) throw new HttpError(400, 'badContent');
    return this.describeSession(session);
  }

  /** With `deliveredBytes` below the body's length, Drive keeps whole units of what arrived. */
  receiveChunk(request: FakeRequest, deliveredBytes = request.body.length): FakeResponse {
    const session = this.requireSession(request);
    const { body } = request;
    const [, first = NaN, last = NaN, total] = (
      /^bytes (\d+)-(\d+)\/(\d+)$/.exec(request.headers['content-range'] ?? '') ?? []
    ).map(Number);
    const isLastChunk = last + 1 === session.totalBytes;
    const isValid =
      total === session.totalBytes &&
      body.length > 0 &&
      body.length === last - first + 1 &&
      first <= session.bytesReceived &&
      (isLastChunk || body.length % CHUNK_UNIT_BYTES === 0);
    if (!isValid) throw new HttpError(400, 'badContent');

    const keptBytes =
      deliveredBytes >= body.length
        ? body.length
        : deliveredBytes - (deliveredBytes % CHUNK_UNIT_BYTES);
    const newBytes = body.subarray(session.bytesReceived - first, keptBytes);
    if (newBytes.length > 0) session.hash.update(newBytes);
    session.bytesReceived += newBytes.length;
    return this.describeSession(session);
  }

  private describeSession(session: Session): FakeResponse {
    const { bytesReceived, totalBytes } = session;
    if (bytesReceived < totalBytes) {
      return {
        status: 308,
        headers: bytesReceived > 0 ? { range: `bytes=0-${bytesReceived - 1}` } : {},
        body: '',
      };
    }
    if (!session.finalResponse) {
      session.items.validateWrite(session.fileId, session.metadata, totalBytes);
      session.finalResponse = this.commit(session, {
        md5: session.hash.digest('hex'),
        size: totalBytes,
      });
    }
    return session.finalResponse;
  }

  private commit({ items, fileId, metadata, fields }: Upload, content: Content): FakeResponse {
    const isCorrupt = this.corruptUploadCount > 0;
    if (isCorrupt) this.corruptUploadCount--;
    const item = items.write(
      fileId,
      metadata,
      isCorrupt ? { ...content, md5: '0'.repeat(32) } : content,
    );
    return createJsonResponse(items.toResource(item, fields));
  }

  private requireSession({ url }: FakeRequest): Session {
    const session = this.sessions.get(url.searchParams.get('upload_id') ?? '');
    if (!session || this.clock.now() - session.createdAt > SESSION_LIFETIME_MS) {
      throw new HttpError(404);
    }
    return session;
  }
}
