import { createContext, use } from 'react';

import type { Application } from '@/lib/startApplication';

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  const application = use(ApplicationContext);
  if (!application) throw new Error('useApplication requires an ApplicationContext provider');
  return application;
}
