import { type ReactNode, useEffect } from 'react';

import { answerConfirmation, useConfirmation } from '@/hooks/useConfirmation';

import { AppText } from './ui/AppText';
import { Dialog } from './ui/Dialog';

/** Mounted once. Shows the dialog of `requestConfirmation`. */
export function ConfirmationHost(): ReactNode {
  const request = useConfirmation((state) => state.request);
  useEffect(() => () => answerConfirmation(false), []);
  if (!request) return null;

  const cancel = (): void => answerConfirmation(false);
  return (
    <Dialog
      title={request.title}
      onDismiss={cancel}
      actions={[
        { label: request.cancelLabel ?? 'Cancel', onPress: cancel },
        {
          label: request.confirmLabel,
          tone: request.isDestructive ? 'error' : 'primary',
          onPress: () => answerConfirmation(true),
        },
      ]}
    >
      <AppText variant="supporting" color="onSurfaceVariant">
        {request.message}
      </AppText>
    </Dialog>
  );
}
