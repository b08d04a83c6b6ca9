import type { SignInResult } from '@/lib/auth/AccountManager';

import { type Action, useAction } from './useAction';
import { useApplication } from './useApplication';

export const SIGN_IN_MESSAGES: Record<Exclude<SignInResult, 'signedIn'>, string> = {
  cancelled: 'Sign-in cancelled',
  offline: 'Connect to the internet to sign in',
  denied: 'Foldkeep needs access to its own files in Drive. Sign in again and allow it.',
  notConfigured: 'This build has no Google client ID, so it can’t sign in.',
  error: 'Sign-in didn’t work. Please try again.',
};

export function useSignIn(showMessage: (message: string) => void): Action {
  const { accounts } = useApplication();
  return useAction(SIGN_IN_MESSAGES.error, async () => {
    const result = await accounts.signIn();
    if (result !== 'signedIn') showMessage(SIGN_IN_MESSAGES[result]);
  });
}
