import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useLoopingValue } from '@/hooks/useLoopingValue';

const SIZE = 216;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** Null is indeterminate. */
  percent: number | null;
  tone: Tone;
  children: ReactNode;
}

export function ProgressRing({ percent, tone, children }: ProgressRingProps): ReactNode {
  const colors = useColors();
  const { main, container } = TONES[tone];
  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent ?? undefined}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.layer}>
        <Circle {...CIRCLE} stroke={colors[container]} />
      </Svg>
      {percent === null ? (
        <SpinningArc color={colors[main]} />
      ) : (
        <View style={[styles.layer, styles.fromTop]}>
          <Arc color={colors[main]} percent={percent} />
        </View>
      )}
      {children}
    </View>
  );
}

function Arc({ color, percent }: { color: string; percent: number }): ReactNode {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * (1 - percent / 100)),
  }));
  return (
    <Svg width={SIZE} height={SIZE}>
      <AnimatedCircle
        {...CIRCLE}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={CIRCUMFERENCE}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

function SpinningArc({ color }: { color: string }): ReactNode {
  const loop = useLoopingValue();
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${loop.get() * 360}deg` }] }));
  return (
    <Animated.View style={[styles.layer, style]}>
      <Arc color={color} percent={25} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    padding: 2 * STROKE_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: { position: 'absolute', top: 0, left: 0 },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
