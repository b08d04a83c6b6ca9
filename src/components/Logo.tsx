import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH } from '@/constants/logo';
import { RADII } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

export function Logo(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.primary }]}>
      <Svg width={56} height={56} viewBox="0 0 24 24">
        <Path d={LOGO_PATH} fill={colors.onPrimary} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 88,
    height: 88,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
