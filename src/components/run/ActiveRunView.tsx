import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useAction } from '@/hooks/useAction';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStatusAction } from '@/hooks/useStatusAction';
import { getPauseStatus } from '@/lib/status/runStatus';
import type { ActiveRun } from '@/lib/storage/runSchemas';

import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { WaitingRun } from './WaitingRun';
import { WorkingRun } from './WorkingRun';

export function ActiveRunView({ run }: { run: ActiveRun }): ReactNode {
  const { coordinator } = useApplication();
  const navigation = useAppNavigation();
  const pauseStatus = getPauseStatus(
    run,
    useStore(coordinator.live, (live) => live.isExecuting),
  );
  const override = useStatusAction(pauseStatus?.action ?? null);
  const cancel = useAction('Couldn’t stop the backup', () => coordinator.cancelRun());
  const isStopping = run.isCancelRequested;

  return (
    <Screen
      title="Backup"
      onBack={navigation.goBack}
      footer={
        <>
          {override && <Button {...override} />}
          <Button
            variant="outlined"
            label={isStopping ? 'Stopping…' : 'Cancel'}
            isLoading={isStopping}
            onPress={cancel.run}
          />
        </>
      }
    >
      {pauseStatus ? (
        <WaitingRun run={run} status={pauseStatus} />
      ) : (
        <WorkingRun isStopping={isStopping} />
      )}
    </Screen>
  );
}
