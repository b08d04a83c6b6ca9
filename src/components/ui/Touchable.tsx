import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type ColorName, withOpacity } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

const RIPPLE_OPACITY = 0.14;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  rippleColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. A foreground ripple with clipping follows the rounded corners. */
export function Touchable({
  onPress,
  rippleColor = 'onSurface',
  style,
  ...props
}: TouchableProps): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      android_ripple={{ color: withOpacity(colors[rippleColor], RIPPLE_OPACITY), foreground: true }}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.85 },
});
