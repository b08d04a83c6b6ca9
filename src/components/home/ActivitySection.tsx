import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNextRunText } from '@/hooks/useNextRunText';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import type { Settings } from '@/lib/storage/configSchemas';
import { describeCounts } from '@/lib/text/describeRun';

import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

export function ActivitySection(): ReactNode {
  const { storage } = useApplication();
  const navigation = useAppNavigation();
  const time = useTimeFormatter();
  const settings = useStore(storage.settings.state);
  const isPending = useStore(storage.schedule.state, (schedule) => schedule.pending !== null);
  const lastRun = useStore(storage.runs.state, (runs) => runs.lastRun);
  const isRunActive = useStore(storage.runs.state, (runs) => runs.activeRun !== null);
  const needsSignIn = useStore(
    storage.account.state,
    (account) => account.state === 'signInRequired',
  );
  const nextRunText = useNextRunText();
  const canOpenSummary = lastRun !== null && !isRunActive;

  return (
    <Section title="Activity">
      <Row
        icon="schedule"
        title="Next backup"
        subtitle={
          needsSignIn
            ? 'After you sign in'
            : describeNextRun(settings, isPending ? 'As soon as possible' : nextRunText)
        }
        hasChevron
        onPress={() => navigation.navigate('Settings')}
      />
      <Row
        icon="history"
        title="Last backup"
        subtitle={
          lastRun ? `${time.formatDay(lastRun.endedAt)} · ${describeCounts(lastRun)}` : 'None yet'
        }
        hasChevron={canOpenSummary}
        onPress={canOpenSummary ? () => navigation.navigate('RunProgress') : undefined}
      />
    </Section>
  );
}

function describeNextRun(
  { schedule, wifiOnly, chargingOnly }: Settings,
  timeText: string | null,
): string {
  if (schedule === 'off') return 'The schedule is off';
  if (timeText === null) return 'Once a folder is set to back up';
  return [timeText, wifiOnly && 'on Wi-Fi', chargingOnly && 'while charging']
    .filter(Boolean)
    .join(', ');
}
