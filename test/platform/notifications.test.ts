import { AuthorizationStatus, EventType } from 'react-native-notify-kit';

import { createForegroundService } from '@/platform/createForegroundService';
import { notifier } from '@/platform/notifier';

import { FakeClock } from '../fakes/FakeClock';

jest.mock('react-native-notify-kit', () =>
  jest.requireActual('../support/mockNotifyKit').createNotifyKitMock(),
);
jest.mock('../../modules/backup-native', () => ({ BackupNative: {} }));

const { native } = jest.requireMock('react-native-notify-kit');
const PROGRESS = { title: 'Backing up', body: '1 of 2 files', percent: 42 };
const ATTENTION = { title: 'Drive is full', body: 'Free up space.', target: 'runProgress' };

beforeEach(() => {
  native.displayed.clear();
  Object.assign(native, {
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    serviceStart: 'starts',
    isServiceRunning: false,
  });
});

describe('notifier', () => {
  function subscribe() {
    const listener = jest.fn(async () => {});
    notifier.subscribe(listener);
    return listener;
  }

  test('shows progress with a bar, Cancel and an expiry', async () => {
    await notifier.showProgress(PROGRESS, 30_000);

    expect(native.displayed.get('progress').android).toMatchObject({
      progress: { max: 100, current: 42 },
      actions: [{ title: 'Cancel' }],
      timeoutAfter: 30_000,
    });
  });

  test('shows an indeterminate bar without a percentage', async () => {
    await notifier.showProgress({ ...PROGRESS, percent: null }, 30_000);

    expect(native.displayed.get('progress').android.progress).toEqual({ indeterminate: true });
  });

  test('does nothing while the permission is denied', async () => {
    native.authorizationStatus = AuthorizationStatus.DENIED;

    await notifier.showAttention(ATTENTION);

    expect(native.displayed.size).toBe(0);
  });

  test('replaces the previous attention notification', async () => {
    await notifier.showAttention(ATTENTION);

    await notifier.showAttention({ ...ATTENTION, title: 'Sign in again' });

    expect([...native.displayed.values()]).toMatchObject([{ title: 'Sign in again' }]);
  });

  test.each(['backgroundHandler', 'foregroundHandler'])(
    'reports Cancel from the %s',
    async (handlerName) => {
      const listener = subscribe();

      await native[handlerName]({
        type: EventType.ACTION_PRESS,
        detail: { pressAction: { id: 'cancel' } },
      });

      expect(listener.mock.calls).toEqual([[{ type: 'cancel' }]]);
    },
  );

  test('reports the target of a tap', async () => {
    const listener = subscribe();
    await notifier.showAttention(ATTENTION);

    await native.backgroundHandler({
      type: EventType.PRESS,
      detail: { notification: native.displayed.get('attention') },
    });

    expect(listener.mock.calls).toEqual([[{ type: 'open', target: 'runProgress' }]]);
  });

  test('does not report a tap again as the launch target', async () => {
    subscribe();
    native.initialNotification = { notification: { data: { target: 'runProgress' } } };

    await native.foregroundHandler({ type: EventType.PRESS, detail: native.initialNotification });

    expect(await notifier.getLaunchTarget()).toBeNull();
  });

  test('reads the target of the notification that launched the app', async () => {
    await notifier.showProgress(PROGRESS, 30_000);
    native.initialNotification = { notification: native.displayed.get('progress') };

    expect(await notifier.getLaunchTarget()).toBe('runProgress');
  });
});

describe('foreground service', () => {
  let clock;
  let service;

  beforeEach(() => {
    clock = new FakeClock();
    service = createForegroundService(clock);
  });

  test('runs as dataSync until it is stopped', async () => {
    await service.start(PROGRESS);
    expect(native.displayed.get('service').android.foregroundServiceTypes).toEqual([1]);

    await service.stop();
    await clock.advance(0);
    expect(native.isServiceRunning).toBe(false);
  });

  test('starts while the notification permission is denied', async () => {
    native.authorizationStatus = AuthorizationStatus.DENIED;

    await service.start(PROGRESS);

    expect(native.isServiceRunning).toBe(true);
  });

  test('rejects when Android refuses it', async () => {
    native.serviceStart = 'refused';

    await expect(service.start(PROGRESS)).rejects.toThrow(
      'ForegroundServiceStartNotAllowedException',
    );
  });

  test('rejects when its task never starts', async () => {
    native.serviceStart = 'lost';

    await expect(clock.resolve(service.start(PROGRESS))).rejects.toThrow('did not start');
  });

  test('is stopped when its task starts after the timeout', async () => {
    native.serviceStart = 'lost';
    await expect(clock.resolve(service.start(PROGRESS))).rejects.toThrow('did not start');

    native.isServiceRunning = true;
    await native.serviceRunner();

    expect(native.isServiceRunning).toBe(false);
  });

  test('is not restarted by an update after the stop', async () => {
    await service.start(PROGRESS);
    await service.stop();
    await clock.advance(0);

    await service.update(PROGRESS);

    expect(native.displayed.size).toBe(0);
  });

  test("reports Android's timeout, event type 9, and does not stop the service again", async () => {
    const listener = jest.fn();
    service.subscribeToTimeout(listener);
    await service.start(PROGRESS);

    native.isServiceRunning = false;
    await native.backgroundHandler({ type: 9, detail: {} });

    expect(listener).toHaveBeenCalledTimes(1);
    await expect(service.stop()).resolves.toBeUndefined();
  });
});
