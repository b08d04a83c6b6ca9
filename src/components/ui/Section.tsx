import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  action?: ReactNode;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, action, footer, children }: SectionProps): ReactNode {
  const items = Children.toArray(children);
  return (
    <View style={title === undefined && styles.untitled}>
      {title !== undefined && <SectionHeader title={title} action={action} />}
      {Children.map(items, (item, index) => (
        <SectionItem isFirst={index === 0} isLast={index === items.length - 1}>
          {item}
        </SectionItem>
      ))}
      {footer !== undefined && <SectionFooter text={footer} />}
    </View>
  );
}

export function SectionHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" weight="medium" color="onSurfaceVariant">
        {title}
      </AppText>
      {action}
    </View>
  );
}

export function SectionFooter({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="supporting" color="onSurfaceVariant" style={styles.footer}>
      {text}
    </AppText>
  );
}

interface SectionItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Draws its own part of the outline, so that a virtualized list looks like one section. */
export function SectionItem({ isFirst, isLast, children }: SectionItemProps): ReactNode {
  const { outlineVariant } = useColors();
  return (
    <View
      style={[
        styles.item,
        { borderColor: outlineVariant },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <View style={[styles.divider, { backgroundColor: outlineVariant }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  untitled: { marginTop: 16 },
  header: {
    minHeight: TOUCH_TARGET,
    marginTop: 8,
    paddingLeft: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  footer: { marginTop: 8, marginHorizontal: 4 },
  item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.section,
    borderTopRightRadius: RADII.section,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.section,
    borderBottomRightRadius: RADII.section,
  },
  divider: { height: 1, marginLeft: 16, opacity: 0.6 },
});
