import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<T> {
  label: string;
  options: { value: T; label: string; accessibilityLabel?: string }[];
  value: T;
  onChange: (value: T) => void;
}

/** A radio group of pills in `columnCount` columns. */
export function ChoiceGrid({
  label,
  options,
  value,
  onChange,
  columnCount,
}: ChoiceProps<number> & { columnCount: number }): ReactNode {
  const colors = useColors();
  // Rounded down, so that a row never exceeds 100% and wraps early.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.cell, { width }]}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isSelected ? colors.primary : colors.surfaceContainer },
              ]}
            >
              <AppText
                variant="supporting"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'onPrimary' : 'onSurface'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { minHeight: TOUCH_TARGET + 2, padding: 4, borderRadius: RADII.pill },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.pill },
});
