export type RequestKind =
  | 'about'
  | 'get'
  | 'list'
  | 'generateIds'
  | 'createFolder'
  | 'rename'
  | 'pin'
  | 'multipart'
  | 'startSession'
  | 'chunk'
  | 'querySession'
  | 'token'
  | 'revoke'
  | 'unknown';

export interface FakeRequest {
  kind: RequestKind;
  method: string;
  url: URL;
  /** Names are lower case. */
  headers: Record<string, string | undefined>;
  body: Uint8Array;
}

export interface FakeResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** Thrown by a handler to answer with Drive's error format. Without `reason` the body is HTML. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly reason?: string,
  ) {
    super(`HTTP ${status} ${reason}`);
  }

  toResponse(): FakeResponse {
    const { status, reason } = this;
    if (!reason) {
      return { status, headers: {}, body: `<html><title>Error ${status}</title></html>` };
    }
    return createJsonResponse(
      { error: { code: status, message: reason, errors: [{ reason }] } },
      status,
    );
  }
}

export function createJsonResponse(body: unknown, status = 200): FakeResponse {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) };
}

export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

const ROUTES: [RegExp, RequestKind][] = [
  [/^GET \/drive\/v3\/about$/, 'about'],
  [/^GET \/drive\/v3\/files$/, 'list'],
  [/^GET \/drive\/v3\/files\/generateIds$/, 'generateIds'],
  [/^GET \/drive\/v3\/files\/[^/]+$/, 'get'],
  [/^POST \/drive\/v3\/files$/, 'createFolder'],
  [/^PATCH \/drive\/v3\/files\/[^/]+$/, 'rename'],
  [/^PATCH \/drive\/v3\/files\/[^/]+\/revisions\/[^/]+$/, 'pin'],
  [
    /^(POST \/upload\/drive\/v3\/files|PATCH \/upload\/drive\/v3\/files\/[^/]+) multipart$/,
    'multipart',
  ],
  [
    /^(POST \/upload\/drive\/v3\/files|PATCH \/upload\/drive\/v3\/files\/[^/]+) resumable$/,
    'startSession',
  ],
  [/^PUT \/upload\/drive\/v3\/files\S* resumable$/, 'chunk'],
  [/^POST \/token$/, 'token'],
  [/^POST \/revoke$/, 'revoke'],
];

export function parseRequest(
  method: string,
  href: string,
  rawHeaders: Record<string, unknown>,
  body: Uint8Array,
): FakeRequest {
  const url = new URL(href);
  const headers = Object.fromEntries(
    Object.entries(rawHeaders).map(([name, value]) => [name.toLowerCase(), String(value)]),
  );
  const route = `${method} ${url.pathname} ${url.searchParams.get('uploadType') ?? ''}`.trim();
  const kind = ROUTES.find(([pattern]) => pattern.test(route))?.[1] ?? 'unknown';
  const isQuery = kind === 'chunk' && headers['content-range']?.startsWith('bytes */');
  return { kind: isQuery ? 'querySession' : kind, method, url, headers, body };
}

/** The file id in the request path, or null for a create. */
export function getFileId({ url }: FakeRequest): string | null {
  const segment = /\/files\/([^/]+)/.exec(url.pathname)?.[1];
  return segment === undefined ? null : decodeURIComponent(segment);
}

export function getChunkOffset({ headers }: FakeRequest): number | null {
  const offset = /^bytes (\d+)-/.exec(headers['content-range'] ?? '')?.[1];
  return offset === undefined ? null : Number(offset);
}
