import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApplication } from '@/hooks/useApplication';
import { useKeepScreenOn } from '@/hooks/useKeepScreenOn';
import type { CurrentFile, Progress } from '@/lib/backup/ProgressTracker';
import { describeBytes, getFileProgress, getPercent } from '@/lib/text/describeProgress';
import { formatDuration, formatNumber, formatSpeed } from '@/lib/text/format';
import { SECOND_MS } from '@/lib/units';

import { getFileIcon } from '../getFileIcon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Section, SectionFooter } from '../ui/Section';
import { type Stat, StatTiles } from '../ui/StatTiles';
import { PhaseSteps } from './PhaseSteps';
import { RunRing } from './RunRing';

const UNKNOWN_VALUE = '–';

export function WorkingRun({ isStopping }: { isStopping: boolean }): ReactNode {
  const progress = useStore(useApplication().coordinator.live, (live) => live.progress);
  const phase = progress?.phase ?? 'scanning';
  const totals = progress?.totals;
  useKeepScreenOn(true);

  return (
    <>
      <View style={styles.overview}>
        {totals ? (
          <RunRing tone="primary" totals={totals} />
        ) : (
          <RunRing
            tone="primary"
            value={formatNumber(progress?.filesScanned ?? 0)}
            caption="files found"
          />
        )}
        <PhaseSteps
          phase={phase}
          percent={phase === 'uploading' && totals ? getPercent(totals) : null}
        />
        <StatTiles stats={getStats(progress)} />
      </View>
      {progress?.currentFile && <CurrentFileSection file={progress.currentFile} />}
      <SectionFooter
        text={
          isStopping
            ? 'Finishing the part that’s on its way, so the next backup can carry on from there.'
            : 'You can leave the app. The backup keeps going.'
        }
      />
    </>
  );
}

function CurrentFileSection({ file }: { file: CurrentFile }): ReactNode {
  return (
    <Section title="Now uploading">
      <Row
        title={file.name}
        subtitle={`${file.sourceName} · ${describeBytes({ bytesDone: file.bytesDone, bytesTotal: file.size })}`}
        leading={<IconTile name={getFileIcon(file.name)} />}
      />
    </Section>
  );
}

function getStats(progress: Progress | null): Stat[] {
  const totals = progress?.totals;
  const speed = progress?.bytesPerSecond;
  const files = totals && getFileProgress(totals, progress.filesUnchanged);
  const remainingMs =
    totals && speed ? ((totals.bytesTotal - totals.bytesDone) / speed) * SECOND_MS : 0;
  return [
    {
      label: 'Files',
      value: files ? `${formatNumber(files.done)} / ${formatNumber(files.total)}` : UNKNOWN_VALUE,
    },
    { label: 'Speed', value: speed ? formatSpeed(speed) : UNKNOWN_VALUE },
    { label: 'Left', value: remainingMs > 0 ? formatDuration(remainingMs) : UNKNOWN_VALUE },
  ];
}

const styles = StyleSheet.create({
  overview: { gap: 24, paddingTop: 16, paddingBottom: 8 },
});
