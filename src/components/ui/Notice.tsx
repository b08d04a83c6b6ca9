import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  tone: Tone;
  title?: string;
  text: string;
  /** Buttons below the text. */
  children?: ReactNode;
}

/** A message in a tonal box. */
export function Notice({ icon, tone, title, text, children }: NoticeProps): ReactNode {
  const { container, onContainer } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[container] }]}>
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Icon name={icon} color={onContainer} />
        <View style={styles.text}>
          {title !== undefined && (
            <AppText weight="medium" color={onContainer}>
              {title}
            </AppText>
          )}
          <AppText variant="supporting" color={onContainer}>
            {text}
          </AppText>
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.tile },
  message: { flexDirection: 'row', gap: 16, padding: 16 },
  text: { flex: 1, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -12,
    paddingHorizontal: 8,
    paddingBottom: 4,
  },
});
