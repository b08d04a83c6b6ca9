import { type ReactNode, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { useAction, useSave } from '@/hooks/useAction';
import { useApplication } from '@/hooks/useApplication';
import { useColors } from '@/hooks/useColors';
import { requestConfirmation } from '@/hooks/useConfirmation';
import { maskEmail } from '@/lib/auth/maskEmail';

import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { FolderNameDialog } from './FolderNameDialog';

export function DriveSection(): ReactNode {
  const { accounts, settings, storage } = useApplication();
  const colors = useColors();
  const { email, rootFolderName } = useStore(storage.account.state);
  const [isEditingName, setIsEditingName] = useState(false);
  const [isRevoking, setIsRevoking] = useState(false);
  const save = useSave();

  const signOut = useAction('Couldn’t sign out', async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message:
        'Backups stop until you sign in again. Your folders and settings stay on this phone.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await accounts.signOut();
  });

  const disconnect = useAction('Couldn’t disconnect', async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Disconnect from Google Drive?',
      message:
        'Foldkeep loses access on all your devices, and its folder list, settings and log are cleared from this phone. Files in Drive stay.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsRevoking(true);
    const result = await accounts.disconnect().finally(() => setIsRevoking(false));
    if (result === 'disconnected') return;

    const shouldClear = await requestConfirmation({
      title: 'Couldn’t reach Google',
      message:
        'Access wasn’t revoked. You can clear Foldkeep’s data on this phone anyway, and remove its access later in your Google account.',
      confirmLabel: 'Clear anyway',
      isDestructive: true,
    });
    if (shouldClear) await accounts.clearLocalData();
  });

  function saveName(name: string): void {
    save(() => {
      settings.setRootFolderName(name);
      setIsEditingName(false);
    });
  }

  return (
    <>
      <Section title="Google Drive">
        <Row
          icon="folder"
          title="Drive folder"
          subtitle={rootFolderName}
          hasChevron
          onPress={() => setIsEditingName(true)}
        />
        <Row
          icon="logout"
          title="Sign out"
          subtitle={email ? maskEmail(email) : undefined}
          onPress={signOut.run}
        />
        <Row
          icon="link-off"
          title="Disconnect"
          isDestructive
          trailing={isRevoking && <ActivityIndicator color={colors.error} />}
          onPress={disconnect.run}
        />
      </Section>
      {isEditingName && (
        <FolderNameDialog
          initialName={rootFolderName}
          onSave={saveName}
          onDismiss={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}
