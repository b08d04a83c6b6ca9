import { MIB } from '@/lib/units';

import {
  addSource,
  getActiveRun,
  getChunkOffsets,
  getDriveChecksums,
  getLastRun,
  getLocalChecksums,
  getSource,
  runBackgroundTask,
  runBackup,
  setUpPhone,
  startRun,
  waitForChunks,
  waitForRunEnd,
} from '../../support/phoneActions';

const FILES = { 'a.txt': 100, 'video.mp4': 32 * MIB };

const blockForever = () => new Promise(() => {});

async function setUpUploadInProgress(files = FILES) {
  const phone = await setUpPhone(files);
  await startRun(phone);
  await waitForChunks(phone, 1);
  return phone;
}

describe.each([
  { phase: 'a scan', prepare: (phone) => (phone.fileSystem.onList = blockForever) },
  { phase: 'a hash', prepare: (phone) => (phone.fileSystem.onRead = blockForever) },
  {
    phase: 'a backoff',
    prepare: (phone) => phone.drive.addFault({ effect: { type: 'error', status: 503 } }),
  },
  { phase: 'a wait', prepare: (phone) => phone.network.connect('offline') },
])('a cancel during $phase', ({ prepare }) => {
  async function cancelInPhase() {
    const phone = await setUpPhone(FILES);
    prepare(phone);
    await startRun(phone);
    await phone.clock.advance(1500);
    await phone.app.coordinator.cancelRun();
    await phone.clock.advance(0);
    return phone;
  }

  test('is immediate', async () => {
    const phone = await cancelInPhase();

    expect(getLastRun(phone)).toMatchObject({ status: 'cancelled', filesFailed: 0 });
  });

  test('can be followed at once by a new run', async () => {
    const phone = await cancelInPhase();
    Object.assign(phone.fileSystem, { onList: () => {}, onRead: () => {} });
    phone.drive.clearFaults();
    phone.network.connect('wifi');

    await runBackup(phone);

    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  });
});

test.each(['scanning', 'comparing', 'uploading', 'finishing'])(
  'a cancel on entering the %s phase can be followed at once by a new run',
  async (phase) => {
    const phone = await setUpPhone(FILES);
    const { coordinator } = phone.app;
    const unsubscribe = coordinator.live.subscribe(({ progress }) => {
      if (progress?.phase !== phase) return;
      unsubscribe();
      coordinator.cancelRun();
    });
    expect(await runBackup(phone)).toMatchObject({ status: 'cancelled' });

    expect(await runBackup(phone)).toMatchObject({ status: 'completed' });
    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  },
);

test('a cancel lets the chunk in flight finish and sends no other', async () => {
  const phone = await setUpUploadInProgress();

  await phone.app.coordinator.cancelRun();
  const run = await waitForRunEnd(phone);

  expect(run).toMatchObject({ status: 'cancelled', bytesDone: 16 * MIB + 100 });
  expect(getChunkOffsets(phone)).toEqual([0, 8 * MIB]);
});

test('a cancel survives a process kill while the run is stopping', async () => {
  const phone = await setUpUploadInProgress();
  await phone.app.coordinator.cancelRun();
  phone.killProcess();

  await runBackgroundTask(phone);

  expect(getLastRun(phone)?.status).toBe('cancelled');
  expect(getChunkOffsets(phone)).toEqual([0]);
});

describe('during a run', () => {
  test('signing out aborts it at once', async () => {
    const phone = await setUpUploadInProgress();

    await phone.app.accounts.signOut();

    expect(getLastRun(phone)?.status).toBe('cancelled');
    expect(phone.network.transfers.size).toBe(0);
  });

  test('disconnecting leaves no run, session or index row', async () => {
    const phone = await setUpUploadInProgress();
    const { id } = getSource(phone);

    await phone.clock.resolve(phone.app.accounts.disconnect());
    await phone.clock.advance(60_000);

    expect([
      ...phone.stores.getInstance('runs').keys(),
      ...phone.stores.getInstance(`index-${id}`).keys(),
    ]).toEqual([]);
    expect(phone.notifications.isServiceRunning).toBe(false);
  });

  test.each([
    { edit: 'removing', apply: (phone) => phone.app.sources.removeSource(getSource(phone)) },
    {
      edit: 'disabling',
      apply: (phone) => phone.app.sources.setEnabled(getSource(phone).id, false),
    },
  ])('$edit a source stops its upload and lets the others finish', async ({ apply }) => {
    const phone = await setUpPhone(FILES);
    phone.fileSystem.writeFile('Music/album.flac', 24 * MIB);
    await addSource(phone, 'Music');
    await startRun(phone);
    await waitForChunks(phone, 2);

    await apply(phone);
    const run = await waitForRunEnd(phone);

    expect(run).toMatchObject({ status: 'completed', filesTotal: 1 });
    expect(phone.drive.listFilePaths()).toEqual([
      'Phone Backup/Docs/a.txt',
      'Phone Backup/Music/album.flac',
    ]);
  });

  test('removing the only source cancels it and leaves no rows', async () => {
    const phone = await setUpUploadInProgress();
    const source = getSource(phone);

    await phone.app.sources.removeSource(source);
    await phone.clock.advance(60_000);

    const { index, sessions } = phone.app.storage.openSourceTables(source.id);
    expect(getLastRun(phone)?.status).toBe('cancelled');
    expect([...index.getKeys(), ...sessions.getKeys()]).toEqual([]);
  });

  test('excluding a subfolder stops its upload', async () => {
    const phone = await setUpUploadInProgress({ 'a.txt': 100, 'private/video.mp4': 32 * MIB });

    phone.app.sources.setExcluded(getSource(phone).id, 'private', true);
    await waitForRunEnd(phone);

    expect(phone.drive.listFilePaths()).toEqual(['Phone Backup/Docs/a.txt']);
  });

  test('adding a source includes it in the run', async () => {
    const phone = await setUpUploadInProgress();
    const { id } = getActiveRun(phone);
    phone.fileSystem.writeFile('Music/song.mp3', 10);

    await addSource(phone, 'Music');

    expect(await waitForRunEnd(phone)).toMatchObject({ id, status: 'completed', filesUploaded: 3 });
  });
});
