import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { AppText } from './AppText';

/** The most characters that fit a third of the screen in the title size. */
const MAX_TITLE_LENGTH = 9;

export interface Stat {
  label: string;
  value: string;
  color?: ColorName;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const hasLongValue = stats.some(({ value }) => value.length > MAX_TITLE_LENGTH);

  return (
    <View style={[styles.tiles, !isNarrow && styles.sideBySide]}>
      {stats.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[
            isNarrow ? styles.line : styles.tile,
            { backgroundColor: colors.surfaceContainer },
          ]}
        >
          <AppText
            variant={isNarrow || hasLongValue ? 'body' : 'title'}
            weight="medium"
            color={color}
            isCentered
            isTabular
          >
            {value}
          </AppText>
          <AppText variant="supporting" color="onSurfaceVariant">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: 8 },
  sideBySide: { flexDirection: 'row' },
  tile: {
    flex: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 6,
    borderRadius: RADII.tile,
  },
  line: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADII.section,
  },
});
