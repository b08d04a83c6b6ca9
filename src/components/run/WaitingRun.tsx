import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import { NETWORK_WAIT_TIMEOUT_MS } from '@/lib/runs/runTransitions';
import type { Status } from '@/lib/status/runStatus';
import type { ActiveRun } from '@/lib/storage/runSchemas';
import { MINUTE_MS } from '@/lib/units';

import { CountTiles } from '../CountTiles';
import { STATUS_APPEARANCE } from '../statusAppearance';
import { Hero } from '../ui/Hero';
import { Notice } from '../ui/Notice';
import { RunRing } from './RunRing';

/** An active run that is not working: it waits for a condition or for its next execution. */
export function WaitingRun({ run, status }: { run: ActiveRun; status: Status }): ReactNode {
  const { now } = useTimeFormatter();
  const appearance = STATUS_APPEARANCE[status.kind];
  const lines = [status.detail, ...describeTimeLeft(run, now)];

  if (run.bytesTotal === 0) {
    return <Hero {...appearance} headline={status.headline} lines={lines} fillsScreen />;
  }
  return (
    <View style={styles.content}>
      <RunRing tone={appearance.tone} totals={run} />
      <Notice {...appearance} title={status.headline} text={lines.join(' ')} />
      <CountTiles counts={run} />
    </View>
  );
}

function describeTimeLeft({ networkWaitStartedAt, trigger }: ActiveRun, now: number): string[] {
  if (networkWaitStartedAt === null) return [];
  const leftMs = NETWORK_WAIT_TIMEOUT_MS - Math.max(0, now - networkWaitStartedAt);
  const outcome = trigger === 'scheduled' ? 'tries again later' : 'pauses the backup';
  return [
    `Foldkeep waits ${Math.max(1, Math.ceil(leftMs / MINUTE_MS))} min more, then ${outcome}.`,
  ];
}

const styles = StyleSheet.create({
  content: { gap: 24, paddingTop: 16 },
});
