import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApplication } from './useApplication';
import { useAppNavigation } from './useAppNavigation';

/** Opens the screen of a tapped notification. Home calls it, because Home is always in the stack. */
export function useNotificationNavigation(): void {
  const { navigationRequest, services, storage } = useApplication();
  const navigation = useAppNavigation();
  const target = useStore(navigationRequest, (request) => request.target);

  useEffect(() => {
    async function readLaunchTarget(): Promise<void> {
      const launchTarget = await services.notifier.getLaunchTarget();
      if (launchTarget) navigationRequest.setState({ target: launchTarget });
    }
    void storage.log.catchError('Reading the launch notification', readLaunchTarget());
  }, [navigationRequest, services, storage]);

  useEffect(() => {
    if (!target) return;
    navigationRequest.setState({ target: null });
    navigation.navigate(target === 'home' ? 'Home' : 'RunProgress', undefined, { pop: true });
  }, [navigation, navigationRequest, target]);
}
