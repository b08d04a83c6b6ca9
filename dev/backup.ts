import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { getErrorMessage } from '@/lib/getErrorMessage';
import { formatBytes } from '@/lib/text/format';
import { systemClock } from '@/lib/time/systemClock';

import { FakeDrive } from '../test/fakes/drive/FakeDrive';
import { serveFakeDrive } from '../test/fakes/drive/serveFakeDrive';
import { nodeHasher } from '../test/fakes/nodeHasher';
import { type HeadlessOptions, runManualBackup, startHeadlessApp } from './headlessApp';
import { createNodeFileSystem } from './nodeFileSystem';

const USAGE = 'Usage: npm run dev:backup -- DIRECTORY [--drive-url URL]';

function parseOptions(): { directory: string; driveUrl: string | undefined } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'drive-url': { type: 'string' } },
  });
  if (positionals.length !== 1 || !positionals[0]) throw new Error(USAGE);
  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  const directory = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`Not a directory: ${directory}`);
  }
  return { directory, driveUrl: values['drive-url'] };
}

async function connectDrive(
  driveUrl: string | undefined,
): Promise<Omit<HeadlessOptions, 'fileSystem'>> {
  if (driveUrl === undefined) {
    const drive = new FakeDrive(systemClock, nodeHasher);
    const { origin } = await serveFakeDrive(drive);
    return { driveOrigin: origin, getAccessToken: () => drive.oauth.issueAccessToken(drive.email) };
  }
  if (!/^https?:\/\/[^/?#]+\/?$/i.test(driveUrl)) {
    throw new Error(
      `--drive-url must be an origin such as http://127.0.0.1:8080, but is ${driveUrl}`,
    );
  }
  return { driveOrigin: new URL(driveUrl).origin, getAccessToken: () => 'dev-token' };
}

async function runCommand(): Promise<number> {
  const { directory, driveUrl } = parseOptions();
  const app = await startHeadlessApp({
    fileSystem: createNodeFileSystem(directory),
    ...(await connectDrive(driveUrl)),
  });
  const run = await runManualBackup(app);

  for (const { level, message } of app.storage.log.getEntries().reverse()) {
    if (level !== 'info') console.error(`${level}: ${message}`);
  }
  const counts = `${run.filesUploaded} uploaded, ${run.filesSkipped} skipped, ${run.filesFailed} failed`;
  const seconds = ((run.endedAt - run.startedAt) / 1000).toFixed(1);
  console.log(
    `${run.status}: ${counts} of ${run.filesTotal}; ${formatBytes(run.bytesUploaded)} in ${seconds} s`,
  );
  return run.status === 'completed' ? 0 : 1;
}

runCommand().then(process.exit, (error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(2);
});
