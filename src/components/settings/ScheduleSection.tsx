import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNextRunText } from '@/hooks/useNextRunText';
import { useTimeFormatter } from '@/hooks/useTimeFormatter';
import type { SettingsChanges } from '@/lib/settings/SettingsManager';
import type { Settings } from '@/lib/storage/configSchemas';

import { AppText } from '../ui/AppText';
import { ChoiceGrid } from '../ui/ChoiceGrid';
import { Dialog } from '../ui/Dialog';
import type { ChoiceProps } from '../ui/RadioGroup';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';

const SCHEDULE_OPTIONS: ChoiceProps<Settings['schedule']>['options'] = [
  { value: 'off', label: 'Off' },
  { value: 'h12', label: '12 hours', accessibilityLabel: 'Every 12 hours' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
];

const WEEKDAY_OPTIONS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
].map((name, index) => ({
  value: index + 1,
  label: name.slice(0, 2),
  accessibilityLabel: name,
}));

interface ScheduleSectionProps {
  settings: Settings;
  onChange: (changes: SettingsChanges) => void;
}

export function ScheduleSection({ settings, onChange }: ScheduleSectionProps): ReactNode {
  const { schedule, weekday, preferredHour } = settings;
  const time = useTimeFormatter();
  const nextRunText = useNextRunText();
  const isNarrow = useIsNarrow();
  const [isPickingHour, setIsPickingHour] = useState(false);
  const closePicker = (): void => setIsPickingHour(false);

  return (
    <>
      <Section title="Schedule" footer={describeSchedule(schedule, nextRunText)}>
        <View style={styles.segments}>
          <SegmentedControl
            label="Schedule"
            options={SCHEDULE_OPTIONS}
            value={schedule}
            onChange={(value) => onChange({ schedule: value })}
          />
        </View>
        {schedule === 'weekly' && (
          <View style={styles.weekdays}>
            <ChoiceGrid
              label="Day of the week"
              columnCount={isNarrow ? 4 : 7}
              options={WEEKDAY_OPTIONS}
              value={weekday}
              onChange={(value) => onChange({ weekday: value })}
            />
          </View>
        )}
        {(schedule === 'daily' || schedule === 'weekly') && (
          <Row
            icon="schedule"
            title="Preferred hour"
            value={<AppText color="onSurfaceVariant">{time.formatHour(preferredHour)}</AppText>}
            hasChevron
            onPress={() => setIsPickingHour(true)}
          />
        )}
      </Section>
      {isPickingHour && (
        <Dialog
          title="Preferred hour"
          onDismiss={closePicker}
          actions={[{ label: 'Cancel', onPress: closePicker }]}
        >
          <ChoiceGrid
            label="Preferred hour"
            columnCount={isNarrow ? 2 : 3}
            options={Array.from({ length: 24 }, (_, hour) => ({
              value: hour,
              label: time.formatHour(hour),
            }))}
            value={preferredHour}
            onChange={(value) => {
              onChange({ preferredHour: value });
              closePicker();
            }}
          />
        </Dialog>
      )}
    </>
  );
}

function describeSchedule(schedule: Settings['schedule'], nextRunText: string | null): string {
  if (schedule === 'off') return 'Backups run only when you tap “Back up now”.';
  return nextRunText
    ? `Next: ${nextRunText}. Android picks the exact time.`
    : 'Starts once a folder is set to back up.';
}

const styles = StyleSheet.create({
  segments: { padding: 16 },
  weekdays: { paddingHorizontal: 12, paddingVertical: 8 },
});
