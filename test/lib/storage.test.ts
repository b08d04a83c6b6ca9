import { Storage } from '@/lib/storage/Storage';

import { FakeClock } from '../fakes/FakeClock';
import { FakeStores } from '../fakes/FakeStores';
import format1 from '../fixtures/storageFormat1.json';
import {
  createFileSizes,
  getLogMessages,
  getSource,
  runBackgroundTask,
  runBackup,
  setUpPhone,
} from '../support/phoneActions';

function copyInstances(stores) {
  return Object.fromEntries(
    [...stores.instances].map(([instanceId, values]) => [instanceId, Object.fromEntries(values)]),
  );
}

function listRows(table, keyPrefix = '') {
  return Object.fromEntries(table.getKeys().map((key) => [keyPrefix + key, table.get(key)]));
}

// The fixture is what a release stored. It must never be edited or regenerated.
test('opens every value of storage format 1', () => {
  const stores = new FakeStores();
  const expected = {};
  for (const [instanceId, values] of Object.entries(format1)) {
    stores.instances.set(instanceId, new Map(Object.entries(values)));
    expected[instanceId] = Object.fromEntries(
      Object.entries(values).map(([key, text]) => [key, JSON.parse(text)]),
    );
  }

  const storage = new Storage(stores.openStore, new FakeClock());

  const entries = storage.log.getEntries().reverse();
  const opened = {
    config: {
      formatVersion: 1,
      account: storage.account.get(),
      settings: storage.settings.get(),
      sources: storage.sources.get(),
    },
    runs: { runs: storage.runs.get(), schedule: storage.schedule.get() },
    log: {
      writeCount: entries.length,
      ...Object.fromEntries(entries.map((entry, index) => [`entry/${index}`, entry])),
    },
  };
  for (const { id } of storage.sources.getAll()) {
    const { index, sessions, failedPaths } = storage.openSourceTables(id);
    opened[`index-${id}`] = listRows(index);
    Object.assign(
      opened.runs,
      listRows(sessions, `session/${id}/`),
      listRows(failedPaths, `failed/${id}/`),
    );
  }
  expect(opened).toEqual(expected);
});

describe.each([
  { problem: 'a newer format', key: 'formatVersion', value: '2', startupType: 'newerFormat' },
  {
    problem: 'invalid sources',
    key: 'sources',
    value: '{"sources":[{}]}',
    startupType: 'storageError',
  },
])('with $problem', ({ key, value, startupType }) => {
  async function setUpUnreadableConfig() {
    const phone = await setUpPhone();
    phone.killProcess();
    phone.stores.getInstance('config').set(key, value);
    return phone;
  }

  test('start-up reports it and leaves the data intact', async () => {
    const phone = await setUpUnreadableConfig();
    const before = copyInstances(phone.stores);

    expect(phone.openApp().type).toBe(startupType);
    expect(copyInstances(phone.stores)).toEqual(before);
  });

  test('the background task tells the user', async () => {
    const phone = await setUpUnreadableConfig();

    await runBackgroundTask(phone);

    expect(phone.notifications.attention?.title).toBe('Backups have stopped');
  });
});

test('logs an invalid run record and starts without it', async () => {
  const phone = await setUpPhone();
  phone.killProcess();
  phone.stores.getInstance('runs').set('runs', 'not JSON');

  expect(phone.app.storage.runs.get()).toEqual({ activeRun: null, lastRun: null });
  expect(getLogMessages(phone)[0]).toBe('Ignored invalid stored record "runs"');
});

test('compares a file with an invalid index row by checksum', async () => {
  const phone = await setUpPhone();
  await runBackup(phone);
  phone.stores.getInstance(`index-${getSource(phone).id}`).set('a.txt', '{"size":"100"}');

  expect(await runBackup(phone)).toMatchObject({ status: 'completed', filesSkipped: 3 });
});

test('does not enumerate keys for each file', async () => {
  const phone = await setUpPhone(createFileSizes(200, 1));
  let enumerationCount = 0;
  phone.stores.onAccess = (operation) => operation === 'getKeys' && enumerationCount++;

  await runBackup(phone);

  expect(enumerationCount).toBeLessThan(5);
});
