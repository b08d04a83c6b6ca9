import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { AppText } from './AppText';
import type { ChoiceProps } from './ChoiceGrid';
import { Touchable } from './Touchable';

/** One row of segments, or two columns on a narrow screen. The gaps between them are the dividers. */
export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const frame = {
    backgroundColor: colors.outline,
    borderColor: colors.outline,
    borderRadius: isNarrow ? RADII.section : TOUCH_TARGET / 2,
  };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, frame]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              {
                flexBasis: isNarrow ? '40%' : 0,
                backgroundColor: isSelected ? colors.secondaryContainer : colors.surface,
              },
            ]}
          >
            <AppText
              variant="supporting"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'onSecondaryContainer' : 'onSurface'}
              isCentered
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, borderWidth: 1, overflow: 'hidden' },
  segment: { flexGrow: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
