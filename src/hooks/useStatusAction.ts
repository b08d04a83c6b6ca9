import type { StatusAction } from '@/lib/status/runStatus';

import { useAction } from './useAction';
import { useAddFolder } from './useAddFolder';
import { useApplication } from './useApplication';
import { useAppNavigation } from './useAppNavigation';
import { useSignIn } from './useSignIn';
import { showSnackbar } from './useSnackbar';

const STORAGE_MANAGEMENT_URL = 'https://one.google.com/storage/management';

const LABELS: Record<StatusAction, string> = {
  addFolder: 'Add folder',
  signIn: 'Sign in',
  viewProgress: 'View progress',
  seeDetails: 'See details',
  manageStorage: 'Manage storage',
  useMobileData: 'Use mobile data this time',
  startWithoutCharger: 'Start without charger',
  openBatterySettings: 'Open battery settings',
};

export interface StatusButton {
  label: string;
  onPress: () => void;
  isLoading: boolean;
}

/** The button for the action that a status offers. */
export function useStatusAction(action: StatusAction | null): StatusButton | null {
  const { coordinator, services } = useApplication();
  const navigation = useAppNavigation();
  const addFolder = useAddFolder();
  const signIn = useSignIn(showSnackbar);

  const handlers: Record<StatusAction, () => Promise<void> | void> = {
    addFolder: addFolder.run,
    signIn: signIn.run,
    viewProgress: () => navigation.navigate('RunProgress'),
    seeDetails: () => navigation.navigate('RunProgress'),
    manageStorage: () => services.shell.openUrl(STORAGE_MANAGEMENT_URL),
    useMobileData: () => coordinator.overrideCondition('mobileData'),
    startWithoutCharger: () => coordinator.overrideCondition('charger'),
    openBatterySettings: () => services.permissions.openSettings('batteryOptimization'),
  };
  const { run } = useAction('That didn’t work. Please try again.', (name: StatusAction) =>
    handlers[name](),
  );

  return (
    action && {
      label: LABELS[action],
      onPress: () => run(action),
      isLoading: action === 'signIn' && signIn.isPending,
    }
  );
}
