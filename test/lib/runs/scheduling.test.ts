import { getOverdueDurationMs } from '@/lib/schedule/scheduleRules';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/units';

import {
  addSource,
  getActiveRun,
  getLastRun,
  getLogMessages,
  getSource,
  runBackgroundTask,
  runBackup,
  runSchedulerUntil,
  setUpPhone,
  signIn,
  startRun,
} from '../../support/phoneActions';

/** The schedule, daily at 02:00, is set up at `isoTime` and the process is gone. */
async function setUpClosedApp(isoTime = '2027-01-11T12:00Z', timeZone = 'UTC') {
  const phone = await setUpPhone();
  phone.app.settings.updateSettings({ schedule: 'off' });
  await phone.clock.advance(0);
  phone.clock.setTimeZone(timeZone);
  phone.clock.setTime(Date.parse(isoTime));
  phone.app.settings.updateSettings({ schedule: 'daily' });
  await phone.clock.advance(0);
  phone.killProcess();
  return phone;
}

/** Rounded down to the 15 minutes of the background task. */
function getScheduledStartTimes(phone) {
  return phone.app.storage.log
    .getEntries()
    .filter(({ message }) => message === 'Scheduled run started')
    .map(({ at }) => `${new Date(at - (at % (15 * MINUTE_MS))).toISOString().slice(0, 16)}Z`)
    .reverse();
}

async function changeSettings(phone, changes) {
  phone.openApp();
  phone.app.settings.updateSettings(changes);
  await phone.clock.advance(0);
  phone.killProcess();
}

describe('occurrences', () => {
  test('backs up every night with no UI and no living process', async () => {
    const phone = await setUpClosedApp();

    await runSchedulerUntil(phone, '2027-01-13T12:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(['2027-01-12T02:00Z', '2027-01-13T02:00Z']);
    expect(getLastRun(phone)).toMatchObject({ trigger: 'scheduled', status: 'completed' });
  });

  test('starts a run from a timer while the app is open', async () => {
    const phone = await setUpClosedApp('2027-01-12T01:50Z');
    phone.openApp();

    await phone.clock.advance(11 * MINUTE_MS);

    expect(getLastRun(phone)).toMatchObject({ trigger: 'scheduled', status: 'completed' });
  });

  test('counts every 12 hours from the moment it was chosen', async () => {
    const phone = await setUpClosedApp('2027-01-11T09:30Z');
    await changeSettings(phone, { schedule: 'h12' });

    await runSchedulerUntil(phone, '2027-01-12T12:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(['2027-01-11T21:30Z', '2027-01-12T09:30Z']);
  });

  test('runs a skipped hour at the next valid time', async () => {
    const phone = await setUpClosedApp('2027-03-27T12:00Z', 'Europe/Berlin');

    await runSchedulerUntil(phone, '2027-03-29T12:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(['2027-03-28T01:00Z', '2027-03-29T00:00Z']);
  });

  test('runs a repeated hour once', async () => {
    const phone = await setUpClosedApp('2027-10-30T12:00Z', 'Europe/Berlin');

    await runSchedulerUntil(phone, '2027-11-01T12:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(['2027-10-31T00:00Z', '2027-11-01T01:00Z']);
  });

  test.each([
    { timeZone: 'America/New_York', expected: ['2027-01-12T02:00Z', '2027-01-13T07:00Z'] },
    { timeZone: 'Asia/Tokyo', expected: ['2027-01-12T02:00Z', '2027-01-12T17:00Z'] },
  ])('runs once a local day after a move to $timeZone', async ({ timeZone, expected }) => {
    const phone = await setUpClosedApp();
    await runSchedulerUntil(phone, '2027-01-12T03:00Z');
    phone.clock.setTimeZone(timeZone);

    await runSchedulerUntil(phone, '2027-01-13T12:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(expected);
  });

  test('keeps running after the clock is set back a year', async () => {
    const phone = await setUpClosedApp();
    phone.clock.setTime(Date.parse('2026-01-11T12:00Z'));

    await runSchedulerUntil(phone, '2026-01-13T12:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(['2026-01-12T02:00Z', '2026-01-13T02:00Z']);
  });

  test('does not repeat an occurrence after the clock is set back past it', async () => {
    const phone = await setUpClosedApp();
    await runSchedulerUntil(phone, '2027-01-12T03:00Z');
    phone.clock.setTime(Date.parse('2027-01-12T01:00Z'));

    await runSchedulerUntil(phone, '2027-01-12T12:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(['2027-01-12T02:00Z']);
  });

  test('runs once after the phone was off for three weeks', async () => {
    const phone = await setUpClosedApp();
    await phone.clock.advance(21 * DAY_MS);

    await runSchedulerUntil(phone, '2027-02-01T18:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(['2027-02-01T12:15Z']);
    expect(phone.notifications.attentionCount).toBe(0);
  });

  test('applies an edited hour from its next occurrence', async () => {
    const phone = await setUpClosedApp();
    await runSchedulerUntil(phone, '2027-01-12T12:00Z');
    await changeSettings(phone, { preferredHour: 9 });

    await runSchedulerUntil(phone, '2027-01-13T12:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(['2027-01-12T02:00Z', '2027-01-13T09:00Z']);
  });

  test.each([
    { state: 'signed out', apply: (phone) => phone.app.accounts.signOut() },
    {
      state: 'no source is enabled',
      apply: (phone) => phone.app.sources.setEnabled(getSource(phone).id, false),
    },
  ])('creates no run while $state', async ({ apply }) => {
    const phone = await setUpPhone();
    await apply(phone);

    await phone.clock.advance(DAY_MS);

    expect(getScheduledStartTimes(phone)).toEqual([]);
  });

  test('drops an occurrence during an active run and logs it once', async () => {
    const phone = await setUpClosedApp('2027-01-12T01:55Z');
    phone.openApp();
    phone.network.connect('offline');
    await startRun(phone);
    await phone.clock.advance(10 * MINUTE_MS);
    phone.network.connect('wifi');

    await phone.clock.advance(HOUR_MS);

    expect(getScheduledStartTimes(phone)).toEqual([]);
    expect(getLogMessages(phone).filter((message) => message.includes('dropped'))).toHaveLength(1);
  });
});

describe('pending occurrences', () => {
  async function setUpPendingOccurrence() {
    const phone = await setUpClosedApp();
    phone.network.connect('cellular');
    await runSchedulerUntil(phone, '2027-01-12T07:00Z');
    return phone;
  }

  test('completes without the app being opened when due at 02:00 on cellular and Wi-Fi is back at 07:00', async () => {
    const phone = await setUpPendingOccurrence();
    phone.network.connect('wifi');

    await runSchedulerUntil(phone, '2027-01-12T12:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(['2027-01-12T02:00Z', '2027-01-12T07:00Z']);
    expect(getLastRun(phone)).toMatchObject({ status: 'completed', filesUploaded: 3 });
  });

  test('sends no notification for a scheduled run that will be retried', async () => {
    const phone = await setUpPendingOccurrence();

    expect(getLastRun(phone)).toMatchObject({ status: 'partial', endReason: 'waitTimeout' });
    expect(phone.notifications.attentionCount).toBe(0);
  });

  test('starts the run of a pending occurrence with an override', async () => {
    const phone = await setUpPendingOccurrence();
    phone.openApp();

    await phone.app.coordinator.overrideCondition('mobileData');
    await phone.clock.advance(MINUTE_MS);

    expect(getLastRun(phone)).toMatchObject({ trigger: 'scheduled', status: 'completed' });
  });

  test('is satisfied by a manual run that processes all its files', async () => {
    const phone = await setUpPendingOccurrence();
    phone.openApp();
    await phone.app.coordinator.startManualRun('mobileData');
    await phone.clock.advance(MINUTE_MS);
    phone.network.connect('wifi');

    await phone.clock.advance(HOUR_MS);

    expect(getScheduledStartTimes(phone)).toEqual(['2027-01-12T02:00Z']);
  });

  test('is dropped when the schedule is turned off', async () => {
    const phone = await setUpPendingOccurrence();
    await changeSettings(phone, { schedule: 'off' });
    phone.network.connect('wifi');

    phone.openApp();
    await phone.clock.advance(HOUR_MS);

    expect(getScheduledStartTimes(phone)).toEqual(['2027-01-12T02:00Z']);
  });

  test('is kept when the preferred hour changes', async () => {
    const phone = await setUpPendingOccurrence();
    await changeSettings(phone, { preferredHour: 23 });
    phone.network.connect('wifi');

    await runSchedulerUntil(phone, '2027-01-12T08:00Z');

    expect(getLastRun(phone)?.status).toBe('completed');
  });

  test('retries an unreachable Drive at most once an hour', async () => {
    const phone = await setUpClosedApp();
    phone.drive.addFault({ effect: { type: 'error', status: 503 } });

    await runSchedulerUntil(phone, '2027-01-12T04:10Z');

    expect(getScheduledStartTimes(phone)).toEqual([
      '2027-01-12T02:00Z',
      '2027-01-12T03:00Z',
      '2027-01-12T04:00Z',
    ]);
  });

  test('repeats a run that needed a sign-in, from the next sign-in', async () => {
    const phone = await setUpClosedApp();
    phone.drive.oauth.revokeAccess();
    await runSchedulerUntil(phone, '2027-01-13T12:00Z');
    phone.openApp();

    await signIn(phone);
    await phone.clock.advance(MINUTE_MS);

    expect(getScheduledStartTimes(phone)).toEqual(['2027-01-12T02:00Z', '2027-01-13T12:00Z']);
    expect(getLastRun(phone)?.status).toBe('completed');
  });

  test('consumes the occurrence of a cancelled run', async () => {
    const phone = await setUpClosedApp();
    phone.network.connect('cellular');
    await runSchedulerUntil(phone, '2027-01-12T02:10Z');
    await phone.app.coordinator.cancelRun();
    phone.network.connect('wifi');

    await runSchedulerUntil(phone, '2027-01-12T12:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(['2027-01-12T02:00Z']);
  });

  test('consumes the occurrence when Drive is full', async () => {
    const phone = await setUpClosedApp();
    phone.drive.items.quotaBytes = 0;

    await runSchedulerUntil(phone, '2027-01-12T12:00Z');

    expect(getScheduledStartTimes(phone)).toEqual(['2027-01-12T02:00Z']);
  });
});

describe('overdue', () => {
  const isOverdue = (phone) =>
    getOverdueDurationMs(phone.app.storage.schedule.get(), phone.clock.now()) !== null;

  test('begins two periods after the schedule and a source were set up', async () => {
    const phone = await setUpClosedApp();

    await phone.clock.advance(2 * DAY_MS - 1);
    expect(isOverdue(phone)).toBe(false);
    await phone.clock.advance(1);
    expect(isOverdue(phone)).toBe(true);
  });

  test('does not begin while runs process all their files with failures', async () => {
    const phone = await setUpClosedApp();
    phone.fileSystem.unreadablePaths.add('Docs/a.txt');

    await runSchedulerUntil(phone, '2027-01-15T12:00Z');

    expect(isOverdue(phone)).toBe(false);
  });

  test('is announced by one notification', async () => {
    const phone = await setUpClosedApp();
    phone.network.connect('cellular');

    await runSchedulerUntil(phone, '2027-01-16T12:00Z');

    expect(phone.notifications.attention?.title).toBe('No backup for 2 days');
    expect(phone.notifications.attentionCount).toBe(1);
  });

  test('is still announced after the clock is set back a year', async () => {
    const phone = await setUpClosedApp();
    await runSchedulerUntil(phone, '2027-01-12T03:00Z');
    phone.clock.setTime(Date.parse('2026-01-11T12:00Z'));
    phone.network.connect('cellular');

    await runSchedulerUntil(phone, '2026-01-14T12:00Z');

    expect(phone.notifications.attention?.title).toBe('No backup for 2 days');
  });
});

describe('the background task', () => {
  test('is registered once the schedule has a source', async () => {
    const phone = await setUpPhone();
    await phone.app.sources.removeSource(getSource(phone));
    await phone.clock.advance(0);
    expect(phone.isTaskRegistered).toBe(false);

    await addSource(phone, 'Docs');

    expect(phone.isTaskRegistered).toBe(true);
  });

  test('is registered only during a run when the schedule is off', async () => {
    const phone = await setUpPhone();
    phone.app.settings.updateSettings({ schedule: 'off' });

    await startRun(phone);
    expect(phone.isTaskRegistered).toBe(true);
    await phone.clock.advanceUntil(() => getActiveRun(phone) === null);
    expect(phone.isTaskRegistered).toBe(false);
  });

  test('is registered again after a failed registration', async () => {
    const phone = await setUpPhone();
    phone.app.settings.updateSettings({ schedule: 'off' });
    await phone.clock.advance(0);
    jest
      .spyOn(phone.app.services.scheduler, 'setRegistered')
      .mockRejectedValueOnce(new Error('WorkManager failed'));

    phone.app.settings.updateSettings({ schedule: 'daily' });
    await phone.clock.advance(MINUTE_MS);

    expect(phone.isTaskRegistered).toBe(true);
  });

  test('loads no index, sends no request and writes nothing when there is nothing to do', async () => {
    const phone = await setUpPhone();
    await runBackup(phone);
    phone.killProcess();
    phone.drive.requests = [];
    const accesses = [];
    phone.stores.onAccess = (operation, instanceId) => {
      if (operation !== 'get' || instanceId.startsWith('index')) {
        accesses.push(`${operation} ${instanceId}`);
      }
    };

    await runBackgroundTask(phone);

    expect(accesses).toEqual([]);
    expect(phone.drive.requests).toEqual([]);
  });
});
