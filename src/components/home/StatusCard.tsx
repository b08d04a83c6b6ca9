import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RADII, TONES } from '@/constants/theme';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBackUpNow } from '@/hooks/useBackUpNow';
import { useColors } from '@/hooks/useColors';
import { useHomeStatus } from '@/hooks/useHomeStatus';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useStatusAction } from '@/hooks/useStatusAction';
import type { Status } from '@/lib/status/runStatus';
import { describeWork, getPercent } from '@/lib/text/describeProgress';

import { STATUS_APPEARANCE } from '../statusAppearance';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { Touchable } from '../ui/Touchable';

/** Answers whether the files are safe, what is happening, and what to do about it. */
export function StatusCard(): ReactNode {
  const colors = useColors();
  const navigation = useAppNavigation();
  const { status, isRunActive, canBackUp } = useHomeStatus();
  const backUpNow = useBackUpNow();
  const action = useStatusAction(status.action ?? (isRunActive ? 'viewProgress' : null));
  const { tone } = STATUS_APPEARANCE[status.kind];
  // Details only explain a result, so backing up again comes first.
  const isActionPrimary = action !== null && (status.action !== 'seeDetails' || !canBackUp);

  return (
    <View style={[styles.card, { backgroundColor: colors[TONES[tone].container] }]}>
      {isRunActive ? (
        <Touchable onPress={() => navigation.navigate('RunProgress')}>
          <StatusSummary status={status} />
        </Touchable>
      ) : (
        <StatusSummary status={status} />
      )}
      <View style={[styles.actions, action && styles.twoActions]}>
        {isActionPrimary && <Button tone={tone} {...action} />}
        <Button
          label="Back up now"
          icon={isActionPrimary ? undefined : 'backup'}
          variant={isActionPrimary ? 'text' : 'filled'}
          tone={tone}
          isDisabled={!canBackUp}
          onPress={backUpNow.run}
        />
        {action && !isActionPrimary && <Button variant="text" tone={tone} {...action} />}
      </View>
    </View>
  );
}

function StatusSummary({ status }: { status: Status }): ReactNode {
  const isNarrow = useIsNarrow();
  const { icon, tone } = STATUS_APPEARANCE[status.kind];
  const color = TONES[tone].onContainer;

  return (
    <View style={[styles.summary, isNarrow && styles.stacked]}>
      <IconTile name={icon} tone={tone} variant="card" />
      <View style={isNarrow ? styles.stackedText : styles.text}>
        <View aria-live="polite">
          <AppText role="heading" variant="title" weight="medium" color={color}>
            {status.headline}
          </AppText>
        </View>
        {status.detail !== '' && (
          <AppText variant="supporting" color={color}>
            {status.detail}
          </AppText>
        )}
        {status.kind === 'running' && <LiveProgress />}
      </View>
    </View>
  );
}

/** The only part of Home that re-renders with each progress update. */
function LiveProgress(): ReactNode {
  const { coordinator, storage } = useApplication();
  const run = useStore(storage.runs.state, (runs) => runs.activeRun);
  const progress = useStore(coordinator.live, (live) => live.progress);
  if (!run) return null;

  return (
    <View style={styles.progress}>
      <AppText variant="supporting" color="onPrimaryContainer" isTabular>
        {describeWork(run, progress)}
      </AppText>
      <ProgressBar
        label="Backup progress"
        percent={progress?.totals ? getPercent(progress.totals) : null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 20 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: 12 },
  text: { flex: 1, gap: 2 },
  stackedText: { alignSelf: 'stretch', gap: 2 },
  progress: { gap: 8 },
  actions: { paddingHorizontal: 20, paddingBottom: 20, gap: 4 },
  twoActions: { paddingBottom: 8 },
});
