import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import type { LogEntry, LogLevel } from '@/lib/diagnostics/Log';
import type { TimeFormatter } from '@/lib/text/TimeFormatter';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { LIST_CONTENT_STYLE } from '../ui/Screen';
import { SectionHeader } from '../ui/Section';

const SHORT_RUN_ID_LENGTH = 8;

const LEVEL_APPEARANCE: Record<LogLevel, { label: string; icon: IconName; color: ColorName }> = {
  info: { label: 'Info', icon: 'info', color: 'primary' },
  warn: { label: 'Warning', icon: 'warning', color: 'warning' },
  error: { label: 'Error', icon: 'error', color: 'error' },
};

export function formatRunLabel(runId: string): string {
  return `Run ${runId.slice(0, SHORT_RUN_ID_LENGTH)}`;
}

export function LogList({ entries }: { entries: LogEntry[] }): ReactNode {
  const time = useTimeFormatter();
  const extraData = useMemo(() => ({ entries, time }), [entries, time]);

  return (
    <FlashList
      data={entries}
      extraData={extraData}
      keyExtractor={(entry) => entry.id}
      // A reader at the top keeps seeing the newest entry, and one further down keeps their place.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 8 }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      renderItem={({ item, index }) => {
        const day = time.formatDay(item.at);
        const previous = entries[index - 1];
        return (
          <>
            {(!previous || time.formatDay(previous.at) !== day) && <SectionHeader title={day} />}
            <LogRow entry={item} time={time} />
          </>
        );
      }}
    />
  );
}

function LogRow({ entry, time }: { entry: LogEntry; time: TimeFormatter }): ReactNode {
  const { label, icon, color } = LEVEL_APPEARANCE[entry.level];
  const facts = [
    time.formatTimeWithSeconds(entry.at),
    label,
    entry.runId && formatRunLabel(entry.runId),
  ];
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.text}>
        <AppText variant="supporting">{entry.message}</AppText>
        <AppText variant="caption" color="onSurfaceVariant" isTabular>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingVertical: 10, paddingHorizontal: 4 },
  text: { flex: 1, gap: 2 },
});
