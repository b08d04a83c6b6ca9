export interface ProgressContent {
  title: string;
  body: string;
  /** 0 to 100, or null for an indeterminate bar. */
  percent: number | null;
}

export type NotificationTarget = 'home' | 'runProgress';

export interface AttentionContent {
  title: string;
  body: string;
  target: NotificationTarget;
}

export type NotificationEvent = { type: 'cancel' } | { type: 'open'; target: NotificationTarget };

/** Local notifications. The `show` methods do nothing while the permission is denied. */
export interface Notifier {
  /** Android removes the notification `timeoutMs` after the last call, also after a process kill. */
  showProgress(content: ProgressContent, timeoutMs: number): Promise<void>;
  hideProgress(): Promise<void>;
  /** Replaces the previous attention notification. */
  showAttention(content: AttentionContent): Promise<void>;
  hideAttention(): Promise<void>;
  subscribe(listener: (event: NotificationEvent) => Promise<void>): void;
  /** The target of the notification whose tap launched the Activity, if any. */
  getLaunchTarget(): Promise<NotificationTarget | null>;
}
