import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 120_000;
/** The first page load waits for Metro to build the bundle. */
export const FIRST_LOAD_TIMEOUT_MS = 300_000;

/** Runs what `npm run dev` runs, on a free port. */
export async function startPreviewServer(
  extraArgs: string[] = [],
): Promise<{ url: string; stop: () => void }> {
  const port = await findFreePort();
  const script = join(__dirname, '../../dev/startPreview.js');
  const server = spawn(process.execPath, [script, '--port', String(port), ...extraArgs], {
    env: { ...process.env, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const url = `http://localhost:${port}`;

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (
    !(await fetch(url).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (Date.now() > deadline || server.exitCode !== null) {
      server.kill();
      throw new Error(`The preview did not start on port ${port}`);
    }
    await sleep(500);
  }
  return { url, stop: () => server.kill() };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
