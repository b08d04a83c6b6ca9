import { addBatteryStateListener, BatteryState, getBatteryStateAsync } from 'expo-battery';

import type { PowerMonitor } from '@/lib/services/PowerMonitor';

/** `NOT_CHARGING` is a battery held at its charge limit. */
const PLUGGED_IN_STATES = [BatteryState.CHARGING, BatteryState.FULL, BatteryState.NOT_CHARGING];

export const powerMonitor: PowerMonitor = {
  isPluggedIn: async () => PLUGGED_IN_STATES.includes(await getBatteryStateAsync()),
  subscribe: (listener) => void addBatteryStateListener(listener),
};
