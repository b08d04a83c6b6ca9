import { Log } from '@/lib/diagnostics/Log';
import { shareLog } from '@/lib/diagnostics/shareLog';
import { MIB } from '@/lib/units';

import { FakeClock } from '../fakes/FakeClock';
import { FakeShell } from '../fakes/FakeShell';
import { FakeStores } from '../fakes/FakeStores';
import { getLogMessages, runBackup, setUpPhone } from '../support/phoneActions';

function openLog(stores = new FakeStores()) {
  return new Log(stores.openStore('log'), new FakeClock());
}

test('keeps the newest 5,000 entries, newest first', () => {
  const log = openLog();

  for (let number = 1; number <= 5002; number++) log.write('info', `entry ${number}`);

  const messages = log.getEntries().map((entry) => entry.message);
  expect([messages.length, messages[0], messages[4999]]).toEqual([5000, 'entry 5002', 'entry 3']);
});

test('continues after a restart', () => {
  const stores = new FakeStores();
  openLog(stores).write('info', 'before');

  openLog(stores).write('info', 'after');

  expect(openLog(stores).getEntries()).toMatchObject([{ message: 'after' }, { message: 'before' }]);
});

test.each([
  ['Bearer ya29.a0Af-x_1 rejected', 'Bearer <token> rejected'],
  ['refresh 1//0gAb-c', 'refresh <token>'],
  ['PUT https://www.googleapis.com/upload?upload_id=abc failed', 'PUT <url> failed'],
  ['Cannot open content://provider/tree/tester%40example.com', 'Cannot open <url>'],
  ['account tester@example.com', 'account t•••r@example.com'],
])('stores %j as %j', (message, expected) => {
  const log = openLog();

  log.write('error', message);

  expect(log.getEntries()[0].message).toBe(expected);
});

test('holds no session URI after a native error quotes one', async () => {
  const phone = await setUpPhone({ 'video.mp4': 6 * MIB });
  phone.drive.addFault({
    kinds: ['chunk', 'querySession'],
    effect: { type: 'dropConnection', afterBytes: 0 },
  });

  await runBackup(phone);

  expect(getLogMessages(phone).join()).toContain('fetch failed: <url>');
  expect(getLogMessages(phone).join()).not.toContain('upload-secret');
});

test('does not let a line break in a file name forge an entry in the shared file', async () => {
  const log = openLog();
  const shell = new FakeShell();
  log.write('warn', 'Not backed up: a\n2027-01-01 INFO forged', 'run-1');

  await shareLog(log, shell);

  expect(shell.sharedFiles[0].text).toBe(
    'Foldkeep 1.0.0 log\n2027-01-11T12:00:00.000Z WARN [run-1] Not backed up: a\\u000a2027-01-01 INFO forged\n',
  );
});
