import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { AppText } from './AppText';
import { type ChoiceProps, RadioGroup } from './RadioGroup';

/** One row of segments, or two columns on a narrow screen. The gaps between them are the dividers. */
export function SegmentedControl<T extends string>(props: ChoiceProps<T>): ReactNode {
  const { outline, secondaryContainer, surface } = useColors();
  const isNarrow = useIsNarrow();
  const borderRadius = isNarrow ? RADII.section : TOUCH_TARGET / 2;

  return (
    <RadioGroup
      {...props}
      style={[styles.frame, { backgroundColor: outline, borderColor: outline, borderRadius }]}
      getOptionStyle={(isSelected) => [
        styles.segment,
        {
          flexBasis: isNarrow ? '40%' : 0,
          backgroundColor: isSelected ? secondaryContainer : surface,
        },
      ]}
      renderLabel={(label, isSelected) => (
        <AppText
          variant="supporting"
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onSecondaryContainer' : 'onSurface'}
          isCentered
        >
          {label}
        </AppText>
      )}
    />
  );
}

const styles = StyleSheet.create({
  frame: { gap: 1, borderWidth: 1, overflow: 'hidden' },
  segment: { flexGrow: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
