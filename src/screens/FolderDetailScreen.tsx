import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FolderOverview } from '@/components/folder/FolderOverview';
import { RemoveFolderSection } from '@/components/folder/RemoveFolderSection';
import { SubfolderRow } from '@/components/folder/SubfolderRow';
import { AppText } from '@/components/ui/AppText';
import { LIST_CONTENT_STYLE, Screen } from '@/components/ui/Screen';
import { SectionHeader, SectionItem } from '@/components/ui/Section';
import { useSave } from '@/hooks/useAction';
import { useApplication } from '@/hooks/useApplication';
import type { RootStackParams } from '@/hooks/useAppNavigation';
import { useSubfolderTree } from '@/hooks/useSubfolderTree';
import type { BackupSource } from '@/lib/storage/configSchemas';

/** Below a longer list, "Remove folder" would be out of reach, so it moves above. */
const MAX_ROWS_ABOVE_REMOVE = 20;

export function FolderDetailScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, 'FolderDetail'>): ReactNode {
  const { storage } = useApplication();
  // Undefined while the screen of a removed source slides out.
  const source = useStore(storage.sources.state, ({ sources }) =>
    sources.find(({ id }) => id === route.params.sourceId),
  );

  return (
    <Screen title={source?.displayName ?? ''} onBack={navigation.goBack} hasList>
      {source && <FolderContent source={source} />}
    </Screen>
  );
}

function FolderContent({ source }: { source: BackupSource }): ReactNode {
  const { sources } = useApplication();
  const tree = useSubfolderTree(source);
  const save = useSave();
  const rows = source.isAvailable ? tree.rows : [];

  const isListLong = rows.filter((row) => row.depth === 0).length > MAX_ROWS_ABOVE_REMOVE;
  const removeSection = <RemoveFolderSection source={source} />;

  const columnLabel = rows[0]?.type === 'subfolder' && (
    <AppText variant="supporting" color="onSurfaceVariant" style={styles.columnLabel}>
      Exclude
    </AppText>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={
        <>
          <FolderOverview source={source} />
          {isListLong && removeSection}
          {source.isAvailable && <SectionHeader title="Subfolders" action={columnLabel} />}
        </>
      }
      renderItem={({ item, index }) => (
        <SectionItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <SubfolderRow
            row={item}
            tree={tree}
            onExclude={(path, isExcluded) =>
              save(() => sources.setExcluded(source.id, path, isExcluded))
            }
          />
        </SectionItem>
      )}
      ListFooterComponent={isListLong ? null : removeSection}
    />
  );
}

const styles = StyleSheet.create({
  columnLabel: { marginRight: 8 },
});
