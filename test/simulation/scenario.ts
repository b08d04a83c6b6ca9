import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MIB, MINUTE_MS, SECOND_MS } from '@/lib/units';

import type { Fault, FaultEffect } from '../fakes/drive/FakeDrive';
import type { RequestKind } from '../fakes/drive/http';
import { NETWORKS, type NetworkName } from '../fakes/FakeNetwork';

export const SOURCE_PATHS = ['Docs', 'Camera'];

const pathArbitrary = fc
  .tuple(
    fc.constantFrom(...SOURCE_PATHS),
    fc.constantFrom('', '', 'sub/', 'sub/deep/', 'cache/'),
    fc.constantFrom('a.txt', 'A.txt', 'b.jpg', "it's #1.mp4", 'c.bin'),
  )
  .map(([source, directory, name]) => `${source}/${directory}${name}`);

const fileArbitrary = fc.record({
  path: pathArbitrary,
  size: fc.oneof(
    fc.integer({ min: 0, max: 20_000 }),
    fc.integer({ min: 5 * MIB + 1, max: 60 * MIB }),
    fc.constantFrom(0, 300_000, 16 * MIB),
  ),
});

const settingsArbitrary = fc.record(
  {
    schedule: fc.constantFrom('h12', 'daily', 'weekly', 'off'),
    preferredHour: fc.integer({ min: 0, max: 23 }),
    wifiOnly: fc.boolean(),
    chargingOnly: fc.boolean(),
  },
  { requiredKeys: [] },
);

const faultArbitrary: fc.Arbitrary<Fault> = fc.record({
  kinds: fc.subarray<RequestKind>(
    [
      'get',
      'list',
      'generateIds',
      'createFolder',
      'pin',
      'multipart',
      'startSession',
      'chunk',
      'querySession',
      'token',
    ],
    { minLength: 1 },
  ),
  skipCount: fc.nat(3),
  count: fc.constantFrom(1, 1, 2, 4, 30),
  effect: fc.constantFrom<FaultEffect>(
    { type: 'error', status: 503 },
    { type: 'error', status: 429 },
    { type: 'error', status: 401, reason: 'authError' },
    { type: 'error', status: 403, reason: 'userRateLimitExceeded' },
    { type: 'error', status: 403, reason: 'storageQuotaExceeded' },
    { type: 'dropConnection', afterBytes: 3 * MIB },
    { type: 'acceptPart', byteCount: MIB },
    { type: 'loseResponse' },
    { type: 'hang' },
  ),
});

const networkArbitrary = fc.constantFrom<NetworkName>(
  'wifi',
  'wifi',
  'wifi',
  ...(Object.keys(NETWORKS) as NetworkName[]),
);

const actionArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom('backUpNow', 'backUpNow', 'fireTask', 'awaitWork', 'awaitWork'),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('cancel', 'kill', 'kill', 'openApp', 'leaveApp', 'togglePower'),
    }),
  },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('network'), name: networkArbitrary }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('writeFile'), file: fileArbitrary }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('fault'), fault: faultArbitrary }) },
  {
    weight: 1,
    arbitrary: fc.record({ type: fc.constant('settings'), changes: settingsArbitrary }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('override'),
      override: fc.constantFrom('mobileData', 'charger'),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constantFrom('removeFile', 'trashInDrive'),
      path: pathArbitrary,
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('shiftClock'),
      deltaMs: fc.constantFrom(-30 * DAY_MS, -HOUR_MS, 3 * HOUR_MS),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'toggleSource',
        'toggleExclusion',
        'toggleServiceRefusal',
        'expireSessions',
        'corruptUpload',
        'revokeAccess',
        'signIn',
        'signIn',
        'trashRoot',
        'loseIndex',
      ),
    }),
  },
);

/** Most delays land inside a run, and the rest make a scenario last weeks. */
const delayArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.nat(1500) },
  { weight: 3, arbitrary: fc.nat(40 * SECOND_MS) },
  { weight: 2, arbitrary: fc.nat(45).map((minutes) => minutes * MINUTE_MS) },
  { weight: 2, arbitrary: fc.nat(96).map((hours) => hours * HOUR_MS) },
);

export const scenarioArbitrary = fc.record({
  files: fc.array(fileArbitrary, { minLength: 1, maxLength: 12 }),
  settings: settingsArbitrary,
  timeZone: fc.constantFrom('UTC', 'Europe/Berlin', 'America/New_York'),
  bytesPerSecond: fc.constantFrom(4_000_000, 4_000_000, 500_000, 60_000),
  taskIntervalMs: fc.constantFrom(15 * MINUTE_MS, HOUR_MS, 4 * HOUR_MS),
  steps: fc.array(fc.record({ action: actionArbitrary, delayMs: delayArbitrary }), {
    maxLength: 80,
    size: 'max',
  }),
});

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer T> ? T : never;
export type Action = Scenario['steps'][number]['action'];
