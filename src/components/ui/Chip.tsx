import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const HEIGHT = 32;

interface ChipProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  const frameColors = isSelected
    ? { backgroundColor: colors.secondaryContainer, borderColor: colors.secondaryContainer }
    : { borderColor: colors.outlineVariant };
  const contentColor = isSelected ? 'onSecondaryContainer' : 'onSurfaceVariant';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, frameColors]}>
        {isSelected && <Icon name="check" size={18} color={contentColor} />}
        <AppText variant="supporting" weight="medium" color={contentColor}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: (TOUCH_TARGET - HEIGHT) / 2, borderRadius: RADII.small },
  chip: {
    minHeight: HEIGHT,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.small,
  },
});
