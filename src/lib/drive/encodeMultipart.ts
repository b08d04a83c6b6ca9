import { v4 as createUuid } from 'uuid';

/** Builds a `multipart/related` body with the JSON metadata first, as Drive requires. */
export function encodeMultipart(
  metadata: object,
  mimeType: string,
  content: Uint8Array,
): { contentType: string; body: Uint8Array } {
  const boundary = createUuid();
  const encoder = new TextEncoder();
  const prefix = encoder.encode(
    `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n` +
      `${JSON.stringify(metadata)}\r\n--${boundary}\r\nContent-Type: ${mimeType}\r\n\r\n`,
  );
  const suffix = encoder.encode(`\r\n--${boundary}--\r\n`);

  const body = new Uint8Array(prefix.length + content.length + suffix.length);
  body.set(prefix);
  body.set(content, prefix.length);
  body.set(suffix, prefix.length + content.length);
  return { contentType: `multipart/related; boundary=${boundary}`, body };
}
