import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  row: { size: 40, iconSize: 22, radius: RADII.icon },
  card: { size: 56, iconSize: 30, radius: RADII.pill },
  hero: { size: 104, iconSize: 52, radius: RADII.pill },
};

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  /** `card` is filled with the main color, to stand out from a tonal container. */
  variant?: keyof typeof VARIANTS;
}

export function IconTile({ name, tone = 'primary', variant = 'row' }: IconTileProps): ReactNode {
  const colors = useColors();
  const { size, iconSize, radius } = VARIANTS[variant];
  const { main, onMain, container, onContainer } = TONES[tone];
  const isFilled = variant === 'card';
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: radius,
          backgroundColor: colors[isFilled ? main : container],
        },
      ]}
    >
      <Icon name={name} size={iconSize} color={isFilled ? onMain : onContainer} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
