import { useEffect } from 'react';

import { useApplication } from './useApplication';

/** Runs `refresh`, which must be memoized, on mount and on each return to the app. Logs a failure. */
export function useOnAppOpen(refresh: () => Promise<void>): void {
  const { services, storage } = useApplication();

  useEffect(() => {
    const runRefresh = (): void => void storage.log.catchError('Refresh', refresh());
    runRefresh();
    return services.visibility.subscribe(() => {
      if (services.visibility.isOpen()) runRefresh();
    });
  }, [refresh, services, storage]);
}
