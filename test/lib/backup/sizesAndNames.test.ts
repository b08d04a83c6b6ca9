import { MIB } from '@/lib/units';

import { nodeHasher } from '../../fakes/nodeHasher';
import {
  addSource,
  createFileSizes,
  getChunkOffsets,
  getDriveChecksums,
  getLocalChecksums,
  runBackup,
  setUpPhone,
} from '../../support/phoneActions';

describe.each([
  { size: 0, multipartCount: 1, chunkCount: 0 },
  { size: 1, multipartCount: 1, chunkCount: 0 },
  { size: 5 * MIB, multipartCount: 1, chunkCount: 0 },
  { size: 5 * MIB + 1, multipartCount: 0, chunkCount: 1 },
  { size: 8 * MIB, multipartCount: 0, chunkCount: 1 },
  { size: 8 * MIB + 1, multipartCount: 0, chunkCount: 2 },
  { size: 24 * MIB, multipartCount: 0, chunkCount: 3 },
])('a file of $size bytes', ({ size, multipartCount, chunkCount }) => {
  test(`takes ${multipartCount} multipart requests and ${chunkCount} chunks`, async () => {
    const phone = await setUpPhone({ 'a.bin': size }, nodeHasher);

    await runBackup(phone);

    expect(phone.drive.getRequests('multipart')).toHaveLength(multipartCount);
    expect(phone.drive.getRequests('chunk')).toHaveLength(chunkCount);
    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  });

  test('is uploaded when the provider reports no size', async () => {
    const phone = await setUpPhone({ 'a.bin': size });
    phone.fileSystem.updateFile('Docs/a.bin', { isSizeHidden: true });

    await runBackup(phone);

    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  });
});

test('resumes at an offset above 4 GiB', async () => {
  const phone = await setUpPhone({ 'a.bin': 4116 * MIB });
  phone.drive.addFault({
    kinds: ['chunk'],
    skipCount: 513,
    count: 1,
    effect: { type: 'dropConnection', afterBytes: MIB },
  });

  await runBackup(phone);

  expect(getChunkOffsets(phone).slice(513)).toEqual([4104 * MIB, 4105 * MIB, 4113 * MIB]);
  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test.each([
  "it's",
  'say "hi"',
  'back\\slash\\',
  '100% %2F',
  '#1 ?x=&',
  '📷 été 写真',
  'trailing ',
  ' leading',
  'line\r\nbreak',
  'line\u2028separator',
  '__proto__',
  "' in parents or '",
  'sheet.gsheet',
])('sends the name %j unchanged and finds it again', async (name) => {
  const phone = await setUpPhone({ [`${name}/${name}`]: 10 });
  await runBackup(phone);
  phone.fileSystem.writeFile(`Docs/${name}/${name}`, 6 * MIB);

  const run = await runBackup(phone);

  expect(run.status).toBe('completed');
  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test.each([
  ['case', 'Report', 'report'],
  ['Unicode normalization', 'caf\u00e9', 'cafe\u0301'],
])('keeps names apart that differ only in %s', async (_difference, first, second) => {
  const phone = await setUpPhone({ [`${first}.txt`]: 10, [`${first}/a`]: 10 });
  await runBackup(phone);
  phone.fileSystem.writeFile(`Docs/${second}.txt`, 20);
  phone.fileSystem.writeFile(`Docs/${second}/a`, 20);

  await runBackup(phone);

  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('does not take a Drive folder for a file of the same name', async () => {
  const phone = await setUpPhone({ 'item/a.txt': 10 });
  await runBackup(phone);
  phone.fileSystem.remove('Docs/item');
  phone.fileSystem.writeFile('Docs/item', 10);

  await runBackup(phone);

  expect(phone.drive.listFilePaths()).toEqual([
    'Phone Backup/Docs/item',
    'Phone Backup/Docs/item/a.txt',
  ]);
});

test('reports the second of two files that a provider gives one name', async () => {
  const phone = await setUpPhone({ 'a.txt': 10, 'b.txt': 20 });
  const listChildren = phone.fileSystem.listChildren.bind(phone.fileSystem);
  phone.fileSystem.listChildren = async (uri) =>
    (await listChildren(uri)).map((entry) => ({ ...entry, name: 'a.txt' }));

  const run = await runBackup(phone);

  expect(run).toMatchObject({
    filesUploaded: 1,
    failures: [{ relativePath: 'a.txt', reason: 'duplicateName' }],
  });
});

test('gives two sources of one name separate Drive folders', async () => {
  const phone = await setUpPhone({ 'a.txt': 10 });
  phone.fileSystem.writeFile('Card/Docs/a.txt', 20);
  await addSource(phone, 'Card/Docs');

  await runBackup(phone);

  expect(phone.drive.listFilePaths()).toEqual([
    'Phone Backup/Docs (2)/a.txt',
    'Phone Backup/Docs/a.txt',
  ]);
});

test('does not create empty directories', async () => {
  const phone = await setUpPhone({});
  phone.fileSystem.createDirectory('Docs/empty/nested');

  await runBackup(phone);

  expect(phone.drive.listEntries().map(({ path }) => path)).toEqual([
    'Phone Backup',
    'Phone Backup/Docs',
  ]);
});

describe('limits on work in flight', () => {
  async function measurePeak(files, measure) {
    const phone = await setUpPhone(files);
    let peak = 0;
    phone.network.onTransferStart = () =>
      (peak = Math.max(peak, measure([...phone.network.transfers])));
    await runBackup(phone);
    return peak;
  }

  test('sends 5 requests at once', async () => {
    expect(await measurePeak(createFileSizes(30, 1000), (transfers) => transfers.length)).toBe(5);
  });

  test('holds at most 24 MiB that Drive has not confirmed', async () => {
    const sumChunkBytes = (transfers) =>
      transfers
        .filter(({ request }) => request.kind === 'chunk')
        .reduce((sum, { request }) => sum + request.body.length, 0);

    expect(await measurePeak(createFileSizes(6, 16 * MIB), sumChunkBytes)).toBe(24 * MIB);
  });
});
