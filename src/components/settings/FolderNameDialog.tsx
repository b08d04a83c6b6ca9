import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { RADII, TEXT_STYLES } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { rootFolderNameSchema } from '@/lib/settings/SettingsManager';

import { AppText } from '../ui/AppText';
import { Dialog } from '../ui/Dialog';

interface FolderNameDialogProps {
  initialName: string;
  onSave: (name: string) => void;
  onDismiss: () => void;
}

export function FolderNameDialog({
  initialName,
  onSave,
  onDismiss,
}: FolderNameDialogProps): ReactNode {
  const colors = useColors();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const [name, setName] = useState(initialName);
  const errorText = rootFolderNameSchema.safeParse(name).error?.issues[0]?.message;
  const accentColor = errorText ? 'error' : 'primary';
  const save = (): void => (errorText ? undefined : onSave(name));

  return (
    <Dialog
      title="Drive folder"
      hasInput
      // `autoFocus` does not open the keyboard inside a Modal on Android.
      onShow={() => input.current?.focus()}
      onDismiss={onDismiss}
      actions={[
        { label: 'Cancel', onPress: onDismiss },
        { label: 'Save', isDisabled: errorText !== undefined, onPress: save },
      ]}
    >
      <View style={styles.field}>
        <AppText variant="caption" weight="medium" color={accentColor}>
          Folder name
        </AppText>
        <TextInput
          ref={input}
          aria-label="Folder name"
          value={name}
          onChangeText={setName}
          onSubmitEditing={save}
          returnKeyType="done"
          autoCorrect={false}
          cursorColor={colors[accentColor]}
          style={[styles.input, { color: colors.onSurface, borderColor: colors[accentColor] }]}
        />
        <View aria-live="polite">
          <AppText variant="supporting" color={errorText ? 'error' : 'onSurfaceVariant'}>
            {errorText ?? 'The folder in Drive is renamed at the next backup.'}
          </AppText>
        </View>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 56,
    paddingHorizontal: 16,
    borderWidth: 2,
    borderRadius: RADII.small,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
