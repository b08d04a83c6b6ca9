// `FakeClock` lets promises settle with `setImmediate`, which browsers lack.
import 'core-js/actual/set-immediate';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { FakeClock } from '../test/fakes/FakeClock';
import { SCENES, type SceneName } from '../test/support/scenes';
import { createSamplePhone } from './createSamplePhone';
import { Preview } from './Preview';

const parameters = new URLSearchParams(location.search);

/** `?scene=NAME` shows one prepared state, with the clock stopped and without the control panel. */
async function showScene(sceneName: SceneName): Promise<void> {
  const phone = createSamplePhone();
  await SCENES[sceneName](phone);
  const startup = phone.openApp();
  Object.assign(globalThis, {
    advanceClock: (durationMs: number) => phone.clock.advance(durationMs),
  });
  registerRootComponent(() => <App startup={startup} />);
}

function showPreview(): void {
  const phone = createSamplePhone(new FakeClock(Date.now()));
  phone.clock.setTimeZone(Intl.DateTimeFormat().resolvedOptions().timeZone);
  phone.permissions.notifications = 'undetermined';
  phone.permissions.mediaLocation = false;
  const startup = phone.openApp();
  registerRootComponent(() => <Preview phone={phone} initialStartup={startup} />);
}

if (parameters.has('scene')) void showScene(parameters.get('scene') as SceneName);
else showPreview();
