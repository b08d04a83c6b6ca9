import { HOUR_MS, MIB, MINUTE_MS } from '@/lib/units';

import {
  getActiveRun,
  getChunkOffsets,
  getLastRun,
  runBackgroundTask,
  setUpPhone,
  startRun,
  waitForChunks,
  waitForRunEnd,
} from '../../support/phoneActions';
import { setUpDueOccurrence } from '../../support/scheduledRun';

const VIDEO = { 'video.mp4': 32 * MIB };

/** A manual run with one chunk confirmed and the second half sent. */
async function setUpUploadInProgress() {
  const phone = await setUpPhone(VIDEO);
  await startRun(phone);
  await waitForChunks(phone, 1);
  return phone;
}

describe('losing the allowed network', () => {
  test.each([
    { network: 'cellular', waitReason: 'cellular', withinMs: 300 },
    { network: 'meteredVpn', waitReason: 'metered', withinMs: 300 },
    { network: 'captivePortal', waitReason: 'offline', withinMs: 0 },
    { network: 'offline', waitReason: 'offline', withinMs: 0 },
  ])(
    'aborts the chunk in flight on a switch to $network',
    async ({ network, waitReason, withinMs }) => {
      const phone = await setUpUploadInProgress();

      phone.network.connect(network);
      await phone.clock.advance(withinMs);

      expect(phone.network.transfers.size).toBe(0);
      expect(getActiveRun(phone)).toMatchObject({ status: 'waitingForNetwork', waitReason });
    },
  );

  test('aborts within 5 s when Wi-Fi becomes metered without an event', async () => {
    const phone = await setUpPhone(VIDEO);
    phone.network.bytesPerSecond = 100_000;
    await startRun(phone);
    await phone.clock.advance(20_000);

    phone.network.connect('hotspot');
    await phone.clock.advance(5000);

    expect(phone.network.transfers.size).toBe(0);
  });

  test('starts no request after Wi-Fi becomes metered without an event', async () => {
    const phone = await setUpUploadInProgress();
    const startedKinds = [];
    phone.network.onTransferStart = ({ kind }) => startedKinds.push(kind);

    phone.network.connect('hotspot');
    await phone.clock.advance(MINUTE_MS);

    expect(startedKinds).toEqual([]);
  });

  test('resumes inside the interrupted chunk when Wi-Fi returns', async () => {
    const phone = await setUpUploadInProgress();
    phone.network.connect('cellular');
    await phone.clock.advance(29 * MINUTE_MS);

    phone.network.connect('wifi');
    const run = await waitForRunEnd(phone);

    expect(run.status).toBe('completed');
    expect(getChunkOffsets(phone).slice(0, 2)).toEqual([0, 12.75 * MIB]);
  });

  test('uses up no retry', async () => {
    const phone = await setUpPhone({ 'a.bin': 5 * MIB });
    await startRun(phone);

    for (let count = 0; count < 6; count++) {
      await phone.clock.advanceUntil(() =>
        [...phone.network.transfers].some(({ request }) => request.kind === 'multipart'),
      );
      phone.network.connect('offline');
      await phone.clock.advance(1000);
      phone.network.connect('wifi');
    }

    expect(await waitForRunEnd(phone)).toMatchObject({ status: 'completed' });
  });

  test('aborts the upload when Wi-Fi only is turned on during it', async () => {
    const phone = await setUpPhone(VIDEO);
    phone.app.settings.updateSettings({ wifiOnly: false });
    phone.network.connect('cellular');
    await startRun(phone);
    await waitForChunks(phone, 1);

    phone.app.settings.updateSettings({ wifiOnly: true });
    await phone.clock.advance(0);

    expect(phone.network.transfers.size).toBe(0);
  });
});

describe('the 30-minute wait', () => {
  test('ends the run as partial', async () => {
    const phone = await setUpUploadInProgress();
    phone.network.connect('offline');

    await phone.clock.advance(30 * MINUTE_MS - 1);
    expect(getActiveRun(phone)?.status).toBe('waitingForNetwork');
    await phone.clock.advance(5000);
    expect(getLastRun(phone)).toMatchObject({ status: 'partial', endReason: 'waitTimeout' });
  });

  test('is measured across a process kill', async () => {
    const phone = await setUpUploadInProgress();
    phone.network.connect('cellular');
    await phone.clock.advance(20 * MINUTE_MS);
    phone.killProcess();
    await phone.clock.advance(11 * MINUTE_MS);

    await runBackgroundTask(phone);

    expect(getLastRun(phone)?.endReason).toBe('waitTimeout');
  });

  test('resumes at a late evaluation if the conditions hold by then', async () => {
    const phone = await setUpUploadInProgress();
    phone.network.connect('offline');
    await phone.clock.advance(MINUTE_MS);
    phone.killProcess();
    await phone.clock.advance(3 * HOUR_MS);
    phone.network.connect('wifi');

    await runBackgroundTask(phone);

    expect(getLastRun(phone)).toMatchObject({ trigger: 'manual', status: 'completed' });
  });

  test('starts again after work has resumed', async () => {
    const phone = await setUpUploadInProgress();
    phone.network.connect('offline');
    await phone.clock.advance(25 * MINUTE_MS);
    phone.network.connect('wifi');
    await phone.clock.advance(1000);

    phone.network.connect('offline');
    await phone.clock.advance(25 * MINUTE_MS);

    expect(getActiveRun(phone)?.status).toBe('waitingForNetwork');
  });

  test('keeps the foreground service and releases the wake lock', async () => {
    const phone = await setUpUploadInProgress();
    expect(phone.notifications.isWakeLockHeld).toBe(true);

    phone.network.connect('cellular');
    await phone.clock.advance(MINUTE_MS);

    expect(phone.notifications).toMatchObject({
      isServiceRunning: true,
      isWakeLockHeld: false,
      progress: { title: 'Waiting for Wi-Fi' },
    });
  });
});

describe('only while charging', () => {
  async function setUpScheduledUpload() {
    const phone = await setUpDueOccurrence(VIDEO, { chargingOnly: true });
    phone.setPluggedIn(true);
    phone.openApp();
    await waitForChunks(phone, 1);
    return phone;
  }

  test('waits for the charger without a timeout', async () => {
    const phone = await setUpDueOccurrence(VIDEO, { chargingOnly: true });
    phone.openApp();

    await phone.clock.advance(10 * HOUR_MS);

    expect(getActiveRun(phone)).toMatchObject({ status: 'queued', waitReason: 'unplugged' });
    expect(phone.drive.requests).toEqual([]);
  });

  test('pauses after the current chunk when unplugged', async () => {
    const phone = await setUpScheduledUpload();

    phone.setPluggedIn(false);
    await phone.clock.advance(MINUTE_MS);

    expect(getChunkOffsets(phone)).toEqual([0, 8 * MIB]);
    expect(phone.notifications.isServiceRunning).toBe(false);
  });

  test('aborts that last chunk if Wi-Fi is lost as well', async () => {
    const phone = await setUpScheduledUpload();

    phone.setPluggedIn(false);
    phone.network.connect('cellular');
    await phone.clock.advance(300);

    expect(phone.network.transfers.size).toBe(0);
  });

  test('continues when plugged in again', async () => {
    const phone = await setUpScheduledUpload();
    phone.setPluggedIn(false);
    await phone.clock.advance(MINUTE_MS);

    phone.setPluggedIn(true);

    expect(await waitForRunEnd(phone)).toMatchObject({ status: 'completed' });
  });

  test('clears the network timer when a wait for the charger begins', async () => {
    const phone = await setUpScheduledUpload();
    phone.network.connect('cellular');
    await phone.clock.advance(20 * MINUTE_MS);
    phone.setPluggedIn(false);
    await phone.clock.advance(20 * MINUTE_MS);

    phone.setPluggedIn(true);
    await phone.clock.advance(20 * MINUTE_MS);

    expect(getActiveRun(phone)?.status).toBe('waitingForNetwork');
  });

  test('is lifted by "Start without charger"', async () => {
    const phone = await setUpDueOccurrence(VIDEO, { chargingOnly: true });
    phone.openApp();
    await phone.clock.advance(1000);

    await phone.app.coordinator.overrideCondition('charger');

    expect(await waitForRunEnd(phone)).toMatchObject({ status: 'completed' });
  });
});

describe('a manual run', () => {
  async function startOnMobileData(files = VIDEO) {
    const phone = await setUpPhone(files);
    phone.app.settings.updateSettings({ schedule: 'off' });
    phone.network.connect('cellular');
    await phone.app.coordinator.startManualRun('mobileData');
    return phone;
  }

  test('asks before it uses a metered connection', async () => {
    const phone = await setUpPhone();
    phone.network.connect('hotspot');

    expect(await startRun(phone)).toBe('needsMobileData');
    expect(getActiveRun(phone)).toBeNull();
  });

  test('waits when the phone is offline', async () => {
    const phone = await setUpPhone();
    phone.network.connect('offline');

    await startRun(phone);

    expect(getActiveRun(phone)).toMatchObject({
      status: 'waitingForNetwork',
      waitReason: 'offline',
    });
  });

  test('does not pass its mobile data permission to the next run', async () => {
    const phone = await startOnMobileData();
    await waitForRunEnd(phone);

    expect(await startRun(phone)).toBe('needsMobileData');
  });

  test('loses its mobile data permission when the phone is back on Wi-Fi', async () => {
    const phone = await startOnMobileData();
    phone.network.connect('wifi');
    await phone.clock.advance(1000);

    phone.network.connect('cellular');
    await phone.clock.advance(1000);

    expect(getActiveRun(phone)?.waitReason).toBe('cellular');
  });

  test('loses its mobile data permission after 6 hours', async () => {
    const phone = await startOnMobileData({ 'video.mp4': 3000 * MIB });
    phone.network.bytesPerSecond = 100_000;

    await phone.clock.advance(6 * HOUR_MS - MINUTE_MS);
    expect(getActiveRun(phone)?.waitReason).toBeNull();
    await phone.clock.advance(2 * MINUTE_MS);
    expect(getActiveRun(phone)?.waitReason).toBe('cellular');
  });
});
