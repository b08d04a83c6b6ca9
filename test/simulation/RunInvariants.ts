import { BackupPass } from '@/lib/backup/BackupPass';
import type { Override } from '@/lib/runs/runTransitions';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/storage/configSchemas';
import type { Runs } from '@/lib/storage/runSchemas';
import { HOUR_MS, SECOND_MS } from '@/lib/units';

import type { FakeRequest } from '../fakes/drive/http';
import type { FakePhone } from '../fakes/FakePhone';
import type { FakeProcess } from '../fakes/FakeProcess';
import { getActiveRun, getRuns } from '../support/phoneActions';

export type ReportViolation = (invariantNumber: number, message: string) => void;

const UPLOAD_KINDS = ['multipart', 'startSession', 'chunk'];
const NOTIFICATION_EXPIRY_MS = 30 * SECOND_MS;

/** Invariants 1, 2 and 6: exclusivity, conditions and the progress notification. */
export class RunInvariants {
  private readonly livePasses = new Map<BackupPass, FakeProcess | null>();
  private mobileDataPermission: { runId: string | undefined; grantedAt: number } | null = null;
  private chargerOverrideRunId: string | undefined;
  private pendingOverride: Override | null = null;
  private disallowedSince: number | null = null;
  private killedAt = -Infinity;

  constructor(
    private readonly phone: FakePhone,
    private readonly report: ReportViolation,
  ) {}

  /** Counts passes from `run` to their end or abort. Returns a function that stops counting. */
  observePasses(): () => void {
    const { run, abort } = BackupPass.prototype;
    const { livePasses, phone, report } = this;
    BackupPass.prototype.run = function () {
      if ([...livePasses.values()].some((process) => process?.isAlive)) {
        report(1, 'Two passes are live');
      }
      livePasses.set(this, phone.process);
      return run.call(this).finally(() => livePasses.delete(this));
    };
    BackupPass.prototype.abort = function () {
      livePasses.delete(this);
      abort.call(this);
    };
    return () => Object.assign(BackupPass.prototype, { run, abort });
  }

  /** The override belongs to the active run, or to the run that it starts. */
  recordOverride(override: Override): void {
    const run = getActiveRun(this.phone);
    if (run) this.grantOverride(override, run.id);
    else this.pendingOverride = override;
  }

  recordKill(): void {
    this.killedAt = this.phone.clock.elapsedMs;
  }

  checkRunsWrite(next: Runs): void {
    const previous = getRuns(this.phone).activeRun;
    if (previous && next.activeRun?.id !== previous.id && next.lastRun?.id !== previous.id) {
      this.report(1, 'An active run was replaced without ending');
    }
    if (this.pendingOverride && next.activeRun) {
      this.grantOverride(this.pendingOverride, next.activeRun.id);
    }
    this.pendingOverride = null;
  }

  checkRequestStart({ kind }: FakeRequest): void {
    if (!UPLOAD_KINDS.includes(kind)) return;
    const run = getActiveRun(this.phone);
    if (!run) return this.report(1, `A ${kind} request started without an active run`);
    if (!this.isNetworkAllowed()) {
      this.report(2, `A ${kind} request started on ${this.phone.network.name}`);
    }
    const needsCharger =
      run.trigger === 'scheduled' &&
      this.getSettings().chargingOnly &&
      this.chargerOverrideRunId !== run.id;
    if (needsCharger && !this.phone.isPluggedIn) {
      this.report(2, `A ${kind} request started unplugged`);
    }
  }

  /** Called after every action and timer. */
  checkState(): void {
    const { clock, network, notifications } = this.phone;
    this.pendingOverride = null;
    const isUploading = [...network.transfers].some(({ request }) =>
      UPLOAD_KINDS.includes(request.kind),
    );
    if (this.disallowedSince !== null && clock.elapsedMs - this.disallowedSince > 5 * SECOND_MS) {
      this.report(2, `An upload stayed in flight for more than 5 s on ${network.name}`);
    }
    this.disallowedSince =
      isUploading && !this.isNetworkAllowed() ? (this.disallowedSince ?? clock.elapsedMs) : null;

    const mayBeExpiring =
      clock.elapsedMs - this.killedAt <= NOTIFICATION_EXPIRY_MS && !this.phone.process;
    const isShown = notifications.progress !== null || notifications.isServiceRunning;
    if (isShown && !mayBeExpiring && !(this.phone.process && getActiveRun(this.phone))) {
      this.report(6, 'The progress notification outlived its run or process');
    }
    if (notifications.updateIntervalsMs.splice(0).some((intervalMs) => intervalMs < SECOND_MS)) {
      this.report(6, 'The progress notification was updated twice in a second');
    }
  }

  private grantOverride(override: Override, runId: string): void {
    if (override === 'charger') this.chargerOverrideRunId = runId;
    else this.mobileDataPermission = { runId, grantedAt: this.phone.clock.now() };
  }

  private isNetworkAllowed(): boolean {
    const { clock, network } = this.phone;
    if (network.name === 'wifi' || network.name === 'ethernet' || !this.getSettings().wifiOnly) {
      return true;
    }
    const permission = this.mobileDataPermission;
    return (
      permission?.runId === getActiveRun(this.phone)?.id &&
      clock.now() - (permission?.grantedAt ?? 0) < 6 * HOUR_MS
    );
  }

  private getSettings(): Settings {
    const text = this.phone.stores.getInstance('config').get('settings');
    return text ? (JSON.parse(text) as Settings) : DEFAULT_SETTINGS;
  }
}
