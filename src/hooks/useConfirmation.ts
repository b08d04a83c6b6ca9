import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  request: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
}

export const useConfirmation = create<ConfirmationState>(() => ({ request: null }));

/** Resolves to false when the user cancels, taps outside the dialog or presses Back. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useConfirmation.setState({ request: { ...confirmation, resolve } }),
  );
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmation.getState().request?.resolve(isConfirmed);
  useConfirmation.setState({ request: null });
}
