import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createSamplePhone } from '../../dev/createSamplePhone';
import type { FakePhone } from '../fakes/FakePhone';
import { waitForRunEnd } from './phoneActions';
import { type SceneName, SCENES } from './scenes';
import { STEP_DURATION_MS, type UserStep } from './screenStates';

export async function renderApp(phone: FakePhone): Promise<void> {
  await render(<App startup={phone.openApp()} />);
  await advanceClock(phone, 0);
}

export async function renderScene(sceneName: SceneName): Promise<FakePhone> {
  const phone = createSamplePhone();
  await SCENES[sceneName](phone);
  await renderApp(phone);
  return phone;
}

export function advanceClock(phone: FakePhone, durationMs: number): Promise<void> {
  return act(async () => {
    await phone.clock.advance(durationMs);
    // FlashList updates its state one animation frame after it mounts.
    await new Promise(requestAnimationFrame);
  });
}

/** Of several matches it presses the last, which is the one in a dialog. */
export async function performStep(phone: FakePhone, step: UserStep): Promise<void> {
  if ('input' in step) await fireEvent.changeText(screen.getByLabelText('Folder name'), step.input);
  else await fireEvent.press(screen.getAllByRole(step.role, { name: step.name }).at(-1));
  await advanceClock(phone, STEP_DURATION_MS);
}

/** Presses buttons in order. A string must be the whole name. */
export async function pressButtons(phone: FakePhone, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await performStep(phone, {
      role: 'button',
      name: typeof name === 'string' ? new RegExp(`^${name}$`) : name,
    });
  }
}

export async function finishRun(phone: FakePhone): Promise<void> {
  await act(() => waitForRunEnd(phone));
}

export async function backUpNow(phone: FakePhone): Promise<void> {
  await pressButtons(phone, 'Back up now');
  await advanceClock(phone, 1000);
  await finishRun(phone);
}

export async function returnToApp(phone: FakePhone): Promise<void> {
  await act(async () => {
    phone.leaveApp();
    phone.openApp();
    await phone.clock.advance(0);
  });
}
