import { startInterval } from '@/lib/async/startInterval';
import type { Runs } from '@/lib/storage/runSchemas';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/units';

import { FakeClock } from '../fakes/FakeClock';
import { FakePhone } from '../fakes/FakePhone';
import { samplingHasher } from '../fakes/samplingHasher';
import { addSource, getLastRun, signIn } from '../support/phoneActions';
import { applyAction, type World } from './applyAction';
import { DataInvariants } from './DataInvariants';
import { type ReportViolation, RunInvariants } from './RunInvariants';
import { type Scenario, SOURCE_PATHS } from './scenario';

/** A week before daylight saving begins in New York, and three before it does in Berlin. */
const START_TIME = Date.parse('2027-03-07T12:00Z');
/** A weekly schedule, plus a week for a clock that was set backwards. */
const RECOVERY_TIMEOUT_MS = 15 * DAY_MS;

export interface ScenarioResult {
  violations: string[];
  /** How each run ended. */
  endReasons: string[];
  elapsedMs: number;
}

/** Drives the real coordinator, engine and Google client through `scenario`. */
export async function runScenario(scenario: Scenario): Promise<ScenarioResult> {
  const phone = new FakePhone(samplingHasher, new FakeClock(START_TIME));
  const violations: string[] = [];
  const endReasons: string[] = [];
  const report: ReportViolation = (invariantNumber, message) => {
    if (violations.length < 5) {
      violations.push(`Invariant ${invariantNumber} at ${phone.clock.elapsedMs} ms: ${message}`);
    }
  };
  const world = {
    phone,
    data: new DataInvariants(phone, report),
    runs: new RunInvariants(phone, report),
  };
  const stopObserving = world.runs.observePasses();

  try {
    await setUpWorld(world, scenario);
    observeWorld(world, endReasons);
    for (const { action, delayMs } of scenario.steps) {
      await applyAction(world, action);
      await phone.clock.advance(0);
      world.runs.checkState();
      if (delayMs >= HOUR_MS) phone.leaveApp();
      await phone.clock.advance(delayMs);
      world.data.checkUniquePaths();
    }
    await checkRecovery(world, report);
  } finally {
    stopObserving();
  }
  return { violations, endReasons, elapsedMs: phone.clock.elapsedMs };
}

async function setUpWorld({ phone, data }: World, scenario: Scenario): Promise<void> {
  phone.clock.setTimeZone(scenario.timeZone);
  phone.network.bytesPerSecond = scenario.bytesPerSecond;
  for (const { path, size } of scenario.files) data.writeFile(path, size);
  phone.openApp();
  await signIn(phone);
  for (const path of SOURCE_PATHS) {
    phone.fileSystem.createDirectory(path);
    await addSource(phone, path);
  }
  phone.app.settings.updateSettings(scenario.settings);
  startInterval(phone.clock, scenario.taskIntervalMs, () => void phone.fireBackgroundTask());
}

function observeWorld({ phone, data, runs }: World, endReasons: string[]): void {
  phone.clock.onSettled = () => runs.checkState();
  phone.network.onTransferStart = (request) => {
    runs.checkRequestStart(request);
    data.checkRequestStart(request);
  };
  phone.stores.onAccess = (operation, instanceId, key, value = '') => {
    if (operation !== 'set') return;
    if (instanceId.startsWith('index-')) {
      data.checkIndexWrite(instanceId.slice('index-'.length), key, JSON.parse(value));
    }
    if (key.startsWith('session/')) data.checkSessionWrite(key, JSON.parse(value));
    if (key !== 'runs') return;
    const next = JSON.parse(value) as Runs;
    runs.checkRunsWrite(next);
    if (!next.lastRun || next.lastRun.id === getLastRun(phone)?.id) return;
    endReasons.push(next.lastRun.endReason);
    if (next.lastRun.endReason === 'driveFull') data.recordSessionLoss();
    data.checkRunEnd(next.lastRun);
  };
}

/** Invariant 7. The user's last actions are to sign in and to turn a schedule on, if needed. */
async function checkRecovery({ phone, data, runs }: World, report: ReportViolation): Promise<void> {
  phone.drive.clearFaults();
  phone.drive.uploads.corruptUploadCount = 0;
  phone.notifications.isServiceRefused = false;
  phone.network.bytesPerSecond = 4_000_000;
  phone.network.connect('wifi');
  phone.setPluggedIn(true);
  await phone.clock.advance(10 * MINUTE_MS);

  const { accounts, settings, storage } = phone.app;
  if (storage.settings.get().schedule === 'off') settings.updateSettings({ schedule: 'daily' });
  // Revocation shows only at the next request, so the sign-in does not depend on the stored state.
  await phone.clock.resolve(accounts.signIn());
  await phone.clock.advance(0);
  runs.recordKill();
  phone.killProcess();

  const earlierRunId = getLastRun(phone)?.id;
  const isRecovered = () => {
    const run = getLastRun(phone);
    return run?.id !== earlierRunId && run?.trigger === 'scheduled' && run.status === 'completed';
  };
  try {
    await phone.clock.advanceUntil(isRecovered, RECOVERY_TIMEOUT_MS);
  } catch {
    report(
      7,
      `No scheduled backup completed; the last run ended with ${getLastRun(phone)?.endReason}`,
    );
  }
  data.checkCompleteness(7, Infinity);
  data.checkUniquePaths();
}
