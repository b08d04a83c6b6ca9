import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const TIMING = { duration: 150 };

/** The Material 3 switch, as a picture. `SwitchRow` is the control. */
export function Switch({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? 22 : 2, TIMING) },
      { scale: withTiming(isOn ? 1 : 0.67, TIMING) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceContainerHighest, borderColor: colors.outline };

  return (
    <View style={[styles.track, trackColors]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.outline },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 52,
    height: 32,
    borderWidth: 2,
    borderRadius: RADII.pill,
    justifyContent: 'center',
  },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
