import {
  addSource,
  createFileSizes,
  getSource,
  runBackup,
  setUpPhone,
} from '../../support/phoneActions';

test('does not list an excluded subtree', async () => {
  const phone = await setUpPhone({ 'a.txt': 1, 'cache/deep/b.txt': 1 });
  phone.app.sources.setExcluded(getSource(phone).id, 'cache', true);

  await runBackup(phone);

  expect(phone.fileSystem.listedPaths).toEqual(['Docs']);
});

test('matches exclusions by whole path segments', async () => {
  const phone = await setUpPhone({ 'cache/a.txt': 1, 'cache2/b.txt': 1, 'sub/cache/c.txt': 1 });
  phone.app.sources.setExcluded(getSource(phone).id, 'cache', true);

  await runBackup(phone);

  expect(phone.drive.listFilePaths()).toEqual([
    'Phone Backup/Docs/cache2/b.txt',
    'Phone Backup/Docs/sub/cache/c.txt',
  ]);
});

test('counts an unreadable subdirectory as a failure', async () => {
  const phone = await setUpPhone();
  phone.fileSystem.unreadablePaths.add('Docs/work');

  const run = await runBackup(phone);

  expect(run).toMatchObject({
    status: 'partial',
    filesTotal: 3,
    filesUploaded: 2,
    failures: [{ relativePath: 'work', reason: 'unreadableDirectory' }],
  });
});

describe('an unavailable source', () => {
  test('is skipped after its grant is revoked, while the others continue', async () => {
    const phone = await setUpPhone();
    phone.fileSystem.writeFile('Music/song.mp3', 10);
    await addSource(phone, 'Music');
    phone.fileSystem.grantedPaths.delete('Docs');

    const run = await runBackup(phone);

    expect(run).toMatchObject({ status: 'partial', filesTotal: 1, filesUploaded: 1 });
    expect(getSource(phone)).toMatchObject({ isAvailable: false, lastRunStatus: 'failed' });
  });

  test('is detected when its volume is removed mid-scan', async () => {
    const phone = await setUpPhone();
    phone.fileSystem.onList = (path) => path === 'Docs/work' && phone.fileSystem.remove('Docs');

    const run = await runBackup(phone);

    expect(run).toMatchObject({
      status: 'partial',
      filesFailed: 0,
      unavailableSourceIds: [getSource(phone).id],
    });
  });

  test('is detected when its volume is removed mid-upload', async () => {
    const phone = await setUpPhone();
    phone.fileSystem.onRead = () => phone.fileSystem.remove('Docs');

    await runBackup(phone);

    expect(getSource(phone).isAvailable).toBe(false);
  });

  test('keeps its index until it is added again', async () => {
    const phone = await setUpPhone();
    await runBackup(phone);
    phone.fileSystem.grantedPaths.clear();
    await runBackup(phone);
    phone.fileSystem.bytesReadByPath.clear();

    const result = await addSource(phone, 'Docs');
    const run = await runBackup(phone);

    expect(result).toBe('repaired');
    expect(run).toMatchObject({ status: 'completed', filesSkipped: 3 });
    expect(phone.fileSystem.bytesReadByPath.size).toBe(0);
  });
});

test('fails only the subtree past 100 Drive folder levels', async () => {
  const deepestPath = 'd/'.repeat(98);
  const phone = await setUpPhone({
    [`${deepestPath}fits.txt`]: 1,
    [`${deepestPath}d/deep.txt`]: 1,
  });

  const run = await runBackup(phone);

  expect(run).toMatchObject({
    filesUploaded: 1,
    failures: [{ relativePath: `${deepestPath}d`, reason: 'tooDeep' }],
  });
});

test('refuses a source with more than 200,000 files without scanning the rest of it', async () => {
  const phone = await setUpPhone({ ...createFileSizes(200_001, 1), 'rest/a.txt': 1 });
  phone.fileSystem.writeFile('Music/song.mp3', 10);
  await addSource(phone, 'Music');

  const run = await runBackup(phone);

  expect(run).toMatchObject({
    filesUploaded: 1,
    failures: [{ sourceName: 'Docs', reason: 'tooManyFiles' }],
  });
  expect(phone.fileSystem.listedPaths).toEqual(['Docs', 'Music']);
});
