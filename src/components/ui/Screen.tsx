import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Keeps lines readable on a tablet or in landscape. */
const MAX_CONTENT_WIDTH = 640;

interface ScreenProps {
  title?: string;
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls by itself. */
  hasList?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  headerAction,
  footer,
  hasList,
  children,
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.surface }]}>
      <View style={styles.column}>
        {title !== undefined && (
          <View style={styles.header}>
            {onBack && (
              <IconButton icon="arrow-back" label="Back" color="onSurface" onPress={onBack} />
            )}
            <AppText
              role="heading"
              variant="title"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={[styles.fill, onBack ? styles.titleAfterButton : styles.title]}
            >
              {title}
            </AppText>
            {headerAction}
          </View>
        )}
        {hasList ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

export const LIST_CONTENT_STYLE = { paddingHorizontal: PAGE_MARGIN, paddingBottom: 24 };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: 64, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  title: { marginHorizontal: PAGE_MARGIN },
  titleAfterButton: { marginLeft: 8, marginRight: 12 },
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1 },
  footer: { padding: PAGE_MARGIN, paddingTop: 8, gap: 8 },
});
