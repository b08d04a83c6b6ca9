export type HapticEffect = 'start' | 'success' | 'warning';

/** The parts of the operating system that only the screens use. */
export interface Shell {
  readonly appVersion: string;
  uses24HourClock(): boolean;
  /** Writes `text` to a file named `fileName` and opens the share sheet. */
  shareTextFile(fileName: string, text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  playHaptic(effect: HapticEffect): Promise<void>;
  setKeepScreenOn(isOn: boolean): Promise<void>;
}
