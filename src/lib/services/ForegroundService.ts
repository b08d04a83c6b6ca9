import type { ProgressContent } from './Notifier';

/** Keeps the process running after the user leaves the app. Calls must not overlap. */
export interface ForegroundService {
  /** Shows the progress notification. Rejects when Android refuses the service. */
  start(content: ProgressContent): Promise<void>;
  update(content: ProgressContent): Promise<void>;
  stop(): Promise<void>;
  /** `listener` is called when Android ends the service at its daily time limit. */
  subscribeToTimeout(listener: () => void): void;
  acquireWakeLock(timeoutMs: number): void;
  releaseWakeLock(): void;
}
