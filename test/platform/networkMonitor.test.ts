import NativeInterface from '@react-native-community/netinfo/src/internal/nativeInterface';

import { createNetworkMonitor } from '@/platform/createNetworkMonitor';

import { FakeClock } from '../fakes/FakeClock';

// Only the native side is replaced, so netinfo's own caching and listener calls take part.
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/src/index'),
);
jest.mock('@react-native-community/netinfo/src/internal/nativeInterface', () => ({
  __esModule: true,
  default: {
    getCurrentState: jest.fn(),
    eventEmitter: { addListener: () => ({ remove: () => {} }) },
  },
}));

function createNativeState(type, isInternetReachable, isConnectionExpensive) {
  return { type, isConnected: true, isInternetReachable, details: { isConnectionExpensive } };
}

const WIFI = createNativeState('wifi', true, false);

let clock;
let monitor;

beforeEach(() => {
  NativeInterface.getCurrentState.mockResolvedValue(WIFI);
  clock = new FakeClock();
  monitor = createNetworkMonitor(clock);
});

test.each([
  [
    'a metered VPN',
    createNativeState('vpn', true, true),
    { transport: 'other', hasInternet: true, isMetered: true },
  ],
  [
    'a captive portal',
    createNativeState('wifi', false, false),
    { transport: 'wifi', hasInternet: false, isMetered: false },
  ],
  [
    'Ethernet',
    createNativeState('ethernet', true, false),
    { transport: 'ethernet', hasInternet: true, isMetered: false },
  ],
  [
    'no network',
    { type: 'none', isInternetReachable: false, details: null },
    { transport: 'other', hasInternet: false, isMetered: true },
  ],
])('maps %s', async (_name, nativeState, expected) => {
  NativeInterface.getCurrentState.mockResolvedValue(nativeState);

  expect(await monitor.getState()).toEqual(expected);
});

test('sees a change of metering that emitted no event', async () => {
  await monitor.getState();
  NativeInterface.getCurrentState.mockResolvedValue(createNativeState('wifi', true, true));

  expect((await monitor.getState()).isMetered).toBe(true);
});

test('waits out the unknown type of a new process', async () => {
  NativeInterface.getCurrentState.mockResolvedValue({
    type: 'unknown',
    isInternetReachable: false,
    details: null,
  });
  clock.setTimer(300, () => NativeInterface.getCurrentState.mockResolvedValue(WIFI));

  expect((await clock.resolve(monitor.getState())).transport).toBe('wifi');
});

test('does not call the listener for a refresh without a change', async () => {
  const listener = jest.fn();
  monitor.subscribe(listener);
  await monitor.getState();
  listener.mockClear();

  await monitor.getState();

  expect(listener).not.toHaveBeenCalled();
});
