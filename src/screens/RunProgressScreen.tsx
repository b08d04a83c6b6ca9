import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ActiveRunView } from '@/components/run/ActiveRunView';
import { RunSummary } from '@/components/run/RunSummary';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function RunProgressScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { activeRun, lastRun } = useStore(useApplication().storage.runs.state);

  if (activeRun) return <ActiveRunView run={activeRun} />;
  if (lastRun) return <RunSummary run={lastRun} />;
  return (
    <Screen title="Backup" onBack={navigation.goBack}>
      <Hero
        icon="cloud-queue"
        headline="No backup yet"
        lines={['Go back and tap “Back up now” to start one.']}
        fillsScreen
      />
    </Screen>
  );
}
