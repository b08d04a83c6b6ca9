import mime from 'mime';

import { GOOGLE_APPS_MIME_PREFIX } from './driveSchemas';

const BINARY_MIME_TYPE = 'application/octet-stream';

/** Never returns a Google Docs type, for which Drive would convert the content. */
export function getMimeType(fileName: string): string {
  const mimeType = fileName.includes('.') ? mime.getType(fileName) : null;
  return !mimeType || mimeType.startsWith(GOOGLE_APPS_MIME_PREFIX) ? BINARY_MIME_TYPE : mimeType;
}

export function isMediaFile(fileName: string): boolean {
  return /^(image|video)\//.test(getMimeType(fileName));
}
