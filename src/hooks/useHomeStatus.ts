import { useStore } from 'zustand';

import { getHomeStatus } from '@/lib/status/getHomeStatus';
import type { Status } from '@/lib/status/runStatus';

import { useApplication } from './useApplication';
import { useTimeFormatter } from './useTimeFormatter';

export function useHomeStatus(): { status: Status; isRunActive: boolean; canBackUp: boolean } {
  const { coordinator, storage } = useApplication();
  const state = {
    ...useStore(storage.runs.state),
    ...useStore(storage.sources.state),
    account: useStore(storage.account.state),
    settings: useStore(storage.settings.state),
    schedule: useStore(storage.schedule.state),
    isExecuting: useStore(coordinator.live, (live) => live.isExecuting),
    device: useStore(coordinator.live, (live) => live.device),
  };
  const isRunActive = state.activeRun !== null;
  return {
    status: getHomeStatus(state, useTimeFormatter()),
    isRunActive,
    canBackUp: !isRunActive && state.sources.some((source) => source.enabled),
  };
}
