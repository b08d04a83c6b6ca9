import { useEffect, useState } from 'react';

import { startInterval } from '@/lib/async/startInterval';
import type { Services } from '@/lib/services/Services';
import { TimeFormatter } from '@/lib/text/TimeFormatter';
import { SECOND_MS } from '@/lib/units';

import { useApplication } from './useApplication';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** Re-renders as time passes and on return to the app, so that "Today" and time left stay true. */
export function useTimeFormatter(): TimeFormatter {
  const { services } = useApplication();
  const [formatter, setFormatter] = useState(() => createFormatter(services));

  useEffect(() => {
    const refresh = (): void => setFormatter(createFormatter(services));
    const stopInterval = startInterval(services.clock, REFRESH_INTERVAL_MS, refresh);
    const unsubscribe = services.visibility.subscribe(refresh);
    return () => {
      stopInterval();
      unsubscribe();
    };
  }, [services]);

  return formatter;
}

function createFormatter({ clock, shell }: Services): TimeFormatter {
  return new TimeFormatter(clock.now(), clock, shell.uses24HourClock());
}
