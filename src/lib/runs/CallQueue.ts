import type { Log } from '@/lib/diagnostics/Log';

/** Makes calls to Android one at a time, in order, and logs a failure under `operationName`. */
export class CallQueue {
  private lastCall = Promise.resolve();

  constructor(
    private readonly log: Log,
    private readonly operationName: string,
  ) {}

  /** Resolves when `call` has settled. */
  enqueue(call: () => Promise<void>): Promise<void> {
    this.lastCall = this.log.catchError(this.operationName, this.lastCall.then(call));
    return this.lastCall;
  }

  /** Resolves when every call enqueued so far has settled. */
  flush(): Promise<void> {
    return this.lastCall;
  }
}
