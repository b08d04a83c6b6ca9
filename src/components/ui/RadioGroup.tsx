import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from './Touchable';

export interface ChoiceProps<T> {
  label: string;
  options: { value: T; label: string; accessibilityLabel?: string }[];
  value: T;
  onChange: (value: T) => void;
}

interface RadioGroupProps<T> extends ChoiceProps<T> {
  style?: StyleProp<ViewStyle>;
  getOptionStyle: (isSelected: boolean) => StyleProp<ViewStyle>;
  renderLabel: (label: string, isSelected: boolean) => ReactNode;
}

/** The behavior of a single choice in wrapping rows. The caller supplies the look. */
export function RadioGroup<T extends string | number>(props: RadioGroupProps<T>): ReactNode {
  const { label, options, value, onChange, style, getOptionStyle, renderLabel } = props;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          aria-label={option.accessibilityLabel ?? option.label}
          onPress={() => onChange(option.value)}
          style={getOptionStyle(option.value === value)}
        >
          {renderLabel(option.label, option.value === value)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
});
