import { AppState } from 'react-native';

import type { AppVisibility } from '@/lib/services/AppVisibility';

export const appVisibility: AppVisibility = {
  isOpen: () => AppState.currentState === 'active',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
