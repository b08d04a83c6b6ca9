import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface HeroProps {
  icon: IconName;
  tone?: Tone;
  headline: string;
  lines: string[];
  /** Centers it in the free space, as an empty or error state. */
  fillsScreen?: boolean;
}

/** A large icon above a headline and its explanation. */
export function Hero({
  icon,
  tone = 'primary',
  headline,
  lines,
  fillsScreen,
}: HeroProps): ReactNode {
  return (
    <View style={[styles.hero, fillsScreen && styles.fill]}>
      <IconTile name={icon} tone={tone} variant="hero" />
      <AppText role="heading" variant="headline" weight="medium" isCentered style={styles.headline}>
        {headline}
      </AppText>
      {lines.map((line) => (
        <AppText key={line} variant="supporting" color="onSurfaceVariant" isCentered>
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 2, paddingVertical: 24, paddingHorizontal: 16 },
  fill: { flexGrow: 1, justifyContent: 'center', paddingBottom: 72 },
  headline: { marginTop: 18, marginBottom: 6 },
});
