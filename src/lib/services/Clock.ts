export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the epoch. The user can move this value in either direction. */
  now(): number;
  /** Local time minus UTC at `timestamp`, in the phone's current time zone. */
  getUtcOffsetMs(timestamp: number): number;
  /** Android suspends timers in the background, so `callback` can run late or never. */
  setTimer(delayMs: number, callback: () => void): CancelTimer;
}
