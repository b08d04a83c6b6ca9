import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  type ColorName,
  DISABLED_OPACITY,
  RADII,
  type Tone,
  TONES,
  TOUCH_TARGET,
  withOpacity,
} from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  tone?: Tone;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { main, onMain } = TONES[tone];
  const enabledColor = variant === 'filled' ? onMain : main;
  const contentColor: ColorName = isDisabled ? 'onSurface' : enabledColor;
  const disabledFill = withOpacity(colors.onSurface, 0.12);
  const variantStyles = {
    filled: { backgroundColor: isDisabled ? disabledFill : colors[main] },
    outlined: { borderWidth: 1, borderColor: isDisabled ? disabledFill : colors.outline },
    text: styles.text,
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      rippleColor={contentColor}
      style={[styles.button, variantStyles[variant], style]}
    >
      <View style={[styles.content, isDisabled && styles.disabled]}>
        {isLoading && <ActivityIndicator color={colors[contentColor]} />}
        {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
        <AppText weight="medium" color={contentColor} isCentered style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  text: { paddingHorizontal: 12 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
