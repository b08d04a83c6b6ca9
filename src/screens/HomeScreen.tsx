import { type ReactNode, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ActivitySection } from '@/components/home/ActivitySection';
import { HintCard } from '@/components/home/HintCard';
import { SourceRow } from '@/components/home/SourceRow';
import { StatusCard } from '@/components/home/StatusCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconLabel } from '@/components/ui/IconLabel';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAddFolder } from '@/hooks/useAddFolder';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNotificationNavigation } from '@/hooks/useNotificationNavigation';
import { useOnAppOpen } from '@/hooks/useOnAppOpen';
import { useRunHaptics } from '@/hooks/useRunHaptics';
import { maskEmail } from '@/lib/auth/maskEmail';

export function HomeScreen(): ReactNode {
  const { sources: sourceManager, storage } = useApplication();
  const navigation = useAppNavigation();
  const { sources } = useStore(storage.sources.state);
  const { email, rootFolderName } = useStore(storage.account.state);
  const addFolder = useAddFolder();
  useOnAppOpen(useCallback(() => sourceManager.refreshAvailability(), [sourceManager]));
  useNotificationNavigation();
  useRunHaptics();

  return (
    <Screen
      title="Foldkeep"
      headerAction={
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <StatusCard />
      <IconLabel
        icon="cloud"
        text={email ? `${rootFolderName} · ${maskEmail(email)}` : rootFolderName}
        style={styles.account}
      />
      {sources.length === 0 ? (
        <Section title="How it works">
          <Row
            icon="folder-open"
            title="Pick folders"
            subtitle="Camera, documents, recordings or any other"
          />
          <Row
            icon="backup"
            title="Foldkeep copies them to Drive"
            subtitle="After the first time, only what’s new or changed"
          />
          <Row
            icon="verified-user"
            title="Your copies stay"
            subtitle="Deleting a file here never deletes it in Drive"
          />
        </Section>
      ) : (
        <>
          <HintCard />
          <Section
            title="Folders"
            action={<Button variant="text" icon="add" label="Add folder" onPress={addFolder.run} />}
          >
            {sources.map((source) => (
              <SourceRow key={source.id} source={source} />
            ))}
          </Section>
          <ActivitySection />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: { justifyContent: 'center', marginTop: 16 },
});
