import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FakeDrive } from './FakeDrive';
import { parseRequest } from './http';

export interface LinkModel {
  latencyMs: number;
  /** Shared by all request bodies. */
  bytesPerSecond: number;
}

export const UNLIMITED_LINK: LinkModel = { latencyMs: 0, bytesPerSecond: Infinity };

/** Serves `drive` on a free loopback port. `link` is read for each request. */
export async function serveFakeDrive(
  drive: FakeDrive,
  link = UNLIMITED_LINK,
): Promise<{ origin: string; close: () => void }> {
  let linkFreeAt = 0;

  const server = createServer(async (request, response) => {
    const { latencyMs, bytesPerSecond } = link;
    const pieces: Buffer[] = [];
    let receivedAt = performance.now();
    try {
      for await (const piece of request as AsyncIterable<Buffer>) {
        pieces.push(piece);
        linkFreeAt =
          Math.max(linkFreeAt, performance.now()) + (piece.length * 1000) / bytesPerSecond;
        receivedAt = linkFreeAt;
      }
    } catch {
      response.destroy();
      return;
    }

    const url = `http://${request.headers.host}${request.url}`;
    const result = drive.handleRequest(
      parseRequest(request.method ?? '', url, request.headers, Buffer.concat(pieces)),
    );
    const delayMs = receivedAt + latencyMs - performance.now();
    if (delayMs > 0) await sleep(delayMs);
    if (result === 'dropped') response.destroy();
    else if (result !== 'hang') response.writeHead(result.status, result.headers).end(result.body);
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
