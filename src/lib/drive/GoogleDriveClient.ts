import type { ZodType } from 'zod';

import { ApiError, isApiError } from '@/lib/http/ApiError';
import { type HttpRequest, type HttpResponse, parseResponse } from '@/lib/http/sendHttpRequest';

import type {
  DriveAccount,
  DriveClient,
  DriveFile,
  UploadSessionRef,
  UploadState,
  UploadTarget,
} from './DriveClient';
import { type DriveConnection, HTTP_RESUME_INCOMPLETE } from './DriveConnection';
import {
  aboutSchema,
  FILE_FIELDS,
  fileListSchema,
  fileSchema,
  FOLDER_MIME_TYPE,
  generatedIdsSchema,
  revisionSchema,
} from './driveSchemas';
import { encodeMultipart } from './encodeMultipart';
import { getMimeType } from './mimeTypes';

export const GOOGLE_DRIVE_ORIGIN = 'https://www.googleapis.com';
const JSON_HEADERS = { 'Content-Type': 'application/json; charset=UTF-8' };
const MAX_PAGE_SIZE = 1000;

export class GoogleDriveClient implements DriveClient {
  constructor(private readonly connection: DriveConnection) {}

  getAccount(): Promise<DriveAccount> {
    const url = this.buildUrl('drive/v3/about', { fields: 'user(permissionId,emailAddress)' });
    return this.request(aboutSchema, { method: 'GET', url });
  }

  async getFile(fileId: string): Promise<DriveFile | null> {
    try {
      return await this.request(fileSchema, { method: 'GET', url: this.buildFileUrl(fileId) });
    } catch (error) {
      if (isApiError(error, 'notFound')) return null;
      throw error;
    }
  }

  /** Never filters by `name`, which Drive compares without case and indexes minutes late. */
  async listChildren(parentId: string): Promise<DriveFile[]> {
    const files: DriveFile[] = [];
    let pageToken: string | undefined;
    do {
      const url = this.buildUrl('drive/v3/files', {
        q: `'${parentId.replace(/[\\']/g, '\\$&')}' in parents and trashed = false`,
        fields: `nextPageToken,files(${FILE_FIELDS})`,
        pageSize: String(MAX_PAGE_SIZE),
        ...(pageToken ? { pageToken } : {}),
      });
      const page = await this.request(fileListSchema, { method: 'GET', url });
      files.push(...page.files);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return files;
  }

  async generateIds(count: number): Promise<string[]> {
    const url = this.buildUrl('drive/v3/files/generateIds', { count: String(count) });
    return (await this.request(generatedIdsSchema, { method: 'GET', url })).ids;
  }

  createFolder(folderId: string, parentId: string, name: string): Promise<DriveFile> {
    const url = this.buildUrl('drive/v3/files', { fields: FILE_FIELDS });
    const metadata = { id: folderId, name, parents: [parentId], mimeType: FOLDER_MIME_TYPE };
    return this.request(fileSchema, createJsonRequest('POST', url, metadata));
  }

  renameFile(fileId: string, name: string): Promise<DriveFile> {
    return this.request(
      fileSchema,
      createJsonRequest('PATCH', this.buildFileUrl(fileId), { name }),
    );
  }

  async pinRevision(fileId: string, revisionId: string): Promise<void> {
    const path = `drive/v3/files/${encodeURIComponent(fileId)}/revisions/${encodeURIComponent(revisionId)}`;
    const url = this.buildUrl(path, { fields: 'keepForever' });
    await this.request(revisionSchema, createJsonRequest('PATCH', url, { keepForever: true }));
  }

  uploadMultipart(target: UploadTarget, content: Uint8Array): Promise<DriveFile> {
    const { method, url, metadata } = this.describeUpload(target, 'multipart');
    const { contentType, body } = encodeMultipart(metadata, getMimeType(target.name), content);
    return this.request(fileSchema, {
      method,
      url,
      headers: { 'Content-Type': contentType },
      body,
    });
  }

  startUploadSession(target: UploadTarget, totalBytes: number): Promise<string> {
    const { method, url, metadata } = this.describeUpload(target, 'resumable');
    const headers = {
      ...JSON_HEADERS,
      'X-Upload-Content-Type': getMimeType(target.name),
      'X-Upload-Content-Length': String(totalBytes),
    };
    return this.connection.retry(async () => {
      const response = await this.connection.send({
        method,
        url,
        headers,
        body: JSON.stringify(metadata),
      });
      const location = response.headers.get('Location');
      if (!location) throw new ApiError('server', 'Upload session response has no Location header');
      return new URL(location, url).href;
    });
  }

  queryUploadSession(session: UploadSessionRef): Promise<UploadState> {
    return this.connection.retry(() => this.sendToSession(session, '*'));
  }

  uploadChunk(session: UploadSessionRef, offset: number, chunk: Uint8Array): Promise<UploadState> {
    return this.connection.retry(async (isRetry) => {
      if (isRetry) {
        const state = await this.sendToSession(session, '*');
        if (state.isComplete || state.bytesConfirmed !== offset) return state;
      }
      const state = await this.sendToSession(
        session,
        `${offset}-${offset + chunk.length - 1}`,
        chunk,
      );
      if (state.isComplete || state.bytesConfirmed > offset) return state;
      throw new ApiError('server', `Drive confirmed no byte of the chunk at offset ${offset}`);
    });
  }

  private async sendToSession(
    { sessionUri, totalBytes }: UploadSessionRef,
    byteRange: string,
    body?: Uint8Array,
  ): Promise<UploadState> {
    const headers = { 'Content-Range': `bytes ${byteRange}/${totalBytes}` };
    const response = await this.connection.send({ method: 'PUT', url: sessionUri, headers, body });
    return parseUploadState(response, totalBytes);
  }

  /** An update must carry neither `id` nor `parents`. */
  private describeUpload(
    { fileId, parentId, name, modifiedAt }: UploadTarget,
    uploadType: 'multipart' | 'resumable',
  ): Pick<HttpRequest, 'method' | 'url'> & { metadata: object } {
    const query = { uploadType, fields: FILE_FIELDS };
    const modifiedTime = modifiedAt === null ? undefined : new Date(modifiedAt).toISOString();
    if (parentId === null) {
      const url = this.buildUrl(`upload/drive/v3/files/${encodeURIComponent(fileId)}`, query);
      return { method: 'PATCH', url, metadata: { modifiedTime } };
    }
    const metadata = { id: fileId, name, parents: [parentId], modifiedTime };
    return { method: 'POST', url: this.buildUrl('upload/drive/v3/files', query), metadata };
  }

  private request<T>(schema: ZodType<T>, request: HttpRequest): Promise<T> {
    return this.connection.retry(async () =>
      parseResponse(schema, await this.connection.send(request)),
    );
  }

  private buildFileUrl(fileId: string): string {
    return this.buildUrl(`drive/v3/files/${encodeURIComponent(fileId)}`, { fields: FILE_FIELDS });
  }

  private buildUrl(path: string, query: Record<string, string>): string {
    return `${this.connection.origin}/${path}?${new URLSearchParams(query).toString()}`;
  }
}

function createJsonRequest(method: 'POST' | 'PATCH', url: string, body: object): HttpRequest {
  return { method, url, headers: JSON_HEADERS, body: JSON.stringify(body) };
}

function parseUploadState(response: HttpResponse, totalBytes: number): UploadState {
  if (response.status !== HTTP_RESUME_INCOMPLETE) {
    return { isComplete: true, file: parseResponse(fileSchema, response) };
  }
  const lastByteIndex = /0-(\d+)$/.exec(response.headers.get('Range') ?? '')?.[1];
  const bytesConfirmed = lastByteIndex === undefined ? 0 : Number(lastByteIndex) + 1;
  if (bytesConfirmed >= totalBytes) {
    throw new ApiError('server', `Drive confirmed all ${totalBytes} bytes but returned no file`);
  }
  return { isComplete: false, bytesConfirmed };
}
