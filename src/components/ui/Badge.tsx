import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeProps): ReactNode {
  const { container, onContainer } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[container] }]}>
      <Icon name={icon} size={14} color={onContainer} />
      <AppText variant="caption" weight="medium" color={onContainer}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingVertical: 4,
    paddingLeft: 8,
    paddingRight: 10,
    borderRadius: RADII.pill,
  },
});
