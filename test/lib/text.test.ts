import { rootFolderNameSchema } from '@/lib/settings/SettingsManager';
import { describeLocation } from '@/lib/sources/describeLocation';
import { formatDuration } from '@/lib/text/format';
import { TimeFormatter } from '@/lib/text/TimeFormatter';

import { FakeClock } from '../fakes/FakeClock';

test.each([
  ['2027-01-11T02:14Z', 'Today at 2:14 AM'],
  ['2027-01-10T23:59Z', 'Yesterday at 11:59 PM'],
  ['2027-01-12T00:00Z', 'Tomorrow at 12:00 AM'],
  ['2027-01-17T02:00Z', 'Sunday at 2:00 AM'],
  ['2027-01-04T02:00Z', 'Jan 4 at 2:00 AM'],
  ['2026-12-30T02:00Z', 'Dec 30, 2026 at 2:00 AM'],
])('formats %s as %s', (isoTime, expected) => {
  const clock = new FakeClock();

  expect(new TimeFormatter(clock.now(), clock, false).formatDayAndTime(Date.parse(isoTime))).toBe(
    expected,
  );
});

test("follows the phone's time zone and 24-hour setting", () => {
  const clock = new FakeClock();
  clock.setTimeZone('Asia/Kolkata');

  expect(new TimeFormatter(clock.now(), clock, true).formatTime(clock.now())).toBe('17:30');
});

test.each([
  [10, '1 sec'],
  [59_600, '1 min'],
  [3_590_000, '1 hr'],
  [5_400_000, '1 hr 30 min'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['primary%3ADCIM%2FCamera', 'Internal storage / DCIM / Camera'],
  ['1A2B-3C4D%3AScans%3A%202026', 'SD card or USB drive / Scans: 2026'],
])('describes the tree %s as %s', (treeId, expected) => {
  const treeUri = `content://com.android.externalstorage.documents/tree/${treeId}`;

  expect(describeLocation({ treeUri, displayName: 'Name' })).toBe(expected);
});

test("describes another provider's tree by its name", () => {
  const treeUri = 'content://com.android.providers.downloads.documents/tree/msd%3A12';

  expect(describeLocation({ treeUri, displayName: 'Tickets' })).toBe('Tickets');
});

test.each(['x', 'x'.repeat(100), '📷'.repeat(100), 'It\'s "mine" \\ 100%'])(
  'accepts the folder name %j',
  (name) => {
    expect(rootFolderNameSchema.parse(` ${name}\u00a0`)).toBe(name);
  },
);

test.each(['', '   ', 'a/b', 'x'.repeat(101)])('rejects the folder name %j', (name) => {
  expect(rootFolderNameSchema.safeParse(name).success).toBe(false);
});
