import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconLabelProps {
  icon: IconName;
  text: string;
  style?: StyleProp<ViewStyle>;
}

export function IconLabel({ icon, text, style }: IconLabelProps): ReactNode {
  return (
    <View style={[styles.label, style]}>
      <Icon name={icon} size={18} />
      <AppText variant="supporting" color="onSurfaceVariant" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 4 },
  text: { flexShrink: 1 },
});
