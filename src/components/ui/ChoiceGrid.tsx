import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { type ChoiceProps, RadioGroup } from './RadioGroup';

/** A radio group of pills in `columnCount` columns. */
export function ChoiceGrid({
  columnCount,
  ...props
}: ChoiceProps<number> & { columnCount: number }): ReactNode {
  const colors = useColors();
  // Rounded down, so that a row never exceeds 100% and wraps early.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;

  return (
    <RadioGroup
      {...props}
      getOptionStyle={() => [styles.cell, { width }]}
      renderLabel={(label, isSelected) => (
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
            {label}
          </AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: TOUCH_TARGET + 2, padding: 4, borderRadius: RADII.pill },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: RADII.pill },
});
