import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useApplication } from './useApplication';

/** Keeps the screen on while `isNeeded` holds and the calling screen is on top. */
export function useKeepScreenOn(isNeeded: boolean): void {
  const { services, storage } = useApplication();
  const isOn = useIsFocused() && isNeeded;

  useEffect(() => {
    if (!isOn) return undefined;
    const setOn = (value: boolean): void =>
      void storage.log.catchError('Keeping the screen on', services.shell.setKeepScreenOn(value));
    setOn(true);
    return () => setOn(false);
  }, [isOn, services, storage]);
}
