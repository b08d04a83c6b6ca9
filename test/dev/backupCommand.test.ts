import { execFile } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { systemClock } from '@/lib/time/systemClock';
import { MIB } from '@/lib/units';

import { FakeDrive } from '../fakes/drive/FakeDrive';
import { serveFakeDrive } from '../fakes/drive/serveFakeDrive';
import { nodeHasher } from '../fakes/nodeHasher';

const FILES = {
  'empty.txt': Buffer.alloc(0),
  "sub/it's 100% #1 📷.txt": randomBytes(999),
  'video.mp4': randomBytes(9 * MIB),
};

let temporaryDirectory;
let directory;

beforeAll(() => {
  temporaryDirectory = mkdtempSync(join(tmpdir(), 'foldkeep-test-'));
  directory = join(temporaryDirectory, 'Docs');
  for (const [path, content] of Object.entries(FILES)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), content);
  }
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function runCommand(...args) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'dev/backup.ts', ...args],
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

async function runAgainstServer(prepareDrive = (_drive) => {}) {
  const drive = new FakeDrive(systemClock, nodeHasher);
  drive.oauth.authenticate = () => drive.email;
  prepareDrive(drive);
  const server = await serveFakeDrive(drive);
  const result = await runCommand(directory, '--drive-url', server.origin);
  server.close();
  return { drive, ...result };
}

test('prints the summary and exits with 0 for a completed run', async () => {
  expect(await runCommand(directory)).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('completed: 3 uploaded, 0 skipped, 0 failed of 3'),
  });
});

test('gives the server at --drive-url the exact content of every file', async () => {
  const { drive } = await runAgainstServer();

  for (const [path, content] of Object.entries(FILES)) {
    expect(drive.getItem(`Phone Backup/Docs/${path}`).revisions[0].md5).toBe(
      createHash('md5').update(content).digest('hex'),
    );
  }
});

test('exits with 1 for a run that does not complete', async () => {
  expect(await runAgainstServer((drive) => (drive.items.quotaBytes = 0))).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('failed:'),
  });
});

test('refuses a path that is not a directory', async () => {
  expect(await runCommand(join(directory, 'video.mp4'))).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('Not a directory'),
  });
});

test('refuses a --drive-url with a path', async () => {
  expect(await runCommand(directory, '--drive-url', 'http://127.0.0.1:1/drive/v3')).toMatchObject({
    exitCode: 2,
    stderr: expect.stringContaining('must be an origin'),
  });
});
