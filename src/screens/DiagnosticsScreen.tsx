import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatRunLabel, LogList } from '@/components/diagnostics/LogList';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { PAGE_MARGIN } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useApplication } from '@/hooks/useApplication';
import type { RootStackParams } from '@/hooks/useAppNavigation';
import { requestConfirmation } from '@/hooks/useConfirmation';
import { useLogEntries } from '@/hooks/useLogEntries';
import type { LogLevel } from '@/lib/diagnostics/Log';
import { shareLog } from '@/lib/diagnostics/shareLog';

const LEVEL_FILTERS: { level: LogLevel | null; label: string }[] = [
  { level: null, label: 'All' },
  { level: 'info', label: 'Info' },
  { level: 'warn', label: 'Warnings' },
  { level: 'error', label: 'Errors' },
];

export function DiagnosticsScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, 'Diagnostics'>): ReactNode {
  const runId = route.params?.runId;
  const entries = useLogEntries();
  const [level, setLevel] = useState<LogLevel | null>(null);
  const [isRunOnly, setIsRunOnly] = useState(runId !== undefined);
  const visibleEntries = useMemo(
    () =>
      entries.filter(
        (entry) => (!level || entry.level === level) && (!isRunOnly || entry.runId === runId),
      ),
    [entries, isRunOnly, level, runId],
  );

  if (entries.length === 0) {
    return (
      <Screen title="Diagnostics" onBack={navigation.goBack} footer={<LogActions isDisabled />}>
        <Hero
          icon="receipt-long"
          headline="The log is empty"
          lines={['Entries appear here when a backup runs. They stay on this phone.']}
          fillsScreen
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Diagnostics"
      onBack={navigation.goBack}
      footer={<LogActions isDisabled={false} />}
      hasList
    >
      <View style={styles.filters}>
        {LEVEL_FILTERS.map((filter) => (
          <Chip
            key={filter.label}
            role="radio"
            label={filter.label}
            isSelected={filter.level === level}
            onPress={() => setLevel(filter.level)}
          />
        ))}
        {runId !== undefined && (
          <Chip
            role="checkbox"
            label={formatRunLabel(runId)}
            isSelected={isRunOnly}
            onPress={() => setIsRunOnly(!isRunOnly)}
          />
        )}
      </View>
      {visibleEntries.length > 0 ? (
        <LogList key={`${level}/${isRunOnly}`} entries={visibleEntries} />
      ) : (
        <ScrollView contentContainerStyle={styles.grow}>
          <Hero
            icon="filter-alt-off"
            headline="No matching entries"
            lines={['Choose another filter to see more.']}
            fillsScreen
          />
        </ScrollView>
      )}
    </Screen>
  );
}

function LogActions({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { services, storage } = useApplication();
  const share = useAction('Couldn’t share the log', () => shareLog(storage.log, services.shell));
  const clear = useAction('Couldn’t clear the log', async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Clear the log?',
      message: 'All entries are deleted from this phone. Your backups aren’t affected.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) storage.log.clear();
  });

  return (
    <View style={styles.actions}>
      <Button
        variant="outlined"
        icon="delete"
        label="Clear log"
        isDisabled={isDisabled}
        onPress={clear.run}
        style={styles.grow}
      />
      <Button
        icon="share"
        label="Share log"
        isDisabled={isDisabled}
        onPress={share.run}
        style={styles.grow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: PAGE_MARGIN },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  grow: { flexGrow: 1 },
});
