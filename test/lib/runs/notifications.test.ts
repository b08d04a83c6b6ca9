import { MIB, MINUTE_MS } from '@/lib/units';

import {
  createFileSizes,
  getLastRun,
  runBackgroundTask,
  runBackup,
  setUpPhone,
  startRun,
  waitForChunks,
  waitForRunEnd,
} from '../../support/phoneActions';
import { setUpDueOccurrence } from '../../support/scheduledRun';

const VIDEO = { 'video.mp4': 80 * MIB };

describe('the progress notification', () => {
  test('shows the files, the bytes and a bar', async () => {
    const phone = await setUpPhone(VIDEO);
    await startRun(phone);

    await waitForChunks(phone, 5);
    await phone.clock.advance(1000);

    expect(phone.notifications.progress).toEqual({
      title: 'Backing up',
      body: '0 of 1 file · 41.9 MB of 83.9 MB',
      percent: 50,
    });
  });

  test('updates at most once a second', async () => {
    const phone = await setUpPhone(createFileSizes(500, 100));

    await runBackup(phone);

    expect(phone.notifications.updateIntervalsMs.length).toBeGreaterThan(5);
    expect(Math.min(...phone.notifications.updateIntervalsMs)).toBeGreaterThanOrEqual(1000);
  });

  test('does not come back after the run has ended', async () => {
    const phone = await setUpPhone(VIDEO);

    await runBackup(phone);
    await phone.clock.advance(MINUTE_MS);

    expect(phone.notifications).toMatchObject({ progress: null, isServiceRunning: false });
  });

  test('stays visible through a long chunk of a background execution', async () => {
    const phone = await setUpDueOccurrence(VIDEO);
    phone.network.bytesPerSecond = 50_000;
    phone.fireBackgroundTask();

    await phone.clock.advance(2 * MINUTE_MS);

    expect(phone.notifications.progress?.title).toBe('Backing up');
  });

  test('expires after the process of a background execution is killed', async () => {
    const phone = await setUpDueOccurrence(VIDEO);
    phone.fireBackgroundTask();
    await phone.clock.advance(5000);

    phone.killProcess();
    await phone.clock.advance(30_000);

    expect(phone.notifications.progress).toBeNull();
  });

  test('cancels a background execution with its Cancel button', async () => {
    const phone = await setUpDueOccurrence(VIDEO);
    phone.fireBackgroundTask();
    await phone.clock.advance(5000);

    await phone.pressNotification({ type: 'cancel' });

    expect(await waitForRunEnd(phone)).toMatchObject({ status: 'cancelled' });
    expect(phone.notifications.progress).toBeNull();
  });

  test('does not fail the run when Android rejects it', async () => {
    const phone = await setUpDueOccurrence(VIDEO);
    jest
      .spyOn(phone.app.services.notifier, 'showProgress')
      .mockRejectedValue(new Error('Binder failure'));

    await runBackgroundTask(phone);

    expect(getLastRun(phone)?.status).toBe('completed');
  });
});

test('a run completes with the notification permission denied', async () => {
  const phone = await setUpPhone(VIDEO);
  phone.permissions.notifications = 'denied';

  expect(await runBackup(phone)).toMatchObject({ status: 'completed' });
});

describe('the attention notification', () => {
  async function failInBackground() {
    const phone = await setUpDueOccurrence();
    phone.drive.items.quotaBytes = 0;
    await runBackgroundTask(phone);
    return phone;
  }

  test('names the cause when a run fails with the app closed', async () => {
    const phone = await failInBackground();

    expect(phone.notifications.attention).toMatchObject({
      title: 'Drive is full',
      target: 'runProgress',
    });
  });

  test('leads to Home when a sign-in is needed', async () => {
    const phone = await setUpDueOccurrence();
    phone.drive.oauth.revokeAccess();

    await runBackgroundTask(phone);

    expect(phone.notifications.attention).toMatchObject({ title: 'Sign in again', target: 'home' });
  });

  test('clears on the next success', async () => {
    const phone = await failInBackground();
    phone.drive.items.quotaBytes = Infinity;
    phone.openApp();

    await runBackup(phone);

    expect(phone.notifications.attention).toBeNull();
  });

  test('is not sent for a success', async () => {
    const phone = await setUpDueOccurrence();

    await runBackgroundTask(phone);

    expect(phone.notifications.attentionCount).toBe(0);
  });

  test('is not sent while the app is open', async () => {
    const phone = await setUpPhone();
    phone.drive.items.quotaBytes = 0;

    await runBackup(phone);

    expect(phone.notifications.attentionCount).toBe(0);
  });
});
