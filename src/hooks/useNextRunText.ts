import { useStore } from 'zustand';

import { getNextRunTime } from '@/lib/schedule/scheduleRules';

import { useApplication } from './useApplication';
import { useTimeFormatter } from './useTimeFormatter';

/** Such as "Tomorrow around 2:00 AM". Null while no scheduled run can exist. */
export function useNextRunText(): string | null {
  const { services, storage } = useApplication();
  const time = useTimeFormatter();
  const nextRunTime = getNextRunTime(useStore(storage.schedule.state), time.now, services.clock);
  return nextRunTime === null ? null : time.formatDayAndTime(nextRunTime, 'around');
}
