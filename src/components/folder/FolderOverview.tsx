import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSave } from '@/hooks/useAction';
import { useAddFolder } from '@/hooks/useAddFolder';
import { useApplication } from '@/hooks/useApplication';
import { describeLocation } from '@/lib/sources/describeLocation';
import type { BackupSource } from '@/lib/storage/configSchemas';
import { UNAVAILABLE_LABEL } from '@/lib/text/describeRun';

import { CountTiles } from '../CountTiles';
import { Button } from '../ui/Button';
import { IconLabel } from '../ui/IconLabel';
import { Notice } from '../ui/Notice';
import { Row, SwitchRow } from '../ui/Row';
import { Section, SectionHeader } from '../ui/Section';

export function FolderOverview({ source }: { source: BackupSource }): ReactNode {
  const { sources } = useApplication();
  const addFolder = useAddFolder();
  const save = useSave();

  return (
    <>
      <IconLabel icon="smartphone" text={describeLocation(source)} />
      {!source.isAvailable && (
        <View style={styles.notice}>
          <Notice
            icon="folder-off"
            tone="error"
            title={UNAVAILABLE_LABEL}
            text="Pick it again to restore access. If it was moved or renamed, add it as a new folder and remove this one."
          >
            <Button variant="text" tone="error" label="Add it again" onPress={addFolder.run} />
          </Notice>
        </View>
      )}
      <Section>
        <SwitchRow
          title="Back up this folder"
          subtitle={source.enabled ? undefined : 'New and changed files aren’t backed up'}
          isOn={source.enabled}
          onChange={(isOn) => save(() => sources.setEnabled(source.id, isOn))}
        />
      </Section>
      {source.lastCounts ? (
        <>
          <SectionHeader title="Last backup" />
          <CountTiles counts={source.lastCounts} />
        </>
      ) : (
        <Section title="Last backup">
          <Row
            icon="history"
            title="Not scanned yet"
            subtitle="Counts appear after the first backup"
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 16 },
});
