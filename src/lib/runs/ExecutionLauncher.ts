import type { ActiveRun } from '@/lib/storage/runSchemas';
import { hasElapsed } from '@/lib/time/hasElapsed';
import { MINUTE_MS } from '@/lib/units';

import { Execution } from './Execution';
import type { ExecutionContext } from './PassRunner';

const SERVICE_RETRY_INTERVAL_MS = MINUTE_MS;

/** Creates the one live execution, and decides between the foreground service and the task. */
export class ExecutionLauncher {
  private lastExecution: Execution | null = null;
  private serviceRefusedAt: number | null = null;

  constructor(private readonly context: ExecutionContext) {}

  get execution(): Execution | null {
    return this.lastExecution?.isEnded ? null : this.lastExecution;
  }

  /** Gives `run` an execution if one can start, and moves it to the service while the app is open. */
  hostRun(run: ActiveRun, isBackgroundTask: boolean): void {
    const mayStartService = run.waitReason !== 'unplugged' && this.canRequestService();
    const mayUseTask = isBackgroundTask && run.waitReason === null;

    if (!this.execution && (mayStartService || mayUseTask)) {
      this.lastExecution = new Execution(this.context, run.id, mayUseTask);
    }
    if (mayStartService && this.execution?.needsService) {
      void this.context.storage.log.catchError(
        'Starting the service',
        this.moveToService(this.execution),
      );
    }
  }

  recordServiceRefusal(): void {
    this.serviceRefusedAt = this.context.services.clock.now();
  }

  clearServiceRefusal(): void {
    this.serviceRefusedAt = null;
  }

  private canRequestService(): boolean {
    const { clock, visibility } = this.context.services;
    if (!visibility.isOpen()) return false;
    return (
      this.serviceRefusedAt === null ||
      hasElapsed(this.serviceRefusedAt, SERVICE_RETRY_INTERVAL_MS, clock.now())
    );
  }

  private async moveToService(execution: Execution): Promise<void> {
    if (await execution.moveToService()) await this.context.evaluate();
    else this.recordServiceRefusal();
  }
}
