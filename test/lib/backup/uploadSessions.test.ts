import { DAY_MS, KIB, MIB } from '@/lib/units';

import { nodeHasher } from '../../fakes/nodeHasher';
import {
  getChunkOffsets,
  getDriveChecksums,
  getLocalChecksums,
  getSource,
  runBackup,
  setUpPhone,
  startRun,
  waitForChunks,
  waitForRunEnd,
} from '../../support/phoneActions';

const FILES = { 'video.mp4': 24 * MIB };

/** Leaves a stored session with two of three chunks confirmed. */
async function setUpCancelledUpload() {
  const phone = await setUpPhone(FILES, nodeHasher);
  phone.app.settings.updateSettings({ schedule: 'off' });
  await startRun(phone);
  await waitForChunks(phone, 1);
  await phone.app.coordinator.cancelRun();
  await waitForRunEnd(phone);
  phone.drive.requests = [];
  return phone;
}

test('stores the confirmed offset after each chunk', async () => {
  const phone = await setUpCancelledUpload();

  expect(phone.app.storage.openSessions(getSource(phone).id).get('video.mp4')).toMatchObject({
    bytesConfirmed: 16 * MIB,
  });
});

test('continues a session in the next run', async () => {
  const phone = await setUpCancelledUpload();

  await runBackup(phone);

  expect(getChunkOffsets(phone)).toEqual([16 * MIB]);
  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('restarts a session older than 6 days without querying it', async () => {
  const phone = await setUpCancelledUpload();
  phone.clock.setTime(phone.clock.now() + 6 * DAY_MS);

  await runBackup(phone);

  expect(phone.drive.getRequests('querySession')).toEqual([]);
  expect(getChunkOffsets(phone)).toEqual([0, 8 * MIB, 16 * MIB]);
});

test.each([404, 410, 400])(
  'restarts from 0 when Drive rejects the session with %i',
  async (status) => {
    const phone = await setUpCancelledUpload();
    phone.drive.addFault({ kinds: ['querySession'], effect: { type: 'error', status } });

    await runBackup(phone);

    expect(getChunkOffsets(phone)).toEqual([0, 8 * MIB, 16 * MIB]);
    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
  },
);

test('restarts from 0 when the session expires mid-upload', async () => {
  const phone = await setUpPhone(FILES, nodeHasher);
  await startRun(phone);
  await waitForChunks(phone, 1);
  phone.drive.uploads.expireSessions();

  await waitForRunEnd(phone);

  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('does not resume a session that ended on a full Drive', async () => {
  const phone = await setUpPhone(FILES);
  const effect = { type: 'error', status: 403, reason: 'storageQuotaExceeded' };
  phone.drive.addFault({ kinds: ['chunk'], count: 1, effect });
  phone.drive.addFault({ kinds: ['querySession'], effect });
  await runBackup(phone);

  expect(await runBackup(phone)).toMatchObject({ status: 'completed' });
});

test('fails the file when three sessions in a row are rejected', async () => {
  const phone = await setUpPhone(FILES);
  phone.drive.addFault({ kinds: ['chunk'], effect: { type: 'error', status: 410 } });

  const run = await runBackup(phone);

  expect(run.failures).toMatchObject([{ reason: 'driveRejected' }]);
  expect(phone.drive.getRequests('startSession')).toHaveLength(3);
});

test('resumes from the confirmed offset after a dropped connection', async () => {
  const phone = await setUpPhone({ 'video.mp4': 16 * MIB }, nodeHasher);
  phone.drive.addFault({
    kinds: ['chunk'],
    skipCount: 1,
    count: 1,
    effect: { type: 'dropConnection', afterBytes: 3 * MIB + 5 },
  });

  await runBackup(phone);

  expect(getChunkOffsets(phone)).toEqual([0, 8 * MIB, 11 * MIB]);
  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('continues from the offset of a partly confirmed chunk', async () => {
  const phone = await setUpPhone({ 'video.mp4': 8 * MIB }, nodeHasher);
  phone.drive.addFault({
    kinds: ['chunk'],
    count: 1,
    effect: { type: 'acceptPart', byteCount: 512 * KIB },
  });

  await runBackup(phone);

  expect(getChunkOffsets(phone)).toEqual([0, 512 * KIB]);
  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('fails the file when Drive never confirms a byte', async () => {
  const phone = await setUpPhone(FILES);
  phone.drive.addFault({ kinds: ['chunk'], effect: { type: 'acceptPart', byteCount: 0 } });

  const run = await runBackup(phone);

  expect(run.failures).toMatchObject([{ reason: 'driveUnreachable' }]);
});

test('does not resend a last chunk whose response was lost', async () => {
  const phone = await setUpPhone(FILES);
  phone.drive.addFault({
    kinds: ['chunk'],
    skipCount: 2,
    count: 1,
    effect: { type: 'loseResponse' },
  });

  const run = await runBackup(phone);

  expect(run.filesUploaded).toBe(1);
  expect(getChunkOffsets(phone)).toEqual([0, 8 * MIB, 16 * MIB]);
});

test('uploads again when the file of a completed session was deleted in Drive', async () => {
  const phone = await setUpPhone(FILES);
  await startRun(phone);
  await phone.clock.advanceUntil(() => phone.drive.listFilePaths().length === 1);
  phone.killProcess();
  phone.drive.items.deleteForever(phone.drive.getItem('Phone Backup/Docs/video.mp4'));

  phone.openApp();
  await waitForRunEnd(phone);

  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('discards a session whose target folder was trashed', async () => {
  const phone = await setUpPhone({ 'a.txt': 1, 'sub/video.mp4': 24 * MIB });
  await startRun(phone);
  await waitForChunks(phone, 1);
  phone.killProcess();
  phone.drive.getItem('Phone Backup/Docs/sub').isExplicitlyTrashed = true;

  phone.openApp();
  await waitForRunEnd(phone);

  expect(phone.drive.getRequests('querySession')).toEqual([]);
  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('deletes the expired session of a file that no longer exists', async () => {
  const phone = await setUpCancelledUpload();
  phone.fileSystem.remove('Docs/video.mp4');
  phone.clock.setTime(phone.clock.now() + 6 * DAY_MS);

  await runBackup(phone);

  expect(phone.app.storage.openSessions(getSource(phone).id).getKeys()).toEqual([]);
});
