import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY, RADII, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';
import type { SubfolderTree } from '@/hooks/useSubfolderTree';
import type { TreeRow } from '@/lib/sources/subfolderTree';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const INDENT_WIDTH = 20;
/** Deeper levels would leave no room for the name. */
const MAX_INDENT_DEPTH = 4;

const STATE_TEXT = {
  loading: 'Loading…',
  empty: 'No subfolders',
  failed: 'Couldn’t open this folder',
};
const EXCLUSION_TEXT = { own: 'Not backed up', inherited: 'Inside an excluded folder' };

interface SubfolderRowProps {
  row: TreeRow;
  tree: Pick<SubfolderTree, 'expand' | 'collapse'>;
  onExclude: (relativePath: string, isExcluded: boolean) => void;
}

export function SubfolderRow({ row, tree, onExclude }: SubfolderRowProps): ReactNode {
  const colors = useColors();
  const indent = { paddingLeft: 12 + Math.min(row.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH };

  if (row.type !== 'subfolder') {
    return (
      <View style={[styles.content, styles.state, indent]}>
        {row.type === 'loading' && <ActivityIndicator color={colors.primary} />}
        <AppText
          variant="supporting"
          color={row.type === 'failed' ? 'error' : 'onSurfaceVariant'}
          style={styles.text}
        >
          {STATE_TEXT[row.type]}
        </AppText>
        {row.type === 'failed' && (
          <Button variant="text" label="Try again" onPress={() => tree.expand(row.parent)} />
        )}
      </View>
    );
  }

  const { subfolder, isExpanded, exclusion } = row;
  const isExcluded = exclusion !== 'none';
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={subfolder.name}
        aria-expanded={isExpanded}
        onPress={() => (isExpanded ? tree.collapse(subfolder) : tree.expand(subfolder))}
        style={[styles.content, styles.expander, indent]}
      >
        <Chevron key={row.key} isExpanded={isExpanded} />
        <Icon
          name={isExcluded ? 'folder-off' : 'folder'}
          color={isExcluded ? 'outline' : 'primary'}
        />
        <View style={styles.text}>
          <AppText color={isExcluded ? 'onSurfaceVariant' : 'onSurface'} numberOfLines={2}>
            {subfolder.name}
          </AppText>
          {isExcluded && (
            <AppText variant="supporting" color="onSurfaceVariant">
              {EXCLUSION_TEXT[exclusion]}
            </AppText>
          )}
        </View>
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={`Exclude ${subfolder.name}`}
        aria-checked={isExcluded}
        disabled={exclusion === 'inherited'}
        onPress={() => onExclude(subfolder.relativePath, !isExcluded)}
        style={[styles.checkbox, exclusion === 'inherited' && styles.disabled]}
      >
        <Icon
          name={isExcluded ? 'check-box' : 'check-box-outline-blank'}
          color={exclusion === 'own' ? 'primary' : 'onSurfaceVariant'}
        />
      </Touchable>
    </View>
  );
}

function Chevron({ isExpanded }: { isExpanded: boolean }): ReactNode {
  const style = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isExpanded ? '90deg' : '0deg', { duration: 150 }) }],
  }));
  return (
    <Animated.View style={style}>
      <Icon name="chevron-right" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  content: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 4,
  },
  expander: { flex: 1 },
  state: { marginHorizontal: 4 },
  text: { flex: 1 },
  checkbox: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
