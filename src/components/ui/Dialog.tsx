import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, withOpacity } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

interface DialogProps {
  title: string;
  actions: ButtonProps[];
  /** Called for the system back button and, unless `hasInput` is set, for a tap outside. */
  onDismiss: () => void;
  /** Places the dialog at the top, clear of the keyboard, and protects typed text from a stray tap. */
  hasInput?: boolean;
  onShow?: () => void;
  children: ReactNode;
}

export function Dialog({
  title,
  actions,
  onDismiss,
  hasInput,
  onShow,
  children,
}: DialogProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const margins = {
    marginTop: insets.top + (hasInput ? 56 : 24),
    marginBottom: insets.bottom + 24,
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: withOpacity(colors.scrim, 0.4) },
          !hasInput && styles.centered,
        ]}
      >
        {!hasInput && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onDismiss}
          />
        )}
        <View style={[styles.dialog, margins, { backgroundColor: colors.surfaceContainerHigh }]}>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" {...action} />
            ))}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', paddingHorizontal: 24 },
  centered: { justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  content: { padding: 24, paddingBottom: 8, gap: 16 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
    padding: 16,
    paddingTop: 8,
  },
});
