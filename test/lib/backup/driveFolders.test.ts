import { FOLDER_TYPE } from '../../fakes/drive/DriveItems';
import {
  createFileSizes,
  getDriveChecksums,
  getLocalChecksums,
  runBackup,
  setUpPhone,
  startRun,
  waitForRunEnd,
} from '../../support/phoneActions';

const REMOVALS = [
  { removal: 'trashed', remove: (drive, path) => (drive.getItem(path).isExplicitlyTrashed = true) },
  { removal: 'deleted', remove: (drive, path) => drive.items.deleteForever(drive.getItem(path)) },
];

describe.each(REMOVALS)('$removal in Drive', ({ remove }) => {
  test.each(['Phone Backup', 'Phone Backup/Docs'])(
    '%s is recreated with every file',
    async (path) => {
      const phone = await setUpPhone();
      await runBackup(phone);
      remove(phone.drive, path);

      const run = await runBackup(phone);

      expect(run).toMatchObject({ status: 'completed', filesUploaded: 3 });
      expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
    },
  );

  test.each(['Phone Backup/Docs/a.txt', 'Phone Backup/Docs/work'])(
    '%s is uploaded again once its folder is listed',
    async (path) => {
      const phone = await setUpPhone();
      await runBackup(phone);
      remove(phone.drive, path);
      phone.fileSystem.writeFile('Docs/new.txt', 1);

      await runBackup(phone);

      expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
    },
  );

  test('a root removed mid-run is rebuilt by the same run', async () => {
    const phone = await setUpPhone(createFileSizes(20, 100));
    await startRun(phone);
    await phone.clock.advanceUntil(() => phone.drive.listFilePaths().length >= 7);
    remove(phone.drive, 'Phone Backup');

    const run = await waitForRunEnd(phone);

    expect(run).toMatchObject({ status: 'completed', filesUploaded: 20 });
    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  });

  test('a file removed just before its overwrite is created again', async () => {
    const phone = await setUpPhone({ 'a.txt': 1 });
    await runBackup(phone);
    phone.fileSystem.writeFile('Docs/a.txt', 2);
    phone.fileSystem.onRead = () => {
      phone.fileSystem.onRead = () => {};
      remove(phone.drive, 'Phone Backup/Docs/a.txt');
    };

    await runBackup(phone);

    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  });
});

test('fails the files when their parent is never found', async () => {
  const phone = await setUpPhone({ 'a.txt': 1 });
  phone.drive.addFault({
    kinds: ['multipart'],
    effect: { type: 'error', status: 404, reason: 'notFound' },
  });

  expect(await runBackup(phone)).toMatchObject({
    status: 'partial',
    failures: [{ reason: 'removedInDrive' }],
  });
});

test('tries a missing file again after its new upload fails', async () => {
  const phone = await setUpPhone({ 'a.txt': 1, 'b.txt': 1 });
  await runBackup(phone);
  phone.drive.getItem('Phone Backup/Docs/a.txt').isExplicitlyTrashed = true;
  phone.fileSystem.writeFile('Docs/b.txt', 2);
  phone.fileSystem.unreadablePaths.add('Docs/a.txt');
  await runBackup(phone);
  phone.fileSystem.unreadablePaths.clear();

  await runBackup(phone);

  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('does not take another Drive file of the same name for the indexed copy', async () => {
  const phone = await setUpPhone({ 'a.txt': 1 });
  await runBackup(phone);
  const copy = phone.drive.getItem('Phone Backup/Docs/a.txt');
  copy.isExplicitlyTrashed = true;
  phone.drive.items.write(
    null,
    { name: 'a.txt', parents: [copy.parentId] },
    { md5: 'other', size: 5 },
  );
  phone.fileSystem.writeFile('Docs/new.txt', 1);

  await runBackup(phone);

  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('recreates a root that the app is no longer authorized for', async () => {
  const phone = await setUpPhone();
  await runBackup(phone);
  phone.drive.items.deleteForever(phone.drive.getItem('Phone Backup'));
  phone.drive.addFault({
    kinds: ['get'],
    count: 1,
    effect: { type: 'error', status: 403, reason: 'appNotAuthorizedToFile' },
  });

  expect(await runBackup(phone)).toMatchObject({ status: 'completed', filesUploaded: 3 });
});

test('uses the oldest of two root folders with one name', async () => {
  const phone = await setUpPhone();
  const oldest = phone.drive.items.write(null, { name: 'Phone Backup', mimeType: FOLDER_TYPE });
  await phone.clock.advance(1000);
  phone.drive.items.write(null, { name: 'Phone Backup', mimeType: FOLDER_TYPE });

  await runBackup(phone);

  expect(phone.drive.getItem('Phone Backup/Docs').parentId).toBe(oldest.id);
});

test('renames the root folder on the run after its name is edited', async () => {
  const phone = await setUpPhone({ 'a.txt': 1 });
  await runBackup(phone);
  phone.app.settings.setRootFolderName('  Pixel  ');

  const run = await runBackup(phone);

  expect(run.filesUploaded).toBe(0);
  expect(phone.drive.listFilePaths()).toEqual(['Pixel/Docs/a.txt']);
});

test('keeps using a root folder that was renamed in Drive', async () => {
  const phone = await setUpPhone({ 'a.txt': 1 });
  await runBackup(phone);
  phone.drive.getItem('Phone Backup').name = 'Mine';

  await runBackup(phone);

  expect(phone.drive.listFilePaths()).toEqual(['Mine/Docs/a.txt']);
});
