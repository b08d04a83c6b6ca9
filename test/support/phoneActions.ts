import type { Hasher } from '@/lib/services/Hasher';
import type { BackupSource } from '@/lib/storage/configSchemas';
import type { ActiveRun, FinishedRun, Runs } from '@/lib/storage/runSchemas';
import { MINUTE_MS } from '@/lib/units';

import { FakePhone } from '../fakes/FakePhone';
import { samplingHasher } from '../fakes/samplingHasher';

/** File sizes by path, relative to the source directory `Docs`. */
export type FileSizes = Record<string, number>;

export const THREE_FILES: FileSizes = { 'a.txt': 100, 'b.txt': 200, 'work/c.txt': 300 };

/** A phone with the app open, the user signed in, and `Docs` added as a source. */
export async function setUpPhone(
  files: FileSizes = THREE_FILES,
  hasher: Hasher = samplingHasher,
): Promise<FakePhone> {
  const phone = new FakePhone(hasher);
  writeFiles(phone, files);
  phone.openApp();
  await signIn(phone);
  await addSource(phone, 'Docs');
  phone.drive.requests = [];
  return phone;
}

export function writeFiles(phone: FakePhone, files: FileSizes): void {
  phone.fileSystem.createDirectory('Docs');
  for (const [path, size] of Object.entries(files)) {
    phone.fileSystem.writeFile(`Docs/${path}`, size);
  }
}

export function createFileSizes(fileCount: number, size: number, directory = ''): FileSizes {
  return Object.fromEntries(
    Array.from({ length: fileCount }, (_, index) => [`${directory}file${index}.bin`, size]),
  );
}

export function signIn(phone: FakePhone) {
  return phone.clock.resolve(phone.app.accounts.signIn());
}

export async function addSource(phone: FakePhone, path: string) {
  phone.fileSystem.pickPath = async () => path;
  return phone.clock.resolve(phone.app.sources.addSource());
}

export function getSource(phone: FakePhone, index = 0): BackupSource {
  const source = phone.app.storage.sources.getAll()[index];
  if (!source) throw new Error(`No source at index ${index}`);
  return source;
}

/** Reads storage directly, which starts no process. */
export function getRuns(phone: FakePhone): Runs {
  const text = phone.stores.getInstance('runs').get('runs');
  return text ? (JSON.parse(text) as Runs) : { activeRun: null, lastRun: null };
}

export function getActiveRun(phone: FakePhone): ActiveRun | null {
  return getRuns(phone).activeRun;
}

export function getLastRun(phone: FakePhone): FinishedRun | null {
  return getRuns(phone).lastRun;
}

export function getLogMessages(phone: FakePhone): string[] {
  return phone.app.storage.log.getEntries().map((entry) => entry.message);
}

export function startRun(phone: FakePhone) {
  return phone.clock.resolve(phone.app.coordinator.startManualRun());
}

export async function waitForRunEnd(phone: FakePhone): Promise<FinishedRun> {
  await phone.clock.advanceUntil(() => getActiveRun(phone) === null);
  const run = getLastRun(phone);
  if (!run) throw new Error('No run has ended');
  return run;
}

export async function runBackup(phone: FakePhone): Promise<FinishedRun> {
  const result = await startRun(phone);
  if (result !== 'started') throw new Error(`Manual run did not start: ${result}`);
  return waitForRunEnd(phone);
}

/** Advances until Drive has received `chunkCount` chunks and the next one is half sent. */
export async function waitForChunks(phone: FakePhone, chunkCount: number): Promise<void> {
  await phone.clock.advanceUntil(() => phone.drive.getRequests('chunk').length >= chunkCount);
  await phone.clock.advance(1000);
}

export function getChunkOffsets(phone: FakePhone): (number | null)[] {
  return phone.drive.getRequests('chunk').map((request) => request.offset);
}

export function runBackgroundTask(phone: FakePhone): Promise<void> {
  return phone.clock.resolve(phone.fireBackgroundTask());
}

/** Advances to `isoTime` with Android invoking the background task every 15 minutes. */
export async function runSchedulerUntil(phone: FakePhone, isoTime: string): Promise<void> {
  const endTime = Date.parse(isoTime);
  while (phone.clock.now() < endTime) {
    await phone.clock.advance(Math.min(15 * MINUTE_MS, endTime - phone.clock.now()));
    await runBackgroundTask(phone);
  }
}

/** Checksums by path below `Docs`, on the phone. */
export function getLocalChecksums({ fileSystem, hasher }: FakePhone): [string, string][] {
  return [...fileSystem.files.keys()]
    .filter((path) => path.startsWith('Docs/'))
    .sort()
    .map((path) => [`Phone Backup/${path}`, fileSystem.computeMd5(path, hasher)]);
}

/** Checksums by path in Drive. A duplicate path appears twice. */
export function getDriveChecksums({ drive }: FakePhone): [string, string | undefined][] {
  return drive.listFilePaths().map((path) => [path, drive.getItem(path).revisions[0]?.md5]);
}
