import { getLatestOccurrence, getNextOccurrence, getRecurrence } from '@/lib/schedule/occurrences';
import { DEFAULT_SETTINGS } from '@/lib/storage/configSchemas';
import { toTimestamp } from '@/lib/time/wallTime';

import { FakeClock } from '../../fakes/FakeClock';

const parseWallTime = (text) => Date.parse(`${text}Z`);

test('has no recurrence when the schedule is off', () => {
  expect(getRecurrence({ ...DEFAULT_SETTINGS, schedule: 'off' })).toBeNull();
});

test.each([
  {
    name: 'the default, daily at 02:00',
    settings: {},
    latest: '2027-01-13T02:00',
    next: '2027-01-14T02:00',
  },
  {
    name: 'daily at the current time',
    settings: { preferredHour: 12 },
    latest: '2027-01-13T12:00',
    next: '2027-01-14T12:00',
  },
  {
    name: 'weekday 1, Monday',
    settings: { schedule: 'weekly', weekday: 1 },
    latest: '2027-01-11T02:00',
    next: '2027-01-18T02:00',
  },
  {
    name: 'weekday 7, Sunday',
    settings: { schedule: 'weekly', weekday: 7 },
    latest: '2027-01-10T02:00',
    next: '2027-01-17T02:00',
  },
  {
    name: 'every 12 hours, chosen at 09:30',
    settings: { schedule: 'h12', intervalStartWallTime: parseWallTime('2027-01-01T09:30') },
    latest: '2027-01-13T09:30',
    next: '2027-01-13T21:30',
  },
])('finds the occurrences around a Wednesday noon for $name', ({ settings, latest, next }) => {
  const recurrence = getRecurrence({ ...DEFAULT_SETTINGS, ...settings });
  const wallNow = parseWallTime('2027-01-13T12:00');

  expect(getLatestOccurrence(recurrence, wallNow)).toBe(parseWallTime(latest));
  expect(getNextOccurrence(recurrence, wallNow)).toBe(parseWallTime(next));
});

test.each([
  { name: 'an ordinary hour', wallTime: '2027-01-13T02:00', expected: '2027-01-13T01:00Z' },
  { name: 'a skipped hour', wallTime: '2027-03-28T02:00', expected: '2027-03-28T01:00Z' },
  { name: 'a repeated hour', wallTime: '2027-10-31T02:00', expected: '2027-10-31T00:00Z' },
  {
    name: 'the hour after a repeated one',
    wallTime: '2027-10-31T03:00',
    expected: '2027-10-31T02:00Z',
  },
])('converts $name in Berlin to a timestamp', ({ wallTime, expected }) => {
  const clock = new FakeClock();
  clock.setTimeZone('Europe/Berlin');

  expect(toTimestamp(parseWallTime(wallTime), clock)).toBe(Date.parse(expected));
});
