import { MIB } from '@/lib/units';

import {
  createFileSizes,
  getDriveChecksums,
  getLocalChecksums,
  getSource,
  runBackup,
  setUpPhone,
  startRun,
  waitForRunEnd,
} from '../../support/phoneActions';

const ONE_FILE = { 'a.txt': 100 };

function getIntervalsMs(requests) {
  return requests.slice(1).map((request, index) => request.at - requests[index].at);
}

test.each([
  { status: 500 },
  { status: 503, reason: 'backendError' },
  { status: 429 },
  { status: 403, reason: 'rateLimitExceeded' },
  { status: 403, reason: 'userRateLimitExceeded' },
])('uploads a file after three replies of $status $reason', async (reply) => {
  const phone = await setUpPhone(ONE_FILE);
  phone.drive.addFault({ kinds: ['multipart'], count: 3, effect: { type: 'error', ...reply } });

  expect(await runBackup(phone)).toMatchObject({ status: 'completed', filesUploaded: 1 });
});

test('retries after 2, 4 and 8 seconds', async () => {
  const phone = await setUpPhone(ONE_FILE);
  Object.assign(phone.network, { latencyMs: 0, bytesPerSecond: Infinity });
  phone.drive.addFault({ kinds: ['multipart'], effect: { type: 'error', status: 503 } });

  await runBackup(phone);

  expect(getIntervalsMs(phone.drive.getRequests('multipart'))).toEqual([2000, 4000, 8000]);
});

test('retries a request that gets no response', async () => {
  const phone = await setUpPhone(ONE_FILE);
  phone.drive.addFault({ kinds: ['multipart'], count: 1, effect: { type: 'hang' } });

  expect(await runBackup(phone)).toMatchObject({ status: 'completed' });
});

test('continues with other files after one exhausts its retries', async () => {
  const phone = await setUpPhone({ 'a.txt': 100, 'video.mp4': 6 * MIB });
  phone.drive.addFault({ kinds: ['multipart'], effect: { type: 'error', status: 503 } });

  const run = await runBackup(phone);

  expect(run).toMatchObject({ status: 'partial', filesTotal: 2, filesUploaded: 1, filesFailed: 1 });
});

test('fails a file at once on another 4xx', async () => {
  const phone = await setUpPhone(ONE_FILE);
  phone.drive.addFault({
    kinds: ['multipart'],
    effect: { type: 'error', status: 400, reason: 'badRequest' },
  });

  const run = await runBackup(phone);

  expect(run.failures).toMatchObject([{ reason: 'driveRejected' }]);
  expect(phone.drive.getRequests('multipart')).toHaveLength(1);
});

test('fails only the changed files below a folder that cannot be listed', async () => {
  const phone = await setUpPhone({ 'a.txt': 1, 'sub/b.txt': 1, 'sub/c.txt': 1 });
  await runBackup(phone);
  phone.fileSystem.writeFile('Docs/a.txt', 2);
  phone.fileSystem.writeFile('Docs/sub/b.txt', 2);
  phone.drive.addFault({ kinds: ['list'], skipCount: 1, effect: { type: 'error', status: 500 } });

  const run = await runBackup(phone);

  expect(run).toMatchObject({
    filesUploaded: 1,
    filesSkipped: 1,
    failures: [{ relativePath: 'sub/b.txt' }],
  });
});

test('spaces writes 350 ms apart after a rate-limit reply', async () => {
  const phone = await setUpPhone(createFileSizes(20, 100));
  phone.drive.addFault({ kinds: ['multipart'], count: 1, effect: { type: 'error', status: 429 } });

  await runBackup(phone);

  expect(Math.min(...getIntervalsMs(phone.drive.getRequests('multipart').slice(5)))).toBe(350);
});

test('sends one request at a time after a timeout', async () => {
  const phone = await setUpPhone(createFileSizes(20, 100));
  phone.drive.addFault({ kinds: ['list'], count: 1, effect: { type: 'hang' } });
  let peakCount = 0;
  phone.network.onTransferStart = () =>
    (peakCount = Math.max(peakCount, phone.network.transfers.size));

  await runBackup(phone);

  expect(peakCount).toBe(1);
});

test.each(['multipart', 'createFolder', 'startSession'])(
  'makes no duplicate when a %s response is lost',
  async (kind) => {
    const phone = await setUpPhone({ 'sub/a.txt': 100, 'sub/video.mp4': 6 * MIB });
    phone.drive.addFault({ kinds: [kind], count: 1, effect: { type: 'loseResponse' } });

    const run = await runBackup(phone);

    expect(run).toMatchObject({ status: 'completed', filesUploaded: 2 });
    expect(phone.drive.listEntries()).toHaveLength(5);
  },
);

test('keeps the id of a create that Drive commits after a wait has ended', async () => {
  const phone = await setUpPhone(ONE_FILE);
  phone.network.latencyMs = 0;
  phone.drive.addFault({ kinds: ['multipart'], count: 1, effect: { type: 'hang' } });
  const uploads = [];
  phone.network.onTransferStart = (request) => {
    if (request.kind === 'multipart' && uploads.push(request) === 2) {
      phone.drive.handleRequest(uploads[0]);
    }
  };
  await startRun(phone);
  await phone.clock.advance(1000);
  phone.network.connect('offline');
  await phone.clock.advance(1000);

  phone.network.connect('wifi');
  await waitForRunEnd(phone);

  expect(uploads).toHaveLength(2);
  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('makes no duplicate when the process is killed before a create is answered', async () => {
  const phone = await setUpPhone(ONE_FILE);
  await startRun(phone);
  await phone.clock.advanceUntil(() => phone.drive.listFilePaths().length === 1);
  phone.killProcess();

  phone.openApp();
  await waitForRunEnd(phone);

  expect(phone.drive.listFilePaths()).toEqual(['Phone Backup/Docs/a.txt']);
});

describe.each([100, 6 * MIB])('a wrong checksum from Drive for %i bytes', (size) => {
  test('fails the file and indexes no Drive id', async () => {
    const phone = await setUpPhone({ 'a.bin': size });
    phone.drive.uploads.corruptUploadCount = 1;

    const run = await runBackup(phone);

    expect(run.failures).toMatchObject([{ reason: 'checksumMismatch' }]);
    expect(
      phone.app.storage.openSourceTables(getSource(phone).id).index.get('a.bin')?.driveFileId,
    ).toBeNull();
  });

  test('is repaired in place by the next run', async () => {
    const phone = await setUpPhone({ 'a.bin': size });
    phone.drive.uploads.corruptUploadCount = 1;
    await runBackup(phone);

    await runBackup(phone);

    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  });
});

test('ends as failed when Drive is full', async () => {
  const phone = await setUpPhone(createFileSizes(50, 100));
  phone.drive.items.quotaBytes = 250;

  const run = await runBackup(phone);

  expect(run).toMatchObject({
    status: 'failed',
    endReason: 'driveFull',
    filesUploaded: 2,
    filesFailed: 0,
  });
});

test('completes the backup once a full Drive has space', async () => {
  const phone = await setUpPhone({ 'a.txt': 100, 'video.mp4': 9 * MIB });
  phone.drive.items.quotaBytes = MIB;
  await runBackup(phone);
  phone.drive.items.quotaBytes = Infinity;

  await runBackup(phone);

  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test.each([
  ['dailyLimitExceeded', 'dailyLimitExceeded'],
  ['quotaExceeded', 'driveFull'],
  ['domainPolicy', 'domainPolicy'],
  ['accessNotConfigured', 'accessNotConfigured'],
  ['insufficientPermissions', 'signInRequired'],
])('ends as failed on 403 %s', async (reason, endReason) => {
  const phone = await setUpPhone();
  phone.drive.addFault({ kinds: ['multipart'], effect: { type: 'error', status: 403, reason } });

  expect(await runBackup(phone)).toMatchObject({ status: 'failed', endReason });
});

test('ends as failed when Drive never answers the root check', async () => {
  const phone = await setUpPhone();
  phone.drive.addFault({ effect: { type: 'hang' } });

  expect(await runBackup(phone)).toMatchObject({ status: 'failed', endReason: 'driveUnreachable' });
});

test('ends as partial after 20 consecutive files fail on 5xx', async () => {
  const phone = await setUpPhone(createFileSizes(100, 10));
  phone.drive.addFault({ kinds: ['multipart'], effect: { type: 'error', status: 503 } });

  const run = await runBackup(phone);

  expect(run).toMatchObject({ status: 'partial', endReason: 'driveUnreachable' });
  expect(phone.drive.getRequests('multipart')).toHaveLength(20 * 4);
});

test('does not end the run for 20 failures that are not consecutive', async () => {
  const phone = await setUpPhone(createFileSizes(60, 10));
  phone.network.onTransferStart = ({ kind, body }) => {
    phone.drive.clearFaults();
    const isEvenFile =
      kind === 'multipart' && /file\d*[02468]\.bin/.test(new TextDecoder().decode(body));
    if (isEvenFile) phone.drive.addFault({ effect: { type: 'error', status: 503 } });
  };
  phone.drive.addFault({ kinds: ['list'], count: 1, effect: { type: 'hang' } });
  phone.network.latencyMs = 0;

  expect(await runBackup(phone)).toMatchObject({ endReason: 'processedAll', filesFailed: 30 });
});

test('ends as partial when a root check fails after Drive has answered', async () => {
  const phone = await setUpPhone({ 'video.mp4': 24 * MIB });
  await startRun(phone);
  await phone.clock.advance(3000);
  phone.killProcess();
  phone.drive.addFault({ effect: { type: 'error', status: 503 } });

  phone.openApp();

  expect(await waitForRunEnd(phone)).toMatchObject({
    status: 'partial',
    endReason: 'driveUnreachable',
  });
});

test('keeps the first 100 failures and counts all of them', async () => {
  const phone = await setUpPhone(createFileSizes(150, 10));
  phone.drive.addFault({ kinds: ['multipart'], effect: { type: 'error', status: 400 } });

  const run = await runBackup(phone);

  expect(run.filesFailed).toBe(150);
  expect(run.failures).toHaveLength(100);
});

test('ends as failed when an index row cannot be stored', async () => {
  const phone = await setUpPhone();
  phone.stores.onAccess = (operation, instanceId) => {
    if (operation === 'set' && instanceId.startsWith('index')) throw new Error('ENOSPC');
  };

  expect(await runBackup(phone)).toMatchObject({ status: 'failed', endReason: 'unexpectedError' });
});
