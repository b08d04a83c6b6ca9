import type { DriveItems, Metadata } from './DriveItems';
import {
  createJsonResponse,
  decodeText,
  type FakeRequest,
  type FakeResponse,
  getFileId,
  HttpError,
} from './http';

const MAX_PAGE_SIZE = 1000;
const MAX_GENERATED_IDS = 1000;
const QUERY_PATTERN = /^'((?:[^'\\]|\\['\\])*)' in parents( and trashed = false)?$/;

/** `files/root` is not found, as under the `drive.file` scope. */
export function getFile(items: DriveItems, request: FakeRequest): FakeResponse {
  return createJsonResponse(
    items.toResource(items.requireItem(getFileId(request)), request.url.searchParams.get('fields')),
  );
}

/** Supports listing by one parent only. With `hasEmptyFirstPage` the results start on page 2. */
export function listFiles(
  items: DriveItems,
  { url }: FakeRequest,
  hasEmptyFirstPage: boolean,
): FakeResponse {
  const [, parentLiteral, trashedClause] =
    QUERY_PATTERN.exec(url.searchParams.get('q') ?? '') ?? [];
  const pageSize = Number(url.searchParams.get('pageSize') ?? 100);
  if (parentLiteral === undefined || pageSize > MAX_PAGE_SIZE) throw new HttpError(400, 'invalid');

  const children = items
    .getChildren(parentLiteral.replace(/\\(.)/g, '$1'))
    .filter((item) => !trashedClause || !items.isTrashed(item));
  const pageToken = url.searchParams.get('pageToken');
  const isEmptyPage = hasEmptyFirstPage && pageToken === null;
  const start = Number(pageToken);
  const end = isEmptyPage ? 0 : start + pageSize;

  const fields = url.searchParams.get('fields') ?? 'nextPageToken';
  const fileFields = /files\((.*)\)/.exec(fields)?.[1] ?? null;
  const hasNextPage = (isEmptyPage || end < children.length) && fields.includes('nextPageToken');
  return createJsonResponse({
    nextPageToken: hasNextPage ? String(end) : undefined,
    files: children.slice(start, end).map((item) => items.toResource(item, fileFields)),
  });
}

export function generateIds(items: DriveItems, { url }: FakeRequest): FakeResponse {
  const count = Number(url.searchParams.get('count') ?? 10);
  if (count > MAX_GENERATED_IDS) throw new HttpError(400, 'invalid');
  return createJsonResponse({ ids: Array.from({ length: count }, () => items.generateId()) });
}

export function writeMetadata(items: DriveItems, request: FakeRequest): FakeResponse {
  const item = items.write(getFileId(request), JSON.parse(decodeText(request.body)) as Metadata);
  return createJsonResponse(items.toResource(item, request.url.searchParams.get('fields')));
}

export function pinRevision(items: DriveItems, request: FakeRequest): FakeResponse {
  const { keepForever } = JSON.parse(decodeText(request.body)) as { keepForever?: boolean };
  if (keepForever !== true) throw new HttpError(400, 'invalid');
  const { id } = items.pinRevision(getFileId(request), request.url.pathname.split('/').pop() ?? '');
  const hasField = request.url.searchParams.get('fields')?.includes('keepForever');
  return createJsonResponse(hasField ? { keepForever } : { id });
}
