import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN, RADII, TOUCH_TARGET } from '@/constants/theme';
import { useApplication } from '@/hooks/useApplication';
import { useColors } from '@/hooks/useColors';
import { hideSnackbar, useSnackbar } from '@/hooks/useSnackbar';

import { AppText } from './ui/AppText';

const DURATION_MS = 5000;
/** Clears the button in a screen's footer. */
const BOTTOM_MARGIN = TOUCH_TARGET + 2 * PAGE_MARGIN;

/** Mounted once. Shows the text of `showSnackbar`. */
export function SnackbarHost(): ReactNode {
  const { clock } = useApplication().services;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const notice = useSnackbar((state) => state.notice);

  useEffect(
    () => (notice ? clock.setTimer(DURATION_MS, hideSnackbar) : undefined),
    [clock, notice],
  );
  useEffect(() => hideSnackbar, []);
  if (!notice) return null;

  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[
        styles.snackbar,
        { bottom: insets.bottom + BOTTOM_MARGIN, backgroundColor: colors.inverseSurface },
      ]}
    >
      <AppText variant="supporting" color="inverseOnSurface">
        {notice.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: RADII.small,
    pointerEvents: 'none',
  },
});
