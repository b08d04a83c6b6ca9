import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { BackupSource } from '@/lib/storage/configSchemas';
import { UNAVAILABLE_LABEL } from '@/lib/text/describeRun';
import { formatCount } from '@/lib/text/format';

import { Badge, type BadgeProps } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

const BADGES: Record<BackupSource['lastRunStatus'] | 'active' | 'disabled', BadgeProps> = {
  active: { label: 'In progress', icon: 'sync', tone: 'primary' },
  ok: { label: 'Backed up', icon: 'check', tone: 'success' },
  partial: { label: 'Incomplete', icon: 'priority-high', tone: 'warning' },
  failed: { label: 'Failed', icon: 'close', tone: 'error' },
  none: { label: 'No backup yet', icon: 'schedule', tone: 'neutral' },
  disabled: { label: 'Off', icon: 'pause', tone: 'neutral' },
};

export function SourceRow({ source }: { source: BackupSource }): ReactNode {
  const { storage } = useApplication();
  const navigation = useAppNavigation();
  const activeFileCount = useStore(
    storage.runs.state,
    (runs) => runs.activeRun?.countsBySourceId[source.id]?.filesTotal,
  );
  const isInRun = activeFileCount !== undefined;
  const runStatus = isInRun ? 'active' : source.lastRunStatus;
  const fileCount = activeFileCount ?? source.lastCounts?.filesTotal;
  const openDetail = (): void => navigation.navigate('FolderDetail', { sourceId: source.id });

  if (!source.isAvailable) {
    return (
      <Row
        title={source.displayName}
        subtitle={UNAVAILABLE_LABEL}
        subtitleColor="error"
        leading={<IconTile name="folder-off" tone="error" />}
        hasChevron
        onPress={openDetail}
      />
    );
  }
  return (
    <Row
      title={source.displayName}
      subtitle={fileCount === undefined ? 'Not scanned yet' : formatCount(fileCount, 'file')}
      leading={<IconTile name="folder" tone={source.enabled ? 'primary' : 'neutral'} />}
      value={<Badge {...BADGES[source.enabled ? runStatus : 'disabled']} />}
      onPress={openDetail}
    />
  );
}
