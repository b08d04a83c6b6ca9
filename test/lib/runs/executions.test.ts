import { HOUR_MS, MIB, MINUTE_MS } from '@/lib/units';

import {
  createFileSizes,
  getActiveRun,
  getChunkOffsets,
  getDriveChecksums,
  getLastRun,
  getLocalChecksums,
  getLogMessages,
  runBackgroundTask,
  setUpPhone,
  startRun,
  waitForChunks,
  waitForRunEnd,
} from '../../support/phoneActions';
import { setUpDueOccurrence } from '../../support/scheduledRun';

/** A chunk takes 100 s on this link, so a background execution confirms five. */
const SLOW_BYTES_PER_SECOND = (8 * MIB) / 100;

async function setUpSlowScheduledUpload(chunkCount) {
  const phone = await setUpDueOccurrence({ 'video.mp4': chunkCount * 8 * MIB });
  phone.network.bytesPerSecond = SLOW_BYTES_PER_SECOND;
  return phone;
}

function startBackgroundTask(phone) {
  const task = { isResolved: false };
  phone.fireBackgroundTask().then(() => (task.isResolved = true));
  return task;
}

describe('one run at a time', () => {
  test('starts one run for simultaneous triggers', async () => {
    const phone = await setUpDueOccurrence();
    const { coordinator } = phone.app;

    await phone.clock.resolve(
      Promise.all([
        coordinator.startManualRun(),
        coordinator.handleTrigger(),
        phone.fireBackgroundTask(),
        coordinator.startManualRun(),
      ]),
    );

    expect(getLogMessages(phone).filter((message) => message.endsWith('run started'))).toHaveLength(
      1,
    );
    expect(phone.drive.getRequests('multipart')).toHaveLength(3);
  });

  test('refuses a manual run while another is active', async () => {
    const phone = await setUpPhone();
    await startRun(phone);

    expect(await startRun(phone)).toBe('notPossible');
  });
});

describe('after a process kill', () => {
  async function killAfterUploads(phone, fileCount) {
    await startRun(phone);
    await phone.clock.advanceUntil(() => phone.drive.getRequests('multipart').length >= fileCount);
    await phone.clock.advance(50);
    phone.killProcess();
  }

  test('the next trigger continues the run under the same id', async () => {
    const phone = await setUpPhone(createFileSizes(20, 100));
    await killAfterUploads(phone, 10);
    const { id } = getActiveRun(phone);

    await runBackgroundTask(phone);

    expect(getLastRun(phone)).toMatchObject({ id, status: 'completed' });
  });

  test('files uploaded before the kill still count as uploaded', async () => {
    const phone = await setUpPhone({ ...createFileSizes(4, 100), 'video.mp4': 24 * MIB });
    await startRun(phone);
    await waitForChunks(phone, 1);
    phone.killProcess();

    await runBackgroundTask(phone);

    expect(getLastRun(phone)).toMatchObject({ filesTotal: 5, filesUploaded: 5, filesSkipped: 0 });
  });

  test('a failed path is counted again but not tried again', async () => {
    const phone = await setUpPhone({ 'a.txt': 100, 'video.mp4': 24 * MIB });
    phone.drive.addFault({
      kinds: ['multipart'],
      count: 1,
      effect: { type: 'error', status: 400 },
    });
    await startRun(phone);
    await waitForChunks(phone, 1);
    phone.killProcess();

    await runBackgroundTask(phone);

    expect(getLastRun(phone)).toMatchObject({ filesTotal: 2, filesUploaded: 1, filesFailed: 1 });
    expect(phone.drive.getRequests('multipart')).toHaveLength(1);
  });
});

describe('a background execution', () => {
  test('starts no request after 8 minutes and leaves the run active', async () => {
    const phone = await setUpSlowScheduledUpload(10);

    await runBackgroundTask(phone);

    expect(getChunkOffsets(phone)).toHaveLength(5);
    expect(getActiveRun(phone)).toMatchObject({
      status: 'queued',
      waitReason: null,
      bytesDone: 40 * MIB,
    });
  });

  test('aborts a request that is still in flight at 9 minutes', async () => {
    const phone = await setUpSlowScheduledUpload(10);
    phone.network.bytesPerSecond = (8 * MIB) / 230;
    const task = startBackgroundTask(phone);

    await phone.clock.advance(9 * MINUTE_MS - 1);
    expect([task.isResolved, phone.network.transfers.size]).toEqual([false, 1]);
    await phone.clock.advance(1);
    expect([task.isResolved, phone.network.transfers.size]).toEqual([true, 0]);
  });

  test('finishes a file that needs ten executions, with a rising offset and one hash', async () => {
    const phone = await setUpSlowScheduledUpload(50);

    for (let count = 0; count < 10; count++) {
      await runBackgroundTask(phone);
      await phone.clock.advance(15 * MINUTE_MS);
    }
    await runBackgroundTask(phone);

    expect(getChunkOffsets(phone)).toEqual(
      Array.from({ length: 50 }, (_, index) => index * 8 * MIB),
    );
    expect(phone.fileSystem.bytesReadByPath.get('Docs/video.mp4')).toBe(2 * 400 * MIB);
    expect(getLastRun(phone)).toMatchObject({ status: 'completed', filesUploaded: 1 });
  });

  test('resolves at once when the conditions are not met', async () => {
    const phone = await setUpDueOccurrence();
    phone.network.connect('cellular');
    const task = startBackgroundTask(phone);

    await phone.clock.advance(0);

    expect(task.isResolved).toBe(true);
  });

  test('ends when a wait begins', async () => {
    const phone = await setUpSlowScheduledUpload(10);
    const task = startBackgroundTask(phone);
    await phone.clock.advance(MINUTE_MS);

    phone.network.connect('cellular');
    await phone.clock.advance(300);

    expect(task.isResolved).toBe(true);
  });

  test('holds a second invocation until it ends', async () => {
    const phone = await setUpSlowScheduledUpload(2);
    startBackgroundTask(phone);
    await phone.clock.advance(MINUTE_MS);

    await runBackgroundTask(phone);

    expect(getLastRun(phone)?.status).toBe('completed');
    expect(getChunkOffsets(phone)).toEqual([0, 8 * MIB]);
  });

  test('moves to the foreground service without interrupting the upload when the app is opened', async () => {
    const phone = await setUpSlowScheduledUpload(10);
    const task = startBackgroundTask(phone);
    await phone.clock.advance(MINUTE_MS);

    phone.openApp();
    await phone.clock.advance(0);
    expect([task.isResolved, phone.notifications.isServiceRunning]).toEqual([true, true]);

    phone.leaveApp();
    await waitForRunEnd(phone);
    expect(phone.drive.getRequests('querySession')).toEqual([]);
  });

  test('is replaced when Android has frozen it, and can no longer write', async () => {
    const phone = await setUpDueOccurrence({ 'a.txt': 100 });
    let finishStaleRead;
    phone.fileSystem.onRead = () => new Promise((resolve) => (finishStaleRead = resolve));
    startBackgroundTask(phone);
    await phone.clock.advance(2000);
    phone.process.isFrozen = true;
    phone.fileSystem.onRead = () => {};
    await phone.clock.advance(HOUR_MS);

    await runBackgroundTask(phone);
    await runBackgroundTask(phone);
    const writtenKeys = [];
    phone.stores.onAccess = (operation, _instanceId, key) =>
      operation === 'set' && writtenKeys.push(key);
    finishStaleRead();
    await phone.clock.advance(1000);

    expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
    expect(writtenKeys).toEqual([]);
  });

  test('does not start in an invocation that overlaps a frozen one and so has no timers', async () => {
    const phone = await setUpSlowScheduledUpload(10);
    startBackgroundTask(phone);
    await phone.clock.advance(2000);
    phone.process.isFrozen = true;
    await phone.clock.advance(HOUR_MS);

    const task = startBackgroundTask(phone);
    await phone.clock.advance(0);

    expect([task.isResolved, phone.network.transfers.size]).toEqual([true, 0]);
  });

  test('finishes a run of files without a modified time over several executions', async () => {
    const phone = await setUpDueOccurrence(createFileSizes(100, 10));
    for (const path of phone.fileSystem.files.keys()) {
      phone.fileSystem.updateFile(path, { modifiedAt: null });
    }
    phone.fileSystem.onRead = () => new Promise((resolve) => phone.clock.setTimer(30_000, resolve));

    for (let count = 0; count < 3; count++) await runBackgroundTask(phone);

    expect(getLastRun(phone)).toMatchObject({ status: 'completed', filesUploaded: 100 });
  });

  test('counts executions without progress only while they are consecutive', async () => {
    const phone = await setUpSlowScheduledUpload(20);

    for (const isBlocked of [true, true, false, true, true]) {
      phone.fileSystem.onList = () => isBlocked && new Promise(() => {});
      await runBackgroundTask(phone);
    }

    expect(getActiveRun(phone)?.stalledExecutionCount).toBe(2);
  });

  test('ends the run as partial after three executions without progress', async () => {
    const phone = await setUpDueOccurrence();
    phone.fileSystem.onList = () => new Promise(() => {});

    await runBackgroundTask(phone);
    await runBackgroundTask(phone);
    expect(getLastRun(phone)).toBeNull();
    await runBackgroundTask(phone);

    expect(getLastRun(phone)).toMatchObject({ status: 'partial', endReason: 'stalled' });
    expect(phone.notifications.attention?.body).toContain('Open Foldkeep');
  });
});

describe('a foreground execution', () => {
  async function startSlowManualUpload(chunkCount) {
    const phone = await setUpPhone({ 'video.mp4': chunkCount * 8 * MIB });
    phone.network.bytesPerSecond = SLOW_BYTES_PER_SECOND;
    await startRun(phone);
    phone.leaveApp();
    return phone;
  }

  test('finishes after the user leaves the app, and releases its resources', async () => {
    const phone = await startSlowManualUpload(10);

    const run = await waitForRunEnd(phone);

    expect(run.status).toBe('completed');
    expect(phone.notifications).toMatchObject({ isServiceRunning: false, isWakeLockHeld: false });
  });

  test('lets the background task resolve at once', async () => {
    const phone = await startSlowManualUpload(10);
    const task = startBackgroundTask(phone);

    await phone.clock.advance(0);

    expect(task.isResolved).toBe(true);
  });

  test('ends after 5.5 hours and leaves the run active', async () => {
    const phone = await startSlowManualUpload(300);

    await phone.clock.advance(5.5 * HOUR_MS - 1);
    expect(phone.notifications.isServiceRunning).toBe(true);
    await phone.clock.advance(MINUTE_MS + 5000);
    expect(phone.notifications.isServiceRunning).toBe(false);
    expect(getActiveRun(phone)?.status).toBe('queued');
  });

  test('ends when Android times the service out', async () => {
    const phone = await startSlowManualUpload(10);
    await phone.clock.advance(MINUTE_MS);

    phone.notifications.stopService();
    phone.process.emit('serviceTimeout');
    await phone.clock.advance(MINUTE_MS);

    expect(phone.network.transfers.size).toBe(0);
    expect(phone.notifications).toMatchObject({ isServiceRunning: false, isWakeLockHeld: false });
  });

  test('leaves the run to the background task when the service is refused', async () => {
    const phone = await setUpPhone();
    phone.notifications.isServiceRefused = true;
    await startRun(phone);
    await phone.clock.advance(30_000);
    expect(getActiveRun(phone)?.status).toBe('queued');

    phone.leaveApp();
    await runBackgroundTask(phone);

    expect(getLastRun(phone)?.status).toBe('completed');
  });

  test('tries a refused service again while the app stays open', async () => {
    const phone = await setUpPhone();
    phone.notifications.isServiceRefused = true;
    await startRun(phone);

    phone.notifications.isServiceRefused = false;
    await phone.clock.advance(2 * MINUTE_MS);

    expect(getLastRun(phone)?.status).toBe('completed');
  });
});
