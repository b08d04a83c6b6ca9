import { type Action, useAction } from './useAction';
import { useApplication } from './useApplication';
import { requestConfirmation } from './useConfirmation';
import { refreshHints } from './useHint';
import { SIGN_IN_MESSAGES } from './useSignIn';
import { showSnackbar } from './useSnackbar';

export function useBackUpNow(): Action {
  const { accounts, coordinator, services, storage } = useApplication();

  return useAction('Couldn’t start the backup', async () => {
    if (storage.account.get().state === 'signInRequired') {
      const result = await accounts.signIn();
      if (result !== 'signedIn') return showSnackbar(SIGN_IN_MESSAGES[result]);
    }
    if ((await services.permissions.getNotificationPermission()) === 'undetermined') {
      await services.permissions.requestNotificationPermission();
      await refreshHints(services.permissions);
    }
    if ((await coordinator.startManualRun()) !== 'needsMobileData') return;

    const isConfirmed = await requestConfirmation({
      title: 'Use mobile data this time?',
      message:
        'You’re not on unmetered Wi-Fi, and a backup can use a lot of data. Later backups still wait for Wi-Fi.',
      confirmLabel: 'Use mobile data',
    });
    if (isConfirmed) await coordinator.startManualRun('mobileData');
  });
}
