import { type Action, useAction } from './useAction';
import { useApplication } from './useApplication';
import { requestConfirmation } from './useConfirmation';
import { refreshHints } from './useHint';
import { showSnackbar } from './useSnackbar';

export function useAddFolder(): Action {
  const { services, sources, storage } = useApplication();

  return useAction('Couldn’t add that folder', async () => {
    const result = await sources.addSource();
    if (result === 'alreadyAdded') showSnackbar('Already added');
    if (result === 'repaired') showSnackbar('Folder is available again');

    const isFirstSource = result === 'added' && storage.sources.getAll().length === 1;
    if (!isFirstSource || (await services.permissions.hasMediaLocation())) return;
    const shouldAsk = await requestConfirmation({
      title: 'Keep photo locations?',
      message:
        'Android removes the location from backed-up photos and videos unless you allow access to them.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (!shouldAsk) return;
    await services.permissions.requestMediaLocation();
    await refreshHints(services.permissions);
  });
}
