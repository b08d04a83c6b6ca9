import type { NetworkState } from '@/lib/services/NetworkMonitor';
import type { Settings } from '@/lib/storage/configSchemas';
import type { ActiveRun, WaitReason } from '@/lib/storage/runSchemas';

export interface DeviceState {
  network: NetworkState;
  isPluggedIn: boolean;
}

export type ConditionSettings = Pick<Settings, 'wifiOnly' | 'chargingOnly'>;
export type ConditionRun = Pick<
  ActiveRun,
  'trigger' | 'mobileDataAllowedAt' | 'isChargerOverridden'
>;

/** A run of `trigger` without overrides, for evaluating the conditions before the run exists. */
export function createConditionRun(trigger: ActiveRun['trigger']): ConditionRun {
  return { trigger, mobileDataAllowedAt: null, isChargerOverridden: false };
}

/** Null means that the run may work. */
export function getWaitReason(
  settings: ConditionSettings,
  run: ConditionRun,
  device: DeviceState,
): WaitReason | null {
  const needsCharger =
    run.trigger === 'scheduled' && settings.chargingOnly && !run.isChargerOverridden;
  if (needsCharger && !device.isPluggedIn) return 'unplugged';
  return getNetworkWaitReason(settings, run, device.network);
}

export function getNetworkWaitReason(
  settings: ConditionSettings,
  run: ConditionRun,
  network: NetworkState,
): WaitReason | null {
  if (!network.hasInternet) return 'offline';
  if (!settings.wifiOnly || run.mobileDataAllowedAt !== null || isUnmeteredWifi(network)) {
    return null;
  }
  return network.transport === 'cellular' ? 'cellular' : 'metered';
}

/** Ethernet counts as Wi-Fi. */
export function isUnmeteredWifi({ transport, hasInternet, isMetered }: NetworkState): boolean {
  return hasInternet && !isMetered && (transport === 'wifi' || transport === 'ethernet');
}
