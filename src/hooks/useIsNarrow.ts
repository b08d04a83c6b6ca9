import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True when a small screen or large text leaves no room for content side by side. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
