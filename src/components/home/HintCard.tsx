import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHint } from '@/hooks/useHint';
import type { Hint } from '@/lib/storage/configSchemas';

import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Notice } from '../ui/Notice';

const CONTENT_BY_HINT: Record<
  Hint,
  { icon: IconName; title: string; text: string; actionLabel: string }
> = {
  notifications: {
    icon: 'notifications-off',
    title: 'Notifications are off',
    text: 'Backups still run, but Foldkeep can’t show progress or tell you when one fails.',
    actionLabel: 'Turn on',
  },
  mediaLocation: {
    icon: 'location-off',
    title: 'Photo locations are left out',
    text: 'Allow access to photos and videos to keep their location in the backup.',
    actionLabel: 'Allow',
  },
  batteryOptimization: {
    icon: 'battery-alert',
    title: 'Android may delay backups',
    text: 'Find Foldkeep under “All apps” and turn off battery optimization for it.',
    actionLabel: 'Open settings',
  },
  hibernation: {
    icon: 'bedtime',
    title: 'Android may pause Foldkeep',
    text: 'Backups stop after a few months unless you turn off “Pause app activity if unused”.',
    actionLabel: 'Open app info',
  },
};

export function HintCard(): ReactNode {
  const current = useHint();
  if (!current) return null;
  const { actionLabel, ...content } = CONTENT_BY_HINT[current.hint];

  return (
    <View style={styles.hint}>
      <Notice tone="neutral" {...content}>
        <Button variant="text" label="Dismiss" onPress={current.dismiss} />
        <Button variant="text" label={actionLabel} onPress={current.open} />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: 16 },
});
