import { MIB } from '@/lib/units';

import {
  getChunkOffsets,
  getDriveChecksums,
  getLocalChecksums,
  runBackup,
  setUpPhone,
  startRun,
  waitForChunks,
  waitForRunEnd,
} from '../../support/phoneActions';

const PATH = 'Docs/a.bin';

/** Backs up a first version, and then writes a second one of `size` bytes. */
async function setUpChangedFile(size) {
  const phone = await setUpPhone({ 'a.bin': 10 });
  await runBackup(phone);
  phone.fileSystem.writeFile(PATH, size);
  return { phone, goodCopy: getDriveChecksums(phone) };
}

function runOnRead(phone, readIndex, callback) {
  let readCount = 0;
  phone.fileSystem.onRead = () => readCount++ === readIndex && callback();
}

describe.each([
  { stage: 'read for a multipart upload', size: 1000, readIndex: 0 },
  { stage: 'hashed', size: 20 * MIB, readIndex: 1 },
  { stage: 'uploaded', size: 20 * MIB, readIndex: 4 },
  { stage: 'read for its last chunk', size: 20 * MIB, readIndex: 5 },
])('while a file is $stage', ({ size, readIndex }) => {
  test.each([
    {
      change: 'grows',
      reason: 'changed',
      apply: (fileSystem) => fileSystem.updateFile(PATH, { size: size + 1 }),
    },
    {
      change: 'shrinks',
      reason: 'changed',
      apply: (fileSystem) => fileSystem.updateFile(PATH, { size: size - 1 }),
    },
    {
      change: 'is rewritten',
      reason: 'changed',
      apply: (fileSystem) => fileSystem.writeFile(PATH, size),
    },
    { change: 'vanishes', reason: 'vanished', apply: (fileSystem) => fileSystem.remove(PATH) },
  ])('it fails and the good copy stays if it $change', async ({ reason, apply }) => {
    const { phone, goodCopy } = await setUpChangedFile(size);
    runOnRead(phone, readIndex, () => apply(phone.fileSystem));

    const run = await runBackup(phone);

    expect(run).toMatchObject({ status: 'partial', failures: [{ relativePath: 'a.bin', reason }] });
    expect(getDriveChecksums(phone)).toEqual(goodCopy);
  });
});

test('logs a warning for a file that changes during the upload', async () => {
  const { phone } = await setUpChangedFile(1000);
  runOnRead(phone, 0, () => phone.fileSystem.writeFile(PATH, 1000));

  await runBackup(phone);

  expect(phone.app.storage.log.getEntries()).toContainEqual(
    expect.objectContaining({ level: 'warn', message: expect.stringContaining('Docs/a.bin') }),
  );
});

test('uploads a file in the run after the one in which it changed', async () => {
  const { phone } = await setUpChangedFile(20 * MIB);
  runOnRead(phone, 4, () => phone.fileSystem.writeFile(PATH, 21 * MIB));
  await runBackup(phone);

  await runBackup(phone);

  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('keeps the good copy when a file without a modified time is rewritten mid-upload', async () => {
  const { phone, goodCopy } = await setUpChangedFile(20 * MIB);
  phone.fileSystem.updateFile(PATH, { modifiedAt: null });
  runOnRead(phone, 4, () => phone.fileSystem.writeFile(PATH, 20 * MIB, { modifiedAt: null }));

  await runBackup(phone);

  expect(getDriveChecksums(phone)).toEqual(goodCopy);
});

test('uploads the current version of a file that changed after the scan', async () => {
  const phone = await setUpPhone({ 'a.bin': 10, 'sub/b.bin': 10 });
  phone.fileSystem.onList = (path) => path === 'Docs/sub' && phone.fileSystem.writeFile(PATH, 99);

  const run = await runBackup(phone);

  expect(run.status).toBe('completed');
  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test.each([
  { info: 'a modified time', overrides: {} },
  { info: 'no modified time', overrides: { modifiedAt: null } },
])(
  'restarts from 0 when a file with $info changes between two runs of one session',
  async ({ overrides }) => {
    const phone = await setUpPhone({});
    phone.fileSystem.writeFile(PATH, 24 * MIB, overrides);
    await startRun(phone);
    await waitForChunks(phone, 1);
    await phone.app.coordinator.cancelRun();
    await waitForRunEnd(phone);
    phone.fileSystem.writeFile(PATH, 24 * MIB, overrides);
    phone.drive.requests = [];

    await runBackup(phone);

    expect(getChunkOffsets(phone)).toEqual([0, 8 * MIB, 16 * MIB]);
    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  },
);

test('fails a file whose size the provider understates instead of truncating it', async () => {
  const phone = await setUpPhone({ 'a.bin': 5000 });
  const getInfo = phone.fileSystem.getInfo.bind(phone.fileSystem);
  phone.fileSystem.getInfo = async (uri) => ({ ...(await getInfo(uri)), size: 0 });

  expect(await runBackup(phone)).toMatchObject({ filesFailed: 1 });
  expect(phone.drive.listFilePaths()).toEqual([]);
});

test('fails an unreadable file and continues', async () => {
  const phone = await setUpPhone();
  phone.fileSystem.unreadablePaths.add('Docs/a.txt');

  const run = await runBackup(phone);

  expect(run).toMatchObject({
    filesUploaded: 2,
    failures: [{ relativePath: 'a.txt', reason: 'unreadable' }],
  });
});
