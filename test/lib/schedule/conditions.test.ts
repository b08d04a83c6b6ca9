import { getWaitReason, createConditionRun } from '@/lib/schedule/conditions';

import { NETWORKS } from '../../fakes/FakeNetwork';

const STRICT = { wifiOnly: true, chargingOnly: true };
const SCHEDULED = createConditionRun('scheduled');

test.each([
  ['wifi', null],
  ['ethernet', null],
  ['cellular', 'cellular'],
  ['hotspot', 'metered'],
  ['meteredVpn', 'metered'],
  ['captivePortal', 'offline'],
  ['offline', 'offline'],
])('with Wi-Fi only, %s gives the wait reason %s', (name, expected) => {
  expect(getWaitReason(STRICT, SCHEDULED, { network: NETWORKS[name], isPluggedIn: true })).toBe(
    expected,
  );
});

test('waits on unmetered cellular with Wi-Fi only', () => {
  const network = { ...NETWORKS.cellular, isMetered: false };

  expect(getWaitReason(STRICT, SCHEDULED, { network, isPluggedIn: true })).toBe('cellular');
});

test('allows cellular without Wi-Fi only', () => {
  const device = { network: NETWORKS.cellular, isPluggedIn: true };

  expect(getWaitReason({ ...STRICT, wifiOnly: false }, SCHEDULED, device)).toBeNull();
});

test('names the charger before the network', () => {
  expect(getWaitReason(STRICT, SCHEDULED, { network: NETWORKS.offline, isPluggedIn: false })).toBe(
    'unplugged',
  );
});

test('ignores the charger for a manual run', () => {
  expect(
    getWaitReason(STRICT, createConditionRun('manual'), {
      network: NETWORKS.wifi,
      isPluggedIn: false,
    }),
  ).toBeNull();
});

test.each([
  { override: { isChargerOverridden: true }, expected: 'cellular' },
  { override: { mobileDataAllowedAt: 1 }, expected: 'unplugged' },
])('lifts only the condition that $override names', ({ override, expected }) => {
  const device = { network: NETWORKS.cellular, isPluggedIn: false };

  expect(getWaitReason(STRICT, { ...SCHEDULED, ...override }, device)).toBe(expected);
});
