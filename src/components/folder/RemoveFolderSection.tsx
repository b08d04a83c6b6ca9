import type { ReactNode } from 'react';

import { useAction } from '@/hooks/useAction';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { requestConfirmation } from '@/hooks/useConfirmation';
import type { BackupSource } from '@/lib/storage/configSchemas';

import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function RemoveFolderSection({ source }: { source: BackupSource }): ReactNode {
  const { sources, storage } = useApplication();
  const navigation = useAppNavigation();

  const remove = useAction('Couldn’t remove the folder', async () => {
    const isInRun = source.enabled && storage.runs.get().activeRun !== null;
    const effect = isInRun
      ? 'A backup is running. This folder’s uploads stop now.'
      : 'Foldkeep stops backing it up.';
    const isConfirmed = await requestConfirmation({
      title: `Remove “${source.displayName}”?`,
      message: `${effect} Files on your phone and in Drive stay where they are.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await sources.removeSource(source);
  });

  return (
    <Section>
      <Row
        icon="delete"
        title="Remove folder"
        subtitle="Files already in Drive stay there"
        isDestructive
        onPress={remove.run}
      />
    </Section>
  );
}
