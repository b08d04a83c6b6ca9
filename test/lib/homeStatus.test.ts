import { getHomeStatus } from '@/lib/status/getHomeStatus';
import { TimeFormatter } from '@/lib/text/TimeFormatter';
import { DAY_MS } from '@/lib/units';

import { addSource, getSource, runBackup, setUpPhone } from '../support/phoneActions';

function readStatus({ app: { coordinator, storage }, clock }) {
  const state = {
    ...storage.runs.get(),
    ...storage.sources.get(),
    ...coordinator.live.getState(),
    account: storage.account.get(),
    settings: storage.settings.get(),
    schedule: storage.schedule.get(),
  };
  return getHomeStatus(state, new TimeFormatter(clock.now(), clock, false));
}

describe('does not say "Backed up"', () => {
  test('after a source is added', async () => {
    const phone = await setUpPhone();
    await runBackup(phone);
    phone.fileSystem.createDirectory('Music');

    await addSource(phone, 'Music');

    expect(readStatus(phone).headline).toBe('Ready to back up');
  });

  test('after an exclusion is lifted', async () => {
    const phone = await setUpPhone();
    phone.app.sources.setExcluded(getSource(phone).id, 'work', true);
    await runBackup(phone);

    phone.app.sources.setExcluded(getSource(phone).id, 'work', false);

    expect(readStatus(phone).headline).toBe('Ready to back up');
  });

  test('after a source that the last run left out is enabled', async () => {
    const phone = await setUpPhone();
    phone.fileSystem.createDirectory('Music');
    await addSource(phone, 'Music');
    await runBackup(phone);
    phone.app.sources.setEnabled(getSource(phone).id, false);
    await runBackup(phone);

    phone.app.sources.setEnabled(getSource(phone).id, true);

    expect(readStatus(phone).headline).toBe('Ready to back up');
  });
});

test.each([
  {
    cause: 'the charger',
    prepare: (phone) => phone.app.settings.updateSettings({ chargingOnly: true }),
    expected: { detail: expect.stringContaining('unplugged'), action: 'startWithoutCharger' },
  },
  {
    cause: 'the connection',
    prepare: (phone) => phone.network.connect('offline'),
    expected: { detail: 'Your phone has no internet connection.', action: null },
  },
  {
    cause: 'the last failure',
    prepare: (phone) => phone.drive.addFault({ effect: { type: 'error', status: 503 } }),
    expected: { detail: expect.stringContaining('Couldn’t reach Drive'), action: 'seeDetails' },
  },
  {
    cause: 'background limits',
    prepare: (phone) => (phone.notifications.isServiceRefused = true),
    expected: {
      detail: expect.stringContaining('in the background'),
      action: 'openBatterySettings',
    },
  },
])('names $cause as the cause of an overdue backup', async ({ prepare, expected }) => {
  const phone = await setUpPhone();
  prepare(phone);
  phone.killProcess();
  await phone.clock.advance(3 * DAY_MS);

  phone.openApp();
  await phone.clock.advance(60_000);

  expect(readStatus(phone)).toMatchObject({ headline: 'No backup for 3 days', ...expected });
});
