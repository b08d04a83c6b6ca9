import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII, withOpacity } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLoopingValue } from '@/hooks/useLoopingValue';

const SEGMENT_PERCENT = 35;

/** A null `percent` is indeterminate. */
export function ProgressBar({
  label,
  percent,
}: {
  label: string;
  percent: number | null;
}): ReactNode {
  const { primary } = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? undefined}
      style={[styles.track, { backgroundColor: withOpacity(primary, 0.2) }]}
    >
      {percent === null ? (
        <MovingSegment color={primary} />
      ) : (
        <Fill color={primary} percent={percent} />
      )}
    </View>
  );
}

function Fill({ color, percent }: { color: string; percent: number }): ReactNode {
  const style = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return <Animated.View style={[styles.fill, { backgroundColor: color }, style]} />;
}

function MovingSegment({ color }: { color: string }): ReactNode {
  const loop = useLoopingValue();
  const style = useAnimatedStyle(() => ({
    left: `${loop.get() * (100 + SEGMENT_PERCENT) - SEGMENT_PERCENT}%`,
  }));
  return <Animated.View style={[styles.fill, styles.segment, { backgroundColor: color }, style]} />;
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
  segment: { width: `${SEGMENT_PERCENT}%` },
});
