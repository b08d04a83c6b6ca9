import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { DriveSection } from '@/components/settings/DriveSection';
import { ScheduleSection } from '@/components/settings/ScheduleSection';
import { Row, SwitchRow } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSave } from '@/hooks/useAction';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { SettingsChanges } from '@/lib/settings/SettingsManager';

export function SettingsScreen(): ReactNode {
  const { services, settings: settingsManager, storage } = useApplication();
  const navigation = useAppNavigation();
  const settings = useStore(storage.settings.state);
  const save = useSave();
  const updateSettings = (changes: SettingsChanges): void =>
    save(() => settingsManager.updateSettings(changes));

  return (
    <Screen title="Schedule & settings" onBack={navigation.goBack}>
      <ScheduleSection settings={settings} onChange={updateSettings} />
      <Section title="Conditions">
        <SwitchRow
          icon="wifi"
          title="Wi-Fi only"
          subtitle="Asks before using mobile data"
          isOn={settings.wifiOnly}
          onChange={(wifiOnly) => updateSettings({ wifiOnly })}
        />
        <SwitchRow
          icon="bolt"
          title="Only while charging"
          subtitle="For scheduled backups"
          isOn={settings.chargingOnly}
          onChange={(chargingOnly) => updateSettings({ chargingOnly })}
        />
      </Section>
      <DriveSection />
      <Section title="Help" footer={`Foldkeep ${services.shell.appVersion}`}>
        <Row
          icon="receipt-long"
          title="Diagnostics"
          subtitle="A log that stays on this phone"
          hasChevron
          onPress={() => navigation.navigate('Diagnostics')}
        />
      </Section>
    </Screen>
  );
}
