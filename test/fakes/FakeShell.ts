import type { HapticEffect, Shell } from '@/lib/services/Shell';

export class FakeShell implements Shell {
  readonly appVersion = '1.0.0';
  is24HourClock = false;
  isScreenKeptOn = false;
  isSharingBroken = false;
  readonly sharedFiles: { fileName: string; text: string }[] = [];
  readonly openedUrls: string[] = [];
  readonly haptics: HapticEffect[] = [];

  uses24HourClock(): boolean {
    return this.is24HourClock;
  }

  async shareTextFile(fileName: string, text: string): Promise<void> {
    if (this.isSharingBroken) throw new Error('No activity handles the share intent');
    this.sharedFiles.push({ fileName, text });
  }

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  async playHaptic(effect: HapticEffect): Promise<void> {
    this.haptics.push(effect);
  }

  async setKeepScreenOn(isOn: boolean): Promise<void> {
    this.isScreenKeptOn = isOn;
  }
}
