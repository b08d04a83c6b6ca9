import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import type { HapticEffect, Shell } from '@/lib/services/Shell';

const KEEP_AWAKE_TAG = 'run-progress';

/** Effects that every supported Android version has. */
const HAPTICS_BY_EFFECT: Record<HapticEffect, AndroidHaptics> = {
  start: AndroidHaptics.Virtual_Key,
  success: AndroidHaptics.Context_Click,
  warning: AndroidHaptics.Long_Press,
};

export const shell: Shell = {
  appVersion: Constants.expoConfig?.version ?? '',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,

  async shareTextFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/plain' });
  },

  openUrl: (url) => Linking.openURL(url),
  playHaptic: (effect) => performAndroidHapticsAsync(HAPTICS_BY_EFFECT[effect]),
  setKeepScreenOn: (isOn) =>
    isOn ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
};
