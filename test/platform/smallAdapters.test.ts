import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { BatteryState, getBatteryStateAsync } from 'expo-battery';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { AuthorizationStatus } from 'react-native-notify-kit';

import { appVisibility } from '@/platform/appVisibility';
import { clock } from '@/platform/clock';
import { openStore } from '@/platform/openStore';
import { permissions } from '@/platform/permissions';
import { powerMonitor } from '@/platform/powerMonitor';
import { scheduler } from '@/platform/scheduler';
import { secureStore } from '@/platform/secureStore';
import { shell } from '@/platform/shell';

const mockTextByUri = new Map();

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getBatteryStateAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, name) => {
    const uri = `${directory}/${name}`;
    const write = (text) =>
      new Promise((resolve) => setImmediate(() => resolve(mockTextByUri.set(uri, text))));
    return { uri, create: () => {}, write };
  }),
}));
// Under Jest, react-native-mmkv supplies its own in-memory instances.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-notify-kit', () =>
  jest.requireActual('../support/mockNotifyKit').createNotifyKitMock(),
);
jest.mock('../../modules/backup-native', () => ({
  BackupNative: { getUtcOffsetMs: () => 20_700_000 },
}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['CHARGING', true],
  ['FULL', true],
  ['NOT_CHARGING', true],
  ['UNPLUGGED', false],
  ['UNKNOWN', false],
])('the battery state %s means plugged in: %s', async (stateName, expected) => {
  getBatteryStateAsync.mockResolvedValue(BatteryState[stateName]);

  expect(await powerMonitor.isPluggedIn()).toBe(expected);
});

test('the background task is registered with a 15-minute interval', async () => {
  await scheduler.setRegistered(true);

  expect(registerTaskAsync).toHaveBeenCalledWith('foldkeep-backup', { minimumInterval: 15 });
});

test('the background task resolves only after its work', async () => {
  const events = [];
  scheduler.defineTask(
    () => new Promise((resolve) => setImmediate(() => resolve(void events.push('work')))),
  );

  events.push(await defineTask.mock.lastCall[1]());

  expect(events).toEqual(['work', BackgroundTaskResult.Success]);
});

test("the UTC offset comes from Android and not from the runtime's cached zone", () => {
  expect(clock.getUtcOffsetMs(0)).toBe(20_700_000);
});

test('MMKV instances keep their keys apart', () => {
  openStore('first').set('key', 'value');

  expect([openStore('first').get('key'), openStore('second').get('key')]).toEqual([
    'value',
    undefined,
  ]);
});

test('tokens are stored without an option that needs an unlocked screen', async () => {
  await secureStore.set('tokens', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('tokens', 'secret');
});

test.each([
  ['active', true],
  ['background', false],
])('the app state %s means open: %s', (state, expected) => {
  AppState.currentState = state;

  expect(appVisibility.isOpen()).toBe(expected);
});

test('a text file is written completely before it is shared', async () => {
  let sharedText;
  shareAsync.mockImplementation(async (uri) => (sharedText = mockTextByUri.get(uri)));

  await shell.shareTextFile('log.txt', 'entries');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/log.txt', { mimeType: 'text/plain' });
  expect(sharedText).toBe('entries');
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
])('the notification status %s is %s', async (statusName, expected) => {
  jest.requireMock('react-native-notify-kit').native.authorizationStatus =
    AuthorizationStatus[statusName];

  expect(await permissions.getNotificationPermission()).toBe(expected);
});

test.each([
  [28, true],
  [29, false],
])(
  'on API level %i, media locations are readable without the permission: %s',
  async (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);

    expect(await permissions.hasMediaLocation()).toBe(expected);
  },
);

test('a media location prompt that Android no longer shows is reported as blocked', async () => {
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');

  expect(await permissions.requestMediaLocation()).toBe('blocked');
});
