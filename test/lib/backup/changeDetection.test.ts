import { HOUR_MS, MIB } from '@/lib/units';

import { nodeHasher } from '../../fakes/nodeHasher';
import {
  addSource,
  createFileSizes,
  getDriveChecksums,
  getLocalChecksums,
  getSource,
  runBackup,
  setUpPhone,
  signIn,
  THREE_FILES,
} from '../../support/phoneActions';

async function setUpBackedUpPhone(files = THREE_FILES) {
  const phone = await setUpPhone(files, nodeHasher);
  await runBackup(phone);
  phone.drive.requests = [];
  phone.fileSystem.bytesReadByPath.clear();
  return phone;
}

async function reinstall(phone) {
  phone.killProcess();
  phone.stores.instances.clear();
  phone.secureValues.clear();
  phone.openApp();
  await signIn(phone);
  await addSource(phone, 'Docs');
}

test('mirrors the source below the root folder', async () => {
  const phone = await setUpPhone(THREE_FILES, nodeHasher);

  await runBackup(phone);

  expect(phone.drive.listFilePaths()).toEqual([
    'Phone Backup/Docs/a.txt',
    'Phone Backup/Docs/b.txt',
    'Phone Backup/Docs/work/c.txt',
  ]);
});

test("sends the file's modified time", async () => {
  const phone = await setUpPhone({ 'a.txt': 1 });
  phone.fileSystem.updateFile('Docs/a.txt', { modifiedAt: Date.parse('2026-05-04T03:02:01Z') });

  await runBackup(phone);

  expect(phone.drive.getItem('Phone Backup/Docs/a.txt').modifiedTime).toBe(
    '2026-05-04T03:02:01.000Z',
  );
});

test('never opens an unchanged file', async () => {
  const phone = await setUpBackedUpPhone();

  await runBackup(phone);

  expect(phone.fileSystem.bytesReadByPath.size).toBe(0);
});

test('only checks the root and the source folder when nothing changed', async () => {
  const phone = await setUpBackedUpPhone();

  await runBackup(phone);

  expect(phone.drive.requests.map(({ kind }) => kind)).toEqual(['get', 'get']);
});

test('lists only the folders on the path to a changed file', async () => {
  const phone = await setUpBackedUpPhone({ 'x/a.txt': 1, 'y/b.txt': 1, 'z/c.txt': 1 });
  phone.fileSystem.writeFile('Docs/y/b.txt', 2);

  await runBackup(phone);

  expect(phone.drive.getRequests('list')).toHaveLength(2);
});

test('reads no content before the uploading phase', async () => {
  const phone = await setUpPhone();
  const phases = new Set();
  phone.fileSystem.onRead = () => phases.add(phone.app.coordinator.live.getState().progress?.phase);

  await runBackup(phone);

  expect([...phases]).toEqual(['uploading']);
});

test('uploads nothing after every modified time shifts by an hour', async () => {
  const phone = await setUpBackedUpPhone({ ...THREE_FILES, 'video.mp4': 9 * MIB });
  for (const [path, file] of phone.fileSystem.files) {
    phone.fileSystem.updateFile(path, { modifiedAt: Number(file.modifiedAt) + HOUR_MS });
  }

  const run = await runBackup(phone);

  expect(run).toMatchObject({ status: 'completed', filesUploaded: 0, filesSkipped: 4 });
  expect(phone.drive.getRequests('multipart', 'startSession')).toEqual([]);
});

test('indexes a duplicate, so that the next run does not read it', async () => {
  const phone = await setUpBackedUpPhone();
  phone.fileSystem.updateFile('Docs/a.txt', { modifiedAt: 5 });
  await runBackup(phone);
  phone.fileSystem.bytesReadByPath.clear();

  await runBackup(phone);

  expect(phone.fileSystem.bytesReadByPath.size).toBe(0);
});

test('uploads nothing after a reinstall against a populated Drive', async () => {
  const phone = await setUpBackedUpPhone({ ...THREE_FILES, 'video.mp4': 9 * MIB });
  await reinstall(phone);

  const run = await runBackup(phone);

  expect(run).toMatchObject({ status: 'completed', filesUploaded: 0, filesSkipped: 4 });
  expect(phone.drive.getRequests('multipart', 'startSession', 'createFolder')).toEqual([]);
});

test('follows every page of a listing, also after an empty one', async () => {
  const phone = await setUpBackedUpPhone(createFileSizes(1001, 1));
  await reinstall(phone);
  phone.drive.hasEmptyFirstPage = true;

  const run = await runBackup(phone);

  expect(run).toMatchObject({ filesUploaded: 0, filesSkipped: 1001 });
});

test.each(['runs', 'log', 'index'])(
  'uploads nothing after the %s instance is emptied',
  async (name) => {
    const phone = await setUpBackedUpPhone();
    const instanceId = name === 'index' ? `index-${getSource(phone).id}` : name;
    phone.killProcess();
    phone.stores.getInstance(instanceId).clear();
    phone.openApp();

    const run = await runBackup(phone);

    expect(run).toMatchObject({ status: 'completed', filesUploaded: 0, filesSkipped: 3 });
  },
);

test('detects an edit of the same size when the modified time is missing', async () => {
  const phone = await setUpPhone({});
  phone.fileSystem.writeFile('Docs/a.txt', 100, { modifiedAt: null });
  await runBackup(phone);
  phone.fileSystem.writeFile('Docs/a.txt', 100, { modifiedAt: null });

  await runBackup(phone);

  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('keeps the Drive copy of a deleted file', async () => {
  const phone = await setUpBackedUpPhone();
  phone.fileSystem.remove('Docs/a.txt');

  await runBackup(phone);

  expect(phone.drive.listFilePaths()).toContain('Phone Backup/Docs/a.txt');
});

test('uploads a restored older version after an overwrite whose response was lost', async () => {
  const phone = await setUpBackedUpPhone({ 'a.txt': 100 });
  const original = { ...phone.fileSystem.files.get('Docs/a.txt') };
  phone.fileSystem.writeFile('Docs/a.txt', 50);
  phone.drive.addFault({ kinds: ['multipart'], count: 4, effect: { type: 'loseResponse' } });
  await runBackup(phone);
  phone.fileSystem.updateFile('Docs/a.txt', original);

  await runBackup(phone);

  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

describe('revisions', () => {
  const getPinnedFlags = (phone) =>
    phone.drive
      .getItem('Phone Backup/Docs/a.txt')
      .revisions.map((revision) => revision.keepForever);

  test('does not pin a revision that this phone uploaded', async () => {
    const phone = await setUpBackedUpPhone();
    phone.fileSystem.writeFile('Docs/a.txt', 101);

    await runBackup(phone);

    expect(getPinnedFlags(phone)).toEqual([false, false]);
  });

  test('pins a revision that was edited in Drive before overwriting it', async () => {
    const phone = await setUpBackedUpPhone();
    phone.drive.items.write(
      phone.drive.getItem('Phone Backup/Docs/a.txt').id,
      {},
      { md5: 'edited', size: 7 },
    );
    phone.fileSystem.writeFile('Docs/a.txt', 101);

    await runBackup(phone);

    expect(getPinnedFlags(phone)).toEqual([false, true, false]);
  });

  test('pins the existing revision when the file has no index row', async () => {
    const phone = await setUpBackedUpPhone();
    await reinstall(phone);
    phone.fileSystem.writeFile('Docs/a.txt', 101);

    await runBackup(phone);

    expect(getPinnedFlags(phone)).toEqual([false, true]);
  });

  test('fails the file without overwriting it when pinning fails', async () => {
    const phone = await setUpBackedUpPhone();
    await reinstall(phone);
    phone.fileSystem.writeFile('Docs/a.txt', 101);
    phone.drive.addFault({
      kinds: ['pin'],
      effect: { type: 'error', status: 403, reason: 'forbidden' },
    });

    const run = await runBackup(phone);

    expect(run.failures).toEqual([
      { sourceName: 'Docs', relativePath: 'a.txt', reason: 'pinFailed' },
    ]);
    expect(getPinnedFlags(phone)).toEqual([false]);
  });
});

describe('media location', () => {
  test('never replaces an original photo with a redacted copy', async () => {
    const phone = await setUpBackedUpPhone({ 'photo.jpg': 1000 });
    await reinstall(phone);
    phone.permissions.mediaLocation = false;

    const run = await runBackup(phone);

    expect(run).toMatchObject({ filesUploaded: 0, filesSkipped: 1 });
    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  });

  test('pins the original before a redacted copy with another modified time replaces it', async () => {
    const phone = await setUpBackedUpPhone({ 'photo.jpg': 1000 });
    phone.permissions.mediaLocation = false;
    phone.fileSystem.updateFile('Docs/photo.jpg', { modifiedAt: 5 });

    await runBackup(phone);

    expect(phone.drive.getItem('Phone Backup/Docs/photo.jpg').revisions[1].keepForever).toBe(true);
  });

  test('does not take a copy that failed its checksum for an original', async () => {
    const phone = await setUpPhone({ 'photo.jpg': 1000 });
    phone.permissions.mediaLocation = false;
    phone.drive.uploads.corruptUploadCount = 1;
    await runBackup(phone);

    expect(await runBackup(phone)).toMatchObject({ status: 'completed', filesUploaded: 1 });
  });

  test('replaces a redacted copy once the permission is granted', async () => {
    const phone = await setUpPhone({ 'photo.jpg': 1000, 'notes.txt': 10 });
    phone.permissions.mediaLocation = false;
    await runBackup(phone);
    phone.permissions.mediaLocation = true;

    const run = await runBackup(phone);

    expect(run).toMatchObject({ filesUploaded: 1, filesSkipped: 1 });
    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  });
});
