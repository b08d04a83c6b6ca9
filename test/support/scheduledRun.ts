import type { SettingsChanges } from '@/lib/settings/SettingsManager';

import type { FakePhone } from '../fakes/FakePhone';
import { type FileSizes, setUpPhone } from './phoneActions';

/** A phone with no process, at the moment its daily occurrence falls due. */
export async function setUpDueOccurrence(
  files?: FileSizes,
  settings: SettingsChanges = {},
): Promise<FakePhone> {
  const phone = await setUpPhone(files);
  phone.app.settings.updateSettings(settings);
  await phone.clock.advance(0);
  phone.killProcess();
  await phone.clock.advance(Date.parse('2027-01-12T02:00Z') - phone.clock.now());
  return phone;
}
