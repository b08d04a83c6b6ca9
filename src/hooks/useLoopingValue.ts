import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PERIOD_MS = 1400;

/** Runs from 0 to 1 repeatedly, on the UI thread. */
export function useLoopingValue(): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => {
    value.set(withRepeat(withTiming(1, { duration: PERIOD_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(value);
  }, [value]);
  return value;
}
