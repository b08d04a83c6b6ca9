import { useRef, useState } from 'react';

import { getErrorMessage } from '@/lib/getErrorMessage';

import { useApplication } from './useApplication';
import { showSnackbar } from './useSnackbar';

export interface Action<Args extends unknown[] = []> {
  run: (...args: Args) => void;
  isPending: boolean;
}

/** Wraps what a control does: a second tap is ignored while it runs, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  failureText: string,
  action: (...args: Args) => Promise<unknown> | void,
): Action<Args> {
  const { storage } = useApplication();
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      showSnackbar(failureText);
      storage.log.write('error', `${failureText} (${getErrorMessage(error)})`);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void run(...args), isPending };
}

/** Applies a change to storage, and shows a failure to save it. */
export function useSave(): (change: () => void) => void {
  return useAction('Couldn’t save the change', (change: () => void) => change()).run;
}
