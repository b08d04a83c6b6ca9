import { useEffect, useState } from 'react';

import { Throttle } from '@/lib/async/Throttle';
import type { LogEntry } from '@/lib/diagnostics/Log';
import { SECOND_MS } from '@/lib/units';

import { useApplication } from './useApplication';

/** Newest first. New entries appear within a second, because each reload reads the whole log. */
export function useLogEntries(): LogEntry[] {
  const { services, storage } = useApplication();
  const [entries, setEntries] = useState(() => storage.log.getEntries());

  useEffect(() => {
    const throttle = new Throttle(services.clock, SECOND_MS, () =>
      setEntries(storage.log.getEntries()),
    );
    const unsubscribe = storage.log.state.subscribe(({ writeCount }) =>
      writeCount === 0 ? setEntries([]) : throttle.request(),
    );
    return () => {
      unsubscribe();
      throttle.cancel();
    };
  }, [services, storage]);

  return entries;
}
