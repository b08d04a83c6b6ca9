import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Switch } from './Switch';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  icon?: IconName;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  /** Moves below the title on a narrow screen. */
  value?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({
  title,
  subtitle,
  subtitleColor = 'onSurfaceVariant',
  icon,
  leading,
  value,
  trailing,
  isDestructive,
}: RowContentProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View style={styles.row}>
      {leading ??
        (icon && <Icon name={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />)}
      <View style={styles.text}>
        <AppText color={isDestructive ? 'error' : 'onSurface'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="supporting" color={subtitleColor} isTabular>
            {subtitle}
          </AppText>
        )}
        {isNarrow && value && <View style={styles.stackedValue}>{value}</View>}
      </View>
      {!isNarrow && value}
      {trailing}
    </View>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  hasChevron?: boolean;
}

export function Row({ onPress, hasChevron, ...props }: RowProps): ReactNode {
  const content = (
    <RowContent trailing={hasChevron && <Icon name="chevron-right" color="outline" />} {...props} />
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <RowContent {...props} trailing={<Switch isOn={isOn} />} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  stackedValue: { marginTop: 4, alignItems: 'flex-start' },
});
