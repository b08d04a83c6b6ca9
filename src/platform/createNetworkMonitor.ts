import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { sleep } from '@/lib/async/sleep';
import type { Clock } from '@/lib/services/Clock';
import type { NetworkMonitor, NetworkState } from '@/lib/services/NetworkMonitor';

const COLD_START_RETRY_COUNT = 5;
const COLD_START_RETRY_DELAY_MS = 200;

export function createNetworkMonitor(clock: Clock): NetworkMonitor {
  // Android validates the network itself, so netinfo must not probe a server of its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    async getState() {
      // `fetch()` is cached, and a change of metering emits no event.
      let state = await NetInfo.refresh();
      for (
        let retryCount = 0;
        retryCount < COLD_START_RETRY_COUNT && isUninitialized(state);
        retryCount++
      ) {
        await sleep(clock, COLD_START_RETRY_DELAY_MS);
        state = await NetInfo.refresh();
      }
      return toNetworkState(state);
    },

    subscribe(listener) {
      let previousKey: string | undefined;
      // `refresh()` calls every listener, and `listener` refreshes, so only a change may pass.
      NetInfo.addEventListener((state) => {
        const key = JSON.stringify(toNetworkState(state));
        if (key === previousKey) return;
        previousKey = key;
        listener();
      });
    },
  };
}

/** In a new process the type is `unknown` until Android's first callback. */
function isUninitialized(state: NetInfoState): boolean {
  return state.type === 'unknown' && !state.isInternetReachable;
}

function toNetworkState({ type, isInternetReachable, details }: NetInfoState): NetworkState {
  const transportName: string = type;
  const isKnownTransport =
    transportName === 'wifi' || transportName === 'ethernet' || transportName === 'cellular';
  return {
    transport: isKnownTransport ? transportName : 'other',
    hasInternet: isInternetReachable === true,
    isMetered: details?.isConnectionExpensive ?? true,
  };
}
